"""Sides as the API returns them: the submitted layers plus what the app needs to edit them."""

from typing import Annotated

from pydantic import Field

from inkloom.rendering.layers import ImageLayerInput, TextLayerInput
from inkloom.schemas import ResponseModel


class TextLayer(TextLayerInput, ResponseModel):
    ink_width: float = Field(description="Width of the unrotated glyphs with their outline.")
    ink_height: float


class ImageLayer(ImageLayerInput, ResponseModel):
    image_url: str = Field(description="The editor-size copy.")
    image_width: int = Field(description="Width of the original, in its own pixels.")
    image_height: int


class Side(ResponseModel):
    filter_id: str | None
    layers: list[Annotated[TextLayer | ImageLayer, Field(discriminator="type")]]
