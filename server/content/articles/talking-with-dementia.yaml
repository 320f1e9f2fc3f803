slug: talking-with-dementia
category: everyday
position: 60
tags: [dementia]
careLevels: [0, 1, 2, 3, 4, 5]
publishedAt: 2027-01-01T00:00:00Z
reviewedOn: 2027-01-10
title:
  de: Mit Menschen mit Demenz sprechen
  en: Talking with someone who has dementia
summary:
  de: Sätze für immer gleiche Fragen, für Vorwürfe und für „Ich will nach Hause“.
  en: What to say to repeated questions, accusations and “I want to go home”.
keywords:
  de: Alzheimer, vergesslich, verwirrt, wiederholt sich, fragt ständig, beschuldigt mich, erkennt mich nicht, Kommunikation, dement, Gedächtnis, vergisst alles, will nach Hause, geklaut, bestohlen, misstrauisch, lügt, Wahn, durcheinander, Angst, Umgang, beklaut
  en: Alzheimer's, forgetful, confused, repeats questions, accuses me, does not recognise me, memory, wants to go home, stealing, suspicious, paranoid, anxious, robbed
bodyMarkdown:
  de: |
    Mit Demenz geht verloren, was gesagt wurde. Wie es sich angefühlt hat, bleibt oft noch Stunden. Deshalb lohnt es sich kaum, recht zu behalten, aber sehr, freundlich auseinanderzugehen.

    ## So kommen Sie an

    Schalten Sie den Fernseher aus, gehen Sie auf Augenhöhe und sagen Sie den Namen. Ein Satz enthält eine Sache. Zählen Sie danach still bis zehn, bevor Sie ihn mit denselben Worten wiederholen. „Möchtest du Tee?“ ist leichter als „Was möchtest du trinken?“. Zeigen Sie die Tasse dazu. Prüfen Sie auch Brille und Hörgerät. Auf „Weißt du noch?“ und „Das habe ich doch eben gesagt“ verzichten Sie am besten ganz.

    ## Vier schwierige Momente

    **Dieselbe Frage zum zehnten Mal.** Dahinter steckt meist Unsicherheit. Antworten Sie kurz und beruhigen Sie: „Der Arzt kommt um drei. Ich bin dabei und denke daran.“ Geben Sie dann den Händen etwas zu tun.

    **„Du hast mein Geld gestohlen.“** Wer das Weglegen vergessen hat, findet keine andere Erklärung. Verteidigen Sie sich nicht. Sagen Sie: „Dein Portemonnaie ist weg? Das würde mich auch aufregen. Wir suchen zusammen.“ Merken Sie sich die üblichen Verstecke.

    **„Ich will nach Hause.“** Gemeint ist oft Geborgenheit, keine Adresse. Fragen Sie: „Was ist zu Hause am schönsten?“ Manchmal hilft eine Runde um den Block, nach der Sie gemeinsam ankommen.

    **Die Frage nach Verstorbenen.** Die Todesnachricht kann jedes Mal wie neu treffen. Sie müssen nicht lügen. Antworten Sie auf das Gefühl: „Du denkst an deine Mutter. Erzähl mir von ihr.“

    ## Wenn Sie nicht erkannt werden

    Das tut weh, und es sagt nichts darüber, was Sie einander bedeuten. Stellen Sie sich beiläufig vor: „Hallo Mama, ich bin es, Anna.“ Ihre Stimme kann vertraut sein, auch wenn der Name fehlt. Das [Alzheimer-Telefon](tel:030259379514) berät Angehörige auch zu solchen Situationen.

    > **Wann Sie Hilfe rufen:** Demenz verändert sich meist langsam. Wird jemand binnen Stunden viel verwirrter, rufen Sie sofort die Praxis oder die [116 117](tel:116117) an. Bei plötzlicher Sprachstörung oder hängendem Mundwinkel wählen Sie [112](tel:112).
  en: |
    With dementia, what was said gets lost. How it felt often stays for hours. So there is little to gain from being right, and a great deal from parting on friendly terms.

    ## Getting through

    Turn off the television, come down to eye level and say their name. One sentence holds one thing. Then count silently to ten before repeating it in the same words. “Would you like tea?” is easier than “What would you like to drink?” Show the cup as you ask. Check glasses and hearing aid too. It is best to drop “Do you remember?” and “I just told you” altogether.

    ## Four difficult moments

    **The same question for the tenth time.** Insecurity is usually behind it. Answer briefly and reassure: “The doctor is coming at three. I will be here and I will remember.” Then give their hands something to do.

    **“You have stolen my money.”** Someone who has forgotten putting it away has no other explanation. Do not defend yourself. Say: “Your purse is gone? That would upset me too. Let us look together.” Remember the usual hiding places.

    **“I want to go home.”** This often means feeling safe, not an address. Ask: “What is the best thing about home?” Sometimes it helps to walk round the block and arrive together.

    **Asking for someone who has died.** The news can strike as if new every time. You do not have to lie. Answer the feeling: “You are thinking of your mother. Tell me about her.”

    ## If you are not recognised

    It hurts, and it says nothing about what you mean to each other. Introduce yourself in passing: “Hello Mum, it's me, Anna.” Your voice may be familiar even when the name is gone. The [Alzheimer helpline](tel:030259379514) advises relatives on such situations too.

    > **When to call for help:** Dementia usually changes slowly. If someone becomes much more confused within hours, call the practice or [116 117](tel:116117) at once. For sudden speech problems or a drooping mouth, dial [112](tel:112).
steps:
  - n: 1
    text:
      de: Vor dem Gespräch Radio und Fernseher ausschalten.
      en: Turn off the radio and television before talking.
  - n: 2
    text:
      de: Einen kurzen Satz sagen und still bis zehn zählen.
      en: Say one short sentence and count silently to ten.
  - n: 3
    text:
      de: Einen Tag lang nichts richtigstellen, was ungefährlich ist.
      en: For one day, correct nothing that is harmless.
  - n: 4
    text:
      de: Für die häufigste Frage eine beruhigende Antwort festlegen.
      en: Settle on a reassuring answer to the most frequent question.
  - n: 5
    text:
      de: Diese Antwort mit allen teilen, die mithelfen.
      en: Share that answer with everyone who helps.
action:
  kind: providers
  code: counselling
  label:
    de: Beratung finden
    en: Find counselling
sources:
  - label:
      de: Allgemeines Pflegewissen. Es ersetzt keinen ärztlichen Rat.
      en: General care practice. It does not replace medical advice.
  - label:
      de: 'Weiterlesen: Deutsche Alzheimer Gesellschaft'
      en: 'Further reading: German Alzheimer Society'
    url: https://www.deutsche-alzheimer.de
