import numpy as np

from tools.mockups.canvas import Canvas
from tools.mockups.curves import create_spline, get_point, join_curves, mirror_curve, offset_curve
from tools.mockups.fields import Field, apply_smoothstep, blur_field
from tools.mockups.stitching import add_rib

EYELET = (3.5, 4.2)
HOOD_EDGE_CROSSING = (4.3, 10)
MIDPOINT_X_RANGE = (3, 5.5)
MIDPOINT_Y = 19
END_X_RANGE = (3.5, 6.5)
END_Y_RANGE = (27, 31)

CORD_RADIUS = 0.42
CORD_ELEVATION = 0.45
BRAID_PITCH = 0.35
# The cord rises onto the hood between these depths.
HOOD_RISE_BOUNDS = (14, 7)
HOOD_RISE = 0.9

KNOT_FRACTION = 0.93
KNOT_RADII = (0.72, 0.85)
KNOT_SKEW_RADIANS = 0.3
KNOT_ELEVATION = 0.25
KNOT_VERTEX_COUNT = 40


def draw_drawcord(canvas: Canvas, body_surface: Field, sign: int) -> None:
    rng, x, y = canvas.rng, canvas.x, canvas.y
    midpoint = (rng.uniform(*MIDPOINT_X_RANGE), MIDPOINT_Y)
    end = (rng.uniform(*END_X_RANGE), rng.uniform(*END_Y_RANGE))
    path = mirror_curve(create_spline(EYELET, HOOD_EDGE_CROSSING, midpoint, end), sign)
    height = blur_field(body_surface, sigma_px=12) + CORD_ELEVATION
    height += HOOD_RISE * apply_smoothstep(*HOOD_RISE_BOUNDS, y)
    outline = join_curves(offset_curve(path, CORD_RADIUS), offset_curve(path, -CORD_RADIUS)[::-1])
    cord = canvas.create_panel(outline, x, y, height, edge_radius=CORD_RADIUS)
    add_rib(cord, cord.project_onto(path, radius=0.6), BRAID_PITCH)
    canvas.draw_panel(cord, shadow_opacity=0.35)

    angles = np.linspace(0, 2 * np.pi, KNOT_VERTEX_COUNT)
    ellipse = np.column_stack([np.cos(angles), np.sin(angles + KNOT_SKEW_RADIANS)]) * KNOT_RADII
    knot_outline = get_point(path, KNOT_FRACTION) + ellipse
    knot = canvas.create_panel(knot_outline, x, y, height + KNOT_ELEVATION, edge_radius=0.7)
    canvas.draw_panel(knot)
