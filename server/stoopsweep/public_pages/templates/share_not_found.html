{% extends "layout.html" %}

{% block title %}Link not found{% endblock %}

{% block content %}
<h1>This link doesn't work</h1>
<p>It may be incomplete, or the group or event is gone. Ask the person who sent it for a new one.</p>
{% if app_store_url or play_store_url %}<p class="hint">Find other cleanups near you in the free app.</p>{% endif %}
{% include "store_links.html" %}
{% endblock %}
