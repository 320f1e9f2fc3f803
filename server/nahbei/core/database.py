"""Transactions: one per request, job or command. Services never commit."""

import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager

from sqlalchemy import Engine
from sqlmodel import Session

from nahbei.core.adapters import Adapters

logger = logging.getLogger(__name__)

AfterCommitCallback = Callable[[Adapters], None]


def create_session(engine: Engine) -> Session:
    return Session(engine, expire_on_commit=False)


def run_after_commit(session: Session, callback: AfterCommitCallback) -> None:
    """Call `callback` once `session` has committed. Work that must not be lost is a job."""
    session.info.setdefault("after_commit_callbacks", []).append(callback)


def has_pending_work(session: Session) -> bool:
    """Return whether `commit_session` has anything to do."""
    return session.in_transaction() or "after_commit_callbacks" in session.info


def commit_and_close(session: Session) -> None:
    with session:
        try:
            session.commit()
        except Exception:
            # Closing alone would return the connection to the pool with its transaction open.
            session.rollback()
            raise


def commit_session(session: Session, adapters: Adapters) -> None:
    """Commit and close `session`, then call the callbacks of `run_after_commit`."""
    commit_and_close(session)
    for callback in session.info.pop("after_commit_callbacks", ()):
        try:
            callback(adapters)
        except Exception:
            # The data is committed, so the caller must still get its success response.
            logger.exception("An after-commit callback failed")


@contextmanager
def open_transaction(adapters: Adapters) -> Iterator[Session]:
    """Yield a session that commits at the end of the block, or rolls back on an exception."""
    with create_session(adapters.engine) as session:
        yield session
        commit_session(session, adapters)
