import { useManageMutation } from '@/hooks/Manage/useManageMutation';
import {
  createScorerCode,
  redeemScorerCode,
  revokeScorerCode,
  type ScoringScope,
} from '@/services/api/scorerCodes';

export function useCreateScorerCode(scope: ScoringScope) {
  return useManageMutation((api) => createScorerCode(api, scope));
}

export function useRevokeScorerCode(scope: ScoringScope, onRevoked: () => void) {
  return useManageMutation((api) => revokeScorerCode(api, scope).then(onRevoked));
}

export function useRedeemScorerCode() {
  return useManageMutation(redeemScorerCode);
}
