@font-face {
  font-family: Inter-Regular;
  src: url('/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  --inset-top: 0px;
  --inset-bottom: 0px;
  color-scheme: light dark;
  color: light-dark(#121d22, #eaf0f2);
}
html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}
#root {
  display: flex;
  user-select: none;
  text-rendering: geometricPrecision;
  -webkit-font-smoothing: antialiased;
}
* {
  scrollbar-width: none;
}

/* What the operating system draws on a phone. */
#launch-screen {
  position: fixed;
  inset: 0;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 16px;
  background: light-dark(#f5f7f8, #0e1417);
  font: 30px Inter-Bold;
}
#status-bar,
#home-indicator {
  position: fixed;
  inset-inline: 0;
  display: flex;
  align-items: center;
  overflow: hidden;
  pointer-events: none;
}
#status-bar {
  top: 0;
  height: var(--inset-top);
  justify-content: space-between;
  padding-inline: calc(var(--inset-top) * 0.8);
  font: min(15px, calc(var(--inset-top) * 0.6)) Inter-SemiBold;
}
#status-bar::before {
  content: '9:41';
}
#status-bar::after {
  content: '';
  width: 1.2em;
  height: 0.5em;
  padding: 1px;
  border: 1px solid;
  border-radius: 3px;
  background: currentColor content-box;
}
#home-indicator {
  bottom: 0;
  height: min(var(--inset-bottom), 20px);
  justify-content: center;
}
#home-indicator::before {
  content: '';
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}
