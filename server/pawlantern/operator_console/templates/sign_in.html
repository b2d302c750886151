{% extends "base.html" %}
{% block title %}Sign in{% endblock %}
{% block width %}narrow{% endblock %}
{% block content %}
<form class="card" method="post" action="/operator/sign-in">
  {% include "csrf_field.html" %}
  {% include "form_error.html" %}
  <label>Username <input name="username" value="{{ username }}" autocomplete="username" required autofocus /></label>
  <label>Password <input name="password" type="password" autocomplete="current-password" required /></label>
  <button class="primary">Sign in</button>
</form>
{% endblock %}
