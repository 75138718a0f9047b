from collections.abc import Awaitable, Callable

from django.conf import settings
from django.http import HttpRequest, HttpResponseBase
from django.utils.decorators import async_only_middleware

from keyglot.ai.views import AiView

Handler = Callable[[HttpRequest], Awaitable[HttpResponseBase]]


@async_only_middleware
def dispatch_ai_requests(get_response: Handler) -> Handler:
    """Hands /ai to its view without the remaining middleware.

    That middleware serves the admin's cookies and pages. Each of its hooks is a switch to a
    thread, and together they took a quarter of an AI request's CPU time.
    """
    ai_view = AiView.as_view()

    async def middleware(request: HttpRequest) -> HttpResponseBase:
        needs_redirect = settings.SECURE_SSL_REDIRECT and not request.is_secure()
        if request.path_info != "/ai" or needs_redirect:
            return await get_response(request)
        response: HttpResponseBase = (await ai_view(request)).render()
        return response

    return middleware
