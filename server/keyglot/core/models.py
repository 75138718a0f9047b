from django.db import models


class RateLimitCounter(models.Model):
    """The request count of one scope and subject in a fixed window."""

    # An HMAC, so that the table holds no IP or e-mail address.
    key = models.CharField(primary_key=True, max_length=64)
    request_count = models.PositiveIntegerField()
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return self.key
