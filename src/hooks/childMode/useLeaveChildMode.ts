import { useChildMode, useChildModeActions } from '../../context/ChildModeContext';
import { useSession } from '../../context/SessionContext';
import { type Action, useAction } from '../useAction';

interface ChildModeExit {
  ownerEmail: string;
  /** True on a child's own device, where the parent's session is kept only in memory. */
  isTemporary: boolean;
  leave: Action<[password: string]>;
}

export function useLeaveChildMode(): ChildModeExit {
  const ownerEmail = useChildMode(({ players }) => players[0]?.pairing.ownerEmail ?? '');
  const isTemporary = useChildMode(({ installation }) => installation.mode === 'childDevice');
  const signIn = useSession((state) => state.signIn);
  const { leaveChildMode } = useChildModeActions();
  const leave = useAction(async (password: string) => {
    await signIn({ email: ownerEmail, password }, isTemporary ? 'memory' : 'device');
    await leaveChildMode();
  });
  return { ownerEmail, isTemporary, leave };
}
