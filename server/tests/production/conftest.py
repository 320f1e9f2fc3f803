"""The production entries as real processes, on MySQL, Redis and an SMTP server on loopback."""

import os
import subprocess
import sys
import time
from contextlib import suppress
from pathlib import Path
from uuid import uuid4

import httpx2
import pytest
from redis import Redis

from dev.settings import DevDatabaseSettings

TIMEOUT_SECONDS = 60
EXECUTABLE_PATH = Path(sys.executable).with_name("nahbei")


class RedisSettings(DevDatabaseSettings):
    redis_url: str = "redis://127.0.0.1:6379"


class Deployment:
    def __init__(self, environment, find_free_port):
        self.environment = environment
        self.find_free_port = find_free_port
        self.processes = []

    def start_command(self, *arguments, **options):
        command = [EXECUTABLE_PATH, *arguments]
        environment = os.environ | self.environment
        self.processes.append(subprocess.Popen(command, env=environment, **options))
        return self.processes[-1]

    def start_worker(self):
        return self.start_command("worker")

    def start_api(self, worker_count=1):
        """Start uvicorn and return a client for it once it is healthy."""
        port = self.find_free_port()
        self.start_command("serve", f"--port={port}", f"--workers={worker_count}")
        client = httpx2.Client(
            base_url=f"http://127.0.0.1:{port}", timeout=TIMEOUT_SECONDS, trust_env=False
        )
        self.wait_until(lambda: client.get("/health").is_success)
        return client

    def wait_until(self, predicate):
        deadline = time.monotonic() + TIMEOUT_SECONDS
        while time.monotonic() < deadline:
            with suppress(httpx2.TransportError):
                if predicate():
                    return
            time.sleep(0.1)
        pytest.fail(f"The condition was not met within {TIMEOUT_SECONDS} seconds")

    def stop(self):
        for process in self.processes:
            process.terminate()
        for process in self.processes:
            process.wait(TIMEOUT_SECONDS)


@pytest.fixture
def redis():
    with Redis.from_url(RedisSettings().redis_url) as redis:
        redis.ping()
        yield redis


@pytest.fixture
def deployment(production_environment, engine, redis, smtp_server, find_free_port):
    addresses = {
        "DATABASE_URL": engine.url.render_as_string(hide_password=False),
        "REDIS_URL": RedisSettings().redis_url,
        "SMTP__PORT": str(smtp_server.port),
    }
    deployment = Deployment(production_environment | addresses, find_free_port)
    yield deployment
    deployment.stop()
    for key in redis.scan_iter(f"*{production_environment['REDIS_KEY_PREFIX']}*"):
        redis.delete(key)


@pytest.fixture
def sign_up():
    """Signs `client` up and in, and returns the access token."""

    def sign_up_client(client):
        body = {
            "email": "anna@example.org",
            "password": "a long password",
            "displayName": "Anna",
            "language": "en",
            "privacyConsent": True,
            "healthConsent": True,
            "consentVersion": "2027-01",
            "installationId": str(uuid4()),
            "deviceName": "Phone",
        }
        response = client.post("/auth/signup", json=body).raise_for_status()
        access_token = response.json()["accessToken"]
        client.headers["Authorization"] = f"Bearer {access_token}"
        return access_token

    return sign_up_client
