"""Push registrations of visitors' phones."""
