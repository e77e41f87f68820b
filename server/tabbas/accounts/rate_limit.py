"""The sign-in limit for each client address."""

from typing import cast

from flask import Flask
from flask.blueprints import BlueprintSetupState
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from tabbas.config import Settings

# A mobile carrier puts many agents behind one address.
MAX_SIGN_INS_PER_MINUTE = 120
REDIS_TIMEOUT_SECONDS = 1

# While Redis is unreachable, each process counts in its own memory.
limiter = Limiter(get_remote_address, in_memory_fallback_enabled=True)
limit_sign_in_rate = limiter.limit(
    f"{MAX_SIGN_INS_PER_MINUTE} per minute",
    error_message=f"client address exceeded {MAX_SIGN_INS_PER_MINUTE} sign-ins per minute",
)


def configure_limiter(state: BlueprintSetupState) -> None:
    app = cast(Flask, state.app)
    settings: Settings = app.config["SETTINGS"]
    app.config.update(
        RATELIMIT_STORAGE_URI=settings.redis_url.get_secret_value(),
        RATELIMIT_STORAGE_OPTIONS={
            "key_prefix": f"{settings.redis_key_prefix}rate_limit",
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
        },
    )
    limiter.init_app(app)
