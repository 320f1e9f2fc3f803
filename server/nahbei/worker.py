"""The production entry of the background worker: `nahbei worker`."""

import asyncio
import json
import logging
import signal
from contextlib import suppress
from datetime import UTC
from typing import Any

from arq import Worker, cron, func
from sqlalchemy.exc import SQLAlchemyError

from nahbei.core.adapters import AppContext
from nahbei.core.commands import load_settings, verify_schema
from nahbei.core.jobs import run_due_jobs, run_scheduled_tasks
from nahbei.features import JOB_HANDLERS, SCHEDULED_TASKS
from nahbei.production.adapters import AdapterFactory, create_production_adapters
from nahbei.production.circuit_breaker import REDIS_ERRORS
from nahbei.production.job_queue import RUN_JOBS_FUNCTION, ArqJobQueue, serialize_message
from nahbei.production.logs import configure_logging
from nahbei.production.settings import ProductionSettings

logger = logging.getLogger(__name__)

POLL_INTERVAL_SECONDS = 10
MAX_CONCURRENT_RUNNERS = 4

ArqContext = dict[Any, Any]


def run_worker() -> None:
    """Run jobs and scheduled tasks until the process is stopped."""
    work_until_stopped(create_production_adapters)


def work_until_stopped(create_adapters: AdapterFactory) -> None:
    configure_logging()
    settings = load_settings(ProductionSettings)
    context = AppContext(settings, create_adapters(settings))
    verify_schema(settings.database_url)
    # Before it returns, asyncio waits for the threads of the running jobs.
    asyncio.run(_work_until_signal(context, ArqJobQueue(settings)))


async def _work_until_signal(context: AppContext, queue: ArqJobQueue) -> None:
    stop_event = asyncio.Event()
    for stop_signal in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(stop_signal, stop_event.set)
    arq_context = {"app_context": context}
    async with asyncio.TaskGroup() as task_group:
        tasks = [
            task_group.create_task(_poll_jobs(arq_context)),
            task_group.create_task(_run_arq_worker(queue, arq_context)),
        ]
        await stop_event.wait()
        for task in tasks:
            task.cancel()


async def _poll_jobs(arq_context: ArqContext) -> None:
    """Not an arq cron job, because arq waits without limit for a Redis that does not answer."""
    while True:
        await _run_jobs(arq_context)
        await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def _run_arq_worker(queue: ArqJobQueue, arq_context: ArqContext) -> None:
    while True:
        worker = _create_arq_worker(queue, arq_context)
        try:
            await worker.async_run()
        except REDIS_ERRORS:
            logger.warning("Redis is unreachable; polling the job table until it is back")
        finally:
            with suppress(*REDIS_ERRORS):
                await worker.close()
        await _run_tasks(arq_context)
        await asyncio.sleep(POLL_INTERVAL_SECONDS)


def _create_arq_worker(queue: ArqJobQueue, arq_context: ArqContext) -> Worker:
    return Worker(
        functions=[func(_run_jobs, name=RUN_JOBS_FUNCTION)],
        cron_jobs=[cron(_run_tasks, name=f"{queue.name}:tasks", second=0)],
        queue_name=queue.name,
        redis_settings=queue.redis_settings,
        ctx=arq_context,
        job_serializer=serialize_message,
        job_deserializer=json.loads,
        keep_result=0,
        max_jobs=MAX_CONCURRENT_RUNNERS,
        timezone=UTC,
        handle_signals=False,
    )


async def _run_jobs(ctx: ArqContext, *args: object, **kwargs: object) -> None:
    try:
        await asyncio.to_thread(run_due_jobs, ctx["app_context"], JOB_HANDLERS)
    except SQLAlchemyError:
        logger.exception("The job runner cannot use the database")


async def _run_tasks(ctx: ArqContext, *args: object, **kwargs: object) -> None:
    await asyncio.to_thread(run_scheduled_tasks, ctx["app_context"], SCHEDULED_TASKS)
