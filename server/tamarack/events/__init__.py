"""Events, including the spotlight."""
