/* Colours, type and page frame, with the values of the app's constants/theme/. */
:root {
  color-scheme: light dark;
  --background: light-dark(#edf2ea, #131a16);
  --surface: light-dark(#fffdf9, #1f2823);
  --track: light-dark(#dfe7db, #2c3831);
  --primary: light-dark(#1b7350, #7ad4a9);
  --on-primary: light-dark(#ffffff, #0c2a1d);
  --primary-container: light-dark(#d9f2e6, #1d3d2f);
  --on-surface: light-dark(#2b2a28, #f1eee7);
  --on-surface-variant: light-dark(#6b6257, #bab5a9);
  --outline: light-dark(#857b6e, #8f9488);
  --divider: light-dark(#e1d7c7, #343f38);
  --error: light-dark(#a5443c, #f2a59d);
  --hero: #1b5e4a;
  --on-hero: #ffffff;
  --on-hero-variant: #cfe8db;
  --hero-decoration: rgb(255 255 255 / 7%);
  --task: light-dark(#92400e, #f5cb7a);
  --task-container: light-dark(#fef3c7, #40321a);
  --neutral: light-dark(#5c544a, #d2ccc0);
  --neutral-container: light-dark(#eee8dd, #34372f);
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 41rem;
  margin: 0 auto;
  padding: 1rem 20px 2rem;
  background: var(--background);
  color: var(--on-surface);
  font:
    1rem/1.4 Figtree,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 1.75rem;
  line-height: 1.2;
  letter-spacing: -0.015em;
  hyphens: auto;
}
h2 {
  font-size: 1.25rem;
  line-height: 1.3;
}
a {
  color: var(--primary);
  font-weight: 600;
}
:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}
header,
main,
main form {
  display: grid;
  gap: 1rem;
}
main {
  margin: 1.25rem 0 2rem;
  gap: 1.25rem;
}
section,
fieldset,
.field {
  display: grid;
  gap: 0.5rem;
}
footer {
  padding-top: 1rem;
  border-top: 1px solid var(--divider);
}
footer,
.secondary,
dt {
  color: var(--on-surface-variant);
  font-size: 0.875rem;
}
