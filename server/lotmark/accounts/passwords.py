"""Password hashing. NFC makes a password match whichever way a Vietnamese keyboard composed it."""

import unicodedata

from werkzeug.security import check_password_hash, generate_password_hash

from lotmark.thread_pool import run_in_thread_pool


def hash_password(password: str) -> str:
    return run_in_thread_pool(generate_password_hash, unicodedata.normalize("NFC", password))


def verify_password(password_hash: str | None, password: str) -> bool:
    """Compare `password` with `password_hash`. None never matches, and takes as long as a real comparison."""
    if password_hash is None:
        hash_password(password)
        return False
    return run_in_thread_pool(check_password_hash, password_hash, unicodedata.normalize("NFC", password))
