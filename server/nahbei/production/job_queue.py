"""The arq queue. It carries no data: the jobs themselves are rows in MySQL."""

import asyncio
import json
from dataclasses import replace
from typing import Any

from arq import create_pool
from arq.connections import RedisSettings

from nahbei.production.circuit_breaker import RedisCircuitBreaker
from nahbei.production.settings import ProductionSettings

RUN_JOBS_FUNCTION = "run_jobs"


def serialize_message(message: dict[str, Any]) -> bytes:
    """Replaces arq's default, pickle, which would run whatever code is written to Redis."""
    return json.dumps(message, default=repr).encode()


class ArqJobQueue:
    def __init__(self, settings: ProductionSettings) -> None:
        self.name = f"{settings.redis_key_prefix}:jobs"
        self.redis_settings = replace(RedisSettings.from_dsn(settings.redis_url), conn_retries=0)
        self._breaker = RedisCircuitBreaker()

    def notify(self) -> None:
        self._breaker.call(lambda: asyncio.run(self._enqueue_wake_message()))

    async def _enqueue_wake_message(self) -> None:
        # arq limits only the time to connect, not the wait for a Redis that does not answer.
        async with asyncio.timeout(self.redis_settings.conn_timeout):
            redis = await create_pool(self.redis_settings, job_serializer=serialize_message)
            try:
                # With a fixed id, a burst of notifications queues one message.
                await redis.enqueue_job(
                    RUN_JOBS_FUNCTION, _job_id=f"{self.name}:wake", _queue_name=self.name
                )
            finally:
                await redis.aclose(close_connection_pool=True)
