from channels.routing import URLRouter
from django.urls import path

from keyglot.live.consumers import AccountConsumer

websocket_router = URLRouter([path("ws/account", AccountConsumer.as_asgi())])  # type: ignore[arg-type, list-item]
