from typing import Any

from rest_framework import serializers
from rest_framework.request import Request

from keyglot.core.errors import ErrorCode


class ErrorSerializer(serializers.Serializer[Any]):
    code = serializers.ChoiceField(ErrorCode.choices)
    message = serializers.CharField()
    retryAfterSeconds = serializers.IntegerField(required=False)

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        # A class attribute named `fields` would shadow Serializer.fields.
        messages = serializers.ListField(child=serializers.CharField())
        return {
            **super().get_fields(),
            "fields": serializers.DictField(child=messages, required=False),
        }


class HealthSerializer(serializers.Serializer[Any]):
    ok = serializers.BooleanField()


def describe_errors(*statuses: int) -> dict[int, type[ErrorSerializer]]:
    """Returns the OpenAPI `responses` entries for these error statuses."""
    return dict.fromkeys(statuses, ErrorSerializer)


def parse_body(
    serializer_class: type[serializers.Serializer[Any]], request: Request
) -> dict[str, Any]:
    serializer = serializer_class(data=request.data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
