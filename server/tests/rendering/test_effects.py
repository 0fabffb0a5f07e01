"""The app's effects test compares these with CanvasKit and checks transparent areas."""

from collections import Counter
from itertools import combinations

import numpy as np
import pytest

from inkloom.rendering.pixels import convert_to_pillow
from inkloom.rendering.scene import EffectProgram
from inkloom.rendering.shaders import validate_effect
from inkloom.rendering.side import render_side
from tools.effects.scenes import (
    EFFECT_ROWS,
    FILTERS,
    PRINT_AREA,
    SHADERS,
    build_effect_scene,
    ingest_starter_photo,
)

MIN_DISTINCT_DIFFERENCE = 6
PRINT_TOLERANCE = 8
# The matrices of one category are one technique.
PRESET_COUNTS = Counter(row.shader_id or row.category for row in EFFECT_ROWS)
FIRST_PRESETS = {row.shader_id: row.id for row in reversed(EFFECT_ROWS) if row.shader_id}


def render_photo(size, effect_id=None, filter_id=None):
    scene, assets = build_effect_scene(ingest_starter_photo("colosseum"), effect_id, filter_id)
    return np.asarray(convert_to_pillow(render_side(scene, assets, size / PRINT_AREA.w)))


def render_band(size, effect_id, *, for_print=False):
    """Draw the middle tenth of the photo's height, which keeps a large `size` quick."""
    scene, assets = build_effect_scene(ingest_starter_photo("colosseum"), effect_id)
    scene.print_area.h /= 10
    scene.layers[0].y = scene.print_area.h / 2
    return convert_to_pillow(render_side(scene, assets, size / PRINT_AREA.w, for_print=for_print))


def find_similar_pairs(renderings):
    signed = {name: pixels.astype(np.int16) for name, pixels in renderings.items()}
    return [
        (first, second)
        for first, second in combinations(signed, 2)
        if np.abs(signed[first] - signed[second]).mean() < MIN_DISTINCT_DIFFERENCE
    ]


def test_there_are_212_effects_with_different_names():
    assert len(EFFECT_ROWS) == len({row.name for row in EFFECT_ROWS}) == 212


def test_effects_use_at_least_25_techniques():
    assert len(PRESET_COUNTS) >= 25


def test_no_technique_has_more_than_16_presets():
    assert max(PRESET_COUNTS.values()) <= 16


def test_each_effect_differs_from_the_original_and_from_every_other():
    effect_ids = [None, *(row.id for row in EFFECT_ROWS)]

    renderings = {effect_id: render_photo(128, effect_id) for effect_id in effect_ids}

    assert find_similar_pairs(renderings) == []


def test_each_of_the_8_filters_differs_from_the_original_and_from_every_other():
    renderings = {filter_id: render_photo(128, None, filter_id) for filter_id in [None, *FILTERS]}

    assert len(FILTERS) == 8
    assert find_similar_pairs(renderings) == []


@pytest.mark.parametrize("effect_id", FIRST_PRESETS.values(), ids=FIRST_PRESETS)
def test_shader_looks_the_same_at_print_size(effect_id):
    preview = np.asarray(render_band(600, effect_id), np.int16)

    printed = np.asarray(render_band(3600, effect_id, for_print=True).reduce(6))

    is_inked = (preview[..., 3] > 0) | (printed[..., 3] > 0)
    assert np.abs(preview - printed)[is_inked].mean(axis=0).max() <= PRINT_TOLERANCE


@pytest.mark.parametrize(
    ("shader_source", "params", "message"),
    [
        (None, [1] * 19, "must have 20 values, got 19"),
        (None, [1] * 20, "alpha row"),
        ("not sksl", [], "does not compile"),
        (SHADERS["swirl"]["source"], [1], "takes 3 params, got 1"),
        ("uniform int count;" + SHADERS["cutout"]["source"], [1], "count must be a float"),
    ],
    ids=["short matrix", "alpha row", "syntax", "param count", "uniform type"],
)
def test_invalid_effect_is_rejected_with_its_cause(shader_source, params, message):
    kind = "shader" if shader_source else "colorMatrix"
    effect = EffectProgram(kind=kind, params=params, shader_source=shader_source)

    with pytest.raises(ValueError, match=message):
        validate_effect(effect, SHADERS["common"]["source"])
