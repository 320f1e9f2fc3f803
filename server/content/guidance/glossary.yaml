- code: care_level
  term:
    de: Pflegegrad
    en: Care level (Pflegegrad)
  definition:
    de: Eine von fünf Stufen dafür, wie viel Hilfe ein Mensch im Alltag braucht. Davon hängt ab, was die Pflegekasse zahlt.
    en: One of five levels of how much help a person needs in daily life. It determines what the care fund pays.
  legalBasis: § 15 SGB XI
  articleSlug: applying-for-a-care-level
  reviewedOn: 2027-01-10

- code: care_fund
  term:
    de: Pflegekasse
    en: Care fund (Pflegekasse)
  definition:
    de: Die Stelle, die über den Pflegegrad entscheidet und die Leistungen zahlt. Sie gehört zur Krankenkasse der versicherten Person. Anträge gehen immer an sie, nicht an den Medizinischen Dienst.
    en: The body that decides on the care level and pays the benefits. It is attached to the insured person's health insurer. Applications always go to the fund, not to the Medical Service.
  legalBasis: § 33 SGB XI
  articleSlug: applying-for-a-care-level
  reviewedOn: 2027-01-10

- code: medical_service
  term:
    de: Medizinischer Dienst (MD)
    en: Medical Service (Medizinischer Dienst, MD)
  definition:
    de: Er prüft im Auftrag der Pflegekasse, wie selbstständig jemand ist, und schreibt das Gutachten. Viele sagen noch „MDK“. Die Entscheidung trifft die Kasse.
    en: On behalf of the care fund, it examines how independent someone is and writes the report. Many people still say “MDK”. The fund makes the decision.
  legalBasis: §§ 18, 18a SGB XI
  articleSlug: assessment-visit
  reviewedOn: 2027-01-10

- code: assessment
  term:
    de: Begutachtung
    en: Assessment (Begutachtung)
  definition:
    de: Der Termin, bei dem eine Gutachterin oder ein Gutachter feststellt, wobei Hilfe nötig ist. Meist ist es ein Hausbesuch. Angehörige sollten dabei sein.
    en: The appointment at which an assessor establishes what help is needed. It is usually a home visit. Relatives should be there.
  legalBasis: §§ 18a, 142a SGB XI
  articleSlug: assessment-visit
  reviewedOn: 2027-01-10

- code: assessment_report
  term:
    de: Gutachten
    en: Assessment report (Gutachten)
  definition:
    de: Der Bericht über die Begutachtung, mit jeder einzelnen Bewertung und den Punkten. Er kommt normalerweise mit dem Bescheid. Wenn Sie ihn nachfordern, läuft die Widerspruchsfrist weiter.
    en: The record of the assessment, with every rating and the points. It normally comes with the notice. If you have to request it, the objection period keeps running.
  legalBasis: § 18c SGB XI
  articleSlug: reading-the-notice
  reviewedOn: 2027-01-10

- code: module
  term:
    de: Modul
    en: Module (Modul)
  definition:
    de: Einer der sechs Lebensbereiche im Gutachten, zum Beispiel Mobilität oder Selbstversorgung. Von den Modulen 2 und 3 zählt nur das mit den höheren gewichteten Punkten.
    en: One of the six areas of life in the report, such as mobility or self-care. Of modules 2 and 3, only the one with more weighted points counts.
  legalBasis: § 15 SGB XI
  articleSlug: reading-the-notice
  reviewedOn: 2027-01-10

- code: weighted_points
  term:
    de: Gewichtete Punkte
    en: Weighted points (Gewichtete Punkte)
  definition:
    de: Die Einzelpunkte jedes Moduls werden in Stufen umgerechnet, weil die Module verschieden schwer wiegen. Die Summe liegt zwischen 0 und 100 und ergibt den Pflegegrad.
    en: Each module's item points are converted into bands, because the modules carry different weights. The total lies between 0 and 100 and gives the care level.
  legalBasis: § 15 SGB XI
  articleSlug: reading-the-notice
  reviewedOn: 2027-01-10

