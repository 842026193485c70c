{% if app_store_url or play_store_url %}
<nav class="stores" aria-label="Get the app">
  {% if app_store_url %}<a class="button neutral" href="{{ app_store_url }}">App Store</a>{% endif %}
  {% if play_store_url %}<a class="button neutral" href="{{ play_store_url }}">Google Play</a>{% endif %}
</nav>
{% endif %}
