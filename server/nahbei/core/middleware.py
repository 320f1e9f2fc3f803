"""ASGI middleware for what every response has in common."""

import hashlib
from collections.abc import Collection
from http import HTTPStatus

from starlette.datastructures import Headers, MutableHeaders
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.middleware.gzip import GZipMiddleware
from starlette.responses import Response
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from nahbei.core.error_handlers import SECURITY_HEADERS, create_http_error_response


class SecurityHeadersMiddleware:
    """Adds each of SECURITY_HEADERS that the response does not set itself."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                for name, value in SECURITY_HEADERS.items():
                    headers.setdefault(name, value)
            await send(message)

        await self.app(scope, receive, send_with_headers)


class RequestSizeMiddleware:
    """Refuses a body above `max_bytes` with the JSON error `request_too_large`.

    Starlette's limit counts a streamed body, but answers in plain text to a declared length.
    """

    def __init__(self, app: ASGIApp, *, max_bytes: int) -> None:
        self.app = RequestBodyLimitMiddleware(app, max_body_size=max_bytes)
        self.max_bytes = max_bytes

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        length = Headers(scope=scope).get("content-length", "") if scope["type"] == "http" else ""
        is_too_large = length.isdecimal() and int(length) > self.max_bytes
        status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
        app = create_http_error_response(status) if is_too_large else self.app
        await app(scope, receive, send)


class PublicContentMiddleware:
    """Compresses the responses of `paths`, and answers 304 when the caller has the content.

    Personal responses are never compressed, because their length would leak content (BREACH).
    """

    def __init__(self, app: ASGIApp, *, paths: Collection[str]) -> None:
        self.app = app
        self.paths = paths
        self.content_app = GZipMiddleware(self.send_with_etag, compresslevel=6)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_content = scope.get("method") == "GET" and scope["path"] in self.paths
        await (self.content_app if is_content else self.app)(scope, receive, send)

    async def send_with_etag(self, scope: Scope, receive: Receive, send: Send) -> None:
        messages: list[Message] = []

        async def collect_message(message: Message) -> None:
            messages.append(message)

        await self.app(scope, receive, collect_message)
        start_message, *body_messages = messages
        if start_message["status"] == HTTPStatus.OK:
            body = b"".join(message.get("body", b"") for message in body_messages)
            etag = f'W/"{hashlib.sha256(body).hexdigest()[:32]}"'
            cache_headers = {"ETag": etag, "Cache-Control": "public, no-cache"}
            if etag in Headers(scope=scope).get("if-none-match", ""):
                await Response(None, HTTPStatus.NOT_MODIFIED, cache_headers)(scope, receive, send)
                return
            MutableHeaders(scope=start_message).update(cache_headers)
        for message in messages:
            await send(message)
