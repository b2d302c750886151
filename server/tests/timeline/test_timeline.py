from dev.sample_documents import build_pdf
from tests.support.files import ALLERGY_NOTE


async def add_weights(owner, pet, dates):
    for day in dates:
        await owner.post_json(f"/pets/{pet['id']}/weights", {"kg": 11, "measuredOn": day})


async def test_pages_cover_every_entry_once_newest_first(owner, pet):
    dates = ["2027-01-03", "2027-01-02", "2027-01-02", "2027-01-02", "2026-12-01"]
    await add_weights(owner, pet, dates)
    page = await owner.get_json(f"/pets/{pet['id']}/timeline", limit=2)
    items = page["items"]
    while page["nextCursor"]:
        page = await owner.get_json(
            f"/pets/{pet['id']}/timeline", limit=2, cursor=page["nextCursor"]
        )
        items += page["items"]
    assert [item["occurredOn"] for item in {item["id"]: item for item in items}.values()] == dates


async def test_kind_filter_excludes_other_kinds(owner, pet, add_record):
    await add_weights(owner, pet, ["2027-01-03"])
    record = await add_record(build_pdf(*ALLERGY_NOTE))
    assert [item["id"] for item in await owner.list_timeline(pet, kind="record")] == [record["id"]]


async def test_free_plan_counts_the_entries_outside_its_window(owner, pet, clock, change_plan):
    await add_weights(owner, pet, ["2027-01-03", "2027-01-04"])
    await change_plan("free")
    clock.advance_time(days=31)
    page = await owner.get_json(f"/pets/{pet['id']}/timeline")
    assert (page["items"], page["hiddenEntryCount"]) == ([], 2)


async def test_free_plan_shows_an_old_date_that_was_added_today(owner, pet, change_plan):
    await change_plan("free")
    await add_weights(owner, pet, ["2024-01-03"])
    assert len(await owner.list_timeline(pet)) == 1


async def test_malformed_cursor_is_refused(owner, pet):
    path = f"/pets/{pet['id']}/timeline"
    assert (
        await owner.request_error_code("GET", path, params={"cursor": "e30"}) == "invalid_request"
    )
