"""Guidance"""

import sqlalchemy as sa
from alembic import op

from nahbei.core import columns

revision = "guidance"
down_revision = "providers"


def upgrade() -> None:
    op.create_table(
        "article",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("slug", sa.String(80), nullable=False),
        sa.Column("category", sa.String(40), nullable=False),
        sa.Column(
            "position", sa.Integer(), nullable=False, comment="Orders equally relevant articles."
        ),
        sa.Column(
            "tags",
            sa.JSON(none_as_null=True),
            nullable=False,
            comment="Profile topics, the main one first.",
        ),
        sa.Column(
            "care_levels",
            sa.JSON(none_as_null=True),
            nullable=False,
            comment="Levels 1 to 5, and 0 for no level yet.",
        ),
        sa.Column("title", sa.JSON(none_as_null=True), nullable=False, comment="{de, en}"),
        sa.Column("summary", sa.JSON(none_as_null=True), nullable=False, comment="{de, en}"),
        sa.Column(
            "keywords",
            sa.JSON(none_as_null=True),
            nullable=False,
            comment="{de, en}: search terms, separated by commas.",
        ),
        sa.Column("body_markdown", sa.JSON(none_as_null=True), nullable=False, comment="{de, en}"),
        sa.Column(
            "steps",
            sa.JSON(none_as_null=True),
            nullable=False,
            comment="[{n, text}]. Never change or reuse an n.",
        ),
        sa.Column(
            "action",
            sa.JSON(none_as_null=True),
            nullable=True,
            comment="{kind, code, label}: the closing button.",
        ),
        sa.Column("sources", sa.JSON(none_as_null=True), nullable=False, comment="[{label, url}]"),
        sa.Column(
            "published_at",
            columns.Timestamp(),
            nullable=True,
            comment="UTC. NULL hides the article.",
        ),
        sa.Column("reviewed_on", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_article")),
        sa.UniqueConstraint("slug", name=op.f("uq_article_slug")),
        comment="Guidance articles. Texts are JSON: {de, en}.",
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "glossary_term",
        sa.Column("code", sa.String(80), nullable=False),
        sa.Column("term", sa.JSON(none_as_null=True), nullable=False, comment="{de, en}"),
        sa.Column("definition", sa.JSON(none_as_null=True), nullable=False, comment="{de, en}"),
        sa.Column("legal_basis", sa.String(255), nullable=True),
        sa.Column("article_slug", sa.String(80), nullable=True),
        sa.Column("reviewed_on", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_glossary_term")),
        comment="The care fund's terms in plain words.",
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "help_line",
        sa.Column("code", sa.String(80), nullable=False),
        sa.Column("group", sa.String(40), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("phone_number", sa.String(30), nullable=False),
        sa.Column("name", sa.JSON(none_as_null=True), nullable=False, comment="{de, en}"),
        sa.Column("description", sa.JSON(none_as_null=True), nullable=False, comment="{de, en}"),
        sa.Column("hours", sa.JSON(none_as_null=True), nullable=True, comment="{de, en}"),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_help_line")),
        comment="Phone numbers of the help screen.",
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "article_progress",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("article_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("steps_done", sa.JSON(), nullable=False),
        sa.Column("bookmarked", sa.Boolean(), nullable=False),
        sa.Column("steps_changed_at", columns.Timestamp(), nullable=True),
        sa.ForeignKeyConstraint(
            ["article_id"],
            ["article.id"],
            name=op.f("fk_article_progress_article_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user.id"], name=op.f("fk_article_progress_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "article_id", name=op.f("pk_article_progress")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(
        op.f("ix_article_progress_article_id"), "article_progress", ["article_id"], unique=False
    )
