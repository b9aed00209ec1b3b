{% extends "code_base.html" %}
{% block title %}Claim your player{% endblock %}
{% block description %}Choose what the public sees of your child in box scores.{% endblock %}
{% block screen %}Account › Player privacy{% endblock %}
