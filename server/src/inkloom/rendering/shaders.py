"""Compiles the catalogue's SkSL and binds its uniforms."""

import struct
from collections.abc import Mapping, Sequence
from functools import lru_cache

import skia

from inkloom.rendering.scene import EffectProgram

COLOR_MATRIX_LENGTH = 20
IDENTITY_ALPHA_ROW = [0, 0, 0, 1, 0]
# `size`, `pixelSize`, `cutoutColor` and `cutoutTolerance` in common.sksl.
COMMON_UNIFORM_COUNT = 7
FLOAT_COUNTS = {"kFloat": 1, "kFloat2": 2, "kFloat3": 3, "kFloat4": 4}
LINEAR_SAMPLING = skia.SamplingOptions(skia.FilterMode.kLinear)


def parse_color(color_hex: str) -> list[float]:
    return [channel / 255 for channel in bytes.fromhex(color_hex[1:])]


@lru_cache(maxsize=128)
def compile_shader(source: str) -> skia.RuntimeEffect:
    try:
        return skia.RuntimeEffect.MakeForShader(source)
    except RuntimeError as error:
        raise ValueError(f"shader does not compile: {error}") from error


def create_shader(
    source: str, uniforms: Sequence[float], children: Mapping[str, skia.Shader]
) -> skia.Shader:
    """`uniforms` are in declaration order."""
    # `setUniform` would store a Python int as an int32 in a float uniform.
    uniform_data = skia.Data.MakeWithCopy(struct.pack(f"{len(uniforms)}f", *uniforms))
    builder = skia.RuntimeShaderBuilder(compile_shader(source), uniform_data)
    for name, child in children.items():
        builder.setChild(name, child)
    shader = builder.makeShader()
    if shader is None:
        raise ValueError(f"shader does not take {len(uniforms)} uniform values")
    return shader


def create_image_shader(image: skia.Image, matrix: skia.Matrix) -> skia.Shader:
    return image.makeShader(skia.TileMode.kClamp, skia.TileMode.kClamp, LINEAR_SAMPLING, matrix)


def validate_color_matrix(matrix: Sequence[float]) -> None:
    if len(matrix) != COLOR_MATRIX_LENGTH:
        raise ValueError(f"a matrix must have {COLOR_MATRIX_LENGTH} values, got {len(matrix)}")
    if (alpha_row := list(matrix[-5:])) != IDENTITY_ALPHA_ROW:
        raise ValueError(f"a matrix's alpha row must be {IDENTITY_ALPHA_ROW}, got {alpha_row}")


def validate_effect(effect: EffectProgram, common_shader_source: str) -> None:
    """Raise `ValueError` unless `effect` compiles and `params` fit it."""
    if effect.shader_source is None:
        validate_color_matrix(effect.params)
        return
    expected_count = -COMMON_UNIFORM_COUNT
    for uniform in compile_shader(common_shader_source + effect.shader_source).uniforms():
        if uniform.type.name not in FLOAT_COUNTS:
            raise ValueError(f"uniform {uniform.name} must be a float or a float vector")
        expected_count += FLOAT_COUNTS[uniform.type.name]
    if len(effect.params) != expected_count:
        raise ValueError(f"the shader takes {expected_count} params, got {len(effect.params)}")
