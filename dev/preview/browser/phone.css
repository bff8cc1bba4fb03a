/* Makes the page behave like a phone's screen. */

:root {
  --top-inset: 54px;
  --bottom-inset: 34px;
  color-scheme: light dark;
}

/* Small phones have a home button, and tablets have no notch. */
@media (max-height: 667px) {
  :root {
    --top-inset: 20px;
    --bottom-inset: 0px;
  }
}

@media (min-width: 700px) {
  :root {
    --top-inset: 24px;
    --bottom-inset: 20px;
  }
}

* {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text field. */
#root :is(input, textarea) {
  outline: none;
}

/* react-native-safe-area-context reads the insets from the padding of this element. */
body > [style*='safe-area-inset-top'] {
  padding-top: var(--top-inset) !important;
  padding-bottom: var(--bottom-inset) !important;
}

/* With no height, the FlashList of a covered screen would mount every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* The status bar and the home indicator are black or white, whichever contrasts with the app. */
html::before,
html::after {
  content: '';
  position: fixed;
  z-index: 10000;
  pointer-events: none;
  backdrop-filter: grayscale(1) invert(1) contrast(100);
}

html::before {
  inset: 0 0 auto;
  height: var(--top-inset);
  mask:
    url("data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' width='40' height='16'><text y='14' font-family='Inter,system-ui' font-size='16' font-weight='600'>9:41</text></svg>")
      left 12% center no-repeat,
    url("data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' width='52' height='12'><path d='M0 8h3v4H0zM5 6h3v6H5zM10 3h3v9h-3zM15 0h3v12h-3zM50 4h2v4h-2z'/><rect x='26' width='23' height='12' rx='3.5'/></svg>")
      right 9% center no-repeat;
}

html::after {
  inset: auto calc(50% - 67px) 8px;
  height: min(5px, var(--bottom-inset));
  border-radius: 3px;
}

body.disconnected::after {
  content: 'The app is stopped. Restart it to continue.';
  position: fixed;
  inset: 0;
  z-index: 9999;
  display: grid;
  place-items: center;
  background: Canvas;
  font: 15px system-ui;
}

.date-picker {
  border: 0;
  border-radius: 16px;
  padding: 20px;
  font:
    600 16px Roboto,
    system-ui;
}

.date-picker::backdrop {
  background: rgb(0 0 0 / 47%);
}

.date-picker form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
  min-width: 240px;
}

.date-picker label {
  display: grid;
  grid-column: span 2;
  gap: 12px;
}

.date-picker :is(input, button) {
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 12px;
  background: rgb(128 128 128 / 16%);
  font: inherit;
}

/* react-native-web draws an old Android switch. This gives it the shape of the one on iOS. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > div:nth-child(1) {
    height: 100%;
    border-radius: 16px !important;
  }

  > div:nth-child(2) {
    width: 27px !important;
    height: 27px !important;
    margin-left: 2px !important;
    background-color: white !important;
  }

  &:has(> input:checked) > div:nth-child(2) {
    margin-left: -29px !important;
  }
}
