"""The API's error codes, and the exception that services raise to return one."""

from django.db import models


class ErrorCode(models.TextChoices):
    VALIDATION_FAILED = "validation_failed"
    INVALID_REQUEST = "invalid_request"
    BODY_TOO_LARGE = "body_too_large"
    NOT_FOUND = "not_found"
    UNAUTHENTICATED = "unauthenticated"
    INVALID_CREDENTIALS = "invalid_credentials"
    EMAIL_TAKEN = "email_taken"
    INVALID_CODE = "invalid_code"
    EXPIRED_CODE = "expired_code"
    UNVERIFIED = "unverified"
    QUOTA_EXCEEDED = "quota_exceeded"
    RATE_LIMITED = "rate_limited"
    MODEL_ERROR = "model_error"
    MODEL_UNAVAILABLE = "model_unavailable"
    MODEL_TIMEOUT = "model_timeout"
    INVALID_PURCHASE = "invalid_purchase"
    PURCHASE_IN_USE = "purchase_in_use"
    BILLING_UNAVAILABLE = "billing_unavailable"
    SERVER_ERROR = "server_error"


STATUS_AND_MESSAGE = {
    ErrorCode.VALIDATION_FAILED: (400, "Some fields are not valid."),
    ErrorCode.INVALID_REQUEST: (400, "The request is not valid."),
    ErrorCode.BODY_TOO_LARGE: (413, "The request body is too large."),
    ErrorCode.NOT_FOUND: (404, "This path does not exist."),
    ErrorCode.UNAUTHENTICATED: (401, "Sign in again."),
    ErrorCode.INVALID_CREDENTIALS: (400, "The e-mail address or password is wrong."),
    ErrorCode.EMAIL_TAKEN: (400, "This address already has an account. Sign in instead."),
    ErrorCode.INVALID_CODE: (400, "That code is wrong. Check the latest e-mail."),
    ErrorCode.EXPIRED_CODE: (400, "That code no longer works. Ask for a new one."),
    ErrorCode.UNVERIFIED: (403, "Verify your e-mail address first."),
    ErrorCode.QUOTA_EXCEEDED: (402, "Limit reached."),
    ErrorCode.RATE_LIMITED: (429, "Too many requests. Try again later."),
    ErrorCode.MODEL_ERROR: (502, "The AI gave no usable result. Try again."),
    ErrorCode.MODEL_UNAVAILABLE: (503, "The AI is not available. Try again later."),
    ErrorCode.MODEL_TIMEOUT: (504, "The AI took too long. Try again."),
    ErrorCode.INVALID_PURCHASE: (400, "This purchase could not be verified."),
    ErrorCode.PURCHASE_IN_USE: (409, "This purchase belongs to another account."),
    ErrorCode.BILLING_UNAVAILABLE: (503, "Subscriptions are not available."),
    ErrorCode.SERVER_ERROR: (500, "Something went wrong. Try again."),
}


class ApiError(Exception):
    """An error response. With `field`, its message is also listed under that field's name."""

    def __init__(
        self, code: ErrorCode, *, field: str | None = None, retry_after_seconds: int | None = None
    ) -> None:
        super().__init__(code.value)
        self.code = code
        self.status, self.message = STATUS_AND_MESSAGE[code]
        self.field = field
        self.retry_after_seconds = retry_after_seconds

    def build_body(self) -> dict[str, object]:
        body: dict[str, object] = {"code": self.code.value, "message": self.message}
        if self.field:
            body["fields"] = {self.field: [self.message]}
        if self.retry_after_seconds is not None:
            body["retryAfterSeconds"] = self.retry_after_seconds
        return body
