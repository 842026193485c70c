"""Rate limits. Attempts are counted in Redis, so a rolled-back request still counts."""

import math
import time

from limits import RateLimitItem

from stoopsweep.core.context import Context
from stoopsweep.core.error_codes import ErrorCode
from stoopsweep.core.errors import RateLimitError


async def enforce_rate_limit(
    context: Context, *, limit: RateLimitItem, scope: str, key: str, code: ErrorCode = ErrorCode.RATE_LIMITED
) -> None:
    """Count one attempt for `key` in `scope`, or raise RateLimitError when `limit` is reached."""
    rate_limiter = context.runtime.rate_limiter
    if await rate_limiter.hit(limit, scope, key):
        return
    window = await rate_limiter.get_window_stats(limit, scope, key)
    error = RateLimitError(f"Rate limit for {scope} is {limit}", code=code)
    error.headers = {"Retry-After": str(max(1, math.ceil(window.reset_time - time.time())))}
    raise error
