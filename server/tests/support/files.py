from io import BytesIO
from pathlib import Path

from fpdf import FPDF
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


def build_pdf(*rows, password=None):
    """Build a one-page text PDF. A row is a line of text, or a tuple of table cells."""
    pdf = FPDF()
    if password:
        pdf.set_encryption(owner_password=password, user_password=password)
    pdf.add_page()
    pdf.set_font("Helvetica", size=11)
    for row in rows:
        for cell in [row] if isinstance(row, str) else row:
            pdf.cell(42, 8, cell)
        pdf.ln()
    return bytes(pdf.output())


def build_lab_report(collected_on, creatinine):
    return build_pdf(
        "Elm Street Veterinary Clinic",
        "Laboratory results: blood chemistry",
        f"Collected: {collected_on}",
        ("Test", "Result", "Units", "Reference range"),
        ("Creatinine", creatinine, "mg/dL", "0.5 - 1.8"),
        ("Glucose", "96", "mg/dL", "74 - 143"),
        ("Albumin", "3.4", "g/dL", "2.3 - 4.0"),
    )


def build_vaccine_card(*doses):
    return build_pdf(
        "Elm Street Veterinary Clinic",
        "Vaccination record",
        ("Vaccine", "Date given", "Next due"),
        *doses,
    )
