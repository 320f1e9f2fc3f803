export const visitPreparation = {
  title: 'Besuch vorbereiten',
  sheet: {
    title: 'Ihr Blatt für den Besuch',
    text: 'Ihre Antworten und Beispiele in der Reihenfolge des Gutachtens. So geht im Gespräch nichts unter.',
    missing: 'Die Begutachtung geht alle Fragen durch. Ergänzen Sie deshalb zuerst die fehlenden Antworten.',
    editAnswers: 'Antworten und Beispiele ansehen',
    share: 'Blatt drucken oder teilen',
  },
  checklist: {
    title: 'Bereitlegen und klären',
    progress: '{{done}} von {{total}} erledigt',
    companion: 'Jemand ist dabei',
    companionText: 'Am besten, wer im Alltag hilft',
    diary: 'Ein bis zwei Wochen Tagebuch',
    diaryText: 'Wobei war Hilfe nötig, auch nachts?',
    medication: 'Medikamentenplan',
    medicationText: 'Gibt es in der Hausarztpraxis',
    reports: 'Arzt- und Klinikberichte',
    reportsText: 'Besonders der letzte Entlassungsbrief',
    aids: 'Hilfsmittel',
    aidsText: 'Rollator, Hörgerät, Brille, Einlagen',
    careRecords: 'Unterlagen des Pflegedienstes',
    careRecordsText: 'Falls schon einer kommt',
  },
  expectations: {
    title: 'Das erwartet Sie',
    visit: 'Ein Besuch zu Hause',
    visitText:
      'Es kommt jemand vom Medizinischen Dienst oder eine unabhängige Fachkraft. Bei der ersten Begutachtung und nach einem Widerspruch genügt ein Anruf nicht.',
    ordinaryDay: 'Schildern Sie einen normalen Tag',
    ordinaryDayText:
      'Es zählt die Hilfe im Alltag, nicht die Diagnose. Erzählen Sie auch von den Nächten, ohne zu beschönigen und ohne zu übertreiben. Viele geben sich beim Besuch fitter, als sie sind.',
    appointment: 'Den Termin nicht ablehnen',
    appointmentText: 'Das kann die Leistungen kosten. Wenn er nicht passt, bitten Sie um einen anderen.',
    withdrawal: 'Den Antrag nicht vorschnell zurücknehmen',
    withdrawalText:
      'Seit 2027 kann man Ihnen das vorab anbieten. Sie müssen nicht zustimmen, und Ihr Antragsdatum ginge wohl verloren.',
  },
  source: '§§ 18, 18a, 142a SGB XI · Stand: 10. Januar 2027',
};
