slug: leave-from-work
category: paperwork
position: 70
tags: [working_caregiver, after_hospital]
careLevels: [0, 1, 2, 3, 4, 5]
publishedAt: 2027-01-01T00:00:00Z
reviewedOn: 2027-01-10
title:
  de: Für die Pflege von der Arbeit freinehmen
  en: Taking leave from work to give care
summary:
  de: 'Ein paar Tage sofort, einige Monate Pflegezeit oder länger Teilzeit: was wann geht.'
  en: 'A few days at once, some months of care leave or part-time for longer: what applies when.'
keywords:
  de: Arbeitgeber, Chef, Job, Beruf, Freistellung, Sonderurlaub, Pflegezeit, Familienpflegezeit, Pflegeunterstützungsgeld, Teilzeit, arbeiten, berufstätig, Lohn, Gehalt, Kündigung, Stunden reduzieren, Rente für Pflegende, Rentenpunkte, unbezahlt
  en: employer, boss, job, time off, care leave, part-time, lost pay, working, salary, dismissal, reduce hours, pension credits
bodyMarkdown:
  de: |
    Bevor Sie Urlaub opfern oder kündigen: Für die Pflege naher Angehöriger gibt es drei gesetzliche Wege. Dazu zählen unter anderem Eltern, Schwiegereltern, Großeltern, Partner, Geschwister, Kinder und Enkel. Tanten und Onkel nennt das Gesetz nicht.

    ## Sofort: bis zu {{number:care_support_allowance_days}} Arbeitstage

    In einer akuten Pflegesituation dürfen Sie der Arbeit fernbleiben, um die Pflege zu organisieren. Das gilt in jedem Betrieb. Sie brauchen keine Zustimmung, müssen aber unverzüglich mitteilen, dass und wie lange Sie voraussichtlich fehlen. Ein Pflegegrad muss noch nicht feststehen. Der Arbeitgeber kann eine Bescheinigung von Arzt oder Pflegefachkraft verlangen. Die Diagnose müssen Sie nicht nennen.

    Meist gibt es für diese Tage keinen Lohn. Dafür zahlt die Pflegekasse **der gepflegten Person** das [Pflegeunterstützungsgeld](glossary:care_support_allowance): in der Regel {{number:care_support_allowance_percent}} Prozent des ausgefallenen Nettolohns, bis zu einer Obergrenze. Beantragen Sie es unverzüglich. Die {{number:care_support_allowance_days}} bezahlten Tage gelten je Kalenderjahr und gepflegter Person. Geschwister teilen sie sich also.

    ## Bis zu {{number:care_leave_max_months}} Monate: Pflegezeit

    In Betrieben mit mehr als {{number:care_leave_employee_threshold}} Beschäftigten können Sie ganz oder teilweise aussetzen. Kündigen Sie das {{number:care_leave_notice_working_days}} Arbeitstage vorher in Textform an. Für die Begleitung am Lebensende sind bis zu {{number:end_of_life_leave_max_months}} Monate möglich. Wenn Sie ganz aussetzen, klären Sie vorher Ihre Krankenversicherung. Ist keine kostenlose Familienversicherung möglich, gibt die Pflegekasse auf Antrag einen Zuschuss.

    ## Bis zu {{number:family_care_leave_max_months}} Monate: Familienpflegezeit

    In Betrieben mit mehr als {{number:family_care_leave_employee_threshold}} Beschäftigten können Sie auf mindestens {{number:family_care_leave_min_weekly_hours}} Wochenstunden verringern. Die Ankündigungsfrist beträgt {{number:family_care_leave_notice_weeks}} Wochen. Beide Auszeiten zusammen dauern höchstens {{number:family_care_leave_max_months}} Monate, und wenn eine auf die andere folgt, gelten längere Ankündigungsfristen. Für den fehlenden Lohn gibt es ein zinsloses Darlehen des Bundes.

    ## Das Gespräch im Betrieb

    Kommen Sie mit einem Vorschlag: welche Tage, wie lange, wer was übernimmt. Oft helfen schon feste freie Nachmittage. Ab der Ankündigung, frühestens {{number:dismissal_protection_lead_weeks}} Wochen vor Beginn, bis zum Ende der Auszeit haben Sie Kündigungsschutz.

    > **Gut zu wissen:** Ab Pflegegrad 2 kann die Pflegekasse Rentenbeiträge für Sie zahlen. Dafür pflegen Sie mindestens {{number:caregiver_min_weekly_hours}} Stunden an mindestens {{number:caregiver_min_weekly_days}} Tagen in der Woche und arbeiten höchstens {{number:caregiver_max_weekly_work_hours}} Stunden.
  en: |
    Before you give up holiday or resign: the law offers three routes for the care of close relatives. These include parents, parents-in-law, grandparents, partners, siblings, children and grandchildren. The law does not list aunts and uncles.

    ## At once: up to {{number:care_support_allowance_days}} working days

    In an acute care situation you may stay off work to organise the care. This applies with every employer. You need no consent, but must say without delay that you will be away and for roughly how long. No care level is needed yet. The employer can ask for a certificate from a doctor or nurse. You need not name the diagnosis.

    These days are usually unpaid. Instead, the care fund **of the person in care** pays the [care support allowance](glossary:care_support_allowance): normally {{number:care_support_allowance_percent}} per cent of lost net pay, up to a cap. Apply without delay. The {{number:care_support_allowance_days}} paid days apply per calendar year and per person in care, so siblings share them.

    ## Up to {{number:care_leave_max_months}} months: Pflegezeit

    With an employer of more than {{number:care_leave_employee_threshold}} people you can take full or partial leave. Give notice in text form {{number:care_leave_notice_working_days}} working days ahead. Up to {{number:end_of_life_leave_max_months}} months are possible to be with someone at the end of life. If you stop work entirely, sort out your health insurance first. Where free family cover is impossible, the care fund pays a subsidy on application.

    ## Up to {{number:family_care_leave_max_months}} months: Familienpflegezeit

    With an employer of more than {{number:family_care_leave_employee_threshold}} people you can cut down to no fewer than {{number:family_care_leave_min_weekly_hours}} hours a week. The notice period is {{number:family_care_leave_notice_weeks}} weeks. Both kinds of leave together last at most {{number:family_care_leave_max_months}} months, and longer notice applies when one follows the other. An interest-free federal loan helps with the lost pay.

    ## Talking to your employer

    Bring a proposal: which days, for how long, who covers what. Fixed free afternoons are often enough. You are protected from dismissal from your notice, at most {{number:dismissal_protection_lead_weeks}} weeks before the start, until the leave ends.

    > **Good to know:** From care level 2 the fund can pay pension contributions for you. You must give care for at least {{number:caregiver_min_weekly_hours}} hours on at least {{number:caregiver_min_weekly_days}} days a week and work no more than {{number:caregiver_max_weekly_work_hours}} hours.
