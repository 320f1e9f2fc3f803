/** The stems that begin the later parts of this domain's German compounds, in lower case. */
export const COMPOUND_PARTS = `
  ablauf ableitung abrechnung absturz adresse altersgrenze anbieter änderung anpassung anspruch anteil
  antrag anwendung anzieher arbeit artikel arzt auffällig aufgabe ausfall ausgabe auskünfte ausweis
  automatik beauftragt bedarf bedingt bedürftig beeinträchtigt beginn begleit behelf behörde beitrag beiträge belege
  belehrung berat bereich bericht bescheid bescheinigung bestätigung besuch betrag beträge betreuung betrieb
  bildschirm blendet brief brille bringen bruch brück budget code daten determin dienst druck einander
  einkommen einlagen einricht einsetzung eltern entwurf entzündung erhöhung erkennen erklärung erkrankung
  ernährung fach fähig fehler finanzierung finden fläche frei frist gang gänge gebiet gebrauch gebrochen
  gebühr gefahr gefühl gegangen gehen geld gelegenheit gemein generation gericht geschlagen gesetz gespräch
  gestuft getränk gewicht gezogen grad grenze größe gruppe gymnastik halbjahr hals handlung handschuh haus
  heim hilf hinweis inkontinenz institut intensiv jahr kalender karte kasse katheter kinder klage knopf
  kommt konstellation kontroll kosten kraft kräfte kreis kurs leistung link liste losig mahlzeit material
  maßnahme melder methode ministerium mittel möglich monat nachricht nachweis nahrung navigator nehmen
  nummer öffner partner person pflaster pflege pflicht plan platz praxis preis problem produkt profil prüf
  punkt quartal räume recht reden reform regel regler reinig relevant residenz sach schädig schaft schaltet
  scheid schein schenkel schlaf schließ schloss schluss schlüssel schmerz schneid schrank schreib schrieb
  schrift schritt schürze schutz schwäche seite sendung situation spalten speicher sperre sprach sprech
  sproch spruch ständ standen station stätte stecken steigen stelle stellung stempel steuer stoff störung
  struktur strümpfe stufe stuhl stunde stütz tabelle tablette tagebuch team telefon termin therap training
  treten übernahme überschreit übersicht umfeld umschlag unterhalt unterstütz untersuch verbess verbindung
  verein verfolgung verfügung vergleich verhalten verhinderung verkehr verletzung verlust versicher
  versorgung verständ verteil vertrag vertretung vierteljahr voll vollmacht voranschl vorschrift vorstell
  wechsel weise wert wirkung wissen wort zahl zählen zeit zettel ziehen zimmer zuschlag zuschuss zustand
  zwischen
`
  .trim()
  .split(/\s+/);
