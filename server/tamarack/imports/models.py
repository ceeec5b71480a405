"""Tables of the imports package."""
