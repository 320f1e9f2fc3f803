export const home = {
  greeting: 'Guten Tag, {{name}}',
  shortGreeting: 'Hallo',
  nextStep: 'Ihr nächster Schritt',
  memberNextStep: 'Das steht an',
  tiles: {
    estimate: 'Pflegegrad einschätzen',
    letter: 'Antrag schreiben',
    logbook: 'Tagebuch öffnen',
    benefits: 'Leistungen ansehen',
    providers: 'Anbieter finden',
  },
};
