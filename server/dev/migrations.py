"""Alembic commands on a temporary database: `python -m dev.migrations --help`."""

import typer
from alembic import command
from alembic.util import CommandError

from dev.database import open_temporary_database
from nahbei.core.migrations import open_alembic_config

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@app.command()
def check() -> None:
    """Fail if the models differ from the schema that the migrations build."""
    with open_temporary_database() as engine, open_alembic_config(engine) as config:
        try:
            command.check(config)
        except CommandError as error:
            raise SystemExit(str(error)) from None


@app.command()
def generate(revision: str) -> None:
    """Write the migration REVISION, such as "letters", for what the models have changed."""
    with open_temporary_database() as engine, open_alembic_config(engine) as config:
        message = revision.replace("_", " ").capitalize()
        command.revision(config, message=message, rev_id=revision, autogenerate=True)


if __name__ == "__main__":
    app()
