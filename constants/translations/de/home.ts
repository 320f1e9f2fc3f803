export const home = {
  greeting: 'Guten Tag, {{name}}',
  nextStep: 'Ihr nächster Schritt',
  memberNextStep: 'Das steht an',
  tiles: {
    estimate: 'Pflegegrad einschätzen',
    letter: 'Antrag schreiben',
    logbook: 'Tagebuch mitlesen',
    benefits: 'Leistungen ansehen',
    providers: 'Hilfe finden',
  },
};
