"""The production entry of the API: `nahbei serve`."""

import gc

import uvicorn
from fastapi import FastAPI

from nahbei.core.commands import load_settings, verify_schema
from nahbei.main import create_app
from nahbei.production.adapters import AdapterFactory, create_production_adapters
from nahbei.production.logs import configure_logging
from nahbei.production.settings import ProductionSettings

# A phone sends nothing over the WebSocket but its access token.
MAX_WEBSOCKET_MESSAGE_BYTES = 4096
# uvicorn silently replaces a process that has not finished its imports within this time. With
# its default of 5 seconds, no process ever starts on a busy machine.
PROCESS_HEALTH_TIMEOUT_SECONDS = 30
# A proxy must close an idle connection first, or a request that it sends meanwhile is reset.
KEEP_ALIVE_SECONDS = 620
# One sync page allocates thousands of objects; the default is 700 in Python 3.11.
ALLOCATIONS_PER_GARBAGE_COLLECTION = 50_000


def run_api(host: str = "127.0.0.1", port: int = 8000, workers: int = 2) -> None:
    """Serve the API until the process is stopped."""
    serve_app("nahbei.asgi:create_production_app", host=host, port=port, workers=workers)


def serve_app(app_factory: str, *, host: str, port: int, workers: int) -> None:
    # uvicorn would restart forever a worker process that exits because of a bad setting.
    verify_schema(load_settings(ProductionSettings).database_url)
    uvicorn.run(
        app_factory,
        factory=True,
        host=host,
        port=port,
        workers=workers,
        timeout_worker_healthcheck=PROCESS_HEALTH_TIMEOUT_SECONDS,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        log_level="warning",
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
    )


def create_production_app(create_adapters: AdapterFactory = create_production_adapters) -> FastAPI:
    configure_logging()
    settings = load_settings(ProductionSettings)
    app = create_app(settings, create_adapters(settings))
    configure_garbage_collector()
    return app


def configure_garbage_collector() -> None:
    """Collect less often, and never scan the objects of the start-up."""
    gc.collect()
    gc.freeze()
    gc.set_threshold(ALLOCATIONS_PER_GARBAGE_COLLECTION)
