import pytest

from dev.sample_documents import build_lab_report, build_pdf
from pawlantern.records.findings import parse_number
from tests.support.files import ALLERGY_NOTE, DOCUMENT_FIXTURES


@pytest.fixture
async def allergy_record(add_record):
    return await add_record(build_pdf(*ALLERGY_NOTE))


@pytest.mark.parametrize(
    ("value", "expected"),
    [("1.4", 1.4), ("1,4", 1.4), ("1,250", 1250), ("0,125", 0.125), ("<0.1", None), ("", None)],
)
def test_number_is_parsed_as_printed(value, expected):
    assert parse_number(value) == expected


async def test_filing_an_upload_twice_gives_one_record(owner, pet, allergy_record):
    body = {"mediaId": allergy_record["fileRef"]["id"]}
    assert (await owner.post_json(f"/pets/{pet['id']}/records", body))["id"] == allergy_record["id"]


@pytest.mark.parametrize(
    ("search", "expected_count"),
    [
        ("elm CHICKEN", 1),
        ("11.5", 1),
        ("beef", 0),
        ("%", 0),
        ("e.m", 0),
        ("elm|x", 0),
        ("(", 0),
        ("\\w", 0),
        ("***=elm", 0),
    ],
)
@pytest.mark.usefixtures("allergy_record")
async def test_search_matches_every_word_literally(owner, pet, search, expected_count):
    page = await owner.get_json(f"/pets/{pet['id']}/records", search=search)
    assert len(page["items"]) == expected_count


async def test_lab_value_has_a_trend_across_reports(add_record):
    await add_record(build_lab_report("June 3, 2026", "1.2"))
    record = await add_record(build_lab_report("December 12, 2026", "2.4"))
    assert [point["value"] for point in record["extracted"]["items"][0]["trend"]] == [1.2, 2.4]


@pytest.mark.parametrize(("value", "expected_reason"), [("2.4", "unclear_text"), ("1.4", None)])
async def test_row_stays_marked_until_it_is_changed(owner, add_record, value, expected_reason):
    record = await add_record(build_lab_report("December 12, 2026", "2.4"))
    item = record["extracted"]["items"][0] | {"value": value, "reviewReason": "unclear_text"}
    updated = await owner.request_json("PATCH", f"/records/{record['id']}", {"items": [item]})
    assert updated["extracted"]["items"][0]["reviewReason"] == expected_reason


async def test_abbreviated_test_gets_its_full_name(owner, allergy_record):
    body = {"items": [{"name": "CREA", "value": "1.4"}]}
    updated = await owner.request_json("PATCH", f"/records/{allergy_record['id']}", body)
    assert updated["extracted"]["items"][0]["testName"] == "Creatinine"


async def test_corrected_value_gets_a_new_flag(owner, add_record):
    record = await add_record(build_lab_report("December 12, 2026", "2.4"))
    items = [record["extracted"]["items"][0] | {"value": "1,4"}]
    record = await owner.request_json("PATCH", f"/records/{record['id']}", {"items": items})
    assert record["extracted"]["items"][0]["flag"] is None


async def test_accepted_offer_updates_the_profile_once(owner, pet, allergy_record):
    for _ in range(2):
        answer = {"acceptsAllergies": True, "acceptsWeight": True}
        await owner.post_json(f"/records/{allergy_record['id']}/profile-offer", answer)
    pet = await owner.get_json(f"/pets/{pet['id']}")
    assert (pet["allergies"], pet["weightKg"]) == (["chicken"], 11.5)
    assert len(await owner.list_timeline(pet, kind="weight")) == 1


async def test_question_about_a_record_explains_its_flagged_value(owner, pet, add_record):
    record = await add_record(build_lab_report("December 12, 2026", "2.4"))
    answer = await owner.send_message(pet, "What does this record mean?", recordId=record["id"])
    assert "Creatinine was high at 2.4 mg/dL" in answer["text"]


async def test_citation_of_a_deleted_record_is_marked_removed(owner, pet, allergy_record):
    await owner.send_message(pet, "What is she allergic to?")
    await owner.request_json("DELETE", f"/records/{allergy_record['id']}")
    [citation] = (await owner.list_messages(pet))[0]["citations"]
    assert (citation["status"], citation["excerpt"]) == ("removed", "")


async def test_deleted_record_is_no_longer_used(owner, pet, allergy_record):
    await owner.request_json("DELETE", f"/records/{allergy_record['id']}")
    assert "chicken" not in (await owner.send_message(pet, "What is she allergic to?"))["text"]


async def test_citation_outside_the_free_window_is_blanked(
    owner, pet, allergy_record, clock, change_plan
):
    clock.advance_time(days=31)
    await owner.send_message(pet, "What is she allergic to?")
    await change_plan("free")
    [citation] = (await owner.list_messages(pet))[0]["citations"]
    assert (citation["status"], citation["excerpt"]) == ("outsideHistoryWindow", "")


async def test_record_outside_the_free_window_is_refused(owner, allergy_record, clock, change_plan):
    await change_plan("free")
    clock.advance_time(days=31)
    code = await owner.request_error_code("GET", f"/records/{allergy_record['id']}")
    assert code == "outside_history_window"


async def test_future_record_date_does_not_block_the_offered_allergy(owner, pet, allergy_record):
    path = f"/records/{allergy_record['id']}"
    await owner.request_json("PATCH", path, {"recordDate": "2027-12-12"})
    answer = {"acceptsAllergies": True, "acceptsWeight": True}
    await owner.post_json(f"{path}/profile-offer", answer)
    assert (await owner.get_json(f"/pets/{pet['id']}"))["allergies"] == ["chicken"]


async def test_allergy_typed_into_a_panel_is_not_called_a_test_result(owner, pet, add_record):
    panel = await add_record((DOCUMENT_FIXTURES / "allergy-panel.png").read_bytes())
    body = {"allergies": [*panel["allergies"], "penicillin"]}
    await owner.request_json("PATCH", f"/records/{panel['id']}", body)
    answer = await owner.send_message(pet, "What does this record mean?", recordId=panel["id"])
    assert "It lists an allergy to penicillin." in answer["text"]
