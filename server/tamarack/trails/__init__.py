"""Trails and their segments."""
