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

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  background: #36322e;
  -webkit-font-smoothing: antialiased;
}

.startup-message {
  margin: auto;
  color: #fff;
  font: 16px Inter-Regular;
}

/* Phones position glyphs without hinting. */
* {
  text-rendering: geometricPrecision;
}

/* Shows the error below a focused field, as KeyboardAwareScrollView does on a phone. */
.phone :has(input) {
  scroll-padding-bottom: 96px;
}

.phone {
  position: relative;
  display: flex;
  margin: auto;
  overflow: clip;
  background: #fff;
  user-select: none;
}

.phone.bezel {
  border-radius: 48px;
  box-shadow:
    0 0 0 10px #111214,
    0 24px 64px rgb(0 0 0 / 50%);
}

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 50px;
  padding: 0 32px 0 44px;
  color: #1d1f23;
  font: 16px Inter-SemiBold;
  pointer-events: none;
}

.status-bar span {
  display: flex;
  gap: 5px;
  align-items: center;
}

.home-indicator {
  position: absolute;
  inset: auto 0 8px;
  width: 134px;
  height: 5px;
  margin: auto;
  border-radius: 3px;
  background: #1d1f23;
  pointer-events: none;
}
