"""Login sessions and their tokens.

A refresh token stays valid after use: single-use rotation would sign out a phone that lost the
response. Tokens are revoked by deleting their LoginSession, and are never stored.
"""

from contextlib import suppress
from dataclasses import dataclass

from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken, Token

from keyglot.accounts.models import LoginSession, User
from keyglot.core.errors import ApiError, ErrorCode
from keyglot.live.notifications import notify_on_commit

SESSION_ID_CLAIM = "sid"
# Every request runs this, and compiling a QuerySet takes more CPU time than running it.
SESSION_USER_SQL = """
    SELECT account.id, account.email, account.is_verified
    FROM accounts_user AS account
    JOIN accounts_loginsession AS login_session ON login_session.user_id = account.id
    WHERE login_session.id = %s AND account.is_active
"""


@dataclass(frozen=True)
class TokenPair:
    access: str
    refresh: str


def start_session(user: User) -> TokenPair:
    return _issue_tokens(str(LoginSession.objects.create(user=user).pk))


def refresh_session(refresh_token: str) -> TokenPair:
    session_id = read_session_id(RefreshToken, refresh_token)
    sessions = LoginSession.objects.filter(pk=session_id, user__is_active=True)
    if not sessions.update(refreshed_at=timezone.now()):
        raise ApiError(ErrorCode.UNAUTHENTICATED)
    return _issue_tokens(session_id)


def end_session(refresh_token: str) -> None:
    """Revokes the token's session. A token that is invalid or already revoked is ignored."""
    with suppress(ApiError, LoginSession.DoesNotExist):
        session = LoginSession.objects.get(pk=read_session_id(RefreshToken, refresh_token))
        session.delete()
        notify_on_commit(session.user_id)


def get_session_user(session_id: str) -> User:
    user = next(iter(User.objects.raw(SESSION_USER_SQL, [session_id])), None)
    if user is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED)
    return user


def read_session_id(token_class: type[Token], encoded_token: str) -> str:
    """Checks the token's signature, type and expiry, but not that its session still exists."""
    try:
        # simplejwt annotates the encoded token as Token.
        return str(token_class(encoded_token)[SESSION_ID_CLAIM])  # type: ignore[arg-type]
    except TokenError:
        raise ApiError(ErrorCode.UNAUTHENTICATED) from None


def _issue_tokens(session_id: str) -> TokenPair:
    refresh_token = RefreshToken()
    refresh_token[SESSION_ID_CLAIM] = session_id
    return TokenPair(access=str(refresh_token.access_token), refresh=str(refresh_token))
