"""Drafts the body panel and its necklines."""

from dataclasses import dataclass

from inkloom.rendering.layers import SideName
from tools.mockups.curves import (
    Curve,
    count_samples,
    create_bezier,
    create_spline,
    join_curves,
    mirror_curve,
    offset_curve,
    shorten_curve,
    symmetrize_curve,
)
from tools.mockups.measurements import Measurements

# Bezier control points, in fractions of the neckline's (half width, depth).
NECKLINE_CONTROLS = {
    "v": ((0.95, 0.4), (0.45, 0.76)),
    "crew": ((0.97, 0.58), (0.56, 1.0)),
    "back": ((0.75, 0.55), (0.45, 1.0)),
}
# In collar widths.
COLLAR_INSET_RATIO = 0.9
COLLAR_RISE_RATIO = 0.52
V_COLLAR_MITRE_RATIO = 1.35
COLLAR_UNDERLAP = 0.5
# Without it the ends of the underlap protrude past the back collar.
BACK_UNDERLAP_END_INSET = 0.7

SHOULDER_MIDPOINT_DROP_RATIO = 0.46
# Bezier control points as (x offset from the shoulder tip, fraction of `armhole_depth`).
ARMHOLE_CONTROLS = {
    "set_in": ((-1.2, 0.5), (-0.6, 0.86)),
    "none": ((-1.2, 0.5), (0.8, 0.93)),
}
SLEEVE_HEAD_UNDERLAP = 1.5
RAGLAN_NECKLINE_FRACTION = 0.19
RAGLAN_NECK_CONTROL_OFFSET = (6, 4.5)
RAGLAN_UNDERARM_CONTROL_OFFSET = (-5, -6)

# Of the distance from the underarm to the hem.
WAIST_FRACTION = 0.42
# Side seam knots above a waistband, as (inset from the waist, rise from the hem).
BLOUSON_KNOTS = ((0.5, 10), (1.5, 2.8))
HEM_CONTROL_WIDTH_FRACTIONS = (0.8, 0.7)
HEM_CORNER_DROP = 0.2


@dataclass(frozen=True)
class Band:
    """A strip between the `seam` that attaches it and its free `edge`."""

    seam: Curve
    edge: Curve


@dataclass(frozen=True)
class Pattern:
    """Right-half curves run from top to bottom; collars and the hem run from left to right."""

    side_name: SideName
    collar: Band
    shoulder: Curve
    armhole: Curve
    side_seam: Curve
    hem: Curve
    body_outline: Curve
    # From the top of the armhole to the shoulder tip.
    sleeve_head: Curve


def draft_neckline(shape: str, half_width: float, top: float, bottom: float) -> Curve:
    control_1, control_2 = (
        (width_fraction * half_width, top + depth_fraction * (bottom - top))
        for width_fraction, depth_fraction in NECKLINE_CONTROLS[shape]
    )
    return symmetrize_curve(create_bezier((half_width, top), control_1, control_2, (0, bottom)))


def draft_collar(style: Measurements, side_name: SideName) -> Band:
    shape = style.neckline if side_name == "front" else "back"
    drop = style.front_neck_drop if side_name == "front" else style.back_neck_drop
    center_width = style.collar_width * (V_COLLAR_MITRE_RATIO if shape == "v" else 1)
    return Band(
        seam=draft_neckline(shape, style.neck_width / 2, top=0, bottom=drop),
        edge=draft_neckline(
            shape,
            style.neck_width / 2 - COLLAR_INSET_RATIO * style.collar_width,
            top=-COLLAR_RISE_RATIO * style.collar_width,
            bottom=drop - center_width,
        ),
    )


def draft_shoulder(style: Measurements) -> Curve:
    neck_x, tip_x = style.neck_width / 2, style.shoulder_width / 2
    midpoint = ((neck_x + tip_x) / 2, SHOULDER_MIDPOINT_DROP_RATIO * style.shoulder_drop)
    return create_spline((neck_x, 0), midpoint, (tip_x, style.shoulder_drop))


def draft_armhole(style: Measurements) -> Curve:
    tip_x = style.shoulder_width / 2
    control_1, control_2 = (
        (tip_x + offset, depth_fraction * style.armhole_depth)
        for offset, depth_fraction in ARMHOLE_CONTROLS[style.sleeve_type]
    )
    underarm = (style.chest_width / 2, style.armhole_depth)
    return create_bezier((tip_x, style.shoulder_drop), control_1, control_2, underarm)


def draft_side_seam(style: Measurements) -> Curve:
    top, bottom, waist_x = style.armhole_depth, style.body_length, style.waist_width / 2
    knots = [(style.chest_width / 2, top), (waist_x, top + WAIST_FRACTION * (bottom - top))]
    if style.waistband_length:
        knots.extend((waist_x - inset, bottom - rise) for inset, rise in BLOUSON_KNOTS)
    return create_spline(*knots, (style.hem_width / 2, bottom))


def draft_hem(style: Measurements) -> Curve:
    corner_x, corner_y = style.hem_width / 2, style.body_length
    center_y = corner_y + style.hem_drop
    outer_fraction, inner_fraction = HEM_CONTROL_WIDTH_FRACTIONS
    right_half = create_bezier(
        (corner_x, corner_y),
        (outer_fraction * corner_x, corner_y + HEM_CORNER_DROP),
        (inner_fraction * corner_x, center_y),
        (0, center_y),
    )
    return symmetrize_curve(right_half)


def draft_pattern(style: Measurements, side_name: SideName) -> Pattern:
    collar = draft_collar(style, side_name)
    shoulder, side_seam, hem = draft_shoulder(style), draft_side_seam(style), draft_hem(style)
    neck_edge = offset_curve(collar.seam, -COLLAR_UNDERLAP)
    if side_name == "back":
        neck_edge = shorten_curve(neck_edge, BACK_UNDERLAP_END_INSET)

    underlap_count = count_samples(SLEEVE_HEAD_UNDERLAP)
    if style.sleeve_type == "raglan":
        index = round(RAGLAN_NECKLINE_FRACTION * len(neck_edge))
        start, end = neck_edge[-index], side_seam[0]
        armhole = create_bezier(
            start, start + RAGLAN_NECK_CONTROL_OFFSET, end + RAGLAN_UNDERARM_CONTROL_OFFSET, end
        )
        upper_edge = armhole
        sleeve_head = join_curves(neck_edge[-index - underlap_count :], shoulder)
        neck_edge = neck_edge[index:-index]
    else:
        armhole = draft_armhole(style)
        upper_edge = join_curves(shoulder, armhole)
        sleeve_head = shoulder[-underlap_count:]

    right_edge = join_curves(upper_edge, side_seam)
    outline = join_curves(neck_edge, right_edge, hem[::-1], mirror_curve(right_edge)[::-1])
    return Pattern(side_name, collar, shoulder, armhole, side_seam, hem, outline, sleeve_head)
