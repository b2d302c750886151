import pytest

from pawlantern.documents.reading import UNREADABLE_VALUE, DocumentType, ReviewReason


@pytest.fixture
def read_values(read_page):
    def read_table(text, confidence=None):
        return [(item.name, item.value, item.unit) for item in read_page(text, confidence).items]

    return read_table


def test_columns_with_unknown_labels_are_told_apart_by_their_cells(read_values):
    assert read_values("""
        Lab results
        What       Wanted      State      Rex      In
        ALT        10-125      Normal     55       U/L
        Zinc       5-20        Normal     11       umol/L
    """) == [("ALT", "55", "U/L"), ("Zinc", "11", "µmol/L")]


def test_unlabeled_limits_are_the_range(read_page):
    reading = read_page("Lab results\nALT      155     10      125\nALP      90      23      212")
    assert (reading.items[0].range_low, reading.items[0].range_high) == (10, 125)


def test_code_and_method_columns_are_not_the_name(read_values):
    assert read_values("""
        Lab results
        Code      Test      Method         Result
        L101      Zinc      Photometry     11
    """) == [("Zinc", "11", None)]


def test_tables_side_by_side_are_both_read(read_values):
    assert read_values("""
        Lab results
        Test      Result      Test        Result
        Zinc      11          Copper      14
                              Selenium    2.1
    """) == [("Zinc", "11", None), ("Copper", "14", None), ("Selenium", "2.1", None)]


def test_headings_side_by_side_do_not_replace_the_header(read_values):
    assert read_values("""
        Allergen     Score (EAU)     Allergen     Score (EAU)
        Grasses                      Foods
        Timothy      11              Beef         412
    """) == [("Timothy", "11", "EAU"), ("Beef", "412", "EAU")]


@pytest.mark.parametrize(
    "header",
    [
        "Test      Mar 2026     Jan 2025     Aug 2025",
        "          Mar 14       Jan 2        Aug 19\nTest      2026         2025         2025",
    ],
)
def test_cumulative_report_gives_its_latest_column(read_values, header):
    text = f"Lab results\n\n{header}\nUrea      12.4         6.0          7.1"
    assert read_values(text) == [("Urea", "12.4", None)]


def test_table_with_one_column_for_each_test_gives_its_latest_row(read_values):
    assert read_values("""
        Lab results
        Date            BUN (mg/dL)     ALT (U/L)
        19 Aug 2025     15              40
        14 Mar 2026     26              56
    """) == [("BUN", "26", "mg/dL"), ("ALT", "56", "U/L")]


def test_value_under_its_name_is_read(read_values):
    assert read_values("""
        Lab results
        Glucose        Creatinine
        95 mg/dL       1.2 mg/dL
    """) == [("Glucose", "95", "mg/dL"), ("Creatinine", "1.2", "mg/dL")]


@pytest.mark.parametrize("unit", ["%PCV", "WBC/hpf", "copies/swab"])
def test_any_text_in_the_column_of_units_is_the_unit(read_values, unit):
    ((_, _, read_unit),) = read_values(f"Test     Result     Units\nZinc     41         {unit}")
    assert read_unit.lower() == unit.lower()


def test_unit_that_only_a_note_names_is_the_unit_of_the_scores(read_values):
    text = "Allergen     Score\nBeef         412\n\nScores are reported in kU/L."
    assert read_values(text) == [("Beef", "412", "kU/L")]


def test_value_that_resembles_a_power_of_ten_is_a_value(read_values):
    assert read_values("Lab results\nWBC     10.31     K/uL") == [("WBC", "10.31", "K/µL")]


def test_comma_before_three_digits_is_decimal_in_a_report_with_decimal_commas(read_values):
    values = read_values("Test     Result\npH       7,304\nK        4,1\nUrea     5,2")
    assert values[0] == ("pH", "7.304", None)


def test_values_with_two_decimals_do_not_make_an_invoice(read_page):
    reading = read_page("""
        Date of receipt: 2026-06-03, profile with total T4
        RBC      7.70      5.65 - 8.87 M/uL      7.58
        WBC      11.59     5.05 - 16.76 K/uL     13.88
        EOS      0.70      0.06 - 1.23 K/uL      0.38
    """)
    assert reading.type is DocumentType.LAB


@pytest.fixture
def read_scanned_row(read_page):
    def read_last_item(row):
        header = (
            "Test        Result     Units       Range\nALT         55         U/L         10-125"
        )
        return read_page(f"{header}\n{row}", confidence=95).items[-1]

    return read_last_item


def test_row_whose_value_ocr_missed_is_kept_and_marked(read_scanned_row):
    item = read_scanned_row("Zinc                   mg/L        1-2")
    assert (item.value, item.review_reason) == (UNREADABLE_VALUE, ReviewReason.UNCLEAR_TEXT)


@pytest.mark.parametrize("unit", ["rnq/dL", "xqz   "])
def test_misread_unit_is_marked(read_scanned_row, unit):
    item = read_scanned_row(f"BUN         20         {unit}      7-27")
    assert item.review_reason is ReviewReason.UNCLEAR_TEXT


@pytest.mark.parametrize(("printed", "expected"), [("Caicium", "Calcium"), ("lron   ", "Iron")])
def test_misread_name_of_a_known_analyte_is_corrected(read_scanned_row, printed, expected):
    assert read_scanned_row(f"{printed}     20         mg/dL       7-27").name == expected
