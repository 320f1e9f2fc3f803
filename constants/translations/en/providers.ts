import type { providers as de } from '../de/providers';
import { helpFinder } from './helpFinder';

export const providers: typeof de = {
  "errors": {
    "shortlist_full": "Your shortlist is full. Please remove a provider first."
  },
  "certified": "Certified",
  "free": "Free",
  "nearby": "Very close",
  "findProviders": "Find providers",
  "categories": {
    "day_care": "Day care",
    "home_care": "Home care",
    "household_help": "Household help",
    "emergency_call": "Emergency call",
    "assistive_device": "Assistive devices",
    "counselling": "Counselling"
  },
  "specialities": {
    "dementia": "Dementia",
    "transport": "Transport",
    "night_and_weekend": "Nights and weekends",
    "palliative_care": "Palliative care",
    "wound_care": "Wound care",
    "children": "Children",
    "barrier_free": "Step-free access",
    "home_visits": "Home visits"
  },
  "languages": {
    "de": "German",
    "en": "English",
    "tr": "Turkish",
    "ru": "Russian",
    "pl": "Polish",
    "uk": "Ukrainian",
    "ar": "Arabic",
    "ro": "Romanian",
    "it": "Italian",
    "el": "Greek",
    "es": "Spanish",
    "fr": "French",
    "hr": "Croatian",
    "sr": "Serbian",
    "fa": "Persian",
    "vi": "Vietnamese"
  },
  "availability": {
    "available": "Places available",
    "available_later": "From {{date}}",
    "waiting_list": "Waiting list",
    "unknown": "Places on request"
  },
  "unitAmounts": {
    "once": "{{amount}} once",
    "hour": "{{amount}} an hour",
    "day": "{{amount}} a day",
    "month": "{{amount}} a month"
  },
  "totalLabels": {
    "once": "Cost",
    "hour": "Cost a month, for {{quantity}} hours",
    "day": "Cost a month, for {{quantity}} days",
    "month": "Cost a month"
  },
  "weeklyLabels": {
    "hour": "Hours a week",
    "day": "Days a week"
  },
  "weeklyCounts": {
    "hour_one": "1 hour a week",
    "hour_other": "{{count}} hours",
    "day_one": "1 day a week",
    "day_other": "{{count}} days"
  },
  "search": {
    "area": "Around {{postcode}} · up to {{radiusKm}} km",
    "nationwide": "All over Germany",
    "bookings": "Bookings",
    "orderByDistance": "Sorted by distance alone, with no paid placement",
    "orderByName": "Sorted by name, with no paid placement",
    "unknownPostcode": "We do not know the postcode {{postcode}}, so you see all providers.",
    "noPostcode": "Without a postcode you see all providers.",
    "enterPostcode": "Enter a postcode",
    "loadMore": "Show more providers",
    "estimateNote": "Your share is an estimate and holds while the budget lasts. Open a provider to see the whole calculation.",
    "distanceNote": "Straight-line distance from the centre of the postcode area. Data: © OpenStreetMap contributors, GeoNames."
  },
  "filters": {
    "open": "Filters",
    "apply": "Show providers",
    "postcode": "Postcode",
    "radius": "Radius",
    "isAvailable": "Has free places",
    "isAvailableHint": "As stated by the provider",
    "isCovered": "The fund pays",
    "isCoveredHint": "Fully or in part, depending on the care level",
    "price": "Price",
    "prices": {
      "any": "All",
      "free": "Free",
      "paid": "Paid"
    },
    "name": "Provider’s name",
    "nameChip": "“{{name}}”"
  },
  "empty": {
    "title": "We found nobody here",
    "text": "Nahbei does not list every provider. Here is how to get further.",
    "widen": "Search up to {{radiusKm}} km",
    "clearFilters": "Remove filters",
    "directories": "Public directories",
    "helpLines": "Advice by phone"
  },
  "directories": {
    "vdek": {
      "name": "Pflegelotse",
      "description": "Providers, prices and inspection reports, from the vdek funds"
    },
    "aok": {
      "name": "AOK-Pflegenavigator",
      "description": "Providers, prices and inspection reports, from the AOK"
    },
    "zqp": {
      "name": "Care advice (ZQP)",
      "description": "Advice centres by postcode"
    }
  },
  "map": {
    "showMap": "Show map",
    "showList": "Show list",
    "showPosition": "Show my position",
    "ownPosition": "Your position",
    "privacy": "Your position is neither stored nor sent to Nahbei.",
    "denied": "You can allow your position in your phone’s settings. The search works without it.",
    "unavailable": "Your phone cannot find its position right now."
  },
  "detail": {
    "title": "Provider",
    "call": "Call {{phoneNumber}}",
    "offers": "Offers and prices",
    "trust": "Good to know",
    "about": "About the provider",
    "specialities": "Specialities",
    "languages": "Languages",
    "writeEmail": "Write an e-mail",
    "reportedOn": "Stated by the provider on {{date}}",
    "notReported": "We have no recent information. It is best to ask.",
    "certifiedText": "Our badge for the organisation’s own services and its partners. It is no state inspection and says nothing about what the care fund pays.",
    "notCertified": "Without our badge",
    "notCertifiedText": "The provider is not a certified partner of our organisation. That says nothing about its quality.",
    "retiredTitle": "No offers at present",
    "retiredText": "You can no longer send requests to this provider in Nahbei. Your notes are kept.",
    "ownerOnly": "Only the person who manages the profile can send a request."
  },
  "legalStatuses": {
    "hasCareContract": {
      "title": "Approved by the care funds",
      "text": "Has a care contract (Versorgungsvertrag) and bills care directly to the fund."
    },
    "isRecognizedSupportService": {
      "title": "Recognised everyday support",
      "text": "Recognised under state law. The care fund can reimburse invoices from the relief amount."
    },
    "hasSupplyContract": {
      "title": "Has contracts with care funds",
      "text": "Supplies aids on behalf of the funds. Ask whether yours is among them."
    },
    "none": {
      "title": "Not recognised by the care fund",
      "text": "Expect to pay yourself. You may use the care allowance for it."
    }
  },
  "request": {
    "label": "Book",
    "accessibilityLabel": "Book: {{offer}}, {{name}}"
  },
  "ownShare": {
    "rowLabel": "Your share:",
    "about": "about {{amount}}",
    "rowRelief": ", relief amount accepted",
    "covered": "Of this, the care fund pays",
    "estimated": "Your share, estimated",
    "source": "The fund pays from the benefit “{{benefit}}”, up to {{amount}} {{period}}.",
    "periods": {
      "month": "this month",
      "quarter": "this quarter",
      "year": "this year"
    },
    "onApproval": "This holds if the fund approves the benefit “{{benefit}}” in this amount. Ask beforehand.",
    "excess": "The budget does not cover all of it: {{amount}} are above it and are part of your share.",
    "allowanceLoss": "If you receive the care allowance, it falls by about {{amount}} a month.",
    "relief": "You can lower your share with the relief amount (Entlastungsbetrag). {{amount}} of it are left this quarter.",
    "reliefUsed": "The relief amount is used up for this quarter. It can lower your share again in the next one.",
    "conversion": "This month the fund reimburses up to {{amount}} from the unused care service budget (Umwandlungsanspruch). The care allowance then falls.",
    "beihilfe": "What Beihilfe reimburses has not been deducted yet.",
    "privateInsurance": "The privately insured pay first and hand in the invoice.",
    "needsCareLevel": "The care fund pays for this from care level {{level}}.",
    "noClaim": "Going by the profile, the care fund does not pay for this.",
    "withoutExpenses": "Amounts already spent have not been deducted."
  },
  "shortlist": {
    "title": "Shortlist",
    "openCount": "Shortlist ({{providerCount}})",
    "add": "Shortlist: {{name}}",
    "remove": "Remove from shortlist: {{name}}",
    "emptyTitle": "Nothing shortlisted yet",
    "emptyText": "Tap the bookmark beside a provider. You can compare two of the same kind."
  },
  "comparison": {
    "title": "Comparison",
    "open": "Compare",
    "openCount": "Compare {{providerCount}}",
    "tooFew": "The comparison needs another provider",
    "choose": "Which two would you like to see side by side?",
    "availability": "Free places",
    "location": "Distance",
    "recognised": "Recognised by the care fund",
    "notStated": "Not stated"
  },
  "checklist": {
    "title": "Checklist",
    "questions": "Your questions for the visit",
    "subtitle": "Checklist, rights and notes",
    "open": "Open checklist",
    "introduction": "Ask during your visit or on the phone. Tick what suits you.",
    "progress": "{{checkedCount}} of {{questionCount}} met",
    "note": "Your notes",
    "privacy": "Only you see the ticks and notes. The provider does not.",
    "rights": "Your rights"
  },
 finder: helpFinder };
