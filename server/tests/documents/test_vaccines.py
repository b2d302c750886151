from datetime import date

import pytest

from pawlantern.documents.reading import Vaccine

HISTORY = """
    Vaccination history
    Vaccine           Due date         Lot expiry       Last given
    FVRCP             Jul 15, 2027     Jan 1, 2028      Jul 15, 2024
    Newbrand Duo      Jul 28, 2027     Jan 1, 2028      Jul 28, 2026
    Lyme              Jan 5, 2026
    Heartworm test    Sep 1, 2027                       Sep 1, 2026
"""


def test_dates_are_assigned_by_their_column_headers(read_page):
    assert read_page(HISTORY).vaccines[0] == Vaccine(
        name="FVRCP", given_on=date(2024, 7, 15), due_on=date(2027, 7, 15)
    )


def test_tests_and_reminders_are_not_doses(read_page):
    assert [vaccine.name for vaccine in read_page(HISTORY).vaccines] == ["FVRCP", "Newbrand Duo"]


def test_record_date_is_the_latest_dose(read_page):
    assert read_page(HISTORY).record_date == date(2026, 7, 28)


def test_rabies_certificate_names_the_disease_and_not_the_product(read_page):
    reading = read_page("""
        Certificate of rabies vaccination
        Date vaccinated      Product name
        9 Oct 2025           Imrab 3 TF
        Next due
        9 Oct 2028
    """)
    assert reading.vaccines == (
        Vaccine(name="Rabies", given_on=date(2025, 10, 9), due_on=date(2028, 10, 9)),
    )


def test_dose_in_visit_notes_takes_the_visit_date(read_page):
    reading = read_page("Visit summary\nDate: 15 Jan 2026\nRabies vaccine given today.")
    assert reading.vaccines == (Vaccine(name="Rabies vaccine", given_on=date(2026, 1, 15)),)


def test_course_on_one_row_gives_each_dose(read_doses):
    assert read_doses("""
        Vaccine     1st dose       2nd dose       Booster due
        Tricat      6 Mar 2026     3 Apr 2026     3 Apr 2027
    """) == ["Tricat 2026-03-06 None", "Tricat 2026-04-03 2027-04-03"]


def test_passport_box_gives_its_first_and_last_dates(read_doses):
    assert read_doses("""
        Vaccine     Vaccination date / Valid from / Valid until
        Rabisin     10 Jun 2022
                    1 Jul 2022
                    10 Jun 2025
    """) == ["Rabisin 2022-06-10 2025-06-10"]


def test_check_marks_under_vaccine_names_are_doses(read_doses):
    assert read_doses("""
        Date            DHPP     Rabies     Next due
        10 Feb 2026     X                   10 Mar 2026
        10 Mar 2026              X          10 Mar 2027
    """) == ["DHPP 2026-02-10 2026-03-10", "Rabies 2026-03-10 2027-03-10"]


def test_certificate_shares_its_dates_between_its_vaccines(read_doses):
    assert read_doses("""
        Vaccination Certificate
        Archie was vaccinated on 4 May 2026 with:
        - Protech C3
        - Nobivac KC
        Next vaccination due: 4 May 2027
    """) == ["Protech C3 2026-05-04 2027-05-04", "Nobivac KC 2026-05-04 2027-05-04"]


def test_dose_takes_the_date_of_its_heading(read_doses):
    assert read_doses("""
        12 March 2025
        Canigen DHP, next due 12 March 2028
        16 March 2026
        Canigen L4, next due 16 March 2027
    """) == ["Canigen DHP 2025-03-12 2028-03-12", "Canigen L4 2026-03-16 2027-03-16"]


def test_due_field_belongs_to_the_vaccine_above_it(read_doses):
    assert read_doses("""
        DHPP
        Given: 3 Feb 2025
        Batch: 8812A
        Next due: 3 Feb 2028
        Lepto
        Given: 9 Feb 2026
    """) == ["DHPP 2025-02-03 2028-02-03", "Lepto 2026-02-09 None"]


def test_overdue_status_does_not_label_the_date_beside_it(read_doses):
    assert read_doses("""
        Vaccine        Status      Administered     Expires
        Bordetella     Overdue     9 Apr 2025       9 Apr 2026
    """) == ["Bordetella 2025-04-09 2026-04-09"]


def test_bronchitis_is_not_a_vaccine(read_doses):
    assert read_doses("Patient: Juno\nBronchitis     9 Apr 2026") == []


def test_card_with_a_column_for_each_vaccine_gives_each_dose(read_doses):
    assert read_doses("""
        Vaccine        Tricat          FeLV
        Date given     19 Feb 2026     20 Feb 2026
        Next due       19 Feb 2029     20 Feb 2027
    """) == ["Tricat 2026-02-19 2029-02-19", "FeLV 2026-02-20 2027-02-20"]


