export const nextSteps = {
  showTimeline: 'Verlauf ansehen',
  unavailable: 'Ihre Fristen ließen sich gerade nicht laden',
  idle: {
    owner: {
      title: 'Gerade eilt nichts. Nutzen Sie schon alles, was Ihnen zusteht?',
      action: 'Leistungen ansehen',
    },
    member: { title: 'Gerade eilt nichts. Was gibt es Neues?', action: 'Zum Tagebuch' },
  },
  steps: {
    startEstimate: {
      title: 'Finden Sie heraus, welcher Pflegegrad in Frage kommt',
      action: 'Einschätzung starten',
    },
    finishEstimate: {
      title: 'Machen Sie mit Ihrer Einschätzung weiter',
      action: 'Weitermachen',
    },
    writeApplication: {
      title: 'Pflegegrad beantragen, am besten bis {{date}}',
      action: 'Jetzt beantragen',
    },
    finishApplication: {
      title: 'Ihr Antrag ist angefangen. Schicken Sie ihn bald ab.',
      action: 'Antrag fertigstellen',
    },
    sendApplication: {
      title: 'Antrag abschicken: Er sollte bis {{date}} ankommen',
      action: 'Zum Antrag',
    },
    sendApplicationNow: {
      title: 'Antrag abschicken: Jeder Tag kann Geld kosten',
      action: 'Zum Antrag',
    },
    notApplied: {
      title: 'Ein Pflegegrad ist noch nicht beantragt',
      action: 'Zum Verlauf',
    },
    recordNotice: {
      title: 'Tragen Sie den Bescheid ein. Mit ihm beginnt eine Frist.',
      title_member: 'Der Bescheid ist noch nicht eingetragen',
      action: 'Zum Verlauf',
    },
    recordLevel: {
      title: 'Der bewilligte Pflegegrad fehlt noch im Profil',
      action: 'Zum Verlauf',
    },
    askAfterSuspension: {
      title: 'Noch kein Bescheid? Fragen Sie jetzt bei der Kasse nach.',
      title_member: 'Der Bescheid steht noch aus',
      action: 'Brief schreiben',
    },
    levelEnded: {
      title: 'Der Pflegegrad ist am {{date}} abgelaufen. Ist weiter Hilfe nötig?',
      action: 'Das können Sie tun',
    },
    recordApplication: {
      title: 'Wann haben Sie den Antrag gestellt? Wir rechnen die Fristen aus.',
      action: 'Datum eintragen',
    },
    awaitVisit: {
      title: 'Der Antrag läuft. Als Nächstes kommt die Begutachtung.',
      action: 'Zum Verlauf',
    },
    overdueAssessment: {
      title: 'Noch kein Termin zur Begutachtung? Haken Sie nach.',
      title_member: 'Der Termin zur Begutachtung steht noch aus',
      action: 'Zum Verlauf',
    },
    prepareVisit: {
      title: 'Am {{date}} ist die Begutachtung',
      action: 'Besuch vorbereiten',
    },
    awaitNotice: {
      title: 'Ist der Bescheid schon da? Dann beginnt eine Frist.',
      action: 'Zum Verlauf',
    },
    overdueDecision: {
      title: 'Die Pflegekasse hätte schon entscheiden müssen',
      action: 'Das können Sie tun',
    },
    compareReport: {
      title: 'Bescheid prüfen: {{remaining}} für einen Widerspruch',
      title_member: 'Der Bescheid ist da. {{remaining}} für einen Widerspruch',
      action: 'Gutachten vergleichen',
    },
    decideOnObjection: {
      title: 'Passt der Bescheid? {{remaining}} für einen Widerspruch',
      action: 'Jetzt entscheiden',
    },
    sendObjection: {
      title: 'Widerspruch abschicken: Er muss bis {{date}} ankommen',
      action: 'Zum Widerspruch',
    },
    checkPrivateDecision: {
      title: 'Passt die Entscheidung der Versicherung?',
      action: 'Entscheidung prüfen',
    },
    objectionMissed: {
      title: 'Die Frist für den Widerspruch ist vorbei. Einiges geht trotzdem noch.',
      action: 'Möglichkeiten ansehen',
    },
    giveReasons: {
      title: 'Der Widerspruch ist unterwegs. Jetzt fehlt die Begründung.',
      action: 'Widerspruch begründen',
    },
    awaitAnswer: {
      title: 'Der Widerspruch ist begründet. Jetzt ist die Kasse dran.',
      action: 'Zum Verlauf',
    },
    objectionUpheld: {
      title: 'Ihr Widerspruch hatte Erfolg. Passt der Pflegegrad jetzt?',
      title_member: 'Der Widerspruch hatte Erfolg',
      action: 'Zum Verlauf',
    },
    courtAction: {
      title: 'Antwort prüfen: {{remaining}} für eine Klage',
      title_member: 'Die Antwort ist da. {{remaining}} für eine Klage',
      action: 'Möglichkeiten ansehen',
    },
    levelEnd: {
      title: 'Der Pflegegrad ist bis {{date}} befristet',
      action: 'Das können Sie tun',
    },
    adviceVisit: {
      title: 'Bis {{date}} ist der Beratungsbesuch fällig',
      action: 'Mehr erfahren',
    },
  },
};
