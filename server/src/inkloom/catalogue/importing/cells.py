"""Types of CSV cells, in the spellings that spreadsheets write."""

import re
import unicodedata
from typing import Annotated

from babel.numbers import is_currency
from pydantic import AfterValidator, BeforeValidator, Field

MAX_WHOLE_NUMBER = 10_000_000
MAX_LENGTH_CM = 200


def normalize_label(text: str) -> str:
    """Return the letters and digits of a column or category name, for comparison."""
    return re.sub(r"[\W_]", "", unicodedata.normalize("NFKC", text).casefold()) or text


def normalize_decimal(text: str) -> str:
    """A comma is a decimal mark: no decimal column needs digit grouping."""
    return text.replace(",", ".").replace("\N{MINUS SIGN}", "-")


def require_digits(text: str) -> str:
    """Reject `24.00`, which as an amount in minor units could mean 24 or 2400."""
    if not re.fullmatch(r"[0-9]+", text):
        raise ValueError("expected a whole number in digits only (a price of 24.00 is 2400)")
    return text


def normalize_currency(code: str) -> str:
    if not is_currency(code.upper()):
        raise ValueError("expected an ISO 4217 currency code")
    return code.upper()


LOWER_CASE = BeforeValidator(lambda text: text.lower())
SPACE_SEPARATED = BeforeValidator(lambda text: text.split())

Number = Annotated[float, BeforeValidator(normalize_decimal)]
NumberList = Annotated[list[Number], SPACE_SEPARATED]
Centimetres = Annotated[Number, Field(gt=0, le=MAX_LENGTH_CM)]
WholeNumber = Annotated[int, Field(le=MAX_WHOLE_NUMBER), BeforeValidator(require_digits)]
Currency = Annotated[str, AfterValidator(normalize_currency)]
