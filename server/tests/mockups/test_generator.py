import json

import numpy as np
import pytest
from PIL import Image

from dev.settings import CATALOGUE_DIRECTORY
from inkloom.errors import InvalidInputError
from tools.mockups.export import export_side
from tools.mockups.garment import compute_framing
from tools.mockups.measurements import read_measurements

MEASUREMENTS_PATH = CATALOGUE_DIRECTORY / "measurements.csv"
MAP_DIRECTORY = CATALOGUE_DIRECTORY / "mockups"
# The style that is quickest to generate.
SMALLEST_STYLE_ID = "pip-and-pebble-sunny-tank"
# In grey levels; it allows for other processors and WebP encoders.
MAX_MEAN_DIFFERENCE = 0.6


def read_map(path):
    return np.asarray(Image.open(path).convert("L"), dtype=float)


def test_generator_reproduces_the_committed_maps(tmp_path):
    style = read_measurements(MEASUREMENTS_PATH)[SMALLEST_STYLE_ID]

    output_directory = export_side(style, "front", tmp_path)

    differences = {
        path.name: np.abs(read_map(path) - read_map(output_directory / path.name)).mean()
        for path in (MAP_DIRECTORY / output_directory.name).glob("*.webp")
    }
    assert max(differences.values()) < MAX_MEAN_DIFFERENCE, differences


def test_committed_maps_have_the_scale_of_their_measurements():
    for style_id, style in read_measurements(MEASUREMENTS_PATH).items():
        metadata = json.loads((MAP_DIRECTORY / f"{style_id}-front/metadata.json").read_text())
        expected_pixels_per_cm, _ = compute_framing(style)

        assert metadata["pixels_per_cm"] == pytest.approx(expected_pixels_per_cm), style_id


def test_impossible_proportions_are_rejected_with_their_row_and_field(tmp_path):
    path = tmp_path / "measurements.csv"
    path.write_text(MEASUREMENTS_PATH.read_text().replace("classic-tee,50,", "classic-tee,40,"))

    with pytest.raises(InvalidInputError) as error:
        read_measurements(path)

    expected_problem = "row 2, field shoulder_width: must be less than chest_width (40), got 45.5"
    assert expected_problem in error.value.body.message
