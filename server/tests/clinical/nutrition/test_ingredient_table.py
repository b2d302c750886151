from pawlantern.clinical.data_files import load_entries
from pawlantern.clinical.lab_values import get_analyte
from pawlantern.clinical.nutrition.concerns import load_concerns
from pawlantern.clinical.nutrition.table import (
    Ingredient,
    Part,
    get_ingredient,
    index_phrases,
    load_families,
    load_groups,
)

INGREDIENTS = [meaning for meaning in index_phrases().values() if isinstance(meaning, Ingredient)]


def test_table_has_over_600_names():
    assert len(INGREDIENTS) > 600


def test_each_allergen_is_a_family_or_its_own_ingredient():
    allergens = {allergen for ingredient in INGREDIENTS for allergen in ingredient.allergens}
    allergens -= {family.name for family in load_families()}
    assert [name for name in allergens if name not in get_ingredient(name).allergens] == []


def test_each_family_member_is_an_allergen():
    allergens = {allergen for ingredient in INGREDIENTS for allergen in ingredient.allergens}
    members = {
        name for family in load_families() for name in (*family.members, *(family.related or ()))
    }
    assert members <= allergens


def test_parts_refer_to_existing_groups_and_ingredients():
    for part in load_entries("nutrition/parts.yaml", Part):
        assert set(part.groups.values()) <= {None, *load_groups()}
        assert get_ingredient(part.alone)


def test_rules_refer_to_existing_concerns():
    concern_ids = {rule.concern for group in load_groups().values() for rule in group.rules}
    assert concern_ids <= {None, *(concern.id for concern in load_concerns())}


def test_concerns_refer_to_existing_analytes():
    assert all(get_analyte(name) for concern in load_concerns() for name in concern.high_analytes)
