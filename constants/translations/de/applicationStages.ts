export const stages = {
  sent: {
    title: 'Warten auf den Termin',
    text: 'Die Gutachterin oder der Gutachter meldet sich bei Ihnen. Notieren Sie bis dahin, wobei im Alltag Hilfe nötig ist.',
  },
  overdueAssessment: {
    title: 'Noch kein Termin?',
    text: 'Nach unserer Rechnung hätte die Begutachtung schon stattfinden sollen. Fragen Sie schriftlich nach.',
  },
  visitScheduled: {
    title: 'Die Begutachtung steht an',
    text: 'Der Besuch ist am <date/>. Wer pflegt, sollte dabei sein.',
  },
  visitDone: {
    title: 'Warten auf den Bescheid',
    text: 'Tragen Sie den Bescheid gleich ein, wenn er kommt. Heben Sie auch den Umschlag auf.',
  },
  overdue: {
    title: 'Die Entscheidung ist fällig',
    text: 'Nach unserer Rechnung endete die Frist der Kasse am <date/>. Fragen Sie schriftlich nach, woran es liegt.',
  },
  decided: {
    title: 'Passt der Bescheid?',
    text: 'Ein Widerspruch muss bis <date/> bei der Kasse sein. Die Begründung darf später folgen.',
  },
  decidedPrivately: {
    title: 'Passt die Entscheidung?',
    text: 'Wenn nicht, schreiben Sie der Versicherung bald und bitten Sie um ein zweites Gutachten. Nennt sie eine Frist, halten Sie diese ein.',
  },
  objectionMissed: {
    title: 'Die Frist ist vorbei',
    text: 'Sie endete am <date/>. Wenn der Bescheid nicht passt, bleiben Ihnen trotzdem einige Wege.',
  },
  lateArrival: {
    title: 'Ein Widerspruch kann noch gehen',
    text: 'Die sichere Frist ist vorbei. Weil der Bescheid spät ankam, kann sie bis <date/> laufen. Nennen Sie der Kasse den Tag der Ankunft.',
  },
  lateObjection: {
    title: 'Der Widerspruch kam vielleicht zu spät',
    text: 'Die Frist endete am <date/>. Fragen Sie die Kasse, ob sie ihn annimmt.',
  },
  objected: {
    title: 'Jetzt fehlt die Begründung',
    text: 'Vergleichen Sie das Gutachten mit Ihrem Alltag. Aus den Unterschieden wird die Begründung. Setzt die Kasse dafür eine Frist, halten Sie sie ein.',
  },
  reasonsSent: {
    title: 'Warten auf die Antwort',
    text: 'Die Kasse prüft den Widerspruch. Es kann sein, dass noch einmal jemand zur Begutachtung kommt.',
  },
  answered: {
    title: 'Passt die Antwort?',
    text: 'Gegen einen Widerspruchsbescheid können Sie bis <date/> beim Sozialgericht klagen, ohne Gerichtskosten. Lassen Sie sich vorher beraten.',
  },
  upheld: {
    title: 'Ihr Widerspruch hatte Erfolg',
    text: 'Passt der Pflegegrad jetzt? Wenn nicht, lassen Sie sich bald beraten. Die Frist für eine Klage endet am <date/>.',
  },
  levelEnded: {
    title: 'Der Pflegegrad ist abgelaufen',
    text: 'Er war bis <date/> befristet, deshalb rechnen wir nicht mehr mit ihm. Ist weiter Hilfe nötig? Fragen Sie gleich bei der Kasse, was jetzt gilt.',
  },
  closed: {
    title: 'Geschafft',
    text: 'Hier ist nichts mehr zu tun. Wird mehr Hilfe nötig, können Sie jederzeit einen neuen Antrag stellen.',
  },
  refused: {
    title: 'Diesmal kein Pflegegrad',
    text: 'Wird mehr Hilfe nötig, können Sie jederzeit einen neuen Antrag stellen.',
  },
};
