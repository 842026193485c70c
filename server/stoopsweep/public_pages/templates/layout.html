<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Stoopsweep</title>
    {% block metadata %}{% endblock %}
    <style>
      {% include "styles.css" %}
    </style>
  </head>
  <body>
    <main>
      {% include "street.svg" %}
      <article>
        <p class="wordmark">stoop<span>sweep</span></p>
        {% block content %}{% endblock %}
      </article>
    </main>
  </body>
</html>
