{% from "parts.html" import render_fact, render_notice, render_time, render_verdict %}
{% set AMENDMENT_TITLES = {
  "startAt": "Start time changed",
  "endAt": "End time changed",
  "serviceType": "Service changed",
  "notes": "Notes changed",
  "invoice": "Invoice linked",
  "billing": "Billing details changed",
  "void": "Session voided",
} %}
{% set band = summary.proof_score | score_band %}

{% macro render_value(value) %}
{% if value is string %}<bdi>{{ value }}</bdi>{% else %}{{ render_time(value) }}{% endif %}
{% endmacro %}

{% if summary.is_voided %}
  {% call render_verdict("error", "slash", "Void") %}
    <p class="lead">This session was recorded in error. Do not count it as a delivered visit.</p>
    <p>The record and its voiding are verified: both are unchanged since our server received them.</p>
  {% endcall %}
{% elif summary.no_show_label %}
  {% call render_verdict("warning", "slash", summary.no_show_label) %}
    <p class="lead">No support was delivered. Do not count this booking as a delivered visit.</p>
    <p>The record is verified: it is unchanged since our server received it{{ ", apart from the amendments listed below" if summary.amendments }}.</p>
  {% endcall %}
{% else %}
  {% call render_verdict("success", "tick", "Verified") %}
    <p>This record is unchanged since our server received it{{ ", apart from the amendments listed below" if summary.amendments }}.</p>
  {% endcall %}
{% endif %}

{% if summary.is_entered_later %}
  {% call render_notice("warning", "clock", "Entered later") %}
    <p>The times were typed in after the visit, and no location was recorded.</p>
  {% endcall %}
{% endif %}

{% if summary.flags %}
  {% call render_notice("warning", "alert", "Flagged") %}
    <ul>
      {% for flag in summary.flags %}<li>{{ flag }}</li>{% endfor %}
    </ul>
  {% endcall %}
{% endif %}

<section class="card">
  <div class="session">
    <div>
      <h2><bdi>{{ summary.service_type }}</bdi></h2>
      <p class="muted">{{ summary.start | date }}, {{ summary.duration | duration }}{{ " booked" if summary.no_show_label }}</p>
    </div>
    {% if not summary.no_show_label %}
    <svg class="ring {{ band }}" viewBox="0 0 56 56" aria-hidden="true">
      <circle class="track" cx="28" cy="28" r="25" />
      {% if summary.proof_score %}
        <circle cx="28" cy="28" r="25" pathLength="100" stroke-dasharray="{{ summary.proof_score }} 100" transform="rotate(-90 28 28)" />
      {% endif %}
      <text x="28" y="34">{{ summary.proof_score }}</text>
    </svg>
    {% endif %}
  </div>
  <dl>
    {% call render_fact("Support worker") %}
      <bdi>{{ summary.worker_name or "Not named" }}</bdi>
      {% if summary.business_name %}<p class="muted"><bdi>{{ summary.business_name }}</bdi></p>{% endif %}
    {% endcall %}
    {% if summary.is_recorded_by_recipient %}
      {% call render_fact("Recorded by") %}The person supported, or someone acting for them{% endcall %}
    {% endif %}
    {% call render_fact(summary.client_term) %}<bdi>{{ summary.client_initials }}</bdi> <span class="zone">initials only</span>{% endcall %}
    {% call render_fact("Booked start" if summary.no_show_label else "Start") %}{{ render_time(summary.start) }}{% endcall %}
    {% call render_fact("Booked end" if summary.no_show_label else "End") %}{{ render_time(summary.end) }}{% endcall %}
    {% if not summary.no_show_label %}
      {% call render_fact("Proof Score") %}{{ summary.proof_score }} of 100 <span class="badge {{ band }}">{{ band | capitalize }}</span>{% endcall %}
    {% endif %}
    {% call render_fact("Server receipt") %}{{ render_time(summary.received_at) }}{% endcall %}
  </dl>
</section>

{% if summary.amendments %}
  <section class="card">
    <h2>Amendments</h2>
    <p class="muted">The details above include these corrections.</p>
    <ol class="amendments">
      {% for amendment in summary.amendments %}
        <li>
          <h3>{{ AMENDMENT_TITLES[amendment.field] }}</h3>
          <p class="muted">{{ amendment.at | date_time }}</p>
          {% if amendment.new_value is not none %}
            <dl class="change">
              <dt>From</dt><dd>{{ render_value(amendment.previous_value) }}</dd>
              <dt>To</dt><dd>{{ render_value(amendment.new_value) }}</dd>
            </dl>
          {% endif %}
        </li>
      {% endfor %}
    </ol>
  </section>
{% endif %}