- code: decision_notice
  term:
    de: Bescheid
    en: Notice (Bescheid)
  definition:
    de: Der Brief, in dem die Pflegekasse ihre Entscheidung mitteilt. Mit seiner Bekanntgabe beginnt die Frist für einen Widerspruch.
    en: The letter in which the care fund gives its decision. The period for an objection starts when it is notified.
  legalBasis: § 37 SGB X
  articleSlug: reading-the-notice
  reviewedOn: 2027-01-10

- code: remedy_instruction
  term:
    de: Rechtsbehelfsbelehrung
    en: Instruction on remedies (Rechtsbehelfsbelehrung)
  definition:
    de: Der Absatz am Ende eines Bescheids, der erklärt, wo und bis wann Sie widersprechen können. Fehlt er oder ist er falsch, haben Sie {{months:uninstructed_objection_months}} Zeit.
    en: The paragraph at the end of a notice that explains where and by when you can object. If it is missing or wrong, you have {{months:uninstructed_objection_months}}.
  legalBasis: § 66 SGG
  articleSlug: objecting
  reviewedOn: 2027-01-10

- code: objection
  term:
    de: Widerspruch
    en: Objection (Widerspruch)
  definition:
    de: Damit verlangen Sie, dass die Kasse ihren Bescheid noch einmal prüft. Sie haben {{months:objection_months}} Zeit, bis er unterschrieben ankommen muss. Eine gewöhnliche E-Mail genügt nicht. Die Begründung darf folgen.
    en: This asks the fund to review its notice. It must arrive, signed, within {{months:objection_months}}. An ordinary e-mail is not enough. The reasons may follow.
  legalBasis: § 84 SGG
  articleSlug: objecting
  reviewedOn: 2027-01-10

- code: upgrade_request
  term:
    de: Höherstufung
    en: Upgrade (Höherstufung)
  definition:
    de: Der Antrag auf einen höheren Pflegegrad, wenn mehr Hilfe nötig geworden ist. Dafür gelten die Regeln von 2027. Er ersetzt keinen Widerspruch.
    en: The application for a higher care level when more help has become necessary. The rules of 2027 apply to it. It does not replace an objection.
  legalBasis: § 33 SGB XI, § 48 SGB X
  articleSlug: changes-in-2027
  reviewedOn: 2027-01-10

- code: existing_level_protection
  term:
    de: Bestandsschutz
    en: Protection of existing levels (Bestandsschutz)
  definition:
    de: Ein Pflegegrad nach altem Recht darf nicht allein deshalb entzogen werden, weil seit 2027 strengere Punktgrenzen gelten.
    en: A care level granted under the old law may not be taken away merely because stricter thresholds have applied since 2027.
  legalBasis: § 142b SGB XI
  articleSlug: changes-in-2027
  reviewedOn: 2027-01-10

- code: caregiver
  term:
    de: Pflegeperson
    en: Caregiver (Pflegeperson)
  definition:
    de: 'Wer einen Menschen zu Hause pflegt, ohne dass es der Beruf ist. Die Kasse sollte den Namen kennen: Ab Pflegegrad 2 können Rentenbeiträge und Unfallschutz daran hängen.'
    en: 'Someone who cares for a person at home without it being their job. The fund should know their name: from care level 2, pension contributions and accident cover can depend on it.'
  legalBasis: §§ 19, 44 SGB XI
  articleSlug: leave-from-work
  reviewedOn: 2027-01-10

- code: insurance_number
  term:
    de: Versichertennummer
    en: Insurance number (Versichertennummer)
  definition:
    de: Ein Buchstabe und neun Ziffern auf der Gesundheitskarte. In Briefe an die Pflegekasse gehört die Nummer der gepflegten Person.
    en: One letter and nine digits on the health card. Letters to the care fund need the number of the person in care.
  legalBasis: § 290 SGB V
  reviewedOn: 2027-01-10

