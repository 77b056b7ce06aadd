/* The values of LOOK.md. */
@font-face {
  font-family: Barlow;
  font-weight: 600;
  src: url('@expo-google-fonts/barlow-semi-condensed/600SemiBold/BarlowSemiCondensed_600SemiBold.ttf');
}

:root {
  color-scheme: light dark;
  --background: light-dark(#ffffff, #14171b);
  --sunken: light-dark(#f1f3f5, #0d0f12);
  --selected: light-dark(#e6e9ed, #2a3038);
  --line: light-dark(#dce0e5, #2d333b);
  --outline: light-dark(#848e9a, #6e7885);
  --text: light-dark(#171b21, #eef1f4);
  --muted: light-dark(#545e6a, #a3adb9);
  --graphite: light-dark(#2a313a, #414b58);
  --on-graphite: #ffffff;
  --rail: light-dark(#1b2027, #0a0c0e);
  --accent: light-dark(#bc3f08, #ff8a3d);
  --on-accent: light-dark(#ffffff, #1a0d03);
  --danger: light-dark(#b4123a, #ff8fa3);
  --warning: light-dark(#6f4e00, #f2cc60);
  --warning-soft: light-dark(#fff3c9, #332a0d);
  --success: light-dark(#17693a, #6fd79a);
  --success-soft: light-dark(#e4f5ea, #11301e);
  --hover: inset 0 0 0 100px rgb(132 142 154 / 12%);
  --press: inset 0 0 0 100px rgb(132 142 154 / 24%);

  --display: 600 2.125rem/1.12 Barlow, system-ui;
  --title: 600 1.625rem/1.15 Barlow, system-ui;
  --heading: 600 1.25rem/1.2 Barlow, system-ui;
  --body: 400 1rem/1.375 system-ui, sans-serif;
  --small: 400 0.875rem/1.36 system-ui, sans-serif;
  --label: 600 0.875rem/1.36 system-ui, sans-serif;
  --caption: 500 0.75rem/1.33 system-ui, sans-serif;
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font: var(--body);
  overflow-wrap: anywhere;
}

h3,
strong {
  font-size: inherit;
  font-weight: 600;
}

a {
  color: var(--accent);
}

img,
svg {
  flex: none;
}

time {
  flex: none;
  color: var(--muted);
  font: var(--caption);
}

.hint {
  color: var(--muted);
  font: var(--small);
}

.grow {
  flex: 1;
}

.spoken {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
