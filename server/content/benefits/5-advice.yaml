- code: care_counselling
  name: { de: Pflegeberatung, en: Care counselling }
  official_name: Pflegeberatung
  section: general
  payment_mode: free_service
  care_level_min: 0
  provider_category: counselling
  legal_basis: §§ 7a, 7b (Fassung bis 2026), § 144 Abs. 4 SGB XI
  reviewed_on: 2027-01-10
  review_due_on: 2027-07-01
  summary: { de: Auf Wunsch zu Hause, en: At home if you wish }
  description:
    de: Eine Fachkraft klärt mit Ihnen, welche Hilfe passt, und schreibt einen Versorgungsplan.
    en: An adviser works out with you which help fits, and writes a care plan.
  conditions:
    de: Der Antrag auf einen Pflegegrad genügt. Die Kasse muss danach einen Termin innerhalb von {{number:care_counselling_offer_weeks}} Wochen oder einen Gutschein anbieten. Ab Juli 2028 tritt die Pflegebegleitung an ihre Stelle.
    en: Applying for a care level is enough. The fund must then offer a date within {{number:care_counselling_offer_weeks}} weeks, or a voucher. From July 2028 the “Pflegebegleitung” replaces it.
  how_to:
    - de: Rufen Sie die Pflegekasse oder einen Pflegestützpunkt an.
      en: Call the care fund or a care advice centre (Pflegestützpunkt).
    - de: Sagen Sie, wenn die Beratung zu Hause stattfinden soll.
      en: Say so if you would like the counselling at home.
  versions:
    - valid_from: 2025-01-01
      valid_to: 2028-07-01

- code: advice_visit
  name: { de: Beratungsbesuch, en: Advice visit }
  official_name: Beratungsbesuch
  section: general
  payment_mode: free_service
  care_level_min: 1
  living_situation: home
  provider_category: counselling
  legal_basis: § 37 Abs. 3 SGB XI
  reviewed_on: 2027-01-10
  review_due_on: 2027-07-01
  summary: { de: Pflicht bei Pflegegeld, en: Required with care allowance }
  description:
    de: Eine Pflegefachkraft kommt vorbei, gibt Tipps und sieht, ob die Pflege gut gelingt.
    en: A nurse comes round, gives tips and checks that the care is going well.
  conditions:
    de: Wer Pflegegeld bekommt, muss den Besuch jedes halbe Jahr abrufen. Sonst wird es gekürzt und später gestrichen. Ohne Pflegegeld und ohne Umwandlung ist er freiwillig.
    en: Anyone who gets the care allowance must have the visit every half-year, or the allowance is cut and later withdrawn. Without the allowance or the conversion it is voluntary.
  how_to:
    - de: Vereinbaren Sie den Termin mit einem Pflegedienst oder einer anerkannten Beratungsstelle.
      en: Arrange the date with a care service or a recognised advice centre.
    - de: Der erste Besuch findet zu Hause statt. Jeder zweite geht auch per Video.
      en: The first visit takes place at home. Every second one can be by video.
  versions:
    - valid_from: 2026-01-01
      valid_to: 2028-07-01

- code: care_course
  name: { de: Pflegekurs, en: Care course }
  official_name: Pflegekurs
  section: general
  payment_mode: free_service
  care_level_min: 0
  provider_category: counselling
  legal_basis: § 45 SGB XI
  reviewed_on: 2027-01-10
  review_due_on: 2027-07-01
  summary: { de: Handgriffe lernen, en: Learn the practical skills }
  description:
    de: Sie lernen, wie Pflege leichter geht und wie Sie dabei auf sich achten. Die Schulung kann auch zu Hause stattfinden.
    en: You learn how to make care easier and how to look after yourself. The training can also take place at home.
  conditions:
    de: Für Angehörige und Ehrenamtliche. Ein Pflegegrad ist nicht nötig.
    en: For relatives and volunteers. No care level is needed.
  how_to:
    - de: Fragen Sie die Pflegekasse nach Kursen in Ihrer Nähe oder einer Schulung zu Hause.
      en: Ask the care fund about courses near you or training at home.
  versions:
    - valid_from: 2025-01-01
