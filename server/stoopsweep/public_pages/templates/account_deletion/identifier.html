{% extends "account_deletion/layout.html" %}

{% block step %}
<h1>Delete your account</h1>
<p>
  This erases your name, contact details, photos, notes, routes and points. The bags and pounds you
  logged stay in your neighborhood's totals, without your name.
</p>
<form method="post">
  <input type="hidden" name="action" value="send_code" />
  <label for="identifier">{{ "Email or mobile number" if sms_enabled else "Email" }} you sign in with</label>
  <input
    id="identifier"
    name="identifier"
    value="{{ identifier }}"
    inputmode="email"
    autocomplete="username"
    autocapitalize="none"
    spellcheck="false"
    maxlength="254"
    required
    {% if error_message %}aria-invalid="true" aria-describedby="error" autofocus{% endif %}
  />
  {% if error_message %}<p id="error" role="alert">{{ error_message }}</p>{% endif %}
  <button class="button">Send my code</button>
</form>
{% endblock %}
