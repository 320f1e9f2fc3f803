export const reportComparison = {
  title: 'Gutachten vergleichen',
  missingAnswers:
    'Für den Vergleich brauchen wir zu jeder Frage Ihre Antwort. Danach tragen Sie die Zahlen aus dem Gutachten ein.',
  missingApplication: 'Zu diesem Antrag ist kein Bescheid eingetragen',
  sums: {
    title: 'Welche Summen stehen im Gutachten?',
    description:
      'Unter jedem Modul steht die „Summe der Einzelpunkte“. Gemeint sind nicht die gewichteten Punkte.',
    label: 'Modul {{number}}: {{title}}',
    hint: '0 bis {{max}}',
    noReport: 'Kein Gutachten erhalten? Hier anfordern',
  },
  mismatch: {
    title: 'Die Summen passen nicht zum Bescheid',
    level: 'Gutachten: {{reportLevel}}. Bescheid: {{noticeLevel}}.',
    points: 'Gutachten: {{points}} Punkte. Bescheid: {{noticePoints}} Punkte.',
    otherRuleSet:
      'Das passt zur Punktetabelle eines anderen Jahres. Ist das Datum des Antrags richtig eingetragen?',
    advice: 'Stimmen Ihre Eingaben, fragen Sie die Pflegekasse, wie sie gerechnet hat.',
    tooLow:
      'Stimmen Ihre Eingaben, ist der Bescheid wohl zu niedrig. Schreiben Sie der Pflegekasse innerhalb der Frist.',
    action: 'Summen prüfen',
  },
  module: {
    description:
      'Hier weicht das Gutachten ab. Vorbelegt sind Ihre Antworten. Ändern Sie, was im Gutachten anders angekreuzt ist.',
    sum: 'Ihre Eingaben: {{sum}} · Laut Gutachten: {{reportSum}}',
    mismatchTitle: 'Die Summe stimmt noch nicht',
    mismatchText:
      'Ihre Eingaben ergeben die Summe {{sum}}, im Gutachten steht {{reportSum}}. So kann der Vergleich Unterschiede übersehen.',
    continueAnyway: 'Trotzdem weiter',
    checkAgain: 'Noch einmal prüfen',
  },
  result: {
    report: 'Laut Gutachten',
    own: 'Ihre Einschätzung',
    decisive_one: 'Auf diese Frage kommt es an',
    decisive_other: 'Auf diese {{count}} Fragen kommt es an',
    decisiveText:
      'Gilt hier Ihre Sicht, sind es {{points}} Punkte. Für Pflegegrad {{level}} genügen {{threshold}}.',
    noEffect: 'Die Unterschiede ändern den Pflegegrad nicht',
    noEffectText:
      'Selbst wenn überall Ihre höhere Bewertung gilt, sind es {{points}} Punkte. Das reicht für keinen höheren Pflegegrad als im Gutachten.',
    noDifferences: 'Wir finden keine Unterschiede',
    noDifferencesText:
      'Nach Ihren Eingaben bewertet das Gutachten die Fragen wie Sie. Wird später mehr Hilfe nötig, können Sie eine Höherstufung beantragen.',
    incomplete: 'Der Vergleich ist noch nicht vollständig',
    incompleteText:
      'In Modul {{number}} ergeben Ihre Eingaben nicht die Summe aus dem Gutachten. Dort kann ein entscheidender Unterschied fehlen.',
    specialNeedTitle: 'Besondere Bedarfskonstellation',
    specialNeedText:
      'Nach Ihren Angaben sind beide Arme und beide Beine nicht zu gebrauchen. Dann ist Pflegegrad 5 auch mit weniger Punkten möglich.',
    reportHigher:
      'Bei anderen Fragen sieht das Gutachten mehr Hilfebedarf als Sie. Nach einem Widerspruch kann alles neu bewertet werden.',
    others_one: 'Ein weiterer Unterschied',
    others_other: '{{count}} weitere Unterschiede',
    change: 'Laut Gutachten: {{report}}. Ihre Antwort: {{own}}.',
    privateInsurance:
      'Bei einer privaten Versicherung gibt es in der Regel keinen förmlichen Widerspruch. Bitten Sie schriftlich um eine neue Prüfung, und nennen Sie diese Fragen.',
    edit: 'Eingaben ändern',
  },
  actions: {
    writeReasons: 'Begründung schreiben',
    writeObjection: 'Widerspruch schreiben',
    checkModule: 'Modul {{number}} prüfen',
    findAdvice: 'Beraten lassen',
    finish: 'Fertig',
  },
};
