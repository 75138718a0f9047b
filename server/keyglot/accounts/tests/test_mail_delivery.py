"""Delivery through a real Celery worker, the PostgreSQL broker and SMTP."""

import asyncio
import re
import sys
from datetime import timedelta

import pytest
from aiosmtpd.controller import Controller
from django.db import connection
from django.utils import timezone

from keyglot.accounts.models import EmailCode
from keyglot.accounts.tasks import enqueue_unsent_mail, send_code_mail
from keyglot.core.tasks import purge_expired_rows
from testing.processes import find_free_port, run_process, wait_until

WORKER_COMMAND = [sys.executable, "-m", "celery", "-A", "keyglot", "worker", "--pool=solo"]


class SmtpHandler:
    def __init__(self):
        self.port = find_free_port()
        self.messages = []
        self.recipient_count = 0
        self.recipient_reply = "250 OK"
        self.is_stalled = False

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        is_stalled = self.is_stalled
        self.recipient_count += 1
        if is_stalled:
            await asyncio.Event().wait()
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(envelope.content.decode())
        return "250 OK"

    def read_code(self):
        wait_until(lambda: self.messages)
        return re.search(r"code is (\d{6})", self.messages[-1])[1]


@pytest.fixture
def smtp(settings):
    handler = SmtpHandler()
    controller = Controller(handler, hostname="127.0.0.1", port=handler.port, ready_timeout=30)
    controller.start()
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST, settings.EMAIL_PORT = "127.0.0.1", handler.port
    settings.EMAIL_USE_TLS = False
    yield handler
    controller.stop()


@pytest.fixture
def run_worker(smtp, settings):
    settings.CELERY_TASK_ALWAYS_EAGER = False
    environment = {
        "DJANGO_SETTINGS_MODULE": "keyglot.settings",
        "EMAIL_HOST": "127.0.0.1",
        "EMAIL_PORT": str(smtp.port),
        "EMAIL_USE_TLS": "false",
    }
    return lambda: run_process(WORKER_COMMAND, environment)


def enqueue_overdue_mail():
    EmailCode.objects.update(requested_at=timezone.now() - timedelta(minutes=2))
    enqueue_unsent_mail()


def count_consumed_broker_messages():
    with connection.cursor() as cursor:
        cursor.execute("SELECT count(*) FROM kombu_message WHERE NOT visible")
        return cursor.fetchone()[0]


def test_mail_survives_a_worker_that_is_killed_while_sending(api, smtp, run_worker):
    smtp.is_stalled = True
    client = api.sign_up()
    with run_worker() as worker:
        wait_until(lambda: smtp.recipient_count)
        worker.kill()
    smtp.is_stalled = False

    enqueue_overdue_mail()
    with run_worker():
        code = smtp.read_code()

    assert client.post("/auth/verify", {"code": code}).status_code == 200


def test_purging_deletes_consumed_broker_messages(api, smtp, run_worker):
    api.sign_up()
    with run_worker():
        wait_until(lambda: smtp.messages and count_consumed_broker_messages())

    purge_expired_rows()

    assert count_consumed_broker_messages() == 0


def test_a_temporary_smtp_failure_is_retried(api, smtp):
    smtp.recipient_reply = "451 Try again later"

    api.sign_up()

    assert smtp.recipient_count == 1 + send_code_mail.max_retries


def test_mail_is_sent_after_an_outage_that_outlasts_the_retries(api, smtp, settings):
    settings.EMAIL_PORT = find_free_port()
    client = api.sign_up()
    settings.EMAIL_PORT = smtp.port

    enqueue_overdue_mail()

    assert client.post("/auth/verify", {"code": smtp.read_code()}).status_code == 200


def test_a_permanently_refused_recipient_is_not_retried(api, smtp):
    smtp.recipient_reply = "550 No such user"
    api.sign_up()

    enqueue_overdue_mail()

    assert smtp.recipient_count == 1


def test_a_task_that_runs_twice_sends_one_mail(api, smtp):
    api.sign_up()

    send_code_mail(EmailCode.objects.get().pk)

    assert len(smtp.messages) == 1