- code: civil_service_aid
  term:
    de: Beihilfe
    en: Civil service aid (Beihilfe)
  definition:
    de: Der Zuschuss des Dienstherrn für Beamte. Wer darauf Anspruch hat und in einer Pflegekasse ist, bekommt von ihr {{number:beihilfe_fund_percent}} Prozent jeder Leistung. Stellen Sie den Antrag auch bei der Beihilfestelle.
    en: The employer's contribution for civil servants. A fund member who is entitled to it gets {{number:beihilfe_fund_percent}} percent of each benefit from the fund. Apply to the Beihilfe office as well.
  legalBasis: § 28 SGB XI, § 46 BBhV
  reviewedOn: 2027-01-10

- code: care_allowance
  term:
    de: Pflegegeld
    en: Care allowance (Pflegegeld)
  definition:
    de: 'Geld für die gepflegte Person, wenn Angehörige oder Freunde zu Hause pflegen: ab Pflegegrad 2 je nach Grad {{benefit:care_allowance}} im Monat. Dazu gehört ein Beratungsbesuch alle {{number:advice_visit_interval_months}} Monate.'
    en: 'Money for the person in care when relatives or friends give care at home: from level 2, {{benefit:care_allowance}} a month depending on the level. It comes with an advice visit every {{number:advice_visit_interval_months}} months.'
  legalBasis: § 37 SGB XI
  reviewedOn: 2027-01-10

- code: home_care_in_kind
  term:
    de: Pflegesachleistung
    en: Benefit in kind (Pflegesachleistung)
  definition:
    de: Gemeint sind keine Sachen, sondern die Arbeit eines zugelassenen Pflegedienstes. Er rechnet ab Pflegegrad 2 bis zu einem monatlichen Höchstbetrag direkt mit der Kasse ab.
    en: This means the work of an approved care service. From care level 2 the service bills the fund directly, up to a monthly ceiling.
  legalBasis: § 36 SGB XI
  articleSlug: choosing-a-care-service
  reviewedOn: 2027-01-10

- code: combination_benefit
  term:
    de: Kombinationsleistung
    en: Combination benefit (Kombinationsleistung)
  definition:
    de: Pflegedienst und Pflegegeld zusammen. Das Pflegegeld sinkt um den Anteil, den der Dienst von seinem Budget verbraucht.
    en: A care service and care allowance together. The allowance falls by the share of its budget that the service uses.
  legalBasis: § 38 SGB XI
  articleSlug: choosing-a-care-service
  reviewedOn: 2027-01-10

- code: in_kind_conversion
  term:
    de: Umwandlungsanspruch
    en: Conversion (Umwandlungsanspruch)
  definition:
    de: Einen Teil des ungenutzten Budgets für den Pflegedienst dürfen Sie für anerkannte Alltagshilfe ausgeben. Das Pflegegeld sinkt dadurch anteilig.
    en: You may spend part of the unused care service budget on recognised everyday support. The care allowance falls in proportion.
  legalBasis: § 45a SGB XI
  reviewedOn: 2027-01-10

- code: relief_amount
  term:
    de: Entlastungsbetrag
    en: Relief amount (Entlastungsbetrag)
  definition:
    de: Bis zu {{benefit:relief_amount}} im Quartal ab Pflegegrad 2, etwa für anerkannte Alltagshilfe oder Tagespflege. Er wird gegen Belege erstattet und nie bar ausgezahlt. Wer Ende 2026 Pflegegrad 1 hatte, behält ihn übergangsweise.
    en: Up to {{benefit:relief_amount}} a quarter from care level 2, for example for recognised everyday support or day care. It is reimbursed against receipts and never paid as cash. People who held level 1 at the end of 2026 keep it for a transitional period.
  legalBasis: §§ 45b, 144 SGB XI
  articleSlug: changes-in-2027
  reviewedOn: 2027-01-10

- code: everyday_support
  term:
    de: Angebot zur Unterstützung im Alltag
    en: Everyday support (Angebot zur Unterstützung im Alltag)
  definition:
    de: Hilfe im Haushalt, Begleitung oder Betreuung durch einen Anbieter, der nach Landesrecht anerkannt ist. Ohne Anerkennung oder Zulassung erstattet die Kasse die Rechnung nicht.
    en: Household help, company or supervision from a provider that is recognised under state law. Without recognition or approval the fund does not reimburse the bill.
  legalBasis: § 45a SGB XI
  articleSlug: meals-when-you-are-away
  reviewedOn: 2027-01-10

