import logging

from tabbas.accounts.authorization import allow_anonymous
from tabbas.api import create_blueprint
from tabbas.errors import UnavailableError
from tabbas.health.schemas import HealthResponse
from tabbas.health.service import probe_database, probe_media_directory, probe_redis

logger = logging.getLogger(__name__)

blueprint = create_blueprint("health")


@blueprint.get("/health/live", responses={200: HealthResponse})
@allow_anonymous
def get_liveness() -> HealthResponse:
    return HealthResponse(status="ok")


@blueprint.get("/health/ready", responses={200: HealthResponse})
@allow_anonymous
def get_readiness() -> HealthResponse:
    """Answer 503 when work cannot be stored. Without Redis it can, so that is only degraded."""
    if failure := probe_database() or probe_media_directory():
        logger.error(failure)
        raise UnavailableError("the database or the media directory is unavailable")
    if failure := probe_redis():
        logger.error(failure)
        return HealthResponse(status="degraded")
    return HealthResponse(status="ok")
