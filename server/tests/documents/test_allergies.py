import pytest

from pawlantern.documents.reading import Allergy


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
        ("Allergies: chicken (suspected), penicillin", ["penicillin"]),
        ("Allergies: No known drug allergies; chicken", ["chicken"]),
        ("Allergies: chicken, beef,\nwheat", ["chicken", "beef", "wheat"]),
        ("Allergies: Chicken; muzzle needed", ["chicken"]),
        ("Does your pet have any allergies?     Yes, lamb", ["lamb"]),
        ("No known allergies other than penicillin.", ["penicillin"]),
        ("She has no other problems and is allergic to co-amoxiclav.", ["co-amoxiclav"]),
        ("He is allergic to beef, and a chicken allergy is suspected.", ["beef"]),
        ("Avoid chicken because she is allergic to it.", ["chicken"]),
        ("Allergy testing was positive for chicken and beef.", ["chicken", "beef"]),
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
        "Suspected allergies: beef",
        "Allergies:\nCurrent Medications",
        "Allergy: testing recommended",
        "Food allergy? Consider a trial",
        "Beef allergy is common in dogs.",
        "Contraindications: hypersensitivity to meloxicam.",
    ],
)
def test_denied_or_general_statement_is_not_an_allergy(read_allergies, statement):
    assert read_allergies(f"Patient: Juno\n{statement}") == []


def test_allergies_in_a_form_are_read_from_under_their_labels(read_allergies):
    assert read_allergies("""
        Patient     Drug allergies     Food allergies
        Koda        Penicillin         None known
    """) == ["penicillin"]


def test_allergy_table_skips_a_suspected_allergen(read_allergies):
    assert read_allergies("""
        Patient: Juno
        Allergies
        Allergen     Reaction       Status
        Zeniquin     Hives          Confirmed
        Pork         Soft stool     Suspected
    """) == ["zeniquin"]


def test_panels_side_by_side_keep_their_own_verdicts(read_allergies):
    assert read_allergies("""
        Allergy panel
        Food     Score     Result     Environmental     Score     Result
        Beef     212       POS        Oak               41        NEG
        Duck     88        BL         Storage mite      505       POS
    """) == ["beef", "storage mite"]


def test_column_after_the_allergen_is_the_result_whatever_its_label(read_allergies):
    assert read_allergies("Allergen     Reaction\nLamb         +++\nRice         0") == ["lamb"]


@pytest.mark.parametrize(
    "table",
    [
        "Positive     Borderline     Negative\nBeef         Egg            Lamb",
        "Allergen     Negative     Positive\nBeef                      X\nLamb         X",
        "Positive: beef\nNegative: lamb",
    ],
)
def test_allergen_under_a_positive_heading_is_an_allergy(read_allergies, table):
    assert read_allergies(f"Allergy test summary\n{table}") == ["beef"]


def test_key_that_wraps_decides_the_panel(read_allergies):
    assert read_allergies("""
        Allergen     Result     Reference
        Birch        2.84       < 0.35
        Flea         0.41       < 0.35
        Results of 0.70 or more are
        positive.
    """) == ["birch"]


def test_allergy_in_the_history_does_not_make_an_allergy_panel(read_allergies):
    assert (
        read_allergies("""
        History: diarrhea, possible food allergy
        Organism          Result
        Campylobacter     Detected
    """)
        == []
    )


def test_unit_in_a_header_is_read_without_the_words_before_it(read_page):
    (item,) = read_page("Allergen     IgE kU/L\nBeef         0.12", confidence=95).items
    assert item.unit == "kU/L"


def test_allergy_line_is_read_from_a_note_with_no_veterinary_word(read_allergies):
    assert read_allergies("Biscuit eats at 7 and 6.\nAllergies: chicken") == ["chicken"]


@pytest.mark.parametrize(
    "label",
    [
        "Allergens: wheat",
        "Dog food, vet approved\nAllergens: wheat",
        "Ingredients: lamb, wheat\nKnown allergens: wheat",
        "Vet approved for a chicken allergy\nIngredients: lamb, wheat",
    ],
)
def test_food_label_gives_no_allergy(read_allergies, label):
    assert read_allergies(label) == []


def test_allergic_is_a_field_label(read_allergies):
    assert read_allergies("Patient: Juno    ** ALLERGIC: PENICILLIN **") == ["penicillin"]


def test_answer_to_the_follow_up_question_of_a_form_is_read(read_allergies):
    form = "Does your pet have any allergies? [X] Yes [ ] No\nIf yes, please list: salmon"
    assert read_allergies(form) == ["salmon"]


def test_remark_on_frequency_is_not_a_finding(read_allergies):
    assert read_allergies("Patient: Rolo\nChicken allergy is the most frequent cause.") == []


def test_column_headed_by_its_unit_holds_the_score(read_page):
    (item,) = read_page("Allergen   EA units   Result\nBeef       212        Positive").items
    assert (item.value, item.unit) == ("212", "EA units")


@pytest.mark.parametrize(
    ("sentence", "expected"),
    [
        ("She is penicillin-allergic.", ["penicillin"]),
        ("She is not penicillin-allergic.", []),
        ("Suitable for chicken-allergic dogs.", []),
    ],
)
def test_hyphenated_adjective_counts_only_as_a_fact_about_the_pet(
    read_allergies, sentence, expected
):
    assert read_allergies(f"Patient: Gracie\n{sentence}") == expected
