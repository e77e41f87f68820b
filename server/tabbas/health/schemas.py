from typing import Literal

from tabbas.schemas import ResponseModel


class HealthResponse(ResponseModel):
    status: Literal["ok", "degraded"]
