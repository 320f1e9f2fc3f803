import logging
import time
from collections.abc import Callable

from redis import RedisError

logger = logging.getLogger(__name__)

REDIS_ERRORS = (RedisError, OSError)
PAUSE_SECONDS = 5


class RedisCircuitBreaker:
    """Skips optional calls after a failure, so that not every request waits for a timeout."""

    def __init__(self, get_seconds: Callable[[], float] = time.monotonic) -> None:
        self._get_seconds = get_seconds
        self._resume_time = get_seconds()

    def call(self, operation: Callable[[], object]) -> None:
        if self._get_seconds() < self._resume_time:
            return
        try:
            operation()
        except REDIS_ERRORS:
            self._resume_time = self._get_seconds() + PAUSE_SECONDS
            logger.warning("Redis is unreachable; skipping it for %d seconds", PAUSE_SECONDS)
