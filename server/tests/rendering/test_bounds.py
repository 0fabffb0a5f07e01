import json

import pytest

from dev.settings import REPOSITORY_DIRECTORY
from inkloom.errors import InvalidInputError
from inkloom.media.images import IngestedImage
from inkloom.rendering.bounds import validate_layers
from inkloom.rendering.layers import IMAGE_BASE_SIZE
from inkloom.rendering.scene import Rectangle
from tests.fixtures.designs import create_text_layer
from tools.effects.scenes import build_scene, create_photo_layer

SHARED_CASES = json.loads((REPOSITORY_DIRECTORY / "tooling/fixtures/layerBounds.json").read_text())
PACIFICO_SPACE_GLYPH_ID = 3


def get_error_code(scene, assets):
    try:
        validate_layers(scene, assets)
    except InvalidInputError as error:
        return error.body.code
    return None


def build_text_scene(**overrides):
    return build_scene([create_text_layer(**overrides)], {})


def build_glyph_scene(**overrides):
    [glyph] = create_text_layer()["glyphs"]
    return build_text_scene(glyphs=[glyph | overrides])


@pytest.mark.parametrize("case", SHARED_CASES["cases"], ids=lambda case: case["name"])
def test_bounds_agree_with_the_app(case):
    image = IngestedImage(b"", "png", b"", round(100 * case["width"]), round(100 * case["height"]))
    scale = max(case["width"], case["height"]) / IMAGE_BASE_SIZE
    layer = create_photo_layer(x=case["x"], y=case["y"], rotation=case["rotation"], scale=scale)
    area = Rectangle(x=0, y=0, **SHARED_CASES["printArea"])

    code = get_error_code(*build_scene([layer], {"photo": image}, print_area=area))

    assert code == (None if case["isInside"] else "layer_outside_print_area")


def test_outline_enlarges_the_ink_box_on_every_side():
    width, height = validate_layers(*build_text_scene())["text"]

    outlined_size = validate_layers(*build_text_scene(outlineWidth=0.1))["text"]

    assert outlined_size == pytest.approx((width + 12, height + 12))


def test_glyph_far_from_the_layer_centre_is_outside():
    assert get_error_code(*build_glyph_scene(x=300)) == "layer_outside_print_area"


def test_glyph_id_beyond_the_font_is_rejected():
    assert get_error_code(*build_glyph_scene(glyphId=60000)) == "unknown_glyph"


def test_text_without_ink_is_rejected():
    scene, assets = build_glyph_scene(fontId="pacifico", glyphId=PACIFICO_SPACE_GLYPH_ID)

    assert get_error_code(scene, assets) == "text_empty"


def test_2000_large_stacked_glyphs_are_rejected():
    scene, assets = build_text_scene(
        y=300, fontSize=200, glyphs=create_text_layer()["glyphs"] * 2000
    )

    assert get_error_code(scene, assets) == "text_too_complex"
