"""Runs jobs and scheduled tasks in the API process, in place of arq and Redis."""

import logging
import threading
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy.exc import SQLAlchemyError

from nahbei.core.adapters import AppContext
from nahbei.core.jobs import run_due_jobs, run_scheduled_tasks
from nahbei.features import JOB_HANDLERS, SCHEDULED_TASKS

logger = logging.getLogger(__name__)

POLL_INTERVAL_SECONDS = 10


class InProcessJobRunner:
    def __init__(self) -> None:
        self._wake_signal = threading.Event()
        self._is_stopped = False
        self._lock = threading.Lock()

    def notify(self) -> None:
        self._wake_signal.set()

    def run_once(self, context: AppContext) -> None:
        """Run the scheduled tasks and every due job, and return when all have finished."""
        with self._lock:
            run_scheduled_tasks(context, SCHEDULED_TASKS)
            run_due_jobs(context, JOB_HANDLERS)

    @contextmanager
    def run_in_background(self, context: AppContext) -> Iterator[None]:
        thread = threading.Thread(target=self._run_until_stopped, args=[context], daemon=True)
        thread.start()
        try:
            yield
        finally:
            self._is_stopped = True
            self.notify()
            thread.join()

    def _run_until_stopped(self, context: AppContext) -> None:
        while not self._is_stopped:
            self._wake_signal.clear()
            try:
                self.run_once(context)
            except SQLAlchemyError:
                logger.exception("The job runner cannot use the database")
            if not self._is_stopped:
                self._wake_signal.wait(POLL_INTERVAL_SECONDS)
