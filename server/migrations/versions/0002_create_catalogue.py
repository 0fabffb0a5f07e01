"""Create the catalogue tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"

# Each table precedes the tables that it refers to.
TABLE_NAMES = (
    "templates",
    "style_colors",
    "styles",
    "shipping_countries",
    "effects",
    "stock_photos",
    "shipping_zones",
    "shaders",
    "fonts",
    "filters",
    "brands",
)

REVISION_FUNCTION = """
CREATE FUNCTION replace_catalogue_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE catalogue_revision SET id = gen_random_uuid();
    RETURN NULL;
END
$$
"""


def upgrade() -> None:
    op.create_table(
        "brands",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_brands")),
    )
    op.create_table(
        "filters",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("matrix", sa.ARRAY(sa.Double()), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.CheckConstraint("cardinality(matrix) = 20", name=op.f("ck_filters_matrix")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_filters")),
    )
    op.create_table(
        "fonts",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("family", sa.Text(), nullable=False),
        sa.Column("designer", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("is_fallback", sa.Boolean(), nullable=False),
        sa.Column("scripts", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("license", sa.Text(), nullable=False),
        sa.Column("file_key", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_fonts")),
    )
    op.create_table(
        "shaders",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("sample_size", sa.Integer(), nullable=True),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shaders")),
    )
    op.create_table(
        "shipping_zones",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("first_item_price", sa.Integer(), nullable=False),
        sa.Column("additional_item_price", sa.Integer(), nullable=False),
        sa.Column("min_delivery_days", sa.Integer(), nullable=False),
        sa.Column("max_delivery_days", sa.Integer(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "first_item_price >= 0 AND additional_item_price >= 0",
            name=op.f("ck_shipping_zones_prices"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shipping_zones")),
    )
    op.create_table(
        "stock_photos",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("tags", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("author", sa.Text(), nullable=False),
        sa.Column("license", sa.Text(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("pack", sa.Text(), nullable=False),
        sa.Column("source_digest", sa.Text(), nullable=False),
        sa.Column("original_key", sa.Text(), nullable=False),
        sa.Column("editor_key", sa.Text(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stock_photos")),
    )
    op.create_table(
        "effects",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("shader_id", sa.Text(), nullable=True),
        sa.Column("params", sa.ARRAY(sa.Double()), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["shader_id"], ["shaders.id"], name=op.f("fk_effects_shader_id")),
        sa.CheckConstraint(
            "kind = CASE WHEN shader_id IS NULL THEN 'colorMatrix' ELSE 'shader' END",
            name=op.f("ck_effects_kind"),
        ),
        sa.CheckConstraint(
            "kind = 'shader' OR cardinality(params) = 20", name=op.f("ck_effects_params")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_effects")),
    )
    op.create_table(
        "shipping_countries",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("zone_id", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["zone_id"], ["shipping_zones.id"], name=op.f("fk_shipping_countries_zone_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shipping_countries")),
    )
    op.create_table(
        "styles",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("brand_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("gender", sa.Text(), nullable=False),
        sa.Column("size_chart", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("base_price", sa.Integer(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("print_area", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("print_top_cm", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("pixels_per_cm", sa.Double(), nullable=False),
        sa.Column("map_keys", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["brand_id"], ["brands.id"], name=op.f("fk_styles_brand_id")),
        sa.CheckConstraint("gender IN ('men', 'women', 'kids')", name=op.f("ck_styles_gender")),
        sa.CheckConstraint("base_price > 0", name=op.f("ck_styles_base_price")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_styles")),
    )
    op.create_table(
        "style_colors",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("style_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("hex", sa.Text(), nullable=False),
        sa.Column("trim_hex", sa.Text(), nullable=True),
        sa.Column("heather", sa.Boolean(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["style_id"], ["styles.id"], name=op.f("fk_style_colors_style_id")),
        sa.CheckConstraint("hex ~ '^#[0-9A-Fa-f]{6}$'", name=op.f("ck_style_colors_hex")),
        sa.CheckConstraint("trim_hex ~ '^#[0-9A-Fa-f]{6}$'", name=op.f("ck_style_colors_trim_hex")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_style_colors")),
    )
    op.create_table(
        "templates",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("style_id", sa.Text(), nullable=False),
        sa.Column("color_id", sa.Text(), nullable=False),
        sa.Column("front", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("back", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["color_id"], ["style_colors.id"], name=op.f("fk_templates_color_id")
        ),
        sa.ForeignKeyConstraint(["style_id"], ["styles.id"], name=op.f("fk_templates_style_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_templates")),
    )
    op.create_table(
        "catalogue_revision",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_catalogue_revision")),
    )
    op.execute("INSERT INTO catalogue_revision VALUES (gen_random_uuid())")
    op.execute(REVISION_FUNCTION)
    for table_name in TABLE_NAMES:
        # BEFORE makes every writer lock the revision first, so two writers cannot deadlock.
        op.execute(
            "CREATE TRIGGER replace_revision "
            f"BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON {table_name} "
            "FOR EACH STATEMENT EXECUTE FUNCTION replace_catalogue_revision()"
        )


def downgrade() -> None:
    for table_name in TABLE_NAMES:
        op.drop_table(table_name)
    op.execute("DROP FUNCTION replace_catalogue_revision")
    op.drop_table("catalogue_revision")
