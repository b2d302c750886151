import pytest


@pytest.fixture
def draft_path(pet):
    return f"/pets/{pet['id']}/health-check-draft"


@pytest.fixture
def checks_path(pet):
    return f"/pets/{pet['id']}/health-checks"
