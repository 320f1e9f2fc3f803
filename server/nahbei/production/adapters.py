"""The one place where an operator passes in a push service or a payment gateway."""

from collections.abc import Callable

from limits.storage import RedisStorage
from redis import Redis

from nahbei.core.adapters import Adapters
from nahbei.core.clock import SystemClock
from nahbei.core.engine import create_database_engine, enable_encryption
from nahbei.core.rate_limits import RateLimiter
from nahbei.production.job_queue import ArqJobQueue
from nahbei.production.redis_events import RedisEventBus
from nahbei.production.settings import ProductionSettings
from nahbei.production.smtp import SmtpMailSender

REDIS_TIMEOUT_SECONDS = 1
REDIS_HEALTH_CHECK_SECONDS = 30

AdapterFactory = Callable[[ProductionSettings], Adapters]


def create_production_adapters(settings: ProductionSettings) -> Adapters:
    redis = Redis.from_url(
        settings.redis_url,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        health_check_interval=REDIS_HEALTH_CHECK_SECONDS,
    )
    rate_limit_storage = RedisStorage(
        settings.redis_url,
        connection_pool=redis.connection_pool,
        key_prefix=f"{settings.redis_key_prefix}:limits",
        wrap_exceptions=True,
    )
    engine = create_database_engine(
        settings.database_url, timeout_seconds=settings.database_timeout_seconds
    )
    return Adapters(
        engine=enable_encryption(engine, settings),
        clock=SystemClock(),
        mail_sender=SmtpMailSender(settings.smtp),
        job_notifier=ArqJobQueue(settings),
        event_bus=RedisEventBus(redis, channel=f"{settings.redis_key_prefix}:events"),
        rate_limiter=RateLimiter(rate_limit_storage),
        push_sender=None,
        payment_gateway=None,
    )
