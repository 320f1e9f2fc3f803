import asyncio
import logging
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate

import aiosmtplib
from email_validator import validate_email

from nahbei.core.adapters import MailMessage
from nahbei.production.settings import LOOPBACK_HOSTS, SmtpSettings

logger = logging.getLogger(__name__)

IMPLICIT_TLS_PORT = 465
TIMEOUT_SECONDS = 30
# RFC 5321: the mailbox does not exist, is not local, or its name is not allowed.
UNKNOWN_RECIPIENT_CODES = {550, 551, 553}


class SmtpMailSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    def send(self, message: MailMessage) -> None:
        try:
            asyncio.run(self._deliver(message))
        except aiosmtplib.SMTPRecipientsRefused as error:
            if any(refusal.code not in UNKNOWN_RECIPIENT_CODES for refusal in error.recipients):
                raise
            logger.warning("Dropped mail %s: the SMTP server refused its recipient", message.id)

    async def _deliver(self, message: MailMessage) -> None:
        settings = self._settings
        has_implicit_tls = settings.port == IMPLICIT_TLS_PORT
        await aiosmtplib.send(
            self._build_email(message),
            hostname=settings.host,
            port=settings.port,
            username=settings.username,
            password=settings.password.get_secret_value() if settings.password else None,
            use_tls=has_implicit_tls,
            # By default aiosmtplib sends in plaintext when the server offers no STARTTLS.
            start_tls=not has_implicit_tls and settings.host not in LOOPBACK_HOSTS,
            timeout=TIMEOUT_SECONDS,
        )

    def _build_email(self, message: MailMessage) -> EmailMessage:
        sender = Address("Nahbei", addr_spec=self._settings.sender)
        recipient = validate_email(message.to, check_deliverability=False)
        email = EmailMessage()
        email["From"] = sender
        # Few servers accept non-ASCII addresses, but all accept the IDNA form of a domain.
        email["To"] = recipient.ascii_email or message.to
        email["Subject"] = message.subject
        email["Date"] = formatdate(usegmt=True)
        # A stable id lets a mailbox discard the copy from a repeated job.
        email["Message-ID"] = f"<{message.id}@{sender.domain}>"
        email["Auto-Submitted"] = "auto-generated"
        email.set_content(message.text, cte="quoted-printable")
        return email
