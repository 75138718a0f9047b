from dataclasses import dataclass

from django.db import models

from keyglot.core.errors import ApiError, ErrorCode

MAX_TEXT_LENGTH = 4000


class Tone(models.TextChoices):
    PROFESSIONAL = "professional"
    FRIENDLY = "friendly"
    FRIENDLY_FIRM = "friendlyFirm"
    SHORT_DIRECT = "shortDirect"


class Strength(models.IntegerChoices):
    LIGHT = 1
    MEDIUM = 2
    STRONG = 3


class Formality(models.TextChoices):
    AUTO = "auto"
    INFORMAL = "informal"
    FORMAL = "formal"


# repr=False keeps message text out of logs and tracebacks.
@dataclass(frozen=True, repr=False)
class AiRequest:
    feature: str
    text: str
    source_lang: str | None = None
    target_lang: str | None = None
    tone: str | None = None
    strength: int | None = None
    formality: str | None = None


@dataclass(frozen=True, repr=False)
class Completion:
    output: str
    detected_lang: str | None


class ModelError(ApiError):
    """A failed model call. `reason` is logged, so it must not contain message text."""

    def __init__(self, reason: str, code: ErrorCode = ErrorCode.MODEL_ERROR) -> None:
        super().__init__(code)
        self.reason = reason
