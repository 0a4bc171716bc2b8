from flask import current_app
from flask_smorest import Blueprint

from lotmark.accounts.authentication import get_current_user, require_session
from lotmark.accounts.models import User
from lotmark.accounts.schemas import UserSchema
from lotmark.billing.models import SubscriptionSource
from lotmark.billing.schemas import ReceiptSchema
from lotmark.billing.service import redeem_receipt
from lotmark.clock import HOUR_MS
from lotmark.rate_limits import enforce_rate_limit

blueprint = Blueprint("billing", __name__, description="The Pro plan")


@blueprint.post("/billing/receipts")
@require_session
@blueprint.arguments(ReceiptSchema, as_kwargs=True)
@blueprint.response(200, UserSchema)
def submit_receipt(store: SubscriptionSource, receipt: str) -> User:
    """Verify a store receipt, bind it to the account, and return the user with the new plan."""
    user = get_current_user()
    enforce_rate_limit(f"receipt:{user.id}", max_count=current_app.config["MAX_RECEIPTS_PER_USER"], window_ms=HOUR_MS)
    redeem_receipt(user, store, receipt)
    return user
