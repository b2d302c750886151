import pytest

from pawlantern.documents.reading import Allergy


@pytest.fixture
def read_allergies(read_page):
    return lambda text: [allergy.name for allergy in read_page(text).allergies]


def test_only_a_positive_panel_result_is_an_allergy(read_page):
    reading = read_page("""
        Allergen     Score     Interpretation
        Beef         19        Negative
        Chicken      517       POSITIVE
        Turkey       138       Borderline positive
    """)
    assert reading.allergies == (Allergy(name="chicken", is_from_blood_panel=True),)


@pytest.mark.parametrize(
    "key",
    [
        "Key: 0-99 Negative, 100-149 Borderline, 150 and above Positive",
        "Negative: <100   Borderline: 100-149   Positive: >149",
    ],
)
def test_printed_key_decides_a_panel_with_scores_only(read_allergies, key):
    table = "Allergen     Score\nBeef         149\nChicken      150"
    assert read_allergies(f"{table}\n{key}") == ["chicken"]


def test_class_two_is_positive_when_no_key_is_printed(read_allergies):
    assert read_allergies("Allergen     Class\nBeef         1\nEgg          2") == ["egg"]


def test_positive_infection_test_is_not_an_allergy(read_allergies):
    assert read_allergies("Test            Result\nLyme antibody   Positive") == []


@pytest.mark.parametrize(
    ("statement", "expected"),
    [
        ("Allergies: penicillin (hives), beef", ["penicillin", "beef"]),
        ("Allergies     Chicken", ["chicken"]),
        ("Allergies\n- Lamb\n- Wheat", ["lamb", "wheat"]),
        ("Juno is allergic to beef and dairy, so avoid treats.", ["beef", "dairy"]),
        ("Alerts: PENICILLIN ALLERGY", ["penicillin"]),
        ("No known drug allergies. Food allergies: fish.", ["fish"]),
        ("Adverse reactions: carprofen - vomiting", ["carprofen"]),
        ("Diagnosis: food allergy (chicken)", ["chicken"]),
    ],
)
def test_stated_allergy_is_found(read_allergies, statement, expected):
    assert read_allergies(f"Patient: Juno\n{statement}") == expected


@pytest.mark.parametrize(
    "statement",
    [
        "Allergies: No known allergies",
        "Allergies: NKDA",
        "Allergies: N/A",
        "Allergies: none reported",
        "Allergies:     Weight: 4 kg",
        "Allergies:\nVaccines up to date",
        "She is not allergic to chicken.",
        "She isn't allergic to chicken.",
        "Possible chicken allergy.",
        "Chicken allergy was ruled out.",
        "Call us if she has an allergic reaction to amoxicillin.",
        "Dogs allergic to beef may react to lamb.",
        "The owner's son is allergic to peanuts.",
        "Feed boiled chicken and rice.",
        "Verdantis Allergy Services",
    ],
)
def test_denied_or_general_statement_is_not_an_allergy(read_allergies, statement):
    assert read_allergies(f"Patient: Juno\n{statement}") == []
