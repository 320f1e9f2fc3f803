from datetime import date

import pytest
from sqlmodel import select
from typer.testing import CliRunner

from nahbei.cli import app
from nahbei.core.settings import SERVER_DIRECTORY
from nahbei.providers.models import Offer, Provider
from nahbei.providers.postcodes import list_centroids

# The command reads the system clock, and refuses a report from the future.
SAMPLE = (SERVER_DIRECTORY / "samples" / "providers.csv").read_text("utf-8").replace("2027", "2025")
GEONAMES_LINE = "DE\t{}\tOrt\tSachsen\tSN\t\t00\tKreis\t14713\t{}\t{}\t4\n"


@pytest.fixture
def run_command(engine, tmp_path):
    def run(command, text=None, *options):
        path = tmp_path / "input"
        path.write_text(text or "", encoding="utf-8")
        environment = {"DATABASE_URL": engine.url.render_as_string(hide_password=False)}
        file_arguments = [] if text is None else [str(path)]
        return CliRunner().invoke(app, [command, *file_arguments, *options], env=environment)

    return run


@pytest.fixture
def import_providers(run_command, centroids):
    return lambda text, *options: run_command("import-providers", text, *options)


def get_row(session, model, **filters):
    session.expire_all()
    return session.exec(select(model).filter_by(**filters)).one()


def remove_lines(text, marker):
    return "".join(line for line in text.splitlines(keepends=True) if marker not in line)


def test_imported_providers_are_found(import_providers, owner_client):
    result = import_providers(SAMPLE)

    items = owner_client.get("/providers", params={"postcode": "04109"}).json()["items"]
    assert "Processed 3 of 3 providers" in result.output
    assert [(item["name"], len(item["offers"])) for item in items] == [
        ("Alltagshilfe Müller", 1),
        ("Tagespflege Beispielgarten", 2),
    ]


def test_repeated_import_changes_nothing(import_providers):
    import_providers(SAMPLE)

    assert "0 created, 0 updated, 3 unchanged" in import_providers(SAMPLE).output


def test_changed_offer_keeps_its_id(import_providers, session):
    import_providers(SAMPLE)
    offer_id = get_row(session, Offer, price_cents=9750).id

    result = import_providers(SAMPLE.replace("97,50", "99"))

    assert "1 updated, 2 unchanged" in result.output
    assert get_row(session, Offer, price_cents=9900).id == offer_id


def test_offer_missing_from_the_file_is_retired(import_providers, session):
    import_providers(SAMPLE)

    import_providers(remove_lines(SAMPLE, "Schnuppertag"))

    assert not get_row(session, Offer, title="Schnuppertag").is_active


@pytest.mark.parametrize(("options", "is_active"), [([], True), (["--retire-missing"], False)])
def test_missing_provider_is_retired_only_on_request(import_providers, session, options, is_active):
    import_providers(SAMPLE)

    import_providers(remove_lines(SAMPLE, "D-001"), *options)

    assert get_row(session, Provider, external_id="D-001").is_active == is_active


def test_newer_availability_report_is_kept(import_providers, session):
    import_providers(SAMPLE)
    report = {"availability": "waiting_list", "availability_reported_on": date(2025, 1, 9)}
    get_row(session, Provider, external_id="L-001").sqlmodel_update(report)
    session.commit()

    import_providers(SAMPLE)

    assert get_row(session, Provider, external_id="L-001").availability == "waiting_list"


def test_dry_run_reports_and_stores_nothing(import_providers, session):
    result = import_providers(SAMPLE, "--dry-run")

    assert "3 created" in result.output
    assert session.exec(select(Provider)).all() == []


def test_error_in_the_last_row_stores_nothing(import_providers, session):
    result = import_providers(SAMPLE.replace("1190,00", "teuer"))

    assert result.exit_code == 1
    assert 'Row 5, column "Preis"' in result.output
    assert session.exec(select(Provider)).all() == []


def test_empty_postcode_table_names_the_fix(run_command):
    assert "nahbei import-postcodes" in run_command("import-providers", SAMPLE).output


def test_packaged_postcodes_are_loaded(run_command, session):
    run_command("import-postcodes")

    assert list_centroids(session)["04109"] == pytest.approx((51.34, 12.37), abs=0.01)


def test_geonames_localities_of_one_postcode_are_averaged(run_command, session):
    text = GEONAMES_LINE.format("01945", 51, 13) + GEONAMES_LINE.format("01945", 52, 14)

    run_command("import-postcodes", text)

    assert list_centroids(session) == {"01945": (51.5, 13.5)}


def test_malformed_geonames_file_keeps_the_table(run_command, session, centroids):
    result = run_command("import-postcodes", GEONAMES_LINE.format("01945", "", 13))

    assert "Line 1" in result.output
    assert "04109" in list_centroids(session)
