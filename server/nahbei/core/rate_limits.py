"""Rate limits. They delay a caller until the window ends and never lock an account."""

import hashlib
import logging
import math
import time

from limits import RateLimitItem, parse
from limits.errors import StorageError
from limits.storage import MemoryStorage, Storage
from limits.strategies import FixedWindowRateLimiter

from nahbei.core.errors import RateLimitedError

logger = logging.getLogger(__name__)


class RateLimiter:
    """Counts in `storage`, and in this process while `storage` is unreachable."""

    def __init__(self, storage: Storage) -> None:
        self._shared_counter = FixedWindowRateLimiter(storage)
        self._local_counter = FixedWindowRateLimiter(MemoryStorage())

    def enforce(self, limit: str, *, action: str, subject: object) -> None:
        """Count one `action` by `subject`, and raise above `limit`, such as "5 per hour"."""
        item, key = parse(limit), _create_key(action, subject)
        try:
            _count_attempt(self._shared_counter, item, key)
        except StorageError:
            logger.warning("The rate limit storage is unreachable; counting in this process")
            _count_attempt(self._local_counter, item, key)

    def reset(self, limit: str, *, action: str, subject: object) -> None:
        """Forget the attempts that `enforce` counted with the same arguments."""
        item, key = parse(limit), _create_key(action, subject)
        try:
            self._shared_counter.clear(item, key)
        except StorageError:
            self._local_counter.clear(item, key)


def _create_key(action: str, subject: object) -> str:
    # The hash keeps e-mail and IP addresses out of Redis.
    return f"{action}:{hashlib.sha256(str(subject).encode()).hexdigest()}"


def _count_attempt(counter: FixedWindowRateLimiter, item: RateLimitItem, key: str) -> None:
    if not counter.hit(item, key):
        reset_time = counter.get_window_stats(item, key).reset_time
        raise RateLimitedError(max(1, math.ceil(reset_time - time.time())))
