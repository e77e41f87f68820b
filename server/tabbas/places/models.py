from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from tabbas.extensions import Base


class Place(Base):
    """A prospect that the operator imported. Provider.external_place_id refers to its id."""

    __tablename__ = "place"
    # PostgreSQL cannot estimate geometric filters and always scans by distance. Without category_id
    # in the index, a search for a rare category would read every place within the radius.
    __table_args__ = (
        Index(
            "ix_place_category_id_position",
            "category_id",
            text("point(lat, lng)"),
            postgresql_using="gist",
        ),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    category_id: Mapped[str] = mapped_column(ForeignKey("category.id"))
    address: Mapped[str]
    phone: Mapped[str | None]
