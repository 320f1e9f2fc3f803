slug: powers-of-attorney
category: paperwork
position: 230
tags: [dementia]
careLevels: [0, 1, 2, 3, 4, 5]
publishedAt: 2027-01-01T00:00:00Z
reviewedOn: 2027-01-10
title:
  de: 'Vollmachten: Wer darf unterschreiben?'
  en: 'Powers of attorney: who may sign?'
summary:
  de: Auch Kinder und Ehepartner brauchen eine Vollmacht. Welche Sie zuerst besorgen sollten.
  en: Even children and spouses need written authority. Which one to get first.
keywords:
  de: Vorsorgevollmacht, Patientenverfügung, Betreuung, Betreuer, Unterschrift, Bankvollmacht, vertreten, Generalvollmacht, Vormund, entmündigen, Notar, Konto, geschäftsfähig, Betreuungsgericht
  en: power of attorney, living will, guardian, signature, bank, authority, notary, account, capacity, guardianship
bodyMarkdown:
  de: |
    Tochter, Sohn oder Ehepartner zu sein, berechtigt nicht dazu, für einen anderen Erwachsenen Anträge zu stellen. Eheleute haben nur ein enges Notvertretungsrecht. Viele merken das erst, wenn die Kasse am Telefon keine Auskunft gibt oder eine Frist läuft. Auch eine Rolle im Pflegekreis dieser App ist keine Vollmacht.

    ## Für heute: die Vollmacht für die Pflegekasse

    Eine Seite genügt. Darauf stehen Namen, Geburtsdaten und Anschriften von Ihnen beiden und das, was Sie dürfen: Anträge stellen, Widerspruch einlegen, Akten einsehen, Gesundheitsauskünfte und Post erhalten. Es unterschreibt die Person, die die Vollmacht **gibt.**

    Danach muss sich die Kasse an Sie wenden. Das hat eine Folge: Ein Bescheid an Sie kann die Widerspruchsfrist in Gang setzen. Sorgen Sie also dafür, dass Ihre Post auch im Urlaub geöffnet wird. Die Vollmacht lässt sich widerrufen; der Widerruf wirkt, sobald er bei der Kasse eingeht.

    ## Für später: die Vorsorgevollmacht

    Die Vollmacht für die Kasse ersetzt keine [Vorsorgevollmacht](glossary:lasting_power_of_attorney). Diese regelt, wer handeln soll, wenn jemand selbst nicht mehr entscheiden kann, etwa bei Gesundheit, Wohnung und Geld. Sie setzt großes Vertrauen voraus. Lassen Sie sich bei einem Betreuungsverein, der Betreuungsbehörde oder einem Notariat beraten, besonders wenn es ein Haus gibt. Fragen Sie die Bank, welche Form sie verlangt. Wünsche zur medizinischen Behandlung gehören in eine Patientenverfügung, die Sie am besten mit der Hausarztpraxis besprechen.

    ## Warten Sie nicht

    Eine Vollmacht kann nur geben, wer ihre Bedeutung noch versteht. Bei beginnender Demenz ist das oft noch möglich, später nicht mehr. Dann bestellt in der Regel das Gericht eine rechtliche Betreuung, und das braucht Zeit.

    Das Gespräch fällt leichter, wenn Sie bei sich anfangen: „Ich regle gerade, wer für mich entscheidet, falls mir etwas passiert. Wollen wir das zusammen machen?“ Beziehen Sie Geschwister früh ein, damit später kein Misstrauen entsteht.

    > **Gut zu wissen:** Unterschreiben Sie nie mit dem Namen der anderen Person. Nehmen Sie Ihren eigenen, schreiben Sie „in Vollmacht“ dazu und legen Sie eine Kopie der Vollmacht bei.
  en: |
    Being a daughter, son or spouse does not entitle you to make applications for another adult. Spouses have only a narrow emergency authority. Many people find this out when the fund refuses information on the phone or a deadline is running. A role in this app's care circle is no power of attorney either.

    ## For today: authority to deal with the care fund

    One page is enough. It gives the names, birth dates and addresses of you both and what you may do: make applications, object, inspect files, and receive health information and mail. It is signed by the person who **grants** the authority.

    After that the fund must deal with you. This has a consequence: a notice sent to you can start the objection period. So make sure your mail is opened while you are on holiday too. The authority can be revoked; the revocation takes effect when it reaches the fund.

    ## For later: the lasting power of attorney

    Authority for the fund does not replace a [Vorsorgevollmacht](glossary:lasting_power_of_attorney). That document says who should act when someone can no longer decide, for example on health, housing and money. It takes great trust. Get advice from a guardianship association (Betreuungsverein), the guardianship authority or a notary, especially if there is a house. Ask the bank which form it requires. Wishes about medical treatment belong in a living will (Patientenverfügung), best discussed with the family doctor.

    ## Do not wait

    Only someone who still understands what a power of attorney means can grant one. In early dementia that is often still possible; later it is not. A court then usually appoints a legal guardian, and that takes time.

    The conversation is easier if you start with yourself: “I am sorting out who decides for me if something happens. Shall we do it together?” Involve brothers and sisters early, so that no mistrust grows later.

    > **Good to know:** Never sign with the other person's name. Use your own, add “in Vollmacht” and enclose a copy of the power of attorney.
steps:
  - n: 1
    text:
      de: Nachsehen, ob es schon eine Vollmacht gibt und wo das Original liegt.
      en: Check whether a power of attorney exists and where the original is.
  - n: 2
    text:
      de: In Ruhe besprechen, wer wofür zuständig sein soll.
      en: Discuss calmly who should be responsible for what.
  - n: 3
    text:
      de: Die Vollmacht für die Pflegekasse unterschreiben lassen und einsenden.
      en: Have the authority for the care fund signed and send it in.
  - n: 4
    text:
      de: Einen Beratungstermin zur Vorsorgevollmacht vereinbaren.
      en: Book an appointment for advice on a lasting power of attorney.
  - n: 5
    text:
      de: Bei der Bank nach einer Kontovollmacht fragen.
      en: Ask the bank about authority over the account.
action:
  kind: letter
  code: power_of_attorney
  label:
    de: Vollmacht erstellen
    en: Create the power of attorney
sources:
  - label:
      de: §§ 13, 37 SGB X
      en: §§ 13, 37 SGB X
  - label:
      de: § 1358 BGB
      en: § 1358 BGB
