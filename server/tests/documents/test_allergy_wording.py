"""The ways in which a document states an allergy, or only seems to."""

import pytest

PANEL = "Allergen     Score\nBeef         12\nChicken      310\nEgg          90"


@pytest.mark.parametrize(
    ("field", "expected"),
    [
        ("*** ALLERGY ALERT *** PENICILLIN ***", ["penicillin"]),
        ("Allergies Penicillin", ["penicillin"]),
        ("Allergies: Simplicef, Zycortal", ["simplicef", "zycortal"]),
        ("Allergies: Food - chicken; Drug - none; Environmental - oak", ["chicken", "oak"]),
        ("Allergies: [ ] None  [X] Penicillin  [ ] Sulfa", ["penicillin"]),
        ("Allergies: penicillin - use doxycycline or enrofloxacin", ["penicillin"]),
        ("Allergies: Penicillin - swelling, difficulty breathing", ["penicillin"]),
        ("Allergies: hives with amoxicillin", ["amoxicillin"]),
        ("Allergies: Beef. Prefers salmon.", ["beef"]),
        ("Allergies / conditions: Cushing's, penicillin", ["penicillin"]),
        ("Allergies: Beef, Lamb, Timothy\nGrass, Oak", ["beef", "lamb", "timothy grass", "oak"]),
        ("Allergies     Penicillin\nDiet          Chicken and rice", ["penicillin"]),
        ("Allergies\nType    Agent     Reaction\nFood    Lamb      Itching", ["lamb"]),
    ],
)
def test_field_gives_its_allergens_only(read_allergies, field, expected):
    assert read_allergies(f"Patient: Juno\n{field}") == expected


@pytest.mark.parametrize(
    "sentence",
    [
        "He is allergic to beef and was switched to a salmon diet.",
        "He is allergic to beef and otherwise healthy.",
        "He is allergic to beef, not chicken.",
        "Please do not feed treats as Rex is allergic to beef.",
        "Owner reports that Rex is allergic to beef.",
        "He had hives after beef, which we have recorded as an allergy.",
        "No beef (allergy)",
        "Problem list: 1. Atopy 2. Food allergy - beef 3. Obesity",
        "Serum IgE testing in 2025 was positive for beef.",
    ],
)
def test_sentence_gives_its_allergen_only(read_allergies, sentence):
    assert read_allergies(f"Patient: Rex\n{sentence}") == ["beef"]


@pytest.mark.parametrize(
    "text",
    [
        "Allergies: Under investigation",
        "Allergies: [X] None  [ ] Penicillin",
        "Allergies/Alerts: Heart murmur",
        "Reason for visit: allergies\nChicken and rice for three days",
        "Is your pet allergic to penicillin? No",
        "Mrs Smith is allergic to penicillin and should wear gloves.",
        "Signs are consistent with a flea allergy.",
        "Differentials\n- Chicken allergy",
        "Allergic reactions to vaccines are rare.",
        "Urine culture\nSensitivity: amoxicillin",
        "Allergy - Cytopoint 20 mg    1    95.00",
    ],
)
def test_text_that_only_resembles_an_allergy_gives_none(read_allergies, text):
    assert read_allergies(f"Patient: Juno\n{text}") == []


def test_misread_letters_in_a_label_and_a_name_are_repaired(read_allergies):
    assert read_allergies("Patient: Juno\nAllergles: Penicil1in", 80) == ["penicillin"]


@pytest.mark.parametrize(
    "key",
    [
        "Cut-off: 100",
        "A result is positive when the score exceeds 150.",
        "Negative 0-79   Borderline 80-149",
        "Negative      Borderline     Positive\n0-79          80-149         150+",
    ],
)
def test_key_in_any_form_sets_the_positive_limit(read_allergies, key):
    assert read_allergies(f"{PANEL}\n{key}") == ["chicken"]


@pytest.mark.parametrize(
    "table",
    [
        "Allergen   Result\nBeef       B\nChicken    P\nB = borderline, P = positive",
        "Allergen   Result\nBeef       +/-\nChicken    +\nKey: +/- equivocal   + positive",
        "Allergen   Score   Cut-off\nBeef       120     150\nChicken    90      80",
        "Allergen   IgE     Result\nBeef       10      Not elevated\nChicken    400     Elevated",
        "Allergy test\nPOSITIVE\nChicken      412\nNEGATIVE\nBeef         12",
        "Allergy test\nJuno tested positive for chicken, and borderline for beef.",
    ],
)
def test_panel_verdict_is_read_in_any_notation(read_allergies, table):
    assert read_allergies(table) == ["chicken"]


def test_results_for_known_allergens_make_a_panel_with_no_title(read_allergies):
    assert read_allergies("""
        Test       Score    Result
        Chicken    412      Positive
        Beef       3        Negative
        Lamb       5        Negative
    """) == ["chicken"]


def test_answer_under_its_label_is_preferred_to_the_next_label(read_allergies):
    form = "Patient: Juno\nAllergies           Submitted by\nCephalexin, Pork    Oak Vets"
    assert read_allergies(form) == ["cephalexin", "pork"]


@pytest.mark.parametrize(
    "text",
    ["Food allergies: the most common causes are beef and dairy.", "- Allergies: none\n- Bright"],
)
def test_handout_or_next_point_of_the_notes_gives_no_allergy(read_allergies, text):
    assert read_allergies(f"Patient: Juno\n{text}") == []


def test_key_under_a_panel_with_a_reaction_column_is_no_allergy(read_allergies):
    assert read_allergies("""
        Serum IgE Allergy Panel

        Allergen     Reaction    Class
        Salmon       584 EAU     3
        Soy          99 EAU      0
        Pork         67 EAU      0

        Score        Class       Meaning
        0-99         0           Negative
        100-149      1           Borderline
        ≥150         2+          Positive
    """) == ["salmon"]


@pytest.mark.parametrize(
    ("first", "second", "expected"),
    [
        ("IgE class", "IgG class", "beef"),
        ("IgG class", "IgE class", "chicken"),
        ("IgE", "IgG", "beef"),
        ("IgG", "IgE", "chicken"),
    ],
)
def test_ige_decides_in_a_panel_with_both_antibodies(read_allergies, first, second, expected):
    assert read_allergies(f"""
        Serum allergy panel

        Allergen      {first:14}{second}
        Beef          3             0
        Chicken       0             4
        Wheat         1             1
    """) == [expected]


def test_category_of_a_positive_allergen_is_no_allergy(read_allergies):
    assert read_allergies("""
        Serum IgE Allergy Panel

        Allergen     Category    Result       Assessment
        Beef         Meats       20 AU/mL     Negative
        Corn         Other       54 AU/mL     Negative
        Pork         Meats       253 AU/mL    Positive
    """) == ["pork"]
