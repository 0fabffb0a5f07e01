from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from inkloom.accounts.models import User
from inkloom.database import Base, CreationTime, UuidPrimaryKey

OPEN_REPORT_ROWS = text("resolved_at IS NULL")


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (
        CheckConstraint("blocker_id <> blocked_id", name="distinct_users"),
        Index(None, "blocker_id", "created_at", "blocked_id"),
    )

    blocker_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True)
    blocked_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True, index=True)
    created_at: Mapped[CreationTime]


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (
        CheckConstraint("target_type IN ('design', 'user')", name="target_type"),
        Index(None, "target_id", "reporter_id", unique=True, postgresql_where=OPEN_REPORT_ROWS),
        Index(None, "reported_user_id", postgresql_where=OPEN_REPORT_ROWS),
        Index(None, "created_at", postgresql_where=OPEN_REPORT_ROWS),
        Index(None, "resolved_at"),
    )

    id: Mapped[UuidPrimaryKey]
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    target_type: Mapped[str]
    target_id: Mapped[UUID]
    # The target itself, or the owner of a reported design.
    reported_user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    reason: Mapped[str]
    details: Mapped[str]
    created_at: Mapped[CreationTime]
    resolved_at: Mapped[datetime | None]
    resolution: Mapped[str | None]
