from datetime import datetime, timedelta

from django.utils import timezone

DAY_COUNTS = {"monthly-token": 30, "annual-token": 365, "expired-token": -1}


def verify_purchase(*, product_id: str, purchase_token: str) -> datetime | None:
    day_count = DAY_COUNTS.get(purchase_token)
    return None if day_count is None else timezone.now() + timedelta(days=day_count)
