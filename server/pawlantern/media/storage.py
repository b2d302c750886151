"""Files on disk: `<root>/<owner id>/<media id>/` holds an original and its derived images."""

import os
import shutil
from contextlib import suppress
from io import BytesIO
from pathlib import Path
from typing import BinaryIO
from uuid import UUID, uuid4

ORIGINAL_FILE_NAME = "original"


class MediaStorage:
    """Every method but `get_path` blocks, so call it through `asyncio.to_thread`."""

    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    def get_path(self, owner_id: UUID, media_id: UUID, file_name: str = ORIGINAL_FILE_NAME) -> Path:
        return self._root_directory / str(owner_id) / str(media_id) / file_name

    def write_original(self, owner_id: UUID, media_id: UUID, source: BinaryIO) -> Path:
        path = self.get_path(owner_id, media_id)
        path.parent.mkdir(parents=True)
        _write_atomically(path, source)
        return path

    def write_derived_image(self, path: Path, content: bytes) -> None:
        _write_atomically(path, BytesIO(content))

    def delete_files(self, owner_id: UUID, media_id: UUID | None) -> None:
        """Delete the files of `media_id`, or all of the owner's files when it is None."""
        with suppress(FileNotFoundError):
            shutil.rmtree(self._root_directory / str(owner_id) / str(media_id or ""))


def _write_atomically(path: Path, source: BinaryIO) -> None:
    temporary_path = path.with_name(f"{uuid4()}.partial")
    with temporary_path.open("wb") as file:
        shutil.copyfileobj(source, file)
        file.flush()
        os.fsync(file.fileno())
    temporary_path.replace(path)
