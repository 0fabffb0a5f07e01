from uuid import UUID

from fastapi import APIRouter, Request, Response, UploadFile
from sqlalchemy import select

from inkloom.accounts.dependencies import CurrentUser
from inkloom.accounts.models import IS_USER_ACTIVE, User
from inkloom.accounts.rate_limits import enforce_rate_limit
from inkloom.body_limit import MAX_UPLOAD_BYTES, create_size_error
from inkloom.dependencies import AppResources, DatabaseSession
from inkloom.media.models import Upload
from inkloom.media.responses import create_file_not_found_error, create_image_response
from inkloom.media.schemas import Media
from inkloom.media.service import create_upload, get_upload_url
from inkloom.media.signing import has_valid_signature

router = APIRouter(tags=["media"])


@router.post("/media", status_code=201)
async def upload_media(
    file: UploadFile, user: CurrentUser, session: DatabaseSession, resources: AppResources
) -> Media:
    await enforce_rate_limit(session, resources.settings, "uploads_per_user", str(user.id))
    content = await file.read()
    if len(content) > MAX_UPLOAD_BYTES:
        raise create_size_error(MAX_UPLOAD_BYTES)
    upload = await create_upload(session, resources, user.id, content)
    url = get_upload_url(resources.settings, upload.id)
    return Media(id=upload.id, url=url, width=upload.width, height=upload.height)


@router.get("/media/{upload_id}.webp", include_in_schema=False)
async def get_upload_file(
    upload_id: UUID, request: Request, session: DatabaseSession, resources: AppResources
) -> Response:
    is_signed = has_valid_signature(resources.settings, request)
    upload = await session.get(Upload, upload_id) if is_signed else None
    if upload is None:
        raise create_file_not_found_error()
    return await create_image_response(resources.storage, upload.editor_key)


@router.get("/avatars/{upload_id}.webp", include_in_schema=False)
async def get_avatar_file(
    upload_id: UUID, session: DatabaseSession, resources: AppResources
) -> Response:
    upload = await session.scalar(
        select(Upload)
        .join(User, User.avatar_id == Upload.id)
        .where(Upload.id == upload_id, IS_USER_ACTIVE)
    )
    if upload is None:
        raise create_file_not_found_error()
    return await create_image_response(resources.storage, upload.avatar_key)
