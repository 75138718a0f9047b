"""Renders every expected exception in the API's one error format."""

from typing import Any

from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.serializers import as_serializer_error

from keyglot.core.errors import ApiError, ErrorCode


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    match exception:
        case ApiError():
            return _build_response(exception)
        case exceptions.NotAuthenticated() | exceptions.AuthenticationFailed():
            return _build_response(ApiError(ErrorCode.UNAUTHENTICATED))
        case exceptions.ValidationError():
            error = ApiError(ErrorCode.VALIDATION_FAILED)
            fields = as_serializer_error(exception)
            return Response({**error.build_body(), "fields": fields}, error.status)
        case exceptions.APIException():
            body = {"code": ErrorCode.INVALID_REQUEST.value, "message": str(exception.detail)}
            return Response(body, exception.status_code)
        case _:
            return None


def _build_response(error: ApiError) -> Response:
    response = Response(error.build_body(), error.status)
    if error.code == ErrorCode.UNAUTHENTICATED:
        response["WWW-Authenticate"] = "Bearer"
    if error.retry_after_seconds is not None:
        response["Retry-After"] = error.retry_after_seconds
    return response
