slug: sharing-the-load
category: self_care
position: 250
tags: [working_caregiver]
careLevels: [0, 1, 2, 3, 4, 5]
publishedAt: 2027-01-01T00:00:00Z
reviewedOn: 2027-01-10
title:
  de: Die Pflege in der Familie aufteilen
  en: Sharing the load in the family
summary:
  de: Wie aus „Sag Bescheid, wenn du was brauchst“ feste Zuständigkeiten werden.
  en: How “let me know if you need anything” becomes fixed responsibilities.
keywords:
  de: Geschwister, Schwester, Bruder, Streit, alles bleibt an mir hängen, keiner hilft, Familienrat, Aufgaben verteilen, niemand hilft, alleingelassen, alles allein, kümmert sich nicht, Verwandte, Ehemann, Konflikt
  en: siblings, sister, brother, argument, nobody helps, family meeting, dividing tasks, no help, on my own, relatives, conflict
bodyMarkdown:
  de: |
    Selten beschließt eine Familie, dass eine Person alles macht. Es ergibt sich, weil sie am nächsten wohnt oder zuerst ans Telefon geht. Die anderen sehen beim Sonntagsbesuch einen gut versorgten Vater und ahnen nicht, was dahintersteckt.

    ## Die Arbeit sichtbar machen

    Schreiben Sie eine Woche lang alles mit Zeitangabe auf, auch Fahrten, Telefonate und Nächte. Schicken Sie die Liste ohne Vorwurf herum: „So sieht eine Woche aus. Das schaffe ich nicht mehr allein. Können wir am Samstag eine Stunde darüber sprechen?“

    ## Das Gespräch

    Wählen Sie keinen Feiertag. Fragen Sie zuerst die gepflegte Person, was sie sich wünscht und von wem sie welche Hilfe annehmen mag. Danach sagt jeder, was er verlässlich leisten kann. Auch Sie: „Ich übernehme drei Tage, nicht mehr sieben.“ Was übrig bleibt, fällt **nicht** automatisch an Sie zurück. Dafür suchen Sie gemeinsam bezahlte Hilfe.

    Bleiben Sie bei den nächsten drei Monaten. Wer früher das Lieblingskind war, lässt sich an diesem Tag nicht klären.

    ## Ganze Bereiche abgeben

    Wer um jede einzelne Fahrt bitten muss, behält die Last des Planens. Verteilen Sie deshalb Zuständigkeiten: Eine kümmert sich um Arzttermine und Rezepte, einer um Kasse und Rechnungen. Aus der Ferne gehen Papierkram, Bestellungen, der tägliche Anruf und eine Woche Urlaubsvertretung. Wer zuständig ist, entscheidet auch über das Wie. Das auszuhalten, ist Ihr Teil.

    Sprechen Sie offen über Geld: Wer legt was aus, und wofür wird das [Pflegegeld](glossary:care_allowance) verwendet? Es steht der gepflegten Person zu. Halten Sie Absprachen schriftlich fest. Im Pflegekreis dieser App sehen alle dieselben Aufgaben und Einträge, sodass Sie nicht alles dreimal erzählen müssen.

    ## Wenn jemand nicht mitmacht

    Sie können niemanden zur Pflege bewegen, der nicht will. Fragen Sie einmal klar und konkret. Bleibt es beim Nein, stecken Sie Ihre Kraft lieber in Nachbarn, Freunde und Dienste. Kommen von außen nur Ratschläge, antworten Sie: „Gute Idee. Übernimmst du das?“

    > **Gut zu wissen:** Bei festgefahrenem Streit hilft ein neutraler Mensch am Tisch. Die [Pflegeberatung](glossary:care_counselling) ist kostenlos, kommt auf Wunsch nach Hause und erstellt mit Ihnen einen Versorgungsplan.
  en: |
    A family rarely decides that one person will do everything. It just happens, because she lives closest or answers the phone first. On their Sunday visit the others see a well-cared-for father and have no idea what lies behind it.

    ## Make the work visible

    For one week, write everything down with times, including journeys, phone calls and nights. Send the list round without reproach: “This is what a week looks like. I can no longer do it alone. Can we talk about it for an hour on Saturday?”

    ## The conversation

    Do not pick a holiday. First ask the person in care what they want, and which help they will accept from whom. Then everyone says what they can reliably do. You too: “I will take three days, no longer seven.” Whatever is left does **not** automatically fall back to you. You look for paid help for it together.

    Stick to the next three months. Who used to be the favourite child cannot be settled that day.

    ## Hand over whole areas

    If you have to ask for every single lift, you still carry the planning. So share out responsibilities: one looks after appointments and prescriptions, another the fund and the bills. Paperwork, orders, the daily phone call and a week of holiday cover can all be offered from far away. Whoever is responsible also decides how. Putting up with that is your part.

    Talk openly about money: who pays for what, and what is the [care allowance](glossary:care_allowance) used for? It belongs to the person in care. Put agreements in writing. In this app's care circle everyone sees the same tasks and entries, so you need not tell everything three times.

    ## If someone will not join in

    You cannot make anyone give care who does not want to. Ask once, clearly and specifically. If the answer stays no, put your energy into neighbours, friends and services instead. If all you get is advice, reply: “Good idea. Will you take that on?”

    > **Good to know:** When a dispute is stuck, a neutral person at the table helps. [Care counselling](glossary:care_counselling) is free, comes to your home on request and draws up a care plan with you.
steps:
  - n: 1
    text:
      de: Eine Woche lang alle Aufgaben mit Zeiten notieren.
      en: Note all tasks with times for one week.
  - n: 2
    text:
      de: Für sich klären, was Sie weiter tun wollen und was nicht.
      en: Decide what you want to keep doing and what you do not.
  - n: 3
    text:
      de: Zu einem Gespräch von einer Stunde einladen.
      en: Invite everyone to a one-hour conversation.
  - n: 4
    text:
      de: Jeden Bereich einer Person zuordnen und das aufschreiben.
      en: Assign each area to one person and write it down.
  - n: 5
    text:
      de: Die anderen in den Pflegekreis einladen.
      en: Invite the others to the care circle.
  - n: 6
    text:
      de: Nach sechs Wochen gemeinsam prüfen, was funktioniert.
      en: Review together after six weeks what is working.
sources:
  - label:
      de: Allgemeines Pflegewissen. Es ersetzt keinen ärztlichen Rat.
      en: General care practice. It does not replace medical advice.
  - label:
      de: Beratungsstellen in Ihrer Nähe (ZQP)
      en: Advice centres near you (ZQP)
    url: https://www.zqp.de/beratung-pflege/
