"""The large folds that seed the cloth simulation."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from typing import Self

import numpy as np
from numpy.random import Generator

from tools.mockups.curves import (
    SIGNS,
    Curve,
    create_arc,
    create_spline,
    get_point,
    mirror_curve,
    project_onto_curve,
)
from tools.mockups.fields import Field, apply_smoothstep, evaluate_gaussian
from tools.mockups.measurements import Measurements
from tools.mockups.sleeve_pattern import SleevePattern

# A fold's height is negligible beyond this many widths from its path.
FOLD_EXTENT_RATIO = 2.8
# Fold lengths and heights are given for these measurements and scale with them.
REFERENCE_BODY_LENGTH = 71
REFERENCE_ARMHOLE_DEPTH = 27.5
UNDERARM_FOLD_COUNT = 2
UNDERARM_FOLD_SPACING = 8
SIDE_FOLD_LENGTH_FRACTIONS = (0.62, 0.82)
SIDE_FOLD_OVERHANG = 3
CHEST_FOLD_TOP = 8
HEM_FOLD_WIDTH_FRACTIONS = (-0.62, -0.15, 0.3, 0.68)
HEM_FOLD_OVERHANG = 8
SLEEVE_CAP_FOLD_ANGLES = (-82, -52)
SLEEVE_CAP_FOLD_OFFSET = (-0.5, 3)
MIN_LONG_SLEEVE_LENGTH = 30
ARM_FOLD_SPACING = 9
ARM_FOLD_OVERHANG = (2, 0)
# The fraction of a long sleeve's outer edge that lies above the underarm.
SLEEVE_CAP_FRACTION = 0.33
# By fraction of the opening; the angles are relative to `sleeve_end_angle`.
CUFF_GATHER_ANGLES = {0.2: -171, 0.5: -180, 0.8: -189}
CUFF_GATHER_OVERHANG = (0, 2)


@dataclass(frozen=True)
class Fold:
    """A tapered ridge. `skew` in (-1, 1) steepens one flank; `peak` is a fraction of `path`."""

    path: Curve
    width: float
    height: float
    skew: float = 0.3
    peak: float = 0.3

    def mirror(self, sign: int) -> Self:
        return replace(self, path=mirror_curve(self.path, sign), skew=self.skew * sign)


def rasterize_folds(folds: Sequence[Fold], x: Field, y: Field) -> Field:
    height = np.zeros_like(x)
    for fold in folds:
        radius = FOLD_EXTENT_RATIO * fold.width * (1 + abs(fold.skew))
        local = project_onto_curve(fold.path, x, y, radius)
        taper = apply_smoothstep(0, fold.peak, local.fraction)
        taper *= apply_smoothstep(1, fold.peak, local.fraction)
        width = fold.width * (1 + taper) / 2 * (1 + fold.skew * np.sign(local.offset))
        height[local.mask] += fold.height * taper * evaluate_gaussian(local.offset, width)
    return height


def create_underarm_folds(style: Measurements, scale: float, rng: Generator) -> Iterator[Fold]:
    for index in range(UNDERARM_FOLD_COUNT):
        drop = UNDERARM_FOLD_SPACING * index - rng.uniform(4, 8)
        start = (style.chest_width / 2 + index - 1, style.armhole_depth + scale * drop)
        path = create_arc(
            start, angle=rng.uniform(100, 116), length=scale * rng.uniform(26, 42), curvature=0.05
        )
        yield Fold(path, height=scale * rng.uniform(0.6, 1.1), width=rng.uniform(1.4, 2.1))


def create_side_folds(
    style: Measurements, scale: float, rng: Generator, sign: int
) -> Iterator[Fold]:
    for length_fraction in SIDE_FOLD_LENGTH_FRACTIONS:
        start_y = style.body_length * (length_fraction + rng.uniform(-0.08, 0.05))
        start = (style.chest_width / 2 + SIDE_FOLD_OVERHANG, start_y)
        path = create_arc(
            start, angle=rng.uniform(125, 160), length=scale * rng.uniform(14, 24), curvature=-0.07
        )
        height = scale * rng.uniform(0.3, 0.7)
        yield Fold(mirror_curve(path, sign), height=height, width=rng.uniform(1.1, 1.6))


def create_shoulder_fold(style: Measurements, scale: float, rng: Generator) -> Fold:
    inset = rng.uniform(3, 7)
    start = (style.shoulder_width / 2 - inset, 1.0)
    path = create_arc(
        start, angle=rng.uniform(80, 92), length=scale * rng.uniform(22, 30), curvature=0.05
    )
    return Fold(path, width=1.5, height=scale * rng.uniform(0.4, 0.6), peak=0.6)


def create_chest_fold(style: Measurements, scale: float, rng: Generator) -> Fold:
    """Return the shallow fold that crosses the print area."""
    start = (style.chest_width / 2 * rng.uniform(0.2, 0.6), CHEST_FOLD_TOP * scale)
    path = create_arc(start, angle=rng.uniform(104, 118), length=52 * scale, curvature=0.05)
    return Fold(path, width=2.2, height=0.5 * scale, skew=-0.3, peak=0.5)


def create_hem_folds(style: Measurements, scale: float, rng: Generator) -> Iterator[Fold]:
    for width_fraction in HEM_FOLD_WIDTH_FRACTIONS:
        start_x = style.chest_width / 2 * (width_fraction + rng.uniform(-0.12, 0.12))
        path = create_arc(
            (start_x, style.body_length + style.hem_drop + HEM_FOLD_OVERHANG),
            angle=rng.uniform(-102, -78),
            length=scale * rng.uniform(26, 50),
            curvature=rng.uniform(-0.05, 0.05),
        )
        yield Fold(
            path,
            width=rng.uniform(1.7, 2.8),
            height=scale * rng.uniform(0.4, 0.9),
            skew=rng.uniform(-0.4, 0.4),
            peak=0.2,
        )


def create_body_folds(style: Measurements, rng: Generator) -> list[Fold]:
    scale = style.body_length / REFERENCE_BODY_LENGTH
    folds: list[Fold] = []
    for sign in SIGNS:
        folds.extend(fold.mirror(sign) for fold in create_underarm_folds(style, scale, rng))
        folds.extend(create_side_folds(style, scale, rng, sign))
        folds.append(create_shoulder_fold(style, scale, rng).mirror(sign))
    return [*folds, create_chest_fold(style, scale, rng), *create_hem_folds(style, scale, rng)]


def create_sleeve_cap_folds(style: Measurements, rng: Generator) -> Iterator[Fold]:
    """Yield the excess fabric that results from rotating the sleeve towards the body."""
    scale = style.armhole_depth / REFERENCE_ARMHOLE_DEPTH
    underarm = np.array([style.chest_width / 2, style.armhole_depth])
    for angle in SLEEVE_CAP_FOLD_ANGLES:
        path = create_arc(
            underarm + SLEEVE_CAP_FOLD_OFFSET,
            angle=angle + rng.uniform(-8, 8),
            length=scale * rng.uniform(17, 23),
            curvature=-0.08,
        )
        width = rng.uniform(1.1, 1.5)
        yield Fold(path, width, height=scale * rng.uniform(0.7, 1.1), skew=-0.3)


def create_arm_folds(style: Measurements, sleeve: SleevePattern, rng: Generator) -> Iterator[Fold]:
    for inner_fraction in np.arange(0.12, 0.9, ARM_FOLD_SPACING / style.sleeve_length).tolist():
        outer_fraction = SLEEVE_CAP_FRACTION + (1 - SLEEVE_CAP_FRACTION) * inner_fraction
        start = get_point(sleeve.inner_edge, inner_fraction + rng.uniform(-0.05, 0.05))
        end = get_point(sleeve.outer_edge, outer_fraction + rng.uniform(-0.22, 0.12))
        sag = (0, rng.uniform(-1, 1.5))
        path = create_spline(
            start - ARM_FOLD_OVERHANG, (start + end) / 2 + sag, end + ARM_FOLD_OVERHANG
        )
        width = rng.uniform(1, 1.6)
        yield Fold(path, width, height=rng.uniform(0.4, 0.9), peak=rng.uniform(0.25, 0.6))


def create_cuff_gathers(
    style: Measurements, sleeve: SleevePattern, rng: Generator
) -> Iterator[Fold]:
    outer_corner, inner_corner = sleeve.outer_edge[-1], sleeve.inner_edge[-1]
    for fraction, angle in CUFF_GATHER_ANGLES.items():
        path = create_arc(
            outer_corner + fraction * (inner_corner - outer_corner) + CUFF_GATHER_OVERHANG,
            angle=style.sleeve_end_angle + angle + rng.uniform(-6, 6),
            length=rng.uniform(10, 20),
            curvature=0.04,
        )
        yield Fold(path, width=0.9, height=rng.uniform(0.4, 0.7), skew=0.2, peak=0.25)


def create_sleeve_folds(style: Measurements, sleeve: SleevePattern, rng: Generator) -> list[Fold]:
    folds = list(create_sleeve_cap_folds(style, rng))
    if style.sleeve_length > MIN_LONG_SLEEVE_LENGTH:
        folds.extend(create_arm_folds(style, sleeve, rng))
    if style.has_gathered_cuffs:
        folds.extend(create_cuff_gathers(style, sleeve, rng))
    return folds
