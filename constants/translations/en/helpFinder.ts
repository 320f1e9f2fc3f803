import type { helpFinder as de } from '../de/helpFinder';

export const helpFinder: typeof de = {
  "title": "Which help fits?",
  "subtitle": "Five questions, and you will know",
  "privacy": "Your answers stay on this phone.",
  "showResult": "Show the help that fits",
  "resultTitle": "This can help you",
  "resultText": "Going by your answers, the best fit first.",
  "facility": "The profile says “in a facility”. The care fund pays for most of this help only for care at home.",
  "edit": "Change answers",
  "paidAmount": "The care fund pays {{amount}} {{period}}.",
  "paidOnApproval": "The care fund contributes on application.",
  "freeService": "Free of charge for you.",
  "questions": {
    "bodyCare": "Does {{name}} need help with washing or dressing?",
    "bodyCare_self": "Do you need help with washing or dressing?",
    "daytime": "Can {{name}} stay alone during the day?",
    "daytime_self": "Do you manage on your own during the day?",
    "household": "How are cleaning, laundry and shopping going?",
    "mobility": "Is {{name}} unsteady when walking or getting up?",
    "mobility_self": "Are you unsteady when walking or getting up?",
    "respite": "And you: do you get enough breaks?",
    "respite_self": "Do the people who help you get enough breaks?"
  },
  "answers": {
    "bodyCareIndependent": "No, no help is needed",
    "bodyCareByFamily": "Yes, but we manage well",
    "bodyCareNeeded": "Yes, and we need support",
    "daytimeFine": "Yes, that works well",
    "daytimeLonely": "Yes, but company is missing",
    "daytimeSupervised": "No, someone should be there",
    "householdFine": "That is well taken care of",
    "householdNeeded": "Some things are left undone",
    "mobilityFine": "No",
    "mobilityAccompanied": "Yes, but someone is usually there",
    "mobilityAlone": "Yes, and often nobody is there",
    "respiteFine": "Yes, for now",
    "respiteOccasional": "Now and then a few hours would help",
    "respiteRegular": "No, whole days off would help"
  },
  "reasons": {
    "bodyCareNeeded": "You need support with washing or dressing.",
    "daytimeLonely": "Company is missing during the day.",
    "daytimeSupervised": "Someone should be there during the day.",
    "householdNeeded": "Some housework is left undone.",
    "mobilityAccompanied": "Walking or getting up is unsteady.",
    "mobilityAlone": "Often nobody would be there after a fall.",
    "respiteOccasional": "Now and then a few free hours would help.",
    "respiteRegular": "Whole days off would help."
  },
  "kinds": {
    "careService": {
      "title": "Care that comes to the home",
      "term": "This is called a home care service",
      "text": "Carers help with washing, dressing and eating, daily or on single days.",
      "action": "Find home care"
    },
    "dayCare": {
      "title": "Cared for by day, home at night",
      "term": "This is called day care (Tagespflege)",
      "text": "Company, meals and care in a small group, on one or more days a week. The care allowance stays as it is.",
      "action": "Find day care"
    },
    "householdHelp": {
      "title": "A hand with the household",
      "term": "This is called everyday support",
      "text": "Someone cleans, shops or comes along to the doctor. The fund reimburses only recognised providers.",
      "action": "Find household help"
    },
    "emergencyCall": {
      "title": "Help at the press of a button",
      "term": "This is called a home emergency call",
      "text": "A button on the wrist calls a centre that sends help, day and night.",
      "action": "Find an emergency call"
    },
    "aids": {
      "title": "Getting up and walking more safely",
      "term": "These are called assistive devices",
      "text": "A care bed or grab rails make many things easier. Health insurance pays for a walker.",
      "action": "Find assistive devices"
    },
    "substitute": {
      "title": "A stand-in for breaks",
      "term": "This is called stand-in care",
      "text": "A service takes over for a few hours or days, during appointments, holidays or illness.",
      "action": "Find a stand-in"
    },
    "counselling": {
      "title": "Talking it all through",
      "term": "This is called care counselling",
      "text": "An adviser plans the next steps with you, at home if you wish. That is worthwhile in any situation.",
      "action": "Find counselling"
    }
  }
};
