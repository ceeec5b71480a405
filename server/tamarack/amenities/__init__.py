"""Amenities: the facilities that a property can list."""
