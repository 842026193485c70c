{% extends "layout.html" %}

{% block title %}Delete your account{% endblock %}

{% block content %}
{% block step %}{% endblock %}
<p class="hint">Need help? Write to <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>.</p>
{% endblock %}
