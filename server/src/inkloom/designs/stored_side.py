from uuid import UUID

from pydantic import BaseModel, TypeAdapter

from inkloom.catalogue.files import get_file_url
from inkloom.catalogue.schemas import PhotoCredit
from inkloom.designs.side_schemas import ImageLayer, Side, TextLayer
from inkloom.media.service import get_upload_url
from inkloom.rendering.layers import SIDE_NAMES, LayerInput, SideName
from inkloom.rendering.scene import SideScene
from inkloom.settings import Settings


class StoredSide(BaseModel):
    """A side as designs and orders store it. No later catalogue change alters its pixels."""

    scene: SideScene
    filter_id: str | None
    # The unrotated width and height of each layer, by layer id.
    layer_sizes: dict[str, tuple[float, float]]
    upload_ids: list[UUID]
    photo_credits: list[PhotoCredit]


StoredSides = dict[SideName, StoredSide]
STORED_SIDES = TypeAdapter(StoredSides)


def list_upload_ids(sides: StoredSides) -> list[UUID]:
    return [upload_id for side in sides.values() for upload_id in side.upload_ids]


def list_printed_sides(sides: StoredSides) -> list[SideName]:
    return [name for name in SIDE_NAMES if sides[name].scene.layers]


def list_photo_credits(sides: StoredSides) -> list[PhotoCredit]:
    front_credits = sides["front"].photo_credits
    return front_credits + [
        credit for credit in sides["back"].photo_credits if credit not in front_credits
    ]


def serialize_side(settings: Settings, side: StoredSide) -> Side:
    """Return the editable layers. Their URLs give access to the uploads, so only for the owner."""
    upload_ids = set(map(str, side.upload_ids))

    def serialize_layer(layer: LayerInput) -> TextLayer | ImageLayer:
        if layer.type == "text":
            width, height = side.layer_sizes[layer.id]
            return TextLayer(**dict(layer), ink_width=width, ink_height=height)
        image = side.scene.images[layer.image_id]
        url = (
            get_upload_url(settings, layer.image_id)
            if layer.image_id in upload_ids
            else get_file_url(image.editor_key)
        )
        return ImageLayer(
            **dict(layer), image_url=url, image_width=image.width, image_height=image.height
        )

    return Side(filter_id=side.filter_id, layers=list(map(serialize_layer, side.scene.layers)))
