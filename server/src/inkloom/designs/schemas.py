from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from inkloom.accounts.schemas import UserSummary
from inkloom.catalogue.schemas import PhotoCredit
from inkloom.designs.side_schemas import Side
from inkloom.rendering.layers import SideInput, SideName
from inkloom.schemas import SINGLE_LINE_TEXT, Identifier, Page, RequestModel, ResponseModel

Visibility = Literal["private", "public"]


class DesignInput(RequestModel):
    title: Annotated[str, StringConstraints(min_length=1, max_length=60), SINGLE_LINE_TEXT]
    style_id: Identifier
    color_id: Identifier
    visibility: Visibility = "private"
    allow_remix: bool = False
    front: SideInput
    back: SideInput

    @property
    def sides(self) -> dict[SideName, SideInput]:
        return {"front": self.front, "back": self.back}


class VisibilityInput(RequestModel):
    visibility: Visibility
    allow_remix: bool = False


class DesignSummary(ResponseModel):
    id: UUID
    owner_id: UUID
    owner: UserSummary
    title: str
    style_id: str
    color_id: str
    visibility: Visibility
    allow_remix: bool
    remix_of_id: UUID | None
    preview_front_url: str
    preview_back_url: str
    cover_side: SideName = Field(description="The front, unless only the back is printed.")
    thumb_url: str = Field(description="A small preview of the cover side.")
    like_count: int
    liked: bool
    deleted: bool
    created_at: datetime
    updated_at: datetime = Field(description="The last change to the sides or the product.")


class DesignPage(Page[DesignSummary]):
    pass


class DesignDetail(DesignSummary):
    front: Side | None = Field(description="Returned to the owner only.")
    back: Side | None = Field(description="Returned to the owner only.")
    printed_sides: list[SideName]
    photo_credits: list[PhotoCredit] = Field(description="Credits that a licence requires.")
    remix_source: DesignSummary | None = Field(description="Null if the caller may not see it.")
    share_url: str | None
