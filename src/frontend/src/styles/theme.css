:root {
  color-scheme: light dark;
  --desk: light-dark(#e8edeb, #070b0a);
  --page: light-dark(#ffffff, #0e1513);
  --neutral: light-dark(#eef2f0, #24302c);
  --hairline: light-dark(#dfe5e2, #2b3834);
  --outline: light-dark(#c3cdc9, #46554f);
  --border: #7c8a85;
  /* The edge of a filled shape, which only high contrast draws. */
  --edge: transparent;
  --strong: light-dark(#101a17, #f2f7f5);
  --body: light-dark(#26332f, #d9e3df);
  --muted: light-dark(#55645f, #a0b0aa);
  --accent: light-dark(#0b6b58, #62d2b5);
  --soft-danger: light-dark(#ffe1de, #451a1c);
  --danger: light-dark(#a8121f, #ffb4ae);
  --soft-waiting: light-dark(#fff0df, #3a2710);
  --waiting: light-dark(#8a4300, #ffc68a);
}

:root.high-contrast {
  --page: light-dark(#ffffff, #000000);
  --desk: var(--page);
  --hairline: #7c8a85;
  --strong: light-dark(#000000, #ffffff);
  --body: var(--strong);
  --outline: var(--strong);
  --border: var(--strong);
  --edge: currentColor;
  --muted: light-dark(#33403c, #cbd7d2);
  --accent: light-dark(#004b3c, #8cf0d5);
  --danger: light-dark(#7a0610, #ffd0cc);
  --waiting: light-dark(#602d00, #ffd9ae);
  font-weight: 500;
}

.neutral {
  background: var(--neutral);
  color: var(--body);
}

.waiting {
  background: var(--soft-waiting);
  color: var(--waiting);
}

.recording {
  background: var(--soft-danger);
  color: var(--danger);
}
