number: 4
position: 4
officialLabel: Selbstversorgung
title: {de: Selbstversorgung, en: Self-care}
hint: {de: 'Waschen, Duschen, Anziehen, Essen, Trinken, Toilette, Inkontinenz und Sonde.', en: 'Washing, showering, dressing, eating, drinking, the toilet, incontinence and tube feeding.'}
checklist: null
conditions:
  - code: urinary_incontinence
    officialLabel: Überwiegende oder vollständige Harninkontinenz oder künstliche Harnableitung
    question: {de: 'Verliert {name} meistens ungewollt Urin?', en: 'Does {name} usually have no bladder control?'}
    selfQuestion: {de: 'Verlieren Sie meistens ungewollt Urin?', en: 'Do you usually have no bladder control?'}
    hint: {de: Auch ein Dauerkatheter oder Urostoma zählt als Ja., en: A permanent catheter or urostomy also counts as yes.}
    yesExample: {de: 'Mehrmals täglich oder immer, oder es gibt einen Katheter', en: 'Several times a day or always, or there is a catheter'}
    noExample: {de: 'Gar nicht, nur gelegentlich oder nur Tröpfchen', en: 'Not at all, only occasionally, or only drops'}
    triggerCriteria: []
  - code: fecal_incontinence
    officialLabel: Überwiegende oder vollständige Stuhlinkontinenz oder künstliche Stuhlableitung
    question: {de: 'Verliert {name} meistens ungewollt Stuhl?', en: 'Does {name} usually have no bowel control?'}
    selfQuestion: {de: 'Verlieren Sie meistens ungewollt Stuhl?', en: 'Do you usually have no bowel control?'}
    hint: {de: Auch ein künstlicher Darmausgang zählt als Ja., en: A stoma also counts as yes.}
    yesExample: {de: 'Meistens oder immer, oder es gibt ein Stoma', en: 'Mostly or always, or there is a stoma'}
    noExample: {de: Gar nicht oder nur gelegentlich, en: 'Not at all, or only occasionally'}
    triggerCriteria: []
