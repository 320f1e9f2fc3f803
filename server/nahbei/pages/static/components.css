.skip-link:not(:focus) {
  position: absolute;
  clip-path: inset(50%);
}
.masthead {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
}
.brand {
  display: flex;
  align-items: center;
  gap: 0.6rem;
  min-height: 48px;
  color: inherit;
  font-size: 1.25rem;
  font-weight: 700;
  line-height: 1.1;
  text-decoration: none;
}
.brand small {
  display: block;
  color: var(--on-surface-variant);
  font-size: 0.875rem;
  font-weight: 400;
}
.brand svg {
  width: 40px;
  fill: var(--primary);
}
.brand path {
  fill: var(--on-primary);
}
nav {
  display: flex;
  flex-wrap: wrap;
  padding: 4px;
  border-radius: 16px;
  background: var(--track);
}
nav a {
  flex: auto;
  align-content: center;
  min-height: 44px;
  padding: 0 0.5rem;
  border-radius: 12px;
  color: var(--neutral);
  text-align: center;
  text-decoration: none;
}
nav a[aria-current] {
  background: var(--surface);
  color: var(--primary);
}

.card,
.hero {
  padding: 16px;
  border-radius: 22px;
  background: var(--surface);
}
.hero {
  padding: 20px;
  background:
    radial-gradient(circle at 95% 0, var(--hero-decoration) 90px, transparent 91px),
    radial-gradient(circle at 5% 130%, var(--hero-decoration) 70px, transparent 71px), var(--hero);
  color: var(--on-hero-variant);
}
.hero strong {
  display: block;
  margin-bottom: 0.25rem;
  color: var(--on-hero);
  font-size: 1.375rem;
  line-height: 1.25;
}
.notice {
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--task-container);
  color: var(--task);
}
.notice a {
  color: inherit;
}
.pill {
  justify-self: start;
  padding: 2px 10px;
  border-radius: 14px;
  background: var(--neutral-container);
  color: var(--neutral);
  font-size: 0.8125rem;
  font-weight: 600;
}
.pill.requested {
  background: var(--task-container);
  color: var(--task);
}
.pill.confirmed,
.notice.success {
  background: var(--primary-container);
  color: var(--primary);
}
.rows {
  padding-block: 2px;
  list-style: none;
}
.rows li + li {
  border-top: 1px solid var(--divider);
}
.rows a {
  position: relative;
  display: grid;
  gap: 3px;
  padding: 14px 24px 14px 0;
  color: inherit;
  font-weight: 400;
  text-decoration: none;
}
.rows a:hover strong {
  text-decoration: underline;
}
.rows a::after,
summary::after {
  position: absolute;
  top: calc(50% - 5px);
  right: 4px;
  width: 9px;
  height: 9px;
  border: solid var(--outline);
  border-width: 2px 2px 0 0;
  content: '';
  rotate: 45deg;
}
dd + dt {
  margin-top: 0.6rem;
}
dd {
  font-weight: 600;
}
@media (min-width: 36rem) {
  dl {
    display: grid;
    grid-template-columns: 9rem 1fr;
    align-items: baseline;
    gap: 0.6rem;
  }
  dd + dt {
    margin-top: 0;
  }
}
.multiline {
  font-weight: 400;
  white-space: pre-wrap;
}

fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}
legend {
  margin-bottom: 0.5rem;
  padding: 0;
}
.field label {
  font-weight: 600;
}
.field input,
textarea {
  width: 100%;
  min-height: 52px;
  padding: 12px 14px;
  border: 1px solid var(--outline);
  border-radius: 14px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}
.field [aria-invalid] {
  border: 2px solid var(--error);
  outline-color: var(--error);
  outline-offset: -1px;
}
input[readonly] {
  border-color: transparent;
  background: var(--neutral-container);
}
.error {
  color: var(--error);
  font-weight: 600;
}
.choice {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 56px;
  padding: 10px 14px;
  border: 2px solid transparent;
  border-radius: 16px;
  background: var(--surface);
  cursor: pointer;
}
.choice:has(:checked) {
  border-color: var(--primary);
  background: var(--primary-container);
}
.choice input {
  flex: none;
  width: 22px;
  height: 22px;
  accent-color: var(--primary);
}
.choice span {
  display: block;
}
form:not(:has([value='available_later']:checked)) .later-only {
  display: none;
}
button,
.button {
  align-content: center;
  min-height: 52px;
  padding: 8px 16px;
  border: 0;
  border-radius: 14px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-size: 1.0625rem;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
button:active,
.button:active {
  scale: 0.97;
}
.tonal {
  background: var(--primary-container);
  color: var(--primary);
}
.text {
  padding-inline: 4px;
  background: none;
  color: var(--primary);
}
.danger {
  background: var(--error);
}
details.card {
  padding-block: 0;
}
details form {
  padding-bottom: 16px;
}
summary {
  position: relative;
  display: block;
  padding-block: 14px;
  color: var(--error);
  font-weight: 700;
  cursor: pointer;
}
summary::-webkit-details-marker {
  display: none;
}
summary::after {
  rotate: 135deg;
}
[open] summary::after {
  rotate: -45deg;
}
.code {
  letter-spacing: 0.04em;
  user-select: all;
}
