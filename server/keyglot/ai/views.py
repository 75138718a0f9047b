from typing import Any

from adrf.views import APIView
from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from keyglot.accounts.authentication import get_verified_user
from keyglot.ai.serializers import AiRequestSerializer, AiResultSerializer
from keyglot.ai.services import run_metered_request
from keyglot.ai.types import AiRequest
from keyglot.core.serializers import describe_errors, parse_body, serialize


class AiView(APIView):  # type: ignore[misc]
    """Asynchronous, so that a client's disconnect cancels the model call."""

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        try:
            super().initial(request, *args, **kwargs)
        finally:
            # Returns authentication's connection to the pool before the wait for the model.
            connection.close()

    @extend_schema(
        operation_id="runAi",
        request=AiRequestSerializer,
        responses={
            200: AiResultSerializer,
            **describe_errors(400, 401, 402, 403, 413, 429, 502, 503, 504),
        },
    )
    async def post(self, request: Request) -> Response:
        """Translates, corrects, rewrites or answers a text. Only a success counts as used."""
        user = get_verified_user(request)
        ai_request = AiRequest(**parse_body(AiRequestSerializer, request))
        result = await run_metered_request(user, ai_request)
        return Response(serialize(AiResultSerializer, result))
