"""Periodic jobs. One process runs them: `flask run-scheduler`. Every job is idempotent."""

from collections.abc import Callable
from datetime import UTC, datetime, timedelta

import click
from apscheduler.schedulers.blocking import BlockingScheduler
from flask import Flask
from flask.cli import ScriptInfo, pass_script_info

from lotmark.accounts.codes import delete_expired_codes, retry_undelivered_codes
from lotmark.accounts.sessions import delete_expired_sessions
from lotmark.billing.service import refresh_subscriptions
from lotmark.media.storage import delete_orphaned_files
from lotmark.rate_limits import delete_expired_rate_limits
from lotmark.shares.service import delete_expired_share_links
from lotmark.sync.purge import purge_expired_rows

JOB_INTERVALS: dict[Callable[[], object], timedelta] = {
    retry_undelivered_codes: timedelta(seconds=30),
    refresh_subscriptions: timedelta(hours=1),
    delete_expired_codes: timedelta(hours=1),
    delete_expired_rate_limits: timedelta(hours=1),
    delete_expired_sessions: timedelta(hours=1),
    delete_expired_share_links: timedelta(hours=1),
    purge_expired_rows: timedelta(hours=1),
    delete_orphaned_files: timedelta(days=1),
}


def create_scheduler(app: Flask) -> BlockingScheduler:
    """Return a scheduler that runs each job at start-up and then at its interval, in an application context."""

    def run_job(job: Callable[[], object]) -> None:
        with app.app_context():
            job()

    scheduler = BlockingScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None, "coalesce": True})
    for job, interval in JOB_INTERVALS.items():
        scheduler.add_job(
            run_job,
            "interval",
            args=[job],
            name=job.__name__,
            seconds=interval.total_seconds(),
            next_run_time=datetime.now(UTC),
        )
    return scheduler


@click.command("run-scheduler")
@pass_script_info
def run_scheduler_command(script_info: ScriptInfo) -> None:
    """Run the periodic jobs until interrupted."""
    create_scheduler(script_info.load_app()).start()
