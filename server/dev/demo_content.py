"""Creates the demo content through the services that the API uses.

Each user and design is committed separately, so an interrupted import resumes where it stopped.
"""

import asyncio
from uuid import UUID

from PIL import Image, ImageOps
from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo_definitions import DemoContent, DemoDesign, DemoUser, read_demo_content
from dev.settings import CATALOGUE_DIRECTORY
from inkloom.accounts.models import User
from inkloom.accounts.schemas import AccountUpdate, SignUpRequest
from inkloom.accounts.service import create_user, update_user
from inkloom.catalogue.models import Template
from inkloom.designs.models import Design
from inkloom.designs.schemas import DesignInput
from inkloom.designs.service import create_design, remix_design
from inkloom.media.images import encode_image
from inkloom.media.service import create_upload
from inkloom.resources import Resources
from inkloom.social.models import Follow
from inkloom.social.service import set_follow, set_like

PHOTO_DIRECTORY = CATALOGUE_DIRECTORY / "photos" / "starter"
AVATAR_SIZE = (320, 320)


def read_avatar(file_name: str) -> bytes:
    with Image.open(PHOTO_DIRECTORY / file_name) as photo:
        return encode_image(ImageOps.fit(photo.convert("RGB"), AVATAR_SIZE, bleed=0.08), "JPEG")


async def import_user(resources: Resources, key: str, demo: DemoUser, password: str) -> UUID:
    email = f"{key}@example.com"
    async with resources.begin_transaction() as session:
        request = SignUpRequest(email=email, password=password, display_name=demo.display_name)
        user = await session.scalar(select(User).filter_by(email=email))
        user = user or await create_user(session, request)
        update = AccountUpdate(bio=demo.bio)
        if demo.avatar_photo:
            avatar = read_avatar(demo.avatar_photo)
            update.avatar_id = (await create_upload(session, resources, user.id, avatar)).id
        await update_user(session, resources, user, update)
        return user.id


async def build_design_input(session: AsyncSession, demo: DemoDesign) -> DesignInput:
    template = await session.get_one(Template, demo.template_id)
    return DesignInput(
        title=demo.title or template.title,
        style_id=template.style_id,
        color_id=demo.color_id or template.color_id,
        visibility=demo.visibility,
        allow_remix=demo.allow_remix,
        front=template.front,
        back=template.back,
    )


async def import_design(
    resources: Resources, demo: DemoDesign, owner_id: UUID, source_id: UUID | None
) -> UUID:
    idempotency_key = f"demo-{demo.template_id}"
    async with resources.begin_transaction() as session:
        request = await build_design_input(session, demo)
        design = await session.scalar(
            select(Design).filter_by(owner_id=owner_id, idempotency_key=idempotency_key)
        )
        if design is None and source_id:
            design = await remix_design(session, resources, owner_id, source_id, idempotency_key)
        # A remix has its source's title until it is edited, which a repeated key does.
        if design is None or design.title != request.title:
            design = await create_design(session, resources, owner_id, request, idempotency_key)
        return design.id


async def import_designs(
    resources: Resources, designs: list[DemoDesign], user_ids: dict[str, UUID]
) -> dict[DemoDesign, UUID]:
    design_ids: dict[DemoDesign, UUID] = {}
    sources = {demo.template_id: demo for demo in designs if not demo.is_remix}
    for demo in reversed(designs):
        source_id = design_ids[sources[demo.template_id]] if demo.is_remix else None
        design_ids[demo] = await import_design(resources, demo, user_ids[demo.owner], source_id)
    return design_ids


async def is_demo_content_imported(resources: Resources) -> bool:
    # Follows are committed last, so they mark a complete import and later edits are kept.
    async with resources.begin_transaction() as session:
        return bool(await session.scalar(select(exists().select_from(Follow))))


async def import_content(resources: Resources, content: DemoContent) -> None:
    if await is_demo_content_imported(resources):
        return

    users = content.users
    imports = (import_user(resources, key, demo, content.password) for key, demo in users.items())
    user_ids = dict(zip(users, await asyncio.gather(*imports), strict=True))
    design_ids = await import_designs(resources, content.designs, user_ids)

    async with resources.begin_transaction() as session:
        for design, design_id in design_ids.items():
            for key in design.liked_by:
                await set_like(session, user_ids[key], design_id, liked=True)
        for key, user in users.items():
            for followee_key in user.follows:
                await set_follow(session, user_ids[key], user_ids[followee_key], following=True)


async def import_demo_content(resources: Resources) -> None:
    await import_content(resources, read_demo_content())
