"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "file_deletions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_file_deletions")),
    )
    op.create_table(
        "operators",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("username", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_operators")),
        sa.UniqueConstraint("username", name=op.f("uq_operators_username")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
        sa.UniqueConstraint("email", name=op.f("uq_sign_in_codes_email")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("vet_name", sa.Text(), nullable=True),
        sa.Column("vet_phone", sa.Text(), nullable=True),
        sa.Column(
            "plan",
            sa.Enum("free", "solo", "family", name="plan", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "plan_source",
            sa.Enum(
                "none",
                "monthly",
                "yearly",
                "lifetime",
                name="plansource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("plan_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "plan_origin",
            sa.Enum("trial", "store", "operator", name="planorigin", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("plan_will_renew", sa.Boolean(), nullable=False),
        sa.Column("trial_used", sa.Boolean(), nullable=False),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_deletion_email_due", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(
        op.f("ix_users_deletion_requested_at"), "users", ["deletion_requested_at"], unique=False
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_name", sa.Text(), nullable=True),
        sa.Column(
            "action",
            sa.Enum(
                "signIn",
                "signOut",
                "fileDeletion",
                "cancelDeletion",
                "purgeAccount",
                "grantPlan",
                name="auditaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("detail", sa.Text(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_audit_entries_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_created_at_id"), "audit_entries", ["created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_audit_entries_user_id"), "audit_entries", ["user_id"], unique=False)
    op.create_table(
        "operator_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["operator_id"],
            ["operators.id"],
            name=op.f("fk_operator_sessions_operator_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_operator_sessions")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_operator_sessions_token_hash")),
    )
    op.create_table(
        "pets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "species",
            sa.Enum("dog", "cat", name="species", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("breed", sa.Text(), nullable=True),
        sa.Column("birth_date", sa.Date(), nullable=True),
        sa.Column("age_estimate_months", sa.Integer(), nullable=True),
        sa.Column("age_estimated_on", sa.Date(), nullable=True),
        sa.Column(
            "sex",
            sa.Enum("male", "female", "unknown", name="sex", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("neutered", sa.Boolean(), nullable=True),
        sa.Column("allergies", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("conditions", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("weight_kg", sa.Double(), nullable=True),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column(
            "archive_reason",
            sa.Enum("owner", "downgrade", name="archivereason", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_pets_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pets")),
    )
    op.create_index(op.f("ix_pets_owner_id"), "pets", ["owner_id"], unique=False)
    op.create_index(op.f("ix_pets_photo_id"), "pets", ["photo_id"], unique=False)
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "booster_decisions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("vaccine_key", sa.Text(), nullable=False),
        sa.Column("due_on", sa.Date(), nullable=False),
        sa.Column("pet_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["pet_id"], ["pets.id"], name=op.f("fk_booster_decisions_pet_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_booster_decisions")),
        sa.UniqueConstraint(
            "pet_id",
            "vaccine_key",
            "due_on",
            name=op.f("uq_booster_decisions_pet_id_vaccine_key_due_on"),
        ),
    )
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
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("pet_id", sa.Uuid(), nullable=True),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("page_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_media_owner_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["pet_id"], ["pets.id"], name=op.f("fk_media_pet_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
    )
    op.create_index(op.f("ix_media_owner_id"), "media", ["owner_id"], unique=False)
    op.create_index(op.f("ix_media_pet_id"), "media", ["pet_id"], unique=False)
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "role",
            sa.Enum("user", "assistant", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "tool",
            sa.Enum(
                "chat",
                "symptom",
                "live",
                "check360",
                "nutrition",
                "record",
                "addPet",
                name="tool",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("attachment_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("reply_to_id", sa.Uuid(), nullable=True),
        sa.Column(
            "content", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "card", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "dialog_state",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("pet_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["pet_id"], ["pets.id"], name=op.f("fk_messages_pet_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["reply_to_id"],
            ["messages.id"],
            name=op.f("fk_messages_reply_to_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint("reply_to_id", name=op.f("uq_messages_reply_to_id")),
    )
    op.create_index(
        op.f("ix_messages_pet_id_sequence"), "messages", ["pet_id", "sequence"], unique=False
    )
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
    op.create_table(
        "reminders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=False),
        sa.Column("previous_id", sa.Uuid(), nullable=True),
        sa.Column(
            "category",
            sa.Enum(
                "medication",
                "booster",
                "checkup",
                name="remindercategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("dose", sa.Text(), nullable=True),
        sa.Column("starts_on", sa.Date(), nullable=False),
        sa.Column("times_of_day", postgresql.ARRAY(sa.Time()), nullable=False),
        sa.Column(
            "repeat",
            sa.Enum(
                "none",
                "daily",
                "weekly",
                "monthly",
                "yearly",
                name="repeat",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("interval", sa.Integer(), nullable=False),
        sa.Column("ends_on", sa.Date(), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("due_local_time", sa.DateTime(), nullable=False),
        sa.Column("last_given_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("done_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("done_by_session_id", sa.Uuid(), nullable=True),
        sa.Column("is_skipped", sa.Boolean(), nullable=False),
        sa.Column("pet_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["pet_id"], ["pets.id"], name=op.f("fk_reminders_pet_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["previous_id"],
            ["reminders.id"],
            name=op.f("fk_reminders_previous_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reminders")),
        sa.UniqueConstraint("previous_id", name=op.f("uq_reminders_previous_id")),
    )
    op.create_index(
        op.f("ix_reminders_pet_id_done_at"), "reminders", ["pet_id", "done_at"], unique=False
    )
    op.create_index(op.f("ix_reminders_series_id"), "reminders", ["series_id"], unique=False)
    op.create_table(
        "weight_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("kg", sa.Double(), nullable=False),
        sa.Column("measured_on", sa.Date(), nullable=False),
        sa.Column("pet_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["pet_id"], ["pets.id"], name=op.f("fk_weight_entries_pet_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_weight_entries")),
    )
    op.create_index(
        op.f("ix_weight_entries_pet_id_measured_on_created_at_id"),
        "weight_entries",
        ["pet_id", "measured_on", "created_at", "id"],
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
    op.create_table(
        "records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "invoice",
                "lab",
                "vaccine",
                "other",
                name="documenttype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("record_date", sa.Date(), nullable=True),
        sa.Column("listed_on", sa.Date(), nullable=False),
        sa.Column("clinic", sa.Text(), nullable=True),
        sa.Column("weight_kg", sa.Double(), nullable=True),
        sa.Column("items", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("vaccines", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("allergies", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "review_reasons",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("edited_fields", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("document_text", sa.Text(), nullable=False),
        sa.Column("field_text", sa.Text(), nullable=False),
        sa.Column(
            "parse_status",
            sa.Enum(
                "pending", "parsed", "failed", name="parsestatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "parse_failure",
            sa.Enum(
                "corrupt",
                "encrypted",
                "blank",
                "too_many_pages",
                "too_many_pixels",
                "reader_error",
                name="parsefailure",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("parse_attempt_count", sa.Integer(), nullable=False),
        sa.Column("parse_lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_chat_reply_due", sa.Boolean(), nullable=False),
        sa.Column("is_profile_offer_answered", sa.Boolean(), nullable=False),
        sa.Column("pet_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_records_media_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["pet_id"], ["pets.id"], name=op.f("fk_records_pet_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_records")),
        sa.UniqueConstraint("media_id", name=op.f("uq_records_media_id")),
    )
    op.create_index(
        "ix_records_by_type",
        "records",
        ["pet_id", "type", "listed_on", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_records_pending",
        "records",
        ["id"],
        unique=False,
        postgresql_where=sa.text("parse_status = 'pending'"),
    )
    op.create_index(
        op.f("ix_records_pet_id_listed_on_created_at_id"),
        "records",
        ["pet_id", "listed_on", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_records_with_allergies",
        "records",
        ["pet_id", "listed_on"],
        unique=False,
        postgresql_where=sa.text("allergies <> '[]'::jsonb"),
    )
    op.create_index(
        "ix_records_with_vaccines",
        "records",
        ["pet_id", "listed_on"],
        unique=False,
        postgresql_where=sa.text("vaccines <> '[]'::jsonb"),
    )
    op.create_table(
        "symptom_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("complaint", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "triage",
            sa.Enum("wait", "soon", "emergency", name="triagelevel", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("replies", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("checked_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("pet_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["messages.id"],
            name=op.f("fk_symptom_entries_message_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["pet_id"], ["pets.id"], name=op.f("fk_symptom_entries_pet_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_symptom_entries")),
        sa.UniqueConstraint("message_id", name=op.f("uq_symptom_entries_message_id")),
    )
    op.create_index(
        op.f("ix_symptom_entries_pet_id_created_at"),
        "symptom_entries",
        ["pet_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "timeline_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "weight",
                "symptom",
                "record",
                "healthCheck",
                "nutritionScan",
                "liveCheck",
                "reminder",
                name="timelinekind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("occurred_on", sa.Date(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("detail", sa.Text(), nullable=True),
        sa.Column(
            "triage",
            sa.Enum("wait", "soon", "emergency", name="triagelevel", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("complaint", sa.Text(), nullable=True),
        sa.Column("weight_kg", sa.Double(), nullable=True),
        sa.Column("media_id", sa.Uuid(), nullable=True),
        sa.Column("pet_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["media_id"],
            ["media.id"],
            name=op.f("fk_timeline_entries_media_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["pet_id"], ["pets.id"], name=op.f("fk_timeline_entries_pet_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_timeline_entries")),
    )
    op.create_index(
        "ix_timeline_entries_by_kind",
        "timeline_entries",
        ["pet_id", "kind", "occurred_on", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_timeline_entries_media_id"), "timeline_entries", ["media_id"], unique=False
    )
    op.create_index(
        op.f("ix_timeline_entries_pet_id_created_at"),
        "timeline_entries",
        ["pet_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_timeline_entries_pet_id_occurred_on_created_at_id"),
        "timeline_entries",
        ["pet_id", "occurred_on", "created_at", "id"],
        unique=False,
    )
    # Added last, because pets and media refer to each other.
    op.create_foreign_key(
        "fk_pets_photo_id", "pets", "media", ["photo_id"], ["id"], ondelete="SET NULL"
    )


def downgrade() -> None:
    op.drop_constraint("fk_pets_photo_id", "pets")
    op.drop_index(
        op.f("ix_timeline_entries_pet_id_occurred_on_created_at_id"), table_name="timeline_entries"
    )
    op.drop_index(op.f("ix_timeline_entries_pet_id_created_at"), table_name="timeline_entries")
    op.drop_index(op.f("ix_timeline_entries_media_id"), table_name="timeline_entries")
    op.drop_index("ix_timeline_entries_by_kind", table_name="timeline_entries")
    op.drop_table("timeline_entries")
    op.drop_index(op.f("ix_symptom_entries_pet_id_created_at"), table_name="symptom_entries")
    op.drop_table("symptom_entries")
    op.drop_index(
        "ix_records_with_vaccines",
        table_name="records",
        postgresql_where=sa.text("vaccines <> '[]'::jsonb"),
    )
    op.drop_index(
        "ix_records_with_allergies",
        table_name="records",
        postgresql_where=sa.text("allergies <> '[]'::jsonb"),
    )
    op.drop_index(op.f("ix_records_pet_id_listed_on_created_at_id"), table_name="records")
    op.drop_index(
        "ix_records_pending",
        table_name="records",
        postgresql_where=sa.text("parse_status = 'pending'"),
    )
    op.drop_index("ix_records_by_type", table_name="records")
    op.drop_table("records")
    op.drop_index(
        op.f("ix_health_check_draft_steps_photo_id"), table_name="health_check_draft_steps"
    )
    op.drop_index(
        op.f("ix_health_check_draft_steps_emergency_message_id"),
        table_name="health_check_draft_steps",
    )
    op.drop_table("health_check_draft_steps")
    op.drop_index(
        op.f("ix_weight_entries_pet_id_measured_on_created_at_id"), table_name="weight_entries"
    )
    op.drop_table("weight_entries")
    op.drop_index(op.f("ix_reminders_series_id"), table_name="reminders")
    op.drop_index(op.f("ix_reminders_pet_id_done_at"), table_name="reminders")
    op.drop_table("reminders")
    op.drop_index(op.f("ix_nutrition_scans_pet_id_created_at_id"), table_name="nutrition_scans")
    op.drop_table("nutrition_scans")
    op.drop_index(op.f("ix_messages_pet_id_sequence"), table_name="messages")
    op.drop_table("messages")
    op.drop_index(op.f("ix_media_pet_id"), table_name="media")
    op.drop_index(op.f("ix_media_owner_id"), table_name="media")
    op.drop_table("media")
    op.drop_index(op.f("ix_health_checks_pet_id_created_at"), table_name="health_checks")
    op.drop_table("health_checks")
    op.drop_table("booster_decisions")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_index(op.f("ix_pets_photo_id"), table_name="pets")
    op.drop_index(op.f("ix_pets_owner_id"), table_name="pets")
    op.drop_table("pets")
    op.drop_table("operator_sessions")
    op.drop_index(op.f("ix_audit_entries_user_id"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_created_at_id"), table_name="audit_entries")
    op.drop_table("audit_entries")
    op.drop_index(op.f("ix_users_deletion_requested_at"), table_name="users")
    op.drop_table("users")
    op.drop_table("sign_in_codes")
    op.drop_table("operators")
    op.drop_table("file_deletions")
