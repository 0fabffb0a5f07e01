"""Reads shaders, effects and filters, and compiles every shader."""

import re
from collections.abc import Iterator
from pathlib import Path
from typing import Annotated, get_args

from pydantic import BeforeValidator, Field

from inkloom.catalogue.importing.cells import NumberList, WholeNumber, normalize_label
from inkloom.catalogue.importing.problems import Location, raise_problems, read_source_file
from inkloom.catalogue.importing.rows import (
    CategorizedRow,
    EntryRow,
    EntryValues,
    find_unknown_references,
)
from inkloom.catalogue.importing.tables import read_table
from inkloom.catalogue.models import COMMON_SHADER_ID, CUTOUT_SHADER_ID, FABRIC_SHADER_ID
from inkloom.media.images import EDITOR_LONG_SIDE
from inkloom.rendering.scene import EffectKind, EffectProgram
from inkloom.rendering.shaders import compile_shader, validate_color_matrix, validate_effect
from inkloom.schemas import Identifier

REQUIRED_SHADER_IDS = (COMMON_SHADER_ID, CUTOUT_SHADER_ID, FABRIC_SHADER_ID)


def normalize_kind(text: str) -> str:
    kinds: dict[str, str] = {normalize_label(kind): kind for kind in get_args(EffectKind)}
    return kinds.get(normalize_label(text), text)


class ShaderRow(EntryRow):
    sample_size: WholeNumber | None = Field(None, ge=1, le=EDITOR_LONG_SIDE)


class EffectRow(CategorizedRow):
    name: str
    kind: Annotated[EffectKind, BeforeValidator(normalize_kind)]
    shader_id: Identifier | None = None
    params: NumberList = Field(default_factory=list)


class FilterRow(EntryRow):
    name: str
    matrix: NumberList


def read_shader_source(directory: Path, shader: ShaderRow) -> str:
    content = read_source_file(directory / "shaders" / f"{shader.id}.sksl", shader.location, "id")
    return content.decode("utf-8-sig", errors="replace").replace("\r\n", "\n")


def validate_shader(shader: ShaderRow, sources: dict[str, str]) -> None:
    prefix = "" if shader.id == FABRIC_SHADER_ID else sources[COMMON_SHADER_ID]

    def describe_line(match: re.Match[str]) -> str:
        """Convert a line number of the concatenated source to one of its own file."""
        own_line_number = int(match[1]) - prefix.count("\n")
        if own_line_number < 1:
            return f"shaders/{COMMON_SHADER_ID}.sksl, line {match[1]}:"
        return f"shaders/{shader.id}.sksl, line {own_line_number}:"

    try:
        compile_shader(prefix + sources[shader.id])
    except ValueError as error:
        reason = re.sub(r"error: (\d+):", describe_line, str(error).strip())
        raise shader.location.create_error("id", reason) from error


def find_effect_problems(effects: list[EffectRow], sources: dict[str, str]) -> Iterator[str]:
    for effect in effects:
        if (effect.kind == "shader") != (effect.shader_id is not None):
            reason = "must be set for the kind shader and empty for colorMatrix"
            yield effect.location.describe_problem("shader_id", reason)
            continue
        source = sources[effect.shader_id] if effect.shader_id else None
        program = EffectProgram(kind=effect.kind, params=effect.params, shader_source=source)
        try:
            validate_effect(program, sources[COMMON_SHADER_ID])
        except ValueError as error:
            yield effect.location.describe_problem("params", str(error))


def find_filter_problems(filters: list[FilterRow]) -> Iterator[str]:
    for row in filters:
        try:
            validate_color_matrix(row.matrix)
        except ValueError as error:
            yield row.location.describe_problem("matrix", str(error))


def read_effect_tables(
    directory: Path,
) -> tuple[list[EntryValues], list[EffectRow], list[FilterRow]]:
    """Return the shaders with their source, the effects and the filters."""
    shader_path = directory / "shaders.csv"
    shaders = read_table(shader_path, ShaderRow)
    effects = read_table(directory / "effects.csv", EffectRow)
    filters = read_table(directory / "filters.csv", FilterRow)
    sources = {shader.id: read_shader_source(directory, shader) for shader in shaders}
    raise_problems(
        Location(shader_path).describe_problem("id", f"a row for {shader_id!r} is required")
        for shader_id in REQUIRED_SHADER_IDS
        if shader_id not in sources
    )
    for shader in shaders:
        if shader.id != COMMON_SHADER_ID:
            validate_shader(shader, sources)
    raise_problems(find_unknown_references(effects, "shader_id", shaders))
    raise_problems([*find_effect_problems(effects, sources), *find_filter_problems(filters)])
    shader_values = [shader.model_dump() | {"source": sources[shader.id]} for shader in shaders]
    return shader_values, effects, filters
