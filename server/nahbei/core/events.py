"""Publishes live events from inside a transaction."""

from collections.abc import Iterable
from uuid import UUID

from sqlmodel import Session

from nahbei.core.database import run_after_commit
from nahbei.core.event_bus import LiveEvent


def publish_event(
    session: Session, *, user_ids: Iterable[UUID], topic: str, resource_id: UUID
) -> None:
    """Tell the phones of `user_ids` that `resource_id` changed, once `session` has committed."""
    event = LiveEvent(user_ids=list(user_ids), topic=topic, id=resource_id)
    run_after_commit(session, lambda adapters: adapters.event_bus.publish(event))
