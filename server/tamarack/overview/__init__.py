"""The console's start page and configuration."""
