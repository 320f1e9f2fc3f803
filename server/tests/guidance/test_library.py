from collections import Counter
from datetime import timedelta

from nahbei.guidance.models import ArticleCategory


def list_slugs(client):
    return [article["slug"] for article in client.get("/articles").json()]


def test_every_category_has_seven_or_more_articles(client):
    counts = Counter(article["category"] for article in client.get("/articles").json())

    assert min(counts[category] for category in ArticleCategory) >= 7


def test_article_without_publication_time_is_hidden(client, edit_article):
    edit_article("washing", published_at=None)

    assert "washing" not in list_slugs(client)


def test_scheduled_article_appears_at_its_publication_time(client, edit_article, clock):
    edit_article("washing", published_at=clock.get_now() + timedelta(hours=1))
    assert "washing" not in list_slugs(client)

    clock.advance(hours=1)

    assert "washing" in list_slugs(client)


def test_malformed_article_does_not_hide_the_others(client, edit_article):
    other_slugs = [slug for slug in list_slugs(client) if slug != "washing"]

    edit_article("washing", steps=[{"text": "no n"}])

    assert list_slugs(client) == other_slugs


def test_articles_take_one_query(client, record_queries):
    with record_queries() as queries:
        client.get("/articles")

    assert len(queries) == 1


def test_help_lines_are_public_and_start_with_the_doctor(client):
    assert client.get("/help-lines").json()[0]["phoneNumber"] == "116 117"


def test_glossary_is_public(client):
    terms = {term["code"]: term for term in client.get("/glossary-terms").json()}

    assert terms["decision_notice"]["term"]["de"] == "Bescheid"
