{% extends "updating_base.html" %}
{% from "components.html" import location %}
{% block title %}{{ game.away_team.name }} at {{ game.home_team.name }}{% endblock %}
{% block description -%}
{% if game.status == "final" %}{{ game | format_status }} {{ game.away_score }}–{{ game.home_score }}
{%- else %}Live box score, {{ game | format_start_day }} at {{ game | format_start_time }}{% endif %}
{%- if location(game) %} · {{ location(game) }}{% endif %}
{%- endblock %}
{% block stream_url %}/g/{{ game.share_slug }}/stream{% endblock %}
{% block content %}{{ content }}{% endblock %}
