import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAlertToggles } from '@/hooks/Following/useFollowMutations';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { AlertToggles, FollowTarget } from '@/services/api/follows';
import { getErrorMessage } from '@/services/apiError';

import { ALERT_TYPE_ORDER, ALERT_TYPES } from './alertTypes';

type AlertToggleListProps = {
  savedToggles: AlertToggles;
  /** Without it, a change applies to every follow. */
  target?: FollowTarget;
};

export function AlertToggleList({ savedToggles, target }: AlertToggleListProps) {
  const { toggles, changeToggles, error } = useAlertToggles(savedToggles, target);
  const isOnline = useIsOnline();
  return (
    <>
      <ListGroup>
        {ALERT_TYPE_ORDER.map((type) => (
          <SwitchRow
            key={type}
            {...ALERT_TYPES[type]}
            value={toggles[type]}
            disabled={!isOnline}
            onChange={(isOn) => changeToggles({ [type]: isOn })}
          />
        ))}
      </ListGroup>
      {error && <Notice tone="error" message={`That wasn’t saved. ${getErrorMessage(error)}`} />}
    </>
  );
}
