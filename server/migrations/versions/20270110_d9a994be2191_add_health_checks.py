"""Add health checks"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "d9a994be2191"
down_revision = "a3265752ba68"


def upgrade() -> None:
    op.create_table(
        "health_checks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("total", sa.Integer(), nullable=False),
        sa.Column(
            "result", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("pet_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["pet_id"], ["pets.id"], name=op.f("fk_health_checks_pet_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_health_checks")),
    )
    op.create_index(
        op.f("ix_health_checks_pet_id_created_at"),
        "health_checks",
        ["pet_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "health_check_draft_steps",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "area",
            sa.Enum(
                "noseMouth",
                "eyes",
                "ears",
                "skinCoat",
                "limbsPaws",
                "tailRear",
                name="bodyarea",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "answers", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("emergency_message_id", sa.Uuid(), nullable=True),
        sa.Column("pet_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["emergency_message_id"],
            ["messages.id"],
            name=op.f("fk_health_check_draft_steps_emergency_message_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["pet_id"],
            ["pets.id"],
            name=op.f("fk_health_check_draft_steps_pet_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["photo_id"],
            ["media.id"],
            name=op.f("fk_health_check_draft_steps_photo_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_health_check_draft_steps")),
        sa.UniqueConstraint("pet_id", "area", name=op.f("uq_health_check_draft_steps_pet_id_area")),
    )
    op.create_index(
        op.f("ix_health_check_draft_steps_emergency_message_id"),
        "health_check_draft_steps",
        ["emergency_message_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_health_check_draft_steps_photo_id"),
        "health_check_draft_steps",
        ["photo_id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_health_check_draft_steps_photo_id"), table_name="health_check_draft_steps"
    )
    op.drop_index(
        op.f("ix_health_check_draft_steps_emergency_message_id"),
        table_name="health_check_draft_steps",
    )
    op.drop_table("health_check_draft_steps")
    op.drop_index(op.f("ix_health_checks_pet_id_created_at"), table_name="health_checks")
    op.drop_table("health_checks")
