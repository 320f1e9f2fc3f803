"""Development tooling and stand-ins. The product works without this package."""
