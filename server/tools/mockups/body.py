from tools.mockups.canvas import BODY_ELEVATION, Canvas, Panel
from tools.mockups.curves import (
    SIGNS,
    create_arc,
    join_curves,
    mirror_curve,
    offset_curve,
    shorten_curve,
)
from tools.mockups.edges import draw_band, draw_lower_ply
from tools.mockups.fabric import simulate_fabric
from tools.mockups.fields import Field, apply_smoothstep, blur_field
from tools.mockups.folds import create_body_folds
from tools.mockups.measurements import Measurements
from tools.mockups.pattern import Band, Pattern
from tools.mockups.stitching import add_hem, add_puckering, add_seam, add_stitches, add_tuck

# Depths below the underarm at which folds displace the fabric not at all and fully.
DISPLACEMENT_BOUNDS = (-2, 8)
HORIZONTAL_DISPLACEMENT_RATIO = 0.7
VERTICAL_DISPLACEMENT_RATIO = 0.5

HEM_DEPTH = 2.2
HEM_PLY_OVERHANG = 0.35
WAISTBAND_SEAM_OFFSET = (0, -0.6)
WAISTBAND_END_INSET = 1
WAISTBAND_DROP = 0.35
SHOULDER_SEAM_OFFSET = (0, 1)
UNDERARM_TUCK_OFFSET = (0.8, 0)
COLLAR_TOPSTITCH_OFFSET = 0.6
BINDING_OVERHANG = 0.1
BINDING_SHOULDER_EXTENSION = (0, -0.45)


def create_body(canvas: Canvas, style: Measurements, pattern: Pattern) -> tuple[Panel, Field]:
    """Return the body panel, and its height without edge rounding and stitching."""
    outline = pattern.body_outline
    fold_height = simulate_fabric(canvas, style, outline, create_body_folds(style, canvas.rng))
    # Folds displace the pattern coordinates, so the silhouette and the stitching follow them.
    weight = apply_smoothstep(*DISPLACEMENT_BOUNDS, canvas.y - style.armhole_depth)
    spread = blur_field(fold_height, sigma_px=6) * canvas.x / (style.chest_width / 2)
    x = canvas.x - HORIZONTAL_DISPLACEMENT_RATIO * weight * spread
    y = canvas.y + VERTICAL_DISPLACEMENT_RATIO * weight * fold_height
    surface = BODY_ELEVATION + fold_height
    return canvas.create_panel(outline, x, y, surface, edge_radius=0.22 * style.thickness), surface


def draw_waistband(canvas: Canvas, style: Measurements, pattern: Pattern, body: Panel) -> None:
    edge_offset = (0, style.waistband_length)
    band = Band(
        seam=pattern.hem + WAISTBAND_SEAM_OFFSET,
        edge=shorten_curve(pattern.hem, WAISTBAND_END_INSET) + edge_offset,
    )
    height = (canvas.extrapolate_height(body) + BODY_ELEVATION) / 2 - WAISTBAND_DROP
    draw_band(canvas, style, body, band, height, trim_part=None)


def add_body_seams(
    canvas: Canvas, style: Measurements, pattern: Pattern, body: Panel, sign: int
) -> None:
    rng = canvas.rng
    if pattern.side_name == "front" and style.sleeve_type != "raglan":
        shoulder_seam = mirror_curve(pattern.shoulder + SHOULDER_SEAM_OFFSET, sign)
        add_seam(body, shoulder_seam, rng, allowance_offset=-0.4 * sign)
    add_puckering(body, mirror_curve(pattern.armhole, sign), rng, width=1.2, height=0.02)
    add_puckering(body, mirror_curve(pattern.side_seam, sign), rng, width=1.0, height=0.018)
    tuck = create_arc(
        pattern.armhole[-1] + UNDERARM_TUCK_OFFSET,
        length=style.body_length * rng.uniform(0.2, 0.36),
        angle=rng.uniform(102, 114),
        curvature=0.05,
    )
    add_tuck(body, mirror_curve(tuck, sign), height=sign * rng.uniform(0.1, 0.24))


def draw_body(canvas: Canvas, style: Measurements, pattern: Pattern, body: Panel) -> None:
    if style.waistband_length:
        draw_waistband(canvas, style, pattern, body)
        add_puckering(body, pattern.hem, canvas.rng, width=2.2, height=0.06)
    else:
        draw_lower_ply(canvas, body, pattern.hem, HEM_PLY_OVERHANG)
        add_hem(body, pattern.hem, canvas.rng, -HEM_DEPTH)
    for sign in SIGNS:
        add_body_seams(canvas, style, pattern, body, sign)
    add_stitches(body, offset_curve(pattern.collar.seam, COLLAR_TOPSTITCH_OFFSET))
    add_puckering(body, pattern.collar.seam, canvas.rng, width=1.8, height=0.025)
    canvas.draw_panel(body, is_printable=True, shadow_opacity=0.12)


def draw_armhole_bindings(
    canvas: Canvas, style: Measurements, pattern: Pattern, body: Panel, height: Field
) -> None:
    seam = offset_curve(pattern.armhole, style.collar_width - BINDING_OVERHANG)
    seam = join_curves(seam[0] + BINDING_SHOULDER_EXTENSION, seam)
    edge = offset_curve(pattern.armhole, -BINDING_OVERHANG)
    for sign in SIGNS:
        band = Band(mirror_curve(seam, sign), mirror_curve(edge, sign))
        draw_band(canvas, style, body, band, height, trim_part="collar")
