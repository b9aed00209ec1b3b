{% from "components.html" import badge %}

{% macro stat_cells(line) -%}
<td>{{ line.points }}<td>{{ line.fg2_made + line.fg3_made }}-{{ line.fg2_attempted + line.fg3_attempted }}<td>{{ line.fg3_made }}-{{ line.fg3_attempted }}<td>{{ line.ft_made }}-{{ line.ft_attempted }}
{%- for count in [line.rebounds, line.assists, line.steals, line.blocks, line.turnovers, line.fouls] %}<td>{{ count }}{% endfor -%}
<td>{{ line.seconds_played | format_clock }}<td>{{ line.plus_minus | format_plus_minus }}<td>{{ line.charges }}<td>{{ line.deflections }}
{%- endmacro %}

{% macro box_score(team, box) -%}
<section class="panel" style="--team:{{ team.color }}">
<h3>{{ badge(team) }}{{ team.name }}</h3>
<div class="scroller" tabindex="0"><table class="box">
<thead><tr>{% for label in "PLAYER PTS FG 3P FT REB AST STL BLK TO PF MIN +/- CHG DEFL".split() %}<th scope="col">{{ label }}{% endfor %}
<tbody>
{% for player in box.players %}
<tr><th scope="row"><i>{{ player.jersey if player.display_name != "#" ~ player.jersey }}</i>{{ player.display_name }}{{ stat_cells(player.stats) }}
{% endfor %}
{% if box.team_stats %}<tr><th scope="row"><i></i>Team{{ stat_cells(box.team_stats) }}{% endif %}
<tfoot><tr><th scope="row">Totals{{ stat_cells(box.totals) }}
</table></div>
</section>
{%- endmacro %}
