"""The commands `nahbei import-postcodes` and `nahbei import-providers`."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated

import typer
from sqlmodel import Session

from nahbei.core.clock import SystemClock, get_berlin_date
from nahbei.core.commands import open_content_transaction
from nahbei.providers.importing.errors import ImportFileError
from nahbei.providers.importing.geonames import read_geonames_centroids
from nahbei.providers.importing.provider_file import read_provider_file
from nahbei.providers.importing.storage import retire_missing_providers, store_providers
from nahbei.providers.postcodes import list_centroids, read_packaged_centroids, replace_centroids


@contextmanager
def open_import_transaction() -> Iterator[Session]:
    try:
        with open_content_transaction() as session:
            yield session
    except ImportFileError as error:
        raise SystemExit(f"{error}\nNothing was changed.") from None


def import_postcodes(
    file: Annotated[
        Path | None, typer.Argument(exists=True, dir_okay=False, help="DE.txt from GeoNames.")
    ] = None,
) -> None:
    """Replace the postcode table with FILE, or with the packaged centroids."""
    with open_import_transaction() as session:
        centroids = read_geonames_centroids(file) if file else read_packaged_centroids()
        replace_centroids(session, centroids)
    typer.echo(f"Stored {len(centroids)} postcodes.")


def import_providers(
    file: Annotated[
        Path, typer.Argument(exists=True, dir_okay=False, help="CSV with one row per offer.")
    ],
    dry_run: Annotated[
        bool, typer.Option("--dry-run", help="Report what would change, and change nothing.")
    ] = False,
    retire_missing: Annotated[
        bool, typer.Option("--retire-missing", help="Also retire providers that FILE lacks.")
    ] = False,
) -> None:
    """Create and update providers and their offers from FILE. An error changes nothing."""
    with open_import_transaction() as session:
        centroids = list_centroids(session)
        if not centroids:
            raise ImportFileError(["The postcode table is empty. Run: nahbei import-postcodes"])
        typer.echo(f"Checking {file.name}", err=True)
        today = get_berlin_date(SystemClock().get_now())
        records = read_provider_file(file, centroids=centroids, today=today)

        def report_progress(stored_count: int) -> None:
            typer.echo(f"Processed {stored_count} of {len(records)} providers", err=True)

        outcomes = store_providers(session, records, report_progress=report_progress)
        outcomes["retired"] = retire_missing_providers(session, records) if retire_missing else 0
        if dry_run:
            session.rollback()
    typer.echo(
        f"Providers: {outcomes['created']} created, {outcomes['updated']} updated, "
        f"{outcomes['unchanged']} unchanged, {outcomes['retired']} retired."
    )
    if dry_run:
        typer.echo("Dry run: nothing was changed.")
