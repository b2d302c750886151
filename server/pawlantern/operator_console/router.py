from pathlib import Path

from fastapi import FastAPI, Request, Response
from fastapi.staticfiles import StaticFiles

from pawlantern.assets import ASSETS_DIRECTORY
from pawlantern.operator_console import account_pages, audit_pages, sign_in_pages
from pawlantern.operator_console.pages import CONSOLE_PATH, PageInterrupt

PAGE_ROUTERS = (sign_in_pages.router, account_pages.router, audit_pages.router)


def install_operator_console(app: FastAPI) -> None:
    for router in PAGE_ROUTERS:
        app.include_router(router, prefix=CONSOLE_PATH, include_in_schema=False)
    app.mount(f"{CONSOLE_PATH}/assets", StaticFiles(directory=ASSETS_DIRECTORY))
    app.mount(f"{CONSOLE_PATH}/static", StaticFiles(directory=Path(__file__).parent / "static"))

    @app.exception_handler(PageInterrupt)
    async def send_interrupt_response(_: Request, interrupt: PageInterrupt) -> Response:
        return interrupt.response
