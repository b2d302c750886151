"""The base class and field types of everything that is serialized as API JSON."""

from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import AwareDatetime, BaseModel, BeforeValidator, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

MAX_TEXT_LENGTH = 4000


class Schema(BaseModel):
    """A model with snake_case attributes and camelCase JSON keys."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


def remove_unstorable_characters(value: object) -> object:
    """Remove NUL and replace unpaired surrogates, both of which PostgreSQL rejects in text."""
    if not isinstance(value, str):
        return value
    return value.replace("\x00", "").encode(errors="replace").decode()


StorableText = BeforeValidator(remove_unstorable_characters)

Name = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=80), StorableText
]
ShortText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=200), StorableText]
LongText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_TEXT_LENGTH), StorableText
]
CalendarDate = Annotated[date, Field(ge=date(1980, 1, 1), le=date(2100, 1, 1))]
Instant = Annotated[
    AwareDatetime, Field(ge=datetime(1980, 1, 1, tzinfo=UTC), le=datetime(2100, 1, 1, tzinfo=UTC))
]
