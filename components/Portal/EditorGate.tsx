import type { ReactNode } from 'react';

import { SignInGate } from '@/components/SignIn/SignInGate';
import { QueryState, type DisplayedQuery } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/contexts/SessionContext';
import { isAccessRefused } from '@/services/apiError';

type EditorGateProps<Data> = {
  title: string;
  query: DisplayedQuery<Data>;
  /** Renders the whole screen, header included. */
  children: (data: Data) => ReactNode;
};

/** Shows an editor once its record has loaded, and until then a titled screen with the reason. */
export function EditorGate<Data>({ title, query, children }: EditorGateProps<Data>) {
  const { user } = useSession();
  // An expired session keeps its user, so an open editor keeps its input.
  if (user && query.data !== undefined && !isAccessRefused(query.error))
    return children(query.data);
  return (
    <Screen title={title}>
      <SignInGate
        icon="clipboard-outline"
        title="Sign in to manage"
        message="Only a club’s or school’s owners can make changes here."
      >
        <QueryState query={query}>{() => null}</QueryState>
      </SignInGate>
    </Screen>
  );
}
