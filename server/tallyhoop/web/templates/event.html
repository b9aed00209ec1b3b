{% extends "updating_base.html" %}
{% from "components.html" import calendar_button, game_card %}
{% macro dates() %}{{ event.start_date | format_day }}{% if event.end_date != event.start_date %} – {{ event.end_date | format_day }}{% endif %}{% endmacro %}
{% block title %}{{ event.name }}{% endblock %}
{% block description %}Live scores from every court, {{ dates() }}.{% endblock %}
{% block content %}
<section class="hero" style="--left:#1E3A5F;--right:#1D4ED8">
<p class="overline">{{ dates() }}</p>
<h1>{{ event.name }}</h1>
</section>
<nav class="buttons">
{% for day in event.days if event.days | length > 1 %}
<a href="?day={{ day }}" {% if day == event.day %}class="button" aria-current="date"{% else %}class="button quiet"{% endif %}>{{ day | format_day }}</a>
{% endfor %}
{{ calendar_button(public_url, "/events/" ~ event.slug) }}
</nav>
{% for court in (event.courts + event.games | map(attribute="court") | list) | unique(case_sensitive=true) %}
{% for game in event.games if game.court == court %}
{% if loop.first %}<h2>{{ court or "Games" }}</h2>{% endif %}
{{ game_card(game, game | format_start_time if game.status != "scheduled") }}
{% endfor %}
{% endfor %}
{% if not event.games %}
<div class="message"><h1>No games yet</h1><p class="secondary">The schedule appears here once the organizer adds it.</p></div>
{% endif %}
{% endblock %}
