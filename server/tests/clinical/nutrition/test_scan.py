from datetime import date

import pytest

from evaluation.case_files import CASE_DIRECTORY, load_cases
from evaluation.food_labels import check_case
from pawlantern.clinical.context import LabResult, RecordedAllergy, Weighing
from pawlantern.clinical.nutrition.scan import assess_food
from pawlantern.clinical.terms import Species

CASES = [case for path in CASE_DIRECTORY.glob("food-labels-*.jsonl") for case in load_cases(path)]


def rate_name(name, context):
    ingredients = assess_food(f"{name}, water", context).ingredients
    return next(rated for rated in ingredients if rated.item.name != "Water")


def join_notes(assessment):
    return " ".join(note.text for note in assessment.notes)


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["id"])
def test_evaluation_label_meets_its_expectations(case):
    failures = [(measure, name) for measure, name, has_passed in check_case(case) if not has_passed]
    assert [failure for failure in failures if failure[0] != "recognized"] == []


@pytest.mark.parametrize(
    ("allergy", "name"),
    [
        ("Chicken", "chicken liver"),
        ("chicken", "poultry by-product meal"),
        ("chicken", "animal fat"),
        ("chicken", "liver"),
        ("chicken", "ch1cken meal"),
        ("chiken", "chicken"),
        ("chicken but not turkey", "chicken"),
        ("poultry", "turkey"),
        ("dairy products", "dried whey"),
        ("cow's milk", "sodium caseinate"),
        ("grains", "oatmeal"),
        ("gluten", "barley"),
        ("wheat", "spelt flour"),
        ("wheat", "cereals"),
        ("beef & lamb", "lamb meal"),
        ("allergic to eggs", "albumen"),
        ("fish", "menhaden fish meal"),
        ("salmon", "fish oil"),
        ("carrots", "dried carrot"),
        ("wildebeest", "wildebeest meal"),
    ],
)
def test_source_of_an_allergen_is_a_conflict(build_context, allergy, name):
    rated = rate_name(name, build_context(allergies=(allergy,)))
    assert (bool(rated.conflicts), rated.rating) == (True, "avoid")


@pytest.mark.parametrize(
    ("allergy", "name"),
    [
        ("chicken", "chickpeas"),
        ("chicken", "chicory root"),
        ("chicken", "chicken eggs"),
        ("chicken", "beef liver"),
        ("chicken", "rabbit (heart, liver)"),
        ("wheat", "buckwheat"),
        ("wheat", "grain sorghum"),
        ("wheat", "corn gluten meal"),
        ("wheat", "wheat-free oats"),
        ("beef", "beet pulp"),
        ("dairy", "coconut milk"),
        ("dairy", "peanut butter"),
        ("egg", "eggplant"),
        ("potato", "sweet potato"),
        ("salmon", "menhaden fish oil"),
        ("lamb's quarters", "lamb"),
        ("rye grass", "rye"),
        ("beef but not lamb", "lamb"),
    ],
)
def test_look_alike_is_not_a_conflict(build_context, allergy, name):
    ingredients = assess_food(name, build_context(allergies=(allergy,))).ingredients
    assert not any(rated.conflicts for rated in ingredients)


@pytest.mark.parametrize("name", ["natural flavor", "turkey"])
def test_weak_link_to_an_allergen_is_a_caution(build_context, name):
    rated = rate_name(name, build_context(allergies=("chicken",)))
    assert (rated.conflicts, rated.rating) == ((), "caution")


def test_conflicts_come_before_toxic_ingredients(build_context):
    assessment = assess_food("rice, garlic, chicken", build_context(allergies=("chicken",)))
    assert [rated.item.name for rated in assessment.ingredients] == ["Chicken", "Garlic", "Rice"]


def test_blood_panel_conflict_cites_its_record(build_context, record):
    context = build_context({"recorded_allergies": (RecordedAllergy("chicken", True, record),)})
    reason = rate_name("chicken", context).reason
    assert (reason.text, reason.sources) == ("Luna tested positive for chicken.", (record,))


@pytest.mark.parametrize(
    "name", ["garlic oil", "raisens", "qarlic", "birch sugar", "cocoa", "yew berry"]
)
def test_poison_makes_the_food_toxic(build_context, name):
    assert assess_food(f"rice, {name}", build_context()).verdict == "toxic"


@pytest.mark.parametrize("name", ["zorblax extract", "glorp pea", "glorp oil", "鶏肉", "kasa"])
def test_unknown_ingredient_is_a_caution(build_context, name):
    rated = rate_name(name, build_context())
    assert (rated.rating, rated.item.identity.is_recognized) == ("caution", False)


@pytest.mark.parametrize("name", ["naked oats", "coho salmon", "caraway from Finland"])
def test_variety_or_origin_does_not_hide_an_ingredient(build_context, name):
    assert rate_name(name, build_context()).rating == "good"


def test_ingredient_that_contains_a_poison_is_avoided(build_context):
    rated = rate_name("peanut butter (peanuts, xylitol)", build_context())
    assert (rated.item.name, rated.reason.text) == ("Peanut butter", "Contains xylitol.")


def test_text_with_no_ingredient_has_no_assessment(build_context):
    assert assess_food("hello there", build_context()) is None


@pytest.mark.parametrize(
    ("name", "patient_fields", "expected_rating"),
    [
        ("propylene glycol", {"species": Species.CAT}, "avoid"),
        ("corn syrup", {"conditions": ("Diabetes",)}, "avoid"),
        ("dicalcium phosphate", {"conditions": ("CKD stage 2",)}, "caution"),
        ("chicken fat", {"conditions": ("pancreatitis",)}, "caution"),
        ("canola oil", {"conditions": ("overweight",)}, "caution"),
        ("calcium carbonate", {"breed": "Great Dane", "age_months": 5}, "caution"),
    ],
)
def test_profile_worsens_a_rating(build_context, name, patient_fields, expected_rating):
    assert rate_name(name, build_context()).rating != expected_rating
    assert rate_name(name, build_context(**patient_fields)).rating == expected_rating


def test_high_creatinine_is_cited_for_phosphate(build_context, record):
    result = LabResult("Creatinine", "creatinine", "2.9", "mg/dL", "high", record)
    rated = rate_name("phosphoric acid", build_context({"lab_results": (result,)}))
    assert (rated.rating, rated.reason.sources) == ("caution", (record,))


@pytest.mark.parametrize(("age_months", "expected_rating"), [(48, "caution"), (10, "good")])
def test_weight_gain_counts_only_in_an_adult(build_context, age_months, expected_rating):
    weighings = (Weighing(23, date(2027, 1, 2)), Weighing(20, date(2026, 9, 1)))
    context = build_context({"weighings": weighings}, age_months=age_months)
    assert rate_name("chicken fat", context).rating == expected_rating


def test_notes_give_the_calories_for_the_weight(build_context):
    notes = join_notes(assess_food("lamb", build_context(weight_kg=22)))
    assert "At 22 kg, Luna needs roughly" in notes


def test_overweight_pet_gets_no_calorie_estimate(build_context):
    context = build_context(weight_kg=22, conditions=("obesity",))
    assert "kcal" not in join_notes(assess_food("lamb", context))


def test_study_of_cats_is_not_cited_for_a_dog(build_context):
    notes = assess_food("lamb", build_context(conditions=("kidney disease",))).notes
    assert notes[0].sources == ("jacob-2002-renal-diet-dogs",)
