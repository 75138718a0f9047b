from datetime import datetime

from dateutil.relativedelta import relativedelta
from django.utils import timezone

from keyglot.usage.models import Plan


def verify_fake_purchase(*, product_id: str, purchase_token: str) -> datetime | None:
    """Accepts the fake billing adapter's tokens, `fake:<productId>:<random>`."""
    if not purchase_token.startswith(f"fake:{product_id}:"):
        return None
    return compute_expiry(product_id)


def compute_expiry(plan: str) -> datetime:
    return timezone.now() + relativedelta(months=12 if plan == Plan.PRO_ANNUAL else 1)
