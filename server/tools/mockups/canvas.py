from dataclasses import dataclass

import numpy as np
from numpy.random import Generator
from PIL import Image, ImageDraw
from scipy import ndimage

from inkloom.rendering.scene import MOCKUP_HEIGHT, MOCKUP_WIDTH
from tools.mockups.curves import (
    CURVE_SPACING,
    Curve,
    CurveCoordinates,
    close_curve,
    project_onto_curve,
)
from tools.mockups.fields import (
    GRID_SHAPE,
    GRID_STRIDE_PX,
    Field,
    apply_smoothstep,
    blur_field,
    cast_shadow,
    create_noise,
    downsample_field,
    upsample_field,
)

# The height of level body fabric above the table.
BODY_ELEVATION = 1.6
STENCIL_PIXELS_PER_CM = 40
STENCIL_ERROR_BOUND = 0.08
MIN_DISTANCE_RADIUS = 0.3
ANTIALIAS_RADIUS_PX = 0.9
EDGE_PROFILE_EXPONENT = 2.5
EDGE_DROP_RATIO = 0.36
CONTACT_SHADOW_DIRECTION = (0.7, 0.35)
EXTRAPOLATION_INSET = 0.25
EXTRAPOLATION_SIGMA = 1.2


@dataclass
class Panel:
    """One piece of fabric. `x` and `y` are the pattern coordinates of each output pixel."""

    x: Field
    y: Field
    # To the outline; positive inside.
    distance: Field
    alpha: Field
    height: Field
    albedo: Field

    def project_onto(self, curve: Curve, radius: float) -> CurveCoordinates:
        return project_onto_curve(curve, self.x, self.y, radius)


def compute_signed_distance(outline: Curve, x: Field, y: Field, radius: float) -> Field:
    """Return the distance to the closed `outline`, positive inside and limited to `radius`."""
    origin = outline.min(axis=0) - 1
    vertices = (outline - origin) * STENCIL_PIXELS_PER_CM
    width, height = (vertices.max(axis=0) + STENCIL_PIXELS_PER_CM).astype(int)
    stencil = Image.new("L", (width, height))
    ImageDraw.Draw(stencil).polygon(np.rint(vertices).ravel().tolist(), fill=1)
    rows, columns = (y - origin[1]) * STENCIL_PIXELS_PER_CM, (x - origin[0]) * STENCIL_PIXELS_PER_CM
    is_inside = ndimage.map_coordinates(np.array(stencil), [rows, columns], order=0)

    distance = np.full_like(x, radius)
    local = project_onto_curve(outline, x, y, radius)
    distance[local.mask] = local.distance
    # The stencil is quantised, so near the outline the exact offset supplies the sign.
    winding = np.sign(np.sum(outline[:, 0] * np.gradient(outline[:, 1])))
    is_inside[local.mask] = np.where(
        local.distance < STENCIL_ERROR_BOUND, winding * local.offset > 0, is_inside[local.mask]
    )
    return np.where(is_inside, distance, -distance)


