body {
  display: flex;
  height: 100dvh;
  margin: 0;
  align-items: center;
  justify-content: center;
  gap: 48px;
  overflow: hidden;
  background: #8a8e97;
  font-family: 'SourceSans3-Regular', sans-serif;
}
#phone {
  position: relative;
  display: flex;
  width: 100%;
  height: 100%;
  overflow: clip;
}
#phone :is(input, textarea, [contenteditable]) {
  outline: none;
}
#controls {
  display: none;
}

@media (min-width: 500px) {
  #phone {
    flex: none;
    width: 390px;
    height: min(844px, 100dvh - 40px);
    border: 10px solid #111;
    border-radius: 36px;
  }
  #controls {
    display: grid;
    gap: 8px;
  }
  #controls h1 {
    margin: 0 0 8px;
    font: 600 22px 'SourceSerif4-Semibold';
    color: #111;
  }
  #controls button {
    padding: 10px 16px;
    border: 0;
    border-radius: 8px;
    background: #fff;
    color: #111;
    font: inherit;
    text-align: left;
    cursor: pointer;
  }
  #controls button[aria-pressed='true'] {
    background: #111;
    color: #fff;
  }
}

/* Native alerts and menus */
dialog {
  width: 260px;
  padding: 0;
  border: 0;
  border-radius: 14px;
  background: light-dark(#f7f7f7, #2c2c2e);
  color: light-dark(#111, #fff);
  box-shadow: 0 8px 40px #0005;
  outline: none;
}
dialog[role='menu']::backdrop {
  background: none;
}
dialog[role='alertdialog']::backdrop {
  background: #0005;
}
dialog header {
  padding: 18px 16px;
  text-align: center;
  white-space: pre-line;
  overflow-wrap: anywhere;
}
dialog h2 {
  margin: 0;
  font-size: 17px;
  font-weight: 600;
}
dialog p {
  margin: 4px 0 0;
  font-size: 14px;
}
dialog button {
  display: block;
  width: 100%;
  min-height: 44px;
  padding: 0 16px;
  border: 0;
  outline: none;
  background: none;
  color: light-dark(#0062d1, #5aa9ff);
  font: inherit;
  font-size: 17px;
  cursor: pointer;
}
dialog * + button {
  border-top: 1px solid #8884;
}
dialog [role='menuitem'] {
  color: inherit;
  text-align: left;
}
dialog button.destructive {
  color: light-dark(#d70015, #ff6961);
}
dialog button:disabled {
  opacity: 0.4;
}
dialog button.checked::after {
  content: '✓';
  float: right;
}
dialog button.submenu::after {
  content: '›';
  float: right;
}