- code: bridging_amount
  term:
    de: Überbrückungsbetrag
    en: Bridging budget (Überbrückungsbetrag)
  definition:
    de: Ein gemeinsames Budget von {{benefit:bridging_amount}} im Kalenderjahr für Verhinderungspflege, Kurzzeitpflege und akute Hilfe zu Hause. Es gilt ab Pflegegrad 2 und hieß bis 2026 Gemeinsamer Jahresbetrag.
    en: One shared budget of {{benefit:bridging_amount}} a calendar year for substitute care, short-term care and acute help at home. It applies from care level 2, and until 2026 it was called Gemeinsamer Jahresbetrag.
  legalBasis: § 39 SGB XI
  articleSlug: taking-a-break
  reviewedOn: 2027-01-10

- code: substitute_care
  term:
    de: Verhinderungspflege
    en: Substitute care (Verhinderungspflege)
  definition:
    de: Die Kasse zahlt eine Vertretung, wenn die Pflegeperson ausfällt, etwa durch Urlaub oder Krankheit. Das gilt ab Pflegegrad 2, mit einer Obergrenze je Grad, und geht vom Überbrückungsbetrag ab.
    en: The fund pays for a stand-in when the caregiver is away, for example on holiday or ill. It applies from care level 2, has a cap for each level and comes out of the bridging budget.
  legalBasis: § 39b SGB XI
  articleSlug: taking-a-break
  reviewedOn: 2027-01-10

- code: short_term_care
  term:
    de: Kurzzeitpflege
    en: Short-term care (Kurzzeitpflege)
  definition:
    de: Ein vorübergehender Aufenthalt in einer Pflegeeinrichtung, etwa nach dem Krankenhaus. Ab Pflegegrad 2 zahlt die Kasse die Pflegekosten aus dem Überbrückungsbetrag. Unterkunft und Essen zahlen Sie selbst.
    en: A temporary stay in a care facility, for example after hospital. From care level 2 the fund pays the care costs from the bridging budget. You pay for lodging and meals.
  legalBasis: § 42 SGB XI
  articleSlug: taking-a-break
  reviewedOn: 2027-01-10

- code: day_night_care
  term:
    de: Tages- und Nachtpflege
    en: Day and night care (Tages- und Nachtpflege)
  definition:
    de: Betreuung in einer Einrichtung für einen Teil des Tages, auch „teilstationär“ genannt. Ab Pflegegrad 2 gibt es dafür ein eigenes Budget, das Ihr Pflegegeld nicht kürzt.
    en: Care in a facility for part of the day, also called “teilstationär”. From care level 2 it has its own budget, which does not reduce the care allowance.
  legalBasis: § 41 SGB XI
  articleSlug: choosing-day-care
  reviewedOn: 2027-01-10

- code: residential_care
  term:
    de: Vollstationäre Pflege
    en: Residential care (Vollstationäre Pflege)
  definition:
    de: Dauerhafte Pflege im Heim. Die Kasse zahlt ab Pflegegrad 2 einen festen Betrag zu den Pflegekosten. Den Rest sowie Unterkunft, Essen und Investitionskosten tragen die Bewohner.
    en: Permanent care in a home. From care level 2 the fund pays a fixed amount towards the care costs. Residents pay the rest, as well as lodging, meals and investment costs.
  legalBasis: § 43 SGB XI
  articleSlug: choosing-a-care-home
  reviewedOn: 2027-01-10

- code: residential_supplement
  term:
    de: Leistungszuschlag
    en: Care home supplement (Leistungszuschlag)
  definition:
    de: Im Heim übernimmt die Kasse einen Teil des Eigenanteils an den Pflegekosten. Dieser Teil wächst mit der Dauer des Aufenthalts. Die Kasse zahlt ihn direkt ans Heim.
    en: In a care home, the fund takes over part of the resident's share of the care costs. That part grows with the length of the stay. The fund pays it straight to the home.
  legalBasis: § 43c SGB XI
  articleSlug: choosing-a-care-home
  reviewedOn: 2027-01-10

