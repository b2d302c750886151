"""Understanding an owner's message, and the dialog that leads to a triage level."""
