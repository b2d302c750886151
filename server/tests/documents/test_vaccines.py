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


@pytest.fixture
def read_doses(read_page):
    def describe_doses(text):
        return [f"{v.name} {v.given_on} {v.due_on}" for v in read_page(text).vaccines]

    return describe_doses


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
