// The colours repeat src/Themes, which the functions cannot import.
export const PAGE_STYLE = `
:root {
  color-scheme: light dark;
  --background: #F1F2F7; --card: #FFFFFF; --border: #E1E5EC;
  --text: #121820; --text-secondary: #566273; --primary: #085CA7;
  --header-start: #0A66B8; --header-end: #074A88;
  --accent: #085CA7; --accent-fill: #E4EFFA;
  --planned: #465364; --planned-fill: #E9ECF2;
  --arrived: #5B3FB5; --arrived-fill: #EEE9FC;
  --success: #0B6E35; --success-fill: #E1F4E8;
  --warning: #8A4B00; --warning-fill: #FFF0D4;
  --danger: #B92217; --danger-fill: #FDE8E6;
  --skyline: #D0E2F5; --road: #B5C6DA; --wall: #FFFFFF; --foliage: #8FCFA4;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0D131B; --card: #18212D; --border: #283444;
    --text: #F2F5F9; --text-secondary: #A3B0C1; --primary: #1B6FC2;
    --header-start: #12304F; --header-end: #0E2238;
    --accent: #7DB9F5; --accent-fill: #16304C;
    --planned: #BAC5D3; --planned-fill: #263140;
    --arrived: #BBA8FF; --arrived-fill: #29224A;
    --success: #6FD99A; --success-fill: #12321F;
    --warning: #FFC466; --warning-fill: #3A2A0C;
    --danger: #FF9187; --danger-fill: #41191A;
    --skyline: #1E3D5F; --road: #34485F; --wall: #C9D6E6; --foliage: #2F7A55;
  }
}
.accent { --tone: var(--accent); --tone-fill: var(--accent-fill); }
.planned { --tone: var(--planned); --tone-fill: var(--planned-fill); }
.arrived { --tone: var(--arrived); --tone-fill: var(--arrived-fill); }
.success { --tone: var(--success); --tone-fill: var(--success-fill); }
.warning { --tone: var(--warning); --tone-fill: var(--warning-fill); }
.danger { --tone: var(--danger); --tone-fill: var(--danger-fill); }

* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  background: var(--background); color: var(--text);
  font: 1rem/1.4 Inter, -apple-system, Roboto, 'Segoe UI', Arial, sans-serif;
}
.icon { flex: none; width: 1.25rem; height: 1.25rem; fill: currentColor; }

header { padding: 20px 0 68px; background: linear-gradient(160deg, var(--header-start), var(--header-end)); color: #FFFFFF; }
.brand, main { max-width: 30rem; margin-inline: auto; padding-inline: 16px; }
.brand { display: flex; align-items: center; gap: 12px; }
.brand strong { display: block; font-size: 1.3125rem; line-height: 1.2; }
.brand span { color: #D6E6F7; font-size: 0.875rem; }

main { display: grid; gap: 12px; margin-top: -48px; padding-bottom: 24px; text-align: center; }
.card { overflow: hidden; border: 1px solid var(--border); border-radius: 16px; background: var(--card); }
.summary { display: grid; gap: 12px; padding: 20px 16px; }
h1 { font-size: 1.3125rem; line-height: 1.25; text-wrap: balance; }
.time { display: block; color: var(--accent); font-size: 2.25rem; line-height: 1.2; letter-spacing: -0.02em; }
.time.eta { font-size: 3.5rem; line-height: 1.1; }
.date { font-weight: 600; }
.caption, .message, footer { color: var(--text-secondary); text-wrap: balance; }
.caption, footer { font-size: 0.875rem; }
.notice {
  display: flex; align-items: center; gap: 8px; padding: 12px; border-radius: 14px;
  background: var(--tone-fill); color: var(--tone); font-size: 0.875rem; font-weight: 600; text-align: left;
}
footer { padding-top: 4px; }

.steps { display: flex; padding: 16px 4px; list-style: none; }
.steps li { position: relative; flex: 1; color: var(--text-secondary); font-size: 0.8125rem; font-weight: 600; }
.steps li + li::before {
  content: ''; position: absolute; top: 18px; right: calc(50% + 26px); width: calc(100% - 52px);
  height: 4px; border-radius: 2px; background: var(--border);
}
.marker { display: grid; place-items: center; width: 40px; height: 40px; margin: 0 auto 8px; border-radius: 50%; background: var(--planned-fill); }
.steps .done .marker { background: var(--accent-fill); color: var(--accent); }
.steps li.done::before, .steps li[aria-current]::before { background: var(--primary); }
.steps [aria-current] { color: var(--tone); }
.steps [aria-current] .marker { background: var(--tone); color: var(--card); box-shadow: 0 0 0 4px var(--tone-fill); }

.scene { display: block; background: var(--accent-fill); }
.scene .skyline { fill: var(--skyline); }
.scene .road { fill: var(--road); }
.scene .wall { fill: var(--wall); }
.scene .foliage { fill: var(--foliage); }
.scene .primary { fill: var(--primary); }
.scene .badge { fill: var(--tone); }
.scene .badge-icon { fill: var(--card); }
`;
