"""Assembly of the FastAPI application from its feature routers."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.routing import APIRoute

from pawlantern.account_data.router import router as account_data_router
from pawlantern.accounts.router import router as accounts_router
from pawlantern.billing.router import router as billing_router
from pawlantern.chat.router import router as chat_router
from pawlantern.clinical.warm_up import warm_up
from pawlantern.core.engine_thread import run_engine
from pawlantern.core.error_handlers import install_error_handlers
from pawlantern.core.errors import ErrorResponse
from pawlantern.core.health_router import router as health_router
from pawlantern.core.middleware import (
    BodyLimitMiddleware,
    NoStoreMiddleware,
    RequestLogMiddleware,
    SocketErrorMiddleware,
)
from pawlantern.events.router import router as events_router
from pawlantern.health_checks.router import router as health_checks_router
from pawlantern.live_check.router import router as live_check_router
from pawlantern.media.router import router as media_router
from pawlantern.media.service import MAX_FILE_BYTES
from pawlantern.nutrition.router import router as nutrition_router
from pawlantern.operator_console.router import install_operator_console
from pawlantern.pets.router import router as pets_router
from pawlantern.records.router import router as records_router
from pawlantern.reminders.router import router as reminders_router
from pawlantern.services import Services
from pawlantern.timeline.router import router as timeline_router
from pawlantern.vet_summary.router import router as vet_summary_router
from pawlantern.weights.router import router as weights_router

ROUTERS = (
    health_router,
    accounts_router,
    account_data_router,
    billing_router,
    pets_router,
    chat_router,
    media_router,
    records_router,
    timeline_router,
    weights_router,
    reminders_router,
    nutrition_router,
    health_checks_router,
    live_check_router,
    vet_summary_router,
    events_router,
)

DESCRIPTION = """\
Any request may send `X-Time-Zone` (an IANA name), which decides calendar dates, and \
`X-Weight-Unit` (`kg` or `lb`), which decides the unit in generated text. A WebSocket's first \
message is a `SocketAuthentication`. `/events` then sends `ReadyEvent` and `ChangeEvent`. \
`/pets/{petId}/live-check` takes `LiveCheckCommand` and sends `LiveCheckEvent`."""


def get_operation_id(route: APIRoute) -> str:
    return route.name


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    await run_engine(warm_up)
    # Otherwise each full garbage collection scans the loaded data, which pauses for over 100 ms.
    gc.freeze()
    yield
    await app.state.services.close_connections()


def create_api() -> FastAPI:
    """The routes without their services, which is enough to export the OpenAPI document."""
    app = FastAPI(
        title="Pawlantern API",
        version="0.1.0",
        description=DESCRIPTION,
        lifespan=manage_lifespan,
        generate_unique_id_function=get_operation_id,
        responses={"default": {"model": ErrorResponse, "description": "An error"}},
        # The interactive pages load scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
    )
    for router in ROUTERS:
        app.include_router(router)
    install_operator_console(app)
    install_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware, upload_path="/media", max_upload_bytes=MAX_FILE_BYTES)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(SocketErrorMiddleware)
    app.add_middleware(NoStoreMiddleware)
    return app


def create_app(services: Services) -> FastAPI:
    app = create_api()
    app.state.services = services
    return app
