"""Turns rows of positioned text into the fields of a record."""
