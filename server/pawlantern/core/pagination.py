"""Keyset pagination, newest first."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from datetime import date, datetime
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from fastapi import Depends, Query
from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Select, literal, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from pawlantern.core.errors import ApiError, ErrorCode
from pawlantern.core.schema import CalendarDate, Instant, Schema

MAX_PAGE_SIZE = 100

CURSOR_VALUE_ADAPTERS: dict[type, TypeAdapter[Any]] = {
    int: TypeAdapter(Annotated[int, Field(ge=0, lt=2**63)]),
    date: TypeAdapter(CalendarDate),
    datetime: TypeAdapter(Instant),
    UUID: TypeAdapter(UUID),
}

ItemT = TypeVar("ItemT")


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class PageRequest(Schema):
    cursor: str | None
    limit: int


async def read_page_request(
    cursor: Annotated[str | None, Query(max_length=300)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = 30,
) -> PageRequest:
    return PageRequest(cursor=cursor, limit=limit)


PageRequestDependency = Annotated[PageRequest, Depends(read_page_request)]


async def fetch_page(
    session: AsyncSession,
    statement: Select[ItemT],
    sort_columns: Sequence[InstrumentedAttribute[Any]],
    page: PageRequest,
) -> tuple[list[ItemT], str | None]:
    """Return one page of rows and the next cursor. `sort_columns` must identify a row."""
    if page.cursor is not None:
        statement = statement.where(
            tuple_(*sort_columns) < tuple_(*_decode_cursor(page.cursor, sort_columns))
        )
    statement = statement.order_by(*(column.desc() for column in sort_columns))
    rows = list(await session.scalars(statement.limit(page.limit + 1)))
    if len(rows) <= page.limit:
        return rows, None
    sort_key = [getattr(rows[page.limit - 1], column.key) for column in sort_columns]
    return rows[: page.limit], urlsafe_b64encode(to_json(sort_key)).decode()


def _decode_cursor(cursor: str, sort_columns: Sequence[InstrumentedAttribute[Any]]) -> list[Any]:
    try:
        values = from_json(urlsafe_b64decode(cursor))
        return [
            literal(
                CURSOR_VALUE_ADAPTERS[column.type.python_type].validate_python(value), column.type
            )
            for value, column in zip(values, sort_columns, strict=True)
        ]
    except (TypeError, ValueError) as error:
        raise ApiError(ErrorCode.INVALID_REQUEST, "query.cursor is malformed") from error
