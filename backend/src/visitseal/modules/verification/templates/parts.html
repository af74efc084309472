{% set ICON_PATHS = {
  "tick": "m7.5 12.5 3 3 6-7",
  "cross": "m8.5 8.5 7 7m0-7-7 7",
  "slash": "m5 5 14 14",
  "alert": "M12 7v6m0 4h.01",
  "question": "M9.2 9.3a2.9 2.9 0 1 1 4.3 2.5c-.9.5-1.5 1-1.5 1.7m0 3.5h.01",
  "clock": "M12 7v5l3.5 2",
} %}

{% macro render_icon(name) %}
<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
  <circle cx="12" cy="12" r="10" />
  <path d="{{ ICON_PATHS[name] }}" />
</svg>
{% endmacro %}

{% macro render_verdict(tone, icon, heading) %}
<section class="card verdict">
  <div class="tile {{ tone }}">{{ render_icon(icon) }}</div>
  <h1>{{ heading }}</h1>
  {{ caller() }}
</section>
{% endmacro %}

{% macro render_notice(tone, icon, heading) %}
<section class="notice {{ tone }}">
  {{ render_icon(icon) }}
  <div>
    <h2>{{ heading }}</h2>
    {{ caller() }}
  </div>
</section>
{% endmacro %}

{% macro render_fact(label) %}
<div class="fact">
  <dt>{{ label }}</dt>
  <dd>{{ caller() }}</dd>
</div>
{% endmacro %}

{% macro render_time(local_time) %}
{{ local_time | date_time }} <span class="zone">{{ local_time | utc_offset }}</span>
{% endmacro %}
