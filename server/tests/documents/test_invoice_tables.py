import pytest

from pawlantern.documents.reading import UNREADABLE_VALUE


@pytest.fixture
def read_charges(read_page):
    def read_table(text, confidence=None):
        reading = read_page(f"        Oak Animal Hospital invoice\n{text}", confidence)
        return [(item.name, item.value) for item in reading.items]

    return read_table


def test_line_total_is_found_under_an_unknown_label(read_charges):
    assert read_charges("""
        Who               Work          Each       Sum        Levy
        Dr. Featherly     Exam          20.00      40.00      4.00
        Dr. Featherly     Ear swab      30.00      30.00      3.00
    """) == [("Exam", "40.00"), ("Ear swab", "30.00")]


def test_unlabeled_running_balance_is_not_the_line_total(read_charges):
    assert read_charges("""
        Exam          60.00      60.00
        Ear swab      30.00      90.00
        Nail trim     15.00      105.00
    """) == [("Exam", "60.00"), ("Ear swab", "30.00"), ("Nail trim", "15.00")]


def test_subtotal_with_an_unknown_name_is_not_a_charge(read_charges):
    assert read_charges("""
        Description     Qty     Total
        Exam            1       60.00
        Ear swab        1       30.00
        Rex                     90.00
        Nail trim       1       15.00
    """) == [("Exam", "60.00"), ("Ear swab", "30.00"), ("Nail trim", "15.00")]


def test_percentage_of_the_charges_is_not_a_charge(read_charges):
    assert read_charges("""
        Exam                $60.00
        Ear swab            $40.00
        State levy (7%)     $7.00
    """) == [("Exam", "60.00"), ("Ear swab", "40.00")]


def test_table_of_payments_has_no_charges(read_charges):
    assert read_charges("""
        Description     Qty     Total
        Exam            1       60.00

        Date            Method            Amount
        2026-03-14      Bank transfer     20.00
    """) == [("Exam", "60.00")]


def test_summary_beside_the_table_has_no_charges(read_charges):
    assert read_charges("""
        Description     Qty     Fee
        Exam            1       60.00       Subtotal       90.00
        Ear swab        1       30.00       Amount due     99.00
    """) == [("Exam", "60.00"), ("Ear swab", "30.00")]


def test_receipt_has_the_name_above_the_amount(read_charges):
    assert read_charges("""
        Gabapentin capsules for pain
          30 @ 1.10             33.00
        Urinalysis
          1 @ 47.00             47.00
        TOTAL                   80.00
    """) == [("Gabapentin capsules for pain", "33.00"), ("Urinalysis", "47.00")]


@pytest.mark.parametrize("form", ["{} - {}", "{}: {}", "{} ({})"])
def test_charges_in_a_list_are_read(read_charges, form):
    lines = [form.format("Exam", "$60.00"), form.format("Ear swab", "$30.00")]
    assert read_charges("\n".join(lines)) == [("Exam", "60.00"), ("Ear swab", "30.00")]


def test_charge_whose_total_ocr_missed_is_kept(read_charges):
    table = """
        Description     Qty     Total
        Exam            1       60.00
        Ear swab        1
        Nail trim       1       15.00
    """
    assert ("Ear swab", UNREADABLE_VALUE) in read_charges(table, confidence=95)


def test_form_fields_above_charges_do_not_split_their_names(read_page):
    invoice = """
        Oak Animal Hospital invoice
        Owner:   Tom Bellamy           Pet:   Maple
        Species:  Dog                  Weight:   22 lb
        Exam and consultation                               $96.00
        DA2PP booster                                       $39.00
        Lyme vaccine                                        $47.50
                                       Total               $182.50
    """
    names = [item.name for item in read_page(invoice, 95).items]
    assert names == ["Exam and consultation", "DA2PP booster", "Lyme vaccine"]


def test_reminders_level_with_the_summary_are_no_charges(read_page):
    reading = read_page("""
        Oak Animal Hospital invoice
        Description                 Staff        Qty      Price        Total
        Consultation                Dr Oduya     1        92.00       $92.00
        F3 Vaccination              Dr Oduya     1        58.00       $58.00
        Dental food                 Dr Oduya     1        20.00       $20.00
        Upcoming reminders
        F3 Vaccination   1 Sep 2027                           Subtotal    $170.00
        Flea treatment   1 Nov 2027                           Inc. GST     $15.45
    """)
    assert [item.value for item in reading.items] == ["92.00", "58.00", "20.00"]
