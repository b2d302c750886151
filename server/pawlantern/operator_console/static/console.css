@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('../assets/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('../assets/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Montserrat;
  font-weight: 700;
  font-display: swap;
  src: url('../assets/Montserrat-Bold.ttf');
}

/* The colors and radii are the app's design tokens. */
:root {
  color-scheme: light dark;
  --background: light-dark(#f5f9f9, #0a171c);
  --surface: light-dark(#ffffff, #12252c);
  --border: light-dark(#dae5e8, #24404a);
  --input-border: light-dark(#7c929c, #6b8792);
  --text: light-dark(#0f2a33, #e8f2f4);
  --text-muted: light-dark(#506975, #9db4bd);
  --primary: light-dark(#0c5468, #7cd0e2);
  --on-primary: light-dark(#ffffff, #06262f);
  --hero: light-dark(#093f4f, #123c49);
  --tone: var(--primary);
  --tone-surface: light-dark(#e1eff2, #153843);
}
.danger {
  --tone: light-dark(#c0262d, #ff9a96);
  --tone-surface: light-dark(#fdecec, #3b1719);
}
.warning {
  --tone: light-dark(#8a5300, #ffc46b);
  --tone-surface: light-dark(#fff3dc, #382a0e);
}
.success {
  --tone: light-dark(#00715a, #6fddbb);
  --tone-surface: light-dark(#e0f5ee, #0f332a);
}

* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    15px/22px Inter,
    system-ui,
    sans-serif;
}
h1,
h2,
.brand {
  font-family: Montserrat, system-ui, sans-serif;
  font-weight: 700;
}
h1 {
  margin: 0;
  font-size: 26px;
  line-height: 32px;
}
h2 {
  margin: 16px 0 0;
  font-size: 20px;
  line-height: 26px;
}
p {
  margin: 0;
}
.muted {
  color: var(--text-muted);
}

header {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 24px;
  align-items: center;
  padding: 12px 24px;
  background: var(--hero);
}
header a {
  display: flex;
  align-items: center;
  min-height: 44px;
  color: #ffffff;
  text-decoration: none;
}
header form {
  display: flex;
  gap: 12px;
  align-items: center;
  margin-left: auto;
}
header button {
  border-color: #ffffff40;
  background: none;
  color: #ffffff;
}
.username,
.role {
  color: #c9e2e8;
}
.brand {
  gap: 8px;
  font-size: 18px;
}
.brand img {
  width: 36px;
}
nav {
  display: flex;
  gap: 4px;
}
nav a {
  padding: 0 16px;
  border-radius: 22px;
  font-weight: 600;
}
nav a:hover,
nav a[aria-current] {
  background: #ffffff24;
}

main,
.card {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
main {
  max-width: 1080px;
  margin: 0 auto;
  padding: 32px 16px;
}
.narrow {
  max-width: 480px;
}
.card {
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
}
.card.table {
  padding: 0;
  overflow-x: auto;
}

table {
  border-collapse: collapse;
}
th,
td {
  padding: 12px 16px;
  text-align: left;
  white-space: nowrap;
}
th {
  color: var(--text-muted);
  font-size: 12px;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}
td {
  border-top: 1px solid var(--border);
}
.account {
  min-width: 200px;
  white-space: normal;
  overflow-wrap: anywhere;
}
.actions {
  display: flex;
  gap: 8px;
}
.notice,
.badge {
  background: var(--tone-surface);
  color: var(--tone);
  font-weight: 600;
}
.notice {
  padding: 12px 16px;
  border-radius: 12px;
}
.badge {
  display: inline-block;
  margin-left: 4px;
  padding: 0 10px;
  border-radius: 12px;
  font-size: 12px;
}

.fields {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
  align-items: end;
}
.fields label {
  flex: 1 1 220px;
}
label {
  display: grid;
  gap: 4px;
  font-weight: 600;
}
input,
select {
  width: 100%;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-weight: 400;
}
button,
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
  color: var(--tone);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
main > .button {
  align-self: start;
}
button:hover,
.button:hover {
  opacity: 0.85;
}
:is(button, .button).danger {
  border-color: transparent;
  background: var(--tone-surface);
}
:is(button, .button).primary {
  min-height: 48px;
  border-color: transparent;
  background: var(--primary);
  color: var(--on-primary);
}

/* On a narrow screen, the navigation takes its own line and each table row becomes a block. */
@media (max-width: 900px) {
  header {
    gap: 8px;
    padding: 8px 16px;
  }
  nav {
    order: 1;
    width: 100%;
  }
  nav a {
    flex: 1 1 auto;
    justify-content: center;
    padding: 0 12px;
  }
  .username,
  .role,
  thead {
    display: none;
  }
  main {
    padding-top: 24px;
  }
  .card {
    padding: 16px;
  }
  tr {
    display: grid;
    gap: 6px;
    padding: 16px;
  }
  tr + tr {
    border-top: 1px solid var(--border);
  }
  td {
    padding: 0;
    border: 0;
    white-space: normal;
  }
  td[data-label] {
    display: flex;
    flex-wrap: wrap;
    gap: 4px;
    order: 1;
  }
  td[data-label]::before {
    width: 92px;
    color: var(--text-muted);
    content: attr(data-label);
  }
  td[data-label] .badge {
    margin: 0;
  }
  td:has(.actions) {
    order: 2;
    margin-top: 6px;
  }
  .action {
    font-weight: 600;
  }
  .actions {
    flex-wrap: wrap;
  }
  .actions > * {
    flex: 1 1 140px;
  }
  .actions button,
  .fields button {
    width: 100%;
  }
}
