import asyncio
import logging
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from channels.db import database_sync_to_async
from django.conf import settings

from keyglot.accounts.models import User
from keyglot.ai.outputs import parse_completion
from keyglot.ai.prompts import build_prompt
from keyglot.ai.provider import fetch_content
from keyglot.ai.types import AiRequest, Completion, ModelError
from keyglot.core.errors import ErrorCode
from keyglot.core.rate_limits import enforce_rate_limit
from keyglot.usage.models import Quota
from keyglot.usage.quotas import commit_request, refund_request, release_request, reserve_request

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class AiResult:
    request_id: UUID
    completion: Completion
    remaining: int
    limits: dict[str, int]


@dataclass
class RequestMeter:
    """The database steps of one request. They run in order, on one thread."""

    user: User
    feature: str
    request_id: UUID = field(default_factory=uuid4)
    is_committed: bool = False

    def reserve(self) -> None:
        enforce_rate_limit("ai_account", self.user.pk)
        reserve_request(request_id=self.request_id, user=self.user, feature=self.feature)

    def commit(self) -> Quota:
        quota = commit_request(request_id=self.request_id, user=self.user, feature=self.feature)
        self.is_committed = True
        return quota

    def cancel(self) -> None:
        # A disconnect does not interrupt a commit that has started.
        if self.is_committed:
            refund_request(user=self.user, feature=self.feature)
        else:
            release_request(request_id=self.request_id, user=self.user)


async def run_metered_request(user: User, request: AiRequest) -> AiResult:
    """Holds no database connection while it waits: each step returns its own to the pool."""
    meter = RequestMeter(user, request.feature)
    deadline = compute_deadline()
    try:
        # Inside `try`: a cancellation can arrive after the reservation is written.
        await database_sync_to_async(meter.reserve)()
        completion = await complete_request(request, deadline)
        quota = await database_sync_to_async(meter.commit)()
    except BaseException as error:
        await database_sync_to_async(meter.cancel)()
        if isinstance(error, ModelError):
            logger.warning("AI request %s (%s): %s", meter.request_id, meter.feature, error.reason)
        raise
    return AiResult(meter.request_id, completion, quota.get_remaining(meter.feature), quota.limits)


def compute_deadline() -> float:
    """Returns the event loop time by which a request that starts now has to complete."""
    return asyncio.get_running_loop().time() + settings.AI_DEADLINE_SECONDS


async def complete_request(request: AiRequest, deadline: float) -> Completion:
    try:
        async with asyncio.timeout_at(deadline):
            content = await fetch_content(build_prompt(request))
    except TimeoutError:
        raise ModelError("the deadline passed", ErrorCode.MODEL_TIMEOUT) from None
    return parse_completion(request, content)
