"""Notifications for the features that hold data of an account. The sender is the user id."""

from blinker import Namespace

_signals = Namespace()

# Sent inside the transaction that deletes the user row. Receivers must not commit.
account_deleting = _signals.signal("account-deleting")

# Sent after that transaction has committed.
account_deleted = _signals.signal("account-deleted")
