"""The inside of the back panel, seen through the front neckline."""

from typing import NamedTuple

import numpy as np

from tools.mockups.canvas import Canvas
from tools.mockups.curves import join_curves, offset_curve, shorten_curve
from tools.mockups.edges import draw_band
from tools.mockups.fields import Field, apply_smoothstep, blur_field
from tools.mockups.measurements import Measurements
from tools.mockups.pattern import Pattern, draft_collar
from tools.mockups.stitching import add_puckering, add_stitches


class LabelLine(NamedTuple):
    center_y: float
    half_height: float
    half_width: float


COLLAR_UNDERLAP = 0.3
COLLAR_ELEVATION = 0.17
OUTLINE_END_INSET = 0.6
# Below the front panel, at the back collar and in addition at the front collar.
BASE_DROP = 0.35
ADDITIONAL_DROP = 0.8
ALBEDO = 0.86
OCCLUSION_SIGMA = 1.3
OCCLUSION_OPACITY = 0.6
OCCLUSION_DEPTH_BOUNDS = (-0.3, 0.6)

TAPE_HEIGHT = 0.07
TAPE_FADE_BOUNDS = (1.15, 0.9)
TAPE_STITCH_OFFSET = 0.8
TAPE_WIDTH = 1

LABEL_OFFSET = 0.9
LABEL_CORNERS = ((-1.5, 0), (1.5, 0), (1.56, 1.72), (-1.44, 1.82))
LABEL_ELEVATION = 0.04
LABEL_SLOPE = 0.06
LABEL_CURL_HEIGHT = 0.04
LABEL_CURL_WAVENUMBER = 1.6
LABEL_LINES = (
    LabelLine(center_y=0.7, half_height=0.16, half_width=0.95),
    LabelLine(center_y=1.2, half_height=0.07, half_width=0.65),
)
LABEL_TEXT_ALBEDO_RANGE = (0.35, 1)


def draw_label(canvas: Canvas, top: float, interior_height: Field) -> None:
    """Draw a woven label whose text is noise."""
    x, y = canvas.x, canvas.y - top
    curl = LABEL_CURL_HEIGHT * np.sin(LABEL_CURL_WAVENUMBER * x)
    height = interior_height + LABEL_ELEVATION + LABEL_SLOPE * y + curl
    label = canvas.create_panel(
        np.array(LABEL_CORNERS), x, y, height, edge_radius=0.05, corner_radius=0.03
    )
    for line in LABEL_LINES:
        is_text = (np.abs(y - line.center_y) < line.half_height) & (np.abs(x) < line.half_width)
        label.albedo[is_text] *= canvas.rng.uniform(*LABEL_TEXT_ALBEDO_RANGE, is_text.sum())
    canvas.draw_panel(label, shadow_radius=0.1)


def draw_interior(
    canvas: Canvas, style: Measurements, pattern: Pattern, body_surface: Field
) -> None:
    back_collar = draft_collar(style, "back")
    outline = join_curves(
        shorten_curve(offset_curve(back_collar.seam, -COLLAR_UNDERLAP), OUTLINE_END_INSET),
        shorten_curve(pattern.collar.seam, OUTLINE_END_INSET)[::-1],
    )
    depth = apply_smoothstep(1, style.front_neck_drop, canvas.y)
    height = blur_field(body_surface, sigma_px=25) - BASE_DROP - ADDITIONAL_DROP * depth
    height += canvas.create_noise(sigma=1.5, amplitude=0.06)
    panel = canvas.create_panel(outline, canvas.x, canvas.y, height, edge_radius=0.1)

    opening = np.maximum(panel.alpha, canvas.y < 0)
    occlusion = 1 - blur_field(opening, OCCLUSION_SIGMA * canvas.pixels_per_cm)
    occlusion *= apply_smoothstep(*OCCLUSION_DEPTH_BOUNDS, depth)
    panel.albedo *= ALBEDO - OCCLUSION_OPACITY * occlusion

    tape = panel.project_onto(back_collar.seam, max(TAPE_FADE_BOUNDS))
    panel.height[tape.mask] += TAPE_HEIGHT * apply_smoothstep(*TAPE_FADE_BOUNDS, tape.distance)
    add_stitches(panel, offset_curve(back_collar.seam, TAPE_STITCH_OFFSET))
    tape_edge = offset_curve(back_collar.seam, TAPE_WIDTH)
    add_puckering(panel, tape_edge, canvas.rng, width=1.2, height=0.025)

    canvas.draw_panel(panel)
    draw_label(canvas, style.back_neck_drop + LABEL_OFFSET, height)
    draw_band(canvas, style, panel, back_collar, height + COLLAR_ELEVATION, trim_part="collar")
