import itertools
from concurrent.futures import ThreadPoolExecutor

from asgiref.sync import ThreadSensitiveContext
from asgiref.typing import ASGI3Application, ASGIReceiveCallable, ASGISendCallable, Scope
from django.conf import settings


class SharedThreadMiddleware:
    """Runs the database steps of /ai on a few long-lived threads.

    Django otherwise starts a thread for each request, which idles while the model works. A request
    stays on one thread, so the release of its reservation cannot overtake the reservation.
    """

    def __init__(self, application: ASGI3Application) -> None:
        self.application = application
        self.executors = itertools.cycle(
            [ThreadPoolExecutor(max_workers=1) for _ in range(settings.DATABASE_POOL_SIZE)]
        )

    async def __call__(
        self, scope: Scope, receive: ASGIReceiveCallable, send: ASGISendCallable
    ) -> None:
        executor = next(self.executors) if scope.get("path") == "/ai" else None
        async with ThreadSensitiveContext(executor=executor):
            await self.application(scope, receive, send)
