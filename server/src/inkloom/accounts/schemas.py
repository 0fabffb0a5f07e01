from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, StringConstraints

from inkloom.schemas import SINGLE_LINE_TEXT, RequestModel, ResponseModel

Email = Annotated[EmailStr, AfterValidator(str.lower), SINGLE_LINE_TEXT]
DisplayName = Annotated[str, StringConstraints(min_length=2, max_length=40), SINGLE_LINE_TEXT]
NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=256)]


class UserSummary(ResponseModel):
    id: UUID
    display_name: str
    avatar_url: str | None


class PublicUser(UserSummary):
    bio: str
    follower_count: int
    following_count: int
    created_at: datetime


class Account(PublicUser):
    email: str | None


class SignUpRequest(RequestModel):
    email: Email
    password: NewPassword
    display_name: DisplayName


class SessionGrant(ResponseModel):
    token: str
    user: Account
