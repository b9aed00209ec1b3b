{% extends "base.html" %}
{% block action %}{% endblock %}
{% block content %}
<div class="message">
<h1>{{ self.title() }}</h1>
<p class="secondary">{{ self.description() }}</p>
<a class="button" href="{{ app_url }}">Open in the app</a>
<p class="secondary">No app yet? Install Tallyhoop, go to <b>{% block screen required %}{% endblock %}</b> and type:</p>
<p class="code">{{ code | format_code }}</p>
</div>
{% endblock %}
