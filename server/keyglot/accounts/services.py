"""Sign-up, sign-in, verification, password reset and deletion. Addresses arrive normalized."""

from django.contrib.admin.models import LogEntry
from django.contrib.auth import authenticate
from django.db import transaction

from keyglot.accounts.codes import consume_code, get_cooldown_seconds, request_code
from keyglot.accounts.models import EmailCode, User
from keyglot.accounts.tasks import send_code_mail
from keyglot.billing.services import retain_purchase_usage
from keyglot.core.errors import ApiError, ErrorCode
from keyglot.core.rate_limits import enforce_rate_limit
from keyglot.live.notifications import notify_on_commit


@transaction.atomic
def sign_up(*, email: str, password: str) -> User:
    if User.objects.filter(email=email, is_verified=True).exists():
        raise ApiError(ErrorCode.EMAIL_TAKEN, field="email")
    user = User.objects.create_user(email, password)
    _mail_code(email=email, user=user)
    return user


def sign_in(*, email: str, password: str) -> User:
    enforce_rate_limit("signin_email", email)
    user = authenticate(username=email, password=password)
    if not isinstance(user, User):
        raise ApiError(ErrorCode.INVALID_CREDENTIALS)
    return user


def verify_email(*, user: User, code: str) -> None:
    """Succeeds again for a verified account, so that the app can repeat a lost request."""
    if not user.is_verified:
        consume_code(email=user.email, user=user, code=code)
        _claim_address(user)


def resend_verification_code(user: User) -> int:
    """Returns the seconds until the next resend. A verified account gets no mail."""
    if user.is_verified:
        return 0
    if cooldown_seconds := get_cooldown_seconds(email=user.email, user=user):
        raise ApiError(ErrorCode.RATE_LIMITED, retry_after_seconds=cooldown_seconds)
    enforce_rate_limit("resend_account", user.pk)
    _mail_code(email=user.email, user=user)
    return get_cooldown_seconds(email=user.email, user=user)


def request_password_reset(*, email: str) -> None:
    """Does the same work for every address; only the mail task looks for an account."""
    if not get_cooldown_seconds(email=email, user=None):
        enforce_rate_limit("reset_email", email)
        _mail_code(email=email, user=None)


def reset_password(*, email: str, code: str, password: str) -> User:
    """Sets the password and revokes every session. The code also verifies the address."""
    consume_code(email=email, user=None, code=code)
    user = User.objects.filter_by_email(email).first()
    if user is None or not user.is_active:
        raise ApiError(ErrorCode.INVALID_CODE, field="code")
    user.set_password(password)
    with transaction.atomic():
        _claim_address(user)
        user.save(update_fields=["password"])
        user.login_sessions.all().delete()
    return user


@transaction.atomic
def delete_account(user: User) -> None:
    notify_on_commit(user.pk)
    if user.is_verified:
        EmailCode.objects.filter(email=user.email).delete()
    retain_purchase_usage(user)
    # The admin's history names an account, and its quota, by address.
    LogEntry.objects.filter(object_id=str(user.pk)).update(object_repr="Deleted account")
    user.delete()


@transaction.atomic
def _claim_address(user: User) -> None:
    """Verifies the account and deletes the unverified ones that share its address."""
    accounts = User.objects.filter(email=user.email)
    locked_accounts = list(accounts.select_for_update().order_by("pk"))
    has_other_owner = any(account.is_verified and account != user for account in locked_accounts)
    if user not in locked_accounts or has_other_owner:
        raise ApiError(ErrorCode.EMAIL_TAKEN)
    for account in locked_accounts:
        if account != user:
            delete_account(account)
    user.is_verified = True
    user.save(update_fields=["is_verified"])
    notify_on_commit(user.pk)


def _mail_code(*, email: str, user: User | None) -> None:
    email_code_id = request_code(email=email, user=user).pk
    # robust: if publishing fails, enqueue_unsent_mail finds the row.
    transaction.on_commit(lambda: send_code_mail.delay(email_code_id), robust=True)
