{% extends "layout.html" %}

{% block title %}{{ preview.title }}{% endblock %}

{% block metadata %}
<meta property="og:site_name" content="Stoopsweep" />
<meta property="og:title" content="{{ preview.title }}" />
<meta property="og:description" content="{{ preview.details | join(' · ') }}" />
{% endblock %}

{% block content %}
<p class="label">{{ preview.label }}</p>
<h1>{{ preview.title }}</h1>
{% for detail in preview.details %}
<p>{{ detail }}</p>
{% endfor %}
<a class="button" href="{{ preview.app_url }}">Open in Stoopsweep</a>
<p class="hint">New here? Install Stoopsweep on your phone, then open this link again. It's free.</p>
{% include "store_links.html" %}
{% endblock %}
