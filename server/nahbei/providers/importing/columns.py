"""The columns of the provider file. docs/providers.md describes them for staff."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from typing import Any

from nahbei.providers.importing import cell_parsers as parsers
from nahbei.providers.importing.errors import CellError
from nahbei.providers.models import (
    Availability,
    BillingMode,
    OfferUnit,
    ProviderCategory,
    Speciality,
    SpokenLanguage,
)

# Model field names and their values.
Fields = dict[str, Any]

MAX_QUOTED_LENGTH = 60
LAT_RANGE = (47, 56)
LNG_RANGE = (5, 16)

CATEGORY_LABELS = {
    "Pflegedienst": ProviderCategory.HOME_CARE,
    "Tagespflege": ProviderCategory.DAY_CARE,
    "Haushaltshilfe": ProviderCategory.HOUSEHOLD_HELP,
    "Hausnotruf": ProviderCategory.EMERGENCY_CALL,
    "Hilfsmittel": ProviderCategory.ASSISTIVE_DEVICE,
    "Beratung": ProviderCategory.COUNSELLING,
}
BILLING_MODE_LABELS = {
    "kostenlos": BillingMode.FREE,
    "Pflegekasse": BillingMode.CARE_FUND,
    "App": BillingMode.IN_APP,
}
UNIT_LABELS = {
    "einmalig": OfferUnit.ONCE,
    "Stunde": OfferUnit.HOUR,
    "Tag": OfferUnit.DAY,
    "Monat": OfferUnit.MONTH,
}
AVAILABILITY_LABELS = {
    "sofort": Availability.AVAILABLE,
    "später": Availability.AVAILABLE_LATER,
    "Warteliste": Availability.WAITING_LIST,
}
SPECIALITY_LABELS = {
    "Demenz": Speciality.DEMENTIA,
    "Fahrdienst": Speciality.TRANSPORT,
    "Nacht und Wochenende": Speciality.NIGHT_AND_WEEKEND,
    "Palliativpflege": Speciality.PALLIATIVE_CARE,
    "Wundversorgung": Speciality.WOUND_CARE,
    "Kinder": Speciality.CHILDREN,
    "Barrierefrei": Speciality.BARRIER_FREE,
    "Hausbesuche": Speciality.HOME_VISITS,
}
LANGUAGE_LABELS = {
    "Deutsch": SpokenLanguage.GERMAN,
    "Englisch": SpokenLanguage.ENGLISH,
    "Türkisch": SpokenLanguage.TURKISH,
    "Russisch": SpokenLanguage.RUSSIAN,
    "Polnisch": SpokenLanguage.POLISH,
    "Ukrainisch": SpokenLanguage.UKRAINIAN,
    "Arabisch": SpokenLanguage.ARABIC,
    "Rumänisch": SpokenLanguage.ROMANIAN,
    "Italienisch": SpokenLanguage.ITALIAN,
    "Griechisch": SpokenLanguage.GREEK,
    "Spanisch": SpokenLanguage.SPANISH,
    "Französisch": SpokenLanguage.FRENCH,
    "Kroatisch": SpokenLanguage.CROATIAN,
    "Serbisch": SpokenLanguage.SERBIAN,
    "Persisch": SpokenLanguage.PERSIAN,
    "Vietnamesisch": SpokenLanguage.VIETNAMESE,
}
BENEFIT_LABELS = {
    "Pflegesachleistung": "home_care_in_kind",
    "Tagespflege": "day_night_care",
    "Entlastungsbetrag": "relief_amount",
    "Umwandlungsanspruch": "in_kind_conversion",
    "Verhinderungspflege": "substitute_care",
    "Akutversorgung": "acute_home_care",
    "Hausnotruf": "emergency_call",
    "Pflegehilfsmittel": "technical_aids",
    "Verbrauchshilfsmittel": "consumable_aids",
    "Wohnumfeld": "home_adaptation",
    "Hilfe bei Pflege-Apps": "digital_care_support",
    "Pflegeberatung": "care_counselling",
    "Beratungsbesuch": "advice_visit",
    "Pflegekurs": "care_course",
}

parse_boolean = parsers.create_choice_parser(
    {"ja": True, "nein": False},
    synonyms=dict.fromkeys(["j", "x", "1", "wahr", "yes"], True)
    | dict.fromkeys(["n", "0", "falsch", "no"], False),
)


def create_label_list_parser(labels: Mapping[str, str]) -> Callable[[str], list[str]]:
    return parsers.create_list_parser(parsers.create_choice_parser(labels))


@dataclass(frozen=True)
class Column:
    header: str
    field_name: str
    parse: Callable[[str], object]
    is_required: bool = False


PROVIDER_COLUMNS = (
    Column("Kennung", "external_id", parsers.parse_external_id, is_required=True),
    Column("Name", "name", parsers.parse_line, is_required=True),
    Column("Straße", "street", parsers.parse_line, is_required=True),
    Column("PLZ", "postcode", parsers.parse_postcode, is_required=True),
    Column("Ort", "city", parsers.parse_line, is_required=True),
    Column("Breitengrad", "lat", parsers.create_degrees_parser(*LAT_RANGE)),
    Column("Längengrad", "lng", parsers.create_degrees_parser(*LNG_RANGE)),
    Column("Telefon", "phone", parsers.parse_phone, is_required=True),
    Column("E-Mail", "email", parsers.parse_email),
    Column("Beschreibung", "description", parsers.parse_paragraphs),
    Column("Zertifiziert", "certified", parse_boolean),
    Column("Versorgungsvertrag", "has_care_contract", parse_boolean),
    Column("Anerkennung", "is_recognized_support_service", parse_boolean),
    Column("Liefervertrag", "has_supply_contract", parse_boolean),
    Column("Schwerpunkte", "specialities", create_label_list_parser(SPECIALITY_LABELS)),
    Column("Sprachen", "languages", create_label_list_parser(LANGUAGE_LABELS)),
    Column("Plätze frei", "availability", parsers.create_choice_parser(AVAILABILITY_LABELS)),
    Column("Frei ab", "available_from", parsers.parse_date),
    Column("Stand", "availability_reported_on", parsers.parse_date),
)
OFFER_COLUMNS = (
    Column("Angebot", "title", parsers.parse_line, is_required=True),
    Column(
        "Kategorie", "category", parsers.create_choice_parser(CATEGORY_LABELS), is_required=True
    ),
    Column(
        "Abrechnung",
        "billing_mode",
        parsers.create_choice_parser(BILLING_MODE_LABELS),
        is_required=True,
    ),
    Column("Preis", "price_cents", parsers.parse_cents),
    Column("Einheit", "unit", parsers.create_choice_parser(UNIT_LABELS), is_required=True),
    Column("Privatanteil", "private_share_cents", parsers.parse_cents),
    Column("Leistungen", "benefit_codes", create_label_list_parser(BENEFIT_LABELS)),
    Column("Hinweis", "cover_note", parsers.parse_paragraphs),
)
HEADERS = {column.field_name: column.header for column in (*PROVIDER_COLUMNS, *OFFER_COLUMNS)}


def parse_cells(cells: Mapping[str, str], columns: Sequence[Column]) -> Fields:
    """Return the values of the non-empty cells of `columns`."""
    fields: Fields = {}
    for column in columns:
        if text := cells[column.header]:
            try:
                fields[column.field_name] = column.parse(text)
            except ValueError as error:
                raise CellError(column.header, f"{text[:MAX_QUOTED_LENGTH]!r} {error}") from None
    return fields


def require_fields(fields: Fields, columns: Sequence[Column]) -> None:
    for column in columns:
        if column.is_required and column.field_name not in fields:
            raise CellError(column.header, "the cell is empty")