- code: investment_costs
  term:
    de: Investitionskosten
    en: Investment costs (Investitionskosten)
  definition:
    de: Kosten des Anbieters für Gebäude und Ausstattung. Er darf sie gesondert berechnen, und Sie zahlen sie selbst. Fragen Sie vor der Unterschrift danach.
    en: The provider's costs for buildings and equipment. It may bill them separately, and you pay them yourself. Ask about them before you sign.
  legalBasis: § 82 SGB XI
  reviewedOn: 2027-01-10

- code: care_contract
  term:
    de: Versorgungsvertrag
    en: Approval contract (Versorgungsvertrag)
  definition:
    de: Der Vertrag, mit dem die Pflegekassen einen Dienst oder eine Einrichtung zulassen. Er ist etwas anderes als der Pflegevertrag, den Sie selbst mit dem Dienst schließen.
    en: The contract by which the care funds approve a service or facility. It differs from the Pflegevertrag, which you make with the service yourself.
  legalBasis: § 72 SGB XI
  articleSlug: choosing-a-care-service
  reviewedOn: 2027-01-10

- code: assignment
  term:
    de: Abtretung
    en: Assignment (Abtretung)
  definition:
    de: Damit erlauben Sie einem Anbieter, eine Leistung direkt mit der Kasse abzurechnen. Beim Entlastungsbetrag und einigen anderen Leistungen wirkt das erst, wenn die versicherte Person es der Kasse mitteilt. Unterschreiben Sie nie blanko.
    en: This lets a provider bill the fund directly for a benefit. For the relief amount and some other benefits it takes effect only once the insured person notifies the fund. Never sign a blank one.
  legalBasis: § 35b SGB XI
  articleSlug: changes-in-2027
  reviewedOn: 2027-01-10

- code: technical_aids
  term:
    de: Pflegehilfsmittel
    en: Care aids (Pflegehilfsmittel)
  definition:
    de: Geräte, die die Pflege erleichtern oder selbstständiger machen, etwa ein Pflegebett. Es gibt sie ab Pflegegrad 1, meist leihweise. Verbrauchsartikel zahlt die Pflegekasse nur noch bis zum {{age:consumable_aids}}. Geburtstag.
    en: Equipment that eases care or increases independence, such as a care bed. It is available from care level 1, mostly on loan. The care fund now pays for consumables only for people under {{age:consumable_aids}}.
  legalBasis: § 40 SGB XI
  articleSlug: protecting-your-back
  reviewedOn: 2027-01-10

- code: emergency_call
  term:
    de: Hausnotruf
    en: Home emergency call (Hausnotruf)
  definition:
    de: Ein Knopf am Handgelenk oder Hals, der eine Zentrale ruft. Die Pflegekasse kann ab Pflegegrad 1 den Grundtarif übernehmen, wenn jemand viel allein ist. Extras kosten meist zusätzlich.
    en: A button on the wrist or round the neck that calls a response centre. From care level 1 the fund can pay the basic rate if someone is alone a lot. Extras usually cost more.
  legalBasis: § 40 SGB XI
  articleSlug: preventing-falls
  reviewedOn: 2027-01-10

- code: home_adaptation
  term:
    de: Wohnumfeldverbessernde Maßnahme
    en: Home adaptation (Wohnumfeldverbessernde Maßnahme)
  definition:
    de: Ein Umbau, der die Pflege zu Hause ermöglicht oder deutlich erleichtert. Die Kasse kann bis zu {{benefit:home_adaptation}} je Maßnahme dazugeben. Beantragen Sie das, bevor die Arbeiten beginnen.
    en: Building work that makes care at home possible or much easier. The fund can contribute up to {{benefit:home_adaptation}} per measure. Apply before the work starts.
  legalBasis: § 40 SGB XI
  articleSlug: preventing-falls
  reviewedOn: 2027-01-10

