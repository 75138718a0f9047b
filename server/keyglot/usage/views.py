from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from keyglot.accounts.authentication import get_user
from keyglot.core.serializers import describe_errors, serialize
from keyglot.usage.quotas import get_quota
from keyglot.usage.serializers import UsageSerializer


class UsageView(APIView):
    @extend_schema(
        operation_id="getUsage", responses={200: UsageSerializer, **describe_errors(401)}
    )
    def get(self, request: Request) -> Response:
        """Returns the plan, with the used counts and limits of the current period."""
        return Response(serialize(UsageSerializer, get_quota(get_user(request))))
