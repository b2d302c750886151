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
from pawlantern.export_openapi import OPENAPI_PATH, build_openapi_json
from pawlantern.tables import metadata


async def list_schema_differences(engine):
    async with engine.connect() as connection:
        return await connection.run_sync(
            lambda sync: compare_metadata(MigrationContext.configure(sync), metadata)
        )


def test_openapi_file_matches_the_routes():
    assert OPENAPI_PATH.read_text(encoding="utf-8") == build_openapi_json()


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
