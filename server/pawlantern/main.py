"""Production API entry point: `uvicorn pawlantern.main:app`."""

from pawlantern.app import create_app
from pawlantern.production import build_production_services

app = create_app(build_production_services())
