"""A demo account with a dog, a cat and a year of history, made through the API."""

from collections.abc import Mapping
from datetime import datetime, time, timedelta
from functools import partial
from uuid import UUID

import httpx
from sqlalchemy import exists, select

from dev.api import create_dev_app
from dev.api_client import ApiClient, Json
from dev.sample_documents import CLINIC_NAME, build_lab_report, build_pdf, build_vaccine_card
from dev.services import build_dev_services
from dev.settings import DevSettings
from pawlantern.accounts.models import User
from pawlantern.core.clock import get_system_time
from pawlantern.records.jobs import parse_record
from pawlantern.services import Services

DEMO_EMAIL = "demo@example.com"
EAR_PROBLEM = "Her left ear smells and she keeps shaking her head"
DOG_WEIGHTS_KG = (10.4, 10.5, 10.5, 10.7, 10.6, 10.6, 10.9, 11.2, 11.1, 11.4, 11.5)
CAT_WEIGHTS_KG = (4.0, 4.1, 4.1, 4.3, 4.2, 4.2)
LAMB_FOOD = (
    "Lamb, brown rice, chicken meal, oatmeal, peas, poultry by-product meal, natural flavor, "
    "fish oil, dried beet pulp, vitamin E supplement, zinc sulfate"
)


class DemoPet:
    """Adds history to one pet. Each action first sets the server's clock to `days_ago`."""

    def __init__(self, services: Services, owner: ApiClient, pet: Json) -> None:
        self.services = services
        self.owner = owner
        self.pet_id: str = pet["id"]

    async def add_weights(self, weights_kg: tuple[float, ...], interval_days: int) -> None:
        for index, kg in enumerate(reversed(weights_kg)):
            day = set_clock(self.services, 3 + index * interval_days).date()
            await self.owner.post_json(f"/pets/{self.pet_id}/weights", kg=kg, measuredOn=str(day))

    async def add_record(self, days_ago: int, content: bytes) -> None:
        set_clock(self.services, days_ago)
        record = await self.owner.add_record(self.pet_id, content)
        await parse_record(self.services, UUID(record["id"]))

    async def report_symptom(self, days_ago: int, text: str) -> None:
        set_clock(self.services, days_ago)
        answer = await self.owner.send_message(self.pet_id, text)
        while answer["triage"] is None and answer["followUp"]:
            options = answer["followUp"]["options"]
            is_checklist = answer["followUp"]["kind"] == "checklist"
            reply = options[-1 if is_checklist else 0]["label"]
            answer = await self.owner.send_message(self.pet_id, reply)

    async def add_health_check(self, days_ago: int, finding_counts: Mapping[str, int]) -> None:
        """Answer yes to the first `finding_counts[area]` questions that are not red flags."""
        set_clock(self.services, days_ago)
        draft = await self.owner.get_json(f"/pets/{self.pet_id}/health-check-draft")
        areas = []
        for step in draft["steps"]:
            mild_ids = [item["id"] for item in step["questions"] if not item["emergencyAnswer"]]
            yes_ids = mild_ids[: finding_counts.get(step["area"], 0)]
            answers = {item["id"]: item["id"] in yes_ids for item in step["questions"]}
            areas.append({"area": step["area"], "answers": answers})
        await self.owner.post_json(f"/pets/{self.pet_id}/health-checks", areas=areas)

    async def add_reminder(self, days_ago: int, done_count: int = 0, **fields: object) -> None:
        """Add a reminder that is first due `days_ago`, and complete it on time that many times."""
        due_at = set_clock(self.services, days_ago)
        set_clock(self.services, max(days_ago, 0))
        reminder = await self.owner.post_json(
            "/reminders", petId=self.pet_id, dueAt=due_at.isoformat(), **fields
        )
        for _ in range(done_count):
            self.services.clock = partial(datetime.fromisoformat, reminder["dueAt"])
            result = await self.owner.post_json(f"/reminders/{reminder['id']}/done")
            reminder = result["nextReminder"]


def set_clock(services: Services, days_ago: int) -> datetime:
    today = get_system_time().astimezone()
    now = datetime.combine(today.date() - timedelta(days=days_ago), time(9), today.tzinfo)
    services.clock = lambda: now
    return now


def format_day(days_ago: int) -> str:
    day = get_system_time().date() - timedelta(days=days_ago)
    return f"{day:%b %d, %Y}"


async def add_dog_history(dog: DemoPet) -> None:
    await dog.add_weights(DOG_WEIGHTS_KG, interval_days=31)
    doses = [(name, format_day(313), format_day(-52)) for name in ("Rabies", "Leptospirosis")]
    await dog.add_record(313, build_vaccine_card(*doses))
    await dog.report_symptom(240, "She threw up once after eating grass but is playing as usual")
    await dog.add_record(200, build_lab_report(format_day(200), creatinine="0.8", alt="96"))
    await dog.report_symptom(96, EAR_PROBLEM)
    visit_note = (CLINIC_NAME, "Visit summary", f"Visit date: {format_day(88)}")
    await dog.add_record(88, build_pdf(*visit_note, "Allergies: chicken"))
    await dog.report_symptom(58, EAR_PROBLEM)
    await dog.add_health_check(34, {"skinCoat": 2, "noseMouth": 1})
    await dog.add_record(29, build_lab_report(format_day(29), creatinine="0.9", alt="148"))
    set_clock(dog.services, 12)
    await dog.owner.post_json(
        f"/pets/{dog.pet_id}/nutrition-scans",
        productName="Lamb and rice dry food",
        ingredientsText=LAMB_FOOD,
    )
    await dog.add_health_check(4, {"ears": 1})
    await dog.report_symptom(2, EAR_PROBLEM)
    await dog.add_reminder(
        190, 7, category="medication", title="Flea and tick tablet", repeat="monthly"
    )
    await dog.add_reminder(
        1, 1, category="medication", title="Ear drops", dose="As on the label", repeat="daily"
    )
    await dog.add_reminder(-12, category="checkup", title="Liver recheck")


async def add_cat_history(cat: DemoPet) -> None:
    await cat.add_weights(CAT_WEIGHTS_KG, interval_days=62)
    await cat.add_record(150, build_vaccine_card(("FVRCP", format_day(150), format_day(-215))))
    await cat.report_symptom(45, "He brought up a hairball this morning and then ate his breakfast")
    await cat.add_reminder(
        160, 2, category="medication", title="Worming tablet", repeat="monthly", interval=3
    )


async def create_demo_account(settings: DevSettings) -> None:
    """Does nothing if the account exists. Deleting and purging it makes the next run rebuild it."""
    services = build_dev_services(settings)
    async with services.session_factory() as session:
        is_present = await session.scalar(select(exists().where(User.email == DEMO_EMAIL)))
    if not is_present:
        set_clock(services, 340)
        transport = httpx.ASGITransport(create_dev_app(services))
        async with httpx.AsyncClient(transport=transport, base_url="http://localhost") as http:
            owner = await ApiClient.log_in(http, DEMO_EMAIL)
            luna = {"name": "Luna", "breed": "Beagle", "sex": "female", "ageEstimateMonths": 50}
            dog = await owner.post_json("/pets", species="dog", neutered=True, **luna)
            await add_dog_history(DemoPet(services, owner, dog))
            set_clock(services, 330)
            milo = {"name": "Milo", "sex": "male", "ageEstimateMonths": 26}
            cat = await owner.post_json("/pets", species="cat", neutered=True, **milo)
            await add_cat_history(DemoPet(services, owner, cat))
    await services.close_connections()
