from typing import Any

import uvicorn
from django.core.management.base import BaseCommand, CommandParser

# The only message that a client sends holds an access token.
MAX_WEBSOCKET_MESSAGE_BYTES = 4096
# Above the idle timeout of common load balancers (60 s), which must close a connection first.
KEEP_ALIVE_SECONDS = 75
# Above settings.AI_DEADLINE_SECONDS, so that a restart lets AI requests finish.
GRACEFUL_SHUTDOWN_SECONDS = 20


class Command(BaseCommand):
    help = "Serves the API and /ws/account with Uvicorn."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--host", default="127.0.0.1")
        parser.add_argument("--port", type=int, default=8000)
        parser.add_argument("--workers", type=int, default=1)

    def handle(self, *args: Any, host: str, port: int, workers: int, **options: Any) -> None:
        uvicorn.run(
            "keyglot.asgi:application",
            host=host,
            port=port,
            workers=workers,
            access_log=False,
            server_header=False,
            # TRUSTED_PROXY_COUNT alone decides which forwarded headers to believe.
            proxy_headers=False,
            ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
            timeout_keep_alive=KEEP_ALIVE_SECONDS,
            timeout_graceful_shutdown=GRACEFUL_SHUTDOWN_SECONDS,
        )
