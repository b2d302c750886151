"""A ZIP of everything that an account has stored, whatever its plan."""

import asyncio
from collections.abc import Iterable, Mapping
from functools import lru_cache
from typing import IO
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import ColumnElement, RowMapping, Table, select

from pawlantern.accounts.caller import Caller
from pawlantern.accounts.models import User
from pawlantern.media.models import Media
from pawlantern.pets.models import Pet
from pawlantern.tables import metadata

ROW_BATCH_SIZE = 200
FILE_EXTENSIONS = {
    "image/jpeg": "jpg",
    "image/png": "png",
    "image/heic": "heic",
    "application/pdf": "pdf",
}
README_TEXT = """\
Your Pawlantern data

Each .json file lists one kind of entry. An entry's petId is the id of a pet in pets.json.
The files folder has every photo and document as it was uploaded, named by its id in media.json.
Weights are in kilograms, and times that end in Z are in UTC.
"""
MISSING_FILES_TEXT = "These files were deleted during the export, or could not be found:"


def _list_exported_tables(caller: Caller) -> list[tuple[Table, ColumnElement[bool]]]:
    """Any table with a `pet_id` is included, so that a new feature's data is never left out."""
    pet_ids = select(Pet.id).where(Pet.owner_id == caller.user.id)
    conditions: dict[str, ColumnElement[bool]] = {
        table.name: table.c.pet_id.in_(pet_ids)
        for table in metadata.tables.values()
        if "pet_id" in table.c
    }
    conditions |= {
        User.__tablename__: User.id == caller.user.id,
        Pet.__tablename__: Pet.owner_id == caller.user.id,
        Media.__tablename__: Media.owner_id == caller.user.id,
    }
    return [(metadata.tables[name], condition) for name, condition in conditions.items()]


# Called for each key of each row, and most of an export's time without the cache.
_convert_key = lru_cache(maxsize=1000)(to_camel)


def _convert_keys(value: object) -> object:
    if isinstance(value, Mapping):
        return {_convert_key(key): _convert_keys(item) for key, item in value.items()}
    return list(map(_convert_keys, value)) if isinstance(value, list) else value


async def write_export(caller: Caller, output_file: IO[bytes]) -> None:
    """Write the archive in batches, so that memory use does not grow with the account."""
    with ZipFile(output_file, "w", ZIP_DEFLATED) as archive:
        archive.writestr("README.txt", README_TEXT)
        for table, condition in _list_exported_tables(caller):
            with archive.open(f"{table.name}.json", "w", force_zip64=True) as entry:
                await _write_rows(caller, table, condition, entry)
        uploads = await caller.session.execute(
            select(Media.id, Media.mime).where(Media.owner_id == caller.user.id)
        )
        missing_names = []
        for media_id, mime in uploads:
            path = caller.services.media_storage.get_path(caller.user.id, media_id)
            entry_name = f"files/{media_id}.{FILE_EXTENSIONS[mime]}"
            try:
                await asyncio.to_thread(archive.write, path, entry_name, ZIP_STORED)
            except FileNotFoundError:
                missing_names.append(entry_name)
        if missing_names:
            archive.writestr("missing-files.txt", "\n".join([MISSING_FILES_TEXT, *missing_names]))


async def _write_rows(
    caller: Caller, table: Table, condition: ColumnElement[bool], entry: IO[bytes]
) -> None:
    order = table.c.sequence if "sequence" in table.c else table.c.created_at
    result = await caller.session.stream(select(table).where(condition).order_by(order))
    entry.write(b"[")
    separator = b"\n"
    async for rows in result.mappings().partitions(ROW_BATCH_SIZE):
        await asyncio.to_thread(_write_batch, entry, separator, rows)
        separator = b",\n"
    entry.write(b"\n]\n")


def _write_batch(entry: IO[bytes], separator: bytes, rows: Iterable[RowMapping]) -> None:
    entry.write(separator + b",\n".join(to_json(_convert_keys(row), indent=2) for row in rows))
