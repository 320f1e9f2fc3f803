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
    level: 'Sie ergeben {{points}} Punkte: {{reportLevel}}. Im Bescheid steht: {{noticeLevel}}.',
    points: 'Sie ergeben {{points}} Punkte, im Bescheid stehen {{noticePoints}}.',
    advice: 'Bitte prüfen Sie die Zahlen. Stimmen sie, fragen Sie die Pflegekasse, wie sie gerechnet hat.',
    objectionAdvice:
      'Bitte prüfen Sie die Zahlen. Stimmen sie, ist der Bescheid wohl zu niedrig: Wenden Sie sich innerhalb der Frist schriftlich an die Pflegekasse.',
    action: 'Summen prüfen',
  },
  module: {
    description:
      'Hier weicht das Gutachten ab. Vorbelegt sind Ihre Antworten. Ändern Sie, was im Gutachten anders angekreuzt ist.',
    sum: 'Ihre Eingaben: {{sum}} · Laut Gutachten: {{reportSum}}',
    mismatchTitle: 'Die Summe stimmt noch nicht',
    mismatchText:
      'Ihre Eingaben ergeben {{sum}} Punkte, im Gutachten stehen {{reportSum}}. So kann der Vergleich Unterschiede übersehen.',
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
      'Selbst wenn überall Ihre höhere Bewertung gilt, sind es {{points}} Punkte. Das reicht für keinen höheren Pflegegrad.',
    noDifferences: 'Wir finden keine Unterschiede',
    noDifferencesText:
      'Nach Ihren Eingaben bewertet das Gutachten die Fragen wie Sie. Wird später mehr Hilfe nötig, können Sie eine Höherstufung beantragen.',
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
    writeReasons: 'Begründung schreiben',
  },
};