criteria:
  - number: '4.1'
    kind: choice
    officialLabel: Waschen des vorderen Oberkörpers
    title: {de: Oberkörper waschen, en: Washing the upper body}
    question: {de: 'Wie gut kann {name} den Oberkörper waschen?', en: 'How does {name} manage washing the upper body?'}
    selfQuestion: {de: 'Wie gut können Sie den Oberkörper waschen?', en: 'How do you manage washing your upper body?'}
    hint: {de: 'Gesicht, Hände, Arme, Achseln und Brust.', en: 'Face, hands, arms, armpits and chest.'}
    options:
      - points: 0
        officialLabel: selbständig
        label: {de: Allein, en: Without help}
        example: {de: Auch im Sitzen am Waschbecken, en: Even sitting at the basin}
      - points: 1
        officialLabel: überwiegend selbständig
        label: {de: Mit etwas Hilfe, en: With some help}
        example: {de: Jemand legt alles bereit oder wäscht die Achseln, en: Someone lays things out or washes the armpits}
      - points: 2
        officialLabel: überwiegend unselbständig
        label: {de: Mit viel Hilfe, en: With a lot of help}
        example: {de: Nur Hände und Gesicht gehen allein, en: Only hands and face work without help}
      - points: 3
        officialLabel: unselbständig
        label: {de: Gar nicht allein, en: Only with full help}
        example: {de: Jemand wäscht auch Gesicht und Hände, en: Someone washes the face and hands too}
  - number: '4.2'
    kind: choice
    officialLabel: Körperpflege im Bereich des Kopfes (Kämmen, Zahnpflege/Prothesenreinigung, Rasieren)
    title: {de: Kämmen und Zähne putzen, en: Hair and teeth}
    question: {de: 'Wie kommt {name} beim Kämmen und Zähneputzen zurecht?', en: 'How does {name} manage combing hair and brushing teeth?'}
    selfQuestion: {de: 'Wie kommen Sie beim Kämmen und Zähneputzen zurecht?', en: 'How do you manage combing your hair and brushing your teeth?'}
    hint: {de: Auch Rasieren und das Reinigen der Prothese., en: This includes shaving and cleaning dentures.}
    options:
      - points: 0
        officialLabel: selbständig
        label: {de: Allein, en: Without help}
        example: {de: Auch mit elektrischer Zahnbürste, en: Even with an electric toothbrush}
      - points: 1
        officialLabel: überwiegend selbständig
        label: {de: Mit etwas Hilfe, en: With some help}
        example: {de: Jemand öffnet die Tube oder kämmt den Hinterkopf, en: Someone opens the tube or combs the back of the head}
      - points: 2
        officialLabel: überwiegend unselbständig
        label: {de: Mit viel Hilfe, en: With a lot of help}
        example: {de: 'Der Anfang klappt, den Rest übernimmt jemand', en: 'The start works, then someone does the rest'}
      - points: 3
        officialLabel: unselbständig
        label: {de: Gar nicht allein, en: Only with full help}
        example: {de: 'Jemand kämmt, putzt und rasiert vollständig', en: 'Someone does all the combing, brushing and shaving'}
  - number: '4.3'
    kind: choice
    officialLabel: Waschen des Intimbereichs
    title: {de: Intimbereich waschen, en: Intimate washing}
    question: {de: 'Wie kommt {name} beim Waschen des Intimbereichs zurecht?', en: 'How does {name} manage intimate washing?'}
    selfQuestion: {de: 'Wie kommen Sie beim Waschen des Intimbereichs zurecht?', en: 'How do you manage intimate washing?'}
    hint: {de: Das Abtrocknen gehört dazu., en: Drying is part of it.}
    options:
      - points: 0
        officialLabel: selbständig
        label: {de: Allein, en: Without help}
        example: {de: Auch langsam oder mit Haltegriff, en: Even slowly or holding a rail}
      - points: 1
        officialLabel: überwiegend selbständig
        label: {de: Mit etwas Hilfe, en: With some help}
        example: {de: Jemand reicht den Waschlappen oder erinnert daran, en: Someone passes the flannel or gives a reminder}
      - points: 2
        officialLabel: überwiegend unselbständig
        label: {de: Mit viel Hilfe, en: With a lot of help}
        example: {de: 'Vorn geht es allein, hinten wäscht jemand', en: The front works; someone washes the back}
      - points: 3
        officialLabel: unselbständig
        label: {de: Gar nicht allein, en: Only with full help}
        example: {de: Jemand übernimmt die ganze Intimpflege, en: Someone does all the intimate care}
  - number: '4.4'
    kind: choice
    officialLabel: Duschen und Baden einschließlich Waschen der Haare
    title: {de: Duschen und Baden, en: Showering and bathing}
    question: {de: 'Wie kommt {name} beim Duschen zurecht?', en: 'How does {name} manage showering?'}
    selfQuestion: {de: 'Wie kommen Sie beim Duschen zurecht?', en: 'How do you manage showering?'}
    hint: {de: Denken Sie an einen ganz normalen Tag., en: Think of an ordinary day.}
    options:
      - points: 0
        officialLabel: selbständig
        label: {de: Allein, en: Without help}
        example: {de: Auch langsam oder mit Duschhocker, en: Even slowly or with a shower stool}
      - points: 1
        officialLabel: überwiegend selbständig
        label: {de: Mit etwas Hilfe, en: With some help}
        example: {de: Jemand hilft beim Einsteigen oder beim Haarewaschen, en: Someone helps with getting in or washing hair}
      - points: 2
        officialLabel: überwiegend unselbständig
        label: {de: Mit viel Hilfe, en: With a lot of help}
        example: {de: Nur Gesicht und Oberkörper gehen allein, en: Only face and upper body work without help}
      - points: 3
        officialLabel: unselbständig
        label: {de: Gar nicht allein, en: Only with full help}
        example: {de: Jemand übernimmt fast alles, en: Someone does almost everything}
  - number: '4.5'
    kind: choice
    officialLabel: An- und Auskleiden des Oberkörpers
    title: {de: Oberkörper ankleiden, en: Dressing the upper body}
    question: {de: 'Wie kommt {name} in Hemd oder Pullover?', en: 'How does {name} get into a shirt or jumper?'}
    selfQuestion: {de: 'Wie kommen Sie in Hemd oder Pullover?', en: 'How do you get into a shirt or jumper?'}
    hint: {de: 'An- und Ausziehen, wenn die Kleidung bereitliegt.', en: Putting on and taking off clothes that are laid out.}
    options:
      - points: 0
        officialLabel: selbständig
        label: {de: Allein, en: Without help}
        example: {de: Auch langsam oder mit Knöpfhilfe, en: Even slowly or with a button hook}
      - points: 1
        officialLabel: überwiegend selbständig
        label: {de: Mit etwas Hilfe, en: With some help}
        example: {de: Jemand schließt Knöpfe oder hält die Jacke, en: Someone does up buttons or holds the jacket}
      - points: 2
        officialLabel: überwiegend unselbständig
        label: {de: Mit viel Hilfe, en: With a lot of help}
        example: {de: Nur die Arme gehen allein in den hingehaltenen Ärmel, en: Only the arms go into a sleeve that is held out}
      - points: 3
        officialLabel: unselbständig
        label: {de: Gar nicht allein, en: Only with full help}
        example: {de: Jemand führt auch die Arme in die Ärmel, en: Someone also guides the arms into the sleeves}
  - number: '4.6'
    kind: choice
    officialLabel: An- und Auskleiden des Unterkörpers
    title: {de: Unterkörper ankleiden, en: Dressing the lower body}
    question: {de: 'Wie kommt {name} in Hose, Strümpfe und Schuhe?', en: 'How does {name} get into trousers, socks and shoes?'}
    selfQuestion: {de: 'Wie kommen Sie in Hose, Strümpfe und Schuhe?', en: 'How do you get into trousers, socks and shoes?'}
    hint: {de: Kompressionsstrümpfe zählen bei den Behandlungen., en: Compression stockings count under treatments.}
    options:
      - points: 0
        officialLabel: selbständig
        label: {de: Allein, en: Without help}
        example: {de: Auch mit Schuhlöffel oder Strumpfanzieher, en: Even with a shoehorn or sock aid}
      - points: 1
        officialLabel: überwiegend selbständig
        label: {de: Mit etwas Hilfe, en: With some help}
        example: {de: Jemand hilft bei Socken oder Schnürsenkeln, en: Someone helps with socks or laces}
      - points: 2
        officialLabel: überwiegend unselbständig
        label: {de: Mit viel Hilfe, en: With a lot of help}
        example: {de: Nur das letzte Hochziehen der Hose geht allein, en: Only the last pull on the trousers works without help}
      - points: 3
        officialLabel: unselbständig
        label: {de: Gar nicht allein, en: Only with full help}
        example: {de: Jemand zieht alles an und aus, en: Someone puts on and takes off everything}
  - number: '4.7'
    kind: choice
    officialLabel: Mundgerechtes Zubereiten der Nahrung und Eingießen von Getränken
    title: {de: Essen zerkleinern, en: Cutting up food}
    question: {de: 'Wie kommt {name} beim Kleinschneiden und Eingießen zurecht?', en: 'How does {name} manage cutting up food and pouring drinks?'}
    selfQuestion: {de: 'Wie kommen Sie beim Kleinschneiden und Eingießen zurecht?', en: 'How do you manage cutting up food and pouring drinks?'}
    hint: {de: Kochen und Einkaufen zählen hier nicht., en: Cooking and shopping do not count here.}
    options:
      - points: 0
        officialLabel: selbständig
        label: {de: Allein, en: Without help}
        example: {de: Auch mit Spezialbesteck oder Flaschenöffner, en: Even with special cutlery or a bottle opener}
      - points: 1
        officialLabel: überwiegend selbständig
        label: {de: Mit etwas Hilfe, en: With some help}
        example: {de: Jemand öffnet Flaschen oder schneidet Fleisch, en: Someone opens bottles or cuts meat}
      - points: 2
        officialLabel: überwiegend unselbständig
        label: {de: Mit viel Hilfe, en: With a lot of help}
        example: {de: 'Die Stücke bleiben zu groß, beim Eingießen geht viel daneben', en: Pieces stay too big and a lot is spilled}
      - points: 3
        officialLabel: unselbständig
        label: {de: Gar nicht allein, en: Only with full help}
        example: {de: Jemand schneidet alles und gießt immer ein, en: Someone cuts everything and always pours}
  - number: '4.8'
    kind: choice
    officialLabel: Essen
    title: {de: Essen, en: Eating}
    question: {de: 'Wie kommt {name} beim Essen zurecht?', en: 'How does {name} manage eating?'}
    selfQuestion: {de: 'Wie kommen Sie beim Essen zurecht?', en: 'How do you manage eating?'}
    hint: {de: Wenn das Essen mundgerecht auf dem Tisch steht., en: Once the food is cut up and on the table.}
    options:
      - points: 0
        officialLabel: selbständig
        label: {de: Allein, en: Without help}
        example: {de: Auch langsam oder nur mit dem Löffel, en: Even slowly or only with a spoon}
      - points: 3
        officialLabel: überwiegend selbständig
        label: {de: Mit etwas Hilfe, en: With some help}
        example: {de: Jemand erinnert ans Weiteressen oder gibt den Löffel in die Hand, en: Someone prompts to keep eating or hands over the spoon}
      - points: 6
        officialLabel: überwiegend unselbständig
        label: {de: Mit viel Hilfe, en: With a lot of help}
        example: {de: Jemand reicht das meiste an oder muss ständig dabei sein, en: Someone feeds most of it or has to stay throughout}
      - points: 9
        officialLabel: unselbständig
        label: {de: Gar nicht allein, en: Only with full help}
        example: {de: Jemand reicht jeden Bissen an, en: Someone feeds every bite}
  - number: '4.9'
    kind: choice
    officialLabel: Trinken
    title: {de: Trinken, en: Drinking}
    question: {de: 'Wie kommt {name} beim Trinken zurecht?', en: 'How does {name} manage drinking?'}
    selfQuestion: {de: 'Wie kommen Sie beim Trinken zurecht?', en: 'How do you manage drinking?'}
    hint: {de: Wenn das Getränk schon eingegossen ist., en: Once the drink has been poured.}
    options:
      - points: 0
        officialLabel: selbständig
        label: {de: Allein, en: Without help}
        example: {de: Auch mit Strohhalm oder Schnabelbecher, en: Even with a straw or a spouted cup}
      - points: 2
        officialLabel: überwiegend selbständig
        label: {de: Mit etwas Hilfe, en: With some help}
        example: {de: Jemand stellt das Glas in Reichweite oder erinnert daran, en: Someone puts the glass within reach or gives reminders}
      - points: 4
        officialLabel: überwiegend unselbständig
        label: {de: Mit viel Hilfe, en: With a lot of help}
        example: {de: Jemand gibt das Glas in die Hand und ermuntert zu fast jedem Schluck, en: Someone hands over the glass and prompts almost every sip}
      - points: 6
        officialLabel: unselbständig
        label: {de: Gar nicht allein, en: Only with full help}
        example: {de: Jemand führt den Becher zum Mund, en: Someone lifts the cup to the mouth}
  - number: '4.10'
    kind: choice
    officialLabel: Benutzen einer Toilette oder eines Toilettenstuhls
    title: {de: Toilette benutzen, en: Using the toilet}
    question: {de: 'Wie kommt {name} auf der Toilette zurecht?', en: 'How does {name} manage on the toilet?'}
    selfQuestion: {de: 'Wie kommen Sie auf der Toilette zurecht?', en: 'How do you manage on the toilet?'}
    hint: {de: 'Hinsetzen, Aufstehen, Säubern und Kleidung richten.', en: 'Sitting down, getting up, wiping and adjusting clothes.'}
    options:
      - points: 0
        officialLabel: selbständig
        label: {de: Allein, en: Without help}
        example: {de: Auch mit Sitzerhöhung oder Haltegriff, en: Even with a raised seat or a rail}
      - points: 2
        officialLabel: überwiegend selbständig
        label: {de: Mit etwas Hilfe, en: With some help}
        example: {de: Jemand hilft beim Aufstehen oder leert den Toilettenstuhl, en: Someone helps with getting up or empties the commode}
      - points: 4
        officialLabel: überwiegend unselbständig
        label: {de: Mit viel Hilfe, en: With a lot of help}
        example: {de: 'Nur ein Schritt geht allein, etwa das Abwischen', en: 'Only one step works without help, such as wiping'}
      - points: 6
        officialLabel: unselbständig
        label: {de: Gar nicht allein, en: Only with full help}
        example: {de: Jemand übernimmt jeden Schritt, en: Someone does every step}
  - number: '4.11'
    kind: choice
    officialLabel: Bewältigen der Folgen einer Harninkontinenz und Umgang mit Dauerkatheter und Urostoma
    title: {de: Blasenschwäche, en: Bladder incontinence}
    question: {de: 'Wie kommt {name} mit Einlagen oder Katheter zurecht?', en: 'How does {name} manage pads or a catheter?'}
    selfQuestion: {de: 'Wie kommen Sie mit Einlagen oder Katheter zurecht?', en: 'How do you manage pads or a catheter?'}
    hint: {de: 'Wechseln, Leeren und Entsorgen.', en: 'Changing, emptying and disposal.'}
    condition: urinary_incontinence
    options:
      - points: 0
        officialLabel: selbständig
        label: {de: Allein, en: Without help}
        example: {de: Wechseln und Entsorgen klappen ohne Hilfe, en: Changing and disposal work without help}
      - points: 1
        officialLabel: überwiegend selbständig
        label: {de: Mit etwas Hilfe, en: With some help}
        example: {de: Jemand reicht die Einlage oder erinnert ans Wechseln, en: Someone passes the pad or gives a reminder to change}
      - points: 2
        officialLabel: überwiegend unselbständig
        label: {de: Mit viel Hilfe, en: With a lot of help}
        example: {de: Nur das Entfernen der Einlage geht allein, en: Only removing the pad works without help}
      - points: 3
        officialLabel: unselbständig
        label: {de: Gar nicht allein, en: Only with full help}
        example: {de: Jemand wechselt Einlagen oder leert den Beutel vollständig, en: Someone does all the changing or empties the bag}
  - number: '4.12'
    kind: choice
    officialLabel: Bewältigen der Folgen einer Stuhlinkontinenz und Umgang mit Stoma
    title: {de: Darmschwäche, en: Bowel incontinence}
    question: {de: 'Wie kommt {name} mit Vorlagen oder Stomabeutel zurecht?', en: 'How does {name} manage pads or a stoma bag?'}
    selfQuestion: {de: 'Wie kommen Sie mit Vorlagen oder Stomabeutel zurecht?', en: 'How do you manage pads or a stoma bag?'}
    hint: {de: 'Säubern, Wechseln und Entsorgen.', en: 'Cleaning, changing and disposal.'}
    condition: fecal_incontinence
    options:
      - points: 0
        officialLabel: selbständig
        label: {de: Allein, en: Without help}
        example: {de: Säubern und Wechseln klappen ohne Hilfe, en: Cleaning and changing work without help}
      - points: 1
        officialLabel: überwiegend selbständig
        label: {de: Mit etwas Hilfe, en: With some help}
        example: {de: Jemand legt das Material bereit und entsorgt es, en: Someone lays out supplies and disposes of them}
      - points: 2
        officialLabel: überwiegend unselbständig
        label: {de: Mit viel Hilfe, en: With a lot of help}
        example: {de: 'Jemand säubert und wechselt, etwas Mithilfe klappt', en: 'Someone cleans and changes, with a little help'}
      - points: 3
        officialLabel: unselbständig
        label: {de: Gar nicht allein, en: Only with full help}
        example: {de: Jemand übernimmt Säubern und Wechseln ganz, en: Someone does all the cleaning and changing}
  - number: '4.13'
    kind: choice
    officialLabel: Ernährung parenteral oder über Sonde
    title: {de: Sonde oder Infusion, en: Tube or intravenous feeding}
    question: {de: 'Wird {name} über eine Sonde oder Infusion ernährt?', en: 'Is {name} fed through a tube or a drip?'}
    selfQuestion: {de: 'Werden Sie über eine Sonde oder Infusion ernährt?', en: 'Are you fed through a tube or a drip?'}
    hint: {de: 'Es zählt nur, was täglich und mindestens {{number:care_need_min_months}} Monate nötig ist.', en: 'It only counts if needed daily for at least {{number:care_need_min_months}} months.'}
    options:
      - points: 0
        officialLabel: entfällt
        label: {de: Nein, en: 'No'}
        example: {de: 'Keine Sonde, nur vorübergehend oder ohne Hilfe versorgt', en: 'No tube, only temporary, or managed without help'}
      - points: 6
        officialLabel: teilweise
        label: {de: Zusätzlich zum Essen, en: In addition to eating}
        example: {de: Jemand gibt täglich Nahrung oder Flüssigkeit über die Sonde dazu, en: Someone gives extra food or fluid through the tube every day}
      - points: 3
        officialLabel: vollständig
        label: {de: Fast ausschließlich, en: Almost entirely}
        example: {de: Jemand gibt fast alle Nahrung über die Sonde, en: Someone gives almost all food through the tube}
