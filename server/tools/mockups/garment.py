"""Stacks the panels of one side of a garment."""

import zlib
from collections.abc import Sequence

import numpy as np

from inkloom.rendering.layers import SideName
from inkloom.rendering.scene import MOCKUP_HEIGHT, MOCKUP_WIDTH
from tools.mockups.body import create_body, draw_armhole_bindings, draw_body
from tools.mockups.canvas import Canvas, Panel
from tools.mockups.curves import SIGNS
from tools.mockups.drawcords import draw_drawcord
from tools.mockups.edges import draw_band
from tools.mockups.fields import Field, apply_smoothstep, blur_field
from tools.mockups.hood import HOOD_HEIGHT, draw_hood
from tools.mockups.interior import draw_interior
from tools.mockups.measurements import Measurements
from tools.mockups.pattern import draft_pattern
from tools.mockups.pocket import draw_pouch_pocket
from tools.mockups.sleeve_pattern import draft_sleeve
from tools.mockups.sleeves import create_sleeve, draw_sleeve

MAX_WIDTH_FRACTION = 0.94
MAX_HEIGHT_FRACTION = 0.82
# Keeps children's sizes visibly smaller than adults'.
MIN_FRAMED_HALF_WIDTH = 33
SLEEVE_MARGIN = 1
MAX_CUFF_MARGIN = 1.5
COLLAR_HEIGHT = 1.5

NECK_REGION_DEPTH = 25
ROLL_SIGMA = 1.1
ROLL_DEPTH = 0.9
MIN_ROLL_VARIATION = 0.3
# The hem is an open edge, so it rolls less than the folded sides.
HEM_ROLL_REDUCTION = 0.7
HEM_ROLL_FADE_LENGTH = 8
BAND_ELEVATION = 0.09


def compute_framing(style: Measurements) -> tuple[float, float]:
    """Return the (pixels_per_cm, center_y) at which the garment fits the image."""
    half_width = style.hem_width / 2
    bottom = style.body_length + style.hem_drop + style.waistband_length
    if style.sleeve_type != "none":
        sleeve_right, sleeve_bottom = draft_sleeve(style).outer_edge.max(axis=0).tolist()
        half_width = sleeve_right + SLEEVE_MARGIN + min(style.cuff_length, MAX_CUFF_MARGIN)
        bottom = max(bottom, sleeve_bottom)
    width = 2 * max(half_width, MIN_FRAMED_HALF_WIDTH)
    top = -(HOOD_HEIGHT if style.has_hood else COLLAR_HEIGHT)
    pixels_per_cm = min(
        MAX_WIDTH_FRACTION * MOCKUP_WIDTH / width,
        MAX_HEIGHT_FRACTION * MOCKUP_HEIGHT / (bottom - top),
    )
    return pixels_per_cm, (top + bottom) / 2


def compute_edge_roll(canvas: Canvas, style: Measurements, panels: Sequence[Panel]) -> Field:
    """Return the height that is lost towards the silhouette, where the fabric rolls under."""
    is_neck = np.abs(canvas.x) < (style.neck_width + 1) / 2
    is_neck &= (canvas.y > 0) & (canvas.y < NECK_REGION_DEPTH)
    coverage = np.maximum(np.maximum.reduce([panel.alpha for panel in panels]), is_neck)
    roll = 1 - blur_field(coverage, ROLL_SIGMA * style.thickness * canvas.pixels_per_cm)
    variation = np.maximum(1 + canvas.create_noise(sigma=4, amplitude=0.4), MIN_ROLL_VARIATION)
    roll *= ROLL_DEPTH * style.thickness * variation
    hem_weight = apply_smoothstep(-HEM_ROLL_FADE_LENGTH, 0, canvas.y - style.body_length)
    roll *= 1 - HEM_ROLL_REDUCTION * hem_weight
    return roll


def draw_garment(style: Measurements, side_name: SideName) -> Canvas:
    rng = np.random.default_rng(zlib.crc32(f"{style.fold_seed}/{side_name}".encode()))
    canvas = Canvas(*compute_framing(style), rng)
    pattern = draft_pattern(style, side_name)
    is_front = side_name == "front"

    body, surface = create_body(canvas, style, pattern)
    sleeve_signs = () if style.sleeve_type == "none" else SIGNS
    sleeves = [create_sleeve(canvas, style, pattern, surface, sign) for sign in sleeve_signs]
    panels = [body, *(sleeve.panel for sleeve in sleeves)]
    edge_roll = compute_edge_roll(canvas, style, panels)
    for panel in panels:
        panel.height -= edge_roll
    surface -= edge_roll

    for sleeve in sleeves:
        draw_sleeve(canvas, style, sleeve)
    if is_front and not style.has_hood:
        draw_interior(canvas, style, pattern, surface)
    draw_body(canvas, style, pattern, body)

    band_height = blur_field(surface, sigma_px=7) + BAND_ELEVATION * style.thickness**2
    band_height += canvas.create_noise(sigma=2, amplitude=0.04)
    if not sleeves:
        draw_armhole_bindings(canvas, style, pattern, body, band_height)
    if is_front and style.has_pouch_pocket:
        draw_pouch_pocket(canvas, style, body, surface)
    if style.has_hood:
        draw_hood(canvas, style, side_name)
    else:
        draw_band(canvas, style, body, pattern.collar, band_height, trim_part="collar")
    if is_front and style.has_hood and style.has_drawcords:
        for sign in SIGNS:
            draw_drawcord(canvas, surface, sign)
    return canvas
