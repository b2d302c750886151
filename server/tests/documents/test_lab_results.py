import pytest

from pawlantern.documents.reading import Item, ResultFlag, ReviewReason


@pytest.fixture
def read_result(read_page):
    def read_first_item(row, confidence=None):
        return read_page(f"Lab results\n{row}", confidence).items[0]

    return read_first_item


def test_result_has_its_unit_range_flag_and_analyte(read_result):
    assert read_result("CREA    3.2 mg/dL    0.8 - 2.3    HIGH") == Item(
        name="CREA",
        value="3.2",
        unit="mg/dL",
        range_low=0.8,
        range_high=2.3,
        flag=ResultFlag.HIGH,
        analyte_id="creatinine",
    )


@pytest.mark.parametrize(
    ("printed", "expected"), [("2,45", "2.45"), ("1,140", "1140"), ("<0.1", "<0.1")]
)
def test_value_is_written_with_a_decimal_point(read_result, printed, expected):
    assert read_result(f"Amylase    {printed}    U/L").value == expected


def test_flag_comes_from_the_range_when_none_is_printed(read_result):
    assert read_result("Albumin    21    g/L    (24 - 40)").flag is ResultFlag.LOW


@pytest.mark.parametrize(
    "header", ["Test      Previous       Result", "Test      2 Apr 2026     8 Oct 2026"]
)
def test_previous_result_is_not_the_value(read_result, header):
    assert read_result(f"{header}\nUrea      7.1            12.4").value == "12.4"


def test_test_with_only_a_previous_result_is_left_out(read_page):
    reading = read_page("""
        Test      Result      Previous
        Urea      7.1         6.0
        Lipase                410
    """)
    assert [item.name for item in reading.items] == ["Urea"]


def test_lost_decimal_point_is_restored_and_marked(read_result):
    item = read_result("Potassium    49    mmol/L    3.6 - 5.7", confidence=95)
    assert (item.value, item.review_reason) == ("4.9", ReviewReason.DECIMAL_POINT_RESTORED)


def test_high_value_with_a_printed_flag_is_kept(read_result):
    assert read_result("Urea    49 H    mmol/L    2.5 - 9.6", confidence=95).value == "49"


def test_value_from_a_text_layer_is_never_changed(read_result):
    assert read_result("Potassium    49    mmol/L    3.6 - 5.7").value == "49"


def test_value_that_contradicts_its_flag_is_marked(read_result):
    item = read_result("ALT    79 H    U/L    12 - 120", confidence=95)
    assert item.review_reason is ReviewReason.DISAGREES_WITH_RANGE


def test_low_confidence_value_is_marked(read_result):
    assert read_result("ALT    79    U/L", confidence=40).review_reason is ReviewReason.UNCLEAR_TEXT


@pytest.mark.parametrize(
    ("row", "expected"),
    [
        ("Creatinine    103    pmol/L", "µmol/L"),
        ("Free T4    20    pmol/L", "pmol/L"),
        ("WBC    9.1    x10A9/L", "x10^9/L"),
        ("WBC    9.1    K/pL", "K/µL"),
    ],
)
def test_unit_from_ocr_gets_its_standard_spelling(read_result, row, expected):
    assert read_result(row, confidence=95).unit == expected


def test_glucose_in_a_urinalysis_is_urine_glucose(read_result):
    assert read_result("Urinalysis\nGlucose    Negative").analyte_id == "urine_glucose"


def test_labeled_results_side_by_side_are_separate_items(read_page):
    reading = read_page("Urinalysis\nUSG: 1.018     Bacteria: Moderate rods")
    assert [item.value for item in reading.items] == ["1.018", "Moderate rods"]


def test_point_groups_thousands_in_a_report_with_decimal_commas(read_page):
    reading = read_page("""
        Test        Result     Unit       Range
        ALT         1.240      U/l        10 - 125
        Glucose     5,8        mmol/l     3,9 - 8,0
    """)
    assert reading.items[0].value == "1240"


def test_row_with_an_illegible_value_is_kept_and_marked(read_page):
    (item,) = read_page("Lab results\nBUN     Se     7-25     mg/dL", confidence=95).items
    assert item.review_reason is ReviewReason.UNCLEAR_TEXT


def test_negative_result_keeps_its_sign(read_page):
    (item,) = read_page("Lab results\nBase Excess     -8.2     mmol/L     -4 to 4").items
    assert (item.value, item.range_low, item.flag) == ("-8.2", -4, "low")


def test_unit_in_the_name_is_the_unit_of_the_result(read_result):
    item = read_result("ALT (U/L)    188    10-125")
    assert (item.name, item.unit) == ("ALT", "U/L")


@pytest.mark.parametrize("unit", ["s", "per 100 WBC"])
def test_unit_with_no_slash_is_read(read_result, unit):
    assert read_result(f"Assay X    8.1    {unit}    6-10").unit == unit


def test_results_listed_on_one_line_are_all_read(read_page):
    items = read_page("Lab results\nBUN 31 mg/dL (7-27), ALT 55 U/L (10-125)").items
    assert [(item.name, item.value) for item in items] == [("BUN", "31"), ("ALT", "55")]


def test_result_and_range_fields_belong_to_the_analyte_above(read_result):
    item = read_result("Total T4\nResult: 1.4 ug/dL\nReference range: 1.0 - 4.0")
    assert (item.name, item.value, item.range_high) == ("Total T4", "1.4", 4.0)


def test_platelet_estimate_is_not_a_cost_estimate(read_page):
    reading = read_page("Lab results\nPlatelet Estimate    Adequate\nWBC    11.2 K/uL")
    assert reading.title == "Blood count"


@pytest.mark.parametrize(
    ("row", "value", "unit"),
    [
        ("Protein    1+ (30 mg/dL)", "1+", None),
        ("Crystals    Struvite 2+", "Struvite 2+", None),
        ("Epithelial cells    1-2/hpf", "1-2", "/HPF"),
    ],
)
def test_urine_result_is_read_as_printed(read_result, row, value, unit):
    item = read_result(f"Urinalysis\n{row}")
    assert (item.value, item.unit) == (value, unit)


@pytest.mark.parametrize("line", ["7219 Canal St, Ravenna, CA 95455", "HEM 0    LIP 1+    ICT 0"])
def test_address_or_sample_index_is_no_result(read_page, line):
    reading = read_page(f"""
        Test        Result     Unit      Range
        ALT         88         U/L       10-125
        BUN         26         mg/dL     16-36


        {line}
    """)
    assert [item.name for item in reading.items] == ["ALT", "BUN"]
