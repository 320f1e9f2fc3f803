import { deadlines } from './applicationDeadlines';
import { errors } from './applicationErrors';
import { form } from './applicationForm';
import { nextSteps } from './applicationNextSteps';
import { reminders } from './applicationReminders';
import { stages } from './applicationStages';

export const application = {
  remainingDays_one: 'Noch 1 Tag',
  remainingDays_other: 'Noch {{count}} Tage',
  lastDay: 'Nur noch heute',
  daysAhead_one: 'Morgen',
  daysAhead_other: 'In {{count}} Tagen',
  noCareLevel: 'Kein Pflegegrad',
  source: '{{legalBasis}} · Stand: {{date}}',
  disclaimer: 'Nahbei informiert allgemein und ersetzt keine Rechtsberatung.',
  readOnly: 'Sie können hier mitlesen. Den Antrag führt, wer das Profil verwaltet.',
  furtherActions: 'Das können Sie auch tun',
  earlierApplications: 'Frühere Anträge',
  deletedApplication: 'Diesen Antrag gibt es nicht mehr',
  kinds: {
    initial: 'Erster Antrag',
    upgrade: 'Antrag auf Höherstufung',
    reassessment: 'Neue Begutachtung ohne Antrag',
  },
  unassessed: {
    label: 'Noch kein Pflegegrad',
    title: 'Beantragen Sie ihn bis {{date}}',
    text: 'Die Kasse zahlt erst ab dem Antrag. War schon vor diesem Monat Hilfe nötig, zählt der ganze Monat, in dem er ankommt. Sonst zählt jeder Tag.',
    letterActions: {
      none: 'Antrag schreiben',
      draft: 'Antrag fertigstellen',
      ready: 'Antrag abschicken',
    },
    memberTitle: 'Den Antrag stellt, wer das Profil verwaltet',
    prepared: 'Antrag vorbereitet',
    pendingTitle: 'Der Antrag ist gestellt',
    pendingText:
      'Mit dem Datum des Antrags rechnen wir alle Fristen für Sie aus und sagen, was als Nächstes kommt.',
    pendingAction: 'Datum eintragen',
    runningText:
      'Sobald der Bescheid da ist, sehen Sie hier alle Leistungen. Gezahlt wird rückwirkend ab dem Antrag.',
    howTitle: 'So kommen Sie zum Pflegegrad',
    how: {
      apply: {
        title: 'Antrag stellen',
        text: 'Bei der Pflegekasse, sie gehört zur Krankenkasse. Ein kurzer Brief genügt, Unterlagen dürfen folgen.',
      },
      visit: {
        title: 'Begutachtung',
        text: 'Eine Fachkraft kommt vorbei und fragt nach dem Alltag. Wir bereiten Sie darauf vor.',
      },
      notice: {
        title: 'Bescheid',
        text: 'Die Kasse teilt den Pflegegrad mit. Wir helfen beim Prüfen.',
      },
    },
    helpTitle: 'Das hilft schon jetzt',
    help: {
      hospital: {
        title: 'Sozialdienst im Krankenhaus',
        text: 'Fragen Sie vor der Entlassung danach. Im Krankenhaus kann die Begutachtung viel schneller gehen.',
      },
      leave: {
        title: 'Bis zu {{dayCount}} Arbeitstage frei',
        text: 'Für berufstätige Angehörige im akuten Fall, auch ohne Pflegegrad. Die Kasse kann den Lohn großteils ersetzen.',
      },
      counselling: {
        title: 'Kostenlose Pflegeberatung',
        text: 'Bei der Kasse oder im Pflegestützpunkt, auf Wunsch zu Hause.',
      },
    },
  },
  join: {
    title: 'Sie sind schon weiter?',
    application: {
      label: 'Der Antrag ist schon gestellt',
      hint: 'Auch per Telefon oder über das Krankenhaus',
    },
    notice: {
      label: 'Ich habe schon einen Bescheid',
      hint: 'Wir rechnen aus, wie viel Zeit Ihnen bleibt',
    },
    newTitle: 'Gibt es etwas Neues?',
    knownTitle: 'Läuft schon etwas?',
    newApplication: {
      label: 'Neuen Antrag eintragen',
      hint: 'Wenn Sie ihn ohne Nahbei gestellt haben',
    },
    newNotice: {
      label: 'Neuen Bescheid eintragen',
      hint: 'Etwa bei einer Herabstufung',
    },
    levelLabel: 'Im Profil eingetragen',
    highestLevelText: 'Das ist der höchste Pflegegrad.',
    levelText: 'Ist mehr Hilfe nötig geworden? Dann kann ein höherer Pflegegrad in Frage kommen.',
  },
  timeline: {
    initial: 'Antrag gestellt',
    upgrade: 'Höherstufung beantragt',
    reassessment: 'Erneute Begutachtung',
    ruleSet: 'Es gelten die Regeln von {{year}}',
    openRuleSet: 'Je nach Eingang gelten die Regeln von {{year}} oder {{laterYear}}',
    noDate: 'Datum nicht eingetragen',
    visit: 'Begutachtung',
    notice: 'Bescheid',
    noticeWithLevel: 'Bescheid: {{level}}',
    dated: 'vom {{date}}',
    points: '{{points}} Punkte',
    objection: 'Widerspruch eingelegt',
    reasons: 'begründet am {{date}}',
    answer: 'Antwort der Pflegekasse',
    answerWithLevel: 'Antwort: {{level}}',
  },
  overdue: 'Die Kasse ist spät dran',
  stepNotes: {
    arrivalCheck:
      'Der Widerspruch muss bis {{objectionDate}} ankommen. Lassen Sie sich den Eingang bestätigen.',
    followedUp: 'Sie haben zuletzt am {{followUpDate}} nachgehakt.',
    pending: 'Der Bescheid gilt ab {{startDate}}.',
    canSuspend: 'Ein Widerspruch hält die Herabstufung auf: Bis zur Antwort bleibt es bei {{previousLevel}}.',
    suspended:
      'Bis zur Antwort bleibt es bei {{previousLevel}}. Fragen Sie die Kasse, ob sie bei einer Ablehnung Geld zurückfordert.',
    noObjection:
      'Bei einer privaten Versicherung gibt es in der Regel keinen förmlichen Widerspruch. Bleibt es beim Streit, entscheidet das Sozialgericht.',
    notSuspended:
      'Eine Klage hält die Herabstufung nicht auf. Wir nehmen an, dass sie rückwirkend gilt. Fragen Sie die Kasse, ob sie Geld zurückfordert.',
  },
  receiptQuestion: {
    title: 'Wann kam der Antrag bei der Kasse an?',
    text: 'Davon hängt ab, wie viel sie zahlt. Bis Sie es wissen, rechnen wir vorsichtig mit dem {{date}}.',
    action: 'Eingang eintragen',
  },
  missedOptions: {
    title: 'Das geht noch',
    review: {
      title: 'Überprüfung beantragen',
      text: 'War der Bescheid falsch, zahlt die Kasse bis zu {{yearCount}} Jahre nach. Bitten Sie sie schriftlich um Überprüfung nach §\u00a044 SGB\u00a0X.',
    },
    reinstatement: {
      title: 'Ohne Schuld verpasst?',
      text: 'Sobald Sie wieder können, haben Sie {{monthCount}} Monat für den Widerspruch. Nennen Sie den Grund und bitten Sie um Wiedereinsetzung.',
    },
    notice: {
      title: 'Kam der Brief spät, oder fehlt die Belehrung?',
      text: 'Dann läuft die Frist länger. Ergänzen Sie das oben beim Bescheid.',
    },
    application: {
      title: 'Neuen Antrag stellen',
      text: 'Das geht jederzeit. Begutachtet wird dann nach den heutigen Regeln.',
    },
  },
  insurance: {
    private: {
      title: 'Privat versichert',
      text: 'Den Antrag stellen Sie bei Ihrer privaten Pflegeversicherung. Begutachtet wird nach demselben Maßstab.',
    },
    beihilfe: {
      title: 'Beihilfe nicht vergessen',
      text: 'Die Versicherung zahlt nur ihren Anteil. Beantragen Sie den Rest bei der Beihilfestelle und legen Sie die Entscheidung bei. Deren Fristen rechnen wir nicht aus; fragen Sie dort nach.',
    },
  },
  actions: {
    recordVisit: {
      label: 'Termin eintragen',
      hint: 'Wir erinnern Sie daran',
    },
    changeVisit: {
      label: 'Termin ändern',
      hint: 'Wenn er verschoben wurde',
    },
    prepareVisit: {
      label: 'Besuch vorbereiten',
      hint: 'Checkliste und Merkblatt für die Begutachtung',
    },
    recordNotice: {
      label: 'Bescheid eintragen',
      hint: 'Wenn der Brief der Kasse da ist',
    },
    extendLevel: {
      label: 'Er wurde verlängert',
      hint: 'Neues Datum eintragen',
    },
    remindFund: {
      label: 'Bei der Kasse nachhaken',
      hint: 'Ein Brief, wenn es dauert oder eilt',
    },
    compareReport: {
      label: 'Gutachten vergleichen',
      hint: 'Sehen, auf welche Fragen es ankommt',
    },
    requestReport: {
      label: 'Gutachten anfordern',
      hint: 'Falls es nicht beim Bescheid lag',
    },
    writeObjection: {
      label: 'Widerspruch schreiben',
      hint: 'Die Begründung darf später folgen',
    },
    recordObjection: {
      label: 'Ich habe schon widersprochen',
      hint: 'Datum eintragen',
    },
    writeReasons: {
      label: 'Begründung selbst schreiben',
      hint: 'Ohne Vergleich, in Ihren Worten',
    },
    recordAnswer: {
      label: 'Antwort eintragen',
      hint: 'Wenn die Kasse entschieden hat',
    },
    requestUpgrade: {
      label: 'Höherstufung beantragen',
      hint: 'Wenn mehr Hilfe nötig geworden ist',
    },
    reapply: {
      label: 'Neuen Antrag schreiben',
      hint: 'Wenn mehr Hilfe nötig geworden ist',
    },
    findAdvice: {
      label: 'Beratung finden',
      hint: 'Kostenlose Stellen, die weiterhelfen',
    },
    showBenefits: {
      label: 'Leistungen ansehen',
      hint: 'Was Ihnen jetzt zusteht',
    },
    accept: {
      label: 'Bescheid passt',
      hint: 'Wir erinnern dann nicht mehr an die Frist',
    },
    reopen: {
      label: 'Doch nicht einverstanden',
      hint: 'Zeigt, was noch möglich ist',
    },
  },
  accepted: 'Gut. Wir erinnern nicht mehr an diese Frist.',
  undo: 'Rückgängig',
  levelConfirmation: {
    title: '„{{level}}“ ins Profil übernehmen?',
    text: 'Leistungen und Tipps richten sich dann danach. Ihr Recht auf einen Widerspruch bleibt davon unberührt.',
    confirm: 'Ja, übernehmen',
    mismatch: 'Im Profil steht noch ein anderer Pflegegrad als in diesem Bescheid.',
    mismatchAction: 'Ins Profil übernehmen',
    cancel: 'Profil nicht ändern',
  },
  deadlines,
  errors,
  form,
  nextSteps,
  reminders,
  stages,
};
