"""Stand-ins for the production adapters, shared by the development server and the tests."""

from dataclasses import dataclass, field
from uuid import UUID

from nahbei.core.adapters import MailMessage


@dataclass
class InMemoryMailbox:
    messages: list[MailMessage] = field(default_factory=list)

    def send(self, message: MailMessage) -> None:
        self.messages.append(message)


@dataclass(frozen=True)
class PushMessage:
    user_id: UUID
    title: str
    body: str


@dataclass
class FakePushSender:
    """Records what a push service would deliver."""

    messages: list[PushMessage] = field(default_factory=list)
    user_ids_by_token: dict[str, UUID] = field(default_factory=dict)

    def register(self, user_id: UUID, token: str) -> None:
        self.user_ids_by_token[token] = user_id

    def unregister(self, token: str) -> None:
        self.user_ids_by_token.pop(token, None)

    def send(self, user_id: UUID, title: str, body: str) -> None:
        self.messages.append(PushMessage(user_id, title, body))
