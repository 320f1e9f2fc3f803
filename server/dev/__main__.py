"""The development server: `python -m dev --help`."""

import logging
import signal
import sys
from contextlib import AbstractContextManager, nullcontext
from datetime import datetime
from typing import Annotated

import typer
import uvicorn
from sqlalchemy import Engine

from dev.database import create_memory_engine, open_temporary_database, prepare_dev_database
from dev.server import open_dev_app
from dev.settings import create_dev_settings
from nahbei.asgi import KEEP_ALIVE_SECONDS
from nahbei.core.content import ContentError

app = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


def parse_instant(text: str) -> datetime:
    return datetime.fromisoformat(text).astimezone()


@app.command()
def run_server(
    host: str = "127.0.0.1",
    port: int = 8000,
    public_url: Annotated[str | None, typer.Option(help="Base of the links in mail.")] = None,
    now: Annotated[
        datetime | None, typer.Option(parser=parse_instant, help="Start the clock at this time.")
    ] = None,
    memory: Annotated[bool, typer.Option(help="Use in-memory SQLite instead of MySQL.")] = False,
    temporary: Annotated[
        bool, typer.Option(help="Use a database that is dropped on exit.")
    ] = False,
    reset: Annotated[bool, typer.Option(help="Drop the development database first.")] = False,
) -> None:
    """Serve the API with demo data. The mailbox is /dev/mailbox, the logins are /dev/logins."""
    logging.basicConfig(level=logging.WARNING)
    # The default action of SIGTERM would skip dropping the temporary database.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    settings = create_dev_settings(public_url=public_url or f"http://localhost:{port}")

    database: AbstractContextManager[Engine]
    if memory:
        database = nullcontext(create_memory_engine())
    elif temporary:
        database = open_temporary_database()
    else:
        database = nullcontext(prepare_dev_database(reset=reset))

    try:
        with database as engine, open_dev_app(engine, settings, start_time=now) as dev_app:
            uvicorn.run(
                dev_app,
                host=host,
                port=port,
                log_level="warning",
                timeout_graceful_shutdown=2,
                timeout_keep_alive=KEEP_ALIVE_SECONDS,
            )
    except ContentError as error:
        raise SystemExit(str(error)) from None


if __name__ == "__main__":
    app()
