{% from "parts.html" import render_fact, render_time, render_verdict %}
<!doctype html>
<html lang="en-AU">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <meta name="format-detection" content="telephone=no">
  <title>Record check · VisitSeal</title>
  <link rel="icon" href="data:,">
  <style>{% include "page.css" %}</style>
</head>
<body>
<header>
  <div class="brand">
    <svg viewBox="212 180 600 660" aria-hidden="true">
      <path class="shield" d="M488 205q24-18 48 0c62 46 134 76 202 80q32 2 32 34v207c0 158-104 250-244 302q-14 5-28 0c-140-52-244-144-244-302V319q0-32 32-34c68-4 140-34 202-80z" />
      <path class="tick" d="M402 514l78 78 146-156" />
    </svg>
    <strong>VisitSeal</strong>
    <span>Record check</span>
  </div>
</header>
<main>
  {% if result.outcome == "verified" %}
    {% with summary = result.summary %}{% include "verified.html" %}{% endwith %}
  {% elif result.outcome == "mismatch" %}
    {% call render_verdict("error", "cross", "Mismatch") %}
      <p class="lead">Do not rely on this record.</p>
      <p>Either your copy or the one on our server is not what was sealed when the session was finalised, or one of its files has been changed or lost.</p>
      <p>If you typed the address, scan the QR code instead. Otherwise, ask whoever gave you the record to open it in the VisitSeal app, which shows the copy at fault.</p>
    {% endcall %}
  {% elif result.outcome == "not_found" %}
    {% call render_verdict("warning", "question", "No record found") %}
      <p class="lead">We hold no finalised session with this ID.</p>
      <p>The phone that recorded it may not have synced yet, or its account may have been deleted. Ask whoever gave you the record to open VisitSeal while online, then check again.</p>
    {% endcall %}
  {% elif result.outcome == "invalid_link" %}
    {% call render_verdict("warning", "question", "No record found") %}
      <p class="lead">This address is incomplete or mistyped.</p>
      <p>Scan the QR code at the end of the session in the evidence pack, or click the code in the PDF.</p>
    {% endcall %}
  {% elif result.outcome == "rate_limited" %}
    {% set minute_count = (result.retry_after_seconds / 60) | round(0, "ceil") | int %}
    {% call render_verdict("info", "clock", "Too many checks") %}
      <p class="lead">This record has not been checked.</p>
      <p>Your network has made too many checks in the past hour. Reload this page in {{ minute_count }} {{ "minute" if minute_count == 1 else "minutes" }}.</p>
    {% endcall %}
  {% else %}
    {% call render_verdict("info", "clock", "Try again shortly") %}
      <p class="lead">This record has not been checked.</p>
      <p>VisitSeal cannot reach its records right now. Reload this page in a few minutes.</p>
    {% endcall %}
  {% endif %}

  {% if result.session_id %}
    <section class="card">
      <h2>This check</h2>
      <dl>
        {% call render_fact("Checked") %}{{ render_time(checked_at) }}{% endcall %}
        {% call render_fact("Session ID") %}<code>{{ result.session_id }}</code>{% endcall %}
        {% call render_fact("SHA-256 hash") %}<code>{{ result.content_hash }}</code>{% endcall %}
      </dl>
    </section>
  {% endif %}
</main>
{% if result.summary %}
  <footer>
    <p><strong>This page vouches only for what it shows.</strong> Compare it with your copy. For privacy it leaves out notes, photos, signatures, billing details, invoices and locations; an export archive lets you check those too.</p>
    <p>Times come from the recording phone. This check cannot prove that the phone reported them correctly.</p>
  </footer>
{% endif %}
</body>
</html>
