number: 2
position: 6
officialLabel: Kognitive und kommunikative Fähigkeiten
title: {de: Denken und Sprechen, en: Thinking and talking}
hint: {de: 'Erinnern, sich zurechtfinden, entscheiden, Gefahren erkennen, verstehen und sich mitteilen.', en: 'Remembering, finding the way, deciding, spotting danger, understanding and communicating.'}
checklist: null
conditions: []
criteria:
  - number: '2.1'
    kind: choice
    officialLabel: Erkennen von Personen aus dem näheren Umfeld
    title: {de: Menschen erkennen, en: Recognising people}
    question: {de: 'Erkennt {name} vertraute Menschen?', en: 'Does {name} recognise familiar people?'}
    selfQuestion: {de: 'Erkennen Sie vertraute Menschen?', en: 'Do you recognise familiar people?'}
    hint: {de: 'Familie, Nachbarn oder die Pflegekraft.', en: 'Family, neighbours or the care worker.'}
    options:
      - points: 0
        officialLabel: Fähigkeit vorhanden/unbeeinträchtigt
        label: {de: 'Ja, ohne Probleme', en: 'Yes, without trouble'}
        example: {de: Vertraute Gesichter werden sofort erkannt, en: Familiar faces are recognised at once}
      - points: 1
        officialLabel: Fähigkeit größtenteils vorhanden
        label: {de: Meistens, en: Mostly}
        example: {de: Manchmal erst nach einer Weile im Gespräch, en: Sometimes only after talking for a while}
      - points: 2
        officialLabel: Fähigkeit in geringem Maße vorhanden
        label: {de: Nur wenig, en: Only a little}
        example: {de: Nur selten oder nur an guten Tagen, en: 'Only rarely, or only on good days'}
      - points: 3
        officialLabel: Fähigkeit nicht vorhanden
        label: {de: Gar nicht, en: Not at all}
        example: {de: Auch die engste Familie bleibt fremd, en: Even close family seem like strangers}
  - number: '2.2'
    kind: choice
    officialLabel: Örtliche Orientierung
    title: {de: Sich zurechtfinden, en: Finding the way}
    question: {de: 'Findet {name} sich an vertrauten Orten zurecht?', en: 'Can {name} find the way in familiar places?'}
    selfQuestion: {de: 'Finden Sie sich an vertrauten Orten zurecht?', en: 'Can you find your way in familiar places?'}
    hint: {de: In der Wohnung und in der Nachbarschaft., en: At home and in the neighbourhood.}
    options:
      - points: 0
        officialLabel: Fähigkeit vorhanden/unbeeinträchtigt
        label: {de: 'Ja, ohne Probleme', en: 'Yes, without trouble'}
        example: {de: Der Weg zum Bäcker und zurück ist klar, en: The way to the bakery and back is clear}
      - points: 1
        officialLabel: Fähigkeit größtenteils vorhanden
        label: {de: Meistens, en: Mostly}
        example: {de: 'Zu Hause ja, draußen ist der Heimweg manchmal unklar', en: 'At home yes, but the way back is sometimes unclear'}
      - points: 2
        officialLabel: Fähigkeit in geringem Maße vorhanden
        label: {de: Nur wenig, en: Only a little}
        example: {de: Auch zu Hause beginnt oft die Suche nach dem Bad, en: Even at home the bathroom is often hard to find}
      - points: 3
        officialLabel: Fähigkeit nicht vorhanden
        label: {de: Gar nicht, en: Not at all}
        example: {de: In der eigenen Wohnung muss immer jemand den Weg zeigen, en: 'Someone always has to show the way, even at home'}
  - number: '2.3'
    kind: choice
    officialLabel: Zeitliche Orientierung
    title: {de: Zeitgefühl, en: Sense of time}
    question: {de: 'Weiß {name}, welche Tages- und Jahreszeit gerade ist?', en: 'Does {name} know the time of day and the season?'}
    selfQuestion: {de: 'Wissen Sie, welche Tages- und Jahreszeit gerade ist?', en: 'Do you know the time of day and the season?'}
    hint: {de: Ein Blick auf Uhr oder Kalender ist erlaubt., en: Looking at a clock or calendar is fine.}
    options:
      - points: 0
        officialLabel: Fähigkeit vorhanden/unbeeinträchtigt
        label: {de: 'Ja, ohne Probleme', en: 'Yes, without trouble'}
        example: {de: 'Tageszeit, Wochentag und Jahreszeit sind klar', en: 'Time of day, weekday and season are clear'}
      - points: 1
        officialLabel: Fähigkeit größtenteils vorhanden
        label: {de: Meistens, en: Mostly}
        example: {de: Ohne Uhr geraten Vormittag und Nachmittag mal durcheinander, en: 'Without a clock, morning and afternoon get mixed up at times'}
      - points: 2
        officialLabel: Fähigkeit in geringem Maße vorhanden
        label: {de: Nur wenig, en: Only a little}
        example: {de: 'Auch mit Uhr ist meist unklar, wann Mittag ist', en: Even with a clock it is mostly unclear when lunchtime is}
      - points: 3
        officialLabel: Fähigkeit nicht vorhanden
        label: {de: Gar nicht, en: Not at all}
        example: {de: Tag und Nacht werden nicht mehr unterschieden, en: Day and night are no longer told apart}
  - number: '2.4'
    kind: choice
    officialLabel: Erinnern an wesentliche Ereignisse oder Beobachtungen
    title: {de: Sich erinnern, en: Remembering}
    question: {de: 'Erinnert {name} sich an wichtige Ereignisse?', en: 'Does {name} remember important events?'}
    selfQuestion: {de: 'Erinnern Sie sich an wichtige Ereignisse?', en: 'Do you remember important events?'}
    hint: {de: Von heute Morgen und aus dem eigenen Leben., en: From this morning and from earlier in life.}
    options:
      - points: 0
        officialLabel: Fähigkeit vorhanden/unbeeinträchtigt
        label: {de: 'Ja, ohne Probleme', en: 'Yes, without trouble'}
        example: {de: Das Frühstück und der Besuch von gestern sind präsent, en: Breakfast and yesterday's visit are remembered}
      - points: 1
        officialLabel: Fähigkeit größtenteils vorhanden
        label: {de: Meistens, en: Mostly}
        example: {de: 'Neues braucht längeres Nachdenken, Früheres sitzt', en: Recent things take some thought; the past is clear}
      - points: 2
        officialLabel: Fähigkeit in geringem Maße vorhanden
        label: {de: Nur wenig, en: Only a little}
        example: {de: 'Neues ist meist weg, nur Wichtiges von früher bleibt', en: Recent things are mostly gone; only key memories remain}
      - points: 3
        officialLabel: Fähigkeit nicht vorhanden
        label: {de: Gar nicht, en: Not at all}
        example: {de: Auch Hochzeit oder Beruf sind vergessen, en: Even a wedding or a career is forgotten}
  - number: '2.5'
    kind: choice
    officialLabel: Steuern von mehrschrittigen Alltagshandlungen
    title: {de: Abläufe schaffen, en: Following routines}
    question: {de: 'Weiß {name} bei Alltagsdingen, was als Nächstes kommt?', en: 'Does {name} know which step comes next in everyday tasks?'}
    selfQuestion: {de: 'Wissen Sie bei Alltagsdingen, was als Nächstes kommt?', en: 'Do you know which step comes next in everyday tasks?'}
    hint: {de: 'Es geht um den Ablauf im Kopf, nicht um die Kraft.', en: 'This is about knowing the steps, not about strength.'}
    options:
      - points: 0
        officialLabel: Fähigkeit vorhanden/unbeeinträchtigt
        label: {de: 'Ja, ohne Probleme', en: 'Yes, without trouble'}
        example: {de: Kaffee kochen klappt in der richtigen Reihenfolge, en: Making coffee happens in the right order}
      - points: 1
        officialLabel: Fähigkeit größtenteils vorhanden
        label: {de: Meistens, en: Mostly}
        example: {de: Nach einem kleinen Hinweis geht es weiter, en: A small reminder is enough to carry on}
      - points: 2
        officialLabel: Fähigkeit in geringem Maße vorhanden
        label: {de: Nur wenig, en: Only a little}
        example: {de: 'Schritte fehlen oft, etwa das Wasser in der Maschine', en: 'Steps are often missed, such as water in the machine'}
      - points: 3
        officialLabel: Fähigkeit nicht vorhanden
        label: {de: Gar nicht, en: Not at all}
        example: {de: Abläufe beginnen gar nicht oder brechen sofort ab, en: 'Tasks never start, or stop straight away'}
  - number: '2.6'
    kind: choice
    officialLabel: Treffen von Entscheidungen im Alltag
    title: {de: Entscheiden, en: Making decisions}
    question: {de: 'Trifft {name} im Alltag passende Entscheidungen?', en: 'Does {name} make sensible everyday decisions?'}
    selfQuestion: {de: 'Treffen Sie im Alltag passende Entscheidungen?', en: 'Do you make sensible everyday decisions?'}
    hint: {de: 'Etwa, was man bei diesem Wetter anzieht.', en: Such as what to wear in this weather.}
    options:
      - points: 0
        officialLabel: Fähigkeit vorhanden/unbeeinträchtigt
        label: {de: 'Ja, ohne Probleme', en: 'Yes, without trouble'}
        example: {de: Auch wenn ein Fremder an der Tür klingelt, en: Even when a stranger rings the doorbell}
      - points: 1
        officialLabel: Fähigkeit größtenteils vorhanden
        label: {de: Meistens, en: Mostly}
        example: {de: 'Im Gewohnten ja, in neuen Situationen nicht', en: 'In familiar situations yes, in new ones no'}
      - points: 2
        officialLabel: Fähigkeit in geringem Maße vorhanden
        label: {de: Nur wenig, en: Only a little}
        example: {de: 'Oft unpassend, etwa im Winter ohne Jacke hinaus', en: 'Often unsuitable, such as going out in winter without a coat'}
      - points: 3
        officialLabel: Fähigkeit nicht vorhanden
        label: {de: Gar nicht, en: Not at all}
        example: {de: Auch mit Hilfe kommt keine Entscheidung zustande, en: 'No decision is reached, even with help'}
  - number: '2.7'
    kind: choice
    officialLabel: Verstehen von Sachverhalten und Informationen
    title: {de: Informationen verstehen, en: Understanding information}
    question: {de: 'Versteht {name}, worum es gerade geht?', en: 'Does {name} understand what is going on?'}
    selfQuestion: {de: 'Verstehen Sie, worum es gerade geht?', en: 'Do you understand what is going on?'}
    hint: {de: Zum Beispiel in den Nachrichten oder beim Arzt., en: For example in the news or at the doctor's.}
    options:
      - points: 0
        officialLabel: Fähigkeit vorhanden/unbeeinträchtigt
        label: {de: 'Ja, ohne Probleme', en: 'Yes, without trouble'}
        example: {de: Zeitung und Erklärungen sind kein Problem, en: The newspaper and explanations are no problem}
      - points: 1
        officialLabel: Fähigkeit größtenteils vorhanden
        label: {de: Meistens, en: Mostly}
        example: {de: 'Einfaches ja, ein Brief vom Amt ist zu viel', en: 'Simple things yes, but an official letter is too much'}
      - points: 2
        officialLabel: Fähigkeit in geringem Maße vorhanden
        label: {de: Nur wenig, en: Only a little}
        example: {de: Auch Einfaches muss jemand mehrmals erklären, en: Even simple things need explaining several times}
      - points: 3
        officialLabel: Fähigkeit nicht vorhanden
        label: {de: Gar nicht, en: Not at all}
        example: {de: Erklärungen kommen nicht erkennbar an, en: Explanations do not seem to get through}
  - number: '2.8'
    kind: choice
    officialLabel: Erkennen von Risiken und Gefahren
    title: {de: Gefahren erkennen, en: Recognising danger}
    question: {de: 'Erkennt {name} Gefahren im Alltag?', en: 'Does {name} recognise everyday dangers?'}
    selfQuestion: {de: 'Erkennen Sie Gefahren im Alltag?', en: 'Do you recognise everyday dangers?'}
    hint: {de: 'Herd, Stolperfallen, Glatteis oder Verkehr.', en: 'The stove, trip hazards, ice or traffic.'}
    options:
      - points: 0
        officialLabel: Fähigkeit vorhanden/unbeeinträchtigt
        label: {de: 'Ja, ohne Probleme', en: 'Yes, without trouble'}
        example: {de: Heiße Platten und glatte Wege werden bemerkt, en: Hot plates and slippery paths are noticed}
      - points: 1
        officialLabel: Fähigkeit größtenteils vorhanden
        label: {de: Meistens, en: Mostly}
        example: {de: 'Zu Hause ja, im Straßenverkehr nicht immer', en: 'At home yes, but not always in traffic'}
      - points: 2
        officialLabel: Fähigkeit in geringem Maße vorhanden
        label: {de: Nur wenig, en: Only a little}
        example: {de: Auch zu Hause wird der heiße Herd oft übersehen, en: Even at home the hot stove often goes unnoticed}
      - points: 3
        officialLabel: Fähigkeit nicht vorhanden
        label: {de: Gar nicht, en: Not at all}
        example: {de: Jemand muss vor jeder Gefahr schützen, en: Someone has to guard against every danger}
  - number: '2.9'
    kind: choice
    officialLabel: Mitteilen von elementaren Bedürfnissen
    title: {de: Bedürfnisse mitteilen, en: Expressing needs}
    question: {de: 'Kann {name} Hunger, Durst oder Schmerzen mitteilen?', en: 'Can {name} let others know about hunger, thirst or pain?'}
    selfQuestion: {de: 'Können Sie Hunger, Durst oder Schmerzen mitteilen?', en: 'Can you let others know about hunger, thirst or pain?'}
    hint: {de: 'Mit Worten, Gesten oder einem Hilfsmittel.', en: 'With words, gestures or an aid.'}
    options:
      - points: 0
        officialLabel: Fähigkeit vorhanden/unbeeinträchtigt
        label: {de: 'Ja, ohne Probleme', en: 'Yes, without trouble'}
        example: {de: Durst oder Frieren wird von selbst gesagt oder gezeigt, en: Thirst or feeling cold is said or shown unprompted}
      - points: 1
        officialLabel: Fähigkeit größtenteils vorhanden
        label: {de: Meistens, en: Mostly}
        example: {de: 'Oft erst, wenn jemand nachfragt', en: Often only when someone asks}
      - points: 2
        officialLabel: Fähigkeit in geringem Maße vorhanden
        label: {de: Nur wenig, en: Only a little}
        example: {de: Andere müssen es aus Miene oder Unruhe erraten, en: Others have to guess from expressions or restlessness}
      - points: 3
        officialLabel: Fähigkeit nicht vorhanden
        label: {de: Gar nicht, en: Not at all}
        example: {de: 'Es gibt keine erkennbaren Zeichen, auch kein Ja oder Nein', en: 'There are no clear signs, not even yes or no'}
  - number: '2.10'
    kind: choice
    officialLabel: Verstehen von Aufforderungen
    title: {de: Bitten verstehen, en: Understanding requests}
    question: {de: 'Versteht {name} einfache Bitten?', en: 'Does {name} understand simple requests?'}
    selfQuestion: {de: 'Verstehen Sie einfache Bitten?', en: 'Do you understand simple requests?'}
    hint: {de: Auch schlechtes Hören zählt hier., en: Poor hearing counts here too.}
    options:
      - points: 0
        officialLabel: Fähigkeit vorhanden/unbeeinträchtigt
        label: {de: 'Ja, ohne Probleme', en: 'Yes, without trouble'}
        example: {de: „Bitte zum Essen kommen“ wird gleich verstanden, en: '"Please come and eat" is understood at once'}
      - points: 1
        officialLabel: Fähigkeit größtenteils vorhanden
        label: {de: Meistens, en: Mostly}
        example: {de: Ungewohntes muss jemand wiederholen oder lauter sagen, en: Unfamiliar requests need repeating or saying louder}
      - points: 2
        officialLabel: Fähigkeit in geringem Maße vorhanden
        label: {de: Nur wenig, en: Only a little}
        example: {de: Meist nur mit Wiederholen und Vormachen, en: Mostly only when repeated and demonstrated}
      - points: 3
        officialLabel: Fähigkeit nicht vorhanden
        label: {de: Gar nicht, en: Not at all}
        example: {de: Auch Vormachen hilft nicht, en: Even demonstrating does not help}
  - number: '2.11'
    kind: choice
    officialLabel: Beteiligen an einem Gespräch
    title: {de: Gespräche führen, en: Joining a conversation}
    question: {de: 'Kann {name} sich an einem Gespräch beteiligen?', en: 'Can {name} take part in a conversation?'}
    selfQuestion: {de: 'Können Sie sich an einem Gespräch beteiligen?', en: 'Can you take part in a conversation?'}
    hint: {de: 'Zuhören, passend antworten, selbst etwas erzählen.', en: 'Listening, giving fitting answers and adding something.'}
    options:
      - points: 0
        officialLabel: Fähigkeit vorhanden/unbeeinträchtigt
        label: {de: 'Ja, ohne Probleme', en: 'Yes, without trouble'}
        example: {de: Auch in der Runde am Kaffeetisch, en: Even in a group around the table}
      - points: 1
        officialLabel: Fähigkeit größtenteils vorhanden
        label: {de: Meistens, en: Mostly}
        example: {de: 'Zu zweit ja, in der Gruppe reißt der Faden', en: 'One to one yes, but a group is hard to follow'}
      - points: 2
        officialLabel: Fähigkeit in geringem Maße vorhanden
        label: {de: Nur wenig, en: Only a little}
        example: {de: Auch zu zweit kommt kaum mehr als Ja oder Nein, en: Even one to one there is little more than yes or no}
      - points: 3
        officialLabel: Fähigkeit nicht vorhanden
        label: {de: Gar nicht, en: Not at all}
        example: {de: Ein Gespräch kommt nicht mehr zustande, en: A conversation is no longer possible}
