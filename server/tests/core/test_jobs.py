from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from unittest.mock import Mock

import pytest
from sqlmodel import select

from nahbei.core.database import open_transaction
from nahbei.core.jobs import (
    LEASE_DURATION,
    MAX_RETRY_DELAY,
    Job,
    enqueue_job,
    run_due_jobs,
    run_scheduled_tasks,
)


@pytest.fixture
def enqueue(adapters, clock):
    def enqueue_test_job(payload=None, **options):
        with open_transaction(adapters) as session:
            enqueue_job(session, kind="test", payload=payload or {}, now=clock.get_now(), **options)

    return enqueue_test_job


@pytest.fixture
def handler():
    return Mock()


@pytest.fixture
def run(context, handler):
    return lambda: run_due_jobs(context, {"test": handler})


def test_finished_job_is_deleted(enqueue, run, handler, session):
    enqueue({"index": 1})

    run()

    assert handler.call_args.args[2] == {"index": 1}
    assert session.exec(select(Job)).all() == []


def test_runner_is_notified_only_after_the_commit(adapters, clock):
    with open_transaction(adapters) as session:
        enqueue_job(session, kind="test", payload={}, now=clock.get_now())
        assert adapters.job_notifier.notification_count == 0

    assert adapters.job_notifier.notification_count == 1


def test_job_waits_until_it_is_due(enqueue, run, handler, clock):
    enqueue(run_at=clock.get_now() + timedelta(days=1))
    run()
    assert handler.call_count == 0

    clock.advance(days=1)
    run()

    assert handler.call_count == 1


def test_failed_job_does_not_block_the_next(enqueue, run, handler):
    handler.side_effect = [ConnectionError, None]
    enqueue()
    enqueue()

    run()

    assert handler.call_count == 2


def test_retry_delay_doubles_up_to_the_maximum(enqueue, run, handler, clock, session):
    handler.side_effect = ConnectionError
    enqueue()
    delays = []

    for _ in range(9):
        run()
        run_at = session.exec(select(Job.run_at)).one()
        delays.append(run_at - clock.get_now())
        clock.set_now(run_at)

    assert [delay.total_seconds() for delay in delays[:3]] == [30, 60, 120]
    assert delays[-1] == MAX_RETRY_DELAY


def test_job_of_a_killed_worker_runs_again_after_its_lease(enqueue, run, handler, clock):
    handler.side_effect = [SystemExit, None]
    enqueue()
    with pytest.raises(SystemExit):
        run()
    run()
    assert handler.call_count == 1

    clock.set_now(clock.get_now() + LEASE_DURATION)
    run()

    assert handler.call_count == 2


def test_job_that_outlasts_its_lease_is_not_claimed_again(enqueue, run, handler, clock):
    def start_second_runner(*arguments):
        handler.side_effect = None
        clock.set_now(clock.get_now() + LEASE_DURATION)
        run()

    handler.side_effect = start_second_runner
    enqueue()

    run()

    assert handler.call_count == 1


def test_parallel_runners_run_each_job_once(enqueue, run, handler):
    for index in range(20):
        enqueue({"index": index})

    with ThreadPoolExecutor(4) as pool:
        list(pool.map(lambda _: run(), range(4)))

    assert sorted(call.args[2]["index"] for call in handler.call_args_list) == list(range(20))


def test_failed_scheduled_task_does_not_stop_the_next(context, handler):
    run_scheduled_tasks(context, [Mock(side_effect=ValueError, __name__="failing_task"), handler])

    assert handler.call_count == 1


@pytest.mark.parametrize(("retry_period", "expected_count"), [(timedelta(days=7), 0), (None, 1)])
def test_failing_job_is_dropped_only_after_its_retry_period(
    enqueue, run, handler, clock, session, retry_period, expected_count
):
    handler.side_effect = ConnectionError
    enqueue(retry_period=retry_period)
    clock.advance(days=7)

    run()

    assert len(session.exec(select(Job)).all()) == expected_count
