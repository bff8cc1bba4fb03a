:root {
  color-scheme: light dark;
  --accent: light-dark(#0a6b5a, #62d2b6);
  --secondary-text: light-dark(#4a5652, #9fada8);
}

body {
  display: flex;
  flex-wrap: wrap;
  gap: 24px 48px;
  align-items: center;
  justify-content: center;
  box-sizing: border-box;
  min-height: 100vh;
  margin: 0;
  padding: 16px;
  background: light-dark(#d9dfdc, #1c2321);
  font:
    14px/20px Inter,
    system-ui,
    sans-serif;
}

#phone {
  width: 390px;
  height: clamp(568px, 100vh - 52px, 844px);
  border: 10px solid light-dark(#131a18, #39433f);
  border-radius: 48px;
  background: Canvas;
}

aside {
  width: 340px;
}

h1 {
  margin: 0 0 6px;
  font-size: 20px;
}

h2 {
  margin: 0;
  font-size: 14px;
}

p,
dt {
  margin: 0;
  color: var(--secondary-text);
}

fieldset {
  display: grid;
  gap: 12px;
  margin: 16px 0 12px;
  padding: 0;
  border: 0;
}

section {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 16px;
  border-radius: 16px;
  background: light-dark(#ffffff, #111615);
}

section > :is(h2, p, dl) {
  width: 100%;
}

dl {
  display: grid;
  grid-template-columns: 80px 1fr;
  margin: 0;
}

dd {
  margin: 0;
  user-select: all;
}

label {
  display: flex;
  flex: 40%;
  gap: 6px;
  align-items: center;
  min-height: 28px;
  accent-color: var(--accent);
}

button {
  flex: auto;
  padding: 8px 12px;
  border: 0;
  border-radius: 10px;
  background: light-dark(#e6ebe8, #262e2b);
  font: inherit;
  font-weight: 500;
  cursor: pointer;
}

button.primary {
  background: var(--accent);
  color: light-dark(#ffffff, #04241c);
}

button:is(:active, :disabled) {
  opacity: 0.6;
}

#status {
  min-height: 40px;
}

.disconnected #status::before {
  content: 'The preview has stopped. Run npm run dev, then reload. ';
}
