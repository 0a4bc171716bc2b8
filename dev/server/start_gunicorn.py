"""Runs gunicorn with its production configuration on a temporary database, until standard input closes.

Prints one JSON line with the server's address, its process id and signed-in accounts.
"""

import argparse
import json
import os
import secrets
import socket
import subprocess
import sys

from flask_migrate import upgrade

from dev_accounts import PASSWORD, create_user
from dev_database import open_temporary_storage
from lotmark.accounts.sessions import start_session
from lotmark.app import MIGRATIONS_DIRECTORY, create_app


def create_accounts(settings: dict[str, str], account_count: int) -> list[dict[str, str]]:
    with create_app(settings).app_context():
        upgrade()
        users = [create_user("pro") for _ in range(account_count)]
        return [
            {"id": user.id, "email": user.email, "password": PASSWORD, "token": start_session(user, user.id)}
            for user in users
        ]


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--account-count", type=int, required=True)
    account_count = parser.parse_args().account_count

    with open_temporary_storage() as storage_settings, socket.create_server(("127.0.0.1", 0)) as listener:
        # gunicorn sets this too, but a client can connect before it has started.
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        settings = {**storage_settings, "SECRET_KEY": secrets.token_hex(32)}
        accounts = create_accounts(settings, account_count)
        with subprocess.Popen(
            [sys.executable, "-m", "gunicorn", "--bind", f"fd://{listener.fileno()}", "--graceful-timeout", "1"],
            cwd=MIGRATIONS_DIRECTORY.parent,
            env={**os.environ, **settings},
            pass_fds=[listener.fileno()],
        ) as gunicorn:
            url = f"http://127.0.0.1:{listener.getsockname()[1]}"
            print(json.dumps({"url": url, "pid": gunicorn.pid, "accounts": accounts}), flush=True)
            sys.stdin.read()
            gunicorn.terminate()


if __name__ == "__main__":
    main()
