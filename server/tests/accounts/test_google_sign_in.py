import json
import time
from types import SimpleNamespace

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat

from pawlantern.accounts.google import GoogleTokenVerifier

CLIENT_ID = "pawlantern.apps.example"
SIGNING_KEY = rsa.generate_private_key(65537, 2048)


def serve_certificates(url, **options):
    public_key = SIGNING_KEY.public_key().public_bytes(Encoding.PEM, PublicFormat.PKCS1)
    return SimpleNamespace(status=200, data=json.dumps({"key": public_key.decode()}).encode())


@pytest.fixture
def post_id_token(client, services):
    services.google_verifier = GoogleTokenVerifier([CLIENT_ID], serve_certificates)

    async def sign_and_post(key=SIGNING_KEY, **overrides):
        claims = {
            "iss": "https://accounts.google.com",
            "aud": CLIENT_ID,
            "iat": int(time.time()) - 60,
            "exp": int(time.time()) + 600,
            "email": "Owner@example.com",
            "email_verified": True,
        }
        signing_key = jwt.Key.load(key, "RS256")
        token = jwt.encode(claims | overrides, signing_key, "RS256", headers={"kid": "key"})
        return (await client.post("/auth/google", json={"idToken": token})).json()

    return sign_and_post


async def test_valid_token_opens_the_account_of_its_email(sign_in, post_id_token):
    owner = await sign_in(email="owner@example.com")
    assert (await post_id_token())["user"]["id"] == owner.user["id"]


@pytest.mark.parametrize(
    "claims",
    [{"aud": "another-app"}, {"email_verified": False}, {"iss": "example.com"}, {"exp": 1}],
)
async def test_token_with_a_wrong_claim_is_refused(post_id_token, claims):
    assert (await post_id_token(**claims))["code"] == "google_token_invalid"


async def test_token_signed_by_another_key_is_refused(post_id_token):
    other_key = rsa.generate_private_key(65537, 2048)
    assert (await post_id_token(other_key))["code"] == "google_token_invalid"


async def test_every_token_is_refused_without_a_client_id(services, post_id_token):
    services.google_verifier = GoogleTokenVerifier([], serve_certificates)
    assert (await post_id_token())["code"] == "google_token_invalid"
