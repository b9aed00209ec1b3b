import { useState } from 'react';

import { ConfirmRow } from '@/components/ui/ConfirmRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ShareSheet } from '@/components/ui/ShareSheet';
import { useCreateScorerCode, useRevokeScorerCode } from '@/hooks/GameSetup/useScorerCodeMutations';
import type { ScoringScope } from '@/services/api/scorerCodes';
import { getErrorMessage } from '@/services/apiError';
import type { Schema } from '@/types/api';
import { formatCode } from '@/utils/codes';

type ScorerCode = Schema<'ScorerCodeRecord'>;

type ScorerCodeControlProps = {
  scope: ScoringScope;
  /** Names the games that the code covers, such as "Court 1 at Winter Showcase". */
  scopeName: string;
  scorerCode: ScorerCode | null;
  isInitiallyOpen?: boolean;
};

function describeCode(scorerCode: ScorerCode | null): string {
  if (!scorerCode) return 'A link and QR code for a volunteer';
  if (scorerCode.isExpired) return 'Expired, because its games are over';
  const { scorerNames } = scorerCode;
  return scorerNames.length > 0 ? `Used by ${scorerNames.join(', ')}` : 'Nobody has used it yet';
}

/** A row that creates a scorer code, and the sheet that shares or revokes it. */
export function ScorerCodeControl(props: ScorerCodeControlProps) {
  const { scope, scopeName, scorerCode, isInitiallyOpen = false } = props;
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const creation = useCreateScorerCode(scope);
  const revocation = useRevokeScorerCode(scope, () => setIsOpen(false));

  function showCode() {
    if (scorerCode) setIsOpen(true);
    else creation.mutate(undefined, { onSuccess: () => setIsOpen(true) });
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="qr-code-outline"
          title={scorerCode ? `Scorer code ${formatCode(scorerCode.code)}` : 'Get a scorer code'}
          description={describeCode(scorerCode)}
          disabled={creation.isPending}
          onPress={showCode}
        />
      </ListGroup>
      {creation.error && <Notice tone="error" message={getErrorMessage(creation.error)} />}
      {scorerCode && (
        <ShareSheet
          isOpen={isOpen}
          onClose={() => setIsOpen(false)}
          title="Scorer code"
          subtitle={`Anyone with this can score ${scopeName}.`}
          path={`/join/${scorerCode.code}`}
          code={scorerCode.code}
          message={`Score ${scopeName} with Tallyhoop:`}
        >
          {scorerCode.isExpired && <Notice tone="warning" message={describeCode(scorerCode)} />}
          <ListGroup>
            <ConfirmRow
              isDestructive
              icon="close-circle-outline"
              title="Revoke code"
              confirmation={{
                title: 'Revoke this code?',
                message:
                  'It stops working, and everyone who used it loses access right away, even in the middle of a game. Plays they already sent are kept.',
                confirmLabel: 'Revoke',
                onConfirm: () => revocation.mutateAsync(),
              }}
            />
          </ListGroup>
        </ShareSheet>
      )}
    </>
  );
}
