{% extends "base.html" %}
{% block body %}
<p class="offline" role="status" hidden>Can’t reach Tallyhoop. This page updates when you’re back online.</p>
<main data-stream-url="{% block stream_url %}{% endblock %}">{% block content %}{% endblock %}</main>
<script>{{ script | safe }}</script>
{% endblock %}
