import functools
from typing import Any

from rest_framework import serializers
from rest_framework.request import Request

from keyglot.core.errors import ErrorCode

SerializerClass = type[serializers.Serializer[Any]]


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


def parse_body(serializer_class: SerializerClass, request: Request) -> dict[str, Any]:
    return dict(_get_serializer(serializer_class).run_validation(request.data))


def serialize(serializer_class: SerializerClass, instance: object) -> dict[str, Any]:
    return _get_serializer(serializer_class).to_representation(instance)


@functools.cache
def _get_serializer(serializer_class: SerializerClass) -> serializers.Serializer[Any]:
    """Shares one instance: each new one deep-copies its fields, a fifth of a request's CPU time.

    `run_validation` and `to_representation` keep no state on the instance.
    """
    return serializer_class()
