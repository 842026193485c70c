{% extends "account_deletion/layout.html" %}

{% block step %}
<h1>Your account is deleted</h1>
<p>
  You're signed out on every phone. If you sign in again, you'll start with an empty profile. Thank
  you for every bag.
</p>
{% endblock %}
