#controls {
  accent-color: var(--accent);

  h1,
  h2,
  p,
  ol {
    margin: 0;
    padding: 0;
    font: inherit;
  }

  h1 {
    font-size: 18px;
    line-height: 28px;
  }

  h1,
  h2,
  strong {
    font-weight: 600;
  }

  p {
    color: var(--muted);
  }

  a {
    color: var(--accent);
  }

  section {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 8px;
    margin-top: 12px;
    padding: 12px 16px;
    border-radius: 12px;
    background: var(--page);
  }

  .choices {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
  }

  .choice {
    padding: 4px 10px;
    border: 1px solid var(--line);
    border-radius: 8px;
    background: none;
    color: inherit;
    font: inherit;
    text-decoration: none;
    cursor: pointer;
  }

  .choice:hover,
  .choice[aria-pressed='true'] {
    border-color: var(--accent);
  }

  .choice[aria-pressed='true'] {
    background: var(--accent);
    color: var(--page);
  }

  .switches {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 8px 4px;
  }

  label {
    display: flex;
    align-items: center;
    gap: 6px;
    cursor: pointer;
  }

  input {
    margin: 0;
  }

  progress {
    width: 100%;
  }

  li {
    max-height: 100px;
    padding: 4px 0;
    overflow-y: auto;
    overflow-wrap: anywhere;
    list-style: none;
    white-space: pre-wrap;
  }
}
