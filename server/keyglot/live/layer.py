import asyncio
import logging

import psycopg
from channels_postgres.core import PostgresChannelLayer

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1


class ReconnectingChannelLayer(PostgresChannelLayer):  # type: ignore[misc]
    """Keeps exactly one listener connected.

    The base class never reconnects, and starts a listener for each socket that opens before the
    first listener has connected.
    """

    is_listening = False

    async def listen_to_all_channels(self) -> None:
        if self.is_listening:
            return
        self.is_listening = True
        while True:
            try:
                await super().listen_to_all_channels()
            except psycopg.OperationalError:
                logger.warning("The live update listener lost its connection; reconnecting")
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)
