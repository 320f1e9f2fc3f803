from dataclasses import dataclass, field

from limits.storage import MemoryStorage
from sqlalchemy import Engine

from dev.clock import AdjustableClock
from dev.fakes import FakePushSender, InMemoryMailbox
from dev.job_runner import InProcessJobRunner
from nahbei.core.adapters import Adapters
from nahbei.core.event_bus import InProcessEventBus
from nahbei.core.rate_limits import RateLimiter
from tests.fakes.payment_gateway import FakePaymentGateway


@dataclass(frozen=True)
class StandIns:
    """The stand-ins that the routes under /dev inspect and control."""

    clock: AdjustableClock = field(default_factory=AdjustableClock)
    mailbox: InMemoryMailbox = field(default_factory=InMemoryMailbox)
    push_sender: FakePushSender = field(default_factory=FakePushSender)
    job_runner: InProcessJobRunner = field(default_factory=InProcessJobRunner)

    def create_adapters(self, engine: Engine) -> Adapters:
        return Adapters(
            engine=engine,
            clock=self.clock,
            mail_sender=self.mailbox,
            job_notifier=self.job_runner,
            event_bus=InProcessEventBus(),
            rate_limiter=RateLimiter(MemoryStorage()),
            push_sender=self.push_sender,
            payment_gateway=FakePaymentGateway(),
        )
