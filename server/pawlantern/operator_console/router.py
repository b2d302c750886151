from pathlib import Path

from fastapi import FastAPI, Request, Response
from fastapi.staticfiles import StaticFiles

from pawlantern.assets import ASSETS_DIRECTORY
from pawlantern.operator_console import account_pages, audit_pages, sign_in_pages
from pawlantern.operator_console.pages import CONSOLE_PATH, PageInterrupt


def install_operator_console(app: FastAPI) -> None:
    for pages in (sign_in_pages, account_pages, audit_pages):
        app.include_router(pages.router, prefix=CONSOLE_PATH, include_in_schema=False)
    app.mount(f"{CONSOLE_PATH}/assets", StaticFiles(directory=ASSETS_DIRECTORY))
    app.mount(f"{CONSOLE_PATH}/static", StaticFiles(directory=Path(__file__).parent / "static"))

    @app.exception_handler(PageInterrupt)
    async def send_interrupt_response(_: Request, interrupt: PageInterrupt) -> Response:
        return interrupt.response
