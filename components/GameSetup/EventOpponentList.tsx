import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { TeamBadge } from '@/components/ui/TeamBadge';
import { useEventPage } from '@/hooks/Browse/useBrowseQueries';

type EventOpponentListProps = {
  eventSlug: string;
  excludedTeamIds: string[];
  onSelect: (name: string) => void;
};

/** The event's name-only teams. Retyping one with a different spelling would make a second team. */
export function EventOpponentList({
  eventSlug,
  excludedTeamIds,
  onSelect,
}: EventOpponentListProps) {
  const standings = useEventPage(eventSlug).data?.standings ?? [];
  const teams = standings
    .map(({ team }) => team)
    .filter(({ id, hasPage }) => !hasPage && !excludedTeamIds.includes(id))
    .sort((first, second) => first.name.localeCompare(second.name));
  if (teams.length === 0) return null;
  return (
    <>
      <AppText role="heading" variant="overline" color="textSecondary">
        Other teams in this event
      </AppText>
      <ListGroup>
        {teams.map((team) => (
          <ListRow
            key={team.id}
            leading={<TeamBadge team={team} size={36} />}
            title={team.name}
            accessibilityLabel={team.name}
            onPress={() => onSelect(team.name)}
          />
        ))}
      </ListGroup>
    </>
  );
}
