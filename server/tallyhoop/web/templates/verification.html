{% extends "base.html" %}
{% from "components.html" import badge, location %}
{% block title %}{% if not sheet.is_superseded %}Verified stat sheet{% elif game.status == "final" %}Superseded by a correction{% else %}This game is being corrected{% endif %}{% endblock %}
{% block description %}{{ game.away_team.name }} {{ sheet.away_score }}, {{ game.home_team.name }} {{ sheet.home_score }}{% endblock %}
{% block action %}{% endblock %}
{% block content %}
<section class="hero" style="--left:{{ game.away_team.color }};--right:{{ game.home_team.color }}">
<p class="overline">{{ location(game) or "Stat sheet" }}</p>
<div class="matchup">
<div class="team">{{ badge(game.away_team) }}<b class="points">{{ sheet.away_score }}</b>{{ game.away_team.name }}</div>
<div class="status"><span>{{ game | format_start_day }}</span><span>{{ "On the sheet" if sheet.is_superseded else "Final" }}</span></div>
<div class="team">{{ badge(game.home_team) }}<b class="points">{{ sheet.home_score }}</b>{{ game.home_team.name }}</div>
</div>
</section>
<div class="message">
<h1 style="color:var({{ '--turnover' if sheet.is_superseded else '--score' }})">{{ self.title() }}</h1>
{% if not sheet.is_superseded %}
<p>Tallyhoop issued the sheet with this code, and the game has not been corrected since.</p>
{% elif game.status == "final" %}
<p>Tallyhoop issued the sheet with this code, but the game was corrected afterwards. The final score is now {{ game.away_team.name }} {{ game.away_score }}, {{ game.home_team.name }} {{ game.home_score }}. Ask the coach for a new copy.</p>
{% else %}
<p>Tallyhoop issued the sheet with this code, but the game has been reopened, so its numbers may change.</p>
{% endif %}
<p class="code">{{ sheet.verification_code | format_code }}</p>
<p class="secondary">Finalized on {{ sheet.finalized_at | format_local_time(game.time_zone) }}</p>
<a class="button" href="/g/{{ game.share_slug }}">See the box score</a>
</div>
{% endblock %}
