"""Outlines of image layers. The app's `artwork/scene/shapes.ts` builds the same paths."""

import math

import skia

from inkloom.rendering.layers import ImageShape

CORNER_RADIUS_RATIO = 0.1
STAR_VERTEX_COUNT = 10
STAR_INNER_RADIUS = 0.5
# Cubic segments in a unit square, starting and ending at the tip.
HEART_TIP = (0.5, 1)
HEART_SEGMENTS = (
    (0.34, 0.84, 0, 0.62, 0, 0.3),
    (0, 0.13, 0.12, 0, 0.27, 0),
    (0.37, 0, 0.46, 0.06, 0.5, 0.16),
    (0.54, 0.06, 0.63, 0, 0.73, 0),
    (0.88, 0, 1, 0.13, 1, 0.3),
    (1, 0.62, 0.66, 0.84, 0.5, 1),
)


def create_heart_path() -> skia.Path:
    path = skia.Path()
    path.moveTo(*HEART_TIP)
    for segment in HEART_SEGMENTS:
        path.cubicTo(*segment)
    return path


def create_star_path() -> skia.Path:
    vertices = []
    for index in range(STAR_VERTEX_COUNT):
        radius = STAR_INNER_RADIUS if index % 2 else 1
        angle = math.tau * index / STAR_VERTEX_COUNT
        vertices.append(skia.Point(radius * math.sin(angle), -radius * math.cos(angle)))
    path = skia.Path()
    path.addPoly(vertices, True)
    return path


def create_shape_path(shape: ImageShape, width: float, height: float) -> skia.Path:
    """Return `shape` filling the rectangle from (0, 0) to (`width`, `height`)."""
    frame = skia.Rect(width, height)
    path = skia.Path()
    match shape:
        case "none":
            path.addRect(frame)
        case "rounded":
            radius = CORNER_RADIUS_RATIO * min(width, height)
            path.addRoundRect(frame, radius, radius)
        case "circle" | "oval":
            path.addOval(frame)
        case "arch":
            path.arcTo(skia.Rect(width, min(width, 2 * height)), 180, 180, True)
            path.lineTo(width, height)
            path.lineTo(0, height)
        case "heart" | "star":
            path = create_heart_path() if shape == "heart" else create_star_path()
            fit = skia.Matrix()
            fit.setRectToRect(path.getBounds(), frame, skia.Matrix.kFill_ScaleToFit)
            path.transform(fit)
    return path
