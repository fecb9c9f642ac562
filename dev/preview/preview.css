@import '@fontsource-variable/inter';

body {
  display: grid;
  place-items: center;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: #7d8581;
}

main {
  display: flex;
  width: 100vw;
  height: 100dvh;
  overflow: clip;
}

/* Stands in for the phone's system font. */
main * {
  font-family: 'Inter Variable', sans-serif;
  scrollbar-width: none;
}

main :is(input, textarea) {
  outline: none;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
main div:has(+ input[role='switch']) {
  background-color: #fff !important;
}

@media (min-width: 500px) {
  main {
    width: 390px;
    height: min(844px, 100dvh - 32px);
    border-radius: 24px;
    box-shadow: 0 16px 48px rgb(0 0 0 / 30%);
  }
}
