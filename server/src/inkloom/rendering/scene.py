"""Everything that determines the pixels of one side, independent of the catalogue.

An order stores its scenes as JSON. Files appear as storage keys, which are immutable; the
rendering functions take their content as an `Assets` mapping.
"""

from collections.abc import Mapping
from typing import Literal

from pydantic import BaseModel

from inkloom.rendering.layers import ImageLayerInput, LayerInput
from inkloom.schemas import ResponseModel

MOCKUP_WIDTH = 1200
MOCKUP_HEIGHT = 1400

Assets = Mapping[str, bytes]
EffectKind = Literal["colorMatrix", "shader"]


class Rectangle(ResponseModel):
    """A rectangle in mock-up pixels."""

    x: float
    y: float
    w: float
    h: float


class ImageSource(BaseModel):
    """`width` and `height` are those of the file at `original_key`."""

    original_key: str
    editor_key: str
    width: int
    height: int

    def get_key(self, *, for_print: bool) -> str:
        return self.original_key if for_print else self.editor_key


class EffectProgram(BaseModel):
    kind: EffectKind
    params: list[float]
    shader_source: str | None = None
    sample_size: int | None = None


class SideScene(BaseModel):
    print_area: Rectangle
    pixels_per_cm: float
    layers: list[LayerInput]
    filter_matrix: list[float] | None
    common_shader_source: str
    cutout_shader_source: str
    effects: dict[str, EffectProgram]
    images: dict[str, ImageSource]
    font_keys: dict[str, str]

    def get_effect(self, layer: ImageLayerInput) -> EffectProgram | None:
        return self.effects[layer.effect_id] if layer.effect_id else None


class GarmentMaps(BaseModel):
    """Storage keys of the colour-independent maps of one side of a style."""

    alpha: str
    printable: str
    shade: str
    shadow: str
    trim: str
    heather: str


class Garment(BaseModel):
    """One side of a style in one colour."""

    maps: GarmentMaps
    color_hex: str
    trim_hex: str | None
    is_heather: bool
    fabric_shader_source: str
