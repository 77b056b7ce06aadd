html {
  color-scheme: light dark;
  background: var(--background);
  -webkit-font-smoothing: antialiased;
}

* {
  scrollbar-width: thin;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}

[aria-invalid='true']:focus-visible {
  outline-color: var(--danger);
}

/* A second ring, so that focus also shows on a button of the accent's colour. */
button:focus-visible {
  box-shadow: inset 0 0 0 4px var(--background);
}

/* A list shows its focus on the active row. */
[data-list]:focus-visible {
  outline: none;
}

/* A spinner waits at the far end of every long list. Out of sight, it need not turn. */
[role='progressbar']:not([aria-valuenow]) {
  content-visibility: auto;
  contain-intrinsic-size: auto 20px;
}
