import pytest


@pytest.fixture
def add_weight(owner, pet):
    async def post_weight(kg, measured_on):
        return await owner.post_json(
            f"/pets/{pet['id']}/weights", {"kg": kg, "measuredOn": measured_on}
        )

    return post_weight


async def test_profile_shows_the_latest_measurement(owner, pet, add_weight):
    await add_weight(12, "2027-01-05")
    await add_weight(11, "2026-10-01")
    assert (await owner.get_json(f"/pets/{pet['id']}"))["weightKg"] == 12


async def test_deleting_the_latest_weight_restores_the_previous(owner, pet, add_weight):
    await add_weight(11, "2026-10-01")
    latest = await add_weight(12, "2027-01-05")
    await owner.request_json("DELETE", f"/weights/{latest['id']}")
    assert (await owner.get_json(f"/pets/{pet['id']}"))["weightKg"] == 11


async def test_edit_updates_the_timeline(owner, pet, add_weight):
    entry = await add_weight(11, "2026-10-01")
    await owner.request_json(
        "PUT", f"/weights/{entry['id']}", {"kg": 13, "measuredOn": "2026-11-02"}
    )
    [item] = await owner.list_timeline(pet)
    assert (item["weightKg"], item["occurredOn"]) == (13, "2026-11-02")


async def test_today_follows_the_device_time_zone(owner, pet):
    entry = await owner.request_json(
        "POST",
        f"/pets/{pet['id']}/weights",
        {"kg": 11, "measuredOn": "2027-01-11"},
        headers={"X-Time-Zone": "Pacific/Auckland"},
    )
    assert entry["measuredOn"] == "2027-01-11"
