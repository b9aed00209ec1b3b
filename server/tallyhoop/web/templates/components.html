{% macro badge(team) -%}
{% if team.logo_url %}<img class="badge" src="{{ team.logo_url }}" alt="">
{%- else %}<span class="badge" style="background:{{ team.color }}" aria-hidden="true">{{ team.name | format_initials }}</span>
{%- endif %}
{%- endmacro %}

{% macro status(game) -%}
<div class="status">
{% if game.status == "live" %}<span class="live">LIVE</span>{% else %}<span>{{ game | format_start_day }}</span>{% endif %}
<span>{{ game | format_status }}</span>
{% if game.status == "live" and game.tracks_clock and game.clock and not game.is_period_break %}
{% set zero_time = ((game.clock.device_ts.timestamp() + game.clock.clock_sec) * 1000) | int %}
<time{% if game.clock.is_running %} data-seconds="{{ game.clock.clock_sec }}" data-zero-time="{{ zero_time }}"{% endif %}>{{ game.clock.clock_sec | format_clock }}</time>
{% endif %}
</div>
{%- endmacro %}

{% macro game_card(game, caption) -%}
<a class="game" href="/g/{{ game.share_slug }}"><small>{{ caption or "" }}</small>
{% for team, score, other_score in [(game.away_team, game.away_score, game.home_score), (game.home_team, game.home_score, game.away_score)] %}
<p{% if game.status == "final" and score < other_score %} class="secondary"{% endif %}>{{ badge(team) }}{{ team.name }}{% if game.status != "scheduled" %}<b class="points">{{ score }}</b>{% endif %}</p>
{% endfor %}
{{ status(game) }}</a>
{%- endmacro %}

{% macro location(game) -%}
{{ [game.event and game.event.name, game.court] | select | join(" · ") }}
{%- endmacro %}

{% macro calendar_button(public_url, path) -%}
<a class="button quiet" href="webcal://{{ public_url.partition('://')[2] }}{{ path }}/calendar.ics">Add to calendar</a>
{%- endmacro %}
