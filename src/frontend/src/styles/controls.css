.button,
.chip {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 4px 16px;
  border-radius: 24px;
}

.button {
  min-height: 48px;
  border: 1px solid var(--outline);
  background: none;
  color: var(--body);
  font: inherit;
  font-weight: 500;
  text-decoration: none;
  cursor: pointer;

  &:hover {
    background: var(--neutral);
  }

  &:active {
    opacity: 0.7;
  }

  &.primary,
  &[aria-pressed='true'] {
    border-color: var(--accent);
    background: var(--accent);
    color: var(--page);
    font-weight: 600;
  }

  &:disabled,
  &[aria-disabled='true'] {
    opacity: 0.45;
    cursor: default;
  }
}

/* Wide enough for "Copied", so that the other controls stay where they are. */
.copy {
  min-width: 7.25em;

  /* On a phone, only its icon fits beside them. */
  @media (width < 30rem) {
    gap: 0;
    min-width: 0;
    font-size: 0;
  }
}

.button-pair {
  display: flex;
  border-radius: 24px;
  outline: 1px solid var(--outline);
  outline-offset: -1px;

  .button {
    padding-inline: 12px;
    border: 0;
  }
}

.chip {
  min-height: 40px;
  border: 1px solid var(--edge);
  font-weight: 600;
}

.badge {
  margin-inline-start: 12px;
  padding: 2px 8px;
  border: 1px solid var(--edge);
  border-radius: 8px;
  font-size: 0.875rem;
  white-space: nowrap;
}

.banner {
  display: flex;
  gap: 12px;
  margin: 8px var(--gutter);
  padding: 12px 16px;
  border: 1px solid var(--edge);
  border-radius: 12px;

  svg {
    margin-top: 2px;
  }

  strong {
    font-weight: 600;
  }
}

.field {
  display: grid;
  gap: 4px;
  text-align: start;

  label {
    font-weight: 600;
  }

  input {
    width: 100%;
    padding: 12px 16px;
    border: 1px solid var(--border);
    border-radius: 12px;
    background: var(--page);
    color: var(--strong);
    font: inherit;
    font-size: 2rem;
    font-weight: 600;
    letter-spacing: 0.2em;
    text-align: center;
    text-transform: uppercase;

    &[aria-invalid='true'] {
      border-color: var(--danger);
    }
  }

  [role='alert'] {
    padding-top: 4px;
    color: var(--danger);
  }
}
