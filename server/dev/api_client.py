"""A signed-in client of the dev API, for the demo account and the benchmarks."""

from typing import Any, Self
from uuid import uuid4

import httpx

Json = dict[str, Any]


class ApiClient:
    def __init__(self, http: httpx.AsyncClient, sign_in: Json) -> None:
        self.http = http
        self.token: str = sign_in["token"]
        self.user: Json = sign_in["user"]

    @classmethod
    async def log_in(cls, http: httpx.AsyncClient, email: str | None = None) -> Self:
        """Log in on the Family plan, as a new user unless `email` is given."""
        body = {"email": email or f"{uuid4().hex}@example.com", "plan": "family"}
        return cls(http, (await http.post("/dev/login", json=body)).raise_for_status().json())

    async def send_request(
        self, method: str, path: str, body: Json | None = None, file: bytes | None = None
    ) -> httpx.Response:
        response = await self.http.request(
            method,
            path,
            json=body,
            files={"file": file} if file else None,
            headers={"Authorization": f"Bearer {self.token}"},
        )
        return response.raise_for_status()

    async def get_json(self, path: str) -> Any:  # noqa: ANN401
        return (await self.send_request("GET", path)).json()

    async def post_json(self, path: str, **body: object) -> Json:
        return dict((await self.send_request("POST", path, body)).json())

    async def list_all_items(self, path: str) -> list[Json]:
        page = await self.get_json(path)
        items = list(page["items"])
        while page["nextCursor"]:
            page = await self.get_json(f"{path}?cursor={page['nextCursor']}")
            items += page["items"]
        return items

    async def create_dog(self) -> str:
        """Return the new pet's id."""
        return str((await self.post_json("/pets", name="Luna", species="dog"))["id"])

    async def upload_file(self, content: bytes) -> Json:
        return dict((await self.send_request("POST", "/media", file=content)).json())

    async def add_record(self, pet_id: str, content: bytes) -> Json:
        media = await self.upload_file(content)
        return await self.post_json(f"/pets/{pet_id}/records", mediaId=media["id"])

    async def send_message(self, pet_id: str, text: str, message_id: str | None = None) -> Json:
        """Return the assistant's answer."""
        path = f"/pets/{pet_id}/messages"
        exchange = await self.post_json(path, id=message_id or str(uuid4()), text=text)
        return dict(exchange["assistantMessage"])
