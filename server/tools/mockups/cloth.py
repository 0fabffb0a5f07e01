"""A Foeppl-von Karman plate on a table, solved by gradient descent with momentum.

The state stacks the displacements (u, v, w), in units of one grid cell.
"""

from dataclasses import dataclass
from typing import NamedTuple

import numpy as np
from scipy import ndimage

from tools.mockups.fields import Field

TABLE_FRICTION = 1e-3
# The depth, in cells, at which the table's reaction balances gravity.
TABLE_PENETRATION = 0.03
SHEAR_MODULUS = 0.175
MOMENTUM = 0.95
PLANE_STEP = 0.2
# The step for w is this factor over an upper bound of the energy's curvature.
HEIGHT_STEP_FACTOR = 1.2
BIHARMONIC_EIGENVALUE_BOUND = 64
MEMBRANE_CURVATURE_BOUND = 1.5


@dataclass(frozen=True)
class Material:
    """`stretch_stiffness` (cm) and `bending_stiffness` (cm^3) are divided by areal weight."""

    stretch_stiffness: float
    bending_stiffness: float
    strain_blur: float


class Strain(NamedTuple):
    x: Field
    y: Field
    shear: Field


def compute_membrane_flux(state: Field, rest_strain: Strain) -> tuple[Field, Field]:
    """Return the in-plane forces on (u, v, w) across the horizontal and vertical grid edges."""
    u, v, w = state
    slope_x, slope_y = np.diff(w, axis=1), np.diff(w, axis=0)
    cell_slope_x = 0.5 * (slope_x[1:] + slope_x[:-1])
    cell_slope_y = 0.5 * (slope_y[:, 1:] + slope_y[:, :-1])
    du_dy, dv_dx = np.diff(u, axis=0), np.diff(v, axis=1)
    stress_x = np.diff(u, axis=1) + 0.5 * slope_x**2 - rest_strain.x
    stress_y = np.diff(v, axis=0) + 0.5 * slope_y**2 - rest_strain.y
    plane_shear = 0.5 * (du_dy[:, 1:] + du_dy[:, :-1] + dv_dx[1:] + dv_dx[:-1])
    shear = SHEAR_MODULUS * (plane_shear + cell_slope_x * cell_slope_y - rest_strain.shear)

    flux_x = np.stack([stress_x, np.zeros_like(stress_x), stress_x * slope_x])
    flux_y = np.stack([np.zeros_like(stress_y), stress_y, stress_y * slope_y])
    for edge in (slice(1, None), slice(None, -1)):
        flux_x[1, edge] += shear
        flux_x[2, edge] += shear * cell_slope_y
        flux_y[0, :, edge] += shear
        flux_y[2, :, edge] += shear * cell_slope_x
    return flux_x, flux_y


def relax_cloth(
    seed_height: Field, cell_size: float, material: Material, iteration_count: int
) -> Field:
    """Return the height of the relaxed plate.

    The rest strain is the excess length of `seed_height`, blurred by `material.strain_blur`, so
    the plate has to buckle near the seeded folds but selects their shapes.
    """
    bending = material.bending_stiffness / material.stretch_stiffness / cell_size**2
    gravity = cell_size / material.stretch_stiffness
    contact = gravity / TABLE_PENETRATION

    state = np.zeros((3, *seed_height.shape), np.float32)
    state[2] = seed_height / cell_size
    w: Field = state[2]
    slope_y, slope_x = np.gradient(w)
    sigma = material.strain_blur / cell_size
    rest_strain = Strain(
        x=ndimage.gaussian_filter(0.5 * slope_x**2, sigma)[:, 1:],
        y=ndimage.gaussian_filter(0.5 * slope_y**2, sigma)[1:],
        shear=ndimage.gaussian_filter(slope_x * slope_y, sigma)[1:, 1:],
    )
    curvature_bound = (
        BIHARMONIC_EIGENVALUE_BOUND * bending
        + contact
        + MEMBRANE_CURVATURE_BOUND
        + 4 * float((slope_x**2 + slope_y**2).max())
    )
    steps = np.array([PLANE_STEP, PLANE_STEP, HEIGHT_STEP_FACTOR / curvature_bound], np.float32)

    velocity, gradient = np.zeros_like(state), np.zeros_like(state)
    for _ in range(iteration_count):
        flux_x, flux_y = compute_membrane_flux(state, rest_strain)
        gradient[:2] = TABLE_FRICTION * state[:2]
        gradient[2] = bending * ndimage.laplace(ndimage.laplace(w))
        gradient[2] += gravity + contact * np.minimum(w, 0)
        gradient[:, :, 1:] += flux_x
        gradient[:, :, :-1] -= flux_x
        gradient[:, 1:] += flux_y
        gradient[:, :-1] -= flux_y
        velocity *= MOMENTUM
        velocity -= steps[:, None, None] * gradient
        state += velocity
    if not np.isfinite(w).all():
        raise FloatingPointError(f"relax_cloth diverged: {cell_size=}, {material=}")
    return w * cell_size
