from pydantic import Field

from inkloom.accounts.schemas import PublicUser
from inkloom.schemas import Page, ResponseModel


class LikeState(ResponseModel):
    liked: bool
    like_count: int


class FollowState(ResponseModel):
    following: bool
    follower_count: int


class ListedUser(PublicUser):
    following: bool = Field(description="Whether the caller follows this user.")


class UserPage(Page[ListedUser]):
    pass


class Profile(ListedUser):
    blocked: bool = Field(description="Whether the caller has blocked this user.")
    public_design_count: int
    private_design_count: int | None = Field(description="Returned to the user only.")
