:root {
  color-scheme: light dark;
  --accent: light-dark(#5a28c8, #6b33d9);
  --accent-text: light-dark(#5a28c8, #a78bfa);
  --tint: light-dark(#ede5ff, #2d1066);
  --page: light-dark(#f4f4f8, #11111f);
  --surface: light-dark(#ffffff, #1c1c2e);
  --text: light-dark(#1a1a2e, #f1f0ff);
  --muted: light-dark(#5f6675, #948eba);
  --border: light-dark(#e5e7eb, #2a2a40);
  --error: light-dark(#b91c1c, #f87171);
}

* {
  box-sizing: border-box;
  margin: 0;
}

:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}

body {
  padding: 20px;
  background: var(--page);
  color: var(--text);
  font:
    14px/1.4 Inter,
    system-ui,
    sans-serif;
}

.popup {
  width: 360px;
  padding-bottom: 8px;
}

header,
footer,
.card {
  display: flex;
  align-items: center;
  gap: 10px;
}

footer {
  justify-content: space-between;
  margin-top: 8px;
  font-size: 12px;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 17px;
}

p,
small,
footer {
  color: var(--muted);
}

p:not(:empty) {
  margin-block: 10px 12px;
}

ul {
  padding: 0;
  list-style: none;
}

button {
  flex: none;
  min-width: 44px;
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: var(--accent-text);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

button[type='submit'] {
  width: 100%;
  margin-top: 16px;
  border-radius: 16px;
  background: var(--accent);
  color: #ffffff;
}

button:active,
.card:active {
  opacity: 0.7;
}

.card {
  min-height: 48px;
  margin-top: 8px;
  padding: 12px 14px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  color: inherit;
  accent-color: var(--accent-text);
  text-decoration: none;
  cursor: pointer;
}

.card:hover {
  background: var(--tint);
}

.feed-text {
  flex: 1;
  min-width: 0;
}

.feed-text > * {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.feed-icon {
  width: 30px;
  border-radius: 50%;
  background: var(--accent);
  color: #ffffff;
  font-size: 20px;
  line-height: 30px;
  text-align: center;
}

#address-field {
  margin-top: 16px;
}

form:not(:has(#use-browser:checked)) #address-field {
  display: none;
}

#address {
  width: 100%;
  min-height: 44px;
  margin-top: 6px;
  padding-inline: 14px;
  border: 1px solid var(--muted);
  border-radius: 14px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

#address-error {
  color: var(--error);
}
