{% extends "base.html" %}
{% block title %}{{ message }}{% endblock %}
{% block action %}{% endblock %}
{% block content %}
<div class="message">
<h1>{{ message }}</h1>
<p class="secondary">It may have been deleted, or the link may be incomplete. Ask whoever shared it for a new one.</p>
</div>
{% endblock %}
