from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, AliasPath, BaseModel, EmailStr, Field, Json, StringConstraints

from inkloom.schemas import MULTILINE_TEXT, SINGLE_LINE_TEXT, RequestModel, ResponseModel

MIN_NAME_LENGTH = 2
MAX_NAME_LENGTH = 40

Email = Annotated[EmailStr, AfterValidator(str.lower), SINGLE_LINE_TEXT]
DisplayName = Annotated[
    str, StringConstraints(min_length=MIN_NAME_LENGTH, max_length=MAX_NAME_LENGTH), SINGLE_LINE_TEXT
]
NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=256)]
ProviderName = Literal["apple", "google"]
UrlSafeToken = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9._~-]{43,128}$")]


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


class SignInRequest(RequestModel):
    email: Email
    password: Annotated[str, StringConstraints(min_length=1, max_length=256)]


class ResetRequest(RequestModel):
    email: Email


class ResetConfirmation(ResetRequest):
    code: Annotated[str, StringConstraints(max_length=40), SINGLE_LINE_TEXT]
    password: NewPassword


class SocialStartRequest(RequestModel):
    provider: ProviderName
    code_challenge: UrlSafeToken
    redirect_url: str


class SocialStart(ResponseModel):
    authorization_url: str


class AppleUser(BaseModel):
    """Apple sends the name only in the callback of a user's first sign-in."""

    first_name: str = Field("", validation_alias=AliasPath("name", "firstName"))
    last_name: str = Field("", validation_alias=AliasPath("name", "lastName"))

    @property
    def full_name(self) -> str:
        return f"{self.first_name} {self.last_name}"


class ProviderCallback(BaseModel):
    state: UrlSafeToken
    code: str | None = None
    user: Json[AppleUser] | None = None


class SocialExchangeRequest(RequestModel):
    code: UrlSafeToken
    code_verifier: UrlSafeToken


class AccountUpdate(RequestModel):
    """An omitted field is unchanged. A null `avatarId` removes the avatar."""

    display_name: DisplayName | None = None
    bio: Annotated[str, StringConstraints(max_length=160), MULTILINE_TEXT] | None = None
    avatar_id: UUID | None = None


class AppConfig(ResponseModel):
    sign_in_providers: list[ProviderName]
    contact_email: str
