* {
  box-sizing: border-box;
  margin: 0;
}

svg {
  flex: none;
}

:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}

body {
  --gutter: 40px;
  padding: 24px;
  height: 100dvh;
  background: var(--desk);
  color: var(--body);
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Inter, system-ui, sans-serif;
  font-size: 1.0625rem;
  line-height: 1.4;
}

#root {
  height: 100%;
}

.page {
  display: flex;
  flex-direction: column;
  height: 100%;
  min-height: 24rem;
  border: 1px solid var(--edge);
  border-radius: 16px;
  background: var(--page);

  > header {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px 16px;
    padding: 28px var(--gutter) 12px;
    justify-content: space-between;

    h1 {
      flex: 1 1 8rem;
      min-width: 0;
      max-width: max-content;
      margin-inline: 4px auto;
      color: var(--muted);
      font: inherit;
      font-size: 1.1875rem;
    }

    bdi {
      display: block;
      overflow: hidden;
      text-overflow: ellipsis;
      white-space: nowrap;
    }
  }

  > main {
    display: flex;
    flex: 1;
    flex-direction: column;
    min-height: 0;
    padding-bottom: 16px;
    overflow-y: auto;
  }
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  color: var(--strong);
  font-size: 1.625rem;
  font-weight: 600;
}

.tools {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
}

.centered {
  display: grid;
  gap: 16px;
  width: min(100%, 30rem);
  margin: auto;
  padding: 16px 16px 64px;
  text-align: center;

  h1 {
    color: var(--strong);
    font-size: 2rem;
    font-weight: 600;
    line-height: 1.2;
  }

  p {
    margin-bottom: 8px;
    color: var(--muted);
    font-size: 1.1875rem;
    text-wrap: balance;
  }
}

.emblem {
  margin: auto;
  padding: 20px;
  border-radius: 50%;
  background: var(--neutral);
  color: var(--accent);
}

.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

@media (width < 48rem), (height < 32rem) {
  body {
    --gutter: 16px;
    padding: 0;
  }

  .page {
    border: 0;
    border-radius: 0;

    > header {
      padding-top: 12px;
    }
  }
}

@media (width < 48rem) {
  .page > header h1 {
    flex-basis: 100%;
    order: 1;
    max-width: none;
    margin: 0;
  }

  .tools {
    order: 2;
    gap: 8px;
  }
}
