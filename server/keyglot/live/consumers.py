import asyncio
import json
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from django.conf import settings
from rest_framework_simplejwt.tokens import AccessToken

from keyglot.accounts.sessions import get_session_user, read_session_id
from keyglot.core.errors import ApiError
from keyglot.core.serializers import serialize
from keyglot.live.layer import ChannelLayer
from keyglot.live.notifications import get_group_name
from keyglot.usage.quotas import get_quota
from keyglot.usage.serializers import AccountStateSerializer

AUTHENTICATION_TIMEOUT_SECONDS = 10
CLOSE_NORMAL = 1000
CLOSE_UNAUTHENTICATED = 4401


class AccountConsumer(AsyncWebsocketConsumer):
    """Expects {"access": token}, then sends the account and usage at once and after each change."""

    channel_layer: ChannelLayer
    session_id: str | None = None
    group_name: str | None = None
    close_task: asyncio.Task[None] | None = None

    async def __call__(self, *args: Any) -> None:
        try:
            await super().__call__(*args)
        finally:
            self.channel_layer.release_channel(self.channel_name)

    async def connect(self) -> None:
        await self.accept()
        self._schedule_close(AUTHENTICATION_TIMEOUT_SECONDS)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.group_name:
            return
        try:
            self.session_id = read_session_id(
                AccessToken, str(json.loads(text_data or "")["access"])
            )
            user = await database_sync_to_async(get_session_user)(self.session_id)
        except (ApiError, KeyError, RecursionError, TypeError, ValueError):
            await self.close(CLOSE_UNAUTHENTICATED)
            return
        self.group_name = get_group_name(user.pk)
        await self.channel_layer.group_add(self.group_name, self.channel_name)
        # The group membership expires, so the client has to reconnect by then.
        self._schedule_close(settings.LIVE_CONNECTION_LIFETIME_SECONDS)
        await self._send_state()

    async def account_changed(self, event: dict[str, Any]) -> None:
        await self._send_state()

    async def disconnect(self, code: int) -> None:
        if self.close_task:
            self.close_task.cancel()
        if self.group_name:
            await self.channel_layer.group_discard(self.group_name, self.channel_name)

    async def _send_state(self) -> None:
        if self.session_id is None:
            return
        try:
            state = await database_sync_to_async(_read_state)(self.session_id)
        except ApiError:
            self.session_id = None
            await self.close(CLOSE_UNAUTHENTICATED)
        else:
            await self.send(json.dumps(state))

    def _schedule_close(self, delay_seconds: float) -> None:
        async def close_after_delay() -> None:
            await asyncio.sleep(delay_seconds)
            await self.close(CLOSE_NORMAL)

        if self.close_task:
            self.close_task.cancel()
        self.close_task = asyncio.create_task(close_after_delay())


def _read_state(session_id: str) -> dict[str, Any]:
    """Looks the session up again, so that a revoked one receives nothing more."""
    return serialize(AccountStateSerializer, get_quota(get_session_user(session_id)))
