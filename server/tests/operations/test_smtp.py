import aiosmtplib
import pytest

from nahbei.core.adapters import MailMessage
from nahbei.production import smtp
from nahbei.production.settings import SmtpSettings

MESSAGE = MailMessage(id="abc", to="anna@müller.example.org", subject="Grüße", text="Schön.\n")


@pytest.fixture
def sender(smtp_server):
    settings = SmtpSettings(host="127.0.0.1", port=smtp_server.port, sender="post@example.org")
    return smtp.SmtpMailSender(settings)


def test_mail_arrives_with_its_umlauts(sender, smtp_server):
    sender.send(MESSAGE)

    [message] = smtp_server.messages
    assert (message["Subject"], message.get_content().strip()) == ("Grüße", "Schön.")
    assert message["To"] == "anna@xn--mller-kva.example.org"


def test_remote_server_without_tls_receives_nothing(sender, smtp_server, monkeypatch):
    monkeypatch.setattr(smtp, "LOOPBACK_HOSTS", set())

    with pytest.raises(aiosmtplib.SMTPException, match="STARTTLS"):
        sender.send(MESSAGE)

    assert smtp_server.messages == []


def test_mail_to_an_unknown_mailbox_is_dropped(sender, smtp_server, caplog):
    smtp_server.recipient_reply = "550 No such user"

    sender.send(MESSAGE)

    assert "Dropped mail abc" in caplog.text


def test_temporary_refusal_is_raised_for_a_retry(sender, smtp_server):
    smtp_server.recipient_reply = "450 Try again later"

    with pytest.raises(aiosmtplib.SMTPRecipientsRefused):
        sender.send(MESSAGE)
