"""The route class of every router: `APIRouter(route_class=TransactionRoute)`."""

from collections.abc import Awaitable, Callable
from functools import wraps
from inspect import iscoroutinefunction
from typing import Any

from fastapi.concurrency import run_in_threadpool
from fastapi.routing import APIRoute

from nahbei.core.database import commit_and_close


class TransactionRoute(APIRoute):
    """Runs a plain handler and the commit of its parameter `session` in one worker thread.

    FastAPI would switch threads twice more: to validate the response, and to commit.
    """

    def __init__(self, path: str, endpoint: Callable[..., Any], **options: Any) -> None:
        if not iscoroutinefunction(endpoint):
            endpoint = _commit_in_handler_thread(endpoint)
        super().__init__(path, endpoint, **options)


def _commit_in_handler_thread(handler: Callable[..., Any]) -> Callable[..., Awaitable[Any]]:
    def handle_and_commit(arguments: dict[str, Any]) -> Any:
        result = handler(**arguments)
        if "session" in arguments:
            commit_and_close(arguments["session"])
        return result

    @wraps(handler)
    async def handle(**arguments: Any) -> Any:
        return await run_in_threadpool(handle_and_commit, arguments)

    return handle
