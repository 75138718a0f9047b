"""Tells an account's open sockets that it changed. Messages carry no account data."""

from typing import cast
from uuid import UUID

from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction

from keyglot.live.layer import ChannelLayer


def get_group_name(user_id: UUID) -> str:
    return f"account.{user_id}"


def notify_on_commit(user_id: UUID) -> None:
    channel_layer = cast(ChannelLayer, channel_layers[DEFAULT_CHANNEL_LAYER])
    message = {"type": "account.changed"}
    # robust: the app works without live updates, so a failure must not fail the request.
    transaction.on_commit(
        lambda: channel_layer.group_send_sync(get_group_name(user_id), message), robust=True
    )
