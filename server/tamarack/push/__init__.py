"""Delivery of alerts as push notifications."""
