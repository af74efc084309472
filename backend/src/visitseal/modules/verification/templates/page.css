@font-face { font-family: Poppins; font-weight: 600; src: url({{ "poppins-semibold.woff2" | font_uri }}); }
@font-face { font-family: Inter; src: url({{ "inter-regular.woff2" | font_uri }}); }

:root {
  --background: #f8fafc; --surface: #fff; --border: #e2e8f0; --text: #0f172a; --muted: #475569;
  --gradient-start: #0f766e; --gradient-end: #0369a1;
  --success-fill: #dcfce7; --success: #166534; --warning-fill: #fef3c7; --warning: #92400e;
  --error-fill: #fee2e2; --error: #b91c1c; --info-fill: #e0f2fe; --info: #075985;
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    --background: #0f172a; --surface: #1e293b; --border: #334155; --text: #f1f5f9; --muted: #94a3b8;
    --gradient-start: #134e4a; --gradient-end: #0c4a6e;
    --success-fill: #14532d; --success: #86efac; --warning-fill: #451a03; --warning: #fcd34d;
    --error-fill: #450a0a; --error: #fca5a5; --info-fill: #082f49; --info: #7dd3fc;
  }
}
.success, .strong { --fill: var(--success-fill); --ink: var(--success); --ring: #22c55e; }
.warning, .fair { --fill: var(--warning-fill); --ink: var(--warning); --ring: #f59e0b; }
.error, .weak { --fill: var(--error-fill); --ink: var(--error); --ring: #ef4444; }
.info { --fill: var(--info-fill); --ink: var(--info); }

* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  background: var(--background); color: var(--text);
  font: 0.9375rem/1.5 Inter, system-ui, sans-serif; overflow-wrap: anywhere;
}
h1, h2, h3, strong, .lead, .badge, .ring { font-family: Poppins, system-ui, sans-serif; font-weight: 600; }
h1 { font-size: 2rem; line-height: 1.2; }
h2 { font-size: 1.125rem; line-height: 1.35; }
h3 { font-size: 1em; }
code { font: 0.8125rem/1.5 ui-monospace, Menlo, Consolas, monospace; }
.muted, .zone, dt, footer { color: var(--muted); font-size: 0.8125rem; }
.zone { white-space: nowrap; }

header {
  padding: 24px 0 72px; color: #fff;
  background:
    radial-gradient(circle at 92% 0, #ffffff14 110px, #0000 111px),
    radial-gradient(circle at 4% 120%, #ffffff14 90px, #0000 91px),
    linear-gradient(135deg, var(--gradient-start), var(--gradient-end));
}
.brand, main, footer { max-width: 38rem; margin-inline: auto; padding-inline: 16px; }
.brand { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; }
.brand svg { width: 30px; }
.brand strong { flex: auto; font-size: 1.25rem; }
.shield { fill: currentColor; }
.tick { fill: none; stroke: var(--gradient-start); stroke-width: 62; stroke-linecap: round; stroke-linejoin: round; }

main { display: grid; gap: 12px; margin-top: -48px; padding-bottom: 16px; }
footer { display: grid; gap: 8px; padding: 0 24px 32px; }
footer strong { color: var(--text); }
.card {
  padding: 16px; border: 1px solid var(--border); border-radius: 16px;
  background: var(--surface); box-shadow: 0 2px 8px #0f172a0f;
}
.icon { flex: none; width: 24px; height: 24px; fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; }

.verdict { display: grid; justify-items: center; gap: 8px; padding: 24px 16px; text-align: center; }
.verdict p { text-wrap: balance; }
.verdict p:not(.lead) { color: var(--muted); }
.tile { display: flex; padding: 14px; border-radius: 50%; background: var(--fill); color: var(--ink); }
.tile .icon { width: 36px; height: 36px; }

.notice { display: flex; gap: 12px; padding: 16px; border-radius: 16px; background: var(--fill); color: var(--ink); }
.notice ul { display: grid; gap: 4px; list-style: none; }

.session { display: flex; align-items: center; justify-content: space-between; gap: 16px; }
.ring { flex: none; width: 56px; }
.ring circle { fill: none; stroke: var(--ring); stroke-width: 5; stroke-linecap: round; }
.ring .track { stroke: var(--border); }
.ring text { fill: var(--text); font-size: 17px; text-anchor: middle; }
.badge { margin-left: 4px; padding: 2px 10px; border-radius: 12px; background: var(--fill); color: var(--ink); font-size: 0.75rem; }

.fact, .amendments li { margin-top: 12px; padding-top: 12px; border-top: 1px solid var(--border); }
.amendments { list-style: none; }
.change { display: grid; grid-template-columns: 3rem 1fr; align-items: baseline; margin-top: 4px; }
@media (min-width: 32rem) {
  .fact { display: grid; grid-template-columns: 9rem 1fr; align-items: baseline; }
}

@page { margin: 14mm; }
@media print {
  :root { --background: #fff; --border: #94a3b8; color-scheme: light; font-size: 14px; }
  header { padding: 0 0 12px; background: none; color: var(--gradient-start); }
  .brand, main, footer { max-width: none; padding-inline: 0; }
  .tick { stroke: #fff; }
  main { gap: 8px; margin-top: 0; }
  .card { box-shadow: none; }
  .verdict { gap: 4px; padding: 12px 16px; }
  .tile { padding: 0; }
  .notice, .badge { border: 1px solid; }
  .fact, .amendments li { margin-top: 6px; padding-top: 6px; }
  .verdict, .notice, .fact, .amendments li, .card:last-child, footer { break-inside: avoid; }
}
