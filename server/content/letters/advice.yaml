# Sending advice that several letter types share. A type includes an entry by its key.

sign:
  icon: sign
  title: { de: Ausdrucken und unterschreiben, en: Print and sign }
  text: { de: Die Anschrift passt in einen Fensterumschlag., en: The address fits a window envelope. }

signObjection:
  icon: sign
  title: { de: Ausdrucken und unterschreiben, en: Print and sign }
  text: { de: Eine E-Mail genügt nicht., en: An e-mail is not enough. }

registeredMail:
  icon: send
  showsDeadline: true
  title: { de: Per Einschreiben oder Fax senden, en: Send by registered post or fax }
  text: { de: Heben Sie den Beleg auf. Er beweist das Datum., en: Keep the receipt. It proves the date. }

mail:
  icon: send
  showsDeadline: true
  title: { de: Per Post oder online einreichen, en: Send by post or submit online }
  text:
    de: Viele Kassen nehmen Briefe auch in ihrer App an.
    en: Many funds also accept letters in their app.

keepCopies:
  icon: copy
  title: { de: Kopien behalten, en: Keep copies }
  text: { de: Auch von allen Belegen und Anlagen., en: Of all receipts and enclosures too. }
