import logging
from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from flask import Flask
from flask.testing import FlaskClient
from sqlalchemy import func, select

from lotmark.accounts.models import EmailCode, Session
from lotmark.extensions import db
from lotmark.rate_limits import RateLimitWindow
from lotmark.scheduler import create_scheduler
from tests.accounts.requests import get_refusal, request_code, sign_in
from tests.factories import PASSWORD, create_account


def test_migrations_match_the_models(app: Flask) -> None:
    with app.app_context():
        assert compare_metadata(MigrationContext.configure(db.session.connection()), db.metadata) == []


def test_unknown_route_has_the_error_shape(client: FlaskClient) -> None:
    response = client.get("/unknown")

    assert (get_refusal(response), set(response.get_json())) == ((404, "not_found"), {"code", "message"})


def test_malformed_json_has_the_error_shape(client: FlaskClient) -> None:
    response = client.post("/auth/login", data="{", content_type="application/json")

    assert get_refusal(response) == (400, "invalid_request")


def test_oversized_body_is_refused(app: Flask, client: FlaskClient) -> None:
    app.config["MAX_CONTENT_LENGTH"] = 100

    assert get_refusal(sign_in(client, "inspector@example.com", "x" * 100)) == (413, "request_too_large")


def test_sign_in_response_is_not_cacheable(app: Flask, client: FlaskClient) -> None:
    assert sign_in(client, create_account(app).email, route="takeover").headers["Cache-Control"] == "no-store"


def test_no_origin_is_allowed_by_default(client: FlaskClient) -> None:
    assert "Access-Control-Allow-Origin" not in client.get("/health", headers={"Origin": "https://example.com"}).headers


def test_log_holds_no_token_password_or_address(
    app: Flask, client: FlaskClient, caplog: pytest.LogCaptureFixture
) -> None:
    account = create_account(app)
    caplog.set_level(logging.INFO)

    token = sign_in(client, account.email, route="takeover").get_json()["token"]
    client.get("/account", headers={"Authorization": f"Bearer {token}"})
    client.get("/s/secret-share-token")

    assert "POST /auth/takeover 200" in caplog.text
    assert [secret for secret in (token, PASSWORD, account.email, "secret-share-token") if secret in caplog.text] == []


def test_unhandled_exception_is_logged_without_the_url_and_hidden_from_the_client(
    app: Flask, client: FlaskClient, caplog: pytest.LogCaptureFixture, monkeypatch: pytest.MonkeyPatch
) -> None:
    def raise_error(**_: str) -> None:
        raise RuntimeError("internal detail")

    share_path = "/s/secret-share-token"
    endpoint, _ = app.url_map.bind("localhost").match(share_path)
    monkeypatch.setitem(app.view_functions, endpoint, raise_error)
    app.config["PROPAGATE_EXCEPTIONS"] = False

    response = client.get(share_path)

    assert get_refusal(response) == (500, "server_error")
    assert "internal detail" in caplog.text
    assert "internal detail" not in response.text
    assert "secret-share-token" not in caplog.text


@pytest.mark.parametrize(("day_count", "expected_row_counts"), [(0, [1, 1, 2]), (181, [0, 0, 0])])
def test_scheduled_jobs_delete_only_expired_rows(
    app: Flask, client: FlaskClient, day_count: int, expected_row_counts: list[int]
) -> None:
    create_account(app)
    request_code(client, "signup")

    with time_machine.travel(datetime.now(UTC) + timedelta(days=day_count)):
        for job in create_scheduler(app).get_jobs():
            job.func(*job.args)

    with app.app_context():
        models = (Session, EmailCode, RateLimitWindow)
        row_counts = [db.session.scalar(select(func.count()).select_from(model)) for model in models]
    assert row_counts == expected_row_counts
