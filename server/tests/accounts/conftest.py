import re
from uuid import uuid4

import pytest

from dev.factories import PASSWORD


class Phone:
    """One installation of the app, calling the API as the app does."""

    def __init__(self, client):
        self.client = client
        self.device = {"installationId": str(uuid4()), "deviceName": "Pixel 9"}
        self.tokens = None

    def post_credentials(self, path, body):
        response = self.client.post(path, json=self.device | body)
        if response.is_success and response.content:
            self.tokens = response.json()
        return response

    def sign_up(self, **fields):
        body = {
            "email": "anna@example.org",
            "password": PASSWORD,
            "displayName": "Anna",
            "language": "de",
            "privacyConsent": True,
            "healthConsent": False,
            "consentVersion": "2027-01",
        }
        return self.post_credentials("/auth/signup", body | fields)

    def sign_in(self, email="anna@example.org", password=PASSWORD):
        return self.post_credentials("/auth/login", {"email": email, "password": password})

    def refresh(self, refresh_token=None):
        body = {"refreshToken": refresh_token or self.tokens["refreshToken"]}
        return self.post_credentials("/auth/refresh", body)

    def request_reset(self, email="anna@example.org"):
        return self.post_credentials("/auth/reset", {"email": email})

    def confirm_reset(self, code, email="anna@example.org", password="a new password"):
        body = {"email": email, "code": code, "password": password}
        return self.post_credentials("/auth/reset/confirm", body)

    def send(self, method, path, body=None):
        headers = {"Authorization": f"Bearer {self.tokens['accessToken']}"}
        return self.client.request(method, path, json=body, headers=headers)

    def is_signed_in(self):
        return self.send("GET", "/me").status_code == 200


@pytest.fixture
def phone(client):
    return Phone(client)


@pytest.fixture
def other_phone(client):
    return Phone(client)


@pytest.fixture
def read_code(run_jobs, mailbox):
    """Delivers the queued mail and returns the code in the newest one."""

    def read():
        run_jobs()
        return re.search(r"\b\d{8}\b", mailbox.messages[-1].text).group()

    return read
