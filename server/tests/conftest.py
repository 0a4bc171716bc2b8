"""Fixtures on a PostgreSQL database that the migrations build once per run."""

import os
import uuid
from collections.abc import Iterator
from pathlib import Path

import psycopg
import pytest
from flask import Flask
from flask.testing import FlaskClient
from flask_migrate import upgrade
from hypothesis import settings
from sqlalchemy import make_url

from lotmark.app import create_app
from lotmark.extensions import db
from tests.phone import Phone, Report

DEFAULT_DATABASE_URL = "postgresql://postgres@127.0.0.1:5432/lotmark"

settings.register_profile("seeded", derandomize=True, deadline=None)
settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url() -> Iterator[str]:
    """A new database on the server of DATABASE_URL, dropped after the run."""
    server_url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)).set(drivername="postgresql")
    database_name = f"lotmark_test_{uuid.uuid4().hex}"
    maintenance_url = server_url.set(database="postgres").render_as_string(hide_password=False)
    with psycopg.connect(maintenance_url, autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {database_name} ENCODING 'UTF8' TEMPLATE template0")
        yield server_url.set(database=database_name).render_as_string(hide_password=False)
        connection.execute(f"DROP DATABASE {database_name} WITH (FORCE)")


@pytest.fixture(scope="session")
def migrated_app(database_url: str) -> Flask:
    app = create_app({"TESTING": True, "SECRET_KEY": "test-secret-key-" * 4, "DATABASE_URL": database_url})
    with app.app_context():
        upgrade()
    return app


@pytest.fixture
def app(migrated_app: Flask, tmp_path: Path) -> Iterator[Flask]:
    """The application with empty tables. Changes to its config last for one test."""
    original_config = dict(migrated_app.config)
    migrated_app.config["MEDIA_DIRECTORY"] = str(tmp_path / "media")
    yield migrated_app
    migrated_app.config.update(original_config)
    with migrated_app.app_context():
        for table in reversed(db.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()


@pytest.fixture
def client(app: Flask) -> FlaskClient:
    return app.test_client()


@pytest.fixture
def leader(app: Flask) -> Phone:
    return Phone(app, is_pro=True)


@pytest.fixture
def report(leader: Phone) -> Report:
    return leader.create_report()


@pytest.fixture
def member(app: Flask, leader: Phone, report: Report) -> Phone:
    """A free account in the active group of `report`."""
    phone = Phone(app)
    phone.join_group(leader.start_group(report.id))
    return phone
