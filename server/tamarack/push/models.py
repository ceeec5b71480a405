"""Tables of the push package."""
