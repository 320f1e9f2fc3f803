export const deadlines = {
  title: 'Fristen und Daten',
  why: 'Warum dieses Datum?',
  suspended: 'Zurzeit ohne feste Frist',
  workingDays:
    'Wir zählen Montag bis Freitag ohne bundesweite Feiertage, ab dem Tag nach dem Eingang. Das ist das früheste Datum: Postweg, Feiertage Ihres Landes oder fehlende Unterlagen können es verschieben.',
  assumedReceipt:
    'Der Eingang ist nicht eingetragen. Wegen des Postwegs rechnen wir vorsichtig mit dem {{date}}.',
  benefitStart: {
    title: 'Beginn der Leistungen',
    date: 'Voraussichtlich ab {{date}}',
    earlier_need:
      'Die Hilfe war schon vor dem Monat des Antrags nötig. Deshalb zahlt die Kasse ab dem Ersten des Monats, in dem der Antrag einging (§ 33 SGB XI).',
    need_in_same_month:
      'Die Hilfe wurde nicht vor dem Monat des Antrags nötig. Deshalb zahlt die Kasse ab dem Antrag, aber nie vor Beginn der Pflege (§ 33 SGB XI).',
    need_unknown:
      'Die Kasse zahlt ab dem Antrag. War die Hilfe schon in einem früheren Monat nötig, zahlt sie ab dem Ersten des Antragsmonats (§ 33 SGB XI). Tragen Sie beim Antrag ein, seit wann Hilfe nötig ist.',
    upgrade:
      'Ein höherer Pflegegrad soll ab dem Tag gelten, an dem mehr Hilfe nötig wurde (§ 48 SGB X). Wie weit die Kassen zurückgehen, ist offen. Wir nennen deshalb den Tag des Antrags.',
    receipt: 'Verbindlich ist das Datum im Bescheid.',
  },
  assessment: {
    title: 'Schnelle Begutachtung',
    date: 'Bis {{date}}',
    why: 'In Ihrer Lage muss die Begutachtung binnen {{length}} Arbeitstagen stattfinden, gerechnet vom {{date}}. Dabei wird oft nur geklärt, ob mindestens Pflegegrad 2 vorliegt.',
  },
  assessorList: {
    title: 'Begutachtung oder Gutachterliste',
    date: 'Bis {{date}}',
    why: 'Gab es {{length}} Arbeitstage nach dem {{date}} noch keine Begutachtung, muss die Kasse Ihnen unabhängige Gutachter zur Auswahl nennen. Antworten Sie dann gleich.',
  },
  decision: {
    title: 'Entscheidung der Kasse',
    date: 'Fällig frühestens am {{date}}',
    why: 'Die Kasse hat {{length}} Arbeitstage Zeit für den Bescheid, gerechnet vom {{date}}.',
    suspension:
      'Sonst muss die Kasse binnen {{length}} Arbeitstagen entscheiden. Das Gesetz setzt diese Frist bis zum {{date}} aus. Für das Warten in dieser Zeit gibt es deshalb auch kein Geld.',
    urgency:
      'Für besonders dringende Fälle gilt die Frist weiter. Wenn es eilt, schreiben Sie das der Kasse.',
    afterSuspension:
      'Wie danach weitergezählt wird, sagt das Gesetz nicht. Fragen Sie dann bei der Kasse nach.',
    exception:
      'Bis zum {{date}} gilt diese Frist nur für besonders dringende Fälle. Ob Ihrer dazu zählt, beurteilt die Kasse.',
  },
  latePayment: {
    title: 'Geld für die Verspätung',
    date: 'Voraussichtlich {{amount}}',
    why_one:
      'Die Frist der Kasse endete am {{date}}. Für jede begonnene Woche danach schuldet sie {{weeklyAmount}}. Wir zählen eine Woche.',
    why_other:
      'Die Frist der Kasse endete am {{date}}. Für jede begonnene Woche danach schuldet sie {{weeklyAmount}}. Wir zählen {{count}} Wochen.',
    conditions:
      'Die Kasse muss von sich aus zahlen. Kommt nichts, fragen Sie nach. Kein Geld gibt es, solange sie nichts für die Verspätung kann, etwa weil Unterlagen fehlten oder Sie den Termin verschoben haben.',
  },
  remedy: {
    delivery:
      'Der Bescheid ist vom {{noticeDate}}. Er gilt {{dayCount}} Tage später als angekommen, also am {{date}}. Das gilt auch an Wochenenden und Feiertagen.',
    period_one: 'Von da an haben Sie einen Monat Zeit, bis zum {{date}}.',
    period_other:
      'Ohne richtige Rechtsbehelfsbelehrung haben Sie von da an {{count}} Monate Zeit, bis zum {{date}}.',
    shift: 'Das ist kein Werktag von Montag bis Freitag. Die Frist endet deshalb erst am {{date}}.',
    lateArrival:
      'Weil der Brief später ankam, kann die Frist bis zum {{date}} laufen. Sicher ist nur das frühere Datum.',
    safety: 'Wir nennen das früheste, sichere Datum. Kam der Brief später an, kann die Frist länger sein.',
  },
  objection: {
    title: 'Frist für den Widerspruch',
    date: 'Eingang bis {{date}}',
    why: 'Der Widerspruch muss bis dahin unterschrieben bei der Kasse sein. Eine E-Mail oder ein Anruf genügt nicht.',
  },
  courtAction: {
    title: 'Frist für eine Klage',
    date: 'Eingang bis {{date}}',
    why: 'Die Klage muss bis dahin beim Sozialgericht sein. Gerichtskosten fallen für Sie nicht an.',
  },
  inactivityAction: {
    title: 'Wenn keine Antwort kommt',
    date: 'Klage möglich nach dem {{date}}',
    why: 'Hat die Kasse {{length}} Monate nach dem Eingang (etwa am {{date}}) nicht entschieden, können Sie beim Sozialgericht wegen Untätigkeit klagen. Fragen Sie vorher bei der Kasse nach.',
  },
  levelEnd: {
    title: 'Ende des Pflegegrads',
    date: 'Befristet bis {{date}}',
    why: 'Dieses Datum steht in Ihrem Bescheid. Die Kasse darf einen Pflegegrad befristen, wenn eine Besserung möglich erscheint (§ 33 SGB XI).',
    advice:
      'Ist weiter Hilfe nötig? Dann bitten Sie die Kasse einige Wochen vorher um eine neue Begutachtung, damit keine Lücke entsteht.',
  },
  adviceVisit: {
    title: 'Beratungsbesuch',
    date: 'Bis {{date}}, bei Pflegegeld',
    optional: 'Für Sie freiwillig',
    why: 'Wer Pflegegeld bekommt, muss sich einmal im Halbjahr beraten lassen. Das nächste offene Halbjahr endet am {{date}}. Sonst kann die Kasse das Pflegegeld kürzen.',
    how: 'Der Besuch ist kostenlos. Vereinbaren Sie ihn mit einem Pflegedienst oder einer anerkannten Beratungsstelle. Bei Kombinationsleistung fragen Sie die Kasse, ob er Pflicht ist.',
    lastVisitOn: 'Letzter Beratungsbesuch',
    receivesCareAllowance: 'Wir bekommen Pflegegeld',
  },
};
