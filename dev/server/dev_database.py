"""Where the development server keeps its data. Each context manager yields config overrides."""

import os
import tempfile
import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Any

import psycopg
from psycopg import sql
from sqlalchemy import URL, QueuePool, event, make_url

DEFAULT_DATABASE_URL = "postgresql://postgres@127.0.0.1:5432/lotmark"
MEDIA_ROOT_DIRECTORY = Path(__file__).parent / ".media"


@contextmanager
def open_persistent_storage() -> Iterator[dict[str, Any]]:
    database_url = _get_database_url()
    with _connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_url.database]).fetchone():
            _create_database(connection, database_url)
    yield _create_overrides(database_url, MEDIA_ROOT_DIRECTORY / str(database_url.database))


@contextmanager
def open_temporary_storage() -> Iterator[dict[str, Any]]:
    database_url = _get_database_url().set(database=f"lotmark_temporary_{uuid.uuid4().hex}")
    with _connect_to_server(database_url) as connection, tempfile.TemporaryDirectory() as media_directory:
        _create_database(connection, database_url)
        try:
            yield _create_overrides(database_url, Path(media_directory))
        finally:
            connection.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(_get_identifier(database_url)))


@contextmanager
def open_in_memory_storage() -> Iterator[dict[str, Any]]:
    event.listen(QueuePool, "connect", lambda connection, _: connection.execute("PRAGMA foreign_keys = ON"))
    with tempfile.TemporaryDirectory() as media_directory:
        yield {
            # Flask-SQLAlchemy gives "sqlite://" a StaticPool, which mixes the transactions of concurrent requests.
            "DATABASE_URL": "sqlite:///file:lotmark?mode=memory&uri=true",
            "SQLALCHEMY_ENGINE_OPTIONS": {"poolclass": QueuePool, "pool_size": 1, "max_overflow": 0},
            "MEDIA_DIRECTORY": media_directory,
        }


def _get_database_url() -> URL:
    return make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)).set(drivername="postgresql")


def _connect_to_server(database_url: URL) -> psycopg.Connection[Any]:
    try:
        maintenance_url = database_url.set(database="postgres").render_as_string(hide_password=False)
        return psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5)
    except psycopg.OperationalError:
        raise SystemExit(
            f"Cannot connect to PostgreSQL at {database_url}: start it, set DATABASE_URL, or use `npm run dev:fake`."
        ) from None


def _create_database(connection: psycopg.Connection[Any], database_url: URL) -> None:
    statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
    connection.execute(statement.format(_get_identifier(database_url)))


def _get_identifier(database_url: URL) -> sql.Identifier:
    return sql.Identifier(str(database_url.database))


def _create_overrides(database_url: URL, media_directory: Path) -> dict[str, Any]:
    return {"DATABASE_URL": database_url.render_as_string(hide_password=False), "MEDIA_DIRECTORY": str(media_directory)}
