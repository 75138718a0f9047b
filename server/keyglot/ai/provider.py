"""The client for an OpenAI-compatible chat-completions endpoint."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from http import HTTPStatus

import aiohttp
from django.conf import settings
from pydantic import BaseModel, Field, ValidationError

from keyglot.ai.outputs import StructuredOutput
from keyglot.ai.prompts import Prompt
from keyglot.ai.types import ModelError
from keyglot.core.errors import ErrorCode

RESPONSE_FORMAT = {
    "type": "json_schema",
    "json_schema": {
        "name": "result",
        "strict": True,
        "schema": {**StructuredOutput.model_json_schema(), "additionalProperties": False},
    },
}


class Message(BaseModel):
    content: str | None = None
    refusal: str | None = None


class Choice(BaseModel):
    message: Message
    finish_reason: str | None = None


class ChatCompletion(BaseModel):
    choices: list[Choice] = Field(min_length=1)


_http_sessions: dict[asyncio.AbstractEventLoop, aiohttp.ClientSession] = {}


@asynccontextmanager
async def open_http_session() -> AsyncIterator[None]:
    """Keeps connections to the model open for the running loop. `fetch_content` requires it."""
    loop = asyncio.get_running_loop()
    # The default limit of 100 connections would queue the requests beyond it.
    async with aiohttp.ClientSession(connector=aiohttp.TCPConnector(limit=0)) as session:
        _http_sessions[loop] = session
        try:
            yield
        finally:
            del _http_sessions[loop]


async def fetch_content(prompt: Prompt) -> str:
    """Returns the model's complete reply. It never retries; the caller sets the deadline."""
    try:
        choice = ChatCompletion.model_validate_json(await _post_prompt(prompt)).choices[0]
    except ValidationError:
        # `from None`: the ValidationError quotes the response.
        raise ModelError("the response is not a chat completion") from None
    if choice.message.refusal:
        raise ModelError("the model refused")
    if choice.finish_reason != "stop":
        raise ModelError(f"finish_reason is {choice.finish_reason!r:.32}")
    return choice.message.content or ""


async def _post_prompt(prompt: Prompt) -> bytes:
    if not (settings.AI_BASE_URL and settings.AI_MODEL):
        raise ModelError("AI_BASE_URL or AI_MODEL is not set", ErrorCode.MODEL_UNAVAILABLE)
    url = f"{settings.AI_BASE_URL.rstrip('/')}/chat/completions"
    headers = {"Authorization": f"Bearer {settings.AI_API_KEY}"} if settings.AI_API_KEY else {}
    session = _http_sessions[asyncio.get_running_loop()]
    try:
        async with session.post(
            url, json=_build_body(prompt), headers=headers, allow_redirects=False
        ) as response:
            if response.status != HTTPStatus.OK:
                # Never passed on: the app reads 401 as signed out, and 402 or 429 as its limit.
                raise ModelError(f"HTTP status is {response.status}", ErrorCode.MODEL_UNAVAILABLE)
            return await response.read()
    except aiohttp.ClientError as error:
        raise ModelError(type(error).__name__, ErrorCode.MODEL_UNAVAILABLE) from None


def _build_body(prompt: Prompt) -> dict[str, object]:
    # No `temperature`: some models reject every value but their default.
    body: dict[str, object] = {
        "model": settings.AI_MODEL,
        "messages": [
            {"role": "system", "content": prompt.system},
            {"role": "user", "content": prompt.user},
        ],
        settings.AI_MAX_TOKENS_PARAMETER: settings.AI_MAX_TOKENS,
        "store": False,
    }
    if settings.AI_REASONING_EFFORT:
        body["reasoning_effort"] = settings.AI_REASONING_EFFORT
    if prompt.is_structured:
        body["response_format"] = RESPONSE_FORMAT
    return body
