/* Colours, type and page frame. The colours are those of the app's constants/theme/colors.ts. */
:root {
  color-scheme: light dark;
  --background: #edf2ea;
  --surface: #fffdf9;
  --track: #dfe7db;
  --primary: #1b7350;
  --on-primary: #ffffff;
  --primary-container: #d9f2e6;
  --on-surface: #2b2a28;
  --on-surface-variant: #6b6257;
  --outline: #857b6e;
  --divider: #e1d7c7;
  --error: #a5443c;
  --hero: #1b5e4a;
  --on-hero: #ffffff;
  --on-hero-variant: #cfe8db;
  --hero-decoration: rgb(255 255 255 / 7%);
  --task: #92400e;
  --task-container: #fef3c7;
  --neutral: #5c544a;
  --neutral-container: #eee8dd;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #131a16;
    --surface: #1f2823;
    --track: #2c3831;
    --primary: #7ad4a9;
    --on-primary: #0c2a1d;
    --primary-container: #1d3d2f;
    --on-surface: #f1eee7;
    --on-surface-variant: #bab5a9;
    --outline: #8f9488;
    --divider: #343f38;
    --error: #f2a59d;
    --task: #f5cb7a;
    --task-container: #40321a;
    --neutral: #d2ccc0;
    --neutral-container: #34372f;
  }
}

@font-face {
  font-family: Roboto;
  font-weight: 400;
  font-display: swap;
  src: url('/static/fonts/Roboto');
}
@font-face {
  font-family: Roboto;
  font-weight: 600;
  font-display: swap;
  src: url('/static/fonts/RobotoMedium');
}
@font-face {
  font-family: Roboto;
  font-weight: 700;
  font-display: swap;
  src: url('/static/fonts/RobotoBold');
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
    1rem/1.4 Roboto,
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
footer,
fieldset,
.field {
  display: grid;
  gap: 0.5rem;
}
footer {
  grid-template-columns: repeat(auto-fit, minmax(min(16rem, 100%), 1fr));
  gap: 0.75rem 1.5rem;
  padding-top: 1rem;
  border-top: 1px solid var(--divider);
}
footer,
.secondary,
dt {
  color: var(--on-surface-variant);
  font-size: 0.875rem;
}
