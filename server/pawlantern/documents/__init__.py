"""Reads veterinary documents from files, with no web framework, database or network."""
