"""Creating, migrating and dropping the databases of development, tests and benchmarks."""

import asyncio

from alembic import command
from alembic.config import Config
from pydantic import PostgresDsn
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.pool import NullPool

from dev.settings import SERVER_DIRECTORY
from pawlantern.core.database import build_driver_url


def replace_database_name(database_url: PostgresDsn, database_name: str) -> PostgresDsn:
    url = build_driver_url(database_url).set(database=database_name)
    return PostgresDsn(url.render_as_string(hide_password=False))


def build_alembic_config(database_url: PostgresDsn) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def _create_admin_engine(database_url: PostgresDsn) -> tuple[AsyncEngine, str]:
    """Return an engine on the `postgres` database, and the quoted name of the target database."""
    url = build_driver_url(database_url)
    engine = create_async_engine(
        url.set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"timeout": 5},
    )
    return engine, engine.dialect.identifier_preparer.quote(url.database or "")


async def prepare_database(database_url: PostgresDsn) -> None:
    """Create the database if it is missing, and migrate it."""
    engine, quoted_name = _create_admin_engine(database_url)
    async with engine.connect() as connection:
        is_present = await connection.scalar(
            text("SELECT 1 FROM pg_database WHERE datname = :name"),
            {"name": build_driver_url(database_url).database},
        )
        if not is_present:
            await connection.exec_driver_sql(
                f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0"
            )
    await asyncio.to_thread(command.upgrade, build_alembic_config(database_url), "head")


async def drop_database(database_url: PostgresDsn) -> None:
    engine, quoted_name = _create_admin_engine(database_url)
    async with engine.connect() as connection:
        await connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)")
