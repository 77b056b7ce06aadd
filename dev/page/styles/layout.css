#root {
  --edge: 16px;
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
}

.masthead {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
  padding: 12px var(--edge);
  background: var(--rail);

  /* The rail is dark in both modes. */
  > * {
    color-scheme: dark;
  }

  img {
    border-radius: 6px;
  }

  h1 {
    color: var(--text);
    font: var(--title);
  }

  select {
    order: 1;
    width: 100%;
  }
}

.tagline {
  display: none;
  color: var(--muted);
  font: var(--small);
}

main {
  display: grid;
  flex: 1;
}

.column {
  display: flex;
  flex-direction: column;
}

.panel {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 16px var(--edge);
  border-bottom: 1px solid var(--line);

  h2 {
    display: flex;
    align-items: center;
    gap: 8px;
    font: var(--heading);
  }

  h2 svg {
    color: var(--muted);
  }
}

.stage {
  background: var(--sunken);

  .panel {
    flex: 1;
    border: 0;
  }
}

@media (width >= 800px) {
  #root {
    --edge: 24px;
  }

  .masthead select {
    order: 0;
    width: auto;
    max-width: 30vw;
  }

  main {
    grid-template-columns: 1fr 1fr;
  }

  .column + .column {
    border-left: 1px solid var(--line);
  }

  .stage {
    grid-row: span 2;
  }
}

@media (width >= 1180px) {
  #root {
    height: 100dvh;
  }

  .tagline {
    display: block;
  }

  main {
    grid-template: minmax(0, 1fr) / 1.15fr 1fr 1fr;
    min-height: 0;
  }

  .column {
    grid-row: auto;
    overflow-y: auto;
  }

  .panel:last-child {
    border: 0;
  }
}
