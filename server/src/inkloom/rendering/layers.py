"""The layer format. Lengths are mock-up pixels and angles are clockwise degrees."""

from typing import Annotated, Literal, Self

from pydantic import Field, StringConstraints, model_validator

from inkloom.schemas import MULTILINE_TEXT, HexColor, Identifier, RequestModel

MAX_LAYER_COUNT = 20
# A colour emoji is one glyph for each of its colours.
MAX_GLYPH_COUNT = 2000
MAX_COORDINATE = 2000
IMAGE_BASE_SIZE = 200
MIN_CROP_FRACTION = 0.01
CROP_TOLERANCE = 1e-6

Coordinate = Annotated[float, Field(ge=-MAX_COORDINATE, le=MAX_COORDINATE)]
Angle = Annotated[float, Field(ge=-360, le=360)]
SideName = Literal["front", "back"]
ImageShape = Literal["none", "rounded", "circle", "oval", "arch", "heart", "star"]

SIDE_NAMES: tuple[SideName, SideName] = ("front", "back")


class Glyph(RequestModel):
    """A glyph outline, rotated about its baseline origin (`x`, `y`) from the layer's centre."""

    font_id: Identifier
    glyph_id: int = Field(ge=0, le=65535)
    x: Coordinate
    y: Coordinate
    rotation: Angle
    color_hex: HexColor | None = Field(None, description="Set for the parts of a colour emoji.")


class Crop(RequestModel):
    """The visible part of an image, in fractions of the unflipped image."""

    x: float = Field(ge=0, le=1)
    y: float = Field(ge=0, le=1)
    w: float = Field(ge=MIN_CROP_FRACTION, le=1)
    h: float = Field(ge=MIN_CROP_FRACTION, le=1)

    @model_validator(mode="after")
    def validate_extent(self) -> Self:
        if max(self.x + self.w, self.y + self.h) > 1 + CROP_TOLERANCE:
            raise ValueError(f"x + w and y + h must be at most 1, got {self}")
        return self


class Cutout(RequestModel):
    """Makes the pixels near one colour of the original image transparent."""

    color_hex: HexColor
    tolerance: float = Field(ge=0, le=1)


class LayerBase(RequestModel):
    id: Identifier
    x: Coordinate = Field(description="Centre, from the left edge of the print area.")
    y: Coordinate = Field(description="Centre, from the top edge of the print area.")
    rotation: Angle
    z: int = Field(ge=0, le=1000, description="Higher values are drawn in front.")


class TextLayerInput(LayerBase):
    type: Literal["text"]
    scale: float = Field(1, ge=1, le=1, description="Text is resized through fontSize.")
    text: Annotated[str, StringConstraints(min_length=1, max_length=200), MULTILINE_TEXT]
    font_id: Identifier
    color_hex: HexColor
    font_size: float = Field(ge=8, le=200, description="The em size.")
    align: Literal["left", "center", "right"] = "center"
    line_spacing: float = Field(1.15, ge=0.5, le=3, description="Baseline distance in em.")
    letter_spacing: float = Field(0, ge=-0.1, le=1, description="Extra advance in em.")
    curve: Angle = Field(0, description="Arc of the longest line; positive arches upward.")
    outline_width: float = Field(0, ge=0, le=0.2, description="Extent beyond the fill, in em.")
    outline_color_hex: HexColor = "#FFFFFF"
    glyphs: list[Glyph] = Field(min_length=1, max_length=MAX_GLYPH_COUNT, fail_fast=True)


class ImageLayerInput(LayerBase):
    type: Literal["image"]
    scale: float = Field(ge=0.1, le=5, description="At 1 the cropped long side is 200.")
    image_id: Identifier = Field(description="The id of an upload or of a stock photo.")
    source_kind: Literal["camera", "album", "stock"]
    effect_id: Identifier | None = None
    crop: Crop = Crop(x=0, y=0, w=1, h=1)
    flip_x: bool = False
    flip_y: bool = False
    shape: ImageShape = "none"
    cutout: Cutout | None = None


LayerInput = Annotated[TextLayerInput | ImageLayerInput, Field(discriminator="type")]


class SideInput(RequestModel):
    filter_id: Identifier | None = None
    layers: list[LayerInput] = Field(max_length=MAX_LAYER_COUNT, fail_fast=True)
