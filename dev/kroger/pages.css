:root {
  color-scheme: light dark;
  --background: #f2f5f9;
  --surface: #ffffff;
  --text: #14202e;
  --muted: #526173;
  --border: #cbd4e0;
  --accent: #1553a8;
  --on-accent: #ffffff;
  --tint: #e7effb;
  --error: #b3261e;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f151d;
    --surface: #19222e;
    --text: #edf2f8;
    --muted: #a3b1c2;
    --border: #364455;
    --accent: #8dbaff;
    --on-accent: #0b1b33;
    --tint: #1f3049;
    --error: #ffb4ab;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 460px;
  margin: 0 auto;
  padding: 20px 16px 40px;
  background: var(--background);
  color: var(--text);
  font:
    16px/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header,
li,
.total {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
header {
  margin-bottom: 20px;
  color: var(--accent);
  font-size: 20px;
  font-weight: 800;
}
main,
form {
  display: grid;
  gap: 14px;
}
main {
  padding: 24px 20px;
  border-radius: 16px;
  background: var(--surface);
  box-shadow: 0 2px 14px #14202e14;
}
h1 {
  font-size: 26px;
  line-height: 1.2;
}
p,
small {
  display: block;
  color: var(--muted);
}
label {
  font-size: 14px;
  font-weight: 600;
}
input,
button {
  width: 100%;
  min-height: 48px;
  padding: 0 14px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: none;
  color: inherit;
  font:
    16px system-ui,
    sans-serif;
}
input {
  margin-top: 4px;
}
button {
  border-radius: 24px;
  font-weight: 700;
  cursor: pointer;
}
button:active {
  opacity: 0.75;
}
b {
  white-space: nowrap;
}
ul {
  padding: 0;
}
li {
  padding: 12px 0;
  border-bottom: 1px solid var(--border);
}
li strong {
  flex: none;
}
.primary {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}
.badge,
.note {
  padding: 10px 14px;
  border-radius: 10px;
  background: var(--tint);
  color: var(--text);
  font-size: 14px;
}
.badge {
  padding: 4px 10px;
  font-size: 12px;
}
.error {
  color: var(--error);
}
.total {
  font-size: 18px;
  font-weight: 700;
}
