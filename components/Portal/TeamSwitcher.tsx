import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { TeamBadge } from '@/components/ui/TeamBadge';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/tokens';
import { selectPortalScope } from '@/store/portalStore';
import type { Schema } from '@/types/api';
import { formatTeamSeason, type PortalScope } from '@/utils/portalScope';

const BADGE_SIZE = 40;

type TeamSwitcherProps = { organizations: Schema<'OrganizationRecord'>[]; scope: PortalScope };

type OrganizationOptionsProps = {
  organization: Schema<'OrganizationRecord'>;
  selectedId: string;
  onSelect: (id: string) => void;
};

function OrganizationOptions({ organization, selectedId, onSelect }: OrganizationOptionsProps) {
  return (
    <ListGroup>
      <ListRow
        leading={
          <View style={styles.organizationIcon}>
            <Icon name="business-outline" />
          </View>
        }
        title={organization.name}
        description="All teams and games"
        isSelected={organization.id === selectedId}
        onPress={() => onSelect(organization.id)}
      />
      {organization.teams.map((team) => (
        <ListRow
          key={team.id}
          leading={<TeamBadge team={team} size={BADGE_SIZE} />}
          title={team.name}
          description={formatTeamSeason(team)}
          isSelected={team.id === selectedId}
          onPress={() => onSelect(team.id)}
        />
      ))}
    </ListGroup>
  );
}

/** The portal's title, which opens a sheet of the user's organizations and teams. */
export function TeamSwitcher({ organizations, scope: { organization, team } }: TeamSwitcherProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { id: selectedId, name } = team ?? organization;
  const color = team ? 'onTeam' : 'text';

  function selectScope(id: string) {
    setIsOpen(false);
    selectPortalScope(id);
  }

  function openOrganizationForm() {
    setIsOpen(false);
    router.push('/organizations/new');
  }

  return (
    <>
      <Touchable
        aria-label={`${name}. Switch team`}
        onPress={() => setIsOpen(true)}
        style={styles.title}
      >
        {team && <TeamBadge hasOutline team={team} size={44} />}
        <View style={styles.texts}>
          <AppText variant="title" color={color} numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant="cell" color={color} numberOfLines={1}>
            {team ? formatTeamSeason(team) : 'All teams and games'}
          </AppText>
        </View>
        <Icon name="chevron-down" size={20} color={color} />
      </Touchable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Switch team">
        {organizations.map((option) => (
          <OrganizationOptions
            key={option.id}
            organization={option}
            selectedId={selectedId}
            onSelect={selectScope}
          />
        ))}
        <Button
          variant="outline"
          icon="add"
          label="New club or school"
          onPress={openOrganizationForm}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flexShrink: 1 },
  organizationIcon: { width: BADGE_SIZE, alignItems: 'center' },
});
