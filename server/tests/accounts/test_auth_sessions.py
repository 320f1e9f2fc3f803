from concurrent.futures import ThreadPoolExecutor

import jwt
import pytest
from sqlmodel import select

from nahbei.accounts.models import AuthSession, RefreshToken


@pytest.fixture
def first_refresh_token(phone):
    return phone.sign_up().json()["refreshToken"]


@pytest.mark.parametrize(("minutes", "expected"), [(14, True), (15, False)])
def test_access_token_lasts_15_minutes(phone, clock, minutes, expected):
    phone.sign_up()

    clock.advance(minutes=minutes)

    assert phone.is_signed_in() is expected


def test_access_token_signed_with_another_key_is_refused(phone):
    claims = jwt.decode(phone.sign_up().json()["accessToken"], options={"verify_signature": False})

    phone.tokens["accessToken"] = jwt.encode(claims, jwt.Key.load("k" * 32, "HS256"), "HS256")

    assert not phone.is_signed_in()


def test_authentication_adds_one_query_to_that_of_the_route(phone, record_queries):
    phone.sign_up()

    with record_queries() as queries:
        phone.send("GET", "/me")

    assert len(queries) == 2


def test_lost_refresh_response_signs_nobody_out(phone, first_refresh_token, clock):
    clock.advance(hours=1)
    phone.refresh(first_refresh_token)

    phone.refresh(first_refresh_token)

    assert phone.refresh().status_code == 200
    assert phone.is_signed_in()


def test_parallel_refreshes_with_one_token_all_succeed(phone, first_refresh_token):
    with ThreadPoolExecutor(10) as pool:
        responses = list(pool.map(phone.refresh, [first_refresh_token] * 10))

    assert {response.status_code for response in responses} == {200}


def test_reuse_after_the_successor_was_used_ends_the_sign_in(phone, first_refresh_token):
    phone.refresh()
    phone.refresh()

    response = phone.refresh(first_refresh_token)

    assert response.status_code == 401
    assert not phone.is_signed_in()


def test_use_of_a_second_successor_ends_the_sign_in(phone, other_phone, first_refresh_token):
    other_phone.refresh(first_refresh_token)
    phone.refresh(first_refresh_token)
    phone.refresh()

    assert other_phone.refresh().status_code == 401
    assert not phone.is_signed_in()


def test_unknown_refresh_token_ends_no_sign_in(phone, first_refresh_token):
    assert phone.refresh("unknown").status_code == 401
    assert phone.is_signed_in()


def test_sign_in_ends_after_60_idle_days(phone, first_refresh_token, clock):
    clock.advance(days=60)

    assert phone.refresh().status_code == 401


def test_each_refresh_restarts_the_idle_timeout(
    phone, first_refresh_token, clock, run_scheduled_tasks
):
    for _ in range(3):
        clock.advance(days=59)
        run_scheduled_tasks()
        assert phone.refresh().status_code == 200


def test_idle_sign_ins_are_deleted(first_refresh_token, clock, run_scheduled_tasks, session):
    clock.advance(days=60)

    run_scheduled_tasks()

    assert session.exec(select(AuthSession)).all() == []
    assert session.exec(select(RefreshToken)).all() == []


def test_sign_out_ends_only_this_sign_in(phone, other_phone):
    phone.sign_up()
    other_phone.sign_in()

    phone.send("POST", "/auth/logout")

    assert (phone.is_signed_in(), phone.refresh().status_code) == (False, 401)
    assert other_phone.is_signed_in()
