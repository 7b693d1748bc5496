from uuid import UUID

from sqlmodel import Field, SQLModel

from app.database.account_index import declare_account_index
from app.database.columns import declare_account_id, declare_big_integer


class FaceClusterRow(SQLModel, table=True):
    __tablename__ = "face_clusters"
    __table_args__ = (declare_account_index("revision", unique=True),)

    id: UUID = Field(primary_key=True)
    account_id: UUID = declare_account_id(primary_key=True)
    version: int
    revision: int = declare_big_integer()
    enc_cluster_cipher: str
