"""`flask pro grant` and `flask pro revoke`, for teams that run their own server."""

from datetime import UTC, datetime

import click
from flask.cli import AppGroup

from lotmark.accounts.models import User
from lotmark.accounts.schemas import normalize_email
from lotmark.accounts.service import find_user_by_email
from lotmark.billing.service import grant_pro, revoke_pro

pro_commands = AppGroup("pro", help="Grant or revoke the Pro plan.")


@pro_commands.command("grant")
@click.argument("email")
@click.option("--days", "day_count", type=click.IntRange(1, 36_500), default=365, show_default=True)
def run_grant_command(email: str, day_count: int) -> None:
    """Give the account EMAIL the Pro plan, counted from now."""
    user = _get_user(email)
    grant_pro(user, day_count)
    _print_plan(user)


@pro_commands.command("revoke")
@click.argument("email")
def run_revoke_command(email: str) -> None:
    """Remove the grant of the account EMAIL. A store subscription stays."""
    user = _get_user(email)
    revoke_pro(user)
    _print_plan(user)


def _get_user(email: str) -> User:
    user = find_user_by_email(normalize_email(email))
    if user is None:
        raise click.ClickException(f"No account has the address {email}")
    return user


def _print_plan(user: User) -> None:
    if user.is_pro and user.pro_expires_at is not None:
        click.echo(f"{user.email}: pro until {datetime.fromtimestamp(user.pro_expires_at / 1000, UTC):%Y-%m-%d}")
    else:
        click.echo(f"{user.email}: free")
