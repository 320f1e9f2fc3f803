export const legal = {
  titles: { privacy: 'Datenschutz', imprint: 'Impressum', accessibility: 'Barrierefreiheit' },
  contact: {
    operator: 'Verantwortlich',
    email: 'E-Mail',
    phone: 'Telefon',
    privacy: 'Fragen zum Datenschutz',
    representedBy: 'Vertreten durch {{name}}',
    authority: 'Zuständige Aufsichtsbehörde',
  },
  privacy: {
    heading: 'Ihre Daten gehören Ihnen',
    summary:
      'Keine Werbung, kein Tracking, kein Verkauf. Wir speichern nur, was Sie eingeben und was Ihr Konto braucht und schützt.',
    sections: {
      account: {
        title: 'Ihr Konto',
        text: 'Wir speichern Ihren Namen, Ihre E-Mail-Adresse, Ihre Sprache, einen Prüfwert Ihres Passworts, Ihre Einwilligungen und die Geräte, auf denen Sie angemeldet sind.\nGrundlage ist unser Vertrag mit Ihnen: Ohne diese Daten können wir Nahbei nicht anbieten.',
      },
      care: {
        title: 'Angaben zur Pflege',
        text: 'Profile, Anträge, Briefe, Ausgaben, Buchungen, Lesezeichen und das Tagebuch speichern wir, um sie Ihnen wieder zu zeigen und Fristen zu berechnen.',
      },
      encryption: {
        title: 'Verschlüsselung',
        text: 'Namen, Geburtsdatum, freie Texte, Stimmung, Messwerte, Einschätzungen und alle Angaben in Briefen liegen verschlüsselt in der Datenbank. Den Schlüssel hat unser Server, damit er etwa Ihre Briefe setzen kann.\nPflegegrad, Punktzahl, der Grund einer Eilfrist (etwa Krankenhaus), Postleitzahl, Termine, Beträge und E-Mail-Adressen liegen dort unverschlüsselt.',
      },
      health: {
        title: 'Gesundheitsdaten',
        text: 'Einschätzungen, Briefe mit Angaben zur Gesundheit und Messwerte speichern wir nur mit Ihrer eigenen Einwilligung.\nWiderrufen Sie sie, blenden wir diese Daten sofort aus, und Sie können sie löschen. Eine Einschätzung ohne Konto bleibt auf Ihrem Handy.',
      },
      recipients: {
        title: 'Wer etwas sieht',
        text: 'Menschen, die Sie in den Pflegekreis einladen, sehen das Profil, die Ansprüche, den Stand des Antrags und das Tagebuch ohne private Einträge. Wer ein Profil verwaltet, sieht, an welchen Tagen Mitglieder und Anbieter es geöffnet haben.\nEin Anbieter sieht nur Ihre Anfrage an ihn. Bezahlen Sie in der App, wickelt das ein Zahlungsdienst ab.\nE-Mails und Mitteilungen laufen über Zustelldienste und nennen weder die gepflegte Person noch Gesundheitsdaten.\nAn die Pflegekasse senden wir nichts: Briefe verschicken Sie selbst.',
      },
      device: {
        title: 'Auf Ihrem Handy',
        text: 'Gespeicherte Inhalte und Entwürfe sind verschlüsselt und werden beim Abmelden gelöscht.\nIhr Standort bleibt auf dem Handy. Die Karte lädt erst, wenn Sie sie öffnen, und kommt von Apple oder Google.\nAbsturzberichte gehen nur an Sentry, wenn Sie das einschalten, und enthalten keine Ihrer Texte.',
      },
      retention: {
        title: 'Wie lange wir speichern',
        text: 'Bis Sie einen Eintrag, ein Profil oder Ihr Konto löschen; die Liste der Zugriffe zwölf Monate.\nEin gelöschtes Konto ist sofort gesperrt und binnen 30 Tagen entfernt. Es bleibt ein Vermerk über die Löschung, ohne Ihren Namen.\nZahlungsbelege müssen wir acht Jahre aufbewahren, ohne Verbindung zu Ihrem Konto.',
      },
      rights: {
        title: 'Ihre Rechte',
        text: 'Sie haben das Recht auf Auskunft, Berichtigung, Löschung, Einschränkung, Übertragung und Widerspruch.\nExport und Löschung erledigen Sie selbst unter „Ihre Daten“. Sie können sich außerdem bei einer Datenschutz-Aufsichtsbehörde beschweren.',
      },
    },
  },
  imprint: {
    heading: 'Wer hinter Nahbei steht',
    summary: 'Nahbei ist ein gemeinnütziges Angebot für pflegende Angehörige.',
    sections: {
      advice: {
        title: 'Keine Rechtsberatung',
        text: 'Nahbei gibt allgemeine Informationen und füllt Vorlagen mit Ihren Angaben. Das ersetzt keine Rechtsberatung und keinen ärztlichen Rat. Über Pflegegrad und Leistungen entscheidet die Pflegekasse.',
      },
      credits: {
        title: 'Quellen',
        text: 'Postleitzahlen: © OpenStreetMap contributors und GeoNames (CC BY 4.0). Schrift: Figtree (SIL Open Font License). Symbole: Material Design Icons (Apache 2.0).',
      },
    },
  },
  accessibility: {
    heading: 'Nahbei soll für alle gut nutzbar sein',
    summary: 'Wir richten uns nach den Richtlinien WCAG 2.2, Stufe AA.',
    sections: {
      features: {
        title: 'Was Nahbei bietet',
        text: 'Die Schrift wächst mit der Einstellung Ihres Handys bis zur doppelten Größe, in Überschriften und Leisten etwas weniger. Alle Schaltflächen sind groß und für die Sprachausgabe beschriftet. Nahbei folgt dem dunklen Modus und der Einstellung für weniger Bewegung.',
      },
      limits: {
        title: 'Bekannte Grenzen',
        text: 'Eine unabhängige Prüfung gab es bisher nicht.\nPDF-Briefe sind nicht für die Sprachausgabe ausgezeichnet; ihr Text steht in der Vorschau. Die Karte zeigt dieselben Anbieter wie die Liste. Texte in Leichter Sprache und Gebärdensprache gibt es nicht.',
      },
      feedback: {
        title: 'Eine Hürde melden',
        text: 'Können Sie etwas nicht lesen oder bedienen? Schreiben Sie uns oder rufen Sie an.',
      },
    },
  },
};
