"""Renders the effects in `catalogue/` without a database."""
