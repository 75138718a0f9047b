"""Refuses an oversized body as it arrives. Django spools a whole body to disk before it checks."""

import json
from collections.abc import Awaitable, Callable, Mapping
from typing import Any

from django.conf import settings

from keyglot.core.errors import ApiError, ErrorCode

Message = Mapping[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]
Application = Callable[[dict[str, Any], Receive, Send], Awaitable[None]]


class BodyLimitMiddleware:
    def __init__(self, application: Application) -> None:
        self.application = application

    async def __call__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count <= settings.DATA_UPLOAD_MAX_MEMORY_SIZE:
                return message
            await _send_error(ApiError(ErrorCode.BODY_TOO_LARGE, field="body"), send)
            # Django drops a request whose client disconnects before the end of the body.
            return {"type": "http.disconnect"}

        await self.application(scope, receive_within_limit, send)


async def _send_error(error: ApiError, send: Send) -> None:
    headers = [(b"content-type", b"application/json")]
    await send({"type": "http.response.start", "status": error.status, "headers": headers})
    await send({"type": "http.response.body", "body": json.dumps(error.build_body()).encode()})
