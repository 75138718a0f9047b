from typing import Any

from rest_framework import serializers

from keyglot.accounts.serializers import AccountSerializer
from keyglot.usage.models import Plan, Quota


class LimitsSerializer(serializers.Serializer[Any]):
    translate = serializers.IntegerField()
    grammar = serializers.IntegerField()
    rewrite = serializers.IntegerField()
    ask = serializers.IntegerField()


class UsageSerializer(serializers.Serializer[Quota]):
    plan = serializers.ChoiceField(Plan.choices)
    periodStart = serializers.DateTimeField(source="period_start")
    resetsAt = serializers.DateTimeField(source="resets_at")
    translateUsed = serializers.IntegerField(source="translate_used")
    grammarUsed = serializers.IntegerField(source="grammar_used")
    rewriteUsed = serializers.IntegerField(source="rewrite_used")
    askUsed = serializers.IntegerField(source="ask_used")
    limits = LimitsSerializer()


class AccountStateSerializer(serializers.Serializer[Quota]):
    """The result of a purchase, and each message of /ws/account."""

    account = AccountSerializer(source="*")
    usage = UsageSerializer(source="*")
