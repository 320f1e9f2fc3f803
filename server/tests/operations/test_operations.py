from dataclasses import replace
from datetime import timedelta

from nahbei.core.engine import create_database_engine
from nahbei.core.jobs import enqueue_job


def test_health_counts_due_jobs_but_not_future_ones(client, session, clock):
    now = clock.get_now()
    for run_at in (now, now + timedelta(days=14)):
        enqueue_job(session, kind="test", payload={}, now=now, run_at=run_at)
    session.commit()

    assert client.get("/health").json() == {
        "isDatabaseReachable": True,
        "jobBacklog": {"jobCount": 1, "oldestCreatedAt": "2027-01-10T09:00:00Z"},
    }


def test_health_reports_an_unreachable_database(app, client, context, engine):
    missing_engine = create_database_engine(engine.url.set(database="nahbei_missing"))
    app.state.context = replace(context, adapters=replace(context.adapters, engine=missing_engine))

    response = client.get("/health")

    assert (response.status_code, response.json()["isDatabaseReachable"]) == (503, False)


def test_operator_details_are_public(client, settings):
    assert client.get("/operator").json()["privacyEmail"] == settings.operator.privacy_email
