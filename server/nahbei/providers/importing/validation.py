"""The rules that span several cells of a row."""

from collections.abc import Mapping
from datetime import date

from nahbei.providers.distance import Coordinates
from nahbei.providers.importing.columns import (
    BENEFIT_LABELS,
    HEADERS,
    OFFER_COLUMNS,
    PROVIDER_COLUMNS,
    Fields,
    require_fields,
)
from nahbei.providers.importing.errors import CellError
from nahbei.providers.models import Availability, BillingMode

PROVIDER_DEFAULTS: Fields = {
    "email": None,
    "description": "",
    "certified": False,
    "has_care_contract": False,
    "is_recognized_support_service": False,
    "has_supply_contract": False,
    "specialities": [],
    "languages": [],
    "availability": Availability.UNKNOWN,
    "available_from": None,
    "availability_reported_on": None,
}
OFFER_DEFAULTS: Fields = {"private_share_cents": 0, "benefit_codes": [], "cover_note": ""}

# The care fund pays these benefits only to a provider with one of the statuses.
REQUIRED_STATUSES = {
    "home_care_in_kind": ["has_care_contract"],
    "day_night_care": ["has_care_contract"],
    "acute_home_care": ["has_care_contract"],
    "relief_amount": ["has_care_contract", "is_recognized_support_service"],
    "in_kind_conversion": ["is_recognized_support_service"],
    "emergency_call": ["has_supply_contract"],
    "technical_aids": ["has_supply_contract"],
}
# §§ 41, 120(4) SGB XI: the provider bills these to the fund, never to the family's card.
FUND_BILLED_CODES = {"home_care_in_kind", "day_night_care"}
LABELS_BY_BENEFIT_CODE = {code: label for label, code in BENEFIT_LABELS.items()}


def validate_provider(
    cell_values: Fields, *, centroids: Mapping[str, Coordinates], today: date
) -> Fields:
    """Return all fields of the provider, with defaults for its empty cells."""
    require_fields(cell_values, PROVIDER_COLUMNS)
    provider = PROVIDER_DEFAULTS | cell_values
    validate_availability(provider, today=today)
    if "lat" in provider and "lng" in provider:
        return provider
    if "lat" in provider or "lng" in provider:
        raise CellError(HEADERS["lng" if "lat" in provider else "lat"], "give both coordinates")
    if provider["postcode"] not in centroids:
        cause = (
            f"{provider['postcode']} is not in the postcode table; correct it or add coordinates"
        )
        raise CellError(HEADERS["postcode"], cause)
    return provider | centroids[provider["postcode"]]._asdict()


def validate_availability(provider: Fields, *, today: date) -> None:
    is_later = provider["availability"] == Availability.AVAILABLE_LATER
    if is_later != (provider["available_from"] is not None):
        cause = f'needs a date if "{HEADERS["availability"]}" is "später", and none otherwise'
        raise CellError(HEADERS["available_from"], cause)
    reported_on = provider["availability_reported_on"]
    if reported_on is None and provider["availability"] != Availability.UNKNOWN:
        raise CellError(HEADERS["availability_reported_on"], "give the date of the report")
    if reported_on is not None and reported_on > today:
        raise CellError(HEADERS["availability_reported_on"], f"{reported_on} is in the future")


def validate_offer(cell_values: Fields, *, provider: Fields) -> Fields:
    """Return all fields of the offer, with defaults for its empty cells."""
    require_fields(cell_values, OFFER_COLUMNS)
    offer = OFFER_DEFAULTS | cell_values
    offer["price_cents"] = offer.get("price_cents") or None
    is_free = offer["billing_mode"] == BillingMode.FREE
    if is_free != (offer["price_cents"] is None):
        cause = "a free offer has no price" if is_free else "a paid offer needs a price above 0"
        raise CellError(HEADERS["price_cents"], cause)
    if offer["private_share_cents"] > (offer["price_cents"] or 0):
        raise CellError(HEADERS["private_share_cents"], "the amount is above the price")
    if offer["billing_mode"] == BillingMode.CARE_FUND and not offer["benefit_codes"]:
        raise CellError(HEADERS["benefit_codes"], "name the benefit that is billed to the fund")
    for code in offer["benefit_codes"]:
        label = LABELS_BY_BENEFIT_CODE[code]
        statuses = REQUIRED_STATUSES.get(code)
        if statuses and not any(provider[status] for status in statuses):
            headers = " or ".join(f'"{HEADERS[status]}"' for status in statuses)
            raise CellError(HEADERS["benefit_codes"], f'{label} needs "ja" in {headers}')
        if code in FUND_BILLED_CODES and offer["billing_mode"] == BillingMode.IN_APP:
            raise CellError(HEADERS["billing_mode"], f'{label} must be billed to "Pflegekasse"')
    return offer
