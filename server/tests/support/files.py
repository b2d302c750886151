from io import BytesIO
from pathlib import Path

from PIL import Image

DOCUMENT_FIXTURES = Path(__file__).parent.parent / "documents" / "fixtures"

ALLERGY_NOTE = (
    "Elm Street Veterinary Clinic",
    "Visit date: December 12, 2026",
    "Allergies: chicken",
    "Weight: 11.5 kg",
)


def build_jpeg(size=(64, 48), color="brown", **save_options):
    buffer = BytesIO()
    Image.new("RGB", size, color).save(buffer, "JPEG", **save_options)
    return buffer.getvalue()


def list_files(directory):
    return [path for path in directory.rglob("*") if path.is_file()]
