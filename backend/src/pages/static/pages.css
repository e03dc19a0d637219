/* Layout of the back office and the upload page. */
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
}

.stack.compact {
  gap: 4px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}

.row.spread {
  justify-content: space-between;
}

.page {
  max-width: 1120px;
  margin: 0 auto;
  padding: 32px 24px;
}

.centered {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 24px;
  max-width: 540px;
  margin: 10vh auto;
  padding: 0 16px;
}

.brand {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 10px;
  color: var(--text);
  font-size: 20px;
  font-weight: 800;
}

.brand img {
  border-radius: 8px;
}

.brand span {
  color: var(--secondary-text);
  font-size: 14px;
  font-weight: 500;
}

.top-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 32px;
  padding: 12px 24px;
  border-bottom: 1px solid var(--border);
  background: var(--surface);
}

.top-bar form {
  margin-left: auto;
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}

.tabs a {
  padding: 11px 16px;
  border-radius: 999px;
  color: var(--secondary-text);
}

.tabs a[aria-current='true'] {
  background: var(--accent-tint);
  color: var(--accent-text);
}

.tabs .count {
  margin-left: 4px;
  font-weight: 400;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 2fr) minmax(0, 1fr);
  align-items: start;
  gap: 16px;
}

.columns.even {
  grid-template-columns: repeat(2, minmax(0, 1fr));
}

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(200px, 1fr));
  gap: 16px;
  color: var(--secondary-text);
}

.tiles strong {
  display: block;
  color: var(--text);
  font-size: 34px;
}

.card.flush {
  padding: 8px 0;
  overflow-x: auto;
}

.card.flush > h2 {
  padding: 16px 24px 0;
}

.empty {
  padding: 56px 24px;
  text-align: center;
}

table {
  width: 100%;
  border-collapse: collapse;
}

th {
  color: var(--secondary-text);
  font-size: 13px;
  font-weight: 500;
  text-align: left;
}

th,
td {
  padding: 12px 24px;
}

td {
  border-top: 1px solid var(--border);
}

td .badge:is(.success, .warning, .danger) {
  white-space: nowrap;
}

td .row {
  flex-wrap: nowrap;
}

.number {
  font-variant-numeric: tabular-nums;
  text-align: right;
}

dl {
  display: grid;
  grid-template-columns: 140px minmax(0, 1fr);
  gap: 12px;
}

dt {
  color: var(--secondary-text);
}

.logo {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 10px;
  background: var(--accent-tint);
  color: var(--accent-text);
  font-weight: 700;
  object-fit: contain;
}

.model {
  display: grid;
  grid-template-columns: 140px minmax(0, 1fr);
  gap: 12px;
  padding-top: 16px;
  border-top: 1px solid var(--border);
}

.model img {
  width: 128px;
  aspect-ratio: 3 / 2;
  border-radius: 10px;
  object-fit: cover;
}

.drop-zone {
  position: relative;
  justify-items: center;
  padding: 48px 24px;
  border: 2px dashed var(--input-border);
  border-radius: 16px;
  font-size: 17px;
  text-align: center;
}

.drop-zone:hover,
.drop-zone:focus-within,
.dragging .drop-zone {
  border-color: var(--accent);
  background: var(--accent-tint);
}

.drop-zone svg {
  fill: none;
  stroke: var(--accent);
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 1.8;
}

.drop-zone input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}

@media (max-width: 800px) {
  .columns,
  .columns.even {
    grid-template-columns: minmax(0, 1fr);
  }
}
