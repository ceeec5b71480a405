"""Exporting content to files."""
