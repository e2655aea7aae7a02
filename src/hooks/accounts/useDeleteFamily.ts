import { useParentScope } from '../../context/ParentContext';
import { useSession } from '../../context/SessionContext';
import { deleteFamily } from '../../services/accounts/privacyService';
import { type Action, useAction } from '../useAction';

/** Deletes the family and signs the parent out. */
export function useDeleteFamily(): Action<[appleAuthorizationCode: string | null]> {
  const scope = useParentScope();
  const signOutAfterDeletion = useSession((state) => state.signOutAfterDeletion);
  return useAction(async (appleAuthorizationCode: string | null) => {
    await deleteFamily(scope, appleAuthorizationCode);
    await signOutAfterDeletion();
  });
}
