number: 6
position: 5
officialLabel: Gestaltung des Alltagslebens und sozialer Kontakte
title: {de: Alltag und Kontakte, en: Daily life and contacts}
hint: {de: 'Den Tag einteilen, schlafen, sich beschäftigen, planen und Kontakte halten.', en: 'Structuring the day, sleeping, keeping occupied, planning and staying in touch.'}
checklist: null
conditions: []
criteria:
  - number: '6.1'
    kind: choice
    officialLabel: Gestaltung des Tagesablaufs und Anpassung an Veränderungen
    title: {de: Den Tag einteilen, en: Structuring the day}
    question: {de: 'Wie kommt {name} mit dem Tagesablauf zurecht?', en: 'How does {name} manage the daily routine?'}
    selfQuestion: {de: 'Wie kommen Sie mit dem Tagesablauf zurecht?', en: 'How do you manage the daily routine?'}
    hint: {de: Den Tag planen und sich auf Änderungen einstellen., en: Planning the day and adapting to changes.}
    options:
      - points: 0
        officialLabel: selbständig
        label: {de: Allein, en: Without help}
        example: {de: 'Aufstehen, Essen und Termine sind selbst geplant', en: 'Getting up, meals and appointments are planned without help'}
      - points: 1
        officialLabel: überwiegend selbständig
        label: {de: Mit etwas Hilfe, en: With some help}
        example: {de: 'Die Routine klappt, an Termine muss jemand erinnern', en: 'The routine works, but appointments need a reminder'}
      - points: 2
        officialLabel: überwiegend unselbständig
        label: {de: Mit viel Hilfe, en: With a lot of help}
        example: {de: Jemand muss den ganzen Tag über erinnern und auffordern, en: Someone has to remind and prompt all day}
      - points: 3
        officialLabel: unselbständig
        label: {de: Gar nicht allein, en: Only with full help}
        example: {de: Jemand gibt den Tagesablauf ganz vor, en: Someone sets the whole routine}
  - number: '6.2'
    kind: choice
    officialLabel: Ruhen und Schlafen
    title: {de: Ruhen und Schlafen, en: Resting and sleeping}
    question: {de: 'Wie kommt {name} durch die Nacht?', en: 'How does {name} get through the night?'}
    selfQuestion: {de: 'Wie kommen Sie durch die Nacht?', en: 'How do you get through the night?'}
    hint: {de: 'Jede Hilfe in der Nacht zählt, auch zur Toilette.', en: 'Any help at night counts, including going to the toilet.'}
    options:
      - points: 0
        officialLabel: selbständig
        label: {de: Allein, en: Without help}
        example: {de: 'Auch mit schlechtem Schlaf, aber ohne Hilfe', en: 'Even sleeping badly, but without help'}
      - points: 1
        officialLabel: überwiegend selbständig
        label: {de: Mit etwas Hilfe, en: With some help}
        example: {de: Jemand hilft beim Zubettgehen oder gelegentlich nachts, en: Someone helps at bedtime or occasionally at night}
      - points: 2
        officialLabel: überwiegend unselbständig
        label: {de: Mit viel Hilfe, en: With a lot of help}
        example: {de: Fast jede Nacht muss jemand aufstehen und helfen, en: Someone has to get up and help almost every night}
      - points: 3
        officialLabel: unselbständig
        label: {de: Gar nicht allein, en: Only with full help}
        example: {de: 'Jede Nacht ist mehrmals Hilfe nötig, ein Rhythmus fehlt', en: 'Help is needed several times every night, with no rhythm'}
  - number: '6.3'
    kind: choice
    officialLabel: Sichbeschäftigen
    title: {de: Sich beschäftigen, en: Keeping occupied}
    question: {de: 'Wie gut kann {name} sich beschäftigen?', en: 'How well can {name} keep occupied?'}
    selfQuestion: {de: 'Wie gut können Sie sich beschäftigen?', en: 'How well can you keep occupied?'}
    hint: {de: 'Mit Dingen, die Freude machen.', en: With things that are enjoyable.}
    options:
      - points: 0
        officialLabel: selbständig
        label: {de: Allein, en: Without help}
        example: {de: 'Lesen, Rätseln oder Radio gehen ohne Anstoß', en: 'Reading, puzzles or the radio need no prompting'}
      - points: 1
        officialLabel: überwiegend selbständig
        label: {de: Mit etwas Hilfe, en: With some help}
        example: {de: Jemand legt etwas bereit oder macht einen Vorschlag, en: Someone lays things out or makes a suggestion}
      - points: 2
        officialLabel: überwiegend unselbständig
        label: {de: Mit viel Hilfe, en: With a lot of help}
        example: {de: 'Es geht nur, solange jemand mitmacht', en: It only works while someone joins in}
      - points: 3
        officialLabel: unselbständig
        label: {de: Gar nicht allein, en: Only with full help}
        example: {de: Auch mit Anleitung ist kaum Mitmachen möglich, en: 'Joining in is barely possible, even with guidance'}
  - number: '6.4'
    kind: choice
    officialLabel: Vornehmen von in die Zukunft gerichteten Planungen
    title: {de: Vorausplanen, en: Planning ahead}
    question: {de: 'Kann {name} über den Tag hinaus planen?', en: 'Can {name} plan beyond today?'}
    selfQuestion: {de: 'Können Sie über den Tag hinaus planen?', en: 'Can you plan beyond today?'}
    hint: {de: Etwa einen Geburtstag oder das Wochenende., en: Such as a birthday or the weekend.}
    options:
      - points: 0
        officialLabel: selbständig
        label: {de: Allein, en: Without help}
        example: {de: Besuche und Feste sind selbst geplant, en: Visits and celebrations are planned without help}
      - points: 1
        officialLabel: überwiegend selbständig
        label: {de: Mit etwas Hilfe, en: With some help}
        example: {de: 'Pläne gibt es, aber jemand muss daran erinnern', en: 'There are plans, but someone has to give reminders'}
      - points: 2
        officialLabel: überwiegend unselbständig
        label: {de: Mit viel Hilfe, en: With a lot of help}
        example: {de: 'Jemand plant, es bleibt beim Zustimmen oder Ablehnen', en: Someone else plans; there is only a yes or no}
      - points: 3
        officialLabel: unselbständig
        label: {de: Gar nicht allein, en: Only with full help}
        example: {de: Morgen oder nächste Woche sind keine Vorstellung mehr, en: Tomorrow or next week no longer mean anything}
  - number: '6.5'
    kind: choice
    officialLabel: Interaktion mit Personen im direkten Kontakt
    title: {de: Umgang mit Menschen, en: Dealing with people}
    question: {de: 'Wie kommt {name} im Umgang mit anderen zurecht?', en: 'How does {name} manage with other people?'}
    selfQuestion: {de: 'Wie kommen Sie im Umgang mit anderen zurecht?', en: 'How do you manage with other people?'}
    hint: {de: 'Mit Familie, Pflegekräften und Besuch.', en: 'With family, care workers and visitors.'}
    options:
      - points: 0
        officialLabel: selbständig
        label: {de: Allein, en: Without help}
        example: {de: 'Begrüßen, Ansprechen und Antworten klappen', en: 'Greeting, approaching and answering all work'}
      - points: 1
        officialLabel: überwiegend selbständig
        label: {de: Mit etwas Hilfe, en: With some help}
        example: {de: 'Mit Vertrauten ja, bei Fremden muss jemand vermitteln', en: With familiar people yes; strangers need a go-between}
      - points: 2
        officialLabel: überwiegend unselbständig
        label: {de: Mit viel Hilfe, en: With a lot of help}
        example: {de: 'Kontakt entsteht nur, wenn andere ihn anregen', en: Contact only happens when others start it}
      - points: 3
        officialLabel: unselbständig
        label: {de: Gar nicht allein, en: Only with full help}
        example: {de: Auch auf Ansprache oder Berührung kommt kaum eine Reaktion, en: 'There is hardly a response, even to words or touch'}
  - number: '6.6'
    kind: choice
    officialLabel: Kontaktpflege zu Personen außerhalb des direkten Umfelds
    title: {de: Kontakte halten, en: Keeping in touch}
    question: {de: 'Wie hält {name} Kontakt zu Freunden und Bekannten?', en: 'How does {name} keep in touch with friends?'}
    selfQuestion: {de: 'Wie halten Sie Kontakt zu Freunden und Bekannten?', en: 'How do you keep in touch with friends?'}
    hint: {de: 'Durch Anrufe, Briefe oder Verabredungen.', en: 'Through calls, letters or meeting up.'}
    options:
      - points: 0
        officialLabel: selbständig
        label: {de: Allein, en: Without help}
        example: {de: Anrufen und Verabreden klappen ohne Hilfe, en: Calling and making plans work without help}
      - points: 1
        officialLabel: überwiegend selbständig
        label: {de: Mit etwas Hilfe, en: With some help}
        example: {de: Jemand wählt die Nummer oder erinnert an den Anruf, en: Someone dials the number or gives a reminder to call}
      - points: 2
        officialLabel: überwiegend unselbständig
        label: {de: Mit viel Hilfe, en: With a lot of help}
        example: {de: Jemand stellt den Kontakt her und hilft im Gespräch, en: Someone makes the contact and helps during the call}
      - points: 3
        officialLabel: unselbständig
        label: {de: Gar nicht allein, en: Only with full help}
        example: {de: Auch mit Hilfe kommt kein Kontakt zustande, en: 'No contact happens, even with help'}
