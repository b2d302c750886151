"""Runs migrations on the database in `DATABASE_URL`, or on the one that a caller passes."""

import asyncio

from alembic import context
from sqlalchemy import Connection

from pawlantern.core.database import create_engine
from pawlantern.core.settings import DatabaseSettings
from pawlantern.tables import metadata


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database() -> None:
    database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
    engine = create_engine(database_url)
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


asyncio.run(migrate_database())
