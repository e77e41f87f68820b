from tabbas.config import get_settings
from tabbas.privacy.schemas import Operator


def get_configured_operator() -> Operator:
    settings = get_settings()
    return Operator(name=settings.operator_name, contact=settings.operator_contact)
