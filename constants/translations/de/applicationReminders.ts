export const reminders = {
  title: 'Mitteilungen',
  section: 'Erinnerungen',
  privacy:
    'Eine Mitteilung nennt nie einen Namen und nichts zur Gesundheit. Erinnerungen entstehen auf Ihrem Handy und kommen auch ohne Internet.',
  permission: {
    undetermined: {
      title: 'Sollen wir Sie erinnern?',
      text: 'Wir melden uns rechtzeitig vor Fristen und Terminen, ohne Namen auf dem Sperrbildschirm.',
      action: 'Erinnerungen erlauben',
    },
    denied: {
      title: 'Mitteilungen sind ausgeschaltet',
      text: 'Ihr Handy lässt keine Mitteilungen von Nahbei zu. So können wir Sie nicht an Fristen erinnern.',
      action: 'Einstellungen des Handys öffnen',
    },
  },
  kinds: {
    deadline: {
      title: 'Fristen',
      description: '14, 7 und 2 Tage vorher und am letzten Tag',
      notification: 'Eine Frist läuft ab',
      today: 'Heute ist der letzte Tag. Tippen Sie hier, um mehr zu sehen.',
      ahead_one: 'Morgen ist der letzte Tag. Tippen Sie hier, um mehr zu sehen.',
      ahead_other: 'Noch {{count}} Tage. Tippen Sie hier, um mehr zu sehen.',
    },
    appointment: {
      title: 'Termine',
      description: 'Zum Beispiel vor der Begutachtung',
      notification: 'Ein Termin steht an',
      today: 'Er ist heute.',
      ahead_one: 'Er ist morgen.',
      ahead_other: 'Er ist in {{count}} Tagen.',
    },
    benefit: {
      title: 'Leistungen',
      description: 'Bevor Geld verfällt und an Tagen, die Sie wählen',
      notification: 'Ihre Erinnerung',
      today: 'Für heute ist etwas vorgemerkt.',
      ahead_one: 'Für morgen ist etwas vorgemerkt.',
      ahead_other: 'In {{count}} Tagen steht etwas an.',
    },
    task: {
      title: 'Aufgaben',
      description: 'Wenn eine Aufgabe aus dem Tagebuch fällig ist',
      notification: 'Eine Aufgabe steht an',
      today: 'Sie ist heute fällig.',
      ahead_one: 'Sie ist morgen fällig.',
      ahead_other: 'Sie ist in {{count}} Tagen fällig.',
    },
  },
  fundLimit: {
    title: 'Schon etwas gehört?',
    body: 'Wenn nicht, können Sie ab morgen nachhaken. Tippen Sie hier, um mehr zu sehen.',
  },
  push: {
    section: 'Neuigkeiten',
    title: 'Push-Mitteilungen',
    description: 'Wenn sich bei einer Buchung oder im Pflegekreis etwas tut',
    unavailable: 'Dieses Handy kann gerade keine Push-Mitteilungen empfangen. Erinnerungen kommen trotzdem.',
  },
};
