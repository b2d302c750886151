"""Index the text of records."""

from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_index(
        "ix_records_search",
        "records",
        ["field_text", "document_text"],
        postgresql_using="gin",
        postgresql_ops={"field_text": "gin_trgm_ops", "document_text": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )


def downgrade() -> None:
    op.drop_index("ix_records_search", table_name="records")
