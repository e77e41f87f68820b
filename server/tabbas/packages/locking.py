from uuid import UUID

from tabbas.extensions import db
from tabbas.packages.models import Package
from tabbas.transactions import FOR_NO_KEY_UPDATE


def lock_package(package_id: UUID) -> Package | None:
    """Lock and reload the row. A caller that also locks the provider locks the package first."""
    return db.session.get(
        Package, package_id, with_for_update=FOR_NO_KEY_UPDATE, populate_existing=True
    )
