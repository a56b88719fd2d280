/* The iPhone frames and the simulated Home Screen. */

/* An iframe cannot define env(safe-area-inset-*), so the element that measures them is padded. */
.framed-app > div[style*="safe-area-inset"] {
  padding: 59px 0 34px !important;
}

html:has(.framed-app) {
  color-scheme: light dark;
}

.framed-app * {
  scrollbar-width: none;
}

.phone h2 {
  text-align: center;
}

.phone .bezel {
  position: relative;
  padding: 12px;
  border-radius: 66px;
  background: #0b0b0c;
  box-shadow:
    inset 0 0 0 2px #56524e,
    0 24px 48px -16px #0006;
  transform-origin: 0 0;
}

.phone .screen {
  height: 100%;
  overflow: hidden;
  border-radius: 54px;
  background: var(--canvas);
}

.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

/* The home indicator. */
.phone .bezel:has(iframe)::after {
  content: "";
  position: absolute;
  inset: auto 139px 20px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
  pointer-events: none;
}

.phone .status-bar {
  position: absolute;
  inset: 23px 22px auto;
  display: grid;
  grid-template: 37px / 1fr 125px 1fr;
  font:
    17px Geist-Medium,
    sans-serif;
  pointer-events: none;
}

.phone .status-bar > span {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
}

.phone .camera-cutout {
  border-radius: 19px;
  background: black;
}

.home-screen {
  display: grid;
  grid-template-rows: minmax(0, 1fr) auto;
  height: 100%;
  padding-top: 64px;
  background: #1a1817 center / cover;
}

.home-screen .widget-grid {
  display: flex;
  flex-wrap: wrap;
  align-content: start;
  gap: 14px 22px;
  padding: 16px 27px;
  overflow-y: auto;
  scrollbar-width: none;
}

.home-screen .empty-message {
  margin: 220px 24px 0;
  font-size: 17px;
  line-height: 1.45;
  text-align: center;
}

.home-screen figure {
  position: relative;
  display: grid;
  justify-items: center;
  gap: 6px;
  margin: 0;
}

.home-screen .widget {
  padding: 0;
  overflow: hidden;
  background: #fff3;
  box-shadow: 0 6px 20px #0004;
}

.home-screen select {
  max-width: 158px;
  font-size: 12px;
  field-sizing: content;
  text-overflow: ellipsis;
}

.home-screen .remove-button {
  position: absolute;
  inset: -8px auto auto -8px;
  width: 24px;
  height: 24px;
  padding: 0;
  border-radius: 50%;
  color: black;
  background: #d6d4d2;
  opacity: 0;
}

.home-screen :is(figure:hover .remove-button, .remove-button:focus-visible) {
  opacity: 1;
}

.home-screen .dock {
  display: flex;
  justify-content: space-between;
  margin: 12px;
  padding: 18px;
  border-radius: 42px;
  background: #ffffff24;
  backdrop-filter: blur(24px);
}

.home-screen .dock button {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 4px;
  width: 72px;
  height: 64px;
  border-radius: 22px;
  background: #ffffff26;
  font:
    12px Geist-Medium,
    sans-serif;
}

.home-screen .dock button:last-child {
  color: #171412;
  background: #f5f1ec;
}
