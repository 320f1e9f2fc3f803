import pytest

from nahbei.core.content import ContentError, read_content_file
from nahbei.core.schemas import LocalizedText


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
