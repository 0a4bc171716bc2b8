"""Scopes as one account sees them."""

from collections.abc import Sequence
from typing import Any

from lotmark.accounts.models import User
from lotmark.groups.descriptions import describe_groups
from lotmark.sync.models import Scope


def describe_scopes(user: User, scopes: Sequence[Scope]) -> list[dict[str, Any]]:
    groups_by_id = describe_groups(user, scopes)
    return [
        {
            "id": scope.id,
            "kind": scope.kind,
            "role": "owner" if scope.owner_id == user.id else "member",
            "epoch": scope.epoch,
            "revision": scope.revision,
            "group": groups_by_id.get(scope.id),
        }
        for scope in scopes
    ]


def describe_scope(user: User, scope: Scope) -> dict[str, Any]:
    return describe_scopes(user, [scope])[0]
