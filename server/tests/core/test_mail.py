from unittest.mock import patch

from nahbei.core.schemas import Language
from nahbei.core.settings import SERVER_DIRECTORY


def request_reset(client, user):
    client.post("/auth/reset", json={"email": user.email, "installationId": str(user.id)})


def test_mail_is_delivered_once_after_an_smtp_outage(client, owner, run_jobs, mailbox, clock):
    request_reset(client, owner)
    with patch.object(mailbox, "send", side_effect=ConnectionError):
        run_jobs()

    for _ in range(2):
        clock.advance(minutes=10)
        run_jobs()

    assert [message.to for message in mailbox.messages] == [owner.email]


def test_mail_is_signed_with_the_operators_details(client, owner, run_jobs, mailbox, settings):
    request_reset(client, owner)

    run_jobs()

    assert settings.operator.name in mailbox.messages[0].text


def test_every_mail_to_users_exists_in_english():
    # Providers and the organisation's staff are always mailed in German.
    staff_patterns = ("provider_portal/templates/*", "withdrawal_declaration.*")
    german_paths = [
        path
        for path in SERVER_DIRECTORY.glob(f"nahbei/*/templates/*.{Language.GERMAN}.txt")
        if not any(path.match(pattern) for pattern in staff_patterns)
    ]
    english_paths = [path.with_name(path.name.replace(".de.", ".en.")) for path in german_paths]

    assert german_paths
    assert [path for path in english_paths if not path.exists()] == []
