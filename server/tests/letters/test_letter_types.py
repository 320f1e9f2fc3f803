import shutil

import pytest

from nahbei.core.content import ContentError
from nahbei.letters.content import LETTERS_DIRECTORY, check_letter_types, read_definitions
from nahbei.letters.models import LetterType


@pytest.fixture
def edit_objection(session):
    def edit(**changes):
        row = session.get_one(LetterType, "objection")
        row.definition = {**row.definition, **changes}
        session.commit()

    return edit


def test_types_are_public_without_their_templates(client):
    letter_types = client.get("/letter-types").json()

    assert letter_types[0]["code"] == "initial_application"
    assert "body" not in letter_types[0]


def test_shipped_types_pass_the_check(session, clock):
    assert check_letter_types(session, clock.get_today()) == []


def test_check_reports_a_mistyped_name(edit_objection, session, clock):
    edit_objection(subject="Widerspruch vom {{ noticeDate }}")

    assert check_letter_types(session, clock.get_today()) == [
        "letter_type 'objection': unknown name 'noticeDate'"
    ]


def test_malformed_row_leaves_the_other_types_available(edit_objection, client):
    edit_objection(steps="none")

    codes = [letter_type["code"] for letter_type in client.get("/letter-types").json()]

    assert "objection" not in codes
    assert "objection_reasons" in codes


def test_unknown_shared_step_names_its_file(tmp_path):
    directory = shutil.copytree(LETTERS_DIRECTORY, tmp_path / "letters")
    path = directory / "types" / "objection.yaml"
    path.write_text(path.read_text().replace("steps: [notice]", "steps: [notic]"))

    with pytest.raises(ContentError, match=r"objection\.yaml.*'notic'"):
        read_definitions(directory)
