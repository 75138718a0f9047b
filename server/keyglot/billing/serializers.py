from typing import Any

from rest_framework import serializers

from keyglot.billing.models import PRODUCT_CHOICES


class PurchaseRequestSerializer(serializers.Serializer[Any]):
    productId = serializers.ChoiceField(PRODUCT_CHOICES, source="product_id")
    purchaseToken = serializers.CharField(source="purchase_token", max_length=4096)
