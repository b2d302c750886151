from unittest.mock import patch

import pytest

from pawlantern.account_data.deletion import purge_due_accounts, send_deletion_emails
from pawlantern.core.errors import ApiError, ErrorCode
from pawlantern.media.file_deletion import delete_scheduled_files
from tests.support.populated_account import populate_account, read_all_rows

TABLES_WITHOUT_USER_DATA = {
    "audit_entries",
    "file_deletions",
    "operators",
    "operator_sessions",
    "pending_jobs",
}


@pytest.fixture
def take_snapshot(services, media_directory):
    async def read_all_rows_and_files():
        return await read_all_rows(services) | {
            "files": sorted(map(str, media_directory.rglob("*")))
        }

    return read_all_rows_and_files


@pytest.fixture
def add_full_account(sign_in, services, client):
    async def sign_in_and_populate():
        owner = await sign_in()
        await client.post("/auth/email/start", json={"email": owner.user["email"]})
        return owner, await populate_account(owner, services)

    return sign_in_and_populate


async def test_request_signs_out_every_device(owner, sign_in):
    other_device = await sign_in(email=owner.user["email"])
    await owner.post_json("/account/deletion")
    assert await other_device.request_error_code("GET", "/me") == "unauthenticated"


async def test_confirmation_names_the_purge_date(owner, services):
    await owner.post_json("/account/deletion")
    assert "Jan 24, 2027" in services.mailer.sent_emails[0].body


async def test_confirmation_is_sent_once_after_an_smtp_outage(owner, services):
    outage = ApiError(ErrorCode.EMAIL_NOT_SENT, "outage")
    with patch.object(services.mailer, "send_email", side_effect=outage):
        await owner.post_json("/account/deletion")
    for _ in range(2):
        await send_deletion_emails(services)
    assert len(services.mailer.sent_emails) == 1


async def test_account_survives_the_grace_period(owner, sign_in, services, clock):
    await owner.post_json("/account/deletion")
    clock.advance_time(days=13)
    await purge_due_accounts(services)
    assert (await sign_in(email=owner.user["email"])).user["purgeAt"] == "2027-01-24T12:00:00Z"


async def test_cancelled_request_is_not_purged(owner, sign_in, services, clock):
    await owner.post_json("/account/deletion")
    owner = await sign_in(email=owner.user["email"])
    await owner.request_json("DELETE", "/account/deletion")
    clock.advance_time(days=30)
    await purge_due_accounts(services)
    assert (await owner.get_json("/me"))["deletionRequestedAt"] is None


async def test_populated_account_has_a_row_in_every_table(add_full_account, take_snapshot):
    await add_full_account()
    empty_tables = {name for name, rows in (await take_snapshot()).items() if not rows}
    assert empty_tables == TABLES_WITHOUT_USER_DATA


async def test_purge_leaves_nothing_of_the_account_and_all_of_another(
    add_full_account, take_snapshot, services, clock
):
    await add_full_account()
    snapshot_before = await take_snapshot()
    owner, _ = await add_full_account()
    await owner.post_json("/account/deletion")
    clock.advance_time(days=14)
    await purge_due_accounts(services)
    snapshot_after = await take_snapshot()
    [audit_row] = snapshot_after["audit_entries"]
    assert snapshot_after == snapshot_before | {"audit_entries": [audit_row]}
    assert owner.user["id"] not in audit_row


async def test_interrupted_purge_finishes_on_the_next_run(
    add_full_account, services, clock, media_directory
):
    owner, _ = await add_full_account()
    await owner.post_json("/account/deletion")
    clock.advance_time(days=14)
    with patch("shutil.rmtree", side_effect=RuntimeError), pytest.raises(RuntimeError):
        await purge_due_accounts(services)
    await purge_due_accounts(services)
    await delete_scheduled_files(services)
    assert list(media_directory.iterdir()) == []


async def test_deleted_pet_is_in_no_table(add_full_account, take_snapshot):
    owner, ids = await add_full_account()
    await owner.request_json("DELETE", f"/pets/{ids['petId']}")
    snapshot_text = str(await take_snapshot())
    assert ids["petId"] not in snapshot_text
    assert ids["mediaId"] not in snapshot_text


async def test_confirmation_dates_the_purge_in_the_owners_time_zone(owner, services, clock):
    clock.advance_time(hours=14)
    await owner.request_json("PUT", "/me/time-zone", {"timeZone": "America/Los_Angeles"})
    await owner.post_json("/account/deletion")
    assert "Jan 24, 2027" in services.mailer.sent_emails[0].body
