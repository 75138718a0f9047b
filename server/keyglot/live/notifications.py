"""Tells an account's open sockets that it changed. Messages carry no account data."""

import logging
from uuid import UUID

import psycopg
from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction

logger = logging.getLogger(__name__)


def get_group_name(user_id: UUID) -> str:
    return f"account.{user_id}"


async def notify_account_changed(user_id: UUID) -> None:
    """Never fails the request that made the change: the app works without live updates."""
    channel_layer = channel_layers[DEFAULT_CHANNEL_LAYER]
    try:
        await channel_layer.group_send(get_group_name(user_id), {"type": "account.changed"})
    except psycopg.Error:
        logger.exception("The live update for account %s was not sent", user_id)


def notify_on_commit(user_id: UUID) -> None:
    """For synchronous views. The layer's connection pool belongs to the ASGI event loop."""
    transaction.on_commit(lambda: async_to_sync(notify_account_changed)(user_id))
