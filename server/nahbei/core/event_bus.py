"""Delivery of live events to the WebSocket connections of a user."""

import threading
from collections import defaultdict
from collections.abc import Callable, Iterator
from contextlib import AbstractContextManager, contextmanager
from typing import Protocol
from uuid import UUID

from pydantic import BaseModel


class LiveEvent(BaseModel):
    """Says that the resource `id` of the kind `topic` changed. It carries no content."""

    user_ids: list[UUID]
    topic: str
    id: UUID


EventListener = Callable[[LiveEvent], None]


class EventBus(Protocol):
    def publish(self, event: LiveEvent) -> None:
        """Deliver `event` to the listeners of its users, in every API process."""

    def subscribe(self, user_id: UUID, listener: EventListener) -> AbstractContextManager[None]:
        """Call `listener`, from any thread, for each event of `user_id` during the block."""


class InProcessEventBus:
    """Reaches the listeners of this process only."""

    def __init__(self) -> None:
        self._listeners: defaultdict[UUID, set[EventListener]] = defaultdict(set)
        self._lock = threading.Lock()

    def publish(self, event: LiveEvent) -> None:
        with self._lock:
            for user_id in event.user_ids:
                for listener in self._listeners.get(user_id, ()):
                    listener(event)

    @contextmanager
    def subscribe(self, user_id: UUID, listener: EventListener) -> Iterator[None]:
        with self._lock:
            self._listeners[user_id].add(listener)
        try:
            yield
        finally:
            with self._lock:
                self._listeners[user_id].discard(listener)
                if not self._listeners[user_id]:
                    del self._listeners[user_id]
