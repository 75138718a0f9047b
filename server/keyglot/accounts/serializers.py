import unicodedata
from typing import Any

import regex
from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from rest_framework import serializers

from keyglot.accounts.codes import CODE_LENGTH
from keyglot.accounts.models import User, normalize_email
from keyglot.usage.models import Plan, Quota

# Text that is copied from a right-to-left page carries these invisible characters.
DIRECTION_MARK = regex.compile(r"\p{Bidi_Control}")
CODE_SEPARATOR = regex.compile(r"[\s\p{Pd}\p{Cf}]")


class EmailField(serializers.EmailField):
    def __init__(self) -> None:
        super().__init__(max_length=254)

    def to_internal_value(self, data: Any) -> str:
        email = normalize_email(DIRECTION_MARK.sub("", super().to_internal_value(data)))
        try:
            # Django's validator accepts domains that its mail backend cannot encode.
            email.rpartition("@")[2].encode("idna")
        except UnicodeError:
            self.fail("invalid")
        return email


class PasswordField(serializers.CharField):
    def __init__(self) -> None:
        super().__init__(max_length=256, trim_whitespace=False)


class CodeField(serializers.CharField):
    """Accepts spaces and hyphens between the digits, and the digits of any script."""

    def to_internal_value(self, data: Any) -> str:
        code = CODE_SEPARATOR.sub("", super().to_internal_value(data))
        if len(code) != CODE_LENGTH or not code.isdecimal():
            raise serializers.ValidationError(f"Enter the {CODE_LENGTH} digits from the e-mail.")
        return "".join(str(unicodedata.decimal(digit)) for digit in code)


class SignInRequestSerializer(serializers.Serializer[Any]):
    email = EmailField()
    password = PasswordField()


class SignUpRequestSerializer(SignInRequestSerializer):
    def validate(self, attrs: dict[str, str]) -> dict[str, str]:
        try:
            validate_password(attrs["password"], User(email=attrs["email"]))
        except ValidationError as error:
            raise serializers.ValidationError({"password": error.messages}) from None
        return attrs


class VerifyRequestSerializer(serializers.Serializer[Any]):
    code = CodeField()


class RefreshRequestSerializer(serializers.Serializer[Any]):
    refresh = serializers.CharField()


class PasswordResetRequestSerializer(serializers.Serializer[Any]):
    email = EmailField()


class PasswordResetConfirmRequestSerializer(SignUpRequestSerializer):
    code = CodeField()


class AccountSerializer(serializers.Serializer[Quota]):
    userId = serializers.UUIDField(source="user.pk")
    email = serializers.CharField(source="user.email")
    verified = serializers.BooleanField(source="user.is_verified")
    plan = serializers.ChoiceField(Plan.choices)
    periodEnd = serializers.DateTimeField(source="plan_expires_at", allow_null=True)


class TokensSerializer(serializers.Serializer[Any]):
    access = serializers.CharField()
    refresh = serializers.CharField()


class SessionSerializer(TokensSerializer):
    account = AccountSerializer()


class ResendResultSerializer(serializers.Serializer[Any]):
    retryAfterSeconds = serializers.IntegerField()
