:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.button,
select,
textarea,
input[type='tel'] {
  min-height: 44px;
  border: 1px solid var(--outline);
  border-radius: 6px;
  background: var(--background);
  color: var(--text);
}

select,
textarea,
input[type='tel'] {
  padding: 10px 12px;
  outline-offset: -1px;
  font: var(--body);
  text-overflow: ellipsis;
}

::placeholder {
  color: var(--muted);
}

input[aria-invalid='true'] {
  border-color: var(--danger);
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 4px 12px;
  font: var(--label);
  text-decoration: none;
  cursor: pointer;

  &:hover {
    box-shadow: var(--hover);
  }

  &:active {
    box-shadow: var(--press);
  }

  &.main {
    border-color: transparent;
    background: var(--accent);
    color: var(--on-accent);
  }

  &[aria-disabled='true'] {
    box-shadow: none;
    opacity: 0.5;
    cursor: default;
  }

  &.done {
    border-color: transparent;
    background: var(--success-soft);
    color: var(--success);
    opacity: 1;
  }
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;

  .button {
    flex: 1 1 auto;
  }

  .problem {
    order: 1;
    width: 100%;
  }
}

.fields {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;

  label {
    display: grid;
    gap: 4px;
    font: var(--label);
  }
}

select.fault {
  border-color: var(--warning);
  background: var(--warning-soft);
  color: var(--warning);
}

.problem {
  display: flex;
  align-items: center;
  gap: 4px;
  color: var(--danger);
  font: var(--small);
}

.notice {
  padding: 12px var(--edge);
  background: var(--warning-soft);
  color: var(--warning);
  font: var(--label);
}
