.handset {
  display: flex;
  flex-direction: column;
  height: clamp(440px, 100dvh - 220px, 820px);
  overflow: hidden;
  border: 6px solid var(--graphite);
  border-radius: 24px;
  background: var(--background);
}

.stage .panel:has(.handset) {
  width: 100%;
  max-width: 500px;
  margin-inline: auto;
}

.handset-title {
  display: grid;
  padding: 8px 16px;
  border-bottom: 1px solid var(--line);
  text-align: center;
}

.chat {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  padding: 12px;
  overflow-y: auto;
  outline-offset: -2px;
}

.chat-hint {
  max-width: 260px;
  margin: auto;
  color: var(--muted);
  font: var(--small);
  text-align: center;
}

.texts {
  position: relative;
  display: grid;
  gap: 8px;
}

.day {
  padding-top: 4px;
  color: var(--muted);
  font: var(--caption);
  text-align: center;
}

.text {
  display: grid;
  justify-items: start;
  gap: 2px;

  &.mine {
    justify-items: end;
  }
}

.bubble {
  max-width: 82%;
  padding: 8px 12px;
  border-radius: 12px 12px 12px 4px;
  background: var(--selected);
  white-space: pre-wrap;

  .mine & {
    border-radius: 12px 12px 4px;
    background: var(--graphite);
    color: var(--on-graphite);
  }

  a {
    color: inherit;
  }
}

.composer {
  display: grid;
  gap: 8px;
  padding: 8px 12px 12px;
  border-top: 1px solid var(--line);
}

.openers {
  display: flex;
  gap: 8px;

  .button {
    flex: 1 1 auto;
    padding-inline: 8px;
    border-color: var(--line);
    font: var(--small);
  }
}

.draft {
  display: flex;
  align-items: end;
  gap: 8px;

  textarea {
    flex: 1;
    max-height: 132px;
    resize: none;
    field-sizing: content;
  }

  .button {
    width: 44px;
    padding: 0;
  }
}
