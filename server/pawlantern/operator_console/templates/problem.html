{% extends "base.html" %}
{% block title %}That didn’t work{% endblock %}
{% block width %}narrow{% endblock %}
{% block content %}
<div class="card">
  <p>{{ text }}</p>
  <a class="button primary" href="/operator">Back to the console</a>
</div>
{% endblock %}
