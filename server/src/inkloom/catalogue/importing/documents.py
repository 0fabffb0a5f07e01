from codecs import BOM_UTF8
from pathlib import Path
from typing import TypeVar

from pydantic import BaseModel, ValidationError

from inkloom.catalogue.importing.problems import Location, create_import_error

ModelT = TypeVar("ModelT", bound=BaseModel)


def parse_document(path: Path, content: bytes, model: type[ModelT]) -> ModelT:
    """Validate `content`, which is the JSON file at `path`."""
    try:
        return model.model_validate_json(content.removeprefix(BOM_UTF8))
    except ValidationError as error:
        raise create_import_error(Location(path).describe_validation_error(error)) from error
