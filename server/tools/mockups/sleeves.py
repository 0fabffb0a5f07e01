from dataclasses import dataclass

import numpy as np

from tools.mockups.canvas import BODY_ELEVATION, Canvas, Panel
from tools.mockups.curves import (
    Curve,
    count_samples,
    create_arc,
    join_curves,
    mirror_curve,
    offset_curve,
    project_onto_curve,
    shorten_curve,
)
from tools.mockups.edges import draw_band, draw_lower_ply
from tools.mockups.fabric import simulate_fabric
from tools.mockups.fields import Field, apply_smoothstep, blur_field
from tools.mockups.folds import create_sleeve_folds
from tools.mockups.measurements import Measurements
from tools.mockups.pattern import Band, Pattern
from tools.mockups.sleeve_pattern import draft_sleeve
from tools.mockups.stitching import add_hem, add_puckering, add_seam, add_tuck

ANGLE_OFFSET_RANGE = (-2, 2)
ARMHOLE_UNDERLAP = 1.5
# The sleeve has the body's height along the armhole, except for this length above the underarm.
UNDERARM_FREE_LENGTH = 3.5
SEAM_BLEND_RADIUS = 4
# The sleeve sinks below the body between this depth and the underarm.
SINK_START_Y = 8
SINK_DEPTH = 0.55
DISPLACEMENT_RATIO = 0.6
FULL_DISPLACEMENT_ARMHOLE_RATIO = 1.2
TUCK_OFFSET = (-0.2, 2.5)
HEM_DEPTH = 2.0
HEM_PLY_OVERHANG = 0.5
CUFF_TAPER_RATIO = 0.12
CUFF_OVERLAP = 0.3


@dataclass(frozen=True)
class Sleeve:
    panel: Panel
    opening: Curve
    sign: int


def compute_seam_weight(canvas: Canvas, armhole: Curve) -> Field:
    """Return 1 where the sleeve's height must equal the body's, falling to 0 away from it."""
    attached_part = armhole[: -count_samples(UNDERARM_FREE_LENGTH)]
    local = project_onto_curve(attached_part, canvas.x, canvas.y, SEAM_BLEND_RADIUS)
    weight = np.zeros_like(canvas.x)
    weight[local.mask] = apply_smoothstep(SEAM_BLEND_RADIUS, 0, local.distance)
    return weight


def add_sleeve_seams(canvas: Canvas, style: Measurements, pattern: Pattern, sleeve: Sleeve) -> None:
    rng, panel, sign = canvas.rng, sleeve.panel, sleeve.sign
    add_seam(panel, mirror_curve(pattern.armhole, sign), rng, allowance_offset=-0.45 * sign)
    tuck = create_arc(
        pattern.armhole[-1] + TUCK_OFFSET,
        length=style.armhole_depth * rng.uniform(0.55, 0.75),
        angle=rng.uniform(-86, -74),
        curvature=0.04,
    )
    add_tuck(panel, mirror_curve(tuck, sign), height=0.4 * sign)
    if style.cuff_length:
        add_puckering(panel, sleeve.opening, rng, width=1.6, height=0.012 * style.cuff_length)
    else:
        add_hem(panel, sleeve.opening, rng, HEM_DEPTH * sign)


def create_sleeve(
    canvas: Canvas, style: Measurements, pattern: Pattern, body_surface: Field, sign: int
) -> Sleeve:
    draft = draft_sleeve(style, canvas.rng.uniform(*ANGLE_OFFSET_RANGE))
    underlap = offset_curve(pattern.armhole, ARMHOLE_UNDERLAP)
    right_outline = join_curves(
        pattern.sleeve_head,
        draft.outer_edge,
        draft.opening,
        draft.inner_edge[::-1],
        underlap[: count_samples(ARMHOLE_UNDERLAP) : -1],
    )
    outline = mirror_curve(right_outline, sign)
    folds = [fold.mirror(sign) for fold in create_sleeve_folds(style, draft, canvas.rng)]
    grain_angle = 90 - sign * (90 - style.sleeve_end_angle)
    fold_height = simulate_fabric(canvas, style, outline, folds, grain_angle)

    seam_weight = compute_seam_weight(canvas, mirror_curve(pattern.armhole, sign))
    sink = SINK_DEPTH * apply_smoothstep(SINK_START_Y, style.armhole_depth, canvas.y)
    height = BODY_ELEVATION - sink + fold_height
    height += seam_weight * (body_surface - height)
    full_displacement_y = FULL_DISPLACEMENT_ARMHOLE_RATIO * style.armhole_depth
    displacement = DISPLACEMENT_RATIO * blur_field(fold_height, sigma_px=6) * (1 - seam_weight)
    displacement *= apply_smoothstep(0, full_displacement_y, canvas.y)
    x, y = canvas.x - sign * displacement, canvas.y + displacement / 2
    panel = canvas.create_panel(outline, x, y, height, edge_radius=0.35 * style.thickness)

    sleeve = Sleeve(panel, mirror_curve(draft.opening, sign), sign)
    add_sleeve_seams(canvas, style, pattern, sleeve)
    return sleeve


def draw_cuff(canvas: Canvas, style: Measurements, sleeve: Sleeve) -> None:
    edge = offset_curve(sleeve.opening, -sleeve.sign * style.cuff_length)
    band = Band(
        seam=offset_curve(sleeve.opening, sleeve.sign * CUFF_OVERLAP),
        edge=shorten_curve(edge, CUFF_TAPER_RATIO * style.cuff_length),
    )
    height = canvas.extrapolate_height(sleeve.panel)
    draw_band(canvas, style, sleeve.panel, band, height, trim_part="cuff")


def draw_sleeve(canvas: Canvas, style: Measurements, sleeve: Sleeve) -> None:
    is_trim = "sleeve" in style.trim_parts
    if style.cuff_length:
        canvas.draw_panel(sleeve.panel, is_trim=is_trim)
        draw_cuff(canvas, style, sleeve)
    else:
        overhang = -HEM_PLY_OVERHANG * sleeve.sign
        draw_lower_ply(canvas, sleeve.panel, sleeve.opening, overhang, is_trim=is_trim)
        canvas.draw_panel(sleeve.panel, is_trim=is_trim)
