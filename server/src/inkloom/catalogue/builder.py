"""Builds the response of `GET /catalogue` from the database."""

from sqlalchemy.ext.asyncio import AsyncSession

from inkloom.catalogue import models, schemas
from inkloom.catalogue.files import get_file_url
from inkloom.catalogue.mockups import create_mockup_job, load_garment
from inkloom.catalogue.queries import AVAILABLE_COLORS, list_entries
from inkloom.catalogue.render_jobs import RenderJob
from inkloom.catalogue.templates import list_available_templates, resolve_template
from inkloom.catalogue.thumbnails import create_effect_thumbnail_job, create_photo_thumbnail_job
from inkloom.designs.scenes import load_effect_program
from inkloom.designs.stored_side import list_printed_sides, serialize_side
from inkloom.errors import ServiceUnavailableError
from inkloom.rendering.layers import SIDE_NAMES
from inkloom.settings import Settings

EFFECT_SAMPLE_PHOTO_ID = "red-hibiscus"

Fields = dict[str, object]


def get_fields(entry: models.CatalogueEntry, **overrides: object) -> Fields:
    return {column.key: getattr(entry, column.key) for column in entry.__table__.c} | overrides


class CatalogueBuilder:
    """`render_jobs` collects the job behind each image URL of the response, by storage key."""

    def __init__(self, session: AsyncSession, settings: Settings) -> None:
        self._session = session
        self._settings = settings
        self.render_jobs: dict[str, RenderJob] = {}

    async def build_catalogue(self) -> schemas.Catalogue:
        session = self._session
        # Rows that these variables hold stay in the identity map, so `get_one` runs no query.
        shaders = await list_entries(session, models.Shader)
        styles = await list_entries(session, models.Style)
        colors = await list_entries(session, models.StyleColor)
        available_colors = set(await session.scalars(AVAILABLE_COLORS))
        available_style_ids = {color.style_id for color in available_colors}
        photos = await list_entries(session, models.StockPhoto)
        if not (available_colors and photos):
            raise ServiceUnavailableError("catalogue_empty", "The catalogue isn't ready yet.")
        sample = max(photos, key=lambda photo: (photo.active, photo.id == EFFECT_SAMPLE_PHOTO_ID))
        fonts = [
            get_fields(font, file_url=get_file_url(font.file_key))
            for font in await list_entries(session, models.Font)
        ]
        effects = await list_entries(session, models.Effect)
        templates = await list_available_templates(session)
        return schemas.Catalogue(
            brands=await list_entries(session, models.Brand),
            styles=[
                get_fields(style, sizes=style.sizes, active=style.id in available_style_ids)
                for style in styles
            ],
            style_colors=[
                await self._serialize_color(color, color in available_colors) for color in colors
            ],
            stock_photos=[self._serialize_photo(photo) for photo in photos if photo.active],
            fonts=[font for font in fonts if not font["is_fallback"]],
            fallback_fonts=[font for font in fonts if font["is_fallback"]],
            effects=[await self._serialize_effect(effect, sample) for effect in effects],
            filters=await list_entries(session, models.Filter),
            shaders=shaders,
            templates=[await self._serialize_template(template) for template in templates],
        )

    def _register_job(self, job: RenderJob) -> list[str]:
        """Return the URLs of the job's outputs."""
        self.render_jobs.update(dict.fromkeys(job.output_keys, job))
        return [get_file_url(key) for key in job.output_keys]

    async def _serialize_color(self, color: models.StyleColor, is_available: bool) -> Fields:
        style = await self._session.get_one(models.Style, color.style_id)
        fields = get_fields(color, active=is_available)
        for side_name in SIDE_NAMES:
            garment = await load_garment(self._session, style, color, side_name)
            mockup_url, thumb_url = self._register_job(create_mockup_job(garment))
            fields |= {f"{side_name}_mockup_url": mockup_url, f"{side_name}_thumb_url": thumb_url}
        return fields

    def _serialize_photo(self, photo: models.StockPhoto) -> Fields:
        [thumb_url] = self._register_job(create_photo_thumbnail_job(photo.editor_key))
        return get_fields(photo, url=get_file_url(photo.editor_key), thumb_url=thumb_url)

    async def _serialize_effect(self, effect: models.Effect, sample: models.StockPhoto) -> Fields:
        program = await load_effect_program(self._session, effect)
        common_shader = await self._session.get_one(models.Shader, models.COMMON_SHADER_ID)
        job = create_effect_thumbnail_job(program, common_shader.source, sample.editor_key)
        [thumb_url] = self._register_job(job)
        return get_fields(effect, thumb_url=thumb_url)

    async def _serialize_template(self, template: models.Template) -> Fields:
        style = await self._session.get_one(models.Style, template.style_id)
        color = await self._session.get_one(models.StyleColor, template.color_id)
        sides = await resolve_template(self._session, template, style)
        cover_side = list_printed_sides(sides)[0]
        garment = await load_garment(self._session, style, color, cover_side)
        _, thumb_url = self._register_job(create_mockup_job(garment, sides[cover_side].scene))
        return get_fields(
            template,
            front=serialize_side(self._settings, sides["front"]),
            back=serialize_side(self._settings, sides["back"]),
            thumb_url=thumb_url,
        )
