from typing import Any

import regex
from rest_framework import serializers

from keyglot.ai.languages import LANGUAGE_CHOICES
from keyglot.ai.types import MAX_TEXT_LENGTH, Formality, Strength, Tone
from keyglot.usage.models import Feature
from keyglot.usage.serializers import LimitsSerializer

VISIBLE_CHARACTER = regex.compile(r"[^\s\p{Cc}\p{Cf}]")


class AiRequestSerializer(serializers.Serializer[Any]):
    feature = serializers.ChoiceField(Feature.choices)
    text = serializers.CharField(
        max_length=MAX_TEXT_LENGTH, help_text="The length is counted in code points."
    )
    sourceLang = serializers.ChoiceField(
        LANGUAGE_CHOICES, source="source_lang", required=False, allow_null=True
    )
    targetLang = serializers.ChoiceField(
        LANGUAGE_CHOICES,
        source="target_lang",
        required=False,
        allow_null=True,
        help_text="Required for translate.",
    )
    tone = serializers.ChoiceField(
        Tone.choices, required=False, allow_null=True, help_text="Required for rewrite."
    )
    strength = serializers.ChoiceField(
        Strength.choices, required=False, allow_null=True, help_text="For rewrite; 2 if omitted."
    )
    formality = serializers.ChoiceField(
        Formality.choices,
        required=False,
        allow_null=True,
        help_text="For translate; auto if omitted.",
    )

    def validate_text(self, text: str) -> str:
        if not VISIBLE_CHARACTER.search(text):
            raise serializers.ValidationError("This field may not be blank.")
        return text

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["feature"] == Feature.TRANSLATE and not attrs.get("target_lang"):
            raise serializers.ValidationError({"targetLang": "Required for translate."})
        if attrs["feature"] == Feature.REWRITE and not attrs.get("tone"):
            raise serializers.ValidationError({"tone": "Required for rewrite."})
        return attrs


class AiResultSerializer(serializers.Serializer[Any]):
    requestId = serializers.UUIDField(source="request_id")
    output = serializers.CharField(source="completion.output")
    detectedLang = serializers.ChoiceField(
        LANGUAGE_CHOICES,
        source="completion.detected_lang",
        allow_null=True,
        help_text="Null for ask, an unsupported language or a text that is too short to tell.",
    )
    remaining = serializers.IntegerField(help_text="Requests left for this feature.")
    limits = LimitsSerializer()
