"""Settings for development and tests. The keys are public, so they protect nothing."""

import base64

from pydantic import Field, SecretStr

from nahbei.core.commands import load_settings
from nahbei.core.settings import DatabaseSettings, Operator, Settings

DEMO_OPERATOR = Operator(
    name="Nahbei Beispielverein e. V.",
    street="Musterstraße 12",
    postcode="04109",
    city="Leipzig",
    represented_by="Erika Mustermann (Vorstand)",
    register_entry="Amtsgericht Leipzig, VR 0000",
    email="kontakt@example.org",
    phone="+49 30 23125 000",
    privacy_email="datenschutz@example.org",
    supervisory_authority="Sächsische Datenschutz- und Transparenzbeauftragte",
)


class DevDatabaseSettings(DatabaseSettings):
    database_url: str = Field(default="mysql://root@127.0.0.1:3306/nahbei_dev", repr=False)


def create_dev_settings(*, public_url: str = "http://localhost:8000") -> Settings:
    return Settings(
        database_url=load_settings(DevDatabaseSettings).database_url,
        public_url=public_url,
        secret_key=SecretStr("development-secret-key-not-for-production"),
        encryption_keys={1: base64.b64encode(b"development-encryption-key-00001")},
        encryption_key_id=1,
        operator=DEMO_OPERATOR,
        # End-to-end tests sign up many users from one address.
        sign_in_rate_limit_per_ip="10000 per minute",
    )
