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
  font-family: 'Inter Variable', sans-serif !important;
  scrollbar-width: none;
}

main :is(input, textarea) {
  outline: none;
}

/* A browser scrolls a clipped container to show a focused field. A phone does not. */
main [style*='overflow: hidden'] {
  overflow: clip !important;
}

/* On a phone, a covered screen keeps its layout. Without one, a list measures each row as 0 high
   and renders them all. */
main [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* On a phone, a vertical drag on a chart scrolls the screen. Gesture handler's web build blocks it. */
main [role='img'][style*='touch-action: none'] {
  touch-action: pan-y !important;
}

/* A press reports its position in the page, of which the app can fill only a part. */
#double-tap-overlay {
  position: fixed;
}

/* Stands in for the touch target of the phone's back button. */
main a[aria-label$='back'] {
  justify-content: center;
  min-width: 44px;
  min-height: 44px;
  margin-inline: 4px !important;
}

/* Stands in for the phone's switch. The children are the track, the thumb and the input. */
main div:has(> input[role='switch']) {
  width: 48px !important;
  height: 28px !important;

  > :first-child {
    height: 100%;
    border-radius: 14px !important;
  }

  > :nth-child(2) {
    width: 24px !important;
    height: 24px !important;
    margin: 2px !important;
    background-color: #fff !important;
    box-shadow: none;
  }

  &:has(:checked) > :nth-child(2) {
    left: 20px;
  }
}

@media (min-width: 500px) {
  main {
    width: 390px;
    height: min(844px, 100dvh - 32px);
    border-radius: 24px;
    box-shadow: 0 16px 48px rgb(0 0 0 / 30%);
  }
}
