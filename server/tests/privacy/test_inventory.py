"""Fails when a new table or column escapes the export, the purge or the encryption."""

import sqlalchemy as sa
from sqlmodel import SQLModel, func, select

from nahbei.bookings.models import Booking, BookingState, Payment
from nahbei.privacy.editor_role import CONTENT_TABLE_NAMES
from nahbei.privacy.inventory import EXPORTED_TABLES, UNEXPORTED_MODELS

TABLES = SQLModel.metadata.tables
PERSONAL_TABLE_NAMES = {
    model.__tablename__
    for model in (*(table.model for table in EXPORTED_TABLES), *UNEXPORTED_MODELS)
}
OPERATIONAL_TABLE_NAMES = {"job", "loaded_content_key", "provider_account", "provider_session"}
RETAINED_TABLE_NAMES = {"deletion_request", "payment"}

# Hashes aside, all text that is stored in the clear. The privacy notice must cover it.
PLAINTEXT_COLUMNS = {
    "article_progress.steps_done",
    "benefit_tracking.benefit_code",
    "booking.offer_title",
    "booking.payment_ref",
    "booking.postcode",
    "booking.slots",
    "care_profile.postcode",
    "circle_member.invite_email",
    "consent_record.text_version",
    "expense.benefit_code",
    "letter.letter_type",
    "mutation_receipt.error_code",
    "payment.reference",
    "user.auth_uid",
    "user.email",
}


def is_deleted_with_user(table):
    return table.name == "user" or any(
        key.ondelete == "CASCADE" and is_deleted_with_user(key.column.table)
        for key in table.foreign_keys
        if key.column.table is not table
    )


def is_plaintext(column):
    column_type = getattr(column.type, "impl_instance", column.type)
    is_text = isinstance(column_type, sa.String | sa.JSON) and not isinstance(column_type, sa.Enum)
    return is_text and not column.name.endswith("_hash")


def test_every_table_is_in_the_inventory_or_holds_no_data_of_a_user():
    other_names = {*CONTENT_TABLE_NAMES, *OPERATIONAL_TABLE_NAMES}

    assert set(TABLES) - other_names == PERSONAL_TABLE_NAMES


def test_no_table_outside_the_inventory_has_a_user_or_profile_column():
    personal_columns = [
        str(column)
        for name in set(TABLES) - PERSONAL_TABLE_NAMES
        for column in TABLES[name].columns
        if column.name.endswith(("user_id", "profile_id"))
        or any(key.column.table.name in PERSONAL_TABLE_NAMES for key in column.foreign_keys)
    ]

    assert personal_columns == []


def test_every_personal_table_is_deleted_with_its_user():
    surviving_names = {
        name for name in PERSONAL_TABLE_NAMES if not is_deleted_with_user(TABLES[name])
    }

    assert surviving_names == RETAINED_TABLE_NAMES


def test_every_other_text_column_is_encrypted():
    columns = [column for name in PERSONAL_TABLE_NAMES for column in TABLES[name].columns]

    assert {str(column) for column in columns if is_plaintext(column)} == PLAINTEXT_COLUMNS


def test_only_requests_and_payments_remain_after_the_purge(
    demo_users, create_client, delete_account, clock, run_jobs, session
):
    clients = {name: create_client(user) for name, user in demo_users.items()}
    is_payable = Booking.state == BookingState.AWAITING_PAYMENT
    booking_id = session.exec(select(Booking.id).where(is_payable)).first()
    clients["Anna"].post(f"/bookings/{booking_id}/pay", json={"paymentMethodToken": "test_success"})

    for client in clients.values():
        delete_account(client)
    clock.advance(days=14)
    run_jobs()

    filled_names = {
        name
        for name in PERSONAL_TABLE_NAMES | {"job"}
        if session.exec(select(func.count()).select_from(TABLES[name])).one()
    }
    assert filled_names == RETAINED_TABLE_NAMES
    assert set(session.exec(select(Payment.booking_id))) == {None}
