import pytest
from sqlalchemy import text


@pytest.mark.parametrize(
    ("path", "statement"),
    [
        ("/articles", "UPDATE article SET category = 'Papierkram' LIMIT 1"),
        ("/help-lines", "UPDATE help_line SET `group` = 'Notruf' LIMIT 1"),
    ],
)
def test_list_leaves_out_only_the_row_with_an_unknown_choice(client, session, path, statement):
    row_count = len(client.get(path).json())

    session.exec(text(statement))
    session.commit()

    assert len(client.get(path).json()) == row_count - 1
