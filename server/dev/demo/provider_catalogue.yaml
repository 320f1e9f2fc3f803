# Invented providers are composed from these kinds and districts. Prices vary around the given cents.
kinds:
  day_care:
    names: ['Tagespflege {district}', 'Tagestreff {district}', 'Haus Sonnenblick {district}']
    description: >-
      Bis zu 16 Gäste verbringen bei uns den Tag, montags bis freitags von 8 bis 16 Uhr. Wir
      frühstücken gemeinsam, kochen frisch und gehen bei jedem Wetter kurz in den Garten. Abends
      sind alle wieder zu Hause.
    legal_status: [has_care_contract]
    specialities: [dementia, transport, barrier_free]
    offers:
      - title: Tagespflege, ganzer Tag
        billing_mode: care_fund
        price_cents: 10000
        private_share_cents: 2100
        unit: day
        benefit_codes: [day_night_care, relief_amount]
        cover_note: Pflege und Betreuung rechnen wir mit der Pflegekasse ab. Essen, Unterkunft und Investitionskosten zahlen Sie selbst.
      - title: Schnuppertag
        billing_mode: free
        unit: once
        cover_note: Ein Tag zum Kennenlernen, mit Mittagessen. Angehörige sind willkommen.
  home_care:
    names: ['Pflegedienst {district}', 'Sozialstation {district}', 'Pflegeteam {district}']
    description: >-
      Wir kommen nach Hause und helfen beim Waschen, Anziehen und Essen. Ein kleines, festes Team
      kennt die Gewohnheiten. Vor dem ersten Einsatz bekommen Sie einen schriftlichen
      Kostenvoranschlag.
    legal_status: [has_care_contract]
    specialities: [dementia, night_and_weekend, palliative_care, wound_care, children]
    offers:
      - title: Körperpflege zu Hause
        billing_mode: care_fund
        price_cents: 6200
        private_share_cents: 300
        unit: hour
        benefit_codes: [home_care_in_kind]
        cover_note: Wir rechnen mit der Pflegekasse ab. Die Investitionskosten zahlen Sie selbst.
      - title: Vertretung für Angehörige
        billing_mode: care_fund
        price_cents: 4500
        unit: hour
        benefit_codes: [substitute_care, relief_amount]
        cover_note: Betreuung, wenn Sie verhindert sind oder eine Pause brauchen.
      - title: Erstgespräch zu Hause
        billing_mode: free
        unit: once
        cover_note: Etwa eine Stunde, unverbindlich.
  household_help:
    names: ['Alltagshilfe {district}', 'Helfende Hände {district}', 'Nachbarschaftsdienst {district}']
    description: >-
      Wir putzen, waschen, kaufen ein und begleiten zum Arzt oder beim Spaziergang. Es kommt
      möglichst immer dieselbe Person, bei Urlaub eine Vertretung.
    legal_status: [is_recognized_support_service]
    specialities: [dementia, transport]
    offers:
      - title: Hilfe im Haushalt
        billing_mode: in_app
        price_cents: 3400
        unit: hour
        benefit_codes: [relief_amount, in_kind_conversion]
        cover_note: Die Anfahrt ist enthalten. Unsere Rechnung können Sie bei der Pflegekasse einreichen.
      - title: Fensterputz und Gartenarbeit
        billing_mode: in_app
        price_cents: 3900
        unit: hour
        cover_note: Diese Arbeiten zahlen Sie selbst.
  emergency_call:
    names: ['Hausnotruf {district}', 'Notrufzentrale {district}']
    description: >-
      Ein Knopf am Handgelenk verbindet rund um die Uhr mit unserer Zentrale. Wir rufen Angehörige,
      unseren Bereitschaftsdienst oder den Rettungsdienst, so wie Sie es festlegen.
    legal_status: [has_supply_contract]
    specialities: [night_and_weekend, home_visits]
    offers:
      - title: Hausnotruf Basis
        billing_mode: care_fund
        price_cents: 2700
        unit: month
        benefit_codes: [emergency_call]
        cover_note: Gerät, Knopf und Zentrale. Wir helfen beim Antrag an die Pflegekasse.
      - title: Hausnotruf mit Schlüsseldienst
        billing_mode: care_fund
        price_cents: 4900
        private_share_cents: 2200
        unit: month
        benefit_codes: [emergency_call]
        cover_note: Den hinterlegten Schlüssel und den Bereitschaftsdienst zahlen Sie selbst.
  assistive_device:
    names: ['Sanitätshaus {district}', 'Reha-Technik {district}']
    description: >-
      Pflegebetten, Rollatoren und Hilfen fürs Bad. Wir messen zu Hause aus, liefern, bauen auf und
      erklären alles in Ruhe.
    legal_status: [has_supply_contract]
    specialities: [home_visits, barrier_free, children]
    offers:
      - title: Pflegebett mit Aufbau
        billing_mode: care_fund
        price_cents: 89000
        unit: once
        benefit_codes: [technical_aids]
        cover_note: Bitte erst die Zusage der Pflegekasse abwarten. Oft stellt sie das Bett leihweise.
      - title: Haltegriffe im Bad
        billing_mode: in_app
        price_cents: 18900
        unit: once
        benefit_codes: [home_adaptation]
        cover_note: Zwei Griffe mit Montage. Beantragen Sie den Zuschuss, bevor wir anfangen.
  counselling:
    names: ['Pflegeberatung {district}', 'Beratungsstelle {district}']
    description: >-
      Wir hören zu, sortieren mit Ihnen die nächsten Schritte und helfen bei Anträgen. Die Beratung
      ist unabhängig von Pflegediensten.
    legal_status: []
    specialities: [home_visits, dementia, barrier_free]
    offers:
      - title: Pflegeberatung
        billing_mode: free
        unit: once
        benefit_codes: [care_counselling]
        cover_note: Bei uns, am Telefon oder zu Hause.
      - title: Beratungsbesuch zum Pflegegeld
        billing_mode: free
        unit: once
        benefit_codes: [advice_visit]
        cover_note: Den Nachweis schicken wir an die Pflegekasse.
      - title: Pflegekurs für Angehörige
        billing_mode: free
        unit: once
        benefit_codes: [care_course]
        cover_note: Vier Abende in kleiner Runde.

