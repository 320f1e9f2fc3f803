
export const helpFinder = {
  "title": "Welche Hilfe passt?",
  "subtitle": "Fünf Fragen, dann wissen Sie es",
  "privacy": "Ihre Antworten bleiben auf diesem Handy.",
  "showResult": "Passende Hilfe zeigen",
  "resultTitle": "Das kann Ihnen helfen",
  "resultText": "Nach Ihren Antworten, das Passendste zuerst.",
  "facility": "Im Profil steht „im Heim“. Die meisten dieser Hilfen zahlt die Pflegekasse nur bei Pflege zu Hause.",
  "edit": "Antworten ändern",
  "paidAmount": "Die Pflegekasse zahlt {{amount}} {{period}}.",
  "paidOnApproval": "Die Pflegekasse beteiligt sich auf Antrag.",
  "freeService": "Für Sie kostenlos.",
  "questions": {
    "bodyCare": "Braucht {{name}} Hilfe beim Waschen oder Anziehen?",
    "bodyCare_self": "Brauchen Sie Hilfe beim Waschen oder Anziehen?",
    "daytime": "Kann {{name}} tagsüber allein bleiben?",
    "daytime_self": "Kommen Sie tagsüber allein zurecht?",
    "household": "Wie läuft es mit Putzen, Wäsche und Einkauf?",
    "mobility": "Ist {{name}} beim Gehen oder Aufstehen unsicher?",
    "mobility_self": "Sind Sie beim Gehen oder Aufstehen unsicher?",
    "respite": "Und Sie selbst: Haben Sie genug Pausen?",
    "respite_self": "Haben die Menschen, die Ihnen helfen, genug Pausen?"
  },
  "answers": {
    "bodyCareIndependent": "Nein, das geht allein",
    "bodyCareByFamily": "Ja, aber das schaffen wir gut",
    "bodyCareNeeded": "Ja, und wir brauchen Unterstützung",
    "daytimeFine": "Ja, das geht gut",
    "daytimeLonely": "Ja, aber es fehlt Gesellschaft",
    "daytimeSupervised": "Nein, es sollte jemand da sein",
    "householdFine": "Das ist gut geregelt",
    "householdNeeded": "Es bleibt einiges liegen",
    "mobilityFine": "Nein",
    "mobilityAccompanied": "Ja, aber meist ist jemand da",
    "mobilityAlone": "Ja, und oft ist niemand da",
    "respiteFine": "Ja, im Moment schon",
    "respiteOccasional": "Ab und zu fehlen ein paar Stunden",
    "respiteRegular": "Nein, ganze freie Tage täten gut"
  },
  "reasons": {
    "bodyCareNeeded": "Beim Waschen oder Anziehen brauchen Sie Unterstützung.",
    "daytimeLonely": "Tagsüber fehlt Gesellschaft.",
    "daytimeSupervised": "Tagsüber sollte jemand da sein.",
    "householdNeeded": "Im Haushalt bleibt einiges liegen.",
    "mobilityAccompanied": "Gehen oder Aufstehen ist unsicher.",
    "mobilityAlone": "Bei einem Sturz wäre oft niemand da.",
    "respiteOccasional": "Ab und zu fehlen ein paar freie Stunden.",
    "respiteRegular": "Ganze freie Tage täten gut."
  },
  "kinds": {
    "careService": {
      "title": "Pflege, die nach Hause kommt",
      "term": "Das heißt: ambulanter Pflegedienst",
      "text": "Pflegekräfte helfen beim Waschen, Anziehen und Essen, täglich oder an einzelnen Tagen.",
      "action": "Pflegedienst finden"
    },
    "dayCare": {
      "title": "Tagsüber betreut, abends daheim",
      "term": "Das heißt: Tagespflege",
      "text": "An einem oder mehreren Tagen der Woche gibt es Gesellschaft, Essen und Pflege in einer kleinen Gruppe. Das Pflegegeld bleibt, wie es ist.",
      "action": "Tagespflege finden"
    },
    "householdHelp": {
      "title": "Eine Hand für den Haushalt",
      "term": "Das heißt: Unterstützung im Alltag",
      "text": "Jemand putzt, kauft ein oder begleitet zum Arzt. Die Kasse erstattet nur bei anerkannten Anbietern.",
      "action": "Haushaltshilfe finden"
    },
    "emergencyCall": {
      "title": "Hilfe auf Knopfdruck",
      "term": "Das heißt: Hausnotruf",
      "text": "Ein Knopf am Handgelenk ruft Tag und Nacht eine Zentrale, die Hilfe schickt.",
      "action": "Hausnotruf finden"
    },
    "aids": {
      "title": "Sicherer aufstehen und gehen",
      "term": "Das heißt: Hilfsmittel",
      "text": "Ein Pflegebett oder Haltegriffe machen vieles leichter. Einen Rollator zahlt die Krankenkasse.",
      "action": "Hilfsmittel finden"
    },
    "substitute": {
      "title": "Eine Vertretung für Pausen",
      "term": "Das heißt: Verhinderungspflege",
      "text": "Ein Dienst übernimmt für ein paar Stunden oder Tage, bei Terminen, Urlaub oder Krankheit.",
      "action": "Vertretung finden"
    },
    "counselling": {
      "title": "In Ruhe alles besprechen",
      "term": "Das heißt: Pflegeberatung",
      "text": "Eine Fachkraft plant mit Ihnen die nächsten Schritte, auf Wunsch zu Hause. Das lohnt sich in jeder Lage.",
      "action": "Beratung finden"
    }
  }
};
