"""Demo data, dated relative to the development clock."""
