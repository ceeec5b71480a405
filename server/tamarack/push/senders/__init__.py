"""One sender per platform, behind the `Sender` interface."""
