import asyncio

from alembic import command
from sqlalchemy import select

from dev.databases import build_alembic_config, prepare_database
from dev.sample_documents import build_lab_report, build_pdf
from pawlantern.records.models import Record
from tests.support.files import ALLERGY_NOTE


async def list_record_rows(services):
    async with services.engine.connect() as connection:
        return (await connection.execute(select(Record.__table__).order_by(Record.id))).all()


async def test_records_of_revision_0001_are_unchanged_by_the_upgrade(owner, services, add_record):
    documents = [build_pdf(*ALLERGY_NOTE), build_lab_report("June 3, 2026", "1.2"), b"%PDF-1.7"]
    expected_records = [await add_record(content) for content in documents]
    expected_rows = await list_record_rows(services)
    database_url = services.settings.database_url

    await asyncio.to_thread(command.downgrade, build_alembic_config(database_url), "0001")
    await prepare_database(database_url)
    # The pooled connections hold prepared statements of the earlier schema.
    await services.engine.dispose()

    assert await list_record_rows(services) == expected_rows
    for expected in expected_records:
        assert await owner.get_json(f"/records/{expected['id']}") == expected
