html {
  background: #000;
  color-scheme: dark;
}

/* A phone draws no scroll bars beside its content. */
#root * {
  scrollbar-width: none;
}

/* In a narrow window the panel folds away above the app. */
.framed body {
  box-sizing: border-box;
  padding-top: 24px;
}

.framed aside {
  position: fixed;
  inset: 0 0 auto;
  z-index: 10000;
  max-height: 70%;
  overflow-y: auto;
  background: #0e1116;
}

.framed summary {
  padding: 0 16px;
  color: #d0d5df;
  font:
    12px/24px JetBrainsMono-Regular,
    monospace;
  cursor: pointer;
}

@media (min-width: 820px) {
  .framed {
    background: #0e1116;
    overflow: hidden;
  }

  /* The transform makes the body the frame of fixed elements, so sheets stay inside the phone. */
  .framed body {
    width: 390px;
    height: min(844px, 100% - 32px);
    padding: 0;
    overflow: visible;
    outline: 1px solid rgb(255 255 255 / 28%);
    transform: translate(calc(50vw - 402px), 16px);
  }

  .framed aside {
    inset: 0 auto 0 414px;
    width: 390px;
    max-height: none;
  }
}
