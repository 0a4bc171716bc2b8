"""The in-memory fake of `npm run dev:fake`, run as a process."""

import subprocess
import sys
from collections.abc import Iterator
from pathlib import Path
from typing import Any

import pytest
import requests

START_SCRIPT_PATH = Path(__file__).parents[2] / "dev" / "server" / "start_server.py"


@pytest.fixture(scope="module")
def base_url() -> Iterator[str]:
    command = [sys.executable, START_SCRIPT_PATH, "--in-memory", "--host", "127.0.0.1", "--port", "0"]
    with subprocess.Popen(command, stdout=subprocess.PIPE, text=True) as process:
        assert process.stdout is not None
        yield process.stdout.readline().split()[-1].replace("localhost", "127.0.0.1")
        process.terminate()
        assert process.wait() == 0


def set_faults(base_url: str, **switches: Any) -> None:
    requests.put(f"{base_url}/dev/faults", json=switches).raise_for_status()


def test_seeded_pro_login_works(base_url: str) -> None:
    set_faults(base_url)
    credentials = {"email": "pro@example.com", "password": "lotmark-dev", "deviceId": "phone-1"}

    assert requests.post(f"{base_url}/auth/login", json=credentials).json()["user"]["plan"] == "pro"


def test_refuse_switch_applies_only_under_its_path_prefix(base_url: str) -> None:
    set_faults(base_url, refuseStatus=503, pathPrefix="/account")

    assert [requests.get(base_url + path).status_code for path in ("/account", "/health")] == [503, 200]


def test_delay_switch_holds_the_response(base_url: str) -> None:
    set_faults(base_url, delayMs=60_000)

    with pytest.raises(requests.ReadTimeout):
        requests.get(f"{base_url}/health", timeout=(10, 0.2))


@pytest.mark.parametrize(("drop", "is_mail_sent"), [("request", False), ("response", True)])
def test_drop_switch_breaks_the_connection_before_or_after_the_route(
    base_url: str, drop: str, is_mail_sent: bool
) -> None:
    email = f"{drop}@example.com"
    set_faults(base_url, drop=drop)

    with pytest.raises(requests.ConnectionError):
        requests.post(f"{base_url}/auth/signup", json={"email": email, "uiLanguage": "en"})

    assert requests.get(f"{base_url}/dev/mail", params={"to": email}).ok == is_mail_sent
