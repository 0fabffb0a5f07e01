"""A hood laid flat above the shoulders, which keeps both print areas clear."""

from collections.abc import Iterator
from dataclasses import dataclass

import numpy as np
from numpy.random import Generator

from inkloom.rendering.layers import SideName
from tools.mockups.canvas import BODY_ELEVATION, Canvas
from tools.mockups.curves import (
    SIGNS,
    Curve,
    count_samples,
    create_arc,
    create_bezier,
    create_spline,
    join_curves,
    mirror_curve,
    offset_curve,
    symmetrize_curve,
)
from tools.mockups.fabric import simulate_fabric
from tools.mockups.fields import Field, apply_smoothstep, evaluate_gaussian
from tools.mockups.folds import Fold
from tools.mockups.measurements import Measurements
from tools.mockups.stitching import add_puckering, add_seam, add_stitches, add_tuck

# The hood is drafted for this neck width and scaled to the style's.
REFERENCE_NECK_WIDTH = 22
HOOD_HEIGHT = 18.0
CONTOUR_KNOTS = ((12.6, 2), (15, -2), (14, -8), (11, -14.2), (5.5, -17.2), (0, -HOOD_HEIGHT))
CENTER_SEAM_KNOTS = ((0, -HOOD_HEIGHT), (0.3, -8))
# Bezier control points as (x, fraction of the neck's depth).
NECK_SEAM_CONTROLS = ((9, 0.65), (4, 1.0))
BACK_NECK_OVERLAP = 1.8
FOLD_ANGLES_BY_START = {(14, 4): -125, (17, -5): -150, (7, 7): -98}
BACK_ELEVATION = BODY_ELEVATION + 1

LINING_SCALE = 0.93
LINING_ELEVATION = BODY_ELEVATION - 1.2
LINING_FOLD_GAIN = 1.3
LINING_DISPLACEMENT_RATIO = 0.4
LINING_SHADOW_ALBEDO = 0.42
LINING_LIGHT_GAIN = 0.48
LINING_LIGHT_CENTER = (1, -3.5)
LINING_LIGHT_ASPECT_RATIO = 1.3
LINING_LIGHT_RADIUS = 8.5
LINING_CENTER_SEAM_LENGTH = 17.4
LINING_NECK_SEAM_KNOTS = ((-11, -3), (0, -0.6), (11, -3))

FRONT_ELEVATION = BODY_ELEVATION + 0.5
FRONT_FOLD_GAIN = 0.45
FRONT_NECK_OFFSET = (0, 0.5)
FACE_EDGE_TOP_KNOTS = ((-3, -15.2), (0, -15.5), (4, -15))
FACE_EDGE_BOTTOM_KNOTS = ((6.4, -1.4), (1.8, 4.6))
# From the middle of the neck seam.
FACE_EDGE_END_OFFSET = (-1.8, 0.2)
TUCK_OFFSET = (3.5, -0.5)
RIM_LIFT = 0.9
RIM_RADIUS = 9
RIM_END_Y = 11
CASING_WIDTH = 2.1
CROWN_OVERLAP = 2.95
CROWN_BOTTOM_Y = -10


@dataclass(frozen=True)
class Hood:
    """`x` and `y` are the drafting coordinates of each output pixel."""

    x: Field
    y: Field
    # Right halves, from the shoulder to the centre line.
    contour: Curve
    neck_seam: Curve
    center_seam: Curve
    outline: Curve
    fold_height: Field


def create_hood_folds(rng: Generator) -> Iterator[Fold]:
    for sign in SIGNS:
        for start, angle in FOLD_ANGLES_BY_START.items():
            path = create_arc(
                start,
                angle=angle + rng.uniform(-12, 12),
                length=rng.uniform(15, 24),
                curvature=0.08,
            )
            yield Fold(path, width=1.5, height=rng.uniform(0.7, 1.1), peak=0.35).mirror(sign)


def create_hood(canvas: Canvas, style: Measurements, neck_drop: float) -> Hood:
    scale = style.neck_width / REFERENCE_NECK_WIDTH
    x = canvas.x / scale + canvas.create_noise(sigma=3, amplitude=0.25)
    y = canvas.y / scale + canvas.create_noise(sigma=3, amplitude=0.25)
    neck_y = neck_drop / scale
    contour = create_spline(*CONTOUR_KNOTS)
    control_1, control_2 = (
        (control_x, depth_fraction * neck_y) for control_x, depth_fraction in NECK_SEAM_CONTROLS
    )
    neck_seam = create_bezier(contour[0], control_1, control_2, (0, neck_y))
    center_seam = create_spline(*CENTER_SEAM_KNOTS, (0, neck_y))
    outline = join_curves(symmetrize_curve(contour), symmetrize_curve(neck_seam)[::-1])
    fold_height = simulate_fabric(canvas, style, outline, list(create_hood_folds(canvas.rng)))
    return Hood(x, y, contour, neck_seam, center_seam, outline, fold_height)


