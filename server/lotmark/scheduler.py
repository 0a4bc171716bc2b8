"""Periodic jobs. One process runs them: `flask run-scheduler`. Every job is idempotent."""

from collections.abc import Callable
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.blocking import BlockingScheduler
from flask import Flask

from lotmark.accounts.sessions import delete_expired_sessions
from lotmark.rate_limits import delete_expired_rate_limits

JOB_INTERVALS: dict[Callable[[], object], timedelta] = {
    delete_expired_rate_limits: timedelta(hours=1),
    delete_expired_sessions: timedelta(hours=1),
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
