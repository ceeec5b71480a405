"""Regions: the areas that properties are grouped by."""
