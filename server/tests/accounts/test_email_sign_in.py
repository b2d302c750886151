from email import message_from_bytes
from uuid import uuid4

import pytest
from aiosmtpd.controller import Controller
from sqlalchemy import select

from dev.ports import find_free_port
from pawlantern.accounts.models import SignInCode
from pawlantern.core.mailer import SmtpMailer
from pawlantern.core.settings import SmtpSettings


class Inbox:
    def __init__(self):
        self.envelopes = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return "250 OK"


def build_mailer(port):
    sender = "Pawlantern <hello@example.com>"
    return SmtpMailer(SmtpSettings(host="127.0.0.1", port=port, security="none", sender=sender))


@pytest.fixture
def inbox(services):
    inbox = Inbox()
    controller = Controller(inbox, hostname="127.0.0.1", port=find_free_port())
    controller.start()
    services.mailer = build_mailer(controller.port)
    yield inbox
    controller.stop()


@pytest.fixture
def email():
    return f"{uuid4().hex}@example.com"


@pytest.fixture
def request_code(client, inbox, email):
    async def request_and_read_code(address=email):
        await client.post("/auth/email/start", json={"email": address})
        return message_from_bytes(inbox.envelopes[-1].content)["Subject"][:6]

    return request_and_read_code


@pytest.fixture
def verify_code(client, email):
    async def post_code(code):
        return (await client.post("/auth/email/verify", json={"email": email, "code": code})).json()

    return post_code


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


async def test_emailed_code_signs_in(client, email, request_code, verify_code):
    token = (await verify_code(await request_code()))["token"]
    response = await client.get("/me", headers={"Authorization": f"Bearer {token}"})
    assert response.json()["email"] == email


async def test_address_case_and_spaces_are_ignored(email, request_code, verify_code):
    code = await request_code(f" {email.upper()} ")
    assert (await verify_code(code))["user"]["email"] == email


async def test_code_may_be_pasted_with_a_space(request_code, verify_code):
    code = await request_code()
    assert "token" in await verify_code(f"{code[:3]} {code[3:]}")


async def test_code_is_stored_hashed(services, request_code):
    code = await request_code()
    async with services.session_factory() as session:
        assert await session.scalar(select(SignInCode.code_hash)) not in (None, code)


async def test_code_works_once(request_code, verify_code):
    code = await request_code()
    await verify_code(code)
    assert (await verify_code(code))["code"] == "sign_in_code_expired"


async def test_code_expires_after_ten_minutes(clock, request_code, verify_code):
    code = await request_code()
    clock.advance_time(minutes=10)
    assert (await verify_code(code))["code"] == "sign_in_code_expired"


async def test_fifth_attempt_can_succeed(request_code, verify_code):
    code = await request_code()
    for _ in range(4):
        await verify_code(get_wrong_code(code))
    assert "token" in await verify_code(code)


async def test_sixth_attempt_is_refused(request_code, verify_code):
    code = await request_code()
    for _ in range(5):
        assert (await verify_code(get_wrong_code(code)))["code"] == "sign_in_code_incorrect"
    assert (await verify_code(code))["code"] == "sign_in_code_expired"


async def test_sixth_code_in_an_hour_is_refused(client, email, request_code):
    for _ in range(5):
        await request_code()
    response = await client.post("/auth/email/start", json={"email": email})
    assert response.json()["code"] == "rate_limited"


@pytest.mark.usefixtures("redis_outage")
async def test_rate_limit_holds_while_redis_is_down(client, email, request_code):
    for _ in range(5):
        await request_code()
    response = await client.post("/auth/email/start", json={"email": email})
    assert response.json()["code"] == "rate_limited"


async def test_smtp_outage_is_reported(client, services, email):
    services.mailer = build_mailer(find_free_port())
    response = await client.post("/auth/email/start", json={"email": email})
    assert response.json()["code"] == "email_not_sent"
