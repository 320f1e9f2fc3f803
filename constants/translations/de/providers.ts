import { helpFinder } from './helpFinder';

export const providers = {
  "errors": {
    "shortlist_full": "Ihre Merkliste ist voll. Bitte entfernen Sie zuerst einen Anbieter."
  },
  "certified": "Zertifiziert",
  "free": "Kostenlos",
  "nearby": "Ganz in der Nähe",
  "findProviders": "Anbieter suchen",
  "categories": {
    "day_care": "Tagespflege",
    "home_care": "Pflegedienst",
    "household_help": "Haushaltshilfe",
    "emergency_call": "Hausnotruf",
    "assistive_device": "Hilfsmittel",
    "counselling": "Beratung"
  },
  "specialities": {
    "dementia": "Demenz",
    "transport": "Fahrdienst",
    "night_and_weekend": "Nacht und Wochenende",
    "palliative_care": "Palliativpflege",
    "wound_care": "Wundversorgung",
    "children": "Kinder",
    "barrier_free": "Barrierefrei",
    "home_visits": "Hausbesuche"
  },
  "languages": {
    "de": "Deutsch",
    "en": "Englisch",
    "tr": "Türkisch",
    "ru": "Russisch",
    "pl": "Polnisch",
    "uk": "Ukrainisch",
    "ar": "Arabisch",
    "ro": "Rumänisch",
    "it": "Italienisch",
    "el": "Griechisch",
    "es": "Spanisch",
    "fr": "Französisch",
    "hr": "Kroatisch",
    "sr": "Serbisch",
    "fa": "Persisch",
    "vi": "Vietnamesisch"
  },
  "availability": {
    "available": "Plätze frei",
    "available_later": "Ab {{date}}",
    "waiting_list": "Warteliste",
    "unknown": "Plätze auf Anfrage"
  },
  "unitAmounts": {
    "once": "{{amount}} einmalig",
    "hour": "{{amount}} pro Stunde",
    "day": "{{amount}} am Tag",
    "month": "{{amount}} im Monat"
  },
  "totalLabels": {
    "once": "Kosten",
    "hour": "Kosten im Monat, bei {{quantity}} Stunden",
    "day": "Kosten im Monat, bei {{quantity}} Tagen",
    "month": "Kosten im Monat"
  },
  "weeklyLabels": {
    "hour": "Stunden pro Woche",
    "day": "Tage pro Woche"
  },
  "weeklyCounts": {
    "hour_one": "1 Stunde pro Woche",
    "hour_other": "{{count}} Stunden",
    "day_one": "1 Tag pro Woche",
    "day_other": "{{count}} Tage"
  },
  "search": {
    "area": "Rund um {{postcode}} · bis {{radiusKm}} km",
    "nationwide": "In ganz Deutschland",
    "bookings": "Buchungen",
    "orderByDistance": "Nur nach Entfernung sortiert, ohne Werbeplätze",
    "orderByName": "Nach Namen sortiert, ohne Werbeplätze",
    "unknownPostcode": "Die Postleitzahl {{postcode}} kennen wir nicht. Sie sehen deshalb alle Anbieter.",
    "noPostcode": "Ohne Postleitzahl sehen Sie alle Anbieter.",
    "enterPostcode": "Postleitzahl eingeben",
    "loadMore": "Weitere Anbieter zeigen",
    "estimateNote": "Ihr Anteil ist geschätzt und gilt, solange das Budget reicht. Beim Anbieter sehen Sie die ganze Rechnung.",
    "distanceNote": "Entfernung als Luftlinie ab der Mitte des Postleitzahlgebiets. Daten: © OpenStreetMap contributors, GeoNames."
  },
  "filters": {
    "open": "Filter",
    "apply": "Anbieter zeigen",
    "postcode": "Postleitzahl",
    "radius": "Umkreis",
    "isAvailable": "Hat freie Plätze",
    "isAvailableHint": "Nach Angabe des Anbieters",
    "isCovered": "Die Pflegekasse zahlt",
    "isCoveredHint": "Ganz oder zum Teil, je nach Pflegegrad",
    "price": "Preis",
    "prices": {
      "any": "Alle",
      "free": "Kostenlos",
      "paid": "Kostenpflichtig"
    },
    "name": "Name des Anbieters",
    "nameChip": "„{{name}}“"
  },
  "empty": {
    "title": "Hier haben wir niemanden gefunden",
    "text": "Nahbei kennt nicht jeden Anbieter. So kommen Sie trotzdem weiter.",
    "widen": "Bis {{radiusKm}} km suchen",
    "clearFilters": "Filter entfernen",
    "directories": "Öffentliche Verzeichnisse",
    "helpLines": "Rat am Telefon"
  },
  "directories": {
    "vdek": {
      "name": "Pflegelotse",
      "description": "Anbieter, Preise und Prüfberichte, von den Ersatzkassen"
    },
    "aok": {
      "name": "AOK-Pflegenavigator",
      "description": "Anbieter, Preise und Prüfberichte, von der AOK"
    },
    "zqp": {
      "name": "Beratung zur Pflege (ZQP)",
      "description": "Beratungsstellen nach Postleitzahl"
    }
  },
  "map": {
    "showMap": "Karte zeigen",
    "showList": "Liste zeigen",
    "showPosition": "Meinen Standort zeigen",
    "ownPosition": "Ihr Standort",
    "privacy": "Ihr Standort wird weder gespeichert noch an Nahbei gesendet.",
    "denied": "Sie können den Standort in den Einstellungen Ihres Handys freigeben. Die Suche geht auch ohne.",
    "unavailable": "Ihr Handy findet seinen Standort gerade nicht."
  },
  "detail": {
    "title": "Anbieter",
    "call": "{{phoneNumber}} anrufen",
    "offers": "Angebote und Preise",
    "trust": "Gut zu wissen",
    "about": "Über den Anbieter",
    "specialities": "Schwerpunkte",
    "languages": "Sprachen",
    "writeEmail": "E-Mail schreiben",
    "reportedOn": "Angabe des Anbieters vom {{date}}",
    "notReported": "Dazu haben wir keine aktuelle Angabe. Fragen Sie am besten nach.",
    "certifiedText": "Unser Siegel für eigene Dienste und Partner unserer Organisation. Es ist keine staatliche Prüfung und sagt nichts darüber, was die Pflegekasse zahlt.",
    "notCertified": "Ohne unser Siegel",
    "notCertifiedText": "Der Anbieter ist kein zertifizierter Partner unserer Organisation. Über seine Qualität sagt das nichts.",
    "retiredTitle": "Zurzeit keine Angebote",
    "retiredText": "Diesen Anbieter können Sie in Nahbei nicht mehr anfragen. Ihre Notizen bleiben erhalten.",
    "ownerOnly": "Anfragen kann nur die Person, die das Profil verwaltet."
  },
  "legalStatuses": {
    "hasCareContract": {
      "title": "Von den Pflegekassen zugelassen",
      "text": "Hat einen Versorgungsvertrag und rechnet Pflege direkt mit der Kasse ab."
    },
    "isRecognizedSupportService": {
      "title": "Als Alltagshilfe anerkannt",
      "text": "Nach Landesrecht anerkannt. Die Pflegekasse kann Rechnungen aus dem Entlastungsbetrag erstatten."
    },
    "hasSupplyContract": {
      "title": "Vertragspartner von Pflegekassen",
      "text": "Liefert Hilfsmittel im Auftrag der Kassen. Fragen Sie, ob Ihre dabei ist."
    },
    "none": {
      "title": "Nicht von der Pflegekasse anerkannt",
      "text": "Rechnen Sie damit, selbst zu zahlen. Das Pflegegeld dürfen Sie dafür verwenden."
    }
  },
  "request": {
    "label": "Anfragen",
    "accessibilityLabel": "Anfragen: {{offer}}, {{name}}"
  },
  "ownShare": {
    "rowLabel": "Ihr Anteil:",
    "about": "etwa {{amount}}",
    "rowRelief": ", Entlastungsbetrag nutzbar",
    "covered": "Davon zahlt die Pflegekasse",
    "estimated": "Ihr Anteil, geschätzt",
    "source": "Die Kasse zahlt aus der Leistung „{{benefit}}“, {{period}} bis zu {{amount}}.",
    "periods": {
      "month": "in diesem Monat",
      "quarter": "in diesem Quartal",
      "year": "in diesem Jahr"
    },
    "onApproval": "Das gilt, wenn die Kasse die Leistung „{{benefit}}“ in dieser Höhe bewilligt. Fragen Sie vorher nach.",
    "excess": "Das Budget reicht dafür nicht ganz: {{amount}} liegen darüber und stecken in Ihrem Anteil.",
    "allowanceLoss": "Wenn Sie Pflegegeld bekommen, sinkt es dadurch um etwa {{amount}} im Monat.",
    "relief": "Ihren Anteil können Sie mit dem Entlastungsbetrag senken. Davon sind in diesem Quartal noch {{amount}} übrig.",
    "reliefUsed": "Der Entlastungsbetrag ist für dieses Quartal aufgebraucht. Im nächsten kann er Ihren Anteil wieder senken.",
    "conversion": "Bis zu {{amount}} erstattet die Kasse in diesem Monat aus dem ungenutzten Budget für den Pflegedienst (Umwandlungsanspruch). Das Pflegegeld sinkt dann.",
    "beihilfe": "Was die Beihilfe erstattet, ist noch nicht abgezogen.",
    "privateInsurance": "Privat Versicherte zahlen zuerst selbst und reichen die Rechnung ein.",
    "needsCareLevel": "Die Pflegekasse zahlt dafür ab Pflegegrad {{level}}.",
    "noClaim": "Nach den Angaben im Profil zahlt die Pflegekasse dafür nicht.",
    "withoutExpenses": "Schon verbrauchte Beträge sind nicht abgezogen."
  },
  "shortlist": {
    "title": "Merkliste",
    "openCount": "Merkliste ({{providerCount}})",
    "add": "Merken: {{name}}",
    "remove": "Nicht mehr merken: {{name}}",
    "emptyTitle": "Noch nichts gemerkt",
    "emptyText": "Tippen Sie bei einem Anbieter auf das Lesezeichen. Zwei derselben Art können Sie vergleichen."
  },
  "comparison": {
    "title": "Vergleich",
    "open": "Vergleichen",
    "openCount": "{{providerCount}} vergleichen",
    "tooFew": "Zum Vergleichen fehlt ein Anbieter",
    "choose": "Welche zwei möchten Sie nebeneinander sehen?",
    "availability": "Freie Plätze",
    "location": "Entfernung",
    "recognised": "Von der Pflegekasse anerkannt",
    "notStated": "Keine Angabe"
  },
  "checklist": {
    "title": "Checkliste",
    "questions": "Ihre Fragen beim Besuch",
    "subtitle": "Checkliste, Rechte und Notizen",
    "open": "Checkliste öffnen",
    "introduction": "Fragen Sie beim Besuch oder am Telefon. Haken Sie ab, was für Sie passt.",
    "progress": "{{checkedCount}} von {{questionCount}} erfüllt",
    "note": "Ihre Notizen",
    "privacy": "Haken und Notizen sehen nur Sie, nicht der Anbieter.",
    "rights": "Ihre Rechte"
  },
 finder: helpFinder };
