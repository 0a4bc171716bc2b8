"""The seeded logins, and accounts that tests create."""

import json
from functools import cache
from pathlib import Path

from lotmark.accounts.models import User, create_id
from lotmark.accounts.passwords import hash_password
from lotmark.accounts.service import find_user_by_email
from lotmark.billing.service import grant_pro, revoke_pro
from lotmark.extensions import db

SEEDED_ACCOUNTS_BY_PLAN = json.loads((Path(__file__).parent / "accounts.json").read_text())
PASSWORD = SEEDED_ACCOUNTS_BY_PLAN["free"]["password"]
PRO_DAY_COUNT = 365

_hash_password_once = cache(hash_password)


def create_user(plan: str, email: str | None = None, user_id: str | None = None, password: str = PASSWORD) -> User:
    user_id = user_id or create_id()
    email = email or f"qc-{user_id[:8]}@example.com"
    user = User(id=user_id, email=email, password_hash=_hash_password_once(password))
    db.session.add(user)
    db.session.flush()
    set_plan(user, plan)
    return user


def set_plan(user: User, plan: str) -> None:
    if plan == "pro":
        grant_pro(user, PRO_DAY_COUNT)
    else:
        revoke_pro(user)


def seed_users() -> None:
    for plan, account in SEEDED_ACCOUNTS_BY_PLAN.items():
        if find_user_by_email(account["email"]) is None:
            create_user(plan, account["email"], account["id"], account["password"])
