"""Text PDFs from a fictional clinic, for the demo account, tests and benchmarks."""

from collections.abc import Sequence

from fpdf import FPDF

CLINIC_NAME = "Elm Street Veterinary Clinic"

Row = str | Sequence[str]


def build_pdf(*rows: Row, password: str | None = None) -> bytes:
    """Build a one-page PDF. A row is a line of text, or a sequence of table cells."""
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


def build_lab_report(collected_on: str, creatinine: str, alt: str = "64") -> bytes:
    return build_pdf(
        CLINIC_NAME,
        "Laboratory results: blood chemistry",
        f"Collected: {collected_on}",
        ("Test", "Result", "Units", "Reference range"),
        ("Creatinine", creatinine, "mg/dL", "0.5 - 1.8"),
        ("ALT", alt, "U/L", "10 - 125"),
        ("Glucose", "96", "mg/dL", "74 - 143"),
        ("Albumin", "3.4", "g/dL", "2.3 - 4.0"),
    )


def build_vaccine_card(*doses: Row) -> bytes:
    """Each dose is a name, the date given and the next due date."""
    return build_pdf(
        CLINIC_NAME, "Vaccination record", ("Vaccine", "Date given", "Next due"), *doses
    )
