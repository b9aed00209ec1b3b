import type { ComponentProps } from 'react';
import { useWindowDimensions } from 'react-native';

import { Sheet } from '@/components/ui/Sheet';

const MIN_HEIGHT_FOR_PINNED_FOOTER = 500;

/** An open sheet with several rows of buttons. On a phone in landscape its footer scrolls, to leave them room. */
export function TallSheet(props: Omit<ComponentProps<typeof Sheet>, 'isOpen'>) {
  const { footer, children, ...sheetProps } = props;
  const isFooterPinned = useWindowDimensions().height >= MIN_HEIGHT_FOR_PINNED_FOOTER;
  return (
    <Sheet isOpen footer={isFooterPinned && footer} {...sheetProps}>
      {children}
      {!isFooterPinned && footer}
    </Sheet>
  );
}
