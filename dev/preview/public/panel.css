:root {
  --text: #121820;
  --text-secondary: #566273;
  --accent: #085ca7;
  --accent-fill: #e4effa;
  --border: #d5dbe5;
  --input-width: 196px;
}

body {
  margin: 0;
  background: #e6e9f1;
  color: var(--text);
  font:
    14px / 20px Inter-Regular,
    sans-serif;
}
h1,
h2,
p {
  margin: 0;
}
h2 {
  font: 15px / 22px Inter-SemiBold;
}
p {
  overflow-wrap: anywhere;
}
strong,
code {
  font: 1em Inter-SemiBold;
}
.glyph {
  font: 20px / 1 MaterialDesignIcons;
}

/* Three columns: logins, phone, controls. */
main {
  display: grid;
  grid-template: 'logins phone controls' 100dvh / minmax(340px, 400px) 1fr 372px;
}
.panel {
  display: contents;
}
.panel-toggle {
  display: none;
}

.phone {
  grid-area: phone;
  place-self: center;
  margin: 0 16px;
  padding: 10px;
  border-radius: 50px;
  background: #10151c;
  box-shadow:
    inset 0 0 0 2px #465364,
    0 24px 60px rgb(7 36 68 / 30%);
}
iframe {
  display: block;
  max-height: calc(100dvh - 52px);
  border: 0;
  border-radius: 40px;
}

header {
  grid-area: logins;
  display: grid;
  align-content: safe center;
  gap: 18px;
  padding: 28px;
  overflow-y: auto;
  background: linear-gradient(150deg, #0a66b8, #074a88);
  color: #fff;
}
header p {
  color: #d6e6f7;
}
header code {
  color: #fff;
  white-space: nowrap;
}
header a {
  display: flex;
  align-items: center;
  color: inherit;
  text-decoration: none;
}
.brand {
  display: flex;
  align-items: center;
  gap: 14px;
  margin-bottom: 10px;
}
.brand img {
  width: 56px;
  height: 56px;
}
h1 {
  font: 30px / 34px Inter-Bold;
  letter-spacing: -0.6px;
}
.logins {
  display: grid;
  gap: 8px;
}
.logins a {
  gap: 12px;
  padding: 10px 12px;
  border-radius: 14px;
  background: rgb(255 255 255 / 10%);
}
.logins a:hover {
  background: rgb(255 255 255 / 18%);
}
.logins a[aria-current='true'] {
  background: #fff;
  color: var(--accent);
}
.avatar {
  width: 38px;
  border-radius: 50%;
  background: var(--accent-fill);
  color: var(--accent);
  font: 13px / 38px Inter-Bold;
  text-align: center;
}
.login-text {
  display: grid;
  flex: 1;
  font-size: 13px;
}
.login-text strong {
  font-size: 14px;
}
.links {
  display: flex;
  flex-wrap: wrap;
  gap: 0 24px;
  font-family: Inter-SemiBold;
}
.links a {
  gap: 8px;
  min-height: 44px;
}

aside {
  grid-area: controls;
  display: grid;
  align-content: start;
  overflow-y: auto;
  background: #fff;
}
section {
  display: grid;
  gap: 8px;
  padding: 16px 24px;
  border-bottom: 1px solid #e1e5ec;
}
section h2 {
  display: flex;
  align-items: center;
  gap: 8px;
}
section h2 .glyph {
  color: var(--accent);
}
section p {
  color: var(--text-secondary);
  font-size: 13px;
}
section a {
  color: var(--accent);
}
label,
.field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 28px;
}
input,
select {
  box-sizing: border-box;
  width: var(--input-width);
  height: 32px;
  margin: 0;
  padding: 0 10px;
  border: 1px solid var(--border);
  border-radius: 9px;
  background: #fff;
  color: inherit;
  font: inherit;
}
select {
  padding-left: 6px;
}
[role='switch'] {
  width: 40px;
  height: 24px;
  padding: 0;
  border: 0;
  border-radius: 12px;
  background: #8892a0 radial-gradient(circle, #fff 9px, transparent 10px) left /
    24px no-repeat;
  appearance: none;
  cursor: pointer;
}
[role='switch']:checked {
  background-color: var(--accent);
  background-position: right;
}
button {
  padding: 8px 12px;
  border: 0;
  border-radius: 10px;
  background: var(--accent-fill);
  color: var(--accent);
  font: 13px / 20px Inter-SemiBold;
  cursor: pointer;
}
button.primary {
  background: var(--accent);
  color: #fff;
}
button:active {
  opacity: 0.7;
}
button:disabled {
  opacity: 0.45;
  cursor: default;
}
.buttons,
.segments {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
}
.buttons {
  gap: 8px;
}
.segments {
  box-sizing: border-box;
  width: var(--input-width);
  padding: 2px;
  border-radius: 10px;
  background: #e9ecf2;
}
.segments button {
  padding: 4px 0;
  border-radius: 8px;
  background: none;
  color: #465364;
}
.segments [aria-pressed='true'] {
  background: #fff;
  color: var(--accent);
  box-shadow: 0 1px 3px rgb(18 24 32 / 18%);
}

/* Two columns: the logins and the controls scroll together. */
@media (max-width: 1199px) {
  main {
    grid-template: 'phone panel' 100dvh / 1fr 360px;
  }
  .panel {
    display: block;
    overflow-y: auto;
  }
}

/* One column: a button in the status bar opens the panel over the app. */
@media (max-width: 839px) {
  main {
    grid-template: 'phone' 100dvh / 1fr;
  }
  .panel {
    position: fixed;
    inset: 0;
  }
  header {
    padding: 60px 24px 16px;
  }
  .panel-toggle {
    position: fixed;
    top: 0;
    left: 50%;
    z-index: 1;
    display: flex;
    align-items: center;
    gap: 6px;
    padding: 10px 14px;
    border-radius: 0 0 16px 16px;
    background: #10151c;
    color: #fff;
    white-space: nowrap;
    translate: -50%;
  }
  .panel-toggle .glyph {
    font-size: 16px;
  }
  .panel-toggle[aria-expanded='false'] + .panel {
    display: none;
  }
}
@media (max-height: 667px) {
  .panel-toggle {
    padding-block: 1px;
  }
}

/* In a phone-sized window the app fills the screen. */
@media (max-width: 500px) {
  .phone {
    margin: 0;
    padding: 0;
  }
  iframe {
    width: 100vw;
    height: 100dvh;
    max-height: none;
    border-radius: 0;
  }
}
