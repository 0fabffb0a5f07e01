"""The web page behind a design's public link."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from inkloom.catalogue.models import Brand, Style, StyleColor
from inkloom.dependencies import AppResources, DatabaseSession
from inkloom.designs.queries import get_visible_design
from inkloom.designs.serializers import load_detail
from inkloom.errors import NotFoundError
from inkloom.media.responses import REVOCABLE_CACHE_CONTROL, create_file_not_found_error
from inkloom.orders.pricing import format_price
from inkloom.settings import Settings
from inkloom.social.link_image import LINK_IMAGE_SIZE, load_link_image

PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; img-src 'self' data:; style-src 'unsafe-inline'; base-uri 'none'"
    ),
}

templates = Environment(
    loader=PackageLoader("inkloom.social"), autoescape=True, undefined=StrictUndefined
)
router = APIRouter(prefix="/d", include_in_schema=False)


def render_page(
    settings: Settings, template_name: str, status: HTTPStatus, **context: object
) -> HTMLResponse:
    store_urls = {"App Store": settings.app_store_url, "Google Play": settings.play_store_url}
    html = templates.get_template(template_name).render(
        context,
        store_urls={name: url for name, url in store_urls.items() if url},
    )
    return HTMLResponse(html, status, PAGE_HEADERS)


@router.get("/{design_id}")
async def get_share_page(
    design_id: str, session: DatabaseSession, resources: AppResources
) -> HTMLResponse:
    """`design_id` is parsed here, so that a truncated link gets a page instead of a JSON error."""
    try:
        design = await load_detail(session, resources.settings, None, UUID(design_id))
    except (ValueError, NotFoundError):
        return render_page(resources.settings, "unavailable.html.jinja", HTTPStatus.NOT_FOUND)
    style = await session.get_one(Style, design.style_id)
    brand = await session.get_one(Brand, style.brand_id)
    color = await session.get_one(StyleColor, design.color_id)
    is_available = brand.active and style.active and color.active
    return render_page(
        resources.settings,
        "design.html.jinja",
        HTTPStatus.OK,
        design=design,
        product=f"{brand.name} {style.name} · {color.name}",
        price=format_price(style.base_price, style.currency) if is_available else None,
        # Messengers cache by URL, so the query changes with each edit.
        image_url=f"{design.share_url}/preview.jpg?v={design.updated_at.timestamp()}",
        image_size=LINK_IMAGE_SIZE,
    )


@router.get("/{design_id}/preview.jpg")
async def get_link_image(
    design_id: UUID, session: DatabaseSession, resources: AppResources
) -> Response:
    design = await get_visible_design(session, None, design_id, with_sides=False)
    # Frees the connection while the image waits for the process pool.
    await session.commit()
    try:
        image = await load_link_image(resources, design.preview_version, design.cover_side)
    except FileNotFoundError as error:
        raise create_file_not_found_error() from error
    return Response(
        image, media_type="image/jpeg", headers={"Cache-Control": REVOCABLE_CACHE_CONTROL}
    )
