"""Refuses an oversized body as it arrives. Django spools a whole body to disk before it checks."""

import json

from asgiref.typing import (
    ASGI3Application,
    ASGIReceiveCallable,
    ASGIReceiveEvent,
    ASGISendCallable,
    Scope,
)
from django.conf import settings

from keyglot.core.errors import ApiError, ErrorCode


class BodyLimitMiddleware:
    def __init__(self, application: ASGI3Application) -> None:
        self.application = application

    async def __call__(
        self, scope: Scope, receive: ASGIReceiveCallable, send: ASGISendCallable
    ) -> None:
        byte_count = 0

        async def receive_within_limit() -> ASGIReceiveEvent:
            nonlocal byte_count
            event = await receive()
            if event["type"] == "http.request":
                byte_count += len(event["body"])
            if byte_count <= settings.DATA_UPLOAD_MAX_MEMORY_SIZE:
                return event
            await _send_error(ApiError(ErrorCode.BODY_TOO_LARGE, field="body"), send)
            # Django drops a request whose client disconnects before the end of the body.
            return {"type": "http.disconnect"}

        await self.application(scope, receive_within_limit, send)


async def _send_error(error: ApiError, send: ASGISendCallable) -> None:
    headers = [(b"content-type", b"application/json")]
    body = json.dumps(error.build_body()).encode()
    await send(
        {
            "type": "http.response.start",
            "status": error.status,
            "headers": headers,
            "trailers": False,
        }
    )
    await send({"type": "http.response.body", "body": body, "more_body": False})
