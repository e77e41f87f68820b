from secrets import token_hex
from time import time_ns

from sqlalchemy import func, select, update

from tabbas.extensions import db
from tabbas.sync.models import SyncEpoch


def get_epoch() -> str:
    return db.session.scalars(select(SyncEpoch.value)).one()


def rotate_epoch() -> str:
    epoch = token_hex(4)
    db.session.execute(update(SyncEpoch).values(value=epoch))
    # Devices hold message sequence numbers that the backup lacks; new ones must exceed them.
    sequence_name = func.pg_get_serial_sequence("message", "sequence")
    db.session.execute(select(func.setval(sequence_name, time_ns() // 1_000_000)))
    return epoch
