"""What a feature package contributes to the API, the worker and the command line."""

from collections.abc import Awaitable, Callable, Mapping, Sequence
from dataclasses import dataclass, field

from fastapi import APIRouter, Response

from nahbei.core.content import ContentCheck, ContentLoader
from nahbei.core.jobs import JobHandler, ScheduledTask


@dataclass(frozen=True, kw_only=True)
class Feature:
    routers: Sequence[APIRouter] = ()
    # For exceptions whose response is not the API's JSON error, such as a web page.
    exception_handlers: Mapping[type[Exception], Callable[..., Awaitable[Response]]] = field(
        default_factory=dict
    )
    # Keyed by job kind. A handler may run more than once, so it must be idempotent.
    job_handlers: Mapping[str, JobHandler] = field(default_factory=dict)
    # Each runs once a minute and must be idempotent.
    scheduled_tasks: Sequence[ScheduledTask] = ()
    content_loaders: Sequence[ContentLoader] = ()
    content_checks: Sequence[ContentCheck] = ()
    # Typer command functions: `import_postcodes` becomes `nahbei import-postcodes`.
    commands: Sequence[Callable[..., None]] = ()
