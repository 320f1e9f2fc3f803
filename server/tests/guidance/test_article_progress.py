from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from nahbei.guidance.content import load_articles


@pytest.fixture
def article_id(get_article):
    return get_article("washing").id


def set_step(client, article_id, step_id, *, is_done=True):
    return client.put(f"/article-progress/{article_id}/steps/{step_id}", json={"isDone": is_done})


def set_bookmark(client, article_id, *, bookmarked=True):
    return client.put(f"/article-progress/{article_id}/bookmark", json={"bookmarked": bookmarked})


def get_progress(client):
    (progress,) = client.get("/article-progress").json()
    return progress


def test_repeated_tick_is_stored_once(owner_client, article_id):
    set_step(owner_client, article_id, 2)
    set_step(owner_client, article_id, 2)

    assert get_progress(owner_client)["stepsDone"] == [2]


def test_untick_keeps_the_other_steps(owner_client, article_id):
    set_step(owner_client, article_id, 1)
    set_step(owner_client, article_id, 2)

    set_step(owner_client, article_id, 1, is_done=False)

    assert get_progress(owner_client)["stepsDone"] == [2]


def test_parallel_ticks_are_all_kept(owner_client, article_id):
    step_ids = [1, 2, 3, 4, 5]

    with ThreadPoolExecutor(len(step_ids)) as executor:
        list(executor.map(lambda step_id: set_step(owner_client, article_id, step_id), step_ids))

    assert get_progress(owner_client)["stepsDone"] == step_ids


def test_bookmark_keeps_the_ticks(owner_client, article_id):
    set_step(owner_client, article_id, 2)

    set_bookmark(owner_client, article_id)

    progress = get_progress(owner_client)
    assert (progress["bookmarked"], progress["stepsDone"]) == (True, [2])


def test_progress_is_hidden_from_circle_members(owner_client, editor_client, article_id):
    set_step(owner_client, article_id, 2)

    assert editor_client.get("/article-progress").json() == []


def test_progress_needs_a_sign_in(client):
    assert client.get("/article-progress").status_code == 401


def test_tick_on_unknown_article_is_refused(owner_client):
    assert set_step(owner_client, uuid4(), 1).json()["code"] == "not_found"


def test_overwriting_the_content_keeps_progress(owner_client, article_id, session):
    set_step(owner_client, article_id, 2)

    load_articles(session, overwrite=True)
    session.commit()

    progress = get_progress(owner_client)
    assert (progress["articleId"], progress["stepsDone"]) == (str(article_id), [2])
