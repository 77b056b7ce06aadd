:root {
  color-scheme: light dark;
  --ground: #f1f3f5;
  --card: #fff;
  --line: #dce0e5;
  --text: #171b21;
  --muted: #545e6a;
  --accent: #bc3f08;
  --on-accent: #fff;
  --success: #17693a;
  --danger: #b4123a;
}
@media (prefers-color-scheme: dark) {
  :root {
    --ground: #0d0f12;
    --card: #1b1f25;
    --line: #2d333b;
    --text: #eef1f4;
    --muted: #a3adb9;
    --accent: #ff8a3d;
    --on-accent: #1a0d03;
    --success: #6fd79a;
    --danger: #ff8fa3;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 32rem;
  margin: auto;
  padding: 1rem;
  background: var(--ground);
  color: var(--text);
  font:
    1.0625rem/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
body > header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0 1rem;
  padding: 0.25rem 0.25rem 0.75rem;
}
body > header a {
  padding: 0.625rem 0;
}
main {
  display: grid;
  gap: 1rem;
  padding: 1.5rem;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: var(--card);
}
h1 {
  font-size: 1.5rem;
  line-height: 1.2;
}
a {
  color: var(--accent);
}
button {
  width: 100%;
  min-height: 3.25rem;
  border: 0;
  border-radius: 6px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
button.quiet {
  border: 1px solid var(--line);
  background: none;
  color: var(--text);
}
button:active {
  opacity: 0.8;
}
.figure {
  font-size: 2rem;
  font-weight: 700;
  line-height: 1.15;
}
.muted {
  color: var(--muted);
}
.success {
  color: var(--success);
}
.danger {
  color: var(--danger);
}
