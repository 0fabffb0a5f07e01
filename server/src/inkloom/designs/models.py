from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from inkloom.accounts.models import User
from inkloom.catalogue.models import Style, StyleColor
from inkloom.database import Base, CreationTime, UuidPrimaryKey

PUBLIC_ROWS = text("visibility = 'public' AND NOT deleted")


class Design(Base):
    __tablename__ = "designs"
    __table_args__ = (
        CheckConstraint("visibility IN ('private', 'public')", name="visibility"),
        UniqueConstraint("owner_id", "idempotency_key"),
        Index("ix_designs_recent", "published_at", "id", postgresql_where=PUBLIC_ROWS),
        Index(
            "ix_designs_by_owner",
            "owner_id",
            "visibility",
            "published_at",
            "id",
            postgresql_where=text("NOT deleted"),
        ),
        Index(
            "ix_designs_remixes",
            "remix_of_id",
            "published_at",
            "id",
            postgresql_where=text("remix_of_id IS NOT NULL"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    idempotency_key: Mapped[str | None]
    title: Mapped[str]
    style_id: Mapped[str] = mapped_column(ForeignKey(Style.id))
    color_id: Mapped[str] = mapped_column(ForeignKey(StyleColor.id))
    visibility: Mapped[str]
    allow_remix: Mapped[bool]
    remix_of_id: Mapped[UUID | None] = mapped_column(ForeignKey("designs.id"))
    # A `StoredSide` for each side name. Lists do not load it.
    sides: Mapped[dict[str, Any]] = mapped_column(deferred=True, deferred_raiseload=True)
    cover_side: Mapped[str]
    # Names the set of preview files; it changes whenever the sides or the product change.
    preview_version: Mapped[str]
    like_count: Mapped[int] = mapped_column(server_default="0")
    deleted: Mapped[bool] = mapped_column(server_default="false")
    # Deleted by the operator, not by its owner.
    is_removed: Mapped[bool] = mapped_column(server_default="false")
    created_at: Mapped[CreationTime]
    updated_at: Mapped[CreationTime]
    # The sort key of every list: the first publication time, and until then the creation time.
    published_at: Mapped[CreationTime]
    was_published: Mapped[bool] = mapped_column(server_default="false")

    owner: Mapped[User] = relationship(lazy="raise")
