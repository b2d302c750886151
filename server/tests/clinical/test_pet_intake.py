from datetime import date

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from pawlantern.clinical.pet_intake import IntakeField, PetDraft, is_plausible_weight, update_draft
from pawlantern.clinical.terms import Sex, Species, WeightUnit

TODAY = date(2027, 1, 10)
FULL_INTRODUCTION = "Milo, bengal, 3 years, neutered male, 4.2 kg"


def send_messages(*texts, weight_unit=WeightUnit.KG):
    draft = None
    for text in texts:
        result = update_draft(text, draft, TODAY, weight_unit)
        draft = PetDraft.model_validate_json(result.draft.model_dump_json(by_alias=True))
    return result


def test_one_message_fills_several_fields():
    draft = send_messages("Milo, cat, 3 years, 4.2 kg").draft

    assert (draft.name, draft.species) == ("Milo", Species.CAT)
    assert (draft.age_estimate_months, draft.weight_kg) == (36, 4.2)


def test_bare_replies_complete_the_dialog():
    result = send_messages("Milo", "Cat", "Not sure", "4", "Male", "Yes", "5", "None", "None")

    assert result.is_complete
    assert result.draft.model_dump(exclude_defaults=True, exclude={"skipped_fields"}) == {
        "name": "Milo",
        "species": Species.CAT,
        "age_estimate_months": 48,
        "sex": Sex.MALE,
        "neutered": True,
        "weight_kg": 5,
    }


@pytest.mark.parametrize("option_index", [0, -1])
def test_tapping_options_completes_the_dialog(option_index):
    result = send_messages("Luna")
    for _ in range(len(IntakeField) - 1):
        result = update_draft(result.options[option_index], result.draft, TODAY, WeightUnit.KG)

    assert result.is_complete


def test_the_last_questions_are_allergies_and_conditions():
    assert send_messages(FULL_INTRODUCTION).draft.asked_field is IntakeField.ALLERGIES
    assert send_messages(FULL_INTRODUCTION, "no").draft.asked_field is IntakeField.CONDITIONS


@pytest.mark.parametrize(
    ("text", "expected_kg"),
    [
        ("4,2 kilo", 4.2),
        ("2 stone", 12.7),
        ("1 st 4", 8.16),
        ("ten lbs ish", 4.54),
        ("11 lb 8 oz", 5.22),
        ("900g", 0.9),
        ("40-50 pounds", 20.41),
        ("one hundred and ten pounds", 49.9),
        ("was 30 kg, now 26 kg", 26),
    ],
)
def test_weight_is_converted_to_kilograms(text, expected_kg):
    assert send_messages(text).draft.weight_kg == expected_kg


def test_a_bare_weight_is_in_the_unit_that_the_question_named():
    result = send_messages("Rex, pug, 3 years, neutered male", "22", weight_unit=WeightUnit.LB)

    assert result.draft.weight_kg == 9.98


def test_an_unasked_weight_without_a_unit_is_queried():
    result = send_messages("Rex, dog, weighs 22")

    assert result.draft.weight_kg is None
    assert result.options == ["22 kg", "22 lb", "Not sure"]


@pytest.mark.parametrize("texts", [["Milo, cat, 42 kg"], ["Milo, 42 kg", "cat"]])
def test_an_implausible_weight_is_queried(texts):
    result = send_messages(*texts)

    assert result.draft.weight_kg is None
    assert "42 kg doesn’t look right for a cat" in result.reply_text


def test_plausible_weight_depends_on_species():
    assert is_plausible_weight(42, Species.DOG)
    assert not is_plausible_weight(42, Species.CAT)


@pytest.mark.parametrize(
    ("text", "expected_months"),
    [
        ("9 wk old frenchie", 2),
        ("3 yrs 2 mo", 38),
        ("a year and a half", 18),
        ("13 yeras old", 156),
        ("born in 2020", 78),
        ("adopted 2 years ago", None),
        ("had her for 3 years", None),
        ("we got this one", None),
    ],
)
def test_age_is_converted_to_months(text, expected_months):
    assert send_messages(text).draft.age_estimate_months == expected_months


@pytest.mark.parametrize("text", ["14/06/2020", "6/14/20", "born June 14th, 2020", "2020-06-14"])
def test_birth_date_formats_give_the_same_date(text):
    assert send_messages(text).draft.birth_date == date(2020, 6, 14)


