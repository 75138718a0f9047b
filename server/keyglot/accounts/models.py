import uuid
from typing import ClassVar

from django.contrib.auth.models import AbstractBaseUser, BaseUserManager, PermissionsMixin
from django.core.exceptions import ValidationError
from django.db import models, transaction
from django.utils import timezone

from keyglot.usage.models import Quota


def normalize_email(email: str) -> str:
    return email.strip().lower()


class UserManager(BaseUserManager["User"]):
    def create_user(self, email: str, password: str | None, **fields: bool) -> "User":
        user = self.model(email=normalize_email(email), **fields)
        user.set_password(password)
        with transaction.atomic():
            user.save()
            Quota.objects.create(user=user)
        return user

    def create_superuser(self, email: str, password: str | None = None) -> "User":
        if self.filter_by_email(email).filter(is_verified=True).exists():
            raise ValidationError(f"{email} already has an account. Make it staff in the admin.")
        return self.create_user(email, password, is_verified=True, is_staff=True, is_superuser=True)

    def filter_by_email(self, email: str) -> models.QuerySet["User"]:
        """Returns the address's accounts: the verified one first, then the newest."""
        return self.filter(email=normalize_email(email)).order_by("-is_verified", "-created_at")


class User(AbstractBaseUser, PermissionsMixin):
    """An account.

    Several unverified accounts can share an address, so that a stranger's sign-up cannot block
    its owner. The first to be verified keeps the address, and the others are deleted.
    """

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    email = models.EmailField("e-mail address", db_index=True)
    is_verified = models.BooleanField("verified", default=False)
    is_active = models.BooleanField("active", default=True)
    is_staff = models.BooleanField("staff", default=False)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"
    EMAIL_FIELD = "email"

    class Meta:
        verbose_name = "account"
        constraints = (
            models.UniqueConstraint(
                fields=["email"], condition=models.Q(is_verified=True), name="unique_verified_email"
            ),
        )


class LoginSession(models.Model):
    """One sign-in on one device. Its tokens carry its id, so deleting the row revokes them."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="login_sessions")
    refreshed_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return str(self.id)


class EmailCode(models.Model):
    """A mailed code. Until `sent_at` is set, the row is also the durable request to send it."""

    email = models.EmailField()
    # The account to verify. Null for a password reset, which is requested for an address.
    user = models.ForeignKey(User, on_delete=models.CASCADE, null=True)
    code_hash = models.CharField(max_length=64, blank=True)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    requested_at = models.DateTimeField(default=timezone.now)
    sent_at = models.DateTimeField(null=True)

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=["email", "user"], nulls_distinct=False, name="unique_email_code"
            ),
        )

    def __str__(self) -> str:
        return f"Code {self.pk}"
