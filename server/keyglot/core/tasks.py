from datetime import timedelta

from celery import shared_task
from channels_postgres.models import GroupChannel, Message
from django.conf import settings
from django.contrib.sessions.models import Session
from django.db import connection
from django.utils import timezone

from keyglot.accounts.codes import CODE_LIFETIME
from keyglot.accounts.models import EmailCode, LoginSession
from keyglot.billing.models import RetainedUsage
from keyglot.core.models import RateLimitCounter

UNSENT_MAIL_LIFETIME = timedelta(days=7)
BROKER_TABLE = "kombu_message"


@shared_task
def purge_expired_rows() -> None:
    """Celery's own backend_cleanup task purges task results."""
    now = timezone.now()
    RateLimitCounter.objects.filter(expires_at__lt=now).delete()
    RetainedUsage.objects.filter(expires_at__lt=now).delete()
    EmailCode.objects.filter(sent_at__lt=now - CODE_LIFETIME).delete()
    EmailCode.objects.filter(sent_at=None, requested_at__lt=now - UNSENT_MAIL_LIFETIME).delete()
    idle_since = now - settings.LOGIN_SESSION_IDLE_LIFETIME
    LoginSession.objects.filter(refreshed_at__lt=idle_since).delete()
    Session.objects.filter(expire_date__lt=now).delete()
    GroupChannel.objects.filter(expire__lt=now).delete()
    Message.objects.filter(expire__lt=now).delete()
    _purge_consumed_broker_messages()


def _purge_consumed_broker_messages() -> None:
    # The broker creates its table on first use, and only hides the messages that it delivers.
    if BROKER_TABLE in connection.introspection.table_names():
        with connection.cursor() as cursor:
            cursor.execute(f"DELETE FROM {BROKER_TABLE} WHERE NOT visible")
