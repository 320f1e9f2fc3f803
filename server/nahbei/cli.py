"""The `nahbei` command line."""

import json
from pathlib import Path
from typing import Annotated

import typer

from nahbei.asgi import run_api
from nahbei.core.clock import SystemClock, get_berlin_date
from nahbei.core.commands import (
    connect_database,
    load_settings,
    open_content_transaction,
    verify_schema,
)
from nahbei.core.content import ContentError
from nahbei.core.migrations import apply_migrations
from nahbei.core.settings import SERVER_DIRECTORY, DatabaseSettings
from nahbei.features import FEATURES, find_content_problems, load_all_content
from nahbei.main import create_api
from nahbei.worker import run_worker

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@app.command()
def migrate() -> None:
    """Bring the database schema up to date."""
    apply_migrations(connect_database())
    typer.echo("The schema is up to date.")


@app.command()
def load_content(
    overwrite: Annotated[
        bool, typer.Option("--overwrite", help="Also replace what editors changed.")
    ] = False,
) -> None:
    """Validate server/content/ and write its changes, keeping those of editors."""
    verify_schema(load_settings(DatabaseSettings).database_url)
    try:
        with open_content_transaction() as session:
            written_count = load_all_content(session, overwrite=overwrite)
    except ContentError as error:
        raise SystemExit(str(error)) from None
    typer.echo(f"Wrote {written_count} rows.")


@app.command()
def check_content() -> None:
    """Name the problems of the content in the database, and exit with 1 if there are any."""
    with open_content_transaction() as session:
        problems = find_content_problems(session, today=get_berlin_date(SystemClock().get_now()))
    if problems:
        raise SystemExit("\n".join(problems))
    typer.echo("The content has no problems.")


@app.command()
def export_openapi(output: Path = SERVER_DIRECTORY / "openapi.json") -> None:
    """Write the OpenAPI file, from which the app's API client is generated."""
    document = json.dumps(create_api().openapi(), indent=2, ensure_ascii=False)
    output.write_text(document + "\n", encoding="utf-8")


app.command("serve")(run_api)
app.command("worker")(run_worker)

for feature in FEATURES:
    for command in feature.commands:
        app.command()(command)
