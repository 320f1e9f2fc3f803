"""Writes imported providers. Rows keep their ids, so bookings and shortlists stay linked."""

from collections import Counter, defaultdict
from collections.abc import Callable, Sequence
from datetime import date
from typing import Literal

from sqlmodel import Session, col, select, update

from nahbei.providers.importing.columns import Fields
from nahbei.providers.importing.provider_file import ProviderRecord
from nahbei.providers.models import Offer, Provider

BATCH_SIZE = 1000
AVAILABILITY_FIELDS = {"availability", "available_from", "availability_reported_on"}

Outcome = Literal["created", "updated", "unchanged", "retired"]


def store_providers(
    session: Session, records: Sequence[ProviderRecord], *, report_progress: Callable[[int], None]
) -> Counter[Outcome]:
    """Store `records` in batches, and pass the count of stored ones to `report_progress`."""
    outcomes: Counter[Outcome] = Counter()
    for start_index in range(0, len(records), BATCH_SIZE):
        outcomes.update(store_batch(session, records[start_index : start_index + BATCH_SIZE]))
        session.expunge_all()
        report_progress(outcomes.total())
    return outcomes


def store_batch(session: Session, records: Sequence[ProviderRecord]) -> list[Outcome]:
    is_in_batch = col(Provider.external_id).in_([item.fields["external_id"] for item in records])
    providers = {row.external_id: row for row in session.exec(select(Provider).where(is_in_batch))}
    offers_by_provider = defaultdict(list)
    for offer in session.exec(select(Offer).join(Provider).where(is_in_batch)):
        offers_by_provider[offer.provider_id].append(offer)

    outcomes: list[Outcome] = []
    new_offers = []
    for record in records:
        fields: Fields = record.fields | {
            "is_active": True,
            "categories": list(dict.fromkeys(offer["category"] for offer in record.offers)),
        }
        stored_provider = providers.get(fields["external_id"])
        provider = (
            update_provider(stored_provider, fields) if stored_provider else Provider(**fields)
        )
        session.add(provider)
        stored_offers = offers_by_provider[provider.id]
        added_offers = update_offers(provider, stored_offers, record.offers)
        new_offers += added_offers
        is_changed = added_offers or any(map(session.is_modified, [provider, *stored_offers]))
        if stored_provider is None:
            outcomes.append("created")
        else:
            outcomes.append("updated" if is_changed else "unchanged")
    session.flush()
    session.add_all(new_offers)
    session.flush()
    return outcomes


def update_provider(provider: Provider, fields: Fields) -> Provider:
    """Apply `fields`, but keep a report on free places that is at least as new as the file's."""
    file_report_date = fields["availability_reported_on"] or date.min
    if file_report_date <= (provider.availability_reported_on or date.min):
        fields = {name: value for name, value in fields.items() if name not in AVAILABILITY_FIELDS}
    return provider.sqlmodel_update(fields)


def update_offers(
    provider: Provider, stored_offers: Sequence[Offer], offers: Sequence[Fields]
) -> list[Offer]:
    """Update `stored_offers` by title, retire those that `offers` lacks, and return new ones."""
    unmatched_offers = {offer.title.casefold(): offer for offer in stored_offers}
    new_offers = []
    for sort_index, offer in enumerate(offers):
        fields: Fields = offer | {"is_active": True, "sort_index": sort_index}
        if stored_offer := unmatched_offers.pop(offer["title"].casefold(), None):
            stored_offer.sqlmodel_update(fields)
        else:
            new_offers.append(Offer(provider_id=provider.id, **fields))
    for stored_offer in unmatched_offers.values():
        stored_offer.is_active = False
    return new_offers


def retire_missing_providers(session: Session, records: Sequence[ProviderRecord]) -> int:
    """Retire the active providers that are not among `records`, and return their count."""
    active_ids = set(session.exec(select(Provider.external_id).where(Provider.is_active)))
    missing_ids = active_ids - {record.fields["external_id"] for record in records}
    is_missing = col(Provider.external_id).in_(missing_ids)
    session.exec(update(Provider).where(is_missing).values(is_active=False))
    return len(missing_ids)
