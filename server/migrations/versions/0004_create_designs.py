"""Create the designs tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "designs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("style_id", sa.Text(), nullable=False),
        sa.Column("color_id", sa.Text(), nullable=False),
        sa.Column("visibility", sa.Text(), nullable=False),
        sa.Column("allow_remix", sa.Boolean(), nullable=False),
        sa.Column("remix_of_id", sa.Uuid(), nullable=True),
        sa.Column("sides", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("cover_side", sa.Text(), nullable=False),
        sa.Column("preview_version", sa.Text(), nullable=False),
        sa.Column("like_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("deleted", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("is_removed", sa.Boolean(), server_default="false", nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "published_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("was_published", sa.Boolean(), server_default="false", nullable=False),
        sa.CheckConstraint(
            "visibility IN ('private', 'public')", name=op.f("ck_designs_visibility")
        ),
        sa.ForeignKeyConstraint(
            ["color_id"], ["style_colors.id"], name=op.f("fk_designs_color_id")
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_designs_owner_id")),
        sa.ForeignKeyConstraint(
            ["remix_of_id"], ["designs.id"], name=op.f("fk_designs_remix_of_id")
        ),
        sa.ForeignKeyConstraint(["style_id"], ["styles.id"], name=op.f("fk_designs_style_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_designs")),
        sa.UniqueConstraint(
            "owner_id", "idempotency_key", name=op.f("uq_designs_owner_id_idempotency_key")
        ),
    )
    op.create_index(
        "ix_designs_by_owner",
        "designs",
        ["owner_id", "visibility", "published_at", "id"],
        unique=False,
        postgresql_where=sa.text("NOT deleted"),
    )
    op.create_index(
        "ix_designs_recent",
        "designs",
        ["published_at", "id"],
        unique=False,
        postgresql_where=sa.text("visibility = 'public' AND NOT deleted"),
    )
    op.create_index(
        "ix_designs_remixes",
        "designs",
        ["remix_of_id", "published_at", "id"],
        unique=False,
        postgresql_where=sa.text("remix_of_id IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_table("designs")
