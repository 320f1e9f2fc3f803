import logging
import threading
import time
from contextlib import AbstractContextManager
from uuid import UUID

from redis import Redis, RedisError

from nahbei.core.event_bus import EventListener, InProcessEventBus, LiveEvent
from nahbei.production.circuit_breaker import RedisCircuitBreaker

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
POLL_TIMEOUT_SECONDS = 10


class RedisEventBus:
    """Publishes to one Redis channel, from which each API process serves its own listeners."""

    def __init__(self, redis: Redis, *, channel: str) -> None:
        self._redis = redis
        self._channel = channel
        self._breaker = RedisCircuitBreaker()
        self._local_bus = InProcessEventBus()
        threading.Thread(target=self._relay_forever, name="event-relay", daemon=True).start()

    def publish(self, event: LiveEvent) -> None:
        self._breaker.call(lambda: self._redis.publish(self._channel, event.model_dump_json()))

    def subscribe(self, user_id: UUID, listener: EventListener) -> AbstractContextManager[None]:
        return self._local_bus.subscribe(user_id, listener)

    def _relay_forever(self) -> None:
        while True:
            try:
                self._relay_until_disconnected()
            except RedisError:
                logger.warning("Redis is unreachable; live events pause until it is back")
                time.sleep(RECONNECT_DELAY_SECONDS)

    def _relay_until_disconnected(self) -> None:
        with self._redis.pubsub(ignore_subscribe_messages=True) as subscription:
            subscription.subscribe(self._channel)
            while True:
                if message := subscription.get_message(timeout=POLL_TIMEOUT_SECONDS):
                    self._local_bus.publish(LiveEvent.model_validate_json(message["data"]))
