{% extends "account_deletion/layout.html" %}

{% block step %}
<h1>Confirm it's you</h1>
<p>
  We sent a sign-in code to <strong>{{ identifier }}</strong>. Entering it here deletes your account
  right away. This can't be undone.
</p>
<form method="post">
  <input type="hidden" name="identifier" value="{{ identifier }}" />
  <label for="code">6-digit code</label>
  <input
    id="code"
    name="code"
    inputmode="numeric"
    autocomplete="one-time-code"
    maxlength="20"
    required
    autofocus
    {% if error_message %}aria-invalid="true" aria-describedby="error"{% endif %}
  />
  {% if error_message %}<p id="error" role="alert">{{ error_message }}</p>{% endif %}
  <button class="button danger" name="action" value="delete">Delete my account</button>
  <button class="button neutral" name="action" value="send_code" formnovalidate>Send a new code</button>
</form>
{% endblock %}
