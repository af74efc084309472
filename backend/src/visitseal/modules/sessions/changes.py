"""The change feed: an account's own sessions in commit order, after a cursor `EPOCH.NUMBER`."""

from uuid import UUID, uuid4

from sqlalchemy import bindparam, select, update

from visitseal.database import Transaction
from visitseal.modules.sessions.document import DOCUMENT_TEXT, build_page_json
from visitseal.modules.sessions.models import SessionRow, SyncEpochRow
from visitseal.modules.users.models import UserRow

CURSOR_PATTERN = r"^([0-9a-f-]{36}\.[0-9]{1,18})?$"

_INCREMENT_CHANGE_NUMBER = (
    update(UserRow)
    .where(UserRow.id == bindparam("user_id"))
    .values(last_change_number=UserRow.last_change_number + 1)
    .returning(UserRow.last_change_number)
)
_SELECT_EPOCH = select(SyncEpochRow.id)
_SELECT_CHANGES = (
    select(SessionRow.change_number, DOCUMENT_TEXT.label("document"))
    .where(
        SessionRow.worker_id == bindparam("user_id"),
        SessionRow.change_number > bindparam("last_number"),
    )
    .order_by(SessionRow.change_number)
    .limit(bindparam("row_count"))
)


def allocate_change_number(db: Transaction, user_id: UUID) -> int:
    """Return the account's next change number, and lock the account until the commit.

    The lock serialises the account's writes, so numbers commit in order and a pull skips none.
    Call this before reading anything that the write depends on.
    """
    return db.connection().execute(_INCREMENT_CHANGE_NUMBER, {"user_id": user_id}).scalar_one()


def resolve_cursor(db: Transaction, cursor: str) -> tuple[str, int]:
    """Return the current epoch, and the last change number of it that `cursor` covers."""
    epoch = str(db.connection().execute(_SELECT_EPOCH).scalar_one())
    cursor_epoch, _, cursor_number = cursor.partition(".")
    return epoch, int(cursor_number) if cursor_epoch == epoch else 0


def list_changes(db: Transaction, user: UserRow, cursor: str, limit: int) -> bytes:
    """Return a `SessionChangePage` as JSON."""
    epoch, last_number = resolve_cursor(db, cursor)
    parameters = {"user_id": user.id, "last_number": last_number, "row_count": limit + 1}
    rows = db.connection().execute(_SELECT_CHANGES, parameters).all()
    page = rows[:limit]

    next_cursor = f"{epoch}.{page[-1].change_number if page else last_number}"
    fields = {"nextCursor": next_cursor, "hasMore": len(rows) > limit, "epoch": epoch}
    return build_page_json((document for _, document in page), fields)


def rotate_epoch(db: Transaction) -> UUID:
    epoch = uuid4()
    db.execute(update(SyncEpochRow).values(id=epoch))
    return epoch
