"""Scalar fields at output resolution and on the coarser simulation grid."""

from functools import cache
from typing import Any

import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray
from PIL import Image
from scipy import ndimage

from inkloom.rendering.scene import MOCKUP_HEIGHT, MOCKUP_WIDTH

Field = NDArray[Any]

GRID_STRIDE_PX = 5
GRID_WIDTH = MOCKUP_WIDTH // GRID_STRIDE_PX
GRID_HEIGHT = MOCKUP_HEIGHT // GRID_STRIDE_PX
GRID_SHAPE = (GRID_HEIGHT, GRID_WIDTH)
MIN_GRID_BLUR_SIGMA_PX = 6
# Larger exponents give subnormal float32 values, which are slow.
MAX_GAUSSIAN_EXPONENT = 30
NOISE_TILE_SEED = 1
NOISE_TILE_SIZE = 512
NOISE_TILE_SIGMA = 6


def apply_smoothstep(start: float, end: float, value: Field) -> Field:
    """Return 0 at `start` and 1 at `end`; either may be the larger."""
    t = np.clip((value - start) / (end - start), 0, 1)
    return np.asarray(t * t * (3 - 2 * t))


def evaluate_gaussian(value: Field, width: float | Field) -> Field:
    return np.asarray(np.exp(-np.minimum((value / width) ** 2, MAX_GAUSSIAN_EXPONENT)))


def resize_field(field: Field, width: int, height: int) -> Field:
    image = Image.fromarray(field.astype(np.float32))
    return np.array(image.resize((width, height), Image.Resampling.BICUBIC))


def upsample_field(field: Field) -> Field:
    """Resize a simulation grid to output resolution with a continuous gradient."""
    resized = resize_field(field, MOCKUP_WIDTH, MOCKUP_HEIGHT)
    return np.asarray(ndimage.uniform_filter(resized, GRID_STRIDE_PX))


def downsample_field(field: Field) -> Field:
    cell_centers = slice(GRID_STRIDE_PX // 2, None, GRID_STRIDE_PX)
    return field[cell_centers, cell_centers]


def blur_field(field: Field, sigma_px: float) -> Field:
    """Apply a Gaussian blur, on the simulation grid when `sigma_px` is large."""
    if sigma_px < MIN_GRID_BLUR_SIGMA_PX:
        return np.asarray(ndimage.gaussian_filter(field, sigma_px))
    grid = resize_field(field, GRID_WIDTH, GRID_HEIGHT)
    return upsample_field(ndimage.gaussian_filter(grid, sigma_px / GRID_STRIDE_PX))


def cast_shadow(caster: Field, sigma_px: float, direction: tuple[float, float]) -> Field:
    """Blur `caster` and shift it by `direction`, which is (rows, columns) in sigmas."""
    shift = [round(component * sigma_px) for component in direction]
    return np.roll(blur_field(caster, sigma_px), shift, axis=(0, 1))


def create_noise(rng: Generator, shape: tuple[int, ...], sigma: tuple[float, float]) -> Field:
    """Return tileable unit-variance noise; `sigma` is (rows, columns) in samples."""
    noise = ndimage.gaussian_filter(rng.standard_normal(shape, np.float32), sigma, mode="wrap")
    return np.asarray((noise - noise.mean()) / noise.std())


def create_layered_noise(
    rng: Generator, shape: tuple[int, ...], gains_by_sigma: dict[tuple[float, float], float]
) -> Field:
    octaves = [gain * create_noise(rng, shape, sigma) for sigma, gain in gains_by_sigma.items()]
    return np.asarray(np.sum(octaves, axis=0))


@cache
def get_noise_tile() -> Field:
    rng = np.random.default_rng(NOISE_TILE_SEED)
    shape = (NOISE_TILE_SIZE, NOISE_TILE_SIZE)
    return create_noise(rng, shape, (NOISE_TILE_SIGMA, NOISE_TILE_SIGMA))


def sample_noise(rng: Generator, u: Field, v: Field, sigma: tuple[float, float]) -> Field:
    """Sample smooth unit-variance noise with a Gaussian `sigma` along (`u`, `v`)."""
    first_row, first_column = rng.uniform(0, NOISE_TILE_SIZE, 2)
    rows = v / sigma[1] * NOISE_TILE_SIGMA + first_row
    columns = u / sigma[0] * NOISE_TILE_SIGMA + first_column
    return np.asarray(
        ndimage.map_coordinates(
            get_noise_tile(), [rows, columns], order=3, mode="grid-wrap", prefilter=False
        )
    )
