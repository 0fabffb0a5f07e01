import json
from pathlib import Path

import numpy as np
from PIL import Image

from inkloom.rendering.layers import SideName
from inkloom.rendering.scene import MOCKUP_HEIGHT, MOCKUP_WIDTH
from tools.mockups.fields import Field, create_layered_noise
from tools.mockups.garment import draw_garment
from tools.mockups.lighting import compute_maps
from tools.mockups.measurements import Measurements

# The other maps are masks, which are lossless.
LOSSY_QUALITIES = {"shade": 88, "shadow": 90, "heather": 85}
HEATHER_SEED = 2
HEATHER_SHAPE = (400, 400)
HEATHER_GAINS_BY_SIGMA_PX = {(0.5, 0.6): 0.032, (0.5, 2.4): 0.028, (0.7, 8.0): 0.012}
NEUTRAL_OVERLAY = 0.5


def write_map(directory: Path, name: str, field: Field) -> None:
    image = Image.fromarray(np.rint(np.clip(field, 0, 1) * 255).astype(np.uint8))
    path = directory / f"{name}.webp"
    if name in LOSSY_QUALITIES:
        image.save(path, quality=LOSSY_QUALITIES[name])
    else:
        image.save(path, lossless=True)


def export_side(style: Measurements, side_name: SideName, output_directory: Path) -> Path:
    """Write the maps and metadata of one side, and return the directory that holds them."""
    canvas = draw_garment(style, side_name)
    side_directory = output_directory / f"{style.style_id}-{side_name}"
    side_directory.mkdir(parents=True, exist_ok=True)
    for name, field in compute_maps(canvas).items():
        write_map(side_directory, name, field)
    origin_px = [MOCKUP_WIDTH / 2, MOCKUP_HEIGHT / 2 - canvas.center_y * canvas.pixels_per_cm]
    metadata = {"pixels_per_cm": canvas.pixels_per_cm, "origin_px": origin_px}
    (side_directory / "metadata.json").write_text(json.dumps(metadata))
    return side_directory


def export_heather(output_directory: Path) -> None:
    """Write the tileable Overlay texture that every heather colour shares."""
    rng = np.random.default_rng(HEATHER_SEED)
    fibers = create_layered_noise(rng, HEATHER_SHAPE, HEATHER_GAINS_BY_SIGMA_PX)
    write_map(output_directory, "heather", NEUTRAL_OVERLAY + fibers)
