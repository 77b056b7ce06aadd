.dial-keys {
  gap: 0;
  border-bottom: 1px solid var(--line);

  .button {
    border: 0;
    border-radius: 0;
    outline-offset: -2px;
  }

  .button + .button {
    border-left: 1px solid var(--line);
  }
}

/* A phone's call screen is dark in both modes. */
.call {
  display: grid;
  justify-items: center;
  gap: 4px;
  padding: 16px;
  color-scheme: dark;
  background: var(--selected);
  color: var(--text);
  font-variant-numeric: tabular-nums;
  text-align: center;

  q {
    max-width: 340px;
    margin-top: 4px;
    font: var(--small);
    font-style: italic;
  }
}

.handset-title:has(+ .call) {
  display: none;
}

.member-phone .call {
  margin-top: 8px;
  border-radius: 12px;
}

.call-title {
  font: var(--title);
}

.call-keys {
  display: flex;
  justify-content: center;
  width: 100%;
  margin-top: 12px;
}

.call-key {
  --face: var(--graphite);
  display: grid;
  flex: 0 1 104px;
  align-content: start;
  justify-items: center;
  gap: 8px;
  border: 0;
  border-radius: 6px;
  background: none;
  color: inherit;
  font: var(--caption);
  cursor: pointer;

  span {
    display: grid;
    place-items: center;
    width: 52px;
    height: 52px;
    border-radius: 50%;
    background: var(--face);
  }

  &:hover span {
    filter: brightness(1.15);
  }

  &:active span {
    filter: brightness(0.85);
  }

  &:is(.pick-up, .press-key, .leave-message) {
    --face: #1f8a4c;
  }

  &.hang-up {
    --face: #c81e45;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .call-key.pick-up span {
    animation: ring 1.2s ease-out infinite;
  }
}

@keyframes ring {
  from {
    box-shadow: 0 0 0 0 var(--face);
  }

  to {
    box-shadow: 0 0 0 12px transparent;
  }
}
