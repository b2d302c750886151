"""Validation of IANA time zone names."""

from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator

# available_timezones() scans the file system on every call.
_list_time_zones = cache(available_timezones)


def is_time_zone(name: str) -> bool:
    return name in _list_time_zones()


def check_time_zone(name: str) -> str:
    if not is_time_zone(name):
        raise ValueError("must be an IANA time zone name, such as America/Chicago")
    return name


TimeZoneName = Annotated[str, AfterValidator(check_time_zone)]
