from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, Index, Text, cast, text
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from inkloom.database import Base, CreationTime, UuidPrimaryKey


class User(Base):
    """A deleted account keeps an anonymous row, because orders and remixes refer to it."""

    __tablename__ = "users"
    # An address identifies a password account only. A social account uses it for mail.
    __table_args__ = (
        Index(None, "email", unique=True, postgresql_where=text("password_hash IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str | None]
    password_hash: Mapped[str | None]
    display_name: Mapped[str]
    bio: Mapped[str] = mapped_column(server_default="")
    avatar_id: Mapped[UUID | None] = mapped_column(index=True)
    follower_count: Mapped[int] = mapped_column(server_default="0")
    following_count: Mapped[int] = mapped_column(server_default="0")
    created_at: Mapped[CreationTime]
    suspended_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]

    @hybrid_property
    def avatar_url(self) -> str | None:
        return f"/avatars/{self.avatar_id}.webp" if self.avatar_id else None

    @avatar_url.inplace.expression
    @classmethod
    def _build_avatar_url_expression(cls) -> ColumnElement[str]:
        return "/avatars/" + cast(cls.avatar_id, Text) + ".webp"


IS_USER_ACTIVE = User.suspended_at.is_(None) & User.deleted_at.is_(None)


class UserSession(Base):
    __tablename__ = "user_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), index=True)
    expires_at: Mapped[datetime]


class RateLimitWindow(Base):
    __tablename__ = "rate_limit_windows"

    # A digest, so that the table holds no email or IP address.
    key: Mapped[str] = mapped_column(primary_key=True)
    starts_at: Mapped[datetime]
    request_count: Mapped[int]


class PasswordReset(Base):
    __tablename__ = "password_resets"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True)
    # Null until the task has generated and sent the code.
    code_hash: Mapped[str | None]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class Identity(Base):
    """A user's account at an OpenID provider."""

    __tablename__ = "identities"

    issuer: Mapped[str] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), index=True)


class AppleAuthorization(Base):
    """Apple requires that its token is revoked when the account is deleted. It has no other use."""

    __tablename__ = "apple_authorizations"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True)
    refresh_token: Mapped[str]


class SocialSignIn(Base):
    """A sign-in that is in progress in the system browser."""

    __tablename__ = "social_sign_ins"

    state: Mapped[str] = mapped_column(primary_key=True)
    provider: Mapped[str]
    nonce: Mapped[str]
    app_redirect_url: Mapped[str]
    # PKCE between this server and the provider.
    code_verifier: Mapped[str]
    # PKCE between the app and this server.
    app_code_challenge: Mapped[str]
    # Both are set when the provider has confirmed the identity.
    app_code_hash: Mapped[str | None] = mapped_column(unique=True)
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id))
    expires_at: Mapped[datetime]
