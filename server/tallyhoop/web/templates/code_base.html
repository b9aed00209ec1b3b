{% extends "base.html" %}
{% block action %}{% endblock %}
{% block content %}
<div class="message">
<h1>{{ self.title() }}</h1>
<p class="secondary">{{ self.description() }}</p>
<a class="button" href="{{ app_url }}">Open in the app</a>
<p class="secondary">Or install Tallyhoop, open {% block screen required %}{% endblock %} and enter this code:</p>
<p class="code">{{ code }}</p>
</div>
{% endblock %}
