from sqlalchemy.orm import Mapped, mapped_column

from tabbas.extensions import Base, Synced


class Category(Synced, Base):
    __tablename__ = "category"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(unique=True)
    group_name: Mapped[str]
    sort_order: Mapped[int]
