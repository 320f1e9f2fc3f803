export const home = {
  greeting: 'Guten Tag, {{name}}',
  nextStep: 'Ihr nächster Schritt',
  tiles: {
    estimate: 'Pflegegrad einschätzen',
    letter: 'Antrag schreiben',
    providers: 'Hilfe finden',
  },
};
