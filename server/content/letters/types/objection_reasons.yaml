code: objection_reasons
group: objection
position: 60
frame: insured_to_fund
icon: reasons
legalBasis: §§ 14, 15 SGB XI
reviewedOn: 2027-01-10
title: { de: Widerspruch begründen, en: Reasons for the objection }
summary: { de: "Zeigen, wo das Gutachten vom Alltag abweicht", en: Show where the report differs from daily life }
requires: { insuranceType: [statutory] }
notApplicable:
  de: Bei einer privaten Versicherung gibt es in der Regel keinen förmlichen Widerspruch. Bitten Sie die Versicherung schriftlich um eine neue Prüfung.
  en: Private insurance normally has no formal objection. Ask the insurer in writing to review the decision.
suggestedWhen: { applicationStage: [objected] }
calculation: objection_deadline

traps:
  - text:
      de: Es zählt, wobei jemand Hilfe braucht. Diagnosen und Hausarbeit geben keine Punkte.
      en: What counts is what someone needs help with. Diagnoses and housework give no points.
  - text:
      de: Punkte wirken erst, wenn ein Bereich die nächste Stufe erreicht. Von den Bereichen 2 und 3 zählt nur der höhere. „Gutachten vergleichen“ findet die entscheidenden Fragen für Sie.
      en: Points matter only when an area reaches its next range. Of areas 2 and 3 only the higher counts. “Compare the report” finds the decisive questions for you.
  - text:
      de: Der Widerspruch selbst muss fristgerecht ankommen. Für die Begründung gibt es keine gesetzliche Frist. Nennt die Kasse ein Datum, halten Sie es ein.
      en: The objection itself must arrive in time. The law sets no time limit for the reasons. If the fund names a date, keep to it.

steps:
  - notice
  - id: objection
    title: { de: Haben Sie schon widersprochen?, en: Have you objected already? }
    fields:
      - name: objectionSentOn
        kind: date
        dateRange: past
        notBefore: noticeOn
        isOptional: true
        label: { de: Datum des Widerspruchs, en: Date of the objection }
        help:
          de: Wenn nicht, lassen Sie das Feld leer. Dann legt dieser Brief den Widerspruch gleich mit ein.
          en: If not, leave the field empty. This letter then lodges the objection as well.
      - name: appliedOn
        kind: date
        dateRange: past
        notBefore: birthDate
        notAfter: noticeOn
        isOptional: true
        label: { de: Datum des Antrags, en: Date of the application }
        help: { de: "Es bestimmt, welche Regeln gelten.", en: It decides which rules apply. }
  - id: differences
    title: { de: Wo weicht das Gutachten vom Alltag ab?, en: Where does the report differ from daily life? }
    help:
      de: Ein Beispiel aus dem Alltag überzeugt am meisten.
      en: An example from daily life is the most convincing.
    fields:
      - name: differences
        kind: list
        isHealthData: true
        label: { de: Abweichung, en: Difference }
        addLabel: { de: Abweichung hinzufügen, en: Add a difference }
        fields:
          - name: criterionNumber
            kind: text
            label: { de: Nummer im Gutachten, en: Number in the report }
            help: { de: Zum Beispiel 4.4, en: For example 4.4 }
          - { name: criterionLabel, kind: long_text, label: { de: Worum geht es?, en: What is it about? } }
          - { name: assessorRating, kind: text, label: { de: Laut Gutachten, en: According to the report } }
          - { name: ownRating, kind: text, label: { de: Ihre Einschätzung, en: Your view } }
          - { name: example, kind: long_text, isOptional: true, label: { de: Beispiel aus dem Alltag, en: Example from daily life } }
          - { name: frequency, kind: text, isOptional: true, label: { de: Wie oft?, en: How often? } }
          - { name: evidence, kind: long_text, isOptional: true, label: { de: Aus dem Tagebuch, en: From the logbook } }
  - id: result
    title: { de: Welchen Pflegegrad halten Sie für richtig?, en: Which care level do you think is right? }
    fields:
      - name: soughtCareLevel
        kind: choice
        label: { de: Pflegegrad, en: Care level }
        options:
          - { value: "1", label: { de: Pflegegrad 1, en: Care level 1 } }
          - { value: "2", label: { de: Pflegegrad 2, en: Care level 2 } }
          - { value: "3", label: { de: Pflegegrad 3, en: Care level 3 } }
          - { value: "4", label: { de: Pflegegrad 4, en: Care level 4 } }
          - { value: "5", label: { de: Pflegegrad 5, en: Care level 5 } }
      - name: assessorPoints
        kind: decimal
        maximum: 100
        isOptional: true
        label: { de: Punkte laut Gutachten, en: Points in the report }
        help: { de: Steht am Ende des Gutachtens als „Gesamtpunkte“, en: At the end of the report as “Gesamtpunkte” }
      - name: ownPoints
        kind: decimal
        maximum: 100
        isOptional: true
        label: { de: Punkte nach Ihrer Einschätzung, en: Points in your view }
  - id: enclosures
    title: { de: Was legen Sie bei?, en: What will you enclose? }
    fields:
      - name: enclosures
        kind: multiple_choice
        isOptional: true
        label: { de: Anlagen, en: Enclosures }
        options:
          - { value: care_diary, label: { de: Pflegetagebuch, en: Care diary } }
          - { value: medical_reports, label: { de: Arzt- und Krankenhausberichte, en: Medical and hospital reports } }
          - { value: medication_plan, label: { de: Medikationsplan, en: Medication plan } }
          - { value: care_service_records, label: { de: Dokumentation des Pflegedienstes, en: Care service records } }

