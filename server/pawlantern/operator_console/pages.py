"""What every console page shares: the session cookie, CSRF protection and rendering."""

import hmac
import secrets
from dataclasses import dataclass
from pathlib import Path
from typing import Annotated

from fastapi import Depends, Form, Request
from fastapi.responses import HTMLResponse, RedirectResponse, Response
from jinja2 import Environment, FileSystemLoader, StrictUndefined

from pawlantern.core.dependencies import TransactionDependency
from pawlantern.core.schema import StorableText
from pawlantern.core.transactions import Transaction
from pawlantern.operator_console.models import Operator
from pawlantern.operator_console.operators import find_session_operator

CONSOLE_PATH = "/operator"
COOKIE_NAME = "pawlantern_operator"
PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; img-src 'self'; font-src 'self'; "
        "form-action 'self'; frame-ancestors 'none'; base-uri 'none'"
    ),
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}

FormText = Annotated[str, Form(), StorableText]

_templates = Environment(
    loader=FileSystemLoader(Path(__file__).parent / "templates"),
    autoescape=True,
    undefined=StrictUndefined,
)


class PageInterrupt(Exception):  # noqa: N818
    """Ends a request early with `response`."""

    def __init__(self, response: Response) -> None:
        self.response = response


@dataclass
class PageContext:
    request: Request
    transaction: Transaction
    # The session token, or before sign-in a random value that only anchors the CSRF token.
    cookie: str
    operator: Operator | None

    @property
    def csrf_token(self) -> str:
        return self.transaction.services.settings.compute_signature(f"csrf:{self.cookie}")

    def render_page(self, template_name: str, status_code: int = 200, **values: object) -> Response:
        html = _templates.get_template(template_name).render(
            context=self, now=self.transaction.now, **values
        )
        return self._attach_cookie(HTMLResponse(html, status_code, PAGE_HEADERS))

    def redirect_to(self, path: str) -> Response:
        return self._attach_cookie(RedirectResponse(f"{CONSOLE_PATH}{path}", status_code=303))

    def _attach_cookie(self, response: Response) -> Response:
        response.set_cookie(
            COOKIE_NAME,
            self.cookie,
            path=CONSOLE_PATH,
            httponly=True,
            samesite="strict",
            secure=self.request.url.hostname not in ("localhost", "127.0.0.1"),
        )
        return response


async def build_page_context(request: Request, transaction: TransactionDependency) -> PageContext:
    """Identify the operator, if any, and refuse a form that lacks this cookie's CSRF token."""
    cookie = request.cookies.get(COOKIE_NAME) or secrets.token_urlsafe()
    context = PageContext(
        request, transaction, cookie, await find_session_operator(transaction, cookie)
    )
    if request.method == "POST":
        submitted_token = str((await request.form()).get("csrf_token", ""))
        if not hmac.compare_digest(submitted_token.encode(), context.csrf_token.encode()):
            text = "This form has expired, so nothing was changed. Open the page again and retry."
            raise PageInterrupt(context.render_page("problem.html", 403, text=text))
    return context


PageContextDependency = Annotated[PageContext, Depends(build_page_context)]


async def require_operator(context: PageContextDependency) -> PageContext:
    if context.operator is None:
        raise PageInterrupt(context.redirect_to("/sign-in"))
    return context


OperatorContextDependency = Annotated[PageContext, Depends(require_operator)]