def draw_hood_back(canvas: Canvas, hood: Hood) -> None:
    height = BACK_ELEVATION + hood.fold_height
    panel = canvas.create_panel(hood.outline, hood.x, hood.y, height, edge_radius=0.5)
    canvas.inflate_panel(panel, sigma=2.6, depth=0.9)
    add_seam(panel, hood.center_seam, canvas.rng)
    add_puckering(panel, symmetrize_curve(hood.neck_seam), canvas.rng, width=1.5, height=0.04)
    canvas.draw_panel(panel, shadow_radius=0.4)


def draw_hood_lining(canvas: Canvas, hood: Hood) -> None:
    x = hood.x + LINING_DISPLACEMENT_RATIO * hood.fold_height
    height = LINING_ELEVATION + LINING_FOLD_GAIN * hood.fold_height
    panel = canvas.create_panel(hood.outline * LINING_SCALE, x, hood.y, height, edge_radius=0.3)
    light_x, light_y = LINING_LIGHT_CENTER
    light_distance = np.hypot(LINING_LIGHT_ASPECT_RATIO * (hood.x - light_x), hood.y - light_y)
    light = evaluate_gaussian(light_distance, LINING_LIGHT_RADIUS)
    panel.albedo *= LINING_SHADOW_ALBEDO + LINING_LIGHT_GAIN * light
    add_seam(panel, hood.center_seam[: count_samples(LINING_CENTER_SEAM_LENGTH)], canvas.rng)
    add_seam(panel, create_spline(*LINING_NECK_SEAM_KNOTS), canvas.rng)
    canvas.draw_panel(panel)


def draft_face_edge(hood: Hood, rng: Generator) -> Curve:
    """Return the right edge of the face opening, which crosses the centre line at both ends."""
    upper_corner = (8.4, rng.uniform(-13, -12))
    widest_point = (rng.uniform(9, 9.9), -8)
    end = hood.neck_seam[-1] + FACE_EDGE_END_OFFSET
    return create_spline(
        *FACE_EDGE_TOP_KNOTS, upper_corner, widest_point, *FACE_EDGE_BOTTOM_KNOTS, end
    )


def draw_hood_half(canvas: Canvas, hood: Hood, sign: int, *, is_top_layer: bool) -> None:
    rng = canvas.rng
    face_edge = draft_face_edge(hood, rng)
    crown = mirror_curve(hood.contour[::-1][: count_samples(CROWN_OVERLAP)])
    outline = join_curves(face_edge, hood.neck_seam[::-1] + FRONT_NECK_OFFSET, hood.contour, crown)
    height = FRONT_ELEVATION + FRONT_FOLD_GAIN * hood.fold_height
    panel = canvas.create_panel(
        mirror_curve(outline, sign), hood.x, hood.y, height, edge_radius=0.5
    )
    rim = panel.project_onto(mirror_curve(face_edge, sign), RIM_RADIUS)
    rim_weight = apply_smoothstep(RIM_RADIUS, 0, rim.distance)
    rim_weight *= apply_smoothstep(RIM_END_Y, 0, hood.y[rim.mask])
    panel.height[rim.mask] += RIM_LIFT * rim_weight
    canvas.inflate_panel(panel, sigma=0.9, depth=0.35)

    casing = mirror_curve(offset_curve(face_edge, -CASING_WIDTH), sign)
    add_stitches(panel, casing)
    add_puckering(panel, casing, rng, width=1.2, height=0.025)
    tuck = create_arc(
        hood.neck_seam[-1] + TUCK_OFFSET,
        angle=rng.uniform(-58, -50),
        length=rng.uniform(20, 25),
        curvature=0.06,
    )
    add_tuck(panel, mirror_curve(tuck, sign), height=-0.3 * sign)
    if is_top_layer:
        # The two halves cross-fade at the crown.
        panel.alpha *= np.where(hood.y < CROWN_BOTTOM_Y, apply_smoothstep(1, -1, hood.x), 1)
    canvas.draw_panel(panel, shadow_radius=0.3, shadow_opacity=0.3)


def draw_hood(canvas: Canvas, style: Measurements, side_name: SideName) -> None:
    if side_name == "back":
        draw_hood_back(canvas, create_hood(canvas, style, style.back_neck_drop + BACK_NECK_OVERLAP))
        return
    hood = create_hood(canvas, style, style.front_neck_drop)
    draw_hood_lining(canvas, hood)
    draw_hood_half(canvas, hood, sign=1, is_top_layer=False)
    draw_hood_half(canvas, hood, sign=-1, is_top_layer=True)
