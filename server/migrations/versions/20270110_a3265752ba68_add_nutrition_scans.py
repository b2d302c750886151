"""Add nutrition scans"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "a3265752ba68"
down_revision = "df793fb2b8dc"


def upgrade() -> None:
    op.create_table(
        "nutrition_scans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("product_name", sa.Text(), nullable=True),
        sa.Column("ingredients_text", sa.Text(), nullable=False),
        sa.Column(
            "result", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("pet_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["pet_id"], ["pets.id"], name=op.f("fk_nutrition_scans_pet_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_nutrition_scans")),
    )
    op.create_index(
        op.f("ix_nutrition_scans_pet_id_created_at_id"),
        "nutrition_scans",
        ["pet_id", "created_at", "id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_nutrition_scans_pet_id_created_at_id"), table_name="nutrition_scans")
    op.drop_table("nutrition_scans")
