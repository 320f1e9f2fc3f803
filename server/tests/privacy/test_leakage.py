"""Writes a marker into the encrypted fields, then looks for it wherever it must not be."""

import logging
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlmodel import SQLModel, select, update

from dev.letter_examples import get_example_values
from nahbei.assessments.models import Assessment
from nahbei.core.columns import EncryptedText
from nahbei.core.jobs import enqueue_job, run_due_jobs
from nahbei.features import JOB_HANDLERS
from nahbei.privacy.key_rotation import list_encrypted_columns
from nahbei.production.logs import RedactingFormatter
from nahbei.profiles import service as profiles

MARKER = "Zwetschgenkuchen"


def dump_database(engine):
    with engine.connect() as connection:
        return repr(
            [
                connection.exec_driver_sql(f"SELECT * FROM `{name}`").all()
                for name in SQLModel.metadata.tables
            ]
        )


@pytest.fixture
def marked_client(app, demo_users, demo_ids, create_client, session):
    """Anna's client, after every encrypted text, a letter and an estimate got the marker."""
    client = TestClient(app, raise_server_exceptions=False)
    client.auth = create_client(demo_users["Anna"]).auth
    for column in list_encrypted_columns():
        if isinstance(column.type, EncryptedText):
            session.exec(update(column.table).where(column.is_not(None)).values({column: MARKER}))
    estimate = session.exec(select(Assessment).filter_by(id=demo_ids["estimate_id"])).one()
    estimate.content = estimate.content | {"notes": {"4.4": MARKER}}
    session.commit()
    values = get_example_values("assessment_report_request") | {"insuredName": MARKER}
    client.put(
        f"/profiles/{demo_ids['profile_id']}/letters/{uuid4()}",
        json={"letterType": "assessment_report_request", "values": values},
    ).raise_for_status()
    return client


def test_marker_reaches_the_export_and_nothing_else(
    marked_client,
    demo_ids,
    delete_account,
    context,
    session,
    clock,
    mailbox,
    push_sender,
    engine,
    caplog,
    monkeypatch,
):
    caplog.set_level(logging.WARNING)
    caplog.handler.setFormatter(RedactingFormatter())
    path = f"/profiles/{demo_ids['profile_id']}"

    def fail_with_marker(*arguments, **options):
        raise ValueError(MARKER)

    export = marked_client.post("/me/export")
    invalid = marked_client.patch(path, json={"displayName": MARKER * 9, "postcode": MARKER})
    with monkeypatch.context() as patch:
        patch.setattr(profiles, "update_profile", fail_with_marker)
        crashed = marked_client.patch(path, json={"displayName": MARKER})
    marked_client.post("/me/export/mail")
    delete_account(marked_client)
    dump = dump_database(engine)
    enqueue_job(session, kind="failing", payload={"text": MARKER}, now=clock.get_now())
    session.commit()
    run_due_jobs(context, JOB_HANDLERS | {"failing": fail_with_marker})

    assert MARKER in export.text
    assert (invalid.status_code, crashed.status_code) == (422, 500)
    outputs = {
        "422": invalid.text,
        "500": crashed.text,
        "dump": dump,
        "log": caplog.text,
        "mail": mailbox.messages,
        "push": push_sender.messages,
    }
    assert all(outputs.values())
    assert [name for name, output in outputs.items() if MARKER in str(output)] == []
