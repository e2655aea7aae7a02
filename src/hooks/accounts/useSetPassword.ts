import { useParentScope } from '../../context/ParentContext';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { getErrorCode } from '../../lib/errors';
import { reauthenticate } from '../../services/accounts/reauthentication';
import { type Action, useAction } from '../useAction';
import { useLinkedProviders } from './useReauthentication';

/** Adds a password, showing the provider's prompt when the last sign-in is not recent. */
export function useSetPassword(): Action<[password: string]> {
  const { client } = useParentScope();
  const { platformSignIn } = useServices();
  const [method] = useLinkedProviders();
  const setPassword = useSession((state) => state.setPassword);

  return useAction(async (password: string) => {
    try {
      await setPassword(password);
    } catch (error) {
      if (getErrorCode(error) !== 'recent_sign_in_required' || !method) throw error;
      if (!(await reauthenticate(client, platformSignIn, { method }))) throw error;
      await setPassword(password);
    }
  });
}
