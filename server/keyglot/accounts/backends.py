from typing import Any

from django.contrib.auth.backends import ModelBackend
from django.contrib.auth.hashers import make_password
from django.http import HttpRequest

from keyglot.accounts.models import User

# Bounds the password hashes that one sign-in costs when unverified accounts share an address.
MAX_CANDIDATE_COUNT = 3


class EmailBackend(ModelBackend):
    def authenticate(
        self,
        request: HttpRequest | None,
        username: str | None = None,
        password: str | None = None,
        **kwargs: Any,
    ) -> User | None:
        if username is None or password is None:
            return None
        candidates = User.objects.filter_by_email(username)[:MAX_CANDIDATE_COUNT]
        if not candidates:
            # Takes as long as a wrong password, so that timing does not reveal the address.
            make_password(password)
        return next(
            (user for user in candidates if user.check_password(password) and user.is_active), None
        )
