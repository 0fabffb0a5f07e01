"""Base models and field types that the HTTP contract of every domain shares."""

import unicodedata
from typing import Annotated, Generic, TypeVar

from pydantic import BaseModel, BeforeValidator, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

ItemT = TypeVar("ItemT")

# Above the limit of every field. NFC takes quadratic time on a run of combining marks.
MAX_RAW_TEXT_LENGTH = 4000


class RequestModel(BaseModel):
    """A camelCase JSON object. Fields with a default are optional."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


class ResponseModel(RequestModel):
    """A camelCase JSON object in which every field is present."""

    model_config = ConfigDict(json_schema_serialization_defaults_required=True)


class Page(ResponseModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def normalize_text(value: object) -> object:
    """Return a string in NFC, trimmed, with LF line ends and no other control characters.

    Other types pass through, so that the field's own validation reports them.
    """
    if not isinstance(value, str):
        return value
    if len(value) > MAX_RAW_TEXT_LENGTH:
        raise ValueError("That text is too long.")
    text = "\n".join(value.replace("\t", " ").splitlines())
    text = "".join(
        character
        for character in text
        if character == "\n" or unicodedata.category(character) not in ("Cc", "Cs")
    )
    return unicodedata.normalize("NFC", text).strip()


def normalize_line(value: object) -> object:
    """Return `normalize_text(value)` with each run of whitespace replaced by one space."""
    text = normalize_text(value)
    return " ".join(text.split()) if isinstance(text, str) else text


# Add these after the length constraints in `Annotated`, so that the constraints see the result.
MULTILINE_TEXT = BeforeValidator(normalize_text)
SINGLE_LINE_TEXT = BeforeValidator(normalize_line)

HexColor = Annotated[str, StringConstraints(pattern=r"^#[0-9A-Fa-f]{6}$")]
Identifier = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,100}$")]
