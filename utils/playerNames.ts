type NamedPlayer = { displayName: string; jersey: string };

/** The jersey to show beside the name, or "" when the name already is the jersey, as in "#7". */
export function getJerseyBesideName({ displayName, jersey }: NamedPlayer): string {
  return displayName === `#${jersey}` ? '' : jersey;
}

/** "#12 Maya R.", "#7" or "Maya R.". */
export function formatNameWithJersey(player: NamedPlayer): string {
  const jersey = getJerseyBesideName(player);
  return jersey ? `#${jersey} ${player.displayName}` : player.displayName;
}
