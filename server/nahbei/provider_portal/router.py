"""The pages of a signed-in provider."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request, Response

from nahbei.bookings import transitions
from nahbei.bookings.models import Booking, BookingEvent
from nahbei.bookings.privacy import disclose_contact
from nahbei.bookings.queries import lock_booking
from nahbei.bookings.rules import get_slots
from nahbei.core.dependencies import DatabaseSession, Now, Today
from nahbei.core.errors import InvalidInputError
from nahbei.provider_portal import forms, inbox
from nahbei.provider_portal.dependencies import CurrentProvider, PostedForm, create_page_router
from nahbei.provider_portal.pages import create_redirect, render_page
from nahbei.providers.availability import get_current_availability
from nahbei.providers.models import Availability, BillingMode, Provider

router = create_page_router()


@dataclass
class BookingView:
    """The page of one of the signed-in provider's bookings, as a dependency."""

    booking_id: UUID
    request: Request
    provider: CurrentProvider
    session: DatabaseSession
    now: Now

    def lock_booking(self) -> Booking:
        return lock_booking(self.session, booking_id=self.booking_id, provider_id=self.provider.id)

    def render_page(
        self, *, errors: Mapping[str, str] | None = None, form: Mapping[str, str] | None = None
    ) -> Response:
        booking = self.lock_booking()
        return render_page(
            self.request,
            "booking",
            errors=errors,
            form=form or {},
            provider=self.provider,
            booking=booking,
            slots=get_slots(booking),
            contact=disclose_contact(self.session, booking=booking, now=self.now),
            now=self.now,
        )

    def create_redirect(self) -> Response:
        return create_redirect(f"/bookings/{self.booking_id}")


View = Annotated[BookingView, Depends()]


@router.get("")
def show_inbox(
    request: Request, provider: CurrentProvider, session: DatabaseSession, today: Today
) -> Response:
    return render_page(
        request,
        "inbox",
        provider=provider,
        bookings=inbox.list_open_bookings(session, provider_id=provider.id),
        availability=_get_availability(provider, today=today),
    )


@router.get("/archive")
def show_archive(
    request: Request,
    provider: CurrentProvider,
    session: DatabaseSession,
    cursor: UUID | None = None,
) -> Response:
    rows, next_cursor = inbox.list_closed_bookings(session, provider_id=provider.id, cursor=cursor)
    return render_page(
        request, "archive", provider=provider, bookings=rows, next_cursor=next_cursor
    )


@router.get("/bookings/{booking_id}")
def show_booking(view: View) -> Response:
    return view.render_page()


@router.post("/bookings/{booking_id}/confirm")
def confirm_request(view: View, values: PostedForm) -> Response:
    booking = view.lock_booking()
    is_in_app = booking.billing_mode == BillingMode.IN_APP
    try:
        form = forms.parse_form(forms.QuoteForm if is_in_app else forms.ConfirmationForm, values)
        transitions.accept_booking(
            view.session,
            booking=booking,
            slot_index=form.slot_index,
            amount_cents=form.amount if isinstance(form, forms.QuoteForm) else booking.amount_cents,
            now=view.now,
        )
    except InvalidInputError as error:
        return view.render_page(errors=error.fields, form=values)
    return view.create_redirect()


@router.post("/bookings/{booking_id}/decline")
def decline_request(view: View, values: PostedForm) -> Response:
    return _reject_booking(view, values=values, event=BookingEvent.PROVIDER_DECLINED)


@router.post("/bookings/{booking_id}/cancel")
def cancel_appointment(view: View, values: PostedForm) -> Response:
    return _reject_booking(view, values=values, event=BookingEvent.PROVIDER_CANCELLED)


@router.get("/availability")
def show_availability(
    request: Request, provider: CurrentProvider, today: Today, saved: bool = False
) -> Response:
    availability = _get_availability(provider, today=today)
    is_later = availability == Availability.AVAILABLE_LATER
    form = {
        "availability": availability,
        "availableFrom": provider.available_from if is_later else "",
    }
    return render_page(request, "availability", provider=provider, form=form, is_saved=saved)


@router.post("/availability")
def report_availability(
    request: Request, provider: CurrentProvider, values: PostedForm, today: Today
) -> Response:
    try:
        form = forms.parse_form(forms.AvailabilityForm, values)
        is_later = form.availability == Availability.AVAILABLE_LATER
        if is_later and (form.available_from is None or form.available_from <= today):
            raise InvalidInputError({"availableFrom": "future_date_required"})
    except InvalidInputError as error:
        return render_page(
            request, "availability", errors=error.fields, provider=provider, form=values
        )
    provider.availability = form.availability
    provider.available_from = form.available_from if is_later else None
    provider.availability_reported_on = today
    return create_redirect("/availability?saved=true")


def _reject_booking(
    view: BookingView, *, values: Mapping[str, str], event: BookingEvent
) -> Response:
    booking = view.lock_booking()
    try:
        reason = forms.parse_form(forms.ReasonForm, values).reason
    except InvalidInputError as error:
        return view.render_page(errors=error.fields, form=values)
    transitions.reject_booking(
        view.session, booking=booking, event=event, message=reason, now=view.now
    )
    return view.create_redirect()


def _get_availability(provider: Provider, *, today: date) -> Availability:
    return get_current_availability(
        provider.availability,
        available_from=provider.available_from,
        reported_on=provider.availability_reported_on,
        today=today,
    )
