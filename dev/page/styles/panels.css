.empty {
  padding: 24px 16px;
  border-radius: 6px;
  background: var(--sunken);
  color: var(--muted);
  font: var(--small);
  text-align: center;
  text-wrap: balance;
}

.rows {
  max-height: max(260px, 50dvh - 140px);
  margin-inline: -4px;
  padding-inline: 4px;
  overflow-y: auto;
  list-style: none;

  li {
    padding-block: 12px;
    border-top: 1px solid var(--line);
  }
}

.line {
  display: flex;
  align-items: baseline;
  gap: 12px;
}

summary {
  display: block;
  min-height: 44px;
  border-radius: 4px;
  cursor: pointer;
}

summary:hover strong {
  text-decoration: underline;
}

.disclosure {
  align-self: center;
  width: 8px;
  height: 8px;
  margin-right: 4px;
  border: solid var(--muted);
  border-width: 0 2px 2px 0;
  rotate: 45deg;
}

[open] .disclosure {
  rotate: 225deg;
}

.letter-text {
  margin-block: 4px 8px;
  padding: 12px;
  border-radius: 6px;
  background: var(--sunken);
  font: var(--small);
  white-space: pre-wrap;
}

.code-line {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  margin-top: 4px;
}

.code {
  font: var(--title);
  letter-spacing: 0.06em;
  user-select: all;
}

.address {
  display: inline-block;
  color: var(--text);
  user-select: all;
}

.clock {
  display: flex;
  align-items: center;
  gap: 16px;

  strong {
    color: var(--text);
  }
}

.figure {
  flex: none;
  font: var(--display);
}

.jumps {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 8px;

  .button {
    padding-inline: 4px;
  }
}

.panel.first-steps {
  gap: 24px;
  width: 100%;
  max-width: 460px;
  margin-inline: auto;
  padding-block: calc(2 * var(--edge));

  h2 {
    font: var(--display);
  }

  ol {
    display: grid;
    gap: 24px;
  }

  li {
    display: flex;
    gap: 16px;
  }
}

.step-mark {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 6px;
  background: var(--selected);
  font: var(--heading);

  &.done {
    background: var(--success-soft);
    color: var(--success);
  }

  [aria-current] & {
    background: var(--graphite);
    color: var(--on-graphite);
  }
}
