:root {
  color-scheme: light dark;
  --page: #fff;
  --card: #eee;
  --divider: #c8c8c8;
  --text: #1d1d1d;
  --secondary: #555;
  --miss: #6a6a6a;
  --score: #177901;
  --foul: #c00;
  --turnover: #a84a00;
  --warning: #fff3c4;
  --display: Oswald, 'Avenir Next Condensed', 'Roboto Condensed', sans-serif-condensed, sans-serif;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #1d1d1d;
    --card: #2e2e2e;
    --divider: #4a4a4a;
    --text: #fff;
    --secondary: #aaa;
    --miss: #9a9a9a;
    --score: #4caf50;
    --foul: #ff7070;
    --turnover: #ff9447;
    --warning: #3d3410;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 760px;
  margin: 0 auto;
  padding: 0 12px 32px;
  background: var(--page);
  color: var(--text);
  font:
    15px/1.35 Roboto,
    -apple-system,
    Arial,
    sans-serif;
  overflow-wrap: anywhere;
}
a {
  color: inherit;
  text-decoration: none;
}
h1,
h2,
h3,
.brand,
.points,
.badge,
.code {
  font-family: var(--display);
}
h1 {
  font-size: 26px;
}
h2 {
  margin: 24px 0 12px;
  padding-bottom: 4px;
  border-bottom: 1px solid var(--divider);
  font-size: 20px;
  font-weight: 600;
}
small,
footer,
.secondary {
  color: var(--secondary);
}
small {
  display: block;
  font-size: 12px;
}
footer {
  margin-top: 32px;
  font-size: 12px;
  text-align: center;
}
header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 68px;
}
.brand {
  font-size: 22px;
  font-weight: 700;
  letter-spacing: 1px;
}
.button {
  display: inline-flex;
  align-items: center;
  min-height: 44px;
  padding: 0 16px;
  border-radius: 12px;
  background: var(--text);
  color: var(--page);
  font-weight: 500;
  white-space: nowrap;
}
.button.quiet {
  background: var(--card);
  color: var(--text);
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 12px;
}
.offline {
  margin-bottom: 12px;
  padding: 8px 12px;
  border-radius: 8px;
  background: var(--warning);
}

.badge {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: 28px;
  height: 28px;
  border: 1px solid #ffffff59;
  border-radius: 50%;
  color: #fff;
  font-size: 12px;
  font-weight: 600;
  object-fit: cover;
}
.live {
  display: inline-block;
  padding: 2px 8px;
  border-radius: 99px;
  background: #c00;
  color: #fff;
  font-size: 11px;
  font-weight: 700;
  letter-spacing: 1px;
}
.hero {
  padding: 16px 12px;
  border-radius: 16px;
  background:
    linear-gradient(#00000066, #0000), linear-gradient(108deg, var(--left) 50%, var(--right) 50%);
  color: #fff;
  text-align: center;
}
.hero .badge {
  width: 56px;
  height: 56px;
  font-size: 22px;
}
.hero .overline {
  margin-top: -12px;
  font-size: 12px;
  font-weight: 500;
  letter-spacing: 1px;
  text-transform: uppercase;
}
.hero .overline a {
  display: inline-flex;
  align-items: center;
  min-height: 44px;
}
.matchup {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  align-items: start;
  gap: 8px;
}
.matchup .team {
  display: grid;
  justify-items: center;
  gap: 4px;
  font-weight: 500;
}
.matchup .points {
  font-size: 48px;
  font-weight: 700;
  line-height: 1.1;
}
.matchup .status {
  display: grid;
  align-self: center;
  justify-items: center;
  gap: 2px;
  min-width: 76px;
  padding: 8px;
  border-radius: 12px;
  background: #0009;
  font-weight: 500;
}
.matchup time {
  font-size: 20px;
  font-weight: 700;
}

.panel {
  margin-top: 12px;
  overflow: hidden;
  border: 1px solid var(--divider);
  border-radius: 12px;
}
.panel h3 {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 12px;
  background: color-mix(in srgb, var(--team) 22%, var(--page));
  font-size: 18px;
}
.scroller {
  overflow-x: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
  font-size: 14px;
  white-space: nowrap;
}
time,
table {
  font-variant-numeric: tabular-nums;
}
th,
td {
  padding: 11px 9px;
  background: var(--page);
  text-align: center;
}
th {
  font-weight: 500;
}
th:first-child {
  position: sticky;
  left: 0;
  max-width: 42vw;
  overflow: hidden;
  padding-left: 12px;
  text-align: left;
  text-overflow: ellipsis;
}
th i {
  display: inline-block;
  width: 26px;
  color: var(--secondary);
  font-style: normal;
}
thead th {
  color: var(--secondary);
  font-size: 11px;
}
.box tbody tr:nth-child(odd) > * {
  background: var(--card);
}
.box td:first-of-type,
tfoot *,
.line-score td:last-child {
  font-weight: 700;
}
tfoot * {
  border-top: 1px solid var(--divider);
}

.plays {
  padding: 0;
  list-style: none;
}
.plays li {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 52px;
  padding: 6px 0;
  border-bottom: 1px solid var(--divider);
}
.plays li::before {
  align-self: stretch;
  border-left: 4px solid var(--category, var(--divider));
  border-radius: 2px;
  content: '';
}
.plays li > small {
  flex: none;
  width: 36px;
}
.plays p {
  flex: 1;
  color: var(--category);
  font-weight: 500;
}
.plays p small {
  font-weight: 400;
}
.points {
  flex: none;
  font-size: 20px;
  font-weight: 700;
}

.game {
  display: grid;
  grid-template-columns: 1fr 104px;
  align-items: center;
  gap: 6px 12px;
  margin-top: 12px;
  padding: 12px;
  border-radius: 8px;
  background: var(--card);
}
.game > small {
  grid-column: 1 / -1;
}
.game p {
  display: flex;
  grid-column: 1;
  align-items: center;
  gap: 8px;
  font-weight: 500;
}
.game .points {
  margin-left: auto;
}
.game .status {
  display: grid;
  grid-area: 2 / 2 / 4;
  align-self: stretch;
  place-content: center;
  justify-items: center;
  gap: 4px;
  padding-left: 12px;
  border-left: 1px solid var(--divider);
  font-size: 13px;
  text-align: center;
}

.message {
  display: grid;
  justify-items: center;
  gap: 12px;
  max-width: 420px;
  margin: 56px auto;
  text-align: center;
}
.code {
  padding: 12px 20px;
  border-radius: 12px;
  background: var(--card);
  font-size: 28px;
  font-weight: 700;
  letter-spacing: 2px;
  user-select: all;
}
