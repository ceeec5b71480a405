"""Tables of the devices package."""
