"""The Tamarack server."""
