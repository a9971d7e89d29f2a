"""Create import_cache and ai_usage"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "import_cache",
        sa.Column("url_sha256", sa.LargeBinary(), primary_key=True),
        sa.Column("recipe", sa.JSON(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index("ix_import_cache_expires_at", "import_cache", ["expires_at"])
    op.create_table(
        "ai_usage",
        sa.Column("day", sa.Date(), primary_key=True),
        sa.Column("request_count", sa.Integer(), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("ai_usage")
    op.drop_table("import_cache")
