"""Plane curves as (point_count, 2) arrays, sampled every `CURVE_SPACING`."""

from dataclasses import dataclass
from typing import Any

import numpy as np
from numpy.typing import NDArray
from scipy.interpolate import CubicSpline
from scipy.spatial import KDTree

from tools.mockups.fields import Field

Curve = NDArray[Any]
Vector = NDArray[Any]
Point = tuple[float, float] | Vector

SIGNS = (-1, 1)
CURVE_SPACING = 0.05
SPLINE_SAMPLE_COUNT = 300
BEZIER_SAMPLE_COUNT = 200
MIN_TANGENT_LENGTH = 1e-9


def count_samples(length: float) -> int:
    return round(length / CURVE_SPACING)


def compute_arc_lengths(curve: Curve) -> Field:
    return np.concatenate([[0.0], np.cumsum(np.linalg.norm(np.diff(curve, axis=0), axis=1))])


def join_curves(*parts: Curve | Point) -> Curve:
    """Connect `parts` with straight segments and resample the result."""
    points = np.vstack(parts)
    lengths = compute_arc_lengths(points)
    samples = np.linspace(0, lengths[-1], int(lengths[-1] / CURVE_SPACING) + 2)
    return np.column_stack([np.interp(samples, lengths, axis) for axis in points.T])


def close_curve(curve: Curve) -> Curve:
    return join_curves(curve, curve[0])


def shorten_curve(curve: Curve, length: float) -> Curve:
    """Remove `length`, and at least one sample, from each end."""
    sample_count = max(count_samples(length), 1)
    return curve[sample_count:-sample_count]


def create_spline(*knots: Point) -> Curve:
    points = np.array(knots, dtype=float)
    lengths = compute_arc_lengths(points)
    spline = CubicSpline(lengths, points, bc_type="natural")
    return join_curves(spline(np.linspace(0, lengths[-1], SPLINE_SAMPLE_COUNT)))


def create_bezier(start: Point, control_1: Point, control_2: Point, end: Point) -> Curve:
    t = np.linspace(0, 1, BEZIER_SAMPLE_COUNT)
    basis = np.column_stack([(1 - t) ** 3, 3 * t * (1 - t) ** 2, 3 * t**2 * (1 - t), t**3])
    return join_curves(basis @ np.array([start, control_1, control_2, end], dtype=float))


def create_direction(angle: float) -> Vector:
    return np.array([np.cos(np.radians(angle)), np.sin(np.radians(angle))])


def compute_normals(vectors: Vector) -> Vector:
    """Rotate `vectors` by 90 degrees, from pointing right to pointing down."""
    return vectors[..., ::-1] * (-1, 1)


def create_arc(start: Point, *, angle: float, length: float, curvature: float) -> Curve:
    """Return an arc whose chord has `angle` and `length`; `curvature` is sagitta / length."""
    chord = length * create_direction(angle)
    middle = start + chord / 2 + curvature * compute_normals(chord)
    return create_spline(start, middle, start + chord)


def mirror_curve(curve: Curve, sign: int = -1) -> Curve:
    """Reflect `curve` in the centre line, unless `sign` is 1."""
    return curve * (sign, 1)


def symmetrize_curve(right_half: Curve) -> Curve:
    """Return a left-to-right curve from `right_half`, which ends on the centre line."""
    return join_curves(mirror_curve(right_half), right_half[::-1])


def compute_tangents(curve: Curve) -> Curve:
    tangents = np.gradient(curve, axis=0)
    lengths = np.linalg.norm(tangents, axis=1, keepdims=True)
    return np.asarray(tangents / (lengths + MIN_TANGENT_LENGTH))


def offset_curve(curve: Curve, distance: float) -> Curve:
    """Offset along the normal; a positive `distance` moves a left-to-right curve down."""
    return join_curves(curve + distance * compute_normals(compute_tangents(curve)))


def get_point(curve: Curve, fraction: float) -> Vector:
    return curve[round(float(np.clip(fraction, 0, 1)) * (len(curve) - 1)), :]


@dataclass(frozen=True)
class CurveCoordinates:
    """Curvilinear coordinates of the samples that `mask` selects."""

    mask: NDArray[np.bool_]
    arc_length: Field
    # `arc_length` over the length of the curve, clipped to [0, 1].
    fraction: Field
    # Signed like the distance of `offset_curve`.
    offset: Field
    distance: Field


def project_onto_curve(curve: Curve, x: Field, y: Field, radius: float) -> CurveCoordinates:
    """Project every (`x`, `y`) sample within `radius` of `curve` onto it."""
    lower, upper = curve.min(axis=0) - radius, curve.max(axis=0) + radius
    mask = (x > lower[0]) & (x < upper[0]) & (y > lower[1]) & (y < upper[1])
    points = np.column_stack([x[mask], y[mask]])
    distance, index = KDTree(curve, leafsize=32).query(points, distance_upper_bound=radius)
    is_in_range = np.isfinite(distance)
    mask[mask] = is_in_range
    index = index[is_in_range]

    delta, tangent = points[is_in_range] - curve[index], compute_tangents(curve)[index]
    tangential = (delta * tangent).sum(axis=1)
    offset = (delta * compute_normals(tangent)).sum(axis=1)
    overshoot = np.maximum(np.abs(tangential) - CURVE_SPACING / 2, 0)
    lengths = compute_arc_lengths(curve)
    arc_length = lengths[index] + tangential
    fraction = np.clip(arc_length / lengths[-1], 0, 1)
    return CurveCoordinates(mask, arc_length, fraction, offset, np.hypot(offset, overshoot))
