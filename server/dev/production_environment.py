"""Settings and ports for running the production entries on loopback."""

import base64
import json
import secrets
import socket


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def create_production_environment() -> dict[str, str]:
    """Return a complete set of production settings. The caller replaces the addresses it uses."""
    return {
        "DATABASE_URL": "mysql://nahbei:secret@127.0.0.1/nahbei",
        "REDIS_URL": "redis://127.0.0.1",
        "REDIS_KEY_PREFIX": f"nahbei-test-{secrets.token_hex(6)}",
        "PUBLIC_URL": "https://api.nahbei.test",
        "SECRET_KEY": secrets.token_urlsafe(32),
        "ENCRYPTION_KEYS": json.dumps({"1": base64.b64encode(secrets.token_bytes(32)).decode()}),
        "SMTP__HOST": "127.0.0.1",
        "SMTP__SENDER": "post@example.org",
        "OPERATOR__NAME": "Nahbei e. V.",
        "OPERATOR__STREET": "Lindenweg 1",
        "OPERATOR__POSTCODE": "04109",
        "OPERATOR__CITY": "Leipzig",
        "OPERATOR__REPRESENTED_BY": "Der Vorstand",
        "OPERATOR__REGISTER_ENTRY": "VR 1",
        "OPERATOR__EMAIL": "kontakt@nahbei.test",
        "OPERATOR__PHONE": "+49 30 23125 000",
        "OPERATOR__PRIVACY_EMAIL": "datenschutz@nahbei.test",
        "OPERATOR__SUPERVISORY_AUTHORITY": "Die Landesbeauftragte",
    }
