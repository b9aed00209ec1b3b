import { AppText } from './AppText';
import type { ConfirmationProps } from './ConfirmDialog';
import { ConfirmRow } from './ConfirmRow';
import type { IconName } from './Icon';

type RemovableRowProps = {
  icon: IconName;
  title: string;
  description?: string;
  confirmation: ConfirmationProps;
};

/** A person or organization with access, which a tap removes after a confirmation. */
export function RemovableRow({ confirmation, ...rowProps }: RemovableRowProps) {
  return (
    <ConfirmRow
      {...rowProps}
      accessibilityLabel={`${confirmation.confirmLabel} ${rowProps.title}`}
      trailing={
        <AppText variant="bodyMedium" color="red">
          {confirmation.confirmLabel}
        </AppText>
      }
      confirmation={{ ...confirmation, isDestructive: true }}
    />
  );
}
