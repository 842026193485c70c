{% extends "account_deletion/layout.html" %}

{% block step %}
<h1>No account found</h1>
<p>
  No account uses <strong>{{ identifier }}</strong>. It may be deleted already, or you may have signed
  up with another address or number.
</p>
<a class="button" href="delete-account">Try another</a>
{% endblock %}
