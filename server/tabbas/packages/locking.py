from uuid import UUID

from tabbas.extensions import db
from tabbas.packages.models import Package


def lock_package(package_id: UUID) -> Package | None:
    """Lock and reload the row. A caller that also locks the provider locks the package first."""
    lock = {"key_share": True}
    return db.session.get(Package, package_id, with_for_update=lock, populate_existing=True)
