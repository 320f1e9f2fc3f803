from unittest.mock import Mock

import pytest

from nahbei.production.circuit_breaker import PAUSE_SECONDS, RedisCircuitBreaker


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(1, 1), (PAUSE_SECONDS, 2)])
def test_calls_are_skipped_only_during_the_pause_after_a_failure(elapsed_seconds, expected_count):
    get_seconds, operation = Mock(return_value=0), Mock(side_effect=TimeoutError)
    breaker = RedisCircuitBreaker(get_seconds)
    breaker.call(operation)

    get_seconds.return_value = elapsed_seconds
    breaker.call(operation)

    assert operation.call_count == expected_count
