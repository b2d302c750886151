"""The SQLAlchemy engine and the declarative base of every table."""

import enum
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from pydantic import PostgresDsn
from sqlalchemy import URL, DateTime, Enum, MetaData, Text, make_url
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

JsonObject = dict[str, Any]


def _list_enum_values(enum_type: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_type]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        datetime: DateTime(timezone=True),
        list[str]: ARRAY(Text),
        JsonObject: JSONB(none_as_null=True),
        list[JsonObject]: JSONB,
        # Stored as text, so that a new member needs no migration.
        enum.Enum: Enum(enum.Enum, native_enum=False, length=32, values_callable=_list_enum_values),
    }

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)
    # Set from the injected clock, never by the database.
    created_at: Mapped[datetime] = mapped_column(sort_order=1)


def build_driver_url(database_url: PostgresDsn) -> URL:
    return make_url(str(database_url)).set(drivername="postgresql+asyncpg")


def create_engine(database_url: PostgresDsn) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(database_url),
        pool_size=10,
        max_overflow=10,
        # Replaces the connections that a PostgreSQL restart has closed.
        pool_pre_ping=True,
        # Keeps owners' text out of exception messages, and so out of the logs.
        hide_parameters=True,
        connect_args={"timeout": 5},
    )
