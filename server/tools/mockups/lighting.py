"""Turns the geometry buffers into greyscale maps with values in [0, 1]."""

import numpy as np
from scipy import ndimage

from inkloom.rendering.scene import MOCKUP_HEIGHT, MOCKUP_WIDTH
from tools.mockups.canvas import Canvas
from tools.mockups.fields import (
    Field,
    apply_smoothstep,
    blur_field,
    cast_shadow,
    create_layered_noise,
    resize_field,
)

# The key light is at the upper left of the image.
LIGHT_AZIMUTH_RADIANS = np.radians(-140)
LIGHT_ELEVATION_RADIANS = np.radians(38)
KEY_INTENSITY = 0.55
KEY_SPREAD_EXPONENT = 3
# Horizon angles at which the key light is fully hidden and fully visible.
KEY_HORIZON_BOUNDS_RADIANS = (1.25, 0.1)
TERMINATOR_SOFTNESS = 0.1
AMBIENT_INTENSITY = 0.37
AMBIENT_OVERHEAD_FRACTION = 0.65
FILL_INTENSITY = 0.08
LIGHT_FALLOFF_PER_CM = 0.0012

HORIZON_DIRECTION_COUNT = 12
HORIZON_RADII_PX = (2, 4, 7, 11, 17, 26, 40)
HORIZON_BLUR_RATIO = 0.2
# Keeps the table from occluding fabric.
TABLE_DEPRESSION = 1.5

MIN_COVERAGE = 1e-4
OPAQUE_COVERAGE = 0.99
TONE_GAMMA = 0.72
# The shade map's value for level fabric.
NEUTRAL_SHADE = 0.7
KNIT_GAINS_BY_SIGMA_PX = {(0.7, 0.45): 0.016, (5.0, 0.5): 0.0048, (0.7, 5.0): 0.0032}

SHADOW_OPACITIES_BY_SIGMA_PX = {1.8: 0.24, 6: 0.2, 17: 0.1}
SHADOW_DIRECTION = (0.85, 0.5)
SHADOW_BASE_STRENGTH = 0.5
SHADOW_STRENGTH_PER_CM = 0.45
SHADOW_STRENGTH_BOUNDS = (0.4, 1.3)

DILATION_COVERAGE = 0.3
DILATION_RADIUS_PX = 6


def unpremultiply_field(canvas: Canvas, field: Field) -> Field:
    return np.asarray(field / np.maximum(canvas.alpha, MIN_COVERAGE))


def compute_visibility(canvas: Canvas) -> tuple[Field, Field]:
    """Return the visibility of the (ambient, key) light, from horizon angles."""
    height = unpremultiply_field(canvas, canvas.height)
    occluder = canvas.height - TABLE_DEPRESSION * (1 - canvas.alpha)
    occluders_by_radius = {
        radius: blur_field(occluder, HORIZON_BLUR_RATIO * radius) for radius in HORIZON_RADII_PX
    }
    angles = np.linspace(0, 2 * np.pi, HORIZON_DIRECTION_COUNT, endpoint=False)
    key_weights = np.maximum(np.cos(angles), 0) ** KEY_SPREAD_EXPONENT
    key_weights /= key_weights.sum()

    ambient, key = np.zeros_like(height), np.zeros_like(height)
    for azimuth, key_weight in zip(LIGHT_AZIMUTH_RADIANS + angles, key_weights, strict=True):
        horizon = np.zeros_like(height)
        for radius, blurred_occluder in occluders_by_radius.items():
            shift = (-round(radius * np.sin(azimuth)), -round(radius * np.cos(azimuth)))
            rise = np.roll(blurred_occluder, shift, axis=(0, 1)) - height
            np.maximum(horizon, rise * (canvas.pixels_per_cm / (radius + 1)), out=horizon)
        ambient += 1 / (1 + horizon**2) / HORIZON_DIRECTION_COUNT
        key += float(key_weight) * apply_smoothstep(*KEY_HORIZON_BOUNDS_RADIANS, np.arctan(horizon))
    return ambient, key


def compute_shade(canvas: Canvas) -> Field:
    slope_x = unpremultiply_field(canvas, canvas.slope_x)
    slope_y = unpremultiply_field(canvas, canvas.slope_y)
    normal_z = 1 / np.sqrt(1 + slope_x**2 + slope_y**2)
    light_slope = slope_x * np.cos(LIGHT_AZIMUTH_RADIANS) + slope_y * np.sin(LIGHT_AZIMUTH_RADIANS)
    lambert = normal_z * (1 - light_slope / np.tan(LIGHT_ELEVATION_RADIANS))
    key_light = (lambert + np.sqrt(lambert**2 + TERMINATOR_SOFTNESS)) / 2
    ambient_light = 1 - AMBIENT_OVERHEAD_FRACTION * (1 - normal_z)
    ambient_visibility, key_visibility = compute_visibility(canvas)

    radiance = (
        KEY_INTENSITY * key_light * key_visibility
        + AMBIENT_INTENSITY * ambient_light * ambient_visibility
        + FILL_INTENSITY
    )
    radiance *= unpremultiply_field(canvas, canvas.albedo)
    radiance *= 1 - LIGHT_FALLOFF_PER_CM * (canvas.x + canvas.y - canvas.center_y)
    radiance /= np.median(radiance[canvas.alpha > OPAQUE_COVERAGE])
    shade: Field = NEUTRAL_SHADE * np.maximum(radiance, 0) ** TONE_GAMMA
    shade *= 1 + create_layered_noise(canvas.rng, shade.shape, KNIT_GAINS_BY_SIGMA_PX)
    return shade


def compute_table_shadow(canvas: Canvas) -> Field:
    """Return the opacity of the garment's shadow, at half the output resolution."""
    strength = SHADOW_BASE_STRENGTH + SHADOW_STRENGTH_PER_CM * canvas.height
    caster = canvas.alpha * np.clip(strength, *SHADOW_STRENGTH_BOUNDS)
    shadow = np.zeros_like(canvas.alpha)
    for sigma_px, opacity in SHADOW_OPACITIES_BY_SIGMA_PX.items():
        shadow += opacity * (1 - shadow) * cast_shadow(caster, sigma_px, SHADOW_DIRECTION)
    return resize_field(shadow, MOCKUP_WIDTH // 2, MOCKUP_HEIGHT // 2)


def compute_maps(canvas: Canvas) -> dict[str, Field]:
    # Values are dilated past the silhouette so that filtering and lossy coding leave no fringe.
    distance_px, indices = ndimage.distance_transform_edt(
        canvas.alpha < DILATION_COVERAGE, return_indices=True
    )
    is_near_fabric, nearest = distance_px < DILATION_RADIUS_PX, tuple(indices)
    return {
        "alpha": canvas.alpha,
        "printable": canvas.printable,
        "shade": np.where(is_near_fabric, compute_shade(canvas)[nearest], NEUTRAL_SHADE),
        "shadow": compute_table_shadow(canvas),
        "trim": np.where(is_near_fabric, unpremultiply_field(canvas, canvas.trim)[nearest], 0),
    }
