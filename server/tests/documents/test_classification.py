import pytest

from pawlantern.documents.reading import DocumentType

RESULTS = "Lipase   900  U/L  0-200\nALT   200  U/L  10-125\nGlucose   100  mg/dL  70-140"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (f"Lab report\nClinical notes: vomiting\n{RESULTS}", DocumentType.LAB),
        ("Invoice\nPost-op check    1    $30.00\nTotal    $30.00", DocumentType.INVOICE),
        ("Vaccine titer report\nTest         Result\nDistemper    1:80", DocumentType.LAB),
        (
            "Rabies Vaccination Certificate\nLicense fee    $15.00\nTotal paid    $15.00",
            DocumentType.VACCINE,
        ),
    ],
)
def test_title_decides_the_type_against_a_field_or_a_line(read_page, text, expected):
    assert read_page(f"Oak Vets\n{text}").type is expected


@pytest.mark.parametrize("detail", [RESULTS, "Her rabies vaccine was given on 1 Feb 2025."])
def test_note_that_quotes_results_or_a_dose_is_still_a_note(read_page, detail):
    note = f"Oak Vets\nDiagnosis: pancreatitis\n{detail}\nWe started fluids.\nHome care: rest."
    assert read_page(note).type is DocumentType.OTHER