@pytest.mark.parametrize(
    ("cell", "expected"),
    [("DHPP, Rabies", ["DHPP", "Rabies"]), ("Distemper, Parvo", ["Distemper, Parvo"])],
)
def test_cell_gives_one_dose_for_each_distinct_vaccine(read_page, cell, expected):
    reading = read_page(f"Vaccination record\n18 May 2026    {cell}")
    assert [vaccine.name for vaccine in reading.vaccines] == expected


def test_name_ends_with_its_sentence(read_page):
    reading = read_page("Vaccination record\nGiven 18 May 2026: Protech C3. His weight is good.")
    assert reading.vaccines[0].name == "Protech C3"


VISIT_TABLE = """
    Vaccination record
    Date           Vaccine     Next due       Status
    2026-04-15     FVRCP       2027-04-15     Current
                   FeLV        2027-04-15     Current
                   Rabies      2026-11-20     Overdue
"""


def test_blank_date_repeats_the_date_of_the_visit(read_doses):
    assert read_doses(VISIT_TABLE)[1] == "FeLV 2026-04-15 2027-04-15"


def test_overdue_vaccine_with_a_blank_date_is_not_a_dose(read_doses):
    assert [dose.split()[0] for dose in read_doses(VISIT_TABLE)] == ["FVRCP", "FeLV"]


def test_separate_reminder_goes_to_the_latest_dose(read_doses):
    assert read_doses("""
        Vaccination record
        Vaccine     Given
        Lyme        2026-07-22
        Lyme        2026-08-19

        Reminder    Due
        Lyme        2027-08-19
    """) == ["Lyme 2026-07-22 None", "Lyme 2026-08-19 2027-08-19"]


def test_rabies_certificate_takes_a_due_date_from_any_box(read_doses):
    assert read_doses("""
        Rabies Vaccination Certificate
        Tag no: 26-1182
        Date vaccinated: 2026-06-18     Next vaccination due by: 2029-06-18
        Product: Defensor 3
    """) == ["Rabies 2026-06-18 2029-06-18"]


def test_list_under_a_given_heading_holds_the_doses_of_a_visit(read_page):
    reading = read_page("""
        Visit summary 2026-06-24
        Vaccines given today:
        - Rabies
        - DHPP
        Plan
        - Lyme
    """)
    assert [vaccine.name for vaccine in reading.vaccines] == ["Rabies", "DHPP"]


def test_tables_side_by_side_keep_their_own_dates(read_doses):
    assert read_doses("""
        Vaccine   Given        Due          Vaccine   Given        Due
        DHP       2026-02-17   2029-02-17   Rabies    2026-03-24   2027-03-24
    """) == ["DHP 2026-02-17 2029-02-17", "Rabies 2026-03-24 2027-03-24"]


def test_dates_in_a_letter_belong_to_the_name_before_them(read_doses):
    assert read_doses("""
        Olive received her rabies vaccine on May 14, 2026
        (due May 14, 2029) and her FVRCP on June 18, 2026 (due June 18, 2027).
    """) == ["rabies vaccine 2026-05-14 2029-05-14", "FVRCP 2026-06-18 2027-06-18"]


def test_each_row_under_a_vaccine_heading_is_a_dose(read_doses):
    assert read_doses("""
        Rabies
        Date given     Due
        2023-03-15     2024-03-15
        2024-03-20     2027-03-20
    """) == ["Rabies 2023-03-15 2024-03-15", "Rabies 2024-03-20 2027-03-20"]


def test_only_a_checked_box_is_a_dose(read_doses):
    assert read_doses("""
        Date of vaccination: 2026-09-17
        [X] FVRCP    next due 2029-09-17
        [ ] FeLV     next due 2026-10-17
    """) == ["FVRCP 2026-09-17 2029-09-17"]


def test_combo_is_a_test_only_for_diseases_with_a_combined_test(read_doses):
    assert read_doses("""
        Vaccine             Given
        Distemper combo     2026-03-14
        FeLV/FIV combo      2026-03-14
    """) == ["Distemper combo 2026-03-14 None"]


def test_cards_side_by_side_keep_their_own_dates(read_doses):
    assert read_doses("""
        Vaccine: Rabies         Vaccine: DAPP
        Given: 2026-05-19       Given: 2026-06-16
        Expires: 2029-05-19     Expires: 2027-06-16
    """) == ["Rabies 2026-05-19 2029-05-19", "DAPP 2026-06-16 2027-06-16"]


def test_date_on_which_a_booster_is_needed_is_not_a_dose(read_doses):
    assert read_doses("""
        These vaccines were administered on July 16, 2026:
        Lyme (booster needed August 13, 2026)
    """) == ["Lyme 2026-07-16 2026-08-13"]


def test_column_for_a_vaccine_takes_its_expiry_as_the_due_date(read_doses):
    assert read_doses("""
        Vaccine     Rabies         DAPP
        Given       2026-05-19     2026-06-16
        Expires     2029-05-19     2027-06-16
    """) == ["Rabies 2026-05-19 2029-05-19", "DAPP 2026-06-16 2027-06-16"]
