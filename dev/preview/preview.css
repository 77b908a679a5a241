html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

/* react-native-web appends each Modal to the body, in a div without an id. */
#screen,
body > div:not([id]) {
  -webkit-text-size-adjust: var(--font-scale);
  text-size-adjust: var(--font-scale);
}

#screen {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  overflow: clip;
  user-select: none;
}

/* Android draws no focus ring around a text field, and no scroll bar gutter. */
:is(#screen, body > div:not([id])) * {
  scrollbar-width: none;

  &:is(input, textarea) {
    outline: none;
  }
}

/* On Android `pointerEvents: 'none'` covers a whole subtree; here the `box-none` descendants of a closing sheet would take taps. */
[aria-hidden='true'] > [role='dialog'] * {
  pointer-events: none !important;
}

/* On Android a covered screen keeps its layout. Without one, its list would measure no heights and render every item. */
#screen [data-covered] {
  display: flex !important;
  visibility: hidden;
}

/* Keep in step with WIDE_WINDOW_QUERY in panel/PhonePanel.tsx. */
@media (min-width: 800px) {
  body {
    background: Canvas;
    color-scheme: light dark;
  }

  /* The frame stays near the origin, so that window coordinates nearly match the phone's. */
  #screen,
  body > div:not([id]) {
    position: fixed;
    inset: 16px auto auto 16px;
    width: 412px;
    height: min(915px, 100% - 32px);
    border-radius: 20px;
    contain: paint;
  }

  #screen {
    box-shadow:
      0 0 0 7px #0b0c0e,
      0 0 0 8px #4a4e57;
  }

  body > div:not([id]) {
    pointer-events: none;

    > * {
      pointer-events: auto;
    }
  }

  #panel {
    position: fixed;
    inset: 0 0 0 444px;
    padding: 16px 24px;
    overflow: auto;
  }
}

/* Android grows a multiline input with its text. */
#screen textarea {
  field-sizing: content;
}
