import pytest

from pawlantern.clinical.nutrition.label import extract_ingredient_text, parse_label


def parse_names(text):
    return [item.name for item in parse_label(text)]


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("Lamb meal, brown rice, peas.", id="commas"),
        pytest.param("lamb meal\nbrown rice\npeas", id="one-a-line"),
        pytest.param("• lamb meal • brown rice • peas", id="bullets"),
        pytest.param("1. lamb meal\n2. brown rice\n3. peas", id="numbered"),
        pytest.param("lamb meal brown rice peas", id="spaces-only"),
        pytest.param("Lamb meal, brown\r\nrice, peas", id="wrapped-line"),
        pytest.param("Lamb meal. brown rice; and peas", id="mixed-separators"),
        pytest.param("Composition: Lamb meal (26,5%), 14% brown rice, peas 4.5 %", id="amounts"),
        pytest.param("Chicken-free!\nINGREDIENTS: Lamb meal, brown rice, peas", id="front-text"),
        pytest.param("Lamb meal, brown rice, peas. Crude protein 24%, fat 9%", id="analysis"),
        pytest.param("Lamb meal, brown rice, peas. No corn, wheat or soy.", id="free-from-claim"),
        pytest.param("Lamb meal*, brown rice, peas. *Reared on British farms", id="footnote"),
    ],
)
def test_list_formats_give_the_same_ingredients(text):
    assert parse_names(text) == ["Lamb meal", "Brown rice", "Peas"]


def test_bracketed_ingredients_follow_their_parent():
    items = parse_label("Peanut butter (peanuts, xylitol), oats")
    assert [(item.name, item.parent_name) for item in items] == [
        ("Peanut butter", None),
        ("Peanuts", "Peanut butter"),
        ("Xylitol", "Peanut butter"),
        ("Oats", None),
    ]


def test_heading_is_replaced_by_its_nested_list():
    text = "Vitamins [thiamine mononitrate (vitamin B1), biotin]"
    assert parse_names(text) == ["Thiamine mononitrate", "Biotin"]


def test_stated_purpose_is_not_an_ingredient():
    assert parse_names("Tomato pomace (source of lycopene)") == ["Tomato pomace"]


def test_stated_source_that_is_an_allergen_is_kept():
    assert "Source of chicken" in parse_names("Natural flavor (source of chicken)")


def test_unclosed_bracket_loses_no_ingredient():
    assert parse_names("Beef fat (BHA, rice, onion") == ["Beef fat", "BHA", "Rice", "Onion"]


def test_additives_after_the_analysis_are_kept():
    text = "Composition: duck, rice. Analytical constituents: ash 7%. Additives/kg: taurine 900 mg"
    assert parse_names(text) == ["Duck", "Rice", "Taurine"]


def test_second_list_does_not_replace_the_first():
    assert parse_names("Chicken, rice. Other ingredients: salt") == ["Chicken", "Rice", "Salt"]


def test_numbered_dye_is_one_ingredient():
    assert parse_names("Rice, FD&C Red No. 40") == ["Rice", "FD&C Red 40"]


def test_deeply_nested_brackets_are_parsed():
    assert parse_names("(" * 3000 + "rice") == ["Rice"]


def test_extracted_text_joins_the_printed_lines():
    text = "Happy Hound\nIngredients: Lamb, brown\nrice, peas.\nGuaranteed Analysis\nFat 9%"
    assert extract_ingredient_text(text) == "Lamb, brown rice, peas"
