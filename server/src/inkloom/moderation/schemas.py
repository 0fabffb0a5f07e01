from typing import Annotated, Literal
from uuid import UUID

from pydantic import StringConstraints

from inkloom.schemas import MULTILINE_TEXT, RequestModel, ResponseModel


class ReportInput(RequestModel):
    target_type: Literal["design", "user"]
    target_id: UUID
    reason: Literal["copyright", "hate", "sexual", "violence", "spam", "impersonation", "other"]
    details: Annotated[str, StringConstraints(max_length=500), MULTILINE_TEXT] = ""


class ReportReceipt(ResponseModel):
    id: UUID
