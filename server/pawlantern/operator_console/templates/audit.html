{% extends "base.html" %}
{% block title %}Audit log{% endblock %}
{% block content %}
{% set labels = {
  "signIn": "Signed in",
  "signOut": "Signed out",
  "fileDeletion": "Filed a deletion request",
  "cancelDeletion": "Cancelled a deletion request",
  "purgeAccount": "Purged an account",
  "grantPlan": "Granted a plan",
} %}
<p class="muted">Once an account is purged, its entries no longer say whose it was.</p>
<div class="card table">
  <table>
    <thead>
      <tr><th>Time (UTC)</th><th>Operator</th><th>Action</th><th>Account</th></tr>
    </thead>
    <tbody>
      {% for entry in entries %}
      <tr>
        <td data-label="Time (UTC)">{{ entry.created_at.strftime("%Y-%m-%d %H:%M") }}</td>
        <td data-label="Operator">{{ entry.operator_name or "Scheduled job" }}</td>
        <td class="action">{{ labels[entry.action] }}{% if entry.detail %} <span class="badge">{{ entry.detail }}</span>{% endif %}</td>
        <td class="account">
          {% if entry.user %}{{ entry.user.email }}
          {% elif entry.action not in ("signIn", "signOut") %}<span class="muted">Purged account</span>{% endif %}
        </td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% if next_cursor %}<a class="button" href="/operator/audit?cursor={{ next_cursor | urlencode }}">Older entries</a>{% endif %}
{% endblock %}
