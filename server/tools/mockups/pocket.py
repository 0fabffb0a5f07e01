import numpy as np

from tools.mockups.canvas import Canvas, Panel
from tools.mockups.curves import (
    SIGNS,
    close_curve,
    create_bezier,
    join_curves,
    mirror_curve,
    offset_curve,
    symmetrize_curve,
)
from tools.mockups.fields import Field, apply_smoothstep, blur_field, evaluate_gaussian
from tools.mockups.measurements import Measurements
from tools.mockups.stitching import add_puckering, add_stitches

# The right half of the pocket, from the middle of its lower edge, for the reference chest width.
REFERENCE_CHEST_WIDTH = 54
OPENING_BEZIER = ((11.5, -19.3), (12.3, -13.3), (14.5, -9.3), (18, -6.8))
LOWER_EDGE_VERTICES = ((18, -6.8), (17.7, 0), (0, 0.45))
HEM_OVERLAP = 0.3

ELEVATION = 0.22
OPENING_LIFT = 0.55
OPENING_LIFT_RADIUS = 7
OPENING_SHADOW_WIDTH = 0.55
OPENING_SHADOW_OPACITY = 0.5
OPENING_STITCH_INSET = 1.8
EDGE_STITCH_INSETS = (0.4, 0.95)


def draw_pouch_pocket(
    canvas: Canvas, style: Measurements, body: Panel, body_surface: Field
) -> None:
    scale = style.chest_width / REFERENCE_CHEST_WIDTH
    origin = (0, style.body_length + HEM_OVERLAP)
    opening = scale * create_bezier(*OPENING_BEZIER) + origin
    lower_edge = scale * symmetrize_curve(join_curves(*LOWER_EDGE_VERTICES)) + origin
    upper_edge = join_curves(mirror_curve(opening)[0], opening[0])
    outline = join_curves(mirror_curve(opening), lower_edge, opening[::-1])
    height = blur_field(body_surface, sigma_px=7) + ELEVATION
    height += canvas.create_noise(sigma=2.5, amplitude=0.05)
    pocket = canvas.create_panel(outline, body.x, body.y, height, edge_radius=0.4)

    for sign in SIGNS:
        local = pocket.project_onto(mirror_curve(opening, sign), OPENING_LIFT_RADIUS)
        gap = np.sin(np.pi * local.fraction) ** 2
        lift = gap * apply_smoothstep(OPENING_LIFT_RADIUS, 0, local.distance)
        shadow = gap * evaluate_gaussian(local.distance, OPENING_SHADOW_WIDTH)
        pocket.height[local.mask] += OPENING_LIFT * lift
        canvas.albedo[local.mask] *= 1 - OPENING_SHADOW_OPACITY * shadow
        add_stitches(pocket, mirror_curve(offset_curve(opening, OPENING_STITCH_INSET), sign))
    for inset in EDGE_STITCH_INSETS:
        add_stitches(pocket, offset_curve(lower_edge, -inset))
        add_stitches(pocket, offset_curve(upper_edge, inset))
    add_puckering(pocket, close_curve(outline), canvas.rng, width=1.2, height=0.03)
    canvas.draw_panel(pocket, shadow_opacity=0.35)
