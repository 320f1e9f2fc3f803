from unittest.mock import Mock

import pytest
from limits.errors import StorageError
from limits.storage import MemoryStorage

from nahbei.core.errors import RateLimitedError
from nahbei.core.rate_limits import RateLimiter


def test_limit_holds_while_the_shared_storage_is_unreachable():
    storage = MemoryStorage()
    storage.incr = Mock(side_effect=StorageError(ConnectionError()))
    rate_limiter = RateLimiter(storage)
    rate_limiter.enforce("1 per hour", action="test", subject="anna")

    with pytest.raises(RateLimitedError):
        rate_limiter.enforce("1 per hour", action="test", subject="anna")


def test_storage_keys_do_not_hold_the_subject():
    storage = MemoryStorage()

    RateLimiter(storage).enforce("1 per hour", action="test", subject="anna@example.org")

    [key] = storage.storage
    assert "anna" not in key
