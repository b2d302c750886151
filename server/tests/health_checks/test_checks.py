import pytest

from tests.support.files import build_jpeg
from tests.support.health_checks import build_check_body, find_area, finish_check
from tests.support.messages import EAR_PROBLEM, get_history_text


@pytest.mark.parametrize(
    ("age_days", "is_compared"), [(24, False), (25, True), (45, True), (46, False)]
)
async def test_check_is_compared_with_one_25_to_45_days_old(
    owner, pet, clock, age_days, is_compared
):
    await finish_check(owner, pet)
    clock.advance_time(days=age_days)
    assert ((await finish_check(owner, pet))["comparison"] is not None) == is_compared


async def test_age_counts_calendar_days_whatever_the_hour(owner, pet, clock):
    await finish_check(owner, pet)
    clock.advance_time(days=25, hours=-3)
    assert (await finish_check(owner, pet))["comparison"] is not None


async def test_comparison_takes_the_latest_check_in_range(owner, pet, clock):
    checks = []
    for gap_days in (10, 20, 10):
        checks.append(await finish_check(owner, pet))
        clock.advance_time(days=gap_days)
    assert (await finish_check(owner, pet))["comparison"]["checkId"] == checks[1]["id"]


async def test_change_is_given_overall_and_per_area(owner, pet, clock):
    await finish_check(owner, pet, "limping")
    clock.advance_time(days=30)
    check = await finish_check(owner, pet, "earOdor")
    assert check["comparison"]["change"] == 1
    assert [area["change"] for area in check["areas"]] == [0, 0, -3, 0, 4, 0]


async def test_area_carries_both_photos(owner, pet, clock):
    old_photo = await owner.upload_file(build_jpeg())
    await finish_check(owner, pet, photo_ids={"ears": old_photo["id"]})
    clock.advance_time(days=30)
    new_photo = await owner.upload_file(build_jpeg())
    check = await finish_check(owner, pet, photo_ids={"ears": new_photo["id"]})
    ears = find_area(check["areas"], "ears")
    assert (ears["previousPhotoId"], ears["photoRef"]) == (old_photo["id"], new_photo)


async def test_red_flag_is_an_emergency_despite_a_high_total(owner, pet):
    check = await finish_check(owner, pet, "paleGums")
    [message] = await owner.list_messages(pet)
    assert check["total"] == 50
    assert check["emergencyAnswer"]["triage"] == message["triage"] == "emergency"


async def test_check_appears_in_the_chat_and_on_the_timeline(owner, pet):
    check = await finish_check(owner, pet, "earOdor")
    [message] = await owner.list_messages(pet)
    [entry] = await owner.list_timeline(pet)
    assert message["card"]["id"] == entry["id"] == check["id"]
    assert (entry["title"], entry["detail"]) == ("360° Check · 57 of 60", "First check")


async def test_unanswered_question_is_refused(owner, pet, checks_path):
    body = await build_check_body(owner, pet)
    del body["areas"][0]["answers"]["paleGums"]
    assert await owner.request_error_code("POST", checks_path, body) == "invalid_request"


async def test_another_owners_photo_is_not_found(owner, pet, checks_path, sign_in):
    photo = await (await sign_in()).upload_file(build_jpeg())
    body = await build_check_body(owner, pet, photo_ids={"ears": photo["id"]})
    assert await owner.request_error_code("POST", checks_path, body) == "not_found"


async def test_free_plan_cannot_finish_a_check(owner, pet, checks_path, change_plan):
    body = await build_check_body(owner, pet)
    await change_plan("free")
    assert await owner.request_error_code("POST", checks_path, body) == "premium_required"


async def test_free_plan_hides_a_check_older_than_30_days(owner, pet, clock, change_plan):
    check = await finish_check(owner, pet)
    clock.advance_time(days=31)
    await change_plan("free")
    code = await owner.request_error_code("GET", f"/health-checks/{check['id']}")
    assert code == "outside_history_window"


async def test_free_plan_hides_a_comparison_outside_its_window(owner, pet, clock, change_plan):
    await finish_check(owner, pet)
    clock.advance_time(days=35)
    check_id = (await finish_check(owner, pet))["id"]
    await change_plan("free")
    check = await owner.get_json(f"/health-checks/{check_id}")
    assert (check["comparison"], check["isComparisonHidden"]) == (None, True)


async def test_deleting_a_check_removes_its_message_entry_and_photos(owner, pet):
    photo = await owner.upload_file(build_jpeg())
    check = await finish_check(owner, pet, photo_ids={"ears": photo["id"]})
    await owner.request_json("DELETE", f"/health-checks/{check['id']}")
    assert await owner.list_messages(pet) + await owner.list_timeline(pet) == []
    assert await owner.request_error_code("GET", photo["path"]) == "not_found"


async def test_related_triage_mentions_the_weak_area(owner, pet, clock):
    await finish_check(owner, pet, "earOdor", "earScratching")
    clock.advance_time(days=10)
    answer = await owner.run_symptom_check(pet, EAR_PROBLEM)
    assert "360° Check on Jan 10, 2027, ears scored 5 of 10" in get_history_text(answer)


async def test_unrelated_triage_omits_the_check(owner, pet):
    await finish_check(owner, pet, "earOdor")
    answer = await owner.run_symptom_check(pet, "she has been limping for three days")
    assert answer["triage"] is not None
    assert "360°" not in get_history_text(answer)
