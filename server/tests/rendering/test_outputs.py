from io import BytesIO

import numpy as np
import pytest
from PIL import Image

from dev.settings import CATALOGUE_DIRECTORY
from inkloom.media.images import encode_image, ingest_image
from inkloom.rendering.outputs import (
    PREVIEW_SCALE,
    render_effect_thumbnail,
    render_preview,
    render_print_file,
)
from inkloom.rendering.scene import Garment
from inkloom.rendering.side import render_side
from tools.effects.scenes import (
    EFFECTS,
    PRINT_AREA,
    SHADERS,
    build_scene,
    create_photo_layer,
    ingest_starter_photo,
)

MOCKUP_DIRECTORY = CATALOGUE_DIRECTORY / "mockups"
YELLOW = (242, 194, 48)
BLUE = (20, 40, 200)
# Folds lighten and darken a colour.
SHADING_TOLERANCE = 30


def load_yellow_garment(style_id="harbour-mill-classic-tee", **overrides):
    paths = [*MOCKUP_DIRECTORY.glob(f"{style_id}-front/*.webp"), MOCKUP_DIRECTORY / "heather.webp"]
    fields = {"color_hex": f"#{bytes(YELLOW).hex()}", "trim_hex": None, "is_heather": False}
    garment = Garment(
        maps={path.stem: path.stem for path in paths},
        fabric_shader_source=SHADERS["fabric"]["source"],
        **fields | overrides,
    )
    return garment, {path.stem: path.read_bytes() for path in paths}


def render_on_yellow_shirt(scene=None, assets=(), **overrides):
    garment, maps = load_yellow_garment(**overrides)
    return render_preview(garment, scene, maps | dict(assets))


def open_image(content):
    return Image.open(BytesIO(content))


def get_print_area_pixel(preview, x_fraction):
    x, y = PRINT_AREA.x + x_fraction * PRINT_AREA.w, PRINT_AREA.y + PRINT_AREA.h / 2
    return open_image(preview.full).getpixel((round(x * PREVIEW_SCALE), round(y * PREVIEW_SCALE)))


@pytest.fixture(scope="module")
def banner():
    """A 4100 x 100 PNG whose left half is blue and whose right half is transparent."""
    image = Image.new("RGBA", (4100, 100))
    image.paste((*BLUE, 255), (0, 0, 2050, 100))
    return ingest_image(encode_image(image, "PNG"))


@pytest.fixture(scope="module")
def banner_scene(banner):
    return build_scene([create_photo_layer()], {"photo": banner})


@pytest.fixture(scope="module")
def print_file(banner_scene):
    return open_image(render_print_file(*banner_scene))


def test_print_file_is_12_by_16_inches_at_300_dpi(print_file):
    assert print_file.size == (3600, 4800)
    assert print_file.info["dpi"] == pytest.approx((300, 300), abs=0.01)


def test_print_file_is_tagged_as_srgb(print_file):
    assert "srgb" in print_file.info


def test_print_file_has_no_fabric_shading(print_file):
    assert print_file.getpixel((900, 2400)) == (*BLUE, 255)


def test_transparent_image_is_transparent_in_the_print_file(print_file):
    assert print_file.getpixel((2700, 2400)) == (0, 0, 0, 0)


def test_translucent_ink_keeps_its_colour_in_the_print_file():
    image = ingest_image(encode_image(Image.new("RGBA", (99, 9), (*BLUE, 128)), "PNG"))

    content = render_print_file(*build_scene([create_photo_layer()], {"photo": image}))

    assert open_image(content).getpixel((1800, 2400)) == pytest.approx((*BLUE, 128), abs=2)


def test_transparent_image_shows_the_shirt_in_the_preview(banner_scene):
    preview = render_on_yellow_shirt(*banner_scene)

    assert get_print_area_pixel(preview, 0.25)[:3] == pytest.approx(BLUE, abs=SHADING_TOLERANCE)
    assert get_print_area_pixel(preview, 0.75)[:3] == pytest.approx(YELLOW, abs=SHADING_TOLERANCE)


def test_ink_is_hidden_where_the_garment_is_not_printable(banner_scene):
    scene, assets = banner_scene
    unprintable_map = encode_image(Image.new("L", (1200, 1400)), "PNG")

    preview = render_on_yellow_shirt(scene, assets | {"printable": unprintable_map})

    assert get_print_area_pixel(preview, 0.25)[:3] == pytest.approx(YELLOW, abs=SHADING_TOLERANCE)


def test_preview_background_is_transparent():
    assert open_image(render_on_yellow_shirt().thumb).getpixel((0, 0))[3] == 0


def test_trim_takes_its_own_colour():
    preview = render_on_yellow_shirt(style_id="fieldhouse-ringer-tee", trim_hex="#1428C8")

    red, _, blue, _ = np.asarray(open_image(preview.thumb), np.int16).T
    assert 0.002 < (blue - red > 100).mean() < 0.05


def test_heather_adds_texture():
    plain, heather = (
        np.asarray(open_image(render_on_yellow_shirt(is_heather=is_heather).full), np.int16)
        for is_heather in (False, True)
    )

    assert np.abs(np.diff(heather, axis=0)).mean() > 1.3 * np.abs(np.diff(plain, axis=0)).mean()


def test_thumb_of_a_photo_design_is_at_most_30_kb():
    photos = {"photo": ingest_starter_photo("colosseum")}

    preview = render_on_yellow_shirt(*build_scene([create_photo_layer()], photos))

    assert len(preview.thumb) <= 30_000


@pytest.mark.parametrize(("tolerance", "expected_alpha"), [(0.05, 255), (0.5, 0)])
def test_cutout_tolerance_decides_whether_a_similar_colour_is_removed(
    banner, tolerance, expected_alpha
):
    layer = create_photo_layer(cutout={"color_hex": "#1428FF", "tolerance": tolerance})

    pixels = render_side(*build_scene([layer], {"photo": banner}), 1)

    assert pixels[round(PRINT_AREA.h / 2), 100, 3] == expected_alpha


def test_effect_thumbnail_shows_the_effect():
    photo = encode_image(Image.new("RGB", (300, 200), BLUE), "PNG")

    thumbnail = render_effect_thumbnail(EFFECTS["negative"], SHADERS["common"]["source"], photo)

    expected = [255 - channel for channel in BLUE]
    assert open_image(thumbnail).getpixel((2, 2))[:3] == pytest.approx(expected, abs=4)


async def test_saved_preview_shows_the_effect_and_then_the_filter(
    owner_client, create_design, upload_image
):
    upload = await upload_image(owner_client, encode_image(Image.new("RGB", (99, 99), BLUE), "PNG"))
    layer = create_photo_layer(image_id=upload["id"], scale=2, effect_id="negative")

    design = await create_design(owner_client, front={"layers": [layer], "filterId": "mono"})

    preview = open_image((await owner_client.get(design["previewFrontUrl"])).content)
    # The effect alone would be yellow, and the filter alone dark grey.
    center = preview.getpixel((preview.width // 2, preview.height // 2))
    assert center[:3] == pytest.approx((203, 203, 203), abs=SHADING_TOLERANCE)
