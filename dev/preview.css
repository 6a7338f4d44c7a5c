@font-face {
  font-family: Literata-Regular;
  src: url('/assets/assets/fonts/Literata-Regular.ttf');
}
@font-face {
  font-family: Literata-Medium;
  src: url('/assets/assets/fonts/Literata-Medium.ttf');
}
@font-face {
  font-family: Literata-SemiBold;
  src: url('/assets/assets/fonts/Literata-SemiBold.ttf');
}
@font-face {
  font-family: Literata-Bold;
  src: url('/assets/assets/fonts/Literata-Bold.ttf');
}
@font-face {
  font-family: Ionicons;
  src: url('/assets/node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
#root {
  display: flex;
}
.loading-message {
  margin: auto;
  color: #475569;
  font:
    15px system-ui,
    sans-serif;
}

/* As on a phone: the page itself never scrolls, and scroll bars take no width. */
body.app {
  overflow: hidden;
}
body.app * {
  scrollbar-width: none;
}

/*
 * A page cannot set env(safe-area-inset-*). react-native-safe-area-context reads them as the
 * padding of a hidden element, so that padding is overridden instead.
 */
body.phone-insets > [style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;
}
/* The status bar's clock and the home indicator. */
body.phone-insets::before,
body.phone-insets::after {
  position: fixed;
  z-index: 100000;
  mix-blend-mode: difference;
  pointer-events: none;
}
body.phone-insets::before {
  content: '9:41' / '';
  top: 16px;
  left: 40px;
  color: white;
  font:
    600 15px system-ui,
    sans-serif;
}
/* Blending would hide the clock over a photo's scrim and over a modal's backdrop. */
body.phone-insets:has([aria-modal])::before,
body.phone-insets:has(#statusBarScrim:not([style*='display: none'] *))::before {
  mix-blend-mode: normal;
}
body.phone-insets::after {
  content: '';
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: white;
}

.frame {
  display: flex;
  flex: 1;
  gap: 48px;
  align-items: center;
  justify-content: center;
  background: #f1f5f9;
  color: #0f172a;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.frame iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #0f172a;
  border-radius: 48px;
  background: white;
  box-shadow: 0 24px 48px #0f172a33;
}
.frame aside {
  display: grid;
  gap: 12px;
  width: 320px;
}
.frame h1 {
  margin: 0;
  font: 24px Literata-SemiBold;
}
.frame label {
  display: grid;
  gap: 4px;
  color: #475569;
}
.frame select,
.frame button {
  height: 36px;
  padding: 0 10px;
  border: 1px solid #cbd5e1;
  border-radius: 8px;
  background: white;
  color: #0f172a;
  font: inherit;
  cursor: pointer;
}
.frame .actions {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}
.frame output {
  overflow: auto;
  height: 160px;
  padding: 10px;
  border-radius: 8px;
  background: #e2e8f0;
  white-space: pre-wrap;
}

/* The app draws its own focus frame around a field; a phone adds none. */
.app input:focus {
  outline: none;
}
