import json
import re
import signal
import subprocess
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import httpx2
import pytest
from websockets.sync.client import connect

CONNECTION_COUNT = 200


def test_code_from_the_workers_mail_verifies_the_address(deployment, sign_up, smtp_server):
    deployment.start_worker()
    client = deployment.start_api(worker_count=2)

    sign_up(client)
    deployment.wait_until(lambda: smtp_server.messages)

    code = re.search(r"\d{8}", smtp_server.messages[0].get_content()).group()
    assert client.post("/me/email/verify", json={"code": code}).json()["emailVerifiedAt"]


def test_wake_message_is_json_without_arguments(deployment, sign_up, redis):
    sign_up(deployment.start_api())

    [key] = redis.scan_iter(f"arq:job:{deployment.environment['REDIS_KEY_PREFIX']}*")

    message = json.loads(redis.get(key))
    assert (message["f"], message["a"], message["k"]) == ("run_jobs", [], {})


def test_sign_up_and_its_mail_work_without_redis(deployment, sign_up, smtp_server, refusing_port):
    deployment.environment["REDIS_URL"] = f"redis://127.0.0.1:{refusing_port}"
    sign_up(deployment.start_api())

    worker = deployment.start_worker()
    deployment.wait_until(lambda: smtp_server.messages)

    assert (len(smtp_server.messages), worker.poll()) == (1, None)


def test_live_event_crosses_processes(deployment, sign_up):
    writing_client, listening_client = deployment.start_api(), deployment.start_api()
    access_token = sign_up(writing_client)
    profile_id = str(uuid4())

    with connect(f"ws://127.0.0.1:{listening_client.base_url.port}/live", proxy=None) as websocket:
        websocket.send(json.dumps({"accessToken": access_token}))
        websocket.recv(timeout=30)
        writing_client.post("/profiles", json={"id": profile_id, "displayName": "Oma"})

        assert json.loads(websocket.recv(timeout=30))["id"] == profile_id


def test_rate_limit_is_shared_between_processes(deployment):
    clients = [deployment.start_api(), deployment.start_api()]
    body = {"email": "nobody@example.org", "installationId": str(uuid4())}

    responses = [client.post("/auth/reset", json=body) for client in clients * 3]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


def test_200_concurrent_connections_get_no_error(deployment, sign_up):
    client = deployment.start_api(worker_count=2)
    sign_up(client)
    parallel_client = httpx2.Client(
        base_url=client.base_url,
        headers=client.headers,
        timeout=client.timeout,
        limits=httpx2.Limits(max_connections=CONNECTION_COUNT, max_keepalive_connections=0),
        trust_env=False,
    )

    with parallel_client, ThreadPoolExecutor(CONNECTION_COUNT) as pool:
        responses = list(pool.map(parallel_client.get, ["/profiles"] * CONNECTION_COUNT * 2))

    assert {response.status_code for response in responses} == {200}


def test_api_exits_on_an_invalid_setting(deployment):
    deployment.environment["SECRET_KEY"] = "short"

    assert deployment.start_command("serve").wait(timeout=60) == 1


@pytest.mark.parametrize("command", ["serve", "worker"])
def test_process_refuses_a_database_that_is_not_migrated(deployment, empty_database_url, command):
    deployment.environment["DATABASE_URL"] = empty_database_url

    process = deployment.start_command(command, stderr=subprocess.PIPE, text=True)

    assert process.communicate(timeout=60)[1].endswith("Run: nahbei migrate\n")


def test_worker_started_in_the_background_stops_on_sigterm(deployment, redis):
    def ignore_sigint():
        """As a shell does for a command that ends with `&`."""
        signal.signal(signal.SIGINT, signal.SIG_IGN)

    worker = deployment.start_command("worker", preexec_fn=ignore_sigint)
    deployment.wait_until(lambda: redis.keys(f"*{deployment.environment['REDIS_KEY_PREFIX']}*"))

    worker.terminate()

    assert worker.wait(timeout=30) == 0
