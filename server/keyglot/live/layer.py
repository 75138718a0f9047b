import asyncio
import logging

import psycopg
from channels.db import database_sync_to_async
from channels_postgres.core import ASYNCIO_EVENT_CHANNEL_MAPPING, PostgresChannelLayer
from channels_postgres.models import GroupChannel, Message
from django.db import connection

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
# The ORM has no INSERT ... SELECT. The table's trigger sends a NOTIFY for each row.
GROUP_SEND_SQL = f"""
    INSERT INTO {Message._meta.db_table} (channel, message, expire)
    SELECT channel, %s, now() + make_interval(secs => %s)
    FROM {GroupChannel._meta.db_table} WHERE group_key = %s
"""


class ChannelLayer(PostgresChannelLayer):  # type: ignore[misc]
    """Adapts channels-postgres to a process that serves many sockets for a long time."""

    is_listening = False

    async def listen_to_all_channels(self) -> None:
        """Keeps exactly one listener connected.

        The base class never reconnects, and starts a listener for each socket that opens before
        the first listener has connected.
        """
        if self.is_listening:
            return
        self.is_listening = True
        while True:
            try:
                await super().listen_to_all_channels()
            except psycopg.OperationalError:
                logger.warning("The live update listener lost its connection; reconnecting")
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    def group_send_sync(self, group: str, message: dict[str, str]) -> None:
        """Sends on Django's connection, with one statement where `group_send` takes three."""
        with connection.cursor() as cursor:
            cursor.execute(
                GROUP_SEND_SQL, [self.serialize(message), self.expiry, self._group_key(group)]
            )

    async def group_discard(self, group: str, channel: str, expire: int | None = None) -> None:
        """Uses the connection pool, and leaves expired rows to `purge_expired_rows`.

        The base class opens a connection, and starts two purge tasks that sleep for 10 minutes.
        """
        members = GroupChannel.objects.filter(group_key=self._group_key(group), channel=channel)
        await database_sync_to_async(members.delete)()

    def release_channel(self, channel: str) -> None:
        """Frees the queue and lock entry that the base class keeps for the life of the process."""
        ASYNCIO_EVENT_CHANNEL_MAPPING.pop(channel, None)
        self._channel_advisory_locks.pop(channel, None)
