export const home = {
  greeting: 'Guten Tag, {{name}}',
  nextStep: 'Ihr nächster Schritt',
  memberNextStep: 'Das steht an',
  tiles: {
    estimate: 'Pflegegrad\neinschätzen',
    letter: 'Antrag\nschreiben',
    logbook: 'Tagebuch\nmitlesen',
    benefits: 'Leistungen\nansehen',
    providers: 'Hilfe\nfinden',
  },
};
