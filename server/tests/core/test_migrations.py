import asyncio

from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from dev.databases import (
    build_alembic_config,
    drop_database,
    prepare_database,
    replace_database_name,
)
from pawlantern.core.database import create_engine
from pawlantern.tables import metadata
from tests.support.populated_account import populate_account, read_all_rows


async def list_schema_differences(engine):
    async with engine.connect() as connection:
        return await connection.run_sync(
            lambda sync: compare_metadata(MigrationContext.configure(sync), metadata)
        )


async def test_migrations_match_the_models(services):
    assert await list_schema_differences(services.engine) == []


async def test_migrations_can_be_reverted_and_applied_again(settings):
    url = replace_database_name(settings.database_url, f"{settings.database_url.path[1:]}_revert")
    engine = create_engine(url)
    try:
        await prepare_database(url)
        await asyncio.to_thread(command.downgrade, build_alembic_config(url), "base")
        await prepare_database(url)
        assert await list_schema_differences(engine) == []
    finally:
        await engine.dispose()
        await drop_database(url)


async def test_rows_of_revision_0001_are_unchanged_by_the_upgrade(owner, services):
    await populate_account(owner, services)
    expected_rows = await read_all_rows(services)
    database_url = services.settings.database_url

    await asyncio.to_thread(command.downgrade, build_alembic_config(database_url), "0001")
    await prepare_database(database_url)
    # The pooled connections hold prepared statements of the earlier schema.
    await services.engine.dispose()

    assert await read_all_rows(services) == expected_rows
