from secrets import token_hex

from sqlalchemy import select, update

from tabbas.extensions import db
from tabbas.sync.models import SyncEpoch


def get_epoch() -> str:
    return db.session.scalars(select(SyncEpoch.value)).one()


def rotate_epoch() -> str:
    epoch = token_hex(4)
    db.session.execute(update(SyncEpoch).values(value=epoch))
    return epoch
