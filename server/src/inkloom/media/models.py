from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from inkloom.accounts.models import User
from inkloom.database import Base, CreationTime, UuidPrimaryKey


class Upload(Base):
    __tablename__ = "uploads"

    id: Mapped[UuidPrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), index=True)
    width: Mapped[int]
    height: Mapped[int]
    created_at: Mapped[CreationTime]

    @property
    def storage_prefix(self) -> str:
        return f"uploads/{self.id}"

    @property
    def original_key(self) -> str:
        return f"{self.storage_prefix}/original"

    @property
    def editor_key(self) -> str:
        return f"{self.storage_prefix}/editor.webp"

    @property
    def avatar_key(self) -> str:
        return f"{self.storage_prefix}/avatar.webp"


class UploadReference(Base):
    """Protects an upload from removal while a design, an order or a user's avatar needs it."""

    __tablename__ = "upload_references"

    referrer_id: Mapped[UUID] = mapped_column(primary_key=True)
    upload_id: Mapped[UUID] = mapped_column(ForeignKey(Upload.id), primary_key=True, index=True)


class FileDeletion(Base):
    """A storage prefix that no row refers to, and whose files are still to be deleted."""

    __tablename__ = "file_deletions"

    prefix: Mapped[str] = mapped_column(primary_key=True)
    due_at: Mapped[CreationTime]
