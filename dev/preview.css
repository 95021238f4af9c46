:root {
  color-scheme: dark;
  overscroll-behavior: none;
  background: #121212;
}

.desk {
  display: flex;
  flex: 1;
  min-width: 0;
  min-height: 0;
}

.phone {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow: clip;
  background: #121212;
  user-select: none;
}

/* As on a phone: no scroll bars, no ring around a text field, and a white knob on a switch. */
.phone * {
  scrollbar-width: none;
}

.phone :is(input, textarea) {
  outline: none;
}

.phone div:has(+ input[role='switch']) {
  background: #fff !important;
}

.browser-picker {
  margin: 16px;
  padding: 12px 20px;
  border: 1px solid #3a3a3a;
  border-radius: 14px;
  background: #121212;
  color: #fff;
  font:
    600 28px Roboto,
    system-ui,
    sans-serif;
}

.panel {
  display: none;
}

@media (min-width: 860px) {
  :root {
    background: #050505;
  }

  .desk {
    align-items: center;
    justify-content: center;
    gap: 40px;
  }

  .phone,
  .panel {
    box-sizing: border-box;
    height: min(844px, 100vh - 32px);
  }

  .phone {
    flex: 0 0 390px;
    padding: 20px 0 10px;
    border-radius: 40px;
    box-shadow:
      0 0 0 7px #000,
      0 0 0 9px #3a3a3a;
  }

  .panel {
    display: block;
    width: 360px;
    overflow-y: auto;
    color: #aaa;
    font:
      13px/1.4 Roboto,
      system-ui,
      sans-serif;
  }
}

.panel h1,
.panel h2 {
  margin: 0 0 8px;
  color: #fff;
  font-size: 14px;
}

.panel h1 {
  font-size: 19px;
}

.panel section {
  margin-top: 12px;
  padding: 14px;
  border-radius: 16px;
  background: #161616;
}

.panel :is(p, ul) {
  margin: 8px 0 0;
  padding: 0;
}

.panel ul {
  max-height: 220px;
  overflow-y: auto;
  list-style: none;
}

.panel li {
  padding: 6px 0;
  border-top: 1px solid #2c2c2c;
}

.panel strong {
  color: #fff;
}

.panel .controls {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.panel :is(button, select, input) {
  padding: 7px 10px;
  border: 0;
  border-radius: 8px;
  background: #2c2c2c;
  color: #fff;
  font: inherit;
}

.panel button:enabled {
  cursor: pointer;
}

.panel .reminder {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
