"""The height of one panel: relaxed folds plus fine wrinkles."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from typing import NamedTuple

import numpy as np
from numpy.random import Generator
from scipy import ndimage

from tools.mockups.canvas import Canvas
from tools.mockups.cloth import Material, relax_cloth
from tools.mockups.curves import Curve, create_direction
from tools.mockups.fields import (
    GRID_SHAPE,
    GRID_STRIDE_PX,
    Field,
    apply_smoothstep,
    downsample_field,
    resize_field,
    sample_noise,
    upsample_field,
)
from tools.mockups.folds import Fold, rasterize_folds
from tools.mockups.measurements import Measurements


class WrinkleOctave(NamedTuple):
    stride: int
    gain: float
    aspect_ratio: float


SIMULATION_MARGIN = 4

DRAPE_MATERIAL = Material(stretch_stiffness=6000, bending_stiffness=0.8, strain_blur=2)
DRAPE_ITERATION_COUNT = 600
DRAPE_GAIN = 0.85
DRAPE_SEED_ELEVATION = 0.25
DRAPE_SEED_AMPLITUDE = 0.2
# Folds lean down and away from a vertical axis, in proportion to their height.
LEAN_DISTANCE = 0.9
LEAN_VERTICAL_RATIO = 0.6
LEAN_AXIS_X = -4
LEAN_TRANSITION_WIDTH = 10

WRINKLE_MATERIAL = Material(stretch_stiffness=18000, bending_stiffness=3, strain_blur=8)
WRINKLE_ITERATION_COUNT = 400
WRINKLE_OCTAVES = (
    WrinkleOctave(stride=2, gain=0.58, aspect_ratio=2.6),
    WrinkleOctave(stride=1, gain=0.14, aspect_ratio=2.0),
)
WRINKLE_SIZE = 0.9
WRINKLE_THICKNESS_EXPONENT = 0.4
WRINKLE_SLANT_RANGE = (-0.2, 0.3)
WRINKLE_SEED_ELEVATION = 0.6
WRINKLE_SEED_AMPLITUDE = 0.38
# Values of unit-variance noise at which wrinkles are absent and at full strength.
WRINKLE_ENVELOPE_BOUNDS = (-2.2, 1.5)


@dataclass(frozen=True)
class Grid:
    """The simulation cells around a panel. `wale` runs along the grain and `course` across it."""

    x: Field
    y: Field
    wale: Field
    course: Field
    cell_size: float

    def create_noise(self, rng: Generator, *, sigma: float, amplitude: float = 1) -> Field:
        return amplitude * sample_noise(rng, self.x, self.y, (sigma, sigma))


def simulate_drape(grid: Grid, folds: Sequence[Fold], thickness: float, rng: Generator) -> Field:
    warped_x = grid.x + grid.create_noise(rng, sigma=3, amplitude=0.3)
    warped_y = grid.y + grid.create_noise(rng, sigma=3, amplitude=0.3)
    slack = sample_noise(rng, grid.course, grid.wale, sigma=(3, 9))
    seed = rasterize_folds(folds, warped_x, warped_y)
    seed += DRAPE_SEED_ELEVATION + DRAPE_SEED_AMPLITUDE * slack
    bending_stiffness = DRAPE_MATERIAL.bending_stiffness * thickness**2
    material = replace(DRAPE_MATERIAL, bending_stiffness=bending_stiffness)
    drape = relax_cloth(seed, grid.cell_size, material, DRAPE_ITERATION_COUNT)
    drape -= np.median(drape)

    lean = LEAN_DISTANCE * np.tanh(drape) / grid.cell_size
    lean_direction = np.tanh((grid.x - LEAN_AXIS_X) / LEAN_TRANSITION_WIDTH)
    rows, columns = np.indices(drape.shape)
    coordinates = [rows - LEAN_VERTICAL_RATIO * lean, columns - lean_direction * lean]
    return np.asarray(ndimage.map_coordinates(drape, coordinates, mode="nearest"))


def simulate_wrinkles(grid: Grid, thickness: float, rng: Generator) -> Field:
    """Relax anisotropic noise, which buckles into branching wrinkles."""
    slant = rng.uniform(*WRINKLE_SLANT_RANGE)
    course = grid.course + slant * grid.wale + grid.create_noise(rng, sigma=9, amplitude=2.5)
    wrinkles = np.zeros_like(grid.x)
    row_count, column_count = wrinkles.shape
    for stride, gain, aspect_ratio in WRINKLE_OCTAVES:
        size = WRINKLE_SIZE * stride * thickness**WRINKLE_THICKNESS_EXPONENT
        ridges = sample_noise(rng, course, grid.wale, sigma=(size, size * aspect_ratio))
        seed = WRINKLE_SEED_ELEVATION + WRINKLE_SEED_AMPLITUDE * ridges
        seed += grid.create_noise(rng, sigma=size / 2, amplitude=0.04)
        # Every octave is solved at the first octave's cell size, which makes them self-similar.
        octave = relax_cloth(
            seed[::stride, ::stride],
            WRINKLE_OCTAVES[0].stride * grid.cell_size,
            WRINKLE_MATERIAL,
            WRINKLE_ITERATION_COUNT * stride,
        )
        octave -= ndimage.gaussian_filter(octave, 1 / grid.cell_size)
        envelope = apply_smoothstep(*WRINKLE_ENVELOPE_BOUNDS, grid.create_noise(rng, sigma=5))
        wrinkles += gain * envelope * resize_field(octave, column_count, row_count)
    return wrinkles


def simulate_fabric(
    canvas: Canvas,
    style: Measurements,
    outline: Curve,
    folds: Sequence[Fold],
    grain_angle: float = 90,
) -> Field:
    """Return the height around `outline`, relative to level fabric."""
    x, y = downsample_field(canvas.x), downsample_field(canvas.y)
    left, top = outline.min(axis=0) - SIMULATION_MARGIN
    right, bottom = outline.max(axis=0) + SIMULATION_MARGIN
    is_in_bounds = (x > left) & (x < right) & (y > top) & (y < bottom)
    window = ndimage.find_objects(is_in_bounds.astype(np.uint8))[0]
    x, y = x[window], y[window]
    cosine, sine = create_direction(grain_angle)
    cell_size = GRID_STRIDE_PX / canvas.pixels_per_cm
    grid = Grid(x, y, wale=x * cosine + y * sine, course=y * cosine - x * sine, cell_size=cell_size)

    drape = simulate_drape(grid, folds, style.thickness, canvas.rng)
    wrinkles = simulate_wrinkles(grid, style.thickness, canvas.rng)
    height = np.zeros(GRID_SHAPE, np.float32)
    height[window] = style.fold_gain * DRAPE_GAIN * drape + style.wrinkle_gain * wrinkles
    surface = upsample_field(height)
    surface += canvas.create_noise(sigma=0.4, amplitude=0.003)
    return surface
