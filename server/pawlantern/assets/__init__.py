"""The logo and fonts of the summary for the vet and the operator console."""

from pathlib import Path

ASSETS_DIRECTORY = Path(__file__).parent / "files"
