from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from keyglot.accounts.authentication import get_verified_user
from keyglot.billing.serializers import PurchaseRequestSerializer
from keyglot.billing.services import redeem_purchase
from keyglot.core.rate_limits import enforce_rate_limit
from keyglot.core.serializers import describe_errors, parse_body, serialize
from keyglot.usage.serializers import AccountStateSerializer


class PurchaseView(APIView):
    @extend_schema(
        operation_id="redeemPurchase",
        request=PurchaseRequestSerializer,
        responses={200: AccountStateSerializer, **describe_errors(400, 401, 403, 409, 429, 503)},
    )
    def post(self, request: Request) -> Response:
        """Verifies a purchase, renewal or restored purchase, and sets the plan."""
        user = get_verified_user(request)
        body = parse_body(PurchaseRequestSerializer, request)
        enforce_rate_limit("purchase_account", user.pk)
        return Response(serialize(AccountStateSerializer, redeem_purchase(user=user, **body)))
