"""The Nahbei API server."""