steps:
  - n: 1
    text:
      de: Im Akutfall dem Arbeitgeber sofort mitteilen, wie lange Sie fehlen.
      en: In an acute case, tell your employer at once how long you will be away.
  - n: 2
    text:
      de: Eine Bescheinigung von Arzt oder Pflegefachkraft holen.
      en: Get a certificate from a doctor or nurse.
  - n: 3
    text:
      de: Pflegeunterstützungsgeld bei der Kasse der gepflegten Person beantragen.
      en: Apply for the care support allowance at the fund of the person in care.
  - n: 4
    text:
      de: Für eine längere Auszeit Betriebsgröße und Einkommen prüfen.
      en: For longer leave, check the employer's size and your income.
  - n: 5
    text:
      de: Die Auszeit rechtzeitig in Textform ankündigen.
      en: Give notice of the leave in text form and in time.
action:
  kind: letter
  code: employer_leave_notice
  label:
    de: An den Arbeitgeber schreiben
    en: Write to your employer
sources:
  - label:
      de: §§ 2, 3, 4, 5, 7 PflegeZG
      en: §§ 2, 3, 4, 5, 7 PflegeZG
  - label:
      de: §§ 2, 2a, 3 FPfZG
      en: §§ 2, 2a, 3 FPfZG
  - label:
      de: § 44a SGB XI
      en: § 44a SGB XI
    url: https://www.gesetze-im-internet.de/sgb_11/
  - label:
      de: 'Weiterlesen: Wege zur Pflege'
      en: 'Further reading: Wege zur Pflege'
    url: https://www.wege-zur-pflege.de
