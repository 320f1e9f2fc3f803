"""Builds the FastAPI application."""

from fastapi import FastAPI

from nahbei.core.adapters import Adapters, AppContext
from nahbei.core.error_handlers import ApiError, register_error_handlers
from nahbei.core.middleware import (
    PublicContentMiddleware,
    RequestSizeMiddleware,
    SecurityHeadersMiddleware,
)
from nahbei.core.settings import Settings
from nahbei.features import FEATURES

MAX_REQUEST_BYTES = 1_000_000
# The same for every caller. All other responses are `no-store`.
PUBLIC_CONTENT_PATHS = frozenset(
    {
        "/articles",
        "/assessment-instrument",
        "/benefits",
        "/checklist-templates",
        "/glossary-terms",
        "/help-lines",
        "/legal-parameters",
        "/letter-types",
    }
)


def create_api() -> FastAPI:
    """Return the routes without settings or adapters, which is enough for the OpenAPI file."""
    app = FastAPI(
        title="Nahbei API",
        version="1.0.0",
        # The interactive documentation pages would load scripts from a third party.
        docs=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ApiError, "description": "Error"}},
    )
    register_error_handlers(app)
    app.add_middleware(PublicContentMiddleware, paths=PUBLIC_CONTENT_PATHS)
    app.add_middleware(RequestSizeMiddleware, max_bytes=MAX_REQUEST_BYTES)
    app.add_middleware(SecurityHeadersMiddleware)
    for feature in FEATURES:
        for router in feature.routers:
            app.include_router(router)
        for exception_class, handler in feature.exception_handlers.items():
            app.add_exception_handler(exception_class, handler)
    return app


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    app = create_api()
    app.state.context = AppContext(settings, adapters)
    return app
