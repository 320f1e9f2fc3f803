number: 5
position: 2
officialLabel: Bewältigung von und selbständiger Umgang mit krankheits- oder therapiebedingten Anforderungen und Belastungen
title: {de: Umgang mit Krankheit, en: Managing illness}
hint: {de: 'Wählen Sie, was ärztlich angeordnet ist, mindestens {{number:care_need_min_months}} Monate dauert und nicht allein geht.', en: 'Choose what a doctor has ordered, lasts at least {{number:care_need_min_months}} months and needs someone''s help.'}
checklist:
  question: {de: 'Wobei braucht {name} Hilfe?', en: 'What does {name} need help with?'}
  selfQuestion: {de: 'Wobei brauchen Sie Hilfe?', en: 'What do you need help with?'}
conditions: []
criteria:
  - number: '5.1'
    kind: frequency
    officialLabel: Medikation
    title: {de: Medikamente, en: Medication}
    question: {de: 'Wie oft braucht {name} Hilfe mit Medikamenten?', en: 'How often does {name} need help with medication?'}
    selfQuestion: {de: 'Wie oft brauchen Sie Hilfe mit Medikamenten?', en: 'How often do you need help with medication?'}
    hint: {de: 'Tabletten richten oder geben, Tropfen, Sprays, Pflaster', en: 'Sorting or giving tablets, drops, inhalers, patches'}
    group: treatments
    weights: {perDay: 210, perWeek: 30, perMonth: 7}
    example: {de: Tabletten morgens und abends geben sind 2-mal am Tag. Nur die Wochenbox füllen ist 1-mal in der Woche., en: Giving tablets morning and evening is twice a day. Only filling the weekly box is once a week.}
  - number: '5.2'
    kind: frequency
    officialLabel: Injektionen (subcutan oder intramuskulär)
    title: {de: Spritzen, en: Injections}
    question: {de: 'Wie oft braucht {name} Hilfe beim Spritzen?', en: 'How often does {name} need help with injections?'}
    selfQuestion: {de: 'Wie oft brauchen Sie Hilfe beim Spritzen?', en: 'How often do you need help with injections?'}
    hint: {de: Zum Beispiel Insulin, en: For example insulin}
    group: treatments
    weights: {perDay: 210, perWeek: 30, perMonth: 7}
    example: {de: Insulin zu jeder Hauptmahlzeit sind 3-mal am Tag., en: Insulin with each main meal is 3 times a day.}
  - number: '5.3'
    kind: frequency
    officialLabel: Versorgung intravenöser Zugänge (Port)
    title: {de: Port oder Venenzugang, en: Port or intravenous line}
    question: {de: 'Wie oft braucht {name} Hilfe mit dem Port oder Venenzugang?', en: 'How often does {name} need help with a port or intravenous line?'}
    selfQuestion: {de: 'Wie oft brauchen Sie Hilfe mit dem Port oder Venenzugang?', en: 'How often do you need help with a port or intravenous line?'}
    hint: {de: 'Den Zugang spülen, verbinden und kontrollieren', en: 'Flushing, dressing and checking the line'}
    group: treatments
    weights: {perDay: 210, perWeek: 30, perMonth: 7}
    example: {de: Den Port montags und donnerstags versorgen sind 2-mal in der Woche., en: Caring for the port on Mondays and Thursdays is twice a week.}
  - number: '5.4'
    kind: frequency
    officialLabel: Absaugen und Sauerstoffgabe
    title: {de: Sauerstoff oder Absaugen, en: Oxygen or suction}
    question: {de: 'Wie oft braucht {name} Hilfe mit Sauerstoff oder beim Absaugen?', en: 'How often does {name} need help with oxygen or suction?'}
    selfQuestion: {de: 'Wie oft brauchen Sie Hilfe mit Sauerstoff oder beim Absaugen?', en: 'How often do you need help with oxygen or suction?'}
    hint: {de: 'Sauerstoffbrille oder Atemmaske anlegen, Schleim absaugen', en: 'Fitting an oxygen tube or breathing mask, clearing mucus'}
    group: treatments
    weights: {perDay: 210, perWeek: 30, perMonth: 7}
    example: {de: Die Maske abends anlegen und morgens abnehmen sind 2-mal am Tag., en: Fitting the mask at night and removing it in the morning is twice a day.}
  - number: '5.5'
    kind: frequency
    officialLabel: Einreibungen oder Kälte- und Wärmeanwendungen
    title: {de: 'Salben, Kälte, Wärme', en: 'Ointments, cold, heat'}
    question: {de: 'Wie oft braucht {name} Hilfe mit Salben, Kälte oder Wärme?', en: 'How often does {name} need help with ointments, cold or heat?'}
    selfQuestion: {de: 'Wie oft brauchen Sie Hilfe mit Salben, Kälte oder Wärme?', en: 'How often do you need help with ointments, cold or heat?'}
    hint: {de: 'Ärztlich verordnet, keine gewöhnliche Hautpflege', en: 'Prescribed by a doctor, not ordinary skin care'}
    group: treatments
    weights: {perDay: 210, perWeek: 30, perMonth: 7}
    example: {de: Jeden Abend die Schmerzsalbe auftragen ist 1-mal am Tag., en: Applying pain ointment every evening is once a day.}
  - number: '5.6'
    kind: frequency
    officialLabel: Messung und Deutung von Körperzuständen
    title: {de: Werte messen, en: Taking readings}
    question: {de: 'Wie oft braucht {name} Hilfe beim Messen von Werten?', en: 'How often does {name} need help taking readings?'}
    selfQuestion: {de: 'Wie oft brauchen Sie Hilfe beim Messen von Werten?', en: 'How often do you need help taking readings?'}
    hint: {de: 'Blutzucker, Blutdruck oder Gewicht auf ärztlichen Rat', en: 'Blood sugar, blood pressure or weight on a doctor''s orders'}
    group: treatments
    weights: {perDay: 210, perWeek: 30, perMonth: 7}
    example: {de: Morgens Blutdruck und abends Blutzucker sind 2-mal am Tag., en: Blood pressure in the morning and blood sugar at night is twice a day.}
  - number: '5.7'
    kind: frequency
    officialLabel: Körpernahe Hilfsmittel
    title: {de: 'Stützstrümpfe, Hörgerät, Prothese', en: 'Stockings, hearing aid, prosthesis'}
    question: {de: 'Wie oft braucht {name} Hilfe mit Hilfsmitteln am Körper?', en: 'How often does {name} need help with aids worn on the body?'}
    selfQuestion: {de: 'Wie oft brauchen Sie Hilfe mit Hilfsmitteln am Körper?', en: 'How often do you need help with aids worn on the body?'}
    hint: {de: 'An- und Ablegen, auch von Schienen; nicht die Zahnprothese', en: 'Putting on and taking off, splints too; not dentures'}
    group: treatments
    weights: {perDay: 210, perWeek: 30, perMonth: 7}
    example: {de: Kompressionsstrümpfe morgens an- und abends ausziehen sind 2-mal am Tag., en: Compression stockings on in the morning and off at night is twice a day.}
  - number: '5.8'
    kind: frequency
    officialLabel: Verbandswechsel und Wundversorgung
    title: {de: Wunden und Verbände, en: Wounds and dressings}
    question: {de: 'Wie oft braucht {name} Hilfe mit Wunden und Verbänden?', en: 'How often does {name} need help with wounds and dressings?'}
    selfQuestion: {de: 'Wie oft brauchen Sie Hilfe mit Wunden und Verbänden?', en: 'How often do you need help with wounds and dressings?'}
    hint: {de: 'Dauerhafte Wunden, etwa ein offenes Bein', en: 'Long-term wounds, such as a leg ulcer'}
    group: nursing
    weights: {perDay: 210, perWeek: 30, perMonth: 7}
    example: {de: 'Ein neuer Verband montags, mittwochs und freitags sind 3-mal in der Woche.', en: 'A new dressing on Monday, Wednesday and Friday is 3 times a week.'}
  - number: '5.9'
    kind: frequency
    officialLabel: Versorgung mit Stoma
    title: {de: Stoma pflegen, en: Stoma care}
    question: {de: 'Wie oft braucht {name} Hilfe bei der Stomapflege?', en: 'How often does {name} need help with stoma care?'}
    selfQuestion: {de: 'Wie oft brauchen Sie Hilfe bei der Stomapflege?', en: 'How often do you need help with stoma care?'}
    hint: {de: Künstliche Öffnung an Bauch oder Hals reinigen und versorgen, en: Cleaning and dressing an opening in the abdomen or neck}
    group: nursing
    weights: {perDay: 210, perWeek: 30, perMonth: 7}
    example: {de: Die Platte zweimal wöchentlich wechseln sind 2-mal in der Woche. Das Leeren des Beutels zählt hier nicht., en: Changing the baseplate on two days is twice a week. Emptying the bag does not count here.}
  - number: '5.10'
    kind: frequency
    officialLabel: Regelmäßige Einmalkatheterisierung und Nutzung von Abführmethoden
    title: {de: Einmalkatheter oder Einlauf, en: Intermittent catheter or enema}
    question: {de: 'Wie oft braucht {name} Hilfe mit Einmalkatheter oder Einlauf?', en: 'How often does {name} need help with an intermittent catheter or enema?'}
    selfQuestion: {de: 'Wie oft brauchen Sie Hilfe mit Einmalkatheter oder Einlauf?', en: 'How often do you need help with an intermittent catheter or enema?'}
    hint: {de: Blase oder Darm regelmäßig entleeren, en: Emptying the bladder or bowel regularly}
    group: nursing
    weights: {perDay: 210, perWeek: 30, perMonth: 7}
    example: {de: Ein Einlauf dienstags und samstags sind 2-mal in der Woche., en: An enema on Tuesdays and Saturdays is twice a week.}
  - number: '5.11'
    kind: frequency
    officialLabel: Therapiemaßnahmen in häuslicher Umgebung
    title: {de: Übungen zu Hause, en: Exercises at home}
    question: {de: 'Wie oft braucht {name} Hilfe bei verordneten Übungen?', en: 'How often does {name} need help with prescribed exercises?'}
    selfQuestion: {de: 'Wie oft brauchen Sie Hilfe bei verordneten Übungen?', en: 'How often do you need help with prescribed exercises?'}
    hint: {de: 'Aus Krankengymnastik, Logopädie oder Atemtherapie', en: 'From physiotherapy, speech or breathing therapy'}
    group: nursing
    weights: {perDay: 210, perWeek: 30, perMonth: 7}
    example: {de: Jeden Morgen gemeinsam die Übungen machen ist 1-mal am Tag., en: Doing the exercises together every morning is once a day.}
  - number: '5.12'
    kind: frequency
    officialLabel: Zeit- und technikintensive Maßnahmen in häuslicher Umgebung
    title: {de: Beatmung oder Heimdialyse, en: Ventilation or home dialysis}
    question: {de: 'Wie oft braucht {name} zu Hause Beatmung oder Blutwäsche?', en: 'How often does {name} need ventilation or dialysis at home?'}
    selfQuestion: {de: 'Wie oft brauchen Sie zu Hause Beatmung oder Blutwäsche?', en: 'How often do you need ventilation or dialysis at home?'}
    hint: {de: 'Aufwendige Behandlung, die jemand ständig überwacht', en: Intensive treatment that someone monitors throughout}
    group: appointments
    weights: {perDay: 600, perWeek: 86, perMonth: 20}
    example: {de: Blutwäsche an drei Tagen sind 3-mal in der Woche. Dauernde Beatmung ist 1-mal am Tag., en: Dialysis on three days is 3 times a week. Continuous ventilation is once a day.}
  - number: '5.13'
    kind: frequency
    officialLabel: Arztbesuche
    title: {de: Begleitung zum Arzt, en: Visits to the doctor}
    question: {de: 'Wie oft braucht {name} Begleitung zum Arzt?', en: 'How often does {name} need someone to come along to the doctor?'}
    selfQuestion: {de: 'Wie oft brauchen Sie Begleitung zum Arzt?', en: 'How often do you need someone to come along to the doctor?'}
    hint: {de: Regelmäßige Termine in Hausarzt- oder Facharztpraxis, en: Regular appointments with a GP or specialist}
    group: appointments
    weights: {perDay: null, perWeek: 43, perMonth: 10}
    example: {de: Alle zwei Wochen zur Blutkontrolle sind 2-mal im Monat., en: A blood test every two weeks is twice a month.}
  - number: '5.14'
    kind: frequency
    officialLabel: Besuch anderer medizinischer oder therapeutischer Einrichtungen (bis zu drei Stunden)
    title: {de: Begleitung zur Therapie, en: Visits to therapy}
    question: {de: 'Wie oft braucht {name} Begleitung zur Therapie?', en: 'How often does {name} need someone to come along to therapy?'}
    selfQuestion: {de: 'Wie oft brauchen Sie Begleitung zur Therapie?', en: 'How often do you need someone to come along to therapy?'}
    hint: {de: 'Bis zu drei Stunden, etwa Krankengymnastik', en: 'Up to three hours, such as physiotherapy'}
    group: appointments
    weights: {perDay: null, perWeek: 43, perMonth: 10}
    example: {de: Jeden Mittwoch zur Ergotherapie ist 1-mal in der Woche., en: Occupational therapy every Wednesday is once a week.}
  - number: '5.15'
    kind: frequency
    officialLabel: Zeitlich ausgedehnte Besuche anderer medizinischer oder therapeutischer Einrichtungen (länger als drei Stunden)
    title: {de: Begleitung zu langen Behandlungen, en: Visits for long treatments}
    question: {de: 'Wie oft braucht {name} Begleitung zu langen Behandlungen?', en: 'How often does {name} need someone to come along to long treatments?'}
    selfQuestion: {de: 'Wie oft brauchen Sie Begleitung zu langen Behandlungen?', en: 'How often do you need someone to come along to long treatments?'}
    hint: {de: 'Über drei Stunden, etwa Dialyse oder Chemotherapie', en: 'Over three hours, such as dialysis or chemotherapy'}
    group: appointments
    weights: {perDay: null, perWeek: 86, perMonth: 20}
    example: {de: 'Montags, mittwochs und freitags zur Dialyse sind 3-mal in der Woche.', en: 'Dialysis on Monday, Wednesday and Friday is 3 times a week.'}
  - number: '5.16'
    kind: choice
    officialLabel: Einhaltung einer Diät und anderer krankheits- oder therapiebedingter Verhaltensvorschriften
    title: {de: Diät oder ärztliche Regeln, en: Diet or doctor's rules}
    question: {de: 'Wie gut hält {name} eine Diät oder ärztliche Regeln ein?', en: 'How well does {name} keep to a diet or the doctor''s rules?'}
    selfQuestion: {de: 'Wie gut halten Sie eine Diät oder ärztliche Regeln ein?', en: 'How well do you keep to a diet or the doctor''s rules?'}
    hint: {de: Jemand muss auf Diät oder Trinkmenge achten, en: Someone has to watch a diet or fluid limit}
    options:
      - points: 0
        officialLabel: entfällt oder selbständig
        label: {de: Allein, en: Without help}
        example: {de: 'Es gibt keine Vorschrift, oder sie wird von selbst eingehalten', en: 'There is no rule, or it is followed unprompted'}
      - points: 1
        officialLabel: überwiegend selbständig
        label: {de: Mit etwas Hilfe, en: With some help}
        example: {de: Eine Erinnerung am Tag genügt, en: One reminder a day is enough}
      - points: 2
        officialLabel: überwiegend unselbständig
        label: {de: Mit viel Hilfe, en: With a lot of help}
        example: {de: Jemand muss mehrmals am Tag anleiten, en: Someone has to give guidance several times a day}
      - points: 3
        officialLabel: unselbständig
        label: {de: Gar nicht allein, en: Only with full help}
        example: {de: Jemand muss fast durchgehend aufpassen, en: Someone has to keep watch almost all the time}
