from dataclasses import asdict

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from keyglot.accounts import serializers, services, sessions
from keyglot.accounts.authentication import get_user
from keyglot.accounts.models import User
from keyglot.core.rate_limits import enforce_rate_limit, get_client_network
from keyglot.core.serializers import describe_errors, parse_body, serialize
from keyglot.core.views import PublicView
from keyglot.usage.quotas import get_quota


class SignUpView(PublicView):
    @extend_schema(
        operation_id="signUp",
        request=serializers.SignUpRequestSerializer,
        responses={201: serializers.SessionSerializer, **describe_errors(400, 429)},
    )
    def post(self, request: Request) -> Response:
        """Creates an unverified account, signs it in and mails a verification code."""
        body = parse_body(serializers.SignUpRequestSerializer, request)
        enforce_rate_limit("signup_ip", get_client_network(request))
        return _respond_with_new_session(services.sign_up(**body), status=201)


class SignInView(PublicView):
    @extend_schema(
        operation_id="signIn",
        request=serializers.SignInRequestSerializer,
        responses={200: serializers.SessionSerializer, **describe_errors(400, 429)},
    )
    def post(self, request: Request) -> Response:
        """Starts a session. A wrong address or password is a 400."""
        body = parse_body(serializers.SignInRequestSerializer, request)
        enforce_rate_limit("signin_ip", get_client_network(request))
        return _respond_with_new_session(services.sign_in(**body))


class RefreshView(PublicView):
    @extend_schema(
        operation_id="refreshSession",
        request=serializers.RefreshRequestSerializer,
        responses={200: serializers.TokensSerializer, **describe_errors(400, 401)},
    )
    def post(self, request: Request) -> Response:
        """Issues new tokens. The request can be repeated if its response is lost."""
        body = parse_body(serializers.RefreshRequestSerializer, request)
        tokens = sessions.refresh_session(body["refresh"])
        return Response(serialize(serializers.TokensSerializer, tokens))


class SignOutView(PublicView):
    @extend_schema(
        operation_id="signOut",
        request=serializers.RefreshRequestSerializer,
        responses={204: None, **describe_errors(400)},
    )
    def post(self, request: Request) -> Response:
        """Revokes every token of this session."""
        body = parse_body(serializers.RefreshRequestSerializer, request)
        sessions.end_session(body["refresh"])
        return Response(status=204)


class VerifyView(APIView):
    @extend_schema(
        operation_id="verifyEmail",
        request=serializers.VerifyRequestSerializer,
        responses={200: serializers.AccountSerializer, **describe_errors(400, 401)},
    )
    def post(self, request: Request) -> Response:
        """Verifies the address with the mailed code. A wrong code is a 400."""
        body = parse_body(serializers.VerifyRequestSerializer, request)
        user = get_user(request)
        services.verify_email(user=user, **body)
        return Response(serialize(serializers.AccountSerializer, get_quota(user)))


class ResendView(APIView):
    @extend_schema(
        operation_id="resendCode",
        request=None,
        responses={200: serializers.ResendResultSerializer, **describe_errors(401, 429)},
    )
    def post(self, request: Request) -> Response:
        """Mails a new verification code, which replaces the previous one."""
        cooldown_seconds = services.resend_verification_code(get_user(request))
        return Response({"retryAfterSeconds": cooldown_seconds})


class PasswordResetView(PublicView):
    @extend_schema(
        operation_id="requestPasswordReset",
        request=serializers.PasswordResetRequestSerializer,
        responses={204: None, **describe_errors(400, 429)},
    )
    def post(self, request: Request) -> Response:
        """Mails a reset code if the address has an account. The response does not tell."""
        body = parse_body(serializers.PasswordResetRequestSerializer, request)
        enforce_rate_limit("reset_ip", get_client_network(request))
        services.request_password_reset(**body)
        return Response(status=204)


class PasswordResetConfirmView(PublicView):
    @extend_schema(
        operation_id="confirmPasswordReset",
        request=serializers.PasswordResetConfirmRequestSerializer,
        responses={200: serializers.SessionSerializer, **describe_errors(400, 429)},
    )
    def post(self, request: Request) -> Response:
        """Sets a new password, revokes every session and starts a new one."""
        body = parse_body(serializers.PasswordResetConfirmRequestSerializer, request)
        enforce_rate_limit("reset_ip", get_client_network(request))
        return _respond_with_new_session(services.reset_password(**body))


class AccountView(APIView):
    @extend_schema(
        operation_id="getAccount",
        responses={200: serializers.AccountSerializer, **describe_errors(401)},
    )
    def get(self, request: Request) -> Response:
        """Returns the signed-in account."""
        return Response(serialize(serializers.AccountSerializer, get_quota(get_user(request))))

    @extend_schema(operation_id="deleteAccount", responses={204: None, **describe_errors(401)})
    def delete(self, request: Request) -> Response:
        """Deletes the account with its usage, purchases and sessions."""
        services.delete_account(get_user(request))
        return Response(status=204)


def _respond_with_new_session(user: User, status: int = 200) -> Response:
    session = {**asdict(sessions.start_session(user)), "account": get_quota(user)}
    return Response(serialize(serializers.SessionSerializer, session), status=status)
