# Steps that several letter types share. A type or a frame includes one by its id.

- id: bank
  skipWhenKnown: true
  title: { de: Auf welches Konto soll das Geld?, en: Which account should the money go to? }
  help:
    de: Das Geld steht {name} zu. Sie können das Konto auch später nennen.
    en: The money belongs to {name}. You can also name the account later.
  selfHelp: { de: Sie können das Konto auch später nennen., en: You can also name the account later. }
  fields:
    - name: iban
      kind: iban
      isOptional: true
      isAskedAgainIfEmpty: true
      label: { de: IBAN, en: IBAN }
      help: { de: Steht auf der Bankkarte und auf dem Kontoauszug, en: On the bank card and on the bank statement }
    - name: accountHolder
      kind: name
      isOptional: true
      label: { de: Wem gehört das Konto?, en: Whose account is it? }
      help:
        de: Nur ausfüllen, wenn dort ein anderer Name steht als auf der Gesundheitskarte
        en: Only if the name differs from the one on the health insurance card

- id: notice
  glossaryCode: decision_notice
  title: { de: Um welchen Bescheid geht es?, en: Which notice is this about? }
  fields:
    - name: noticeOn
      kind: date
      dateRange: past
      notBefore: birthDate
      isRemembered: true
      label: { de: Datum des Bescheids, en: Date of the notice }
      help:
        de: Steht oben rechts auf dem Bescheid. Gemeint ist nicht der Tag, an dem er ankam.
        en: At the top right of the notice. This is not the day on which it arrived.
    - name: noticeReference
      kind: text
      isOptional: true
      isRemembered: true
      label: { de: Aktenzeichen, en: Reference }
      help:
        de: Steht meist neben dem Datum, oft als „Unser Zeichen“
        en: Usually next to the date, often as “Unser Zeichen”

- id: urgency
  title: { de: Muss es besonders schnell gehen?, en: Is it urgent? }
  help:
    de: In diesen Fällen muss die Begutachtung früher stattfinden.
    en: In these cases the assessment has to take place sooner.
  fields:
    - name: shortLimitReason
      kind: choice
      label: { de: Trifft etwas davon zu?, en: Does any of this apply? }
      options:
        - value: hospital
          isHealthData: true
          label: { de: Im Krankenhaus oder in der Reha, en: In hospital or rehabilitation }
          help: { de: Und die Versorgung danach muss gesichert werden, en: And the care afterwards has to be secured }
        - value: palliative_care
          isHealthData: true
          label: { de: Im Hospiz oder palliativ versorgt, en: In a hospice or in palliative care }
        - value: care_leave
          label: { de: Angehörige nehmen Pflegezeit, en: A relative is taking care leave }
          help:
            de: Pflegezeit ist angekündigt oder Familienpflegezeit vereinbart
            en: Pflegezeit has been announced or Familienpflegezeit agreed
        - value: none
          label: { de: Nichts davon, en: None of these }
    - name: isUrgent
      kind: yes_no
      label: { de: Ist die Entscheidung besonders dringend?, en: Is the decision especially urgent? }
      help:
        de: Zum Beispiel, weil die Pflege sonst nicht gesichert ist. Ob ein Fall als dringend gilt, beurteilt die Kasse.
        en: For example because care is not secured otherwise. The fund judges whether a case counts as urgent.
    - name: urgencyReason
      kind: long_text
      isOptional: true
      isHealthData: true
      when: { isUrgent: [true] }
      label: { de: Warum ist es dringend?, en: Why is it urgent? }
      help: { de: Ein oder zwei Sätze genügen., en: "One or two sentences are enough." }

- id: leave
  title: { de: An welchen Tagen fehlen Sie bei der Arbeit?, en: On which days are you off work? }
  fields:
    - name: leaveStartsOn
      kind: date
      isRemembered: true
      label: { de: Erster Tag, en: First day }
    - name: leaveDayCount
      kind: number
      minimum: 1
      maximum: 10
      isRemembered: true
      label: { de: Zahl der Arbeitstage, en: Number of working days }
      help: { de: Höchstens zehn, en: Ten at most }

- id: kinship
  skipWhenKnown: true
  title: { de: "Wer ist {name} für Sie?", en: "Who is {name} to you?" }
  help:
    de: Die Freistellung gibt es für nahe Angehörige. Tanten, Onkel, Nichten und Neffen nennt das Gesetz nicht.
    en: The leave is for close relatives. The law does not list aunts, uncles, nieces or nephews.
  fields:
    - name: kinship
      kind: choice
      label: { de: Verwandtschaft, en: Relationship }
      options:
        - value: parent
          label: { de: Elternteil, en: Parent }
          help: { de: Auch Stiefeltern, en: Step-parents too }
        - value: parent_in_law
          label: { de: Schwiegerelternteil, en: Parent-in-law }
        - value: partner
          label: { de: Partnerin oder Partner, en: Partner }
          help: { de: "Ehe, Lebenspartnerschaft oder eheähnliche Gemeinschaft", en: "Spouse, civil or cohabiting partner" }
        - value: child
          label: { de: Kind, en: Child }
          help: { de: "Auch Adoptiv-, Pflege-, Stief- und Schwiegerkinder", en: "Adopted, foster and stepchildren and children-in-law too" }
        - value: sibling
          label: { de: Schwester oder Bruder, en: Sister or brother }
        - value: sibling_in_law
          label: { de: Schwägerin oder Schwager, en: Sister-in-law or brother-in-law }
        - value: grandparent
          label: { de: Großelternteil, en: Grandparent }
        - value: grandchild
          label: { de: Enkelkind, en: Grandchild }
