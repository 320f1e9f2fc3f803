"""The page that a browser gets in place of the API's JSON error."""

from collections.abc import Awaitable, Callable
from pathlib import Path
from typing import Any

from fastapi import Request, Response

from nahbei.pages.rendering import create_page_templates, get_browser_language

ErrorHandler = Callable[[Request, Any], Awaitable[Response]]

_templates = create_page_templates(Path(__file__).parent)


def add_error_page(handle_error: ErrorHandler) -> ErrorHandler:
    """Return a handler like `handle_error` that answers a request for HTML with a page."""

    async def handle_browser_error(request: Request, error: Exception) -> Response:
        response = await handle_error(request, error)
        if "text/html" not in request.headers.get("accept", ""):
            return response
        del response.headers["content-type"], response.headers["content-length"]
        values = {"language": get_browser_language(request), "status": response.status_code}
        return _templates.TemplateResponse(
            request, "error_page.html", values, response.status_code, response.headers
        )

    return handle_browser_error
