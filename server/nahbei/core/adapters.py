"""Everything that differs between production, development and tests."""

from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from sqlalchemy import Engine

from nahbei.core.clock import Clock
from nahbei.core.event_bus import EventBus
from nahbei.core.payment_gateway import PaymentGateway
from nahbei.core.rate_limits import RateLimiter
from nahbei.core.settings import Settings


@dataclass(frozen=True)
class MailMessage:
    """A plain-text mail. `id` is the same in every delivery attempt."""

    id: str
    to: str
    subject: str
    text: str


class MailSender(Protocol):
    def send(self, message: MailMessage) -> None:
        """Deliver `message`, or raise so that its job is retried."""


class PushSender(Protocol):
    def register(self, user_id: UUID, token: str) -> None:
        """Address the messages for `user_id` also to the device `token`."""

    def unregister(self, token: str) -> None:
        """Stop sending to the device `token`."""

    def send(self, user_id: UUID, title: str, body: str) -> None:
        """Send a notification to every registered device of `user_id`."""


class JobNotifier(Protocol):
    def notify(self) -> None:
        """Wake the job runner. A lost call only delays the jobs until the next poll."""


@dataclass(frozen=True, kw_only=True)
class Adapters:
    engine: Engine
    clock: Clock
    mail_sender: MailSender
    job_notifier: JobNotifier
    event_bus: EventBus
    rate_limiter: RateLimiter
    push_sender: PushSender | None = None
    payment_gateway: PaymentGateway | None = None


@dataclass(frozen=True)
class AppContext:
    """What a request handler, job handler or command may use besides its session."""

    settings: Settings
    adapters: Adapters
