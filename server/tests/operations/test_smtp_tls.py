"""SMTP with TLS and a login, against a server on loopback that the sender treats as remote."""

import ssl
from datetime import UTC, datetime, timedelta
from ipaddress import ip_address

import aiosmtplib
import pytest
from aiosmtpd.smtp import AuthResult
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from nahbei.core.adapters import MailMessage
from nahbei.production import smtp
from nahbei.production.settings import SmtpSettings

MESSAGE = MailMessage(id="abc", to="anna@example.org", subject="Grüße", text="Schön.\n")
HOST = "127.0.0.1"
USERNAME, PASSWORD = "nahbei", "a long password"


def write_certificate(path, *, address):
    """Write a self-signed certificate for the IP address `address`, followed by its key."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=Test SMTP server")
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), x509.random_serial_number())
        .not_valid_before(now - timedelta(hours=1))
        .not_valid_after(now + timedelta(hours=1))
        .add_extension(x509.SubjectAlternativeName([x509.IPAddress(ip_address(address))]), False)
        .sign(key, hashes.SHA256())
    )
    encoding = serialization.Encoding.PEM
    key_format = serialization.PrivateFormat.PKCS8
    path.write_bytes(
        certificate.public_bytes(encoding)
        + key.private_bytes(encoding, key_format, serialization.NoEncryption())
    )


def check_login(server, session, envelope, mechanism, login):
    return AuthResult(success=login == (USERNAME.encode(), PASSWORD.encode()), handled=False)


@pytest.fixture(params=["starttls", "implicit"])
def start_tls_server(request, start_smtp_server, tmp_path, monkeypatch):
    def start(*, certificate_address=HOST, is_trusted=True):
        certificate_path = tmp_path / "certificate.pem"
        write_certificate(certificate_path, address=certificate_address)
        tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
        tls_context.load_cert_chain(certificate_path)
        if is_trusted:
            monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
        monkeypatch.setattr(smtp, "LOOPBACK_HOSTS", set())

        if request.param == "starttls":
            return start_smtp_server(
                tls_context=tls_context, require_starttls=True, authenticator=check_login
            )
        # aiosmtpd does not count implicit TLS as TLS when it decides whether to offer a login.
        server = start_smtp_server(
            ssl_context=tls_context, auth_require_tls=False, authenticator=check_login
        )
        monkeypatch.setattr(smtp, "IMPLICIT_TLS_PORT", server.port)
        return server

    return start


def send_message(server, *, password=PASSWORD):
    settings = SmtpSettings(
        host=HOST, port=server.port, username=USERNAME, password=password, sender="post@example.org"
    )
    smtp.SmtpMailSender(settings).send(MESSAGE)


def test_mail_arrives_after_the_login(start_tls_server):
    server = start_tls_server()

    send_message(server)

    assert [message["Subject"] for message in server.messages] == ["Grüße"]


def test_wrong_password_is_raised_for_a_retry(start_tls_server):
    with pytest.raises(aiosmtplib.SMTPAuthenticationError):
        send_message(start_tls_server(), password="another password")


@pytest.mark.parametrize("options", [{"is_trusted": False}, {"certificate_address": "127.0.0.2"}])
def test_server_with_an_invalid_certificate_receives_nothing(start_tls_server, options):
    server = start_tls_server(**options)

    with pytest.raises(OSError, match="CERTIFICATE_VERIFY_FAILED"):
        send_message(server)

    assert server.messages == []
