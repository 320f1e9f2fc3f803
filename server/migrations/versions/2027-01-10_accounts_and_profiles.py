"""Accounts and profiles"""

import sqlalchemy as sa
from alembic import op

from nahbei.core import columns

revision = "accounts_and_profiles"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "job",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("kind", sa.String(64), nullable=False),
        sa.Column("payload", columns.EncryptedJson(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("run_at", columns.Timestamp(), nullable=False),
        sa.Column("created_at", columns.Timestamp(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_job")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(op.f("ix_job_run_at"), "job", ["run_at"], unique=False)
    op.create_table(
        "legal_parameter",
        sa.Column(
            "code",
            sa.String(80),
            nullable=False,
            comment="Ends in the unit of the value, such as _days or _cents.",
        ),
        sa.Column("valid_from", sa.Date(), nullable=False, comment="First valid day."),
        sa.Column(
            "valid_to",
            sa.Date(),
            nullable=True,
            comment="First day that is no longer valid. NULL is open-ended.",
        ),
        sa.Column("value", sa.Integer(), nullable=False),
        sa.Column("legal_basis", sa.String(255), nullable=False),
        sa.Column(
            "reviewed_on",
            sa.Date(),
            nullable=False,
            comment="When the row was last compared with the law.",
        ),
        sa.CheckConstraint(
            "valid_to IS NULL OR valid_to > valid_from", name=op.f("ck_legal_parameter_validity")
        ),
        sa.PrimaryKeyConstraint("code", "valid_from", name=op.f("pk_legal_parameter")),
        comment="Legal figures and periods that are no benefit. One row per code and validity.",
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "user",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("auth_uid", columns.ExactString(length=64), nullable=False),
        sa.Column("email", columns.ExactString(length=254), nullable=False),
        sa.Column("password_hash", sa.String(255), nullable=False),
        sa.Column("display_name", columns.EncryptedText(), nullable=False),
        sa.Column("language", sa.String(40), nullable=False),
        sa.Column("push_enabled", sa.Boolean(), nullable=False),
        sa.Column("email_verified_at", columns.Timestamp(), nullable=True),
        sa.Column("health_consent_at", columns.Timestamp(), nullable=True),
        sa.Column("deletion_requested_at", columns.Timestamp(), nullable=True),
        sa.Column("created_at", columns.Timestamp(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user")),
        sa.UniqueConstraint("auth_uid", name=op.f("uq_user_auth_uid")),
        sa.UniqueConstraint("email", name=op.f("uq_user_email")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "auth_session",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("device_name", columns.EncryptedText(), nullable=False),
        sa.Column("push_token", columns.EncryptedText(), nullable=True),
        sa.Column("last_used_token_hash", columns.ExactString(length=64), nullable=True),
        sa.Column("created_at", columns.Timestamp(), nullable=False),
        sa.Column("refreshed_at", columns.Timestamp(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user.id"], name=op.f("fk_auth_session_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_session")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(
        op.f("ix_auth_session_refreshed_at"), "auth_session", ["refreshed_at"], unique=False
    )
    op.create_index(op.f("ix_auth_session_user_id"), "auth_session", ["user_id"], unique=False)
    op.create_table(
        "care_profile",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("owner_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("display_name", columns.EncryptedText(), nullable=False),
        sa.Column("relation", sa.String(40), nullable=True),
        sa.Column("care_level", sa.String(40), nullable=False),
        sa.Column("postcode", sa.String(5), nullable=True),
        sa.Column("living_situation", sa.String(40), nullable=True),
        sa.Column("birth_date", columns.EncryptedDate(), nullable=True),
        sa.Column("insurance_type", sa.String(40), nullable=True),
        sa.Column("has_beihilfe", sa.Boolean(), nullable=False),
        sa.Column("topics", columns.EncryptedJson(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("sync_counter", sa.BigInteger(), nullable=False),
        sa.Column("access_version", sa.Integer(), nullable=False),
        sa.Column("created_at", columns.Timestamp(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["user.id"], name=op.f("fk_care_profile_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_care_profile")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(op.f("ix_care_profile_owner_id"), "care_profile", ["owner_id"], unique=False)
    op.create_table(
        "consent_record",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("kind", sa.String(40), nullable=False),
        sa.Column("is_granted", sa.Boolean(), nullable=False),
        sa.Column("text_version", sa.String(40), nullable=False),
        sa.Column("recorded_at", columns.Timestamp(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user.id"], name=op.f("fk_consent_record_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_consent_record")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(op.f("ix_consent_record_user_id"), "consent_record", ["user_id"], unique=False)
    op.create_table(
        "known_installation",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("installation_hash", columns.ExactString(length=64), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user.id"], name=op.f("fk_known_installation_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "installation_hash", name=op.f("pk_known_installation")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "one_time_code",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("purpose", sa.String(40), nullable=False),
        sa.Column("code_hash", columns.ExactString(length=64), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", columns.Timestamp(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user.id"], name=op.f("fk_one_time_code_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "purpose", name=op.f("pk_one_time_code")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(
        op.f("ix_one_time_code_expires_at"), "one_time_code", ["expires_at"], unique=False
    )
    op.create_table(
        "care_level_period",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("profile_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("care_level", sa.String(40), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["care_profile.id"],
            name=op.f("fk_care_level_period_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_care_level_period")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(
        op.f("ix_care_level_period_profile_id"), "care_level_period", ["profile_id"], unique=False
    )
    op.create_table(
        "circle_member",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("profile_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("role", sa.String(40), nullable=False),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("invite_email", columns.ExactString(length=254), nullable=True),
        sa.Column("invite_token_hash", columns.ExactString(length=64), nullable=True),
        sa.Column("invited_at", columns.Timestamp(), nullable=False),
        sa.Column("joined_at", columns.Timestamp(), nullable=True),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["care_profile.id"],
            name=op.f("fk_circle_member_profile_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user.id"], name=op.f("fk_circle_member_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_circle_member")),
        sa.UniqueConstraint("invite_token_hash", name=op.f("uq_circle_member_invite_token_hash")),
        sa.UniqueConstraint(
            "profile_id", "user_id", name=op.f("uq_circle_member_profile_id_user_id")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(op.f("ix_circle_member_user_id"), "circle_member", ["user_id"], unique=False)
    op.create_table(
        "refresh_token",
        sa.Column("token_hash", columns.ExactString(length=64), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("predecessor_hash", columns.ExactString(length=64), nullable=True),
        sa.Column("created_at", columns.Timestamp(), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_session.id"],
            name=op.f("fk_refresh_token_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_refresh_token")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(
        op.f("ix_refresh_token_auth_session_id"), "refresh_token", ["auth_session_id"], unique=False
    )
    op.create_index(
        op.f("ix_refresh_token_created_at"), "refresh_token", ["created_at"], unique=False
    )
