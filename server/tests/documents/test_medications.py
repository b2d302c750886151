import pytest


@pytest.fixture
def read_medicines(read_page):
    def read_note(text):
        reading = read_page(f"Discharge instructions\nPatient: Rex\n\n{text}")
        return [(item.name, item.value, item.unit) for item in reading.items]

    return read_note


@pytest.mark.parametrize(
    "text",
    [
        "Medicine      Form        Strength\nCarprofen     tablets     75 mg",
        "Drug: Carprofen\nStrength: 75 mg",
        "Carprofen tablets, 75 mg",
        "Carprofen – 75 mg – twice daily",
    ],
)
def test_strength_belongs_to_the_medicine_before_it(read_medicines, text):
    assert read_medicines(text) == [("Carprofen", "75", "mg")]


@pytest.mark.parametrize("text", ["Do not exceed 200 mg.", "Draw up 0.4 ml", "He has lost 400 g"])
def test_quantity_in_a_sentence_is_not_a_medicine(read_medicines, text):
    assert read_medicines(text) == []
