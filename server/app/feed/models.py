from uuid import UUID

from sqlmodel import SQLModel

from app.database.columns import declare_account_id, declare_big_integer


class RevisionMarkRow(SQLModel, table=True):
    """The random id of one transaction's revisions, which end at `last_revision`."""

    __tablename__ = "revision_marks"

    account_id: UUID = declare_account_id(primary_key=True)
    last_revision: int = declare_big_integer(primary_key=True)
    mark: UUID
