"""Add the later pages of a record"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column(
        "records",
        sa.Column(
            "additional_media_ids", postgresql.ARRAY(sa.Uuid()), server_default="{}", nullable=False
        ),
    )


def downgrade() -> None:
    op.drop_column("records", "additional_media_ids")
