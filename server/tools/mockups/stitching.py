"""Construction details that change the height and albedo of an existing panel."""

import numpy as np
from numpy.random import Generator

from tools.mockups.canvas import Panel
from tools.mockups.curves import Curve, CurveCoordinates, offset_curve
from tools.mockups.fields import Field, apply_smoothstep, evaluate_gaussian, sample_noise

PUCKERING_EXTENT_RATIO = 2.5
PUCKERING_VARIATION = 0.6

SEAM_RADIUS = 1.4
SEAM_FADE_START = 0.8
SEAM_TENSION_VARIATION = 0.35
ALLOWANCE_WIDTH = 0.38
ALLOWANCE_HEIGHT = 0.05
GROOVE_WIDTH = 0.11
GROOVE_DEPTH = 0.03
GROOVE_SHADOW_WIDTH = 0.06
GROOVE_SHADOW_OPACITY = 0.1

TUCK_RADIUS = 6
TUCK_WIDTH = 2.3
TUCK_RISE_END_FRACTION = 0.15
TUCK_FADE_START_FRACTION = 0.3
TUCK_STEP_WIDTH = 0.14
TUCK_STEP_WIDENING = 1.3

STITCH_RADIUS = 0.5
STITCH_LENGTH = 0.34
STITCH_GROOVE_WIDTH = 0.13
STITCH_GROOVE_DEPTH = 0.016
THREAD_WIDTH = 0.055
THREAD_HIGHLIGHT = 0.04
NEEDLE_HOLE_OPACITY = 0.2

HEM_MARGIN = 1.5
# Distances past the stitch line at which the doubled fabric has no and full height.
HEM_FADE_BOUNDS = (0.8, 0.2)
HEM_HEIGHT = 0.06
HEM_ROPING_HEIGHT = 0.036
HEM_ROPING_SLANT = 0.4
HEM_RIDGE_HEIGHT = 0.025
HEM_RIDGE_WIDTH = 0.22
TWIN_NEEDLE_OFFSETS = (-0.3, 0.3)

RIB_HEIGHT_RATIO = 0.012
RIB_MEAN_ALBEDO = 0.965
RIB_ALBEDO_AMPLITUDE = 0.045


def sample_curve_noise(
    rng: Generator, local: CurveCoordinates, *, along: float, across: float
) -> Field:
    """Sample noise whose sigmas are `along` and `across` the curve."""
    return sample_noise(rng, local.arc_length, local.offset, (along, across))


def add_puckering(
    panel: Panel, curve: Curve, rng: Generator, *, width: float, height: float
) -> None:
    local = panel.project_onto(curve, PUCKERING_EXTENT_RATIO * width)
    ripple = sample_curve_noise(rng, local, along=0.33, across=1.3)
    envelope = 1 + PUCKERING_VARIATION * sample_curve_noise(rng, local, along=2, across=3)
    falloff = evaluate_gaussian(local.distance, width)
    panel.height[local.mask] += height * ripple * envelope * falloff


def add_seam(panel: Panel, curve: Curve, rng: Generator, allowance_offset: float = 0.4) -> None:
    """Add a groove, the ridge of the seam allowance at `allowance_offset`, and puckering."""
    local = panel.project_onto(curve, SEAM_RADIUS)
    allowance = evaluate_gaussian(local.offset - allowance_offset, ALLOWANCE_WIDTH)
    allowance *= apply_smoothstep(SEAM_RADIUS, SEAM_FADE_START, local.distance)
    tension = 1 + SEAM_TENSION_VARIATION * sample_curve_noise(rng, local, along=0.8, across=3)
    groove = evaluate_gaussian(local.distance, GROOVE_WIDTH)
    groove_shadow = evaluate_gaussian(local.distance, GROOVE_SHADOW_WIDTH)
    panel.height[local.mask] += tension * (ALLOWANCE_HEIGHT * allowance - GROOVE_DEPTH * groove)
    panel.albedo[local.mask] *= 1 - GROOVE_SHADOW_OPACITY * tension * groove_shadow
    add_puckering(panel, curve, rng, width=1.2, height=0.03)


def add_tuck(panel: Panel, path: Curve, *, height: float) -> None:
    """Add a pleat that is sharp at the start of `path` and fades out towards its end.

    A positive `height` raises the side with positive offset.
    """
    local = panel.project_onto(path, TUCK_RADIUS)
    taper = apply_smoothstep(0, TUCK_RISE_END_FRACTION, local.fraction)
    taper *= apply_smoothstep(1, TUCK_FADE_START_FRACTION, local.fraction)
    step = np.tanh(local.offset / (TUCK_STEP_WIDTH + TUCK_STEP_WIDENING * local.fraction**2))
    panel.height[local.mask] += height * taper * step * evaluate_gaussian(local.offset, TUCK_WIDTH)


def add_stitches(panel: Panel, curve: Curve) -> None:
    local = panel.project_onto(curve, STITCH_RADIUS)
    needle_hole = (1 + np.cos(2 * np.pi * local.arc_length / STITCH_LENGTH)) / 2
    thread = evaluate_gaussian(local.distance, THREAD_WIDTH)
    groove = evaluate_gaussian(local.distance, STITCH_GROOVE_WIDTH)
    panel.height[local.mask] -= STITCH_GROOVE_DEPTH * groove
    panel.albedo[local.mask] *= 1 + thread * (THREAD_HIGHLIGHT - NEEDLE_HOLE_OPACITY * needle_hole)


def add_hem(panel: Panel, edge: Curve, rng: Generator, depth: float) -> None:
    """Add a twin-needle hem; `depth` is the signed `offset_curve` distance into `panel`."""
    local = panel.project_onto(edge, abs(depth) + HEM_MARGIN)
    band = apply_smoothstep(*HEM_FADE_BOUNDS, local.distance - abs(depth))
    slanted_length = local.arc_length + HEM_ROPING_SLANT * local.offset
    roping = sample_noise(rng, slanted_length, local.offset, sigma=(0.6, 3))
    ridge = evaluate_gaussian(local.offset - depth, HEM_RIDGE_WIDTH)
    panel.height[local.mask] += band * (HEM_HEIGHT + HEM_ROPING_HEIGHT * roping)
    panel.height[local.mask] += HEM_RIDGE_HEIGHT * ridge
    for needle_offset in TWIN_NEEDLE_OFFSETS:
        add_stitches(panel, offset_curve(edge, depth + needle_offset))
    add_puckering(panel, offset_curve(edge, depth), rng, width=0.9, height=0.016)


def add_rib(panel: Panel, local: CurveCoordinates, pitch: float) -> None:
    """Add rib-knit wales perpendicular to a curve; `pitch` must exceed 3 output pixels."""
    wave = np.sin(2 * np.pi * local.arc_length / pitch)
    panel.height[local.mask] += RIB_HEIGHT_RATIO * pitch * wave
    panel.albedo[local.mask] *= RIB_MEAN_ALBEDO + RIB_ALBEDO_AMPLITUDE * wave
