"""Grouping of vaccine product names by the disease that they prevent."""

import re
from collections.abc import Iterable
from functools import cache

from pawlantern.clinical.context import Vaccination
from pawlantern.clinical.data_files import DataModel, load_entries


class VaccineFamily(DataModel):
    name: str
    pattern: str


@cache
def load_vaccine_families() -> list[VaccineFamily]:
    return load_entries("vaccines.yaml", VaccineFamily)


def find_vaccine_families(text: str) -> frozenset[str]:
    return frozenset(
        family.name
        for family in load_vaccine_families()
        if re.search(family.pattern, text, re.IGNORECASE)
    )


def get_vaccine_keys(vaccine_name: str) -> frozenset[str]:
    """Return the families of `vaccine_name`, or the name itself when it matches none."""
    return find_vaccine_families(vaccine_name) or frozenset({vaccine_name.casefold()})


def select_latest_doses(vaccinations: Iterable[Vaccination]) -> list[Vaccination]:
    """Return the doses that no later dose has replaced, newest first."""
    latest_doses = []
    covered_keys: set[str] = set()
    for vaccination in sorted(vaccinations, key=lambda dose: dose.given_on, reverse=True):
        keys = get_vaccine_keys(vaccination.name)
        if not keys <= covered_keys:
            latest_doses.append(vaccination)
            covered_keys |= keys
    return latest_doses
