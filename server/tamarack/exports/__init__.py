"""Writes content as CSV and GeoJSON files that import back unchanged."""
