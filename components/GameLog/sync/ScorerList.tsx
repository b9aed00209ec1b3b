import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useLocalGame } from '@/hooks/Scoring/useLocalGame';
import { useOtherDevices, type OtherDevice } from '@/hooks/Scoring/useOtherDevices';
import { useTakeOver } from '@/hooks/Scoring/useScoringMutations';

/** The game's other devices, each with its last sync and a way to take over from it. */
export function ScorerList() {
  const devices = useOtherDevices();
  const isConnected = useLocalGame((game) => game.syncError === null);
  const { mutateAsync: takeOver } = useTakeOver();
  const [selectedDevice, setSelectedDevice] = useState<OtherDevice | null>(null);
  if (devices.length === 0) return null;

  const renderAction = (device: OtherDevice) =>
    device.isRetired ? (
      <Chip label="Taken over" />
    ) : (
      <Button
        variant="outline"
        size="compact"
        label="Take over"
        disabled={!isConnected}
        accessibilityLabel={`Take over from ${device.name}`}
        onPress={() => setSelectedDevice(device)}
      />
    );

  return (
    <Section title="Other scorers" subtitle="Take over only if their device has died.">
      <ListGroup>
        {devices.map((device) => (
          <ListRow
            key={device.deviceId}
            icon="tablet-landscape-outline"
            title={device.name}
            description={
              isConnected ? `Last synced ${device.lastSyncText}` : 'Connect to see their last sync'
            }
            trailing={renderAction(device)}
          />
        ))}
      </ListGroup>
      {selectedDevice && (
        <ConfirmDialog
          isOpen
          title={`Take over from ${selectedDevice.name}?`}
          message={`That device last synced ${selectedDevice.lastSyncText}. Anything it sends from now on is held for review, so you can re-enter its missing plays without counting them twice.`}
          confirmLabel="Take over"
          onConfirm={() => takeOver(selectedDevice.deviceId)}
          onClose={() => setSelectedDevice(null)}
        />
      )}
    </Section>
  );
}
