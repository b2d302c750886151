"""Dev API entry point: `python -m dev.api`."""

import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.router import router as dev_router
from dev.services import build_dev_services
from dev.settings import DevSettings
from pawlantern.app import create_app
from pawlantern.core.logging import configure_logging
from pawlantern.services import Services

PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def create_dev_app(services: Services) -> FastAPI:
    app = create_app(services)
    app.include_router(dev_router)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app


if __name__ == "__main__":
    settings = DevSettings()
    configure_logging()
    # Listens on every interface, so that a phone on the same network can reach it.
    uvicorn.run(
        create_dev_app(build_dev_services(settings)),
        host="0.0.0.0",
        port=settings.api_port,
        access_log=False,
        timeout_graceful_shutdown=3,
    )
