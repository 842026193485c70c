{% extends "layout.html" %}

{% block title %}Link not found{% endblock %}

{% block content %}
<h1>This link doesn't work</h1>
<p>It may be incomplete, or the group or event is gone. Ask the person who sent it for a new one.</p>
{% endblock %}
