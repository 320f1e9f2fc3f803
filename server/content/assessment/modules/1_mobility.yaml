number: 1
position: 1
officialLabel: Mobilität
title: {de: Beweglichkeit, en: Mobility}
hint: {de: 'Umdrehen im Bett, Sitzen, Aufstehen, Gehen in der Wohnung und Treppen.', en: 'Turning in bed, sitting, getting up, walking indoors and stairs.'}
checklist: null
conditions:
  - code: special_need
    officialLabel: Besondere Bedarfskonstellation
    question: {de: 'Hat {name} den Gebrauch beider Arme und Beine verloren?', en: 'Has {name} lost the use of both arms and both legs?'}
    selfQuestion: {de: 'Haben Sie den Gebrauch beider Arme und Beine verloren?', en: 'Have you lost the use of both arms and both legs?'}
    hint: {de: Dieser seltene Fall wird besonders berücksichtigt., en: This rare case gets special consideration.}
    yesExample: {de: 'Greifen, Stehen und Gehen sind auch mit Hilfsmitteln unmöglich', en: 'Grasping, standing and walking are impossible, even with aids'}
    noExample: {de: Mindestens ein Arm oder ein Bein ist noch zu gebrauchen, en: At least one arm or leg can still be used}
    triggerCriteria: ['1.3', '1.4', '1.5']
