"""Importing agency files."""
