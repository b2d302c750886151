import pytest

from pawlantern.clinical.lab_values import find_analyte, get_analyte, load_analytes


@pytest.mark.parametrize(
    ("printed_name", "expected"),
    [
        ("CREA", "creatinine"),
        ("ALT (SGPT)", "alt"),
        ("Alk. Phos.", "alp"),
        ("Hämatokrit", "hematocrit"),
        ("Serum albumin", "albumin"),
        ("Caicium", "calcium"),
    ],
)
def test_printed_name_finds_its_analyte(printed_name, expected):
    assert find_analyte(printed_name).id == expected


@pytest.mark.parametrize("printed_name", ["Chicken", "ALX", ""])
def test_unknown_name_finds_nothing(printed_name):
    assert find_analyte(printed_name) is None


def test_name_in_a_urinalysis_finds_the_urine_analyte():
    assert find_analyte("WBC", is_urine=True).id == "urine_wbc"


def test_no_name_belongs_to_two_analytes():
    for analyte in load_analytes().values():
        for name in (analyte.name, *analyte.aliases):
            assert find_analyte(name, is_urine=analyte.is_urine) is analyte


def test_unknown_id_gets_nothing():
    assert get_analyte("unknown") is None
