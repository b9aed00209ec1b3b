import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { TeamBadge } from '@/components/ui/TeamBadge';
import type { GameSetupOptions } from '@/hooks/GameSetup/useGameSetupOptions';
import type { Schema } from '@/types/api';
import { getTeamCaption } from '@/utils/teamCaption';

import { EventOpponentList } from './EventOpponentList';
import { InviteCodeForm } from './InviteCodeForm';

type TeamPickerProps = {
  options: GameSetupOptions;
  eventId: string | null;
  /** The teams of the game as it is stored. */
  savedTeamIds: string[];
  selectedTeamId: string | null;
  /** The other side's team, which cannot be chosen again. */
  excludedTeamId: string | null;
  /** Receives null for an opponent whose name will be typed. */
  onSelect: (teamId: string | null) => void;
  onSelectOpponent: (name: string) => void;
};

type TeamGroupProps = TeamPickerProps & { title: string; teams: Schema<'SchedulableTeam'>[] };

function TeamGroup({ title, teams, selectedTeamId, onSelect }: TeamGroupProps) {
  if (teams.length === 0) return null;
  return (
    <>
      <AppText role="heading" variant="overline" color="textSecondary">
        {title}
      </AppText>
      <ListGroup>
        {teams.map((team) => (
          <ListRow
            key={team.id}
            leading={<TeamBadge team={team} size={36} />}
            title={team.name}
            description={getTeamCaption(team)}
            accessibilityLabel={`${team.name}, ${getTeamCaption(team)}`}
            isSelected={team.id === selectedTeamId}
            onPress={() => onSelect(team.id)}
          />
        ))}
      </ListGroup>
    </>
  );
}

function TeamPicker(props: TeamPickerProps) {
  const { options, eventId, savedTeamIds, excludedTeamId, onSelect, onSelectOpponent } = props;
  const event = options.events.find(({ id }) => id === eventId);
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  const listTeams = (source: Schema<'TeamSource'>) =>
    options.teams.filter((team) => team.source === source && team.id !== excludedTeamId);

  if (isEnteringCode) {
    return (
      <>
        <InviteCodeForm
          organizationId={options.organizationId}
          onAdded={({ id }) => onSelect(id)}
        />
        <Button variant="text" label="Back to teams" onPress={() => setIsEnteringCode(false)} />
      </>
    );
  }
  return (
    <>
      <ListGroup>
        <ListRow
          icon="create-outline"
          title="Type a name"
          description="For a team that isn’t on Tallyhoop"
          onPress={() => onSelect(null)}
        />
        <ListRow
          icon="key-outline"
          title="Enter an invite code"
          description="For another club’s team, with its roster"
          onPress={() => setIsEnteringCode(true)}
        />
      </ListGroup>
      <TeamGroup {...props} title="Your teams" teams={listTeams('own')} />
      <TeamGroup {...props} title="Invited teams" teams={listTeams('invited')} />
      {event && (
        <EventOpponentList
          eventSlug={event.slug}
          excludedTeamIds={savedTeamIds}
          onSelect={onSelectOpponent}
        />
      )}
    </>
  );
}

type TeamPickerSheetProps = TeamPickerProps & { title: string; isOpen: boolean; onClose(): void };

export function TeamPickerSheet({ title, isOpen, onClose, ...pickerProps }: TeamPickerSheetProps) {
  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <TeamPicker {...pickerProps} />
    </Sheet>
  );
}
