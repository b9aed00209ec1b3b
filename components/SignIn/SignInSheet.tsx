import { AppText } from '@/components/ui/AppText';
import { Sheet } from '@/components/ui/Sheet';

import { SignInButton } from './SignInButton';

type SignInSheetProps = { isOpen: boolean; onClose: () => void; onSignedIn: () => void };

export function SignInSheet({ isOpen, onClose, onSignedIn }: SignInSheetProps) {
  return (
    <Sheet isAppWide isOpen={isOpen} onClose={onClose} title="Sign in to Tallyhoop">
      <AppText variant="bodyLarge" color="textSecondary">
        Follow your teams, get game alerts and keep score. You’ll come right back here.
      </AppText>
      <SignInButton onSignedIn={onSignedIn} />
      <AppText variant="caption" color="textSecondary" align="center">
        Free, with no advertising and no tracking.
      </AppText>
    </Sheet>
  );
}
