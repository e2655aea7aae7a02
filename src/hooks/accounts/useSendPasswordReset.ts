import { useServices } from '../../context/ServicesContext';
import { sendPasswordReset } from '../../services/accounts/authService';
import { type Action, useAction } from '../useAction';

export function useSendPasswordReset(): Action<[email: string]> {
  const { getFirebaseClient } = useServices();
  return useAction((email: string) => sendPasswordReset(getFirebaseClient('parent'), email));
}
