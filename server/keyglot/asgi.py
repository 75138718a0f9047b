"""The ASGI application: the HTTP API and /ws/account."""

import os

from asgiref.typing import ASGIReceiveCallable, ASGISendCallable, Scope
from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "keyglot.settings")
django_application = get_asgi_application()

# These import models, so they follow the setup above.
from keyglot.ai.provider import open_http_session  # noqa: E402
from keyglot.ai.threads import SharedThreadMiddleware  # noqa: E402
from keyglot.core.body_limit import BodyLimitMiddleware  # noqa: E402
from keyglot.live.routing import websocket_router  # noqa: E402


async def handle_lifespan(
    scope: Scope, receive: ASGIReceiveCallable, send: ASGISendCallable
) -> None:
    await receive()
    async with open_http_session():
        await send({"type": "lifespan.startup.complete"})
        await receive()
    await send({"type": "lifespan.shutdown.complete"})


application = ProtocolTypeRouter(
    {
        "http": BodyLimitMiddleware(SharedThreadMiddleware(django_application)),
        "websocket": websocket_router,
        "lifespan": handle_lifespan,
    }
)
