.transcript {
  --small-size: max(1rem, var(--reading-size) * 0.55);
  --time-column: calc(var(--small-size) * 4.25);
  --text-columns: 1;
  position: relative;
  flex: 1;
  min-height: 10rem;

  &.two-columns {
    --text-columns: 2;
  }
}

.scroller {
  position: absolute;
  inset: 0;
  padding: 0 var(--gutter) 48px;
  overflow-y: auto;
  border-radius: 8px;
  outline-offset: -3px;
}

.line {
  display: grid;
  grid-template-columns: var(--time-column) repeat(var(--text-columns), minmax(0, 1fr));
  align-items: baseline;
  gap: 4px 32px;
  padding-block: 0.65em;
  border-top: 1px solid var(--hairline);
  color: var(--strong);
  font-size: var(--reading-size);
  overflow-wrap: anywhere;

  &.headings {
    position: sticky;
    top: 0;
    z-index: 1;
    margin-bottom: -1px;
    border-top: 0;
    border-bottom: 1px solid var(--hairline);
    background: var(--page);
    color: var(--muted);
    font-size: 1.0625rem;
    font-weight: 600;
  }

  .time {
    color: var(--muted);
    font-size: var(--small-size);
    font-variant-numeric: tabular-nums;
  }

  .translated {
    color: var(--accent);
  }

  .remark,
  &.draft > * {
    color: var(--muted);
  }
}

/* High contrast leaves too little between the two inks to tell a draft by. */
.high-contrast .draft {
  font-weight: 400;
  font-style: italic;
}

.gap,
.gap .remark {
  display: flex;
  align-items: center;
  gap: 12px;
}

.gap {
  padding-block: 4px 20px;
  color: var(--waiting);
  font-size: var(--small-size);

  &:first-child {
    padding-top: 20px;
  }

  &::before,
  &::after {
    flex: 1;
    border-top: 1px dashed;
    opacity: 0.45;
    content: '';
  }

  svg {
    width: 1.15em;
    height: 1.15em;
  }
}

.jump {
  position: absolute;
  inset: auto 0 12px;
  width: fit-content;
  margin: auto;
  box-shadow: 0 4px 16px rgb(0 0 0 / 20%);
}

@media (width < 48rem) {
  .line {
    grid-template-columns: minmax(0, 1fr);

    &.headings {
      display: flex;
      flex-wrap: wrap;
      column-gap: 16px;

      .time {
        position: absolute;
      }

      .target {
        color: var(--accent);
      }
    }
  }
}
