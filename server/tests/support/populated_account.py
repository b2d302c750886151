from sqlalchemy import select

from dev.sample_documents import build_vaccine_card
from pawlantern.core.models import PendingJob
from pawlantern.core.pending_jobs import run_pending_job
from pawlantern.jobs import JOBS
from pawlantern.tables import metadata
from tests.support.files import build_jpeg
from tests.support.health_checks import finish_check


async def run_pending_jobs(services):
    async with services.session_factory() as session:
        job_ids = list(await session.scalars(select(PendingJob.id)))
    for job_id in job_ids:
        await run_pending_job(services, JOBS, job_id)


async def populate_account(owner, services):
    """Give `owner` a row in every table of user data, and return the ids by path parameter."""
    pet = await owner.create_pet(weightKg=11.5)
    pet_path = f"/pets/{pet['id']}"
    media = await owner.upload_file(build_vaccine_card(("Rabies", "Mar 3, 2026", "Mar 3, 2027")))
    await owner.send_request("GET", f"{media['path']}/thumbnail")
    await owner.upload_file(build_jpeg())
    record = await owner.post_json(f"{pet_path}/records", {"mediaId": media["id"]})
    await run_pending_jobs(services)
    [proposal] = await owner.get_json("/booster-proposals")
    booster = await owner.post_json(f"{pet_path}/booster-answers", proposal | {"isAccepted": True})
    await owner.send_message(pet, "she is having a seizure")
    [symptom] = await owner.list_timeline(pet, kind="symptom")
    [weight] = await owner.list_timeline(pet, kind="weight")
    scan = await owner.post_json(f"{pet_path}/nutrition-scans", {"ingredientsText": "Lamb"})
    check = await finish_check(owner, pet)
    await owner.request_json("PUT", f"{pet_path}/health-check-draft/ears", {})
    return {
        "area": "ears",
        "checkId": check["id"],
        "petId": pet["id"],
        "mediaId": media["id"],
        "pageNumber": 1,
        "recordId": record["id"],
        "reminderId": booster["reminder"]["id"],
        "scanId": scan["id"],
        "symptomId": symptom["id"],
        "weightId": weight["id"],
    }


async def read_all_rows(services):
    async with services.engine.connect() as connection:
        return {
            table.name: sorted(map(repr, await connection.execute(table.select())))
            for table in metadata.sorted_tables
        }
