"""The server's half of the parity tests in src/artwork/scene/__tests__.

Reads a JSON list of {side, printArea, scale?} from standard input. Writes into the directory given
as the argument the editor copy of each image, and raw premultiplied RGBA for each side. A request
without `scale` is drawn at the preview's scale and also as a print file, downscaled to match.
"""

import json
import sys
from functools import cache
from io import BytesIO
from pathlib import Path

from PIL import Image

from inkloom.media.images import encode_image, ingest_image
from inkloom.rendering.bounds import validate_layers
from inkloom.rendering.outputs import PREVIEW_SCALE, list_asset_keys, render_print_file
from inkloom.rendering.pixels import convert_to_pillow
from inkloom.rendering.scene import Rectangle
from inkloom.rendering.side import render_side
from tools.effects.scenes import build_scene, ingest_starter_photo, read_starter_photo


@cache
def load_image(image_id):
    if image_id != "transparent-corner":
        return ingest_starter_photo(image_id)
    photo = Image.open(BytesIO(read_starter_photo("colosseum"))).resize((600, 600)).convert("RGBA")
    photo.paste((255, 0, 0, 0), (400, 400, 600, 600))
    return ingest_image(encode_image(photo, "PNG", compress_level=1))


def downscale_print_file(scene, assets, size):
    print_assets = {key: assets[key] for key in list_asset_keys(scene, for_print=True)}
    image = Image.open(BytesIO(render_print_file(scene, print_assets))).convert("RGBa")
    ratio = image.width / (scene.print_area.w * PREVIEW_SCALE)
    padded = image.crop((0, 0, round(size[0] * ratio), round(size[1] * ratio)))
    return padded.resize(size, Image.Resampling.BOX)


def render_request(request, output_path):
    layers = request["side"]["layers"]
    images = {
        layer["imageId"]: load_image(layer["imageId"]) for layer in layers if "imageId" in layer
    }
    for image_id, image in images.items():
        output_path.with_name(f"{image_id}.webp").write_bytes(image.editor_copy)
    print_area = Rectangle(**request["printArea"])
    scene, assets = build_scene(layers, images, request["side"]["filterId"], print_area)
    scale = request.get("scale", PREVIEW_SCALE)
    preview = convert_to_pillow(render_side(scene, assets, scale))
    output_path.with_suffix(".preview").write_bytes(preview.tobytes())
    if "scale" not in request:
        downscaled = downscale_print_file(scene, assets, preview.size)
        output_path.with_suffix(".print").write_bytes(downscaled.tobytes())
    return {
        "width": preview.width,
        "height": preview.height,
        "scale": scale,
        "layerSizes": validate_layers(scene, assets),
    }


if __name__ == "__main__":
    directory = Path(sys.argv[1])
    requests = enumerate(json.load(sys.stdin))
    print(
        json.dumps([render_request(request, directory / str(index)) for index, request in requests])
    )
