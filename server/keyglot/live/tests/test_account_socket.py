import json
from contextlib import ExitStack

import pytest
from channels_postgres.core import ASYNCIO_EVENT_CHANNEL_MAPPING
from channels_postgres.models import GroupChannel
from django.db import connection
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from testing.api_client import read_mailed_code
from testing.processes import wait_until

LISTENERS = "pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'"


@pytest.fixture
def open_socket(server_url):
    with ExitStack() as stack:
        url = f"{server_url.replace('http', 'ws')}/ws/account"
        yield lambda: stack.enter_context(connect(url, proxy=None))


@pytest.fixture
def subscribe(open_socket):
    """Returns an authenticated socket whose first state has been read."""

    def subscribe_client(client):
        socket = open_socket()
        socket.send(json.dumps({"access": client.access}))
        receive_state(socket)
        wait_until(lambda: select_from_listeners("pid"))
        return socket

    return subscribe_client


def receive_state(socket):
    return json.loads(socket.recv(timeout=10))


def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as closure:
        socket.recv(timeout=10)
    return closure.value.rcvd.code


def select_from_listeners(expression):
    with connection.cursor() as cursor:
        cursor.execute(f"SELECT {expression} FROM {LISTENERS}")
        return cursor.fetchall()


def test_the_current_state_is_sent_at_once(open_socket, pro_client):
    socket = open_socket()

    socket.send(json.dumps({"access": pro_client.access}))

    expected = {"account": pro_client.get("/account").json(), "usage": pro_client.get_usage()}
    assert receive_state(socket) == expected


@pytest.mark.parametrize("message", ['{"access": "nonsense"}', '{"access": null}', "[]", "{", b"x"])
def test_a_first_message_without_a_valid_token_closes_the_socket(open_socket, message):
    socket = open_socket()

    socket.send(message)

    assert receive_close_code(socket) == 4401


def test_verification_is_pushed(api, subscribe):
    client = api.sign_up()
    socket = subscribe(client)

    client.post("/auth/verify", {"code": read_mailed_code()})

    assert receive_state(socket)["account"]["verified"] is True


@pytest.mark.usefixtures("purchase_verifier")
def test_a_plan_change_is_pushed(free_client, subscribe):
    socket = subscribe(free_client)
    purchase = {"productId": "proAnnual", "purchaseToken": "annual-token"}

    free_client.post("/billing/purchases", purchase)

    assert receive_state(socket)["account"]["plan"] == "proAnnual"


def test_usage_is_pushed(pro_client, model, subscribe):
    socket = subscribe(pro_client)

    pro_client.translate()

    assert receive_state(socket)["usage"]["translateUsed"] == 1


def test_another_accounts_change_is_not_pushed(pro_client, create_client, model, subscribe):
    socket = subscribe(create_client("other@example.org"))

    pro_client.translate()

    with pytest.raises(TimeoutError):
        socket.recv(timeout=0.5)


def test_sign_out_closes_the_socket(free_client, subscribe):
    socket = subscribe(free_client)

    free_client.post("/auth/signout", {"refresh": free_client.refresh})

    assert receive_close_code(socket) == 4401


def test_updates_resume_after_the_listener_loses_its_connection(pro_client, model, subscribe):
    socket = subscribe(pro_client)
    select_from_listeners("pg_terminate_backend(pid, 5000)")

    pro_client.translate()

    assert receive_state(socket)["usage"]["translateUsed"] == 1


def test_a_closed_socket_leaves_no_group_member_or_queue(free_client, subscribe):
    socket = subscribe(free_client)
    channel = GroupChannel.objects.latest("pk").channel

    socket.close()
    wait_until(lambda: channel not in ASYNCIO_EVENT_CHANNEL_MAPPING, timeout_seconds=10)

    assert not GroupChannel.objects.filter(channel=channel).exists()


def test_verification_closes_the_socket_of_another_account_with_the_address(api, subscribe):
    socket = subscribe(api.sign_up())
    owner = api.sign_up()

    owner.post("/auth/verify", {"code": read_mailed_code()})

    assert receive_close_code(socket) == 4401
