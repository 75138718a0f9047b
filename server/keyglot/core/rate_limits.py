"""Rate limits that hold across worker processes. DRF's throttles count per process, or race."""

import ipaddress
import math

from django.conf import settings
from django.db import connection
from django.http import HttpRequest
from django.utils.crypto import salted_hmac

from keyglot.core.errors import ApiError, ErrorCode

# The ORM has no upsert that increments.
INCREMENT_SQL = """
    INSERT INTO core_ratelimitcounter AS counter (key, request_count, expires_at)
    VALUES (%s, 1, now() + make_interval(secs => %s))
    ON CONFLICT (key) DO UPDATE SET
        request_count = CASE WHEN counter.expires_at > now()
            THEN counter.request_count + 1 ELSE 1 END,
        expires_at = CASE WHEN counter.expires_at > now()
            THEN counter.expires_at ELSE excluded.expires_at END
    RETURNING request_count, expires_at - now()
"""
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def enforce_rate_limit(scope: str, subject: object) -> None:
    """Counts one request by `subject`, and raises once it exceeds settings.RATE_LIMITS[scope]."""
    max_request_count, window = settings.RATE_LIMITS[scope]
    key = salted_hmac(scope, str(subject), algorithm="sha256").hexdigest()
    with connection.cursor() as cursor:
        cursor.execute(INCREMENT_SQL, [key, window.total_seconds()])
        request_count, remaining_time = cursor.fetchone()
    if request_count > max_request_count:
        retry_after_seconds = math.ceil(remaining_time.total_seconds())
        raise ApiError(ErrorCode.RATE_LIMITED, retry_after_seconds=retry_after_seconds)


def get_client_network(request: HttpRequest) -> str:
    """Returns the client's IPv4 address or IPv6 /64, as the outermost trusted proxy saw it."""
    hops = [*request.headers.get("X-Forwarded-For", "").split(","), request.META["REMOTE_ADDR"]]
    client_hop = hops[-(settings.TRUSTED_PROXY_COUNT + 1) :][0].strip()
    try:
        address = ipaddress.ip_address(client_hop)
    except ValueError:
        return str(request.META["REMOTE_ADDR"])
    if isinstance(address, ipaddress.IPv4Address):
        return str(address)
    network = ipaddress.ip_network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)