advice: [signObjection, registeredMail, keepCopies]

englishSummary: You list where the report is wrong and ask for the care level that you chose, or else for a new assessment.
subject: >-
  {% if objectionSentOn %}Begründung des Widerspruchs{% else %}Widerspruch{% endif %} gegen Ihren Bescheid vom
  {{ noticeOn | date }}
body:
  - >-
    {% if objectionSentOn %}den Widerspruch vom {{ objectionSentOn | date }} begründe ich{% include "onBehalf" %}
    wie folgt.{% else %}gegen diesen Bescheid lege ich{% include "onBehalf" %} Widerspruch ein.{% endif %}
    Das Gutachten gibt den Hilfebedarf im Alltag bei diesen Kriterien nicht zutreffend wieder:
  - forEach: differences
    blocks:
      - { style: heading, text: "{{ item.criterionNumber }} {{ item.criterionLabel }}" }
      - "Laut Gutachten: {{ item.assessorRating }}. Zutreffend ist: {{ item.ownRating }}."
      - { style: bullet, text: "{% if item.example %}Aus dem Alltag: {{ item.example }}{% endif %}" }
      - { style: bullet, text: "{% if item.frequency %}Häufigkeit: {{ item.frequency }}{% endif %}" }
      - { style: bullet, text: "{% if item.evidence %}Aus dem Pflegetagebuch:\n{{ item.evidence }}{% endif %}" }
  - { style: heading, text: Ergebnis }
  - >-
    {% if appliedOn %}Maßgeblich sind die Regeln, die bei Antragstellung am {{ appliedOn | date }} galten
    (§ 142b Abs. 1 SGB XI).{% endif %}
    {% if ownPoints %}Mit diesen Bewertungen ergeben sich {{ ownPoints | decimal }}
    {% if assessorPoints is number %}statt {{ assessorPoints | decimal }} {% endif %}Gesamtpunkte.{% endif %}
    Ich beantrage, den Bescheid zu ändern und Pflegegrad {{ soughtCareLevel }} ab dem frühestmöglichen Zeitpunkt festzustellen
    (§§ 14, 15 SGB XI).
  - '{% include "suspensiveEffect" %}'
  - Falls Sie Zweifel haben, bitte ich um eine erneute persönliche Begutachtung und um das neue Gutachten.
