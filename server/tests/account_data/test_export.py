import json
from io import BytesIO
from zipfile import ZipFile

from pawlantern.tables import metadata
from tests.support.files import build_jpeg
from tests.support.populated_account import populate_account


async def download_export(owner):
    archive = ZipFile(BytesIO((await owner.send_request("GET", "/account/export")).content))
    return {name: archive.read(name) for name in archive.namelist()}


async def test_free_plan_exports_all_history(owner, services, clock, change_plan):
    await populate_account(owner, services)
    await change_plan("free")
    clock.advance_time(days=90)
    entries = await download_export(owner)
    pet_tables = [table.name for table in metadata.sorted_tables if "pet_id" in table.c]
    assert all(json.loads(entries[f"{name}.json"]) for name in ["users", "pets", *pet_tables])


async def test_export_holds_the_original_file(owner):
    media = await owner.upload_file(build_jpeg())
    assert (await download_export(owner))[f"files/{media['id']}.jpg"] == build_jpeg()


async def test_export_holds_nothing_of_another_account(owner, sign_in, services):
    await populate_account(await sign_in(), services)
    entries = await download_export(owner)
    nonempty_names = [name for name, content in entries.items() if content != b"[\n]\n"]
    assert sorted(nonempty_names) == ["README.txt", "users.json"]


async def test_rows_across_batches_form_one_json_list(owner, pet, monkeypatch):
    monkeypatch.setattr("pawlantern.account_data.export.ROW_BATCH_SIZE", 1)
    await owner.send_message(pet, "hello")
    messages = json.loads((await download_export(owner))["messages.json"])
    assert [message["role"] for message in messages] == ["user", "assistant"]


async def test_export_names_a_file_that_is_missing_from_the_disk(owner, services):
    media = await owner.upload_file(build_jpeg())
    services.media_storage.delete_files(owner.user["id"], media["id"])
    assert media["id"] in (await download_export(owner))["missing-files.txt"].decode()