criteria:
  - number: '1.1'
    kind: choice
    officialLabel: Positionswechsel im Bett
    title: {de: Umdrehen im Bett, en: Turning in bed}
    question: {de: 'Wie gut kann {name} sich im Bett umdrehen?', en: 'How well can {name} turn over in bed?'}
    selfQuestion: {de: 'Wie gut können Sie sich im Bett umdrehen?', en: 'How well can you turn over in bed?'}
    hint: {de: Das Aufrichten gehört dazu., en: Sitting up is part of it.}
    options:
      - points: 0
        officialLabel: selbständig
        label: {de: Allein, en: Without help}
        example: {de: Auch mit Bettgriff oder verstellbarem Bett, en: Even with a grab handle or an adjustable bed}
      - points: 1
        officialLabel: überwiegend selbständig
        label: {de: Mit etwas Hilfe, en: With some help}
        example: {de: Jemand reicht die Hand oder den Haltegriff, en: Someone offers a hand or passes the handle}
      - points: 2
        officialLabel: überwiegend unselbständig
        label: {de: Mit viel Hilfe, en: With a lot of help}
        example: {de: 'Jemand dreht, nur das Festhalten klappt', en: Someone does the turning; only holding on works}
      - points: 3
        officialLabel: unselbständig
        label: {de: Gar nicht allein, en: Only with full help}
        example: {de: Jemand lagert ganz ohne Mithilfe um, en: Someone else does all the turning}
  - number: '1.2'
    kind: choice
    officialLabel: Halten einer stabilen Sitzposition
    title: {de: Aufrecht sitzen, en: Sitting upright}
    question: {de: 'Wie gut kann {name} aufrecht sitzen bleiben?', en: 'How well can {name} stay sitting upright?'}
    selfQuestion: {de: 'Wie gut können Sie aufrecht sitzen bleiben?', en: 'How well can you stay sitting upright?'}
    hint: {de: Zum Beispiel auf dem Stuhl oder der Bettkante., en: For example on a chair or the edge of the bed.}
    options:
      - points: 0
        officialLabel: selbständig
        label: {de: Allein, en: Without help}
        example: {de: Auch mit Abstützen an den Armlehnen, en: Even when leaning on the armrests}
      - points: 1
        officialLabel: überwiegend selbständig
        label: {de: Mit etwas Hilfe, en: With some help}
        example: {de: Während einer Mahlzeit muss jemand die Haltung korrigieren, en: Someone has to correct the posture during a meal}
      - points: 2
        officialLabel: überwiegend unselbständig
        label: {de: Mit viel Hilfe, en: With a lot of help}
        example: {de: Selbst im Lehnstuhl muss jemand immer wieder aufrichten, en: 'Even in an armchair, someone has to keep helping upright'}
      - points: 3
        officialLabel: unselbständig
        label: {de: Gar nicht allein, en: Only with full help}
        example: {de: Es geht nur im Liegen oder im Lagerungsstuhl, en: Only lying down or a positioning chair works}
  - number: '1.3'
    kind: choice
    officialLabel: Umsetzen
    title: {de: Aufstehen und Umsetzen, en: Getting up and transferring}
    question: {de: 'Wie kommt {name} vom Bett auf einen Stuhl?', en: 'How does {name} get from the bed to a chair?'}
    selfQuestion: {de: 'Wie kommen Sie vom Bett auf einen Stuhl?', en: 'How do you get from the bed to a chair?'}
    hint: {de: Gemeint ist auch der Wechsel auf Rollstuhl oder Toilette., en: This includes moving onto a wheelchair or the toilet.}
    options:
      - points: 0
        officialLabel: selbständig
        label: {de: Allein, en: Without help}
        example: {de: Auch mit Abstützen am Tisch oder Haltegriff, en: Even when pushing up on a table or a rail}
      - points: 1
        officialLabel: überwiegend selbständig
        label: {de: Mit etwas Hilfe, en: With some help}
        example: {de: Eine Hand oder ein Arm zum Festhalten genügt, en: A hand or an arm to hold on to is enough}
      - points: 2
        officialLabel: überwiegend unselbständig
        label: {de: Mit viel Hilfe, en: With a lot of help}
        example: {de: 'Jemand zieht kräftig hoch, kurzes Stehen klappt', en: Someone lifts with effort; standing briefly works}
      - points: 3
        officialLabel: unselbständig
        label: {de: Gar nicht allein, en: Only with full help}
        example: {de: 'Jemand hebt, trägt oder nutzt einen Lifter', en: 'Someone lifts, carries or uses a hoist'}
  - number: '1.4'
    kind: choice
    officialLabel: Fortbewegen innerhalb des Wohnbereichs
    title: {de: Wege in der Wohnung, en: Moving around at home}
    question: {de: 'Wie kommt {name} von Zimmer zu Zimmer?', en: 'How does {name} get from room to room?'}
    selfQuestion: {de: 'Wie kommen Sie von Zimmer zu Zimmer?', en: 'How do you get from room to room?'}
    hint: {de: Es zählen nur Wege in der Wohnung., en: Only moving around indoors counts.}
    options:
      - points: 0
        officialLabel: selbständig
        label: {de: Allein, en: Without help}
        example: {de: 'Auch mit Stock, Rollator oder Rollstuhl', en: 'Even with a stick, walker or wheelchair'}
      - points: 1
        officialLabel: überwiegend selbständig
        label: {de: Mit etwas Hilfe, en: With some help}
        example: {de: Jemand stellt den Rollator bereit oder geht zur Sicherheit mit, en: Someone brings the walker or comes along for safety}
      - points: 2
        officialLabel: überwiegend unselbständig
        label: {de: Mit viel Hilfe, en: With a lot of help}
        example: {de: Nur wenige Schritte oder nur fest gestützt, en: 'Only a few steps, or only with firm support'}
      - points: 3
        officialLabel: unselbständig
        label: {de: Gar nicht allein, en: Only with full help}
        example: {de: Jemand schiebt den Rollstuhl auf jedem Weg, en: Someone pushes the wheelchair every time}
  - number: '1.5'
    kind: choice
    officialLabel: Treppensteigen
    title: {de: Treppen steigen, en: Climbing stairs}
    question: {de: 'Wie schafft {name} eine Treppe?', en: 'How does {name} manage a flight of stairs?'}
    selfQuestion: {de: 'Wie schaffen Sie eine Treppe?', en: 'How do you manage a flight of stairs?'}
    hint: {de: 'Ein Stockwerk, auch wenn es zu Hause keine Treppe gibt.', en: 'One floor, even if there are no stairs at home.'}
    options:
      - points: 0
        officialLabel: selbständig
        label: {de: Allein, en: Without help}
        example: {de: Auch langsam und am Geländer, en: Even slowly and holding the rail}
      - points: 1
        officialLabel: überwiegend selbständig
        label: {de: Mit etwas Hilfe, en: With some help}
        example: {de: Jemand geht wegen der Sturzgefahr mit, en: Someone comes along because of the risk of falling}
      - points: 2
        officialLabel: überwiegend unselbständig
        label: {de: Mit viel Hilfe, en: With a lot of help}
        example: {de: Jemand muss auf jeder Stufe stützen, en: Someone has to give support on every step}
      - points: 3
        officialLabel: unselbständig
        label: {de: Gar nicht allein, en: Only with full help}
        example: {de: Nur getragen oder mit einer Transporthilfe, en: Only when carried or taken up in a stair aid}
