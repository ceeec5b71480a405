"""Map features: points of interest within a property."""
