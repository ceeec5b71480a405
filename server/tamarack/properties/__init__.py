"""Properties: parks, sites and campgrounds, with their hours and fees."""