def test_an_ambiguous_birth_date_is_queried():
    result = send_messages("Otis, dog, DOB 03/04/2020")

    assert result.draft.birth_date is None
    assert result.options == ["March 4, 2020", "April 3, 2020", "Not sure"]


def test_tapping_a_queried_birth_date_stores_it():
    result = send_messages("Otis, dog, DOB 03/04/2020", "April 3, 2020")

    assert result.draft.birth_date == date(2020, 4, 3)


@pytest.mark.parametrize("text", ["born 14 June 2030", "born 31/02/2020", "95 years old"])
def test_an_impossible_age_is_queried(text):
    result = send_messages(f"Otis, dog, {text}")

    assert not result.draft.has_value(IntakeField.AGE)
    assert "doesn’t look right" in result.reply_text


@pytest.mark.parametrize(
    ("text", "field_name", "expected"),
    [
        ("no, she's 4", "age_estimate_months", 48),
        ("no, she's 4", "weight_kg", None),
        ("sorry, it's Lunar", "name", "Lunar"),
        ("actually her name is Nova", "name", "Nova"),
        ("oops he's a boy", "sex", Sex.MALE),
        ("she isn't spayed", "neutered", False),
        ("no she's a cat", "breed", None),
    ],
)
def test_a_correction_replaces_the_value(text, field_name, expected):
    result = send_messages("Luna, beagle, 3 years, spayed female", text)

    assert getattr(result.draft, field_name) == expected


@pytest.mark.parametrize("name", ["Bear", "Kitty", "Bunny", "Ginger", "Pudding", "Mary Jane"])
def test_a_common_word_can_be_a_name(name):
    draft = send_messages(name).draft

    assert (draft.name, draft.species) == (name, None)


@pytest.mark.parametrize(
    "text",
    ["he keeps vomiting", "Vomiting", "Struggling to breathe", "ate grapes", "Wobbly", "hello"],
)
def test_a_symptom_or_a_greeting_is_not_a_name(text):
    assert send_messages(text).draft.name is None


@pytest.mark.parametrize("texts", [["Thumper, my rabbit"], ["Thumper", "bunny"], ["a parrot"]])
def test_another_species_is_refused(texts):
    result = send_messages(*texts)

    assert "only know about dogs and cats" in result.reply_text
    assert result.draft.name is None


def test_an_unlisted_breed_is_stored_as_typed():
    assert send_messages("Rex, dog", "he's a thai bangkaew").draft.breed == "Thai Bangkaew"


@pytest.mark.parametrize(
    "texts",
    [
        [FULL_INTRODUCTION, "yes, he's allergic to chicken and beef"],
        [FULL_INTRODUCTION, "Chicken, beef"],
        [f"{FULL_INTRODUCTION}, allergic to chicken and beef"],
    ],
)
def test_allergies_are_listed_separately(texts):
    assert send_messages(*texts).draft.allergies == ["chicken", "beef"]


def test_conditions_are_listed_separately():
    draft = send_messages(FULL_INTRODUCTION, "None", "he's diabetic and has a heart murmur").draft

    assert draft.conditions == ["diabetes", "heart murmur"]


def test_a_current_symptom_is_not_stored_as_an_allergy():
    assert send_messages(FULL_INTRODUCTION, "he keeps vomiting").draft.allergies == []


def test_a_bare_yes_asks_for_the_allergen_again():
    draft = send_messages(FULL_INTRODUCTION, "yes").draft

    assert (draft.allergies, draft.asked_field) == ([], IntakeField.ALLERGIES)


FRAGMENTS = ["born", "named", "kg", "0", "99999", "years", "1/1/", "allergic to", "lab", "{x}", ","]


@settings(deadline=None)
@given(st.lists(st.lists(st.sampled_from(FRAGMENTS) | st.text()).map(" ".join), min_size=1))
def test_any_messages_give_a_valid_draft_and_a_reply(texts):
    assert send_messages(*texts).reply_text


@pytest.mark.parametrize(
    ("text", "field_name", "expected"),
    [
        ("Lady Grey, scottish fold", "breed", "Scottish Fold"),
        ("everyone thinks Nova is a husky but she's a samoyed", "breed", "Samoyed"),
        ("Rex, boxer, 30kg no wait 32kg", "weight_kg", 32),
        ("Mittens, cat, dont know her age or if she's fixed", "neutered", None),
        ("They call him Moose", "sex", Sex.MALE),
    ],
)
def test_nearby_words_do_not_change_a_field(text, field_name, expected):
    assert getattr(send_messages(text).draft, field_name) == expected
