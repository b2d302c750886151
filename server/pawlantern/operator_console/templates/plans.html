{% extends "base.html" %}
{% block title %}Grant a plan{% endblock %}
{% block width %}narrow{% endblock %}
{% block content %}
<form class="card" method="post" action="/operator/plans">
  {% include "csrf_field.html" %}
  {% include "form_error.html" %}
  <label>Account email <input name="email" type="email" value="{{ email }}" autocomplete="off" required /></label>
  <label>Plan
    <select name="plan">
      {% for value, label in [("solo", "Solo: one pet"), ("family", "Family: unlimited pets")] %}
      <option value="{{ value }}" {{ "selected" if value == plan }}>{{ label }}</option>
      {% endfor %}
    </select>
  </label>
  <label>Length
    <select name="period">
      {% for value, label in [("monthly", "One month"), ("yearly", "One year"), ("lifetime", "Lifetime")] %}
      <option value="{{ value }}" {{ "selected" if value == period }}>{{ label }}</option>
      {% endfor %}
    </select>
  </label>
  <p class="muted">It starts now, replaces the account’s current plan, and doesn’t renew.</p>
  <button class="primary">Grant plan</button>
</form>
{% endblock %}
