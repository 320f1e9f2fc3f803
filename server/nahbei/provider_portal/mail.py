"""Mails a provider's staff about a booking. The mail holds no contact data."""

from uuid import UUID

from sqlmodel import Session, select

from nahbei.bookings.notifications import ProviderNotice
from nahbei.core.adapters import AppContext
from nahbei.core.formatting import format_phone
from nahbei.core.jobs import JobPayload
from nahbei.core.mail import enqueue_mail
from nahbei.core.schemas import Language
from nahbei.provider_portal.models import ProviderAccount
from nahbei.providers.models import Provider


def send_provider_notice(session: Session, context: AppContext, payload: JobPayload) -> None:
    provider = session.get_one(Provider, UUID(payload["provider_id"]))
    recipients = session.exec(
        select(ProviderAccount.email).where(ProviderAccount.provider_id == provider.id)
    ).all()
    template = "provider_portal/booking_notice"
    # Nobody could answer the request, so the organisation is asked to create an account.
    if not recipients and payload["notice"] == ProviderNotice.REQUESTED:
        recipients, template = [context.settings.operator.email], "provider_portal/missing_account"
    values = {
        **payload["values"],
        "notice": payload["notice"],
        "provider": provider,
        "provider_phone": format_phone(provider.phone),
        "url": context.settings.build_public_url(f"/provider/bookings/{payload['booking_id']}"),
    }
    now = context.adapters.clock.get_now()
    for recipient in recipients:
        enqueue_mail(
            session,
            to=recipient,
            template=template,
            language=Language.GERMAN,
            values=values,
            now=now,
        )
