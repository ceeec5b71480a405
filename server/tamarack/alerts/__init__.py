"""Alerts, posted in groups of one alert per property."""
