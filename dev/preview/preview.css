@font-face {
  font-family: Inter-Regular;
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../src/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../src/assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: SpaceGrotesk-Bold;
  src: url('../../src/assets/fonts/SpaceGrotesk-Bold.ttf');
}
@font-face {
  font-family: JetBrainsMono-Medium;
  src: url('../../src/assets/fonts/JetBrainsMono-Medium.ttf');
}

body {
  display: flex;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

#phone {
  display: flex;
  flex: 1;
  min-width: 0;
  overflow: hidden;
}

#controls {
  display: none;
}

body.with-control-panel {
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #d9dee7;
}

.with-control-panel #phone {
  flex: none;
  width: 390px;
  height: min(844px, 100dvh - 48px);
  border: 10px solid #05080f;
  border-radius: 36px;
  box-shadow: 0 24px 60px #0b122055;
}

.with-control-panel iframe {
  flex: 1;
  border: 0;
}

.with-control-panel #controls {
  display: block;
  box-sizing: border-box;
  width: 380px;
  max-height: calc(100dvh - 32px);
  padding: 4px 20px 20px;
  overflow-y: auto;
  border-radius: 20px;
  background: #fff;
  color: #0e1729;
  font: 13px/18px Inter-Regular;
}

#controls h2 {
  margin: 18px 0 6px;
  font: 15px SpaceGrotesk-Bold;
}

#controls label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin: 4px 0;
}

#controls :is(button, select, input) {
  padding: 6px 10px;
  border: 1px solid #dde2ea;
  border-radius: 10px;
  background: #f4f5f8;
  color: inherit;
  font: inherit;
}

#controls button {
  margin: 2px 4px 2px 0;
  cursor: pointer;
}

#controls td {
  padding-right: 10px;
  vertical-align: top;
}

/* On a phone, a multiline field grows with its text. */
textarea {
  field-sizing: content;
}
