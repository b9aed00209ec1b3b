{% extends "code_base.html" %}
{% block title %}You’re invited to keep score{% endblock %}
{% block description %}Accept while you have a signal. After that, scoring works offline.{% endblock %}
{% block screen %}Manage › Enter a scorer code{% endblock %}
