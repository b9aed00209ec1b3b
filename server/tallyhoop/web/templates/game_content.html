{% from "components.html" import badge, location, status %}
{% from "box_score.html" import box_score %}
{% set teams = {"away": game.away_team, "home": game.home_team} %}

{% macro team_column(team, score) -%}
<a class="team"{% if team.has_page %} href="/t/{{ team.id }}"{% endif %}>{{ badge(team) }}
{% if game.status != "scheduled" %}<b class="points">{{ score }}</b>{% endif %}
<span>{{ team.name }}</span></a>
{%- endmacro %}

<section class="hero" style="--left:{{ game.away_team.color }};--right:{{ game.home_team.color }}">
{% if location(game) %}<p class="overline"><a{% if game.event %} href="/e/{{ game.event.slug }}"{% endif %}>{{ location(game) }}</a></p>{% endif %}
<div class="matchup">{{ team_column(game.away_team, game.away_score) }}{{ status(game) }}{{ team_column(game.home_team, game.home_score) }}</div>
</section>

{% if game.status == "scheduled" %}
<div class="message"><h1>Not started yet</h1><p class="secondary">Keep this page open. The score appears here at tip-off.</p></div>
{% elif game.result_type != "plays" %}
<div class="message"><h1>No box score</h1><p class="secondary">Only the result of this game was recorded.</p></div>
{% else %}
<div class="panel"><div class="scroller" tabindex="0"><table class="line-score">
<thead><tr><th scope="col">TEAM{% for _ in game.home.period_scores %}<th scope="col">{{ loop.index | format_period_label(game.periods) }}{% endfor %}<th scope="col">T
<tbody>
{% for side, team in teams.items() %}
<tr><th scope="row">{{ team.name }}{% for score in game[side].period_scores %}<td>{{ score }}{% endfor %}<td>{{ game[side].totals.points }}
{% endfor %}
</table></div></div>

<h2>Latest plays</h2>
<ol class="plays">
{% for play in game.latest_plays[-5:] | reverse %}
<li{% if play.category != "other" %} style="--category:var(--{{ play.category }})"{% endif %}><small>{{ play.period | format_period_label(game.periods) }}{% if play.clock_sec is not none %}<br>{{ play.clock_sec | format_clock }}{% endif %}</small>
{% if play.side %}{{ badge(teams[play.side]) }}{% endif %}
<p>{{ play.text }}{% if play.detail %}<small>{{ play.detail }}</small>{% endif %}</p>
{% if play.category == "score" %}<b class="points">{{ play.away_score }}–{{ play.home_score }}</b>{% endif %}
{% endfor %}
</ol>

<h2>Box score</h2>
{% for side, team in teams.items() %}{{ box_score(team, game[side]) }}{% endfor %}
{% endif %}
