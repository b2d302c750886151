{% extends "base.html" %}
{% block title %}Deletion requests{% endblock %}
{% block content %}
<p class="muted">An account is purged automatically on its purge date, and must be gone within {{ deadline_period.days }} days of the request. Dates are in UTC.</p>
<div class="card {{ 'table' if users }}">
  {% if users %}
  <table>
    <thead>
      <tr><th>Account</th><th>Requested</th><th>Purge date</th><th>Deadline</th><th>Actions</th></tr>
    </thead>
    <tbody>
      {% for user in users %}
      {% set deadline = user.deletion_requested_at + deadline_period %}
      <tr>
        <td class="account"><strong>{{ user.email }}</strong><br /><span class="muted">{{ user.display_name }}</span></td>
        <td data-label="Requested">{{ user.deletion_requested_at.date() }}</td>
        <td data-label="Purge date">{{ user.purge_at.date() }}</td>
        <td data-label="Deadline">
          {{ deadline.date() }}
          {% if deadline <= now %}<span class="badge danger">Overdue</span>
          {% elif user.purge_at <= now %}<span class="badge warning">Purge due</span>
          {% else %}<span class="badge">{{ (deadline.date() - now.date()).days }} days left</span>{% endif %}
        </td>
        <td>
          <div class="actions">
            <a class="button danger" href="/operator/deletions/{{ user.id }}/purge">Purge now</a>
            <form method="post" action="/operator/deletions/{{ user.id }}/cancel">
              {% include "csrf_field.html" %}
              <button>Cancel request</button>
            </form>
          </div>
        </td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
  {% else %}
  <p><strong>No requests are waiting.</strong><br /><span class="muted">Requests made in the app appear here. If one came by email, file it below.</span></p>
  {% endif %}
</div>
<h2>File a request that came by email</h2>
<form class="card" method="post" action="/operator/deletions">
  {% include "csrf_field.html" %}
  {% include "form_error.html" %}
  <div class="fields">
    <label>Account email <input name="email" type="email" value="{{ email }}" autocomplete="off" required /></label>
    <label>Date received <input name="received_on" type="date" value="{{ received_on }}" max="{{ now.date() }}" required /></label>
    <button class="primary">File request</button>
  </div>
  <p class="muted">The owner is signed out and gets a confirmation. The purge date counts from the date received.</p>
</form>
{% endblock %}
