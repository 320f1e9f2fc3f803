from datetime import date

import pytest

from nahbei.core.content import ContentError, read_content_file, store_content_rows
from nahbei.core.schemas import LocalizedText
from nahbei.features import load_all_content
from nahbei.legal_parameters.models import LegalParameter


@pytest.mark.parametrize(
    ("file_name", "text"),
    [("text.yaml", "de: Hallo\nen: Hello"), ("text.json", '{"de": "Hallo", "en": "Hello"}')],
)
def test_read_content_file_parses_yaml_and_json(tmp_path, file_name, text):
    (tmp_path / file_name).write_text(text)

    content = read_content_file(tmp_path / file_name, LocalizedText)

    assert content == LocalizedText(de="Hallo", en="Hello")


@pytest.mark.parametrize(
    ("text", "expected_cause"),
    [("de: Hallo", "en"), ("de: a\nen: b\nfr: c", "fr"), ("de: [", "line 2")],
)
def test_malformed_content_names_the_file_and_the_cause(tmp_path, text, expected_cause):
    (tmp_path / "text.yaml").write_text(text)

    with pytest.raises(ContentError, match=rf"(?s)text\.yaml.*\b{expected_cause}\b"):
        read_content_file(tmp_path / "text.yaml", LocalizedText)


@pytest.fixture
def load_parameter(session):
    """Loads one parameter with `value`, as a release would, and returns the stored row."""
    day = date(2027, 1, 1)

    def load(value):
        row = LegalParameter(
            code="test_days", valid_from=day, value=value, legal_basis="§ 1", reviewed_on=day
        )
        store_content_rows(session, [row], key_fields=("code", "valid_from"), overwrite=False)
        return session.get(LegalParameter, ("test_days", day))

    return load


def test_release_updates_a_column_that_no_editor_has_changed(load_parameter):
    load_parameter(3).legal_basis = "§ 2"

    row = load_parameter(4)

    assert (row.value, row.legal_basis) == (4, "§ 2")


def test_column_that_both_have_changed_is_kept_and_named(load_parameter, caplog):
    load_parameter(3).value = 9

    row = load_parameter(4)

    assert row.value == 9
    assert "legal_parameter 'test_days/2027-01-01': kept the stored value" in caplog.text


def test_no_shipped_row_looks_edited_after_loading(session):
    assert load_all_content(session, overwrite=True) == 0
