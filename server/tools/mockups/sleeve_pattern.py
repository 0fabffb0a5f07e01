"""Drafts the right sleeve."""

from dataclasses import dataclass

import numpy as np

from tools.mockups.curves import (
    Curve,
    compute_normals,
    create_direction,
    create_spline,
    join_curves,
)
from tools.mockups.measurements import Measurements

EDGE_SAMPLE_COUNT = 200
# The outer edge's angle decays from the start angle over this fraction of the sleeve's length.
ANGLE_DECAY_FRACTION = 0.22
OPENING_TILT_ANGLE = 1
OPENING_BULGE = 0.25
UNDERARM_UNDERLAP = 1.5
INNER_EDGE_BULGE_RATIO = 0.02
# Above a long cuff the sleeve narrows from both edges.
GATHER_ANGLE = 17
GATHER_DECAY_LENGTH = 4
GATHER_OPENING_REDUCTION = 1
GATHER_KNOT_RISE = 3.5
GATHER_KNOT_BULGE = 0.7


@dataclass(frozen=True)
class SleevePattern:
    """The edges run towards the opening, which runs from the outer edge to the inner one."""

    outer_edge: Curve
    opening: Curve
    inner_edge: Curve


def draft_sleeve(style: Measurements, angle_offset: float = 0) -> SleevePattern:
    length = style.sleeve_length
    arc_lengths = np.linspace(0, length, EDGE_SAMPLE_COUNT)
    blend = np.exp(-arc_lengths / (ANGLE_DECAY_FRACTION * length))
    end_angle = style.sleeve_end_angle + angle_offset
    angles = blend * style.sleeve_start_angle + (1 - blend) * end_angle
    axis = create_direction(angles[-1] + OPENING_TILT_ANGLE)
    inward = compute_normals(axis)
    opening_width = style.sleeve_opening
    if style.has_gathered_cuffs:
        gather = np.exp((arc_lengths - length) / GATHER_DECAY_LENGTH)
        angles += GATHER_ANGLE * style.thickness * gather
        opening_width -= GATHER_OPENING_REDUCTION

    radians = np.radians(angles)
    steps = np.column_stack([np.cos(radians), np.sin(radians)]) * arc_lengths[1]
    shoulder_tip = (style.shoulder_width / 2, style.shoulder_drop)
    outer_edge = np.cumsum(steps, axis=0) - steps[0] + shoulder_tip
    outer_corner = outer_edge[-1]
    inner_corner = outer_corner + inward * opening_width
    opening_midpoint = (outer_corner + inner_corner) / 2 + OPENING_BULGE * axis

    underarm = np.array([style.chest_width / 2, style.armhole_depth]) - UNDERARM_UNDERLAP
    knots = [underarm, (underarm + inner_corner) / 2 + INNER_EDGE_BULGE_RATIO * length * inward]
    if style.has_gathered_cuffs:
        bulge = GATHER_KNOT_BULGE * style.thickness * inward
        knots.append(inner_corner - GATHER_KNOT_RISE * axis + bulge)
    return SleevePattern(
        outer_edge=join_curves(outer_edge),
        opening=create_spline(outer_corner, opening_midpoint, inner_corner),
        inner_edge=create_spline(*knots, inner_corner),
    )
