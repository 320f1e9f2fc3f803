export const home = {
  greeting: 'Guten Tag, {{name}}',
  nextStep: 'Ihr nächster Schritt',
  tiles: {
    estimate: 'Pflegegrad einschätzen',
    letter: 'Antrag schreiben',
    logbook: 'Tagebuch lesen',
    benefits: 'Leistungen ansehen',
    providers: 'Hilfe finden',
  },
};
