"""Clinical logic and data: pure functions, with no web framework, database or network."""
