"""Imports agency files. `pipeline` is the entry point of both the CLI and the console."""
