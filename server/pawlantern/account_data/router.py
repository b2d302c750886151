from collections.abc import Iterator
from functools import partial
from tempfile import TemporaryFile
from typing import IO, Annotated

from fastapi import APIRouter, Depends
from fastapi.responses import StreamingResponse
from limits import RateLimitItemPerHour

from pawlantern.account_data import deletion
from pawlantern.account_data.export import write_export
from pawlantern.accounts.caller import CallerDependency
from pawlantern.accounts.schemas import UserResponse, build_user_response

EXPORT_LIMIT = RateLimitItemPerHour(10)
CHUNK_BYTES = 2**20

router = APIRouter(prefix="/account", tags=["account data"])


def provide_temporary_file() -> Iterator[IO[bytes]]:
    """A file with no name on disk, closed after the response has been sent."""
    with TemporaryFile() as file:
        yield file


@router.get("/export", response_class=StreamingResponse)
async def export_account(
    caller: CallerDependency, archive: Annotated[IO[bytes], Depends(provide_temporary_file)]
) -> StreamingResponse:
    await caller.services.rate_limiter.enforce_limit(EXPORT_LIMIT, "exports", caller.user.id)
    await write_export(caller, archive)
    headers = {
        "Content-Length": str(archive.tell()),
        "Content-Disposition": f'attachment; filename="pawlantern-{caller.today}.zip"',
    }
    archive.seek(0)
    chunks = iter(partial(archive.read, CHUNK_BYTES), b"")
    return StreamingResponse(chunks, media_type="application/zip", headers=headers)


@router.post("/deletion", status_code=202)
async def request_account_deletion(caller: CallerDependency) -> UserResponse:
    await deletion.request_deletion(caller.transaction, caller.user, caller.now)
    return build_user_response(caller.user, caller.now)


@router.delete("/deletion")
async def cancel_account_deletion(caller: CallerDependency) -> UserResponse:
    deletion.cancel_deletion(caller.transaction, caller.user)
    return build_user_response(caller.user, caller.now)