- code: care_counselling
  term:
    de: Pflegeberatung
    en: Care counselling (Pflegeberatung)
  definition:
    de: Kostenlose persönliche Beratung mit einem Versorgungsplan, auf Wunsch zu Hause. Sie steht Ihnen schon ab dem Antrag zu. Fragen Sie die Pflegekasse oder einen Pflegestützpunkt.
    en: Free personal advice with a care plan, at home on request. You are entitled to it as soon as you apply. Ask the care fund or a care advice centre.
  legalBasis: § 144 SGB XI
  reviewedOn: 2027-01-10

- code: advice_visit
  term:
    de: Beratungsbesuch
    en: Advice visit (Beratungsbesuch)
  definition:
    de: Ein kostenloser Besuch, etwa durch einen Pflegedienst. Wer Pflegegeld bekommt, muss ihn alle {{number:advice_visit_interval_months}} Monate abrufen. Sonst wird das Pflegegeld gekürzt.
    en: A free visit, for example by a care service. Anyone who receives care allowance must arrange one every {{number:advice_visit_interval_months}} months. Otherwise the allowance is cut.
  legalBasis: § 37 SGB XI
  reviewedOn: 2027-01-10

- code: care_support_centre
  term:
    de: Pflegestützpunkt
    en: Care advice centre (Pflegestützpunkt)
  definition:
    de: Eine Stelle vor Ort, die kostenlos und unabhängig zur Pflege berät. Es gibt sie dort, wo das Bundesland sie eingerichtet hat.
    en: A local office that gives free, independent advice on care. They exist where the federal state has set them up.
  legalBasis: § 7e SGB XI
  reviewedOn: 2027-01-10

- code: care_course
  term:
    de: Pflegekurs
    en: Care course (Pflegekurs)
  definition:
    de: Eine kostenlose Schulung für Angehörige und Ehrenamtliche, auch zu Hause. Ein Pflegegrad ist dafür nicht nötig. Fragen Sie die Pflegekasse.
    en: Free training for relatives and volunteers, also at home. No care level is needed. Ask the care fund.
  legalBasis: § 45 SGB XI
  articleSlug: protecting-your-back
  reviewedOn: 2027-01-10

- code: care_support_allowance
  term:
    de: Pflegeunterstützungsgeld
    en: Care support allowance (Pflegeunterstützungsgeld)
  definition:
    de: Ersatz für den Lohn, wenn Angehörige in einer akuten Pflegesituation kurz der Arbeit fernbleiben. Der Antrag gehört unverzüglich zur Pflegekasse der gepflegten Person.
    en: Replacement pay for relatives who briefly stay off work in an acute care situation. They apply without delay to the care fund of the person in care.
  legalBasis: § 44a SGB XI
  articleSlug: leave-from-work
  reviewedOn: 2027-01-10

- code: lasting_power_of_attorney
  term:
    de: Vorsorgevollmacht
    en: Lasting power of attorney (Vorsorgevollmacht)
  definition:
    de: Darin bestimmt ein Mensch, wer für ihn handeln soll, wenn er selbst nicht mehr entscheiden kann. Eine Vollmacht nur für die Pflegekasse ersetzt sie nicht.
    en: In it a person names who should act for them when they can no longer decide. An authority for the care fund alone does not replace it.
  articleSlug: powers-of-attorney
  reviewedOn: 2027-01-10

- code: social_assistance
  term:
    de: Hilfe zur Pflege
    en: Help with care costs (Hilfe zur Pflege)
  definition:
    de: Sozialhilfe für Pflegekosten, die Einkommen, Vermögen und Pflegekasse nicht decken. Sie beginnt erst, wenn das Sozialamt von dem Bedarf weiß.
    en: Social assistance for care costs that income, assets and the care fund do not cover. It starts only once the Sozialamt knows of the need.
  legalBasis: §§ 18, 94 SGB XII
  articleSlug: help-from-the-sozialamt
  reviewedOn: 2027-01-10
