@font-face {
  font-family: Fraunces;
  src: url('@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf');
  font-weight: 600;
}

@font-face {
  font-family: 'DM Sans';
  src: url('@expo-google-fonts/dm-sans/500Medium/DMSans_500Medium.ttf');
}

:root {
  --accent: #ff828f;
  --border: #3d3340;
  --muted: #bbacb4;
  --surface: #251f27;
  color-scheme: dark;
}

* {
  margin: 0;
}

body {
  display: grid;
  place-content: safe center;
  gap: 18px;
  box-sizing: border-box;
  min-height: 100vh;
  padding: 18px;
  background:
    radial-gradient(40% 60% at 36% 50%, #ff828f24, transparent),
    radial-gradient(40% 60% at 64% 50%, #ffbf801c, transparent), #0c090d;
  color: #f5f0f3;
  font:
    13px/1.4 'DM Sans',
    sans-serif;
}

header {
  display: flex;
  align-items: baseline;
  justify-content: center;
  gap: 16px;
}

h1,
h2 {
  font:
    600 22px Fraunces,
    serif;
}

h2 {
  color: var(--accent);
}

p,
legend {
  color: var(--muted);
}

main,
.device {
  display: flex;
  gap: 28px;
}

.device:last-child {
  --accent: #ffbf80;
  flex-direction: row-reverse;
}

.bezel {
  position: relative;
  padding: 9px;
  border-radius: 56px;
  background: #000;
  box-shadow:
    0 0 0 2px var(--border),
    0 24px 60px #000a;
}

/* The camera cut-out and the home indicator. */
.bezel::before,
.bezel::after {
  content: '';
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 20px;
  pointer-events: none;
}

.bezel::before {
  top: 19px;
  width: 108px;
  height: 30px;
  background: #000;
}

.bezel::after {
  bottom: 17px;
  width: 134px;
  height: 5px;
  background: #8c838a;
}

iframe {
  display: block;
  width: 390px;
  height: 844px;
  border: 0;
  border-radius: 47px;
  background: #151116;
}

.controls {
  display: grid;
  align-content: start;
  gap: 14px;
  width: 230px;
  max-height: 838px;
  padding-top: 24px;
  overflow-y: auto;
}

fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  padding: 0;
  border: 0;
}

legend {
  padding: 0 0 6px;
  font-size: 11px;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}

button,
input {
  padding: 5px 10px;
  border: 1px solid var(--border);
  border-radius: 15px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

input {
  flex-basis: 100%;
}

button:hover {
  border-color: var(--accent);
  cursor: pointer;
}

button::first-letter {
  text-transform: uppercase;
}

button:active,
button[aria-pressed='true'] {
  border-color: var(--accent);
  background: var(--accent);
  color: #250e10;
}

.notification {
  display: grid;
  padding: 10px 14px;
  text-align: left;
}

/* A transform, unlike `zoom`, keeps each device's viewport at 390x844. */
@media (height < 945px) or (width < 1400px) {
  main {
    margin: -86px -136px;
    scale: 0.8;
  }
}
