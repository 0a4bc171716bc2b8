"""Timestamps are epoch milliseconds in the database and in JSON."""

import time

MINUTE_MS = 60_000
HOUR_MS = 60 * MINUTE_MS
DAY_MS = 24 * HOUR_MS


def get_current_time_ms() -> int:
    return time.time_ns() // 1_000_000
