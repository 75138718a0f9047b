"""Tests call the real ASGI application, which Uvicorn serves from a thread, on a real database."""

import threading
from concurrent.futures import ThreadPoolExecutor

import pytest
import uvicorn
from django.conf import settings as django_settings
from django.core.management import call_command
from django.utils import timezone

from keyglot.accounts.models import EmailCode, User
from keyglot.accounts.sessions import start_session
from keyglot.billing.models import RetainedUsage
from keyglot.core.models import RateLimitCounter
from keyglot.usage.models import Plan, Quota
from testing.api_client import EMAIL, PASSWORD, ApiClient
from testing.model_stub import ModelStub
from testing.processes import create_temporary_database, find_free_port, wait_until


@pytest.fixture(scope="session")
def database(django_db_blocker):
    name = django_settings.DATABASES["default"]["NAME"]
    with create_temporary_database(name), django_db_blocker.unblock():
        call_command("migrate", verbosity=0)
        yield


@pytest.fixture(autouse=True)
def delete_rows(database):
    User.objects.all().delete()
    EmailCode.objects.all().delete()
    RateLimitCounter.objects.all().delete()
    RetainedUsage.objects.all().delete()


@pytest.fixture(scope="session")
def server_url(database):
    port = find_free_port()
    config = uvicorn.Config(
        "keyglot.asgi:application", port=port, proxy_headers=False, log_config=None
    )
    server = uvicorn.Server(config)
    thread = threading.Thread(target=server.run, daemon=True)
    thread.start()
    wait_until(lambda: server.started)
    yield f"http://127.0.0.1:{port}"
    server.should_exit = True
    thread.join()


@pytest.fixture
def model(settings):
    with ModelStub() as stub:
        threading.Thread(target=stub.serve_forever, args=[0.01], daemon=True).start()
        settings.AI_BASE_URL = stub.url
        settings.AI_MODEL = "test-model"
        yield stub
        stub.may_reply.set()
        stub.shutdown()


@pytest.fixture
def clock(time_machine):
    """Moves the time of the test and of the server, but not the database's."""
    time_machine.move_to(timezone.now())
    return time_machine


@pytest.fixture
def executor():
    with ThreadPoolExecutor(max_workers=40) as thread_pool:
        yield thread_pool


@pytest.fixture
def api(server_url):
    """A client that is not signed in."""
    return ApiClient(server_url)


@pytest.fixture
def create_client(server_url):
    """Creates an account and returns a client that is signed in to it."""

    def create(email=EMAIL, is_verified=True, **quota_fields):
        user = User.objects.create_user(email, PASSWORD, is_verified=is_verified)
        Quota.objects.filter(user=user).update(**quota_fields)
        tokens = start_session(user)
        return ApiClient(server_url, tokens.access, tokens.refresh)

    return create


@pytest.fixture
def free_client(create_client):
    return create_client()


@pytest.fixture
def pro_client(create_client):
    return create_client(plan=Plan.PRO_MONTHLY)


@pytest.fixture
def purchase_verifier(settings):
    settings.PURCHASE_VERIFIER = "testing.purchases.verify_purchase"
