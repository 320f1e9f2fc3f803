<svg viewBox="0 0 40 40" aria-hidden="true">
  <circle cx="20" cy="20" r="20"/>
  <path d="M20 29c-6-5-9-8-9-12a4.8 4.8 0 0 1 9-2.3 4.8 4.8 0 0 1 9 2.3c0 4-3 7-9 12z"/>
</svg>
