"""The only writer of User.pro_expires_at: the latest expiry among the user's subscriptions."""

import logging

from flask import current_app
from sqlalchemy import delete, func, select

from lotmark.accounts.models import User
from lotmark.billing.models import Subscription, SubscriptionSource
from lotmark.billing.store_client import InvalidReceiptError, StoreClient, StorePurchase, StoreUnavailableError
from lotmark.clock import DAY_MS, get_current_time_ms
from lotmark.errors import ApiError
from lotmark.extensions import db

# Both stores can revive a subscription for up to 60 days after a failed renewal.
RENEWAL_WINDOW_MS = 60 * DAY_MS

logger = logging.getLogger(__name__)


def redeem_receipt(user: User, store: SubscriptionSource, receipt: str) -> None:
    """Verify `receipt` with `store`, bind its subscription to `user`, and update the plan."""
    purchase = _get_store_client(store).verify_receipt(receipt)
    if purchase.product_id not in current_app.config["PRO_PRODUCT_IDS"]:
        raise InvalidReceiptError("productId is not in PRO_PRODUCT_IDS")
    subscription = db.session.get(Subscription, (store, purchase.purchase_id))
    if purchase.account_id != user.id or (subscription is not None and subscription.user_id != user.id):
        raise ApiError(409, "receipt_in_use", "The purchase belongs to another account")
    if not _apply_purchase(user, store, purchase):
        raise ApiError(400, "subscription_inactive", "The subscription has expired, is pending or was refunded")


def refresh_subscriptions() -> None:
    """Query the stores for renewals and refunds. A subscription whose query fails keeps its expiry."""
    statement = select(Subscription.source, Subscription.purchase_id, Subscription.user_id).where(
        Subscription.source != "operator", Subscription.expires_at > get_current_time_ms() - RENEWAL_WINDOW_MS
    )
    for store, purchase_id, user_id in db.session.execute(statement).all():
        try:
            purchase = _get_store_client(store).fetch_purchase(purchase_id)
            if user := db.session.get(User, user_id):
                _apply_purchase(user, store, purchase)
        except (InvalidReceiptError, StoreUnavailableError) as error:
            logger.warning("Refresh of a %s subscription of user %s failed: %s", store, user_id, error.description)


def grant_pro(user: User, day_count: int) -> None:
    """Give `user` Pro for `day_count` days from now, replacing an earlier grant."""
    expires_at = get_current_time_ms() + day_count * DAY_MS
    db.session.merge(Subscription(source="operator", purchase_id=user.id, user_id=user.id, expires_at=expires_at))
    _commit_plan(user)


def revoke_pro(user: User) -> None:
    """Remove the grant of `user`. Store subscriptions stay."""
    _delete_subscription(user, "operator", user.id)
    _commit_plan(user)


def _apply_purchase(user: User, store: SubscriptionSource, purchase: StorePurchase) -> bool:
    """Store the state of `purchase`, and return whether it grants Pro now."""
    now = get_current_time_ms()
    is_active = purchase.expires_at > now
    db.session.refresh(user, with_for_update={"key_share": True})
    subscription = db.session.get(Subscription, (store, purchase.purchase_id))
    if subscription is None:
        subscription = Subscription(source=store, purchase_id=purchase.purchase_id, user_id=user.id, expires_at=now)
        db.session.add(subscription)
    # An inactive subscription keeps the time at which it ended, so that it is refreshed for RENEWAL_WINDOW_MS.
    subscription.expires_at = purchase.expires_at if is_active else min(subscription.expires_at, now)
    if is_active and purchase.replaced_purchase_id:
        _delete_subscription(user, store, purchase.replaced_purchase_id)
    _commit_plan(user)
    if is_active and purchase.needs_acknowledgement:
        _get_store_client(store).acknowledge_purchase(purchase)
    return is_active


def _delete_subscription(user: User, source: SubscriptionSource, purchase_id: str) -> None:
    db.session.execute(delete(Subscription).filter_by(source=source, purchase_id=purchase_id, user_id=user.id))


def _commit_plan(user: User) -> None:
    user.pro_expires_at = db.session.scalar(select(func.max(Subscription.expires_at)).filter_by(user_id=user.id))
    db.session.commit()


def _get_store_client(store: SubscriptionSource) -> StoreClient:
    store_clients: dict[str, StoreClient] = current_app.extensions["store_clients"]
    if store not in store_clients:
        raise StoreUnavailableError(f"The store {store} is not configured on this server")
    return store_clients[store]
