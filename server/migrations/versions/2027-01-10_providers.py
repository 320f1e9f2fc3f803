"""Providers"""

import sqlalchemy as sa
from alembic import op

from nahbei.core import columns

revision = "providers"
down_revision = "assessments"


def upgrade() -> None:
    op.create_table(
        "checklist_template",
        sa.Column("category", sa.String(40), nullable=False),
        sa.Column("definition", sa.JSON(), nullable=False),
        sa.PrimaryKeyConstraint("category", name=op.f("pk_checklist_template")),
        comment="The questions for a visit and the client's rights, per provider category.",
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "postcode_centroid",
        sa.Column("postcode", sa.String(5), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("postcode", name=op.f("pk_postcode_centroid")),
        comment="Filled by `nahbei import-postcodes`.",
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "provider",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("external_id", columns.ExactString(length=40), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("name", sa.String(120), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("categories", sa.JSON(), nullable=False),
        sa.Column("specialities", sa.JSON(), nullable=False),
        sa.Column("languages", sa.JSON(), nullable=False),
        sa.Column("certified", sa.Boolean(), nullable=False),
        sa.Column("has_care_contract", sa.Boolean(), nullable=False),
        sa.Column("is_recognized_support_service", sa.Boolean(), nullable=False),
        sa.Column("has_supply_contract", sa.Boolean(), nullable=False),
        sa.Column("street", sa.String(120), nullable=False),
        sa.Column("postcode", sa.String(5), nullable=False),
        sa.Column("city", sa.String(120), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("phone", sa.String(20), nullable=False),
        sa.Column("email", sa.String(254), nullable=True),
        sa.Column("availability", sa.String(40), nullable=False),
        sa.Column("available_from", sa.Date(), nullable=True),
        sa.Column("availability_reported_on", sa.Date(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_provider")),
        sa.UniqueConstraint("external_id", name=op.f("uq_provider_external_id")),
        comment="Filled by `nahbei import-providers`.",
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(op.f("ix_provider_lat_lng"), "provider", ["lat", "lng"], unique=False)
    op.create_table(
        "offer",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("provider_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("title", columns.ExactString(length=120), nullable=False),
        sa.Column("category", sa.String(40), nullable=False),
        sa.Column("billing_mode", sa.String(40), nullable=False),
        sa.Column("price_cents", sa.Integer(), nullable=True),
        sa.Column("unit", sa.String(40), nullable=False),
        sa.Column("private_share_cents", sa.Integer(), nullable=False),
        sa.Column("benefit_codes", sa.JSON(), nullable=False),
        sa.Column("cover_note", sa.Text(), nullable=False),
        sa.CheckConstraint(
            "(billing_mode = 'free') = (price_cents IS NULL)", name=op.f("ck_offer_free_price")
        ),
        sa.CheckConstraint("price_cents > 0", name=op.f("ck_offer_price_cents")),
        sa.CheckConstraint(
            "private_share_cents BETWEEN 0 AND COALESCE(price_cents, 0)",
            name=op.f("ck_offer_private_share"),
        ),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["provider.id"], name=op.f("fk_offer_provider_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_offer")),
        sa.UniqueConstraint("provider_id", "title", name=op.f("uq_offer_provider_id_title")),
        comment="Filled by `nahbei import-providers`.",
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "provider_checklist",
        sa.Column("profile_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("provider_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("category", sa.String(40), nullable=False),
        sa.Column("checked_codes", columns.EncryptedJson(), nullable=False),
        sa.Column("note", columns.EncryptedText(), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["care_profile.id"],
            name=op.f("fk_provider_checklist_profile_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["provider_id"],
            ["provider.id"],
            name=op.f("fk_provider_checklist_provider_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "profile_id", "provider_id", "category", name=op.f("pk_provider_checklist")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "shortlist_entry",
        sa.Column("profile_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("provider_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("created_at", columns.Timestamp(), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["care_profile.id"],
            name=op.f("fk_shortlist_entry_profile_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["provider_id"],
            ["provider.id"],
            name=op.f("fk_shortlist_entry_provider_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("profile_id", "provider_id", name=op.f("pk_shortlist_entry")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
