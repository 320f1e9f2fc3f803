"""Bookings"""

import sqlalchemy as sa
from alembic import op

from nahbei.core import columns

revision = "bookings"
down_revision = "guidance"


def upgrade() -> None:
    op.create_table(
        "provider_account",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("provider_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("email", columns.ExactString(length=254), nullable=False),
        sa.Column("password_hash", sa.String(255), nullable=True),
        sa.Column("password_token_hash", columns.ExactString(length=64), nullable=True),
        sa.Column("password_token_expires_at", columns.Timestamp(), nullable=True),
        sa.Column("created_at", columns.Timestamp(), nullable=False),
        sa.ForeignKeyConstraint(
            ["provider_id"],
            ["provider.id"],
            name=op.f("fk_provider_account_provider_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_provider_account")),
        sa.UniqueConstraint("email", name=op.f("uq_provider_account_email")),
        sa.UniqueConstraint(
            "password_token_hash", name=op.f("uq_provider_account_password_token_hash")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(
        op.f("ix_provider_account_provider_id"), "provider_account", ["provider_id"], unique=False
    )
    op.create_table(
        "booking",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("profile_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("provider_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("offer_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("offer_title", sa.String(120), nullable=False),
        sa.Column("category", sa.String(40), nullable=False),
        sa.Column("billing_mode", sa.String(40), nullable=False),
        sa.Column("unit", sa.String(40), nullable=False),
        sa.Column("unit_price_cents", sa.Integer(), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("slots", sa.JSON(), nullable=False),
        sa.Column("confirmed_slot", columns.Timestamp(), nullable=True),
        sa.Column("contact_name", columns.EncryptedText(), nullable=False),
        sa.Column("contact_phone", columns.EncryptedText(), nullable=False),
        sa.Column("postcode", sa.String(5), nullable=True),
        sa.Column("note", columns.EncryptedText(), nullable=False),
        sa.Column("contact_hidden_at", columns.Timestamp(), nullable=True),
        sa.Column("state", sa.String(40), nullable=False),
        sa.Column("last_event", sa.String(40), nullable=True),
        sa.Column("provider_message", columns.EncryptedText(), nullable=True),
        sa.Column("expires_at", columns.Timestamp(), nullable=True),
        sa.Column("payment_status", sa.String(40), nullable=True),
        sa.Column("payment_ref", sa.String(255), nullable=True),
        sa.Column("paid_at", columns.Timestamp(), nullable=True),
        sa.Column("refunded_at", columns.Timestamp(), nullable=True),
        sa.Column("withdrawable_until", sa.Date(), nullable=True),
        sa.Column("withdrawn_at", columns.Timestamp(), nullable=True),
        sa.Column("accepted_at", columns.Timestamp(), nullable=True),
        sa.Column("closed_at", columns.Timestamp(), nullable=True),
        sa.Column("created_at", columns.Timestamp(), nullable=False),
        sa.Column("updated_at", columns.Timestamp(), nullable=False),
        sa.ForeignKeyConstraint(
            ["offer_id"], ["offer.id"], name=op.f("fk_booking_offer_id"), ondelete="RESTRICT"
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["care_profile.id"],
            name=op.f("fk_booking_profile_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["provider_id"],
            ["provider.id"],
            name=op.f("fk_booking_provider_id"),
            ondelete="RESTRICT",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user.id"], name=op.f("fk_booking_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_booking")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(op.f("ix_booking_expires_at"), "booking", ["expires_at"], unique=False)
    op.create_index(op.f("ix_booking_offer_id"), "booking", ["offer_id"], unique=False)
    op.create_index(op.f("ix_booking_profile_id"), "booking", ["profile_id"], unique=False)
    op.create_index(
        op.f("ix_booking_provider_id_created_at"),
        "booking",
        ["provider_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_booking_user_id_created_at"), "booking", ["user_id", "created_at"], unique=False
    )
    op.create_table(
        "provider_session",
        sa.Column("token_hash", columns.ExactString(length=64), nullable=False),
        sa.Column("account_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("expires_at", columns.Timestamp(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["provider_account.id"],
            name=op.f("fk_provider_session_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_provider_session")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(
        op.f("ix_provider_session_account_id"), "provider_session", ["account_id"], unique=False
    )
    op.create_index(
        op.f("ix_provider_session_expires_at"), "provider_session", ["expires_at"], unique=False
    )
    op.create_table(
        "payment",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("booking_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("provider_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("reference", sa.String(255), nullable=True),
        sa.Column("created_at", columns.Timestamp(), nullable=False),
        sa.Column("updated_at", columns.Timestamp(), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["booking.id"], name=op.f("fk_payment_booking_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["provider_id"],
            ["provider.id"],
            name=op.f("fk_payment_provider_id"),
            ondelete="RESTRICT",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payment")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(op.f("ix_payment_booking_id"), "payment", ["booking_id"], unique=False)
    op.create_index(op.f("ix_payment_provider_id"), "payment", ["provider_id"], unique=False)
