{% extends "base.html" %}
{% block title %}Purge this account?{% endblock %}
{% block width %}narrow{% endblock %}
{% block content %}
<form class="card" method="post" action="/operator/deletions/{{ user.id }}/purge">
  {% include "csrf_field.html" %}
  <p class="account"><strong>{{ user.email }}</strong></p>
  <p>This erases the account with all of its pets, messages, records and files. It can’t be undone.</p>
  <button class="danger">Purge account</button>
  <a class="button" href="/operator">Go back</a>
</form>
{% endblock %}
