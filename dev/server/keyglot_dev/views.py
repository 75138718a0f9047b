from rest_framework.request import Request
from rest_framework.response import Response

from keyglot.core.views import PublicView
from keyglot_dev.seeding import seed_account


class SeedAccountView(PublicView):
    """Lets an end-to-end test create its own login without starting a process."""

    schema = None

    def post(self, request: Request) -> Response:
        seed_account(**dict(request.data))
        return Response(status=204)
