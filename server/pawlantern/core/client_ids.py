"""Idempotent creation: a request that repeats a `clientId` refers to the row of the first."""

from uuid import UUID, uuid4, uuid5

from pydantic import Field

from pawlantern.core.database import Base
from pawlantern.core.schema import Schema


class Creation(Schema):
    client_id: UUID | None = Field(
        default=None, description="Chosen by the client. A retry with it adds no second row."
    )


def derive_row_id(model: type[Base], parent_id: UUID, client_id: UUID | None) -> UUID:
    """Return the id of the row that `client_id` names, or a random id if it is None.

    The id depends on the table and on the parent row, which the caller owns and has locked, so a
    client can neither reach nor detect another user's row.
    """
    return uuid5(parent_id, f"{model.__tablename__}/{client_id}") if client_id else uuid4()
