"""Mailed codes: random, single-use, expiring, stored hashed and limited in attempts."""

import math
import string
from datetime import timedelta

from django.conf import settings
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, get_random_string, salted_hmac

from keyglot.accounts.models import EmailCode, User
from keyglot.core.errors import ApiError, ErrorCode

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=30)
MAX_ATTEMPT_COUNT = 5


def get_cooldown_seconds(*, email: str, user: User | None) -> int:
    """Returns the seconds until another code may be requested, or 0."""
    email_code = EmailCode.objects.filter(email=email, user=user).first()
    if email_code is None:
        return 0
    remaining_time = email_code.requested_at + settings.EMAIL_CODE_COOLDOWN - timezone.now()
    return max(0, math.ceil(remaining_time.total_seconds()))


def request_code(*, email: str, user: User | None) -> EmailCode:
    """Invalidates the previous code, and records that a new one has to be sent."""
    unsent = {"code_hash": "", "attempt_count": 0, "requested_at": timezone.now(), "sent_at": None}
    email_code, _ = EmailCode.objects.update_or_create(email=email, user=user, defaults=unsent)
    return email_code


def generate_code(email_code: EmailCode) -> str:
    """Saves the hash of a new code and returns the code, which the caller mails."""
    code = get_random_string(CODE_LENGTH, string.digits)
    email_code.code_hash = _hash_code(email_code, code)
    email_code.sent_at = timezone.now()
    email_code.save()
    return code


def consume_code(*, email: str, user: User | None, code: str) -> None:
    """Deletes the code if it matches, and raises otherwise.

    Call it outside a transaction: a rollback would undo the count of a failed attempt.
    """
    with transaction.atomic(durable=True):
        email_code = EmailCode.objects.select_for_update().filter(email=email, user=user).first()
        if email_code is None or _is_expired(email_code):
            raise ApiError(ErrorCode.EXPIRED_CODE, field="code")
        if constant_time_compare(email_code.code_hash, _hash_code(email_code, code)):
            email_code.delete()
            return
        email_code.attempt_count += 1
        email_code.save()
    raise ApiError(ErrorCode.INVALID_CODE, field="code")


def _is_expired(email_code: EmailCode) -> bool:
    if email_code.attempt_count >= MAX_ATTEMPT_COUNT:
        return True
    return email_code.sent_at is not None and email_code.sent_at + CODE_LIFETIME <= timezone.now()


def _hash_code(email_code: EmailCode, code: str) -> str:
    # Keyed with SECRET_KEY: an unkeyed hash of six digits is reversed in under a second.
    return salted_hmac(f"email-code:{email_code.pk}", code, algorithm="sha256").hexdigest()
