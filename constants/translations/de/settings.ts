export const settings = {
  title: 'Einstellungen',
  editName: 'Namen ändern',
  notificationsDescription: 'Erinnerungen an Fristen und Termine',
  app: 'Konto und App',
  privacy: 'Ihre Daten',
  privacyDescription: 'Zugriff, Passwort, Export, Löschen',
  language: 'Sprache',
  languageNote: 'Briefe an die Pflegekasse sind immer auf Deutsch.',
  about: 'Hilfe und Rechtliches',
  signOut: 'Abmelden',
  signOutTitle: 'Von diesem Handy abmelden?',
  signOutText:
    'Ihre Daten werden von diesem Handy gelöscht, und es erinnert Sie nicht mehr an Fristen. In Ihrem Konto bleibt alles erhalten.',
  signOutUnsentText:
    'Auf diesem Handy liegen Entwürfe oder Einträge, die noch nicht gesendet sind. Sie gehen beim Abmelden verloren.',
  signOutUnverifiedText:
    'Ihre E-Mail-Adresse {{email}} ist noch nicht bestätigt. Ist sie vertippt, kommen Sie mit einem vergessenen Passwort nicht mehr in Ihr Konto.',
  signOutAnyway: 'Trotzdem abmelden',
};
