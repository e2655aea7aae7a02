import { useSession } from '../../context/SessionContext';

export function useParentEmail(): string {
  return useSession(({ session }) => (session.status === 'signedIn' && session.email) || '');
}
