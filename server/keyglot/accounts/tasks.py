"""Mail delivery. The broker loses a killed worker's tasks, so EmailCode rows are the queue."""

import logging
from datetime import timedelta
from smtplib import SMTPRecipientsRefused

from celery import shared_task
from django.core.mail import send_mail
from django.db import transaction
from django.template.loader import render_to_string
from django.utils import timezone

from keyglot.accounts.codes import CODE_LIFETIME, generate_code
from keyglot.accounts.models import EmailCode, User

logger = logging.getLogger(__name__)

REENQUEUE_DELAY = timedelta(minutes=1)
FIRST_PERMANENT_SMTP_STATUS = 500


# SMTPException is an OSError. After the last retry, enqueue_unsent_mail takes over.
@shared_task(autoretry_for=(OSError,), retry_backoff=2, max_retries=3)
@transaction.atomic
def send_code_mail(email_code_id: int) -> None:
    """Mails a new code unless one was sent. An SMTP failure rolls the row back to unsent."""
    unsent_codes = EmailCode.objects.select_for_update(skip_locked=True).filter(sent_at=None)
    email_code = unsent_codes.filter(pk=email_code_id).first()
    if email_code is None:
        return
    code = generate_code(email_code)
    if email_code.user_id:
        _send_code(email_code, code, "Verify your e-mail for Keyglot", "verification.txt")
    elif User.objects.filter_by_email(email_code.email).exists():
        _send_code(email_code, code, "Reset your Keyglot password", "password_reset.txt")


@shared_task
def enqueue_unsent_mail() -> None:
    overdue_codes = EmailCode.objects.filter(
        sent_at=None, requested_at__lt=timezone.now() - REENQUEUE_DELAY
    )
    for email_code_id in overdue_codes.values_list("pk", flat=True):
        # Expires at the next run of this task, so that an outage does not grow the queue.
        send_code_mail.apply_async((email_code_id,), expires=REENQUEUE_DELAY.total_seconds())


def _send_code(email_code: EmailCode, code: str, subject: str, template_name: str) -> None:
    context = {"code": code, "lifetime_minutes": CODE_LIFETIME // timedelta(minutes=1)}
    body = render_to_string(f"accounts/{template_name}", context)
    try:
        send_mail(subject, body, from_email=None, recipient_list=[email_code.email])
    except SMTPRecipientsRefused as error:
        [(status, _)] = error.recipients.values()
        if status < FIRST_PERMANENT_SMTP_STATUS:
            raise
        logger.warning("SMTP refused the recipient of code %d with %d", email_code.pk, status)
