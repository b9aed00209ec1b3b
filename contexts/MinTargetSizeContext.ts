import { createContext } from 'react';

import { MIN_TOUCH_TARGET } from '@/constants/tokens';

/** The least height of a Button or ListRow, in points. The capture console raises it. */
export const MinTargetSizeContext = createContext(MIN_TOUCH_TARGET);
