from typing import cast

from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.tokens import Token

from keyglot.accounts.models import User
from keyglot.accounts.sessions import SESSION_ID_CLAIM, get_session_user
from keyglot.core.errors import ApiError, ErrorCode


class BearerAuthentication(JWTAuthentication):
    """Accepts an access token while its login session exists."""

    def get_user(self, validated_token: Token) -> User:  # type: ignore[override]
        return get_session_user(validated_token[SESSION_ID_CLAIM])


class BearerAuthenticationScheme(SimpleJWTScheme):  # type: ignore[no-untyped-call]
    target_class = "keyglot.accounts.authentication.BearerAuthentication"
    name = "bearerToken"


def get_user(request: Request) -> User:
    """Returns the user of a view that requires authentication."""
    return cast(User, request.user)


def get_verified_user(request: Request) -> User:
    user = get_user(request)
    if not user.is_verified:
        raise ApiError(ErrorCode.UNVERIFIED)
    return user
