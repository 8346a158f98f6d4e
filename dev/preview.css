#scenario-controls {
  display: none;
}

/* A phone's window cannot scroll, although the hidden toast waits below its edge. */
#root {
  overflow: clip;
}

/* On a desktop window, <body> becomes a phone and the controls stand beside it. */
@media (min-width: 900px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 40px;
    background: #080b12;
  }

  html > body {
    width: 390px;
    height: min(844px, 96vh);
    border: 2px solid #2a364d;
    border-radius: 36px;
    clip-path: inset(0 round 36px);
    transform: translateZ(0);
  }

  #scenario-controls {
    display: grid;
    gap: 6px;
    width: 340px;
    max-height: 96vh;
    overflow: auto;
    color: #cbd5e1;
    color-scheme: dark;
    font: 13px system-ui;
  }

  #scenario-controls label {
    display: flex;
    justify-content: space-between;
  }

  #scenario-controls pre {
    white-space: pre-wrap;
    overflow-wrap: anywhere;
  }
}
