/* The dev page's layout and panels. Every rule is scoped, since the app shares this bundle. */
.dev-page {
  --canvas: light-dark(#e3e0db, #100f0e);
  --surface: light-dark(#ffffff, #242120);
  --text: light-dark(#171412, #f5f1ec);
  --secondary-text: light-dark(#5f5853, #b3aba4);
  --fill: light-dark(#f3f1ee, #34302e);
  --border: 1px solid light-dark(#e6e2dd, #3b3734);

  display: flex;
  flex: 1;
  justify-content: safe center;
  align-items: safe center;
  gap: 2.4vw;
  padding: 0 20px;
  overflow: auto;
  color-scheme: light dark;
  color: var(--text);
  background: var(--canvas);
  font:
    13px Geist-Regular,
    sans-serif;
}

.dev-page * {
  box-sizing: border-box;
}

.dev-page h2 {
  margin: 0 0 12px;
  color: var(--secondary-text);
  font:
    11px/14px GeistMono-Regular,
    monospace;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}

.dev-page :where(button, select, input, textarea) {
  border: 0;
  color: inherit;
  background: none;
  font: inherit;
  accent-color: var(--text);
}

.dev-page :where(button, select):enabled {
  cursor: pointer;
}

.dev-page button:is(:active, :disabled) {
  opacity: 0.45;
}

.dev-page option {
  color: var(--text);
  background: var(--surface);
}

.dev-page aside {
  display: grid;
  flex: 0 1 440px;
  grid-template-columns: 100%;
  gap: 24px;
  min-width: 270px;
  max-height: 100%;
  padding: 24px 0;
  overflow-y: auto;
}

.dev-page .card {
  overflow: hidden;
  border-radius: 18px;
  background: var(--surface);
}

.dev-page .card > * + * {
  border-top: var(--border);
}

.dev-page .row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 6px;
  min-height: 46px;
  padding: 7px 14px;
}

.dev-page .row > span {
  margin-right: auto;
}

.dev-page .row > label {
  display: flex;
  align-items: center;
  gap: 4px;
}

.dev-page .row :is(button, select) {
  max-width: 100%;
  height: 30px;
  padding: 0 6px;
  border-inline: 6px solid transparent;
  border-radius: 15px;
  background: var(--fill);
  font-family: Geist-Medium, sans-serif;
}

.dev-page .row select {
  width: 62%;
}

.dev-page .row button[aria-pressed="true"] {
  color: var(--surface);
  background: var(--text);
}

.dev-page .sheet-tabs {
  justify-content: start;
}

.dev-page :is(.copy-value, textarea, th) {
  font:
    11.5px/1.5 GeistMono-Regular,
    monospace;
}

.dev-page .copy-value {
  flex: 1;
  width: 0;
  color: var(--secondary-text);
  text-align: right;
  text-overflow: ellipsis;
}

.dev-page .source-body {
  display: block;
  width: 100%;
  height: 238px;
  overflow: auto;
}

.dev-page textarea {
  padding: 10px 14px;
  resize: vertical;
}

.dev-page table {
  width: 100%;
  border-spacing: 0;
}

.dev-page th {
  padding: 4px 10px;
  color: var(--secondary-text);
  background: var(--fill);
}

.dev-page thead {
  position: sticky;
  top: 0;
}

.dev-page td {
  padding: 0;
  border-top: var(--border);
  border-left: var(--border);
}

.dev-page td input {
  width: 100%;
  min-width: 70px;
  height: 29px;
  padding: 0 8px;
}
