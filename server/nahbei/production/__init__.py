"""The settings and adapters that only production uses."""
