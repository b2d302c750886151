"""Generates test documents with known fields: `python -m evaluation.record_generator`."""
