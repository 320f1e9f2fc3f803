"""Benefits"""

import sqlalchemy as sa
from alembic import op

from nahbei.core import columns

revision = "benefits"
down_revision = "applications"


def upgrade() -> None:
    op.create_table(
        "benefit",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column(
            "code",
            sa.String(60),
            nullable=False,
            comment="The same in all rows of a benefit. Never rename it.",
        ),
        sa.Column("valid_from", sa.Date(), nullable=False, comment="First valid day."),
        sa.Column(
            "valid_to",
            sa.Date(),
            nullable=True,
            comment="First day that is no longer valid. NULL is open-ended.",
        ),
        sa.Column(
            "name",
            sa.JSON(none_as_null=True),
            nullable=False,
            comment='Short name in everyday words. JSON: {"de": "...", "en": "..."}.',
        ),
        sa.Column(
            "official_name",
            sa.String(255),
            nullable=False,
            comment="The German term that the care funds use.",
        ),
        sa.Column(
            "summary",
            sa.JSON(none_as_null=True),
            nullable=False,
            comment='A few words under the name. JSON: {"de": "...", "en": "..."}.',
        ),
        sa.Column(
            "description",
            sa.JSON(none_as_null=True),
            nullable=False,
            comment='What the benefit is for. JSON: {"de": "...", "en": "..."}.',
        ),
        sa.Column(
            "conditions",
            sa.JSON(none_as_null=True),
            nullable=False,
            comment='Who gets it. JSON: {"de": "...", "en": "..."}.',
        ),
        sa.Column(
            "how_to",
            sa.JSON(),
            nullable=False,
            comment='The steps to get it. JSON: [{"de": "...", "en": "..."}, ...].',
        ),
        sa.Column(
            "change_note",
            sa.JSON(none_as_null=True),
            nullable=True,
            comment='What is new, shown in its first year. JSON: {"de": "...", "en": "..."}.',
        ),
        sa.Column(
            "open_question",
            sa.JSON(none_as_null=True),
            nullable=True,
            comment='What the law leaves unsettled. JSON: {"de": "...", "en": "..."}.',
        ),
        sa.Column(
            "amount_cents",
            sa.Integer(),
            nullable=True,
            comment="In cents, for all levels. NULL with rates or without a fixed amount.",
        ),
        sa.Column(
            "period",
            sa.String(60),
            nullable=True,
            comment="month, quarter, year, once or per_measure.",
        ),
        sa.Column(
            "is_accruing",
            sa.Boolean(),
            nullable=False,
            comment="1 if unused monthly amounts add up over the calendar year.",
        ),
        sa.Column(
            "payment_mode",
            sa.String(60),
            nullable=True,
            comment="paid_out, provider_billed, reimbursed or free_service.",
        ),
        sa.Column(
            "budget_code",
            sa.String(60),
            nullable=True,
            comment="The benefit whose amount this one is paid from.",
        ),
        sa.Column(
            "reduced_code",
            sa.String(60),
            nullable=True,
            comment="The benefit that falls when this one is used.",
        ),
        sa.Column(
            "accepts_expenses",
            sa.Boolean(),
            nullable=False,
            comment="1 if families record expenses against it.",
        ),
        sa.Column(
            "care_level_min",
            sa.Integer(),
            nullable=False,
            comment="Lowest care level. 0 needs none.",
        ),
        sa.Column("care_level_max", sa.Integer(), nullable=False, comment="Highest care level."),
        sa.Column(
            "living_situation",
            sa.String(60),
            nullable=True,
            comment="home or facility. NULL is both.",
        ),
        sa.Column(
            "age_limit", sa.Integer(), nullable=True, comment="The claim ends on this birthday."
        ),
        sa.Column(
            "care_level_held_on",
            sa.Date(),
            nullable=True,
            comment="Transitional rule: the level must already have been held on this day.",
        ),
        sa.Column(
            "section",
            sa.String(60),
            nullable=False,
            comment="featured, main, additional, general, special_housing or outside_fund.",
        ),
        sa.Column(
            "sort_index",
            sa.Integer(),
            nullable=False,
            comment="Order within the section, ascending.",
        ),
        sa.Column(
            "letter_type",
            sa.String(60),
            nullable=True,
            comment="The letter that claims the benefit.",
        ),
        sa.Column(
            "provider_category",
            sa.String(60),
            nullable=True,
            comment="The providers that offer it.",
        ),
        sa.Column("legal_basis", sa.String(255), nullable=False, comment="Section and statute."),
        sa.Column(
            "reviewed_on",
            sa.Date(),
            nullable=False,
            comment="When the row was last compared with the law.",
        ),
        sa.Column(
            "review_due_on",
            sa.Date(),
            nullable=False,
            comment="From this day check-content reports the row.",
        ),
        sa.CheckConstraint(
            "living_situation IN ('home', 'facility')", name=op.f("ck_benefit_living_situation")
        ),
        sa.CheckConstraint(
            "payment_mode IN ('paid_out', 'provider_billed', 'reimbursed', 'free_service')",
            name=op.f("ck_benefit_payment_mode"),
        ),
        sa.CheckConstraint(
            "payment_mode IS NOT NULL OR section = 'outside_fund'", name=op.f("ck_benefit_has_mode")
        ),
        sa.CheckConstraint(
            "period IN ('month', 'quarter', 'year', 'once', 'per_measure')",
            name=op.f("ck_benefit_period"),
        ),
        sa.CheckConstraint(
            "section IN ('featured', 'main', 'additional', 'general', "
            "'special_housing', 'outside_fund')",
            name=op.f("ck_benefit_section"),
        ),
        sa.CheckConstraint("amount_cents > 0", name=op.f("ck_benefit_amount_cents")),
        sa.CheckConstraint(
            "amount_cents IS NULL OR period IS NOT NULL", name=op.f("ck_benefit_amount_has_period")
        ),
        sa.CheckConstraint(
            "care_level_min >= 0 AND care_level_min <= care_level_max AND care_level_max <= 5",
            name=op.f("ck_benefit_care_levels"),
        ),
        sa.CheckConstraint(
            "valid_to IS NULL OR valid_to > valid_from", name=op.f("ck_benefit_validity")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_benefit")),
        sa.UniqueConstraint("code", "valid_from", name=op.f("uq_benefit_code_valid_from")),
        comment="One row per benefit and validity. For a new amount, end the row and add another.",
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "benefit_rate",
        sa.Column("benefit_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("care_level", sa.Integer(), nullable=False, comment="1 to 5."),
        sa.Column(
            "amount_cents",
            sa.Integer(),
            nullable=False,
            comment="In cents, per period of the benefit row.",
        ),
        sa.CheckConstraint("amount_cents > 0", name=op.f("ck_benefit_rate_amount_cents")),
        sa.CheckConstraint("care_level BETWEEN 1 AND 5", name=op.f("ck_benefit_rate_care_level")),
        sa.ForeignKeyConstraint(
            ["benefit_id"],
            ["benefit.id"],
            name=op.f("fk_benefit_rate_benefit_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("benefit_id", "care_level", name=op.f("pk_benefit_rate")),
        comment="The amounts of a benefit row that differ by care level. One row per level.",
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "benefit_tracking",
        sa.Column("profile_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("benefit_code", sa.String(60), nullable=False),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("status_set_on", sa.Date(), nullable=False),
        sa.Column("remind_at", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["care_profile.id"],
            name=op.f("fk_benefit_tracking_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("profile_id", "benefit_code", name=op.f("pk_benefit_tracking")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "expense",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("profile_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("benefit_code", sa.String(60), nullable=False),
        sa.Column("provider_name", columns.EncryptedText(), nullable=False),
        sa.Column("service_date", sa.Date(), nullable=False),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("service_type", sa.String(40), nullable=True),
        sa.Column("substitute_kind", sa.String(40), nullable=True),
        sa.Column("extra_expenses_cents", sa.Integer(), nullable=False),
        sa.Column("is_claimed", sa.Boolean(), nullable=False),
        sa.Column("created_at", columns.Timestamp(), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["care_profile.id"],
            name=op.f("fk_expense_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_expense")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(op.f("ix_expense_profile_id_id"), "expense", ["profile_id", "id"], unique=False)
