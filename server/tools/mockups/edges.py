"""Narrow panels that finish an opening."""

import numpy as np

from tools.mockups.canvas import BODY_ELEVATION, Canvas, Panel
from tools.mockups.curves import (
    Curve,
    compute_normals,
    compute_tangents,
    get_point,
    join_curves,
    shorten_curve,
)
from tools.mockups.fields import Field
from tools.mockups.measurements import Measurements, TrimPart
from tools.mockups.pattern import Band
from tools.mockups.stitching import add_rib, sample_curve_noise

BAND_MARGIN = 2
RIB_BASE_PITCH = 0.2
RIB_PITCH_PER_THICKNESS = 0.1
RIPPLE_BASE_HEIGHT = 0.015
RIPPLE_HEIGHT_PER_WIDTH = 0.012

PLY_END_INSET = 0.2
PLY_SKEW_RANGE = (0.6, 1.6)
PLY_UNDERLAP = 1.5
PLY_UNDERLAP_END_INSET = 1.25
PLY_DROP = 0.25
PLY_MAX_HEIGHT = BODY_ELEVATION - 0.45
PLY_ALBEDO = 0.92


def draw_band(
    canvas: Canvas,
    style: Measurements,
    parent: Panel,
    band: Band,
    height: Field,
    trim_part: TrimPart | None,
) -> None:
    """Draw a rib-knit collar, cuff, waistband or binding that is sewn to `parent`."""
    outline = join_curves(band.seam, band.edge[::-1])
    panel = canvas.create_panel(
        outline, parent.x, parent.y, height, edge_radius=0.3 * style.thickness
    )
    width = float(np.linalg.norm(get_point(band.seam, 0.5) - get_point(band.edge, 0.5)))
    canvas.inflate_panel(panel, sigma=0.5, depth=0.03 + 0.025 * width)
    local = panel.project_onto(band.seam, width + BAND_MARGIN)
    add_rib(panel, local, RIB_BASE_PITCH + RIB_PITCH_PER_THICKNESS * style.thickness)
    ripple = sample_curve_noise(canvas.rng, local, along=0.9, across=4)
    panel.height[local.mask] += (RIPPLE_BASE_HEIGHT + RIPPLE_HEIGHT_PER_WIDTH * width) * ripple
    canvas.draw_panel(panel, is_trim=trim_part in style.trim_parts, shadow_radius=0.1)


def draw_lower_ply(
    canvas: Canvas, parent: Panel, edge: Curve, overhang: float, *, is_trim: bool = False
) -> None:
    """Draw the far side of an opening, which extends past `edge` by the signed `overhang`."""
    edge = shorten_curve(edge, PLY_END_INSET)
    normals = compute_normals(compute_tangents(edge))
    skewed_fractions = np.linspace(0, 1, len(edge)) ** canvas.rng.uniform(*PLY_SKEW_RANGE)
    visible_edge = edge + overhang * np.sin(np.pi * skewed_fractions)[:, None] * normals
    hidden_edge = edge - np.sign(overhang) * PLY_UNDERLAP * normals
    outline = join_curves(visible_edge, shorten_curve(hidden_edge, PLY_UNDERLAP_END_INSET)[::-1])
    height = np.minimum(canvas.extrapolate_height(parent) - PLY_DROP, PLY_MAX_HEIGHT)
    ply = canvas.create_panel(outline, parent.x, canvas.y, height, edge_radius=0.2)
    ply.albedo *= PLY_ALBEDO
    canvas.draw_panel(ply, is_trim=is_trim)
