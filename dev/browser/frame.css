/* react-native-web asks for Roboto on Linux, where Inter is the nearer match to a phone's font. */
@font-face {
  font-family: Roboto;
  font-weight: 400;
  src: local('Inter Regular'), local('Inter'), local('Roboto');
}
@font-face {
  font-family: Roboto;
  font-weight: 500;
  src: local('Inter Medium'), local('Roboto Medium');
}
@font-face {
  font-family: Roboto;
  font-weight: 600;
  src: local('Inter SemiBold'), local('Inter Semi Bold'), local('Roboto Bold');
}

:root {
  color-scheme: light dark;
  --page: light-dark(#fff, #0e1513);
  --desk: light-dark(#e8edeb, #1c2623);
  --ink: light-dark(#26332f, #d9e3df);
  --muted: light-dark(#55645f, #a0b0aa);
  --line: light-dark(#c3cdc9, #46554f);
  --accent: light-dark(#0b6b58, #62d2b5);
}

body {
  margin: 0;
  background: var(--desk);
  color: var(--ink);
  font:
    14px/20px -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
}

#screen {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  overflow: hidden;
  background: var(--page);
  user-select: none;
}

/*
 * As on a phone, a screen under the top one keeps its layout. The navigator gives it
 * `display: none`, where a list finds all its rows 0 high and so draws ever more of them.
 */
#screen [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

#screen > p {
  margin: auto;
  padding: 32px;
  text-align: center;
}

body > :not(#controls) * {
  scrollbar-width: none;
}

#controls {
  display: none;
}

@media (min-width: 840px) {
  body {
    --left: calc(50vw - 390px);
    --edge: max(20px, 50vh - 422px);
  }

  /* The bare div is where react-native-web puts a modal. The transform keeps it in the phone. */
  #bezel,
  #screen,
  body > div:not([style], :empty) {
    position: fixed;
    inset: var(--edge) auto var(--edge) var(--left);
    width: 390px;
    overflow: hidden;
    border-radius: 32px;
    transform: translateZ(0);
  }

  #bezel {
    box-shadow:
      0 0 0 8px #101a17,
      0 0 0 9px var(--line),
      0 16px 48px rgb(0 0 0 / 25%);
  }

  #screen > div {
    padding: 20px 0 8px;
  }

  #controls {
    display: block;
    position: fixed;
    inset: var(--edge) auto var(--edge) calc(var(--left) + 430px);
    width: 350px;
    overflow-y: auto;
  }
}
