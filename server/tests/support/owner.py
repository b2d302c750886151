from uuid import uuid4

MAX_QUESTION_COUNT = 5


class Owner:
    """A signed-in API client. Its named actions return the JSON of a successful response."""

    def __init__(self, client, sign_in):
        self.client = client
        self.token = sign_in["token"]
        self.user = sign_in["user"]

    async def send_request(self, method, path, json=None, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        return await self.client.request(method, path, json=json, headers=headers, **options)

    async def request_json(self, method, path, json=None, **options):
        response = await self.send_request(method, path, json, **options)
        assert response.is_success, response.text
        return response.json() if response.content else None

    async def request_error_code(self, method, path, json=None, **options):
        response = await self.send_request(method, path, json, **options)
        assert response.is_error, response.text
        return response.json()["code"]

    async def get_json(self, path, **params):
        return await self.request_json("GET", path, params=params)

    async def post_json(self, path, json=None):
        return await self.request_json("POST", path, json)

    async def create_pet(self, **fields):
        return await self.post_json("/pets", {"name": "Luna", "species": "dog", **fields})

    async def upload_file(self, content, file_name="upload"):
        return await self.request_json("POST", "/media", files={"file": (file_name, content)})

    async def send_message(self, pet, text, **fields):
        """Return the assistant's answer."""
        body = {"id": str(uuid4()), "text": text, **fields}
        return (await self.post_json(f"/pets/{pet['id']}/messages", body))["assistantMessage"]

    async def run_symptom_check(self, pet, text):
        """Return the result, after clearing each checklist and answering "Not sure" otherwise."""
        answer = await self.send_message(pet, text, tool="symptom")
        for _ in range(MAX_QUESTION_COUNT):
            if answer["triage"]:
                break
            is_checklist = answer["followUp"]["kind"] == "checklist"
            answer = await self.send_message(pet, "None of these" if is_checklist else "Not sure")
        return answer

    async def list_messages(self, pet):
        return (await self.get_json(f"/pets/{pet['id']}/messages"))["items"]

    async def list_timeline(self, pet, **params):
        return (await self.get_json(f"/pets/{pet['id']}/timeline", **params))["items"]