# One provider per district. The kinds repeat in this order.
kind_order: [home_care, household_help, counselling, emergency_call, assistive_device, day_care, home_care, day_care, household_help]
streets: [Lindenstraße, Gartenweg, Schillerstraße, Am Markt, Birkenallee, Mühlenweg, Parkstraße, Kirchplatz]
cities:
  Leipzig: { Südvorstadt: '04275', Waldstraßenviertel: '04105', am Ring: '04103', Lindenau: '04177', Plagwitz: '04229', Grünau: '04209', Connewitz: '04277', Paunsdorf: '04328', Reudnitz: '04317', Eutritzsch: '04129', Stötteritz: '04299', Schönefeld: '04347', Leutzsch: '04179', Möckern: '04159', Engelsdorf: '04319', Wiederitzsch: '04158', Liebertwolkwitz: '04288', Knauthain: '04249' }
  Berlin: { Mitte: '10115', Kreuzberg: '10961', Schöneberg: '10823', Wedding: '13353', Pankow: '13187', Moabit: '10551', Neukölln: '12043', Friedrichshain: '10245', Steglitz: '12163' }
  Hamburg: { Altstadt: '20095', Eimsbüttel: '20255', Ottensen: '22765', Barmbek: '22305', Wandsbek: '22041', Winterhude: '22303', Hamm: '20535', Eppendorf: '20249', Harburg: '21073' }
  München: { Lehel: '80538', Schwabing: '80801', Haidhausen: '81667', Sendling: '81371', Neuhausen: '80634', Giesing: '81541', Laim: '80686', Bogenhausen: '81675', Pasing: '81241' }
  Köln: { am Dom: '50667', Ehrenfeld: '50823', Nippes: '50733', Deutz: '50679', Sülz: '50937', Lindenthal: '50931', Kalk: '51103', Mülheim: '51063', Zollstock: '50969' }
  Frankfurt am Main: { am Römer: '60311', Bornheim: '60385', Sachsenhausen: '60594', Bockenheim: '60487', Nordend: '60318', Gallus: '60326', Niederrad: '60528', Ostend: '60314', Rödelheim: '60489' }
  Stuttgart: { am Schlossgarten: '70173', Heslach: '70199', Bad Cannstatt: '70372', Feuerbach: '70469', Degerloch: '70597', Botnang: '70195', Gablenberg: '70186', Möhringen: '70567', Zuffenhausen: '70435' }
  Düsseldorf: { Carlstadt: '40213', Bilk: '40223', Pempelfort: '40477', Oberkassel: '40545', Flingern: '40235', Derendorf: '40476', Eller: '40229', Gerresheim: '40625', Benrath: '40597' }
  Dresden: { Friedrichstadt: '01067', Neustadt: '01099', Striesen: '01309', Löbtau: '01159', Pieschen: '01127', Johannstadt: '01307', Plauen: '01187', Cotta: '01157', Leuben: '01257' }
  Hannover: { am Kröpcke: '30159', Linden: '30449', List: '30161', Südstadt: '30171', Nordstadt: '30167', Döhren: '30519', Vahrenwald: '30165', Kleefeld: '30625', Ricklingen: '30459' }
  Nürnberg: { St. Lorenz: '90402', St. Johannis: '90419', Gostenhof: '90429', Maxfeld: '90409', Gleißhammer: '90478', Schweinau: '90441', Mögeldorf: '90482', Gibitzenhof: '90443', Langwasser: '90473' }
  Bremen: { am Wall: '28195', Findorff: '28215', Walle: '28217', Schwachhausen: '28209', Ostertor: '28203', Hastedt: '28207', Horn: '28359', Woltmershausen: '28197', Huchting: '28259' }

# Day care centres around the demo family's postcode. Their values replace those of the kind.
featured:
  - name: Tagespflege am Auwald
    street: Am Auwald 12
    postcode: '04105'
    lat: 51.3535
    lng: 12.3552
    specialities: [dementia, transport]
    availability: available
    price_cents: 9700
    private_share_cents: 1900
  - name: Haus Lindenblüte
    street: Lindenblütenweg 4
    postcode: '04315'
    lat: 51.3446
    lng: 12.4101
    specialities: [transport]
    availability: available_later
    price_cents: 10600
    private_share_cents: 2400
  - name: Treffpunkt Gohlis
    street: Gohliser Anger 27
    postcode: '04157'
    lat: 51.3799
    lng: 12.3672
    specialities: [dementia]
    availability: waiting_list
    price_cents: 9200
    private_share_cents: 1700
  - name: Tagestreff am Silbersee
    street: Seeweg 9
    postcode: '04279'
    lat: 51.2956
    lng: 12.3961
    specialities: [dementia, transport, barrier_free]
    availability: available
    price_cents: 10200
    private_share_cents: 2200
