export const home = {
  greeting: 'Guten Tag, {{name}}',
  shortGreeting: 'Guten Tag',
  nextStep: 'Ihr nächster Schritt',
  memberNextStep: 'Das steht an',
  tiles: {
    estimate: 'Pflegegrad einschätzen',
    letter: 'Antrag schreiben',
    logbook: 'Tagebuch mitlesen',
    benefits: 'Leistungen ansehen',
    providers: 'Hilfe vor Ort finden',
  },
};
