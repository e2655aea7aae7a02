import { useSession } from '../../context/SessionContext';

export function useHasPassword(): boolean {
  return useSession((state) => state.signInMethods.includes('password'));
}
