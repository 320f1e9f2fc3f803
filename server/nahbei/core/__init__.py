"""Infrastructure that every feature shares. It imports no feature."""
