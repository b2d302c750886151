import re
from uuid import uuid4

import pytest

from pawlantern.operator_console.operators import save_operator

PASSWORD = "correct horse battery"


async def submit_form(client, path, **fields):
    page = await client.get("/operator", follow_redirects=True)
    csrf_token = re.search(r'name="csrf_token" value="(\w+)"', page.text)[1]
    data = {"csrf_token": csrf_token, **fields}
    return await client.post(f"/operator{path}", data=data, follow_redirects=True)


async def file_request(client, owner, received_on="2027-01-10"):
    return await submit_form(
        client, "/deletions", email=owner.user["email"], received_on=received_on
    )


@pytest.fixture
async def username(services):
    username = uuid4().hex
    async with services.session_factory.begin() as session:
        await save_operator(session, username, PASSWORD)
    return username


@pytest.fixture
async def console(client, username):
    await submit_form(client, "/sign-in", username=username, password=PASSWORD)
    return client


async def test_short_password_is_refused(services):
    async with services.session_factory() as session:
        with pytest.raises(ValueError, match="12 characters"):
            await save_operator(session, "support", "short")


async def test_wrong_password_is_refused(client, username):
    assert (
        await submit_form(client, "/sign-in", username=username, password="x")
    ).status_code == 400


async def test_eleventh_sign_in_attempt_is_refused(client, username):
    for _ in range(10):
        await submit_form(client, "/sign-in", username=username, password="x")
    response = await submit_form(client, "/sign-in", username=username, password=PASSWORD)
    assert response.status_code == 429


@pytest.mark.parametrize("path", ["/operator", "/operator/plans", "/operator/audit"])
async def test_owner_token_is_redirected_to_sign_in(owner, path):
    response = await owner.send_request(
        "GET", path, headers={"Cookie": f"pawlantern_operator={owner.token}"}
    )
    assert response.headers["location"] == "/operator/sign-in"


async def test_session_ends_after_eight_hours(console, clock):
    clock.advance_time(hours=8)
    assert (await console.get("/operator")).status_code == 303


async def test_sign_out_ends_the_session(console):
    await submit_form(console, "/sign-out")
    assert (await console.get("/operator")).status_code == 303


async def test_form_without_its_csrf_token_is_refused(console, owner):
    data = {"email": owner.user["email"], "received_on": "2027-01-10"}
    assert (await console.post("/operator/deletions", data=data)).status_code == 403


async def test_overdue_request_is_listed_first(console, sign_in):
    recent, overdue = await sign_in(), await sign_in()
    await file_request(console, recent)
    html = (await file_request(console, overdue, "2026-12-01")).text
    assert (
        html.index(overdue.user["email"]) < html.index("Overdue") < html.index(recent.user["email"])
    )


async def test_unknown_email_is_reported_and_kept_in_the_form(console):
    html = (await submit_form(console, "/deletions", email="nobody@example.com")).text
    assert "No account has that email address" in html
    assert 'value="nobody@example.com"' in html


async def test_display_name_is_html_escaped(console, owner):
    await owner.request_json("PATCH", "/me", {"displayName": "<b>bold</b>"})
    assert "&lt;b&gt;bold&lt;/b&gt;" in (await file_request(console, owner)).text


async def test_cancel_withdraws_the_request(console, owner):
    await file_request(console, owner)
    page = await submit_form(console, f"/deletions/{owner.user['id']}/cancel")
    assert "No requests are waiting" in page.text


async def test_account_without_a_request_cannot_be_purged(console, owner):
    assert (await submit_form(console, f"/deletions/{owner.user['id']}/purge")).status_code == 404


async def test_audit_log_keeps_the_actions_but_not_the_purged_user(console, owner):
    await file_request(console, owner)
    await submit_form(console, f"/deletions/{owner.user['id']}/purge")
    html = (await console.get("/operator/audit")).text
    assert "Filed a deletion request" in html
    assert "Purged an account" in html
    assert owner.user["email"] not in html


async def test_granted_plan_takes_effect(console, sign_in):
    owner = await sign_in("free")
    await submit_form(console, "/plans", email=owner.user["email"], plan="family", period="yearly")
    assert (await owner.get_json("/me"))["plan"] == "family"


async def test_successful_sign_ins_do_not_reach_the_limit(client, username):
    for _ in range(11):
        client.cookies.clear()
        page = await submit_form(client, "/sign-in", username=username, password=PASSWORD)
    assert page.status_code == 200
