{% extends "updating_base.html" %}
{% from "components.html" import badge, calendar_button, game_card, location %}
{% macro record() %}{{ team.record.wins }}–{{ team.record.losses }}{% if team.record.ties %}–{{ team.record.ties }}{% endif %}{% endmacro %}
{% block title %}{{ team.name }}{% endblock %}
{% block description %}Schedule, results and live box scores. {{ record() }} in {{ team.season }}.{% endblock %}
{% block image %}{{ team.logo_url or super() }}{% endblock %}
{% block content %}
<section class="hero" style="--left:{{ team.color }};--right:{{ team.color }}">
{{ badge(team) }}
<h1>{{ team.name }}</h1>
<p>{{ [team.age_group, team.season, record()] | select | join(" · ") }}</p>
</section>
<nav class="buttons">{{ calendar_button(public_url, "/teams/" ~ team.id) }}</nav>
{% for heading, games in [("Schedule", team.schedule.items), ("Results", team.results.items)] if games %}
<h2>{{ heading }}</h2>
{% for game in games %}{{ game_card(game, location(game)) }}{% endfor %}
{% else %}
<div class="message"><h1>No games yet</h1><p class="secondary">Games appear here once they are scheduled.</p></div>
{% endfor %}
{% endblock %}
