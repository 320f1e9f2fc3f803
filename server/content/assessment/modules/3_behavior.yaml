number: 3
position: 3
officialLabel: Verhaltensweisen und psychische Problemlagen
title: {de: Verhalten und Stimmung, en: Behaviour and mood}
hint: {de: 'Wählen Sie, was mindestens alle zwei Wochen vorkommt und wobei jemand helfen muss.', en: Choose what happens at least every two weeks and needs someone's help.}
checklist:
  question: {de: 'Was davon erlebt oder zeigt {name}?', en: 'Which of these does {name} experience?'}
  selfQuestion: {de: 'Was davon kennen Sie von sich?', en: 'Which of these do you experience?'}
conditions: []
criteria:
  - number: '3.1'
    kind: choice
    officialLabel: Motorisch geprägte Verhaltensauffälligkeiten
    title: {de: Rastloses Umherlaufen, en: Restless wandering}
    question: {de: 'Wie oft braucht {name} wegen Rastlosigkeit Hilfe?', en: 'How often does {name} need help because of restlessness?'}
    selfQuestion: {de: 'Wie oft brauchen Sie wegen Rastlosigkeit Hilfe?', en: 'How often do you need help because of restlessness?'}
    hint: {de: 'Ziellos umhergehen, ständig aufstehen, weglaufen', en: 'Pacing, constantly getting up, wandering off'}
    options:
      - points: 0
        officialLabel: nie oder sehr selten
        label: {de: Nie oder sehr selten, en: Never or very rarely}
        example: {de: Niemand muss zurückholen oder beruhigen, en: Nobody has to fetch back or calm down}
      - points: 1
        officialLabel: selten
        label: {de: 1- bis 3-mal in zwei Wochen, en: 1 to 3 times in two weeks}
        example: {de: Ab und zu muss jemand von der Haustür zurückholen, en: Now and then someone has to lead back from the front door}
      - points: 3
        officialLabel: häufig
        label: {de: Mehrmals in der Woche, en: Several times a week}
        example: {de: An mehreren Nachmittagen muss jemand mitlaufen, en: On several afternoons someone has to walk along}
      - points: 5
        officialLabel: täglich
        label: {de: Täglich, en: Every day}
        example: {de: Jeden Tag muss jemand das Weglaufen verhindern, en: Someone has to prevent wandering off every day}
  - number: '3.2'
    kind: choice
    officialLabel: Nächtliche Unruhe
    title: {de: Unruhe in der Nacht, en: Restless nights}
    question: {de: 'Wie oft braucht {name} nachts wegen Unruhe Hilfe?', en: 'How often does {name} need help because of restless nights?'}
    selfQuestion: {de: 'Wie oft brauchen Sie nachts wegen Unruhe Hilfe?', en: 'How often do you need help because of restless nights?'}
    hint: {de: 'Nachts umherirren, Tag und Nacht verwechseln', en: 'Wandering at night, mixing up day and night'}
    options:
      - points: 0
        officialLabel: nie oder sehr selten
        label: {de: Nie oder sehr selten, en: Never or very rarely}
        example: {de: 'Wachliegen kommt vor, aber niemand muss eingreifen', en: 'Lying awake happens, but nobody has to step in'}
      - points: 1
        officialLabel: selten
        label: {de: 1- bis 3-mal in zwei Wochen, en: 1 to 3 times in two weeks}
        example: {de: In einzelnen Nächten muss jemand zurück ins Bett bringen, en: On the odd night someone has to lead back to bed}
      - points: 3
        officialLabel: häufig
        label: {de: Mehrmals in der Woche, en: Several times a week}
        example: {de: In mehreren Nächten muss jemand aufstehen und beruhigen, en: On several nights someone has to get up and reassure}
      - points: 5
        officialLabel: täglich
        label: {de: Täglich, en: Every day}
        example: {de: 'Keine Nacht vergeht, ohne dass jemand beruhigt', en: No night passes without someone reassuring}
  - number: '3.3'
    kind: choice
    officialLabel: Selbstschädigendes und autoaggressives Verhalten
    title: {de: Sich selbst verletzen, en: Self-injury}
    question: {de: 'Wie oft braucht {name} Schutz vor Selbstverletzung?', en: 'How often does {name} need protecting from self-injury?'}
    selfQuestion: {de: 'Wie oft brauchen Sie Schutz vor Selbstverletzung?', en: 'How often do you need protecting from self-injury?'}
    hint: {de: 'Sich kratzen oder schlagen, Ungenießbares essen', en: 'Scratching or hitting oneself, eating inedible things'}
    options:
      - points: 0
        officialLabel: nie oder sehr selten
        label: {de: Nie oder sehr selten, en: Never or very rarely}
        example: {de: Niemand muss deswegen eingreifen, en: Nobody has to step in because of this}
      - points: 1
        officialLabel: selten
        label: {de: 1- bis 3-mal in zwei Wochen, en: 1 to 3 times in two weeks}
        example: {de: Ab und zu muss jemand das Aufkratzen stoppen, en: Now and then someone has to stop the scratching}
      - points: 3
        officialLabel: häufig
        label: {de: Mehrmals in der Woche, en: Several times a week}
        example: {de: An mehreren Tagen muss jemand Gefährliches wegnehmen, en: On several days someone has to take harmful things away}
      - points: 5
        officialLabel: täglich
        label: {de: Täglich, en: Every day}
        example: {de: Jeden Tag muss jemand Verletzungen verhindern, en: Someone has to prevent injuries every day}
  - number: '3.4'
    kind: choice
    officialLabel: Beschädigen von Gegenständen
    title: {de: Dinge beschädigen, en: Damaging things}
    question: {de: 'Wie oft beschädigt {name} Dinge, wenn niemand eingreift?', en: 'How often would {name} damage things if nobody stepped in?'}
    selfQuestion: {de: 'Wie oft beschädigen Sie Dinge, wenn niemand eingreift?', en: 'How often would you damage things if nobody stepped in?'}
    hint: {de: 'Dinge werfen, zerreißen oder dagegen treten', en: 'Throwing, tearing or kicking things'}
    options:
      - points: 0
        officialLabel: nie oder sehr selten
        label: {de: Nie oder sehr selten, en: Never or very rarely}
        example: {de: Höchstens aus Versehen geht etwas kaputt, en: Things only break by accident}
      - points: 1
        officialLabel: selten
        label: {de: 1- bis 3-mal in zwei Wochen, en: 1 to 3 times in two weeks}
        example: {de: Ab und zu fliegt im Ärger eine Tasse, en: Now and then a cup is thrown in anger}
      - points: 3
        officialLabel: häufig
        label: {de: Mehrmals in der Woche, en: Several times a week}
        example: {de: An mehreren Tagen muss jemand Dinge in Sicherheit bringen, en: On several days someone has to move things to safety}
      - points: 5
        officialLabel: täglich
        label: {de: Täglich, en: Every day}
        example: {de: Jeden Tag wird etwas geworfen oder zerrissen, en: Something is thrown or torn every day}
  - number: '3.5'
    kind: choice
    officialLabel: Physisch aggressives Verhalten gegenüber anderen Personen
    title: {de: Schlagen oder Stoßen, en: Hitting or pushing}
    question: {de: 'Wie oft wird {name} anderen gegenüber handgreiflich?', en: 'How often does {name} lash out at others?'}
    selfQuestion: {de: 'Wie oft werden Sie anderen gegenüber handgreiflich?', en: 'How often do you lash out at others?'}
    hint: {de: 'Andere schlagen, treten, kneifen oder wegstoßen', en: 'Hitting, kicking, pinching or pushing others'}
    options:
      - points: 0
        officialLabel: nie oder sehr selten
        label: {de: Nie oder sehr selten, en: Never or very rarely}
        example: {de: Niemand muss sich schützen, en: Nobody has to protect themselves}
      - points: 1
        officialLabel: selten
        label: {de: 1- bis 3-mal in zwei Wochen, en: 1 to 3 times in two weeks}
        example: {de: Ab und zu gibt es beim Waschen einen Stoß, en: Now and then there is a push during washing}
      - points: 3
        officialLabel: häufig
        label: {de: Mehrmals in der Woche, en: Several times a week}
        example: {de: An mehreren Tagen wird gekniffen oder geschlagen, en: There is pinching or hitting on several days}
      - points: 5
        officialLabel: täglich
        label: {de: Täglich, en: Every day}
        example: {de: Jeden Tag muss jemand Schläge abwehren, en: Someone has to fend off blows every day}
  - number: '3.6'
    kind: choice
    officialLabel: Verbale Aggression
    title: {de: Beschimpfen oder Drohen, en: Insults or threats}
    question: {de: 'Wie oft beschimpft oder bedroht {name} andere?', en: 'How often does {name} insult or threaten others?'}
    selfQuestion: {de: 'Wie oft beschimpfen oder bedrohen Sie andere?', en: 'How often do you insult or threaten others?'}
    hint: {de: 'Andere anschreien, beleidigen oder bedrohen', en: 'Shouting at, insulting or threatening others'}
    options:
      - points: 0
        officialLabel: nie oder sehr selten
        label: {de: Nie oder sehr selten, en: Never or very rarely}
        example: {de: Höchstens ein gewöhnlicher Streit, en: No more than an ordinary argument}
      - points: 1
        officialLabel: selten
        label: {de: 1- bis 3-mal in zwei Wochen, en: 1 to 3 times in two weeks}
        example: {de: Ab und zu muss jemand nach einem Ausbruch schlichten, en: Now and then someone has to calm an outburst}
      - points: 3
        officialLabel: häufig
        label: {de: Mehrmals in der Woche, en: Several times a week}
        example: {de: An mehreren Tagen werden Helfende beschimpft, en: Helpers are insulted on several days}
      - points: 5
        officialLabel: täglich
        label: {de: Täglich, en: Every day}
        example: {de: Jeden Tag muss jemand Beschimpfungen auffangen, en: Someone has to defuse insults every day}
  - number: '3.7'
    kind: choice
    officialLabel: Andere pflegerelevante vokale Auffälligkeiten
    title: {de: Rufen oder Wiederholen, en: Calling out or repeating}
    question: {de: 'Wie oft braucht {name} wegen Rufen oder ständigem Fragen Zuspruch?', en: 'How often does {name} need soothing for calling out or constant questions?'}
    selfQuestion: {de: 'Wie oft brauchen Sie wegen Rufen oder ständigem Fragen Zuspruch?', en: 'How often do you need soothing for calling out or constant questions?'}
    hint: {de: 'Laut rufen, klagen, immer dasselbe fragen', en: 'Calling out, wailing, asking the same thing again and again'}
    options:
      - points: 0
        officialLabel: nie oder sehr selten
        label: {de: Nie oder sehr selten, en: Never or very rarely}
        example: {de: Niemand muss deswegen beruhigen, en: Nobody has to soothe because of this}
      - points: 1
        officialLabel: selten
        label: {de: 1- bis 3-mal in zwei Wochen, en: 1 to 3 times in two weeks}
        example: {de: Ab und zu hört das Rufen erst mit Zuspruch auf, en: Now and then the calling only stops with reassurance}
      - points: 3
        officialLabel: häufig
        label: {de: Mehrmals in der Woche, en: Several times a week}
        example: {de: An mehreren Tagen kommt dieselbe Frage ohne Pause, en: On several days the same question comes without a break}
      - points: 5
        officialLabel: täglich
        label: {de: Täglich, en: Every day}
        example: {de: Jeden Tag muss jemand wegen des Rufens kommen, en: Someone has to come because of the calling every day}
  - number: '3.8'
    kind: choice
    officialLabel: Abwehr pflegerischer und anderer unterstützender Maßnahmen
    title: {de: Hilfe abwehren, en: Resisting care}
    question: {de: 'Wie oft wehrt {name} nötige Hilfe ab?', en: 'How often does {name} resist necessary care?'}
    selfQuestion: {de: 'Wie oft wehren Sie nötige Hilfe ab?', en: 'How often do you resist necessary care?'}
    hint: {de: 'Waschen, Essen oder Tabletten krankheitsbedingt verweigern', en: 'Refusing washing, food or tablets because of the illness'}
    options:
      - points: 0
        officialLabel: nie oder sehr selten
        label: {de: Nie oder sehr selten, en: Never or very rarely}
        example: {de: Hilfe wird angenommen oder bewusst abgelehnt, en: 'Help is accepted, or declined as a considered choice'}
      - points: 1
        officialLabel: selten
        label: {de: 1- bis 3-mal in zwei Wochen, en: 1 to 3 times in two weeks}
        example: {de: Ab und zu geht Duschen erst nach langem Zureden, en: Now and then a shower takes long persuasion}
      - points: 3
        officialLabel: häufig
        label: {de: Mehrmals in der Woche, en: Several times a week}
        example: {de: An mehreren Tagen werden Tabletten ausgespuckt, en: Tablets are spat out on several days}
      - points: 5
        officialLabel: täglich
        label: {de: Täglich, en: Every day}
        example: {de: Jeden Tag gibt es Widerstand bei der Pflege, en: Care is resisted every day}
  - number: '3.9'
    kind: choice
    officialLabel: Wahnvorstellungen
    title: {de: Wahnvorstellungen, en: Delusions}
    question: {de: 'Wie oft braucht {name} wegen Wahnvorstellungen Beistand?', en: 'How often does {name} need support because of delusions?'}
    selfQuestion: {de: 'Wie oft brauchen Sie wegen Wahnvorstellungen Beistand?', en: 'How often do you need support because of delusions?'}
    hint: {de: 'Sich bestohlen oder verfolgt fühlen, Dinge sehen', en: 'Feeling robbed or followed, seeing things'}
    options:
      - points: 0
        officialLabel: nie oder sehr selten
        label: {de: Nie oder sehr selten, en: Never or very rarely}
        example: {de: Niemand muss deswegen beruhigen, en: Nobody has to reassure because of this}
      - points: 1
        officialLabel: selten
        label: {de: 1- bis 3-mal in zwei Wochen, en: 1 to 3 times in two weeks}
        example: {de: Ab und zu gilt der verlegte Geldbeutel als gestohlen, en: Now and then a mislaid purse is believed stolen}
      - points: 3
        officialLabel: häufig
        label: {de: Mehrmals in der Woche, en: Several times a week}
        example: {de: An mehreren Tagen scheinen Fremde in der Wohnung zu sein, en: On several days strangers seem to be in the home}
      - points: 5
        officialLabel: täglich
        label: {de: Täglich, en: Every day}
        example: {de: Jeden Tag muss jemand wegen solcher Eindrücke beruhigen, en: Someone has to calm such fears every day}
  - number: '3.10'
    kind: choice
    officialLabel: Ängste
    title: {de: Starke Ängste, en: Severe anxiety}
    question: {de: 'Wie oft braucht {name} wegen starker Angst Beistand?', en: 'How often does {name} need support because of severe anxiety?'}
    selfQuestion: {de: 'Wie oft brauchen Sie wegen starker Angst Beistand?', en: 'How often do you need support because of severe anxiety?'}
    hint: {de: 'Angst oder Panik, die ohne Beistand nicht vergeht', en: Fear or panic that does not pass without support}
    options:
      - points: 0
        officialLabel: nie oder sehr selten
        label: {de: Nie oder sehr selten, en: Never or very rarely}
        example: {de: Sorgen vergehen ohne Hilfe wieder, en: Worries pass without help}
      - points: 1
        officialLabel: selten
        label: {de: 1- bis 3-mal in zwei Wochen, en: 1 to 3 times in two weeks}
        example: {de: Ab und zu muss jemand bei einer Panikattacke bleiben, en: Now and then someone has to stay through a panic attack}
      - points: 3
        officialLabel: häufig
        label: {de: Mehrmals in der Woche, en: Several times a week}
        example: {de: An mehreren Abenden geht es nicht ohne Beistand, en: Several evenings are impossible without support}
      - points: 5
        officialLabel: täglich
        label: {de: Täglich, en: Every day}
        example: {de: Jeden Tag muss jemand durch die Angst begleiten, en: Someone has to help through the fear every day}
  - number: '3.11'
    kind: choice
    officialLabel: Antriebslosigkeit bei depressiver Stimmungslage
    title: {de: Kein Antrieb, en: Lack of motivation}
    question: {de: 'Wie oft kommt {name} nur mit viel Zureden in Gang?', en: 'How often does {name} only get going with a lot of encouragement?'}
    selfQuestion: {de: 'Wie oft kommen Sie nur mit viel Zureden in Gang?', en: 'How often do you only get going with a lot of encouragement?'}
    hint: {de: 'Niedergeschlagen sein, ohne Zureden nichts beginnen', en: 'Feeling low, starting nothing without encouragement'}
    options:
      - points: 0
        officialLabel: nie oder sehr selten
        label: {de: Nie oder sehr selten, en: Never or very rarely}
        example: {de: Auch an trüben Tagen geht es von selbst los, en: Even on low days things get started unprompted}
      - points: 1
        officialLabel: selten
        label: {de: 1- bis 3-mal in zwei Wochen, en: 1 to 3 times in two weeks}
        example: {de: An einzelnen Tagen klappt das Aufstehen nur mit Zureden, en: On the odd day getting up takes persuasion}
      - points: 3
        officialLabel: häufig
        label: {de: Mehrmals in der Woche, en: Several times a week}
        example: {de: An mehreren Tagen muss jemand lange motivieren, en: On several days someone has to motivate at length}
      - points: 5
        officialLabel: täglich
        label: {de: Täglich, en: Every day}
        example: {de: Ohne Zureden bliebe jeder Tag ein Tag im Bett, en: Without persuasion every day would be spent in bed}
  - number: '3.12'
    kind: choice
    officialLabel: Sozial inadäquate Verhaltensweisen
    title: {de: Distanzloses Verhalten, en: Overstepping boundaries}
    question: {de: 'Wie oft überschreitet {name} die Grenzen anderer?', en: 'How often does {name} overstep other people''s boundaries?'}
    selfQuestion: {de: 'Wie oft überschreiten Sie die Grenzen anderer?', en: 'How often do you overstep other people''s boundaries?'}
    hint: {de: 'Sich vor anderen ausziehen, Fremde anfassen', en: 'Undressing in front of others, touching strangers'}
    options:
      - points: 0
        officialLabel: nie oder sehr selten
        label: {de: Nie oder sehr selten, en: Never or very rarely}
        example: {de: Niemand muss deswegen eingreifen, en: Nobody has to step in because of this}
      - points: 1
        officialLabel: selten
        label: {de: 1- bis 3-mal in zwei Wochen, en: 1 to 3 times in two weeks}
        example: {de: Ab und zu muss jemand bei Besuch eingreifen, en: Now and then someone has to step in with visitors}
      - points: 3
        officialLabel: häufig
        label: {de: Mehrmals in der Woche, en: Several times a week}
        example: {de: An mehreren Tagen kommt es zu unpassenden Berührungen, en: Inappropriate touching happens on several days}
      - points: 5
        officialLabel: täglich
        label: {de: Täglich, en: Every day}
        example: {de: Jeden Tag muss jemand solche Situationen auflösen, en: Someone has to resolve such situations every day}
  - number: '3.13'
    kind: choice
    officialLabel: Sonstige pflegerelevante inadäquate Handlungen
    title: {de: 'Verstecken, Horten, Nesteln', en: 'Hiding, hoarding, fiddling'}
    question: {de: 'Wie oft braucht {name} wegen Verstecken, Horten oder Nesteln Hilfe?', en: 'How often does {name} need help because of hiding, hoarding or fiddling?'}
    selfQuestion: {de: 'Wie oft brauchen Sie wegen Verstecken, Horten oder Nesteln Hilfe?', en: 'How often do you need help because of hiding, hoarding or fiddling?'}
    hint: {de: 'Dinge verstecken, Essen horten, an Kleidung zupfen', en: 'Hiding things, hoarding food, picking at clothes'}
    options:
      - points: 0
        officialLabel: nie oder sehr selten
        label: {de: Nie oder sehr selten, en: Never or very rarely}
        example: {de: Niemand muss suchen oder aufräumen, en: Nobody has to search or clear up}
      - points: 1
        officialLabel: selten
        label: {de: 1- bis 3-mal in zwei Wochen, en: 1 to 3 times in two weeks}
        example: {de: Ab und zu muss jemand versteckte Schlüssel suchen, en: Now and then someone has to look for hidden keys}
      - points: 3
        officialLabel: häufig
        label: {de: Mehrmals in der Woche, en: Several times a week}
        example: {de: An mehreren Tagen liegt Essen im Kleiderschrank, en: Food turns up in the wardrobe on several days}
      - points: 5
        officialLabel: täglich
        label: {de: Täglich, en: Every day}
        example: {de: 'Jeden Tag muss jemand suchen, aufräumen oder ablenken', en: 'Someone has to search, clear up or distract every day'}
