{% set notices = {
  "filed": "The request is filed, and the owner is signed out on every device.",
  "cancelled": "The request is cancelled. The account stays.",
  "purged": "The account has been purged.",
  "granted": "The plan is granted.",
} -%}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Pawlantern support</title>
    <link rel="icon" href="/operator/assets/logo.svg" />
    <link rel="stylesheet" href="/operator/static/console.css" />
  </head>
  <body>
    <header>
      <a class="brand" href="/operator"><img src="/operator/assets/logo.svg" alt="" /><span>Pawlantern <span class="role">support</span></span></a>
      {% if context.operator %}
      <nav aria-label="Console">
        {% for path, label in [("/operator", "Deletions"), ("/operator/plans", "Plans"), ("/operator/audit", "Audit log")] %}
        <a href="{{ path }}" {% if context.request.url.path == path %}aria-current="page"{% endif %}>{{ label }}</a>
        {% endfor %}
      </nav>
      <form method="post" action="/operator/sign-out">
        {% include "csrf_field.html" %}
        <span class="username">{{ context.operator.username }}</span>
        <button>Sign out</button>
      </form>
      {% endif %}
    </header>
    <main class="{% block width %}{% endblock %}">
      <h1>{{ self.title() }}</h1>
      {% if context.request.query_params.get("done") in notices %}
      <p class="notice success" role="status">{{ notices[context.request.query_params["done"]] }}</p>
      {% endif %}
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