class Canvas:
    """Premultiplied geometry buffers that panels are drawn into from back to front."""

    def __init__(self, pixels_per_cm: float, center_y: float, rng: Generator) -> None:
        self.pixels_per_cm = pixels_per_cm
        self.center_y = center_y
        self.rng = rng
        rows, columns = np.indices((MOCKUP_HEIGHT, MOCKUP_WIDTH), dtype=np.float32)
        self.x: Field = (columns - MOCKUP_WIDTH / 2) / pixels_per_cm
        self.y: Field = (rows - MOCKUP_HEIGHT / 2) / pixels_per_cm + center_y
        # A domain warp removes the pattern's exact symmetry.
        for axis in (self.x, self.y):
            coarse_warp = self.create_noise(sigma=10, amplitude=0.2)
            axis += coarse_warp + self.create_noise(sigma=2.2, amplitude=0.05)
        self.alpha: Field = np.zeros_like(rows)
        self.height: Field = np.zeros_like(rows)
        self.slope_x: Field = np.zeros_like(rows)
        self.slope_y: Field = np.zeros_like(rows)
        self.albedo: Field = np.zeros_like(rows)
        self.trim: Field = np.zeros_like(rows)
        self.printable: Field = np.zeros_like(rows)

    def create_noise(self, *, sigma: float, amplitude: float) -> Field:
        sigma_cells = sigma * self.pixels_per_cm / GRID_STRIDE_PX
        noise = create_noise(self.rng, GRID_SHAPE, (sigma_cells, sigma_cells))
        return amplitude * upsample_field(noise)

    def create_panel(
        self,
        outline: Curve,
        x: Field,
        y: Field,
        height: Field,
        *,
        edge_radius: float,
        corner_radius: float = 0.25,
    ) -> Panel:
        """Rasterise `outline` and round `height` off within `edge_radius` of it."""
        rounded_outline = ndimage.gaussian_filter1d(
            close_curve(outline), corner_radius / CURVE_SPACING, axis=0, mode="wrap"
        )
        radius = max(edge_radius, MIN_DISTANCE_RADIUS)
        distance = compute_signed_distance(rounded_outline, x, y, radius)
        distance_px = distance * self.pixels_per_cm
        alpha = apply_smoothstep(-ANTIALIAS_RADIUS_PX, ANTIALIAS_RADIUS_PX, distance_px)
        # The profile continues past the outline, so that antialiased pixels have a slope.
        profile = (1 - np.clip(distance / edge_radius, min=-0.2, max=1)) ** EDGE_PROFILE_EXPONENT
        profile *= np.clip(1 + self.create_noise(sigma=1.2, amplitude=0.3), min=0.4, max=1.6)
        rounded_height = height - EDGE_DROP_RATIO * edge_radius * profile
        return Panel(x, y, distance, alpha, rounded_height, albedo=np.ones_like(x))

    def inflate_panel(self, panel: Panel, *, sigma: float, depth: float) -> None:
        """Lower `panel` smoothly towards its outline, where it loses `depth`."""
        falloff = 2 * (1 - blur_field(panel.alpha, sigma * self.pixels_per_cm))
        panel.height -= depth * falloff * (1 + self.create_noise(sigma=4, amplitude=0.3))

    def extrapolate_height(self, panel: Panel) -> Field:
        """Return the smoothed height of `panel`, extended past its outline by nearest neighbour."""
        is_outside = downsample_field(panel.distance) < EXTRAPOLATION_INSET
        nearest = ndimage.distance_transform_edt(
            is_outside, return_distances=False, return_indices=True
        )
        height = downsample_field(panel.height)[tuple(nearest)]
        sigma_cells = EXTRAPOLATION_SIGMA * self.pixels_per_cm / GRID_STRIDE_PX
        return upsample_field(ndimage.gaussian_filter(height, sigma_cells))

    def draw_panel(
        self,
        panel: Panel,
        *,
        is_trim: bool = False,
        is_printable: bool = False,
        shadow_radius: float = 0.15,
        shadow_opacity: float = 0.22,
    ) -> None:
        """Cast a contact shadow on the earlier panels, then composite `panel` over them."""
        sigma_px = shadow_radius * self.pixels_per_cm
        shadow = cast_shadow(panel.alpha, sigma_px, CONTACT_SHADOW_DIRECTION)
        self.albedo *= 1 - shadow_opacity * shadow
        slope_y, slope_x = np.gradient(panel.height, 1 / self.pixels_per_cm)
        buffers: list[tuple[Field, Field | float]] = [
            (self.alpha, 1.0),
            (self.height, panel.height),
            (self.slope_x, slope_x),
            (self.slope_y, slope_y),
            (self.albedo, panel.albedo),
            (self.trim, float(is_trim)),
            (self.printable, float(is_printable)),
        ]
        for target, source in buffers:
            target += panel.alpha * (source - target)
