from django.db import DatabaseError, connection
from django.http import HttpRequest, JsonResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from keyglot.core.errors import ApiError, ErrorCode
from keyglot.core.serializers import HealthSerializer


class PublicView(APIView):
    # Ignores the Authorization header, which may hold an expired token.
    authentication_classes = ()
    permission_classes = ()


class HealthView(PublicView):
    @extend_schema(
        operation_id="getHealth", responses={200: HealthSerializer, 503: HealthSerializer}
    )
    def get(self, request: Request) -> Response:
        """Reports whether this worker can reach the database."""
        try:
            connection.ensure_connection()
        except DatabaseError:
            return Response({"ok": False}, status=503)
        return Response({"ok": True})


def render_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _render_error(ApiError(ErrorCode.NOT_FOUND))


def render_server_error(request: HttpRequest) -> JsonResponse:
    return _render_error(ApiError(ErrorCode.SERVER_ERROR))


def _render_error(error: ApiError) -> JsonResponse:
    return JsonResponse(error.build_body(), status=error.status)
