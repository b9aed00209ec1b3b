<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>{% block title required %}{% endblock %} · Tallyhoop</title>
<meta name="description" content="{% block description %}Live box scores for youth and school basketball.{% endblock %}">
<meta property="og:site_name" content="Tallyhoop">
<meta property="og:type" content="website">
<meta property="og:title" content="{{ self.title() }}">
<meta property="og:description" content="{{ self.description() }}">
<meta property="og:url" content="{{ page_url }}">
<meta property="og:image" content="{{ public_url }}{% block image %}/icon.png{% endblock %}">
<meta name="twitter:card" content="summary">
<link rel="icon" href="/icon.png">
<style>{{ styles | safe }}</style>
</head>
<body>
<header>
  <span class="brand">TALLYHOOP</span>
  {% block action %}<a class="button" href="{{ app_url }}">Open in the app</a>{% endblock %}
</header>
{% block body %}
<main>{% block content %}{% endblock %}</main>
{% endblock %}
<footer>Free to watch. No advertising, no tracking.</footer>
</body>
</html>
