:root {
  color-scheme: light dark;
}

/* A phone draws no focus ring around a text field. */
#root :is(input[role='searchbox'], textarea) {
  outline: none;
}

.preview {
  display: flex;
  flex: 1;
  gap: 40px;
  align-items: center;
  justify-content: center;
  background: light-dark(#e2e8f0, #020617);
}

.device-frame {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid light-dark(#0f172a, #334155);
  border-radius: 32px;
}

.card {
  display: grid;
  gap: 20px;
  width: 260px;
  padding: 24px;
  border-radius: 16px;
  background: light-dark(#fff, #1e293b);
  color: light-dark(#0f172a, #f1f5f9);
  font:
    14px system-ui,
    sans-serif;
}

.card :is(h1, p, fieldset) {
  margin: 0;
  padding: 0;
  border: 0;
}

.card h1 {
  font-size: 18px;
}

.card :is(legend, label) {
  padding: 0 0 8px;
  font-weight: 600;
}

.card label {
  display: grid;
  gap: 8px;
}

.card :is(legend, button)::first-letter {
  text-transform: uppercase;
}

.card :is(button, input) {
  padding: 10px 14px;
  border: 1px solid light-dark(#cbd5e1, #475569);
  border-radius: 10px;
  background: none;
  color: inherit;
  font: inherit;
}

.card button {
  margin: 0 6px 6px 0;
  cursor: pointer;
}

.card button:is([aria-pressed='true'], [type='submit']) {
  border-color: transparent;
  background: light-dark(#0f766e, #2dd4bf);
  color: light-dark(#fff, #042f2e);
}

.card output {
  font:
    600 28px ui-monospace,
    monospace;
  letter-spacing: 4px;
}

.dialog-backdrop {
  display: grid;
  flex: 1;
  place-items: center;
  background: #0008;
}

.dialog-actions {
  text-align: right;
}
