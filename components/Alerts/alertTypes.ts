import type { IconName } from '@/components/ui/Icon';
import type { AlertToggles } from '@/services/api/follows';

export type AlertType = keyof AlertToggles;

export const ALERT_TYPES: Record<
  AlertType,
  { title: string; description: string; icon: IconName }
> = {
  tipoff: { title: 'Tip-off', description: 'When the game starts', icon: 'basketball-outline' },
  close: {
    title: 'Close finish',
    description: 'Within 5 points in the last 2 minutes',
    icon: 'flame-outline',
  },
  final: { title: 'Final', description: 'When the final score is posted', icon: 'flag-outline' },
  buzzer: {
    title: 'Buzzer final',
    description: 'A final with a basket in the last second',
    icon: 'alarm-outline',
  },
};

export const ALERT_TYPE_ORDER = Object.keys(ALERT_TYPES) as AlertType[];
