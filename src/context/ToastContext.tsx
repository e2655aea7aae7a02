import type { ErrorCode } from '@pagesprout/domain/errors';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useMemo,
  useState,
} from 'react';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { i18n } from '../i18n';
import { useRequiredContext } from './useRequiredContext';

const TOAST_DURATION_MS = 6000;

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

interface ToastActions {
  showToast: (toast: Toast) => void;
  hideToast: () => void;
}

// Separate contexts, so that showing a toast re-renders only the hosts.
const VisibleToastContext = createContext<Toast | null>(null);
const ToastActionsContext = createContext<ToastActions | null>(null);

export function createErrorToast(errorCode: ErrorCode): Toast {
  return { message: i18n.t(`errors.${errorCode}`), isError: true };
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const actions = useMemo(() => ({ showToast: setToast, hideToast: () => setToast(null) }), []);
  useAnnouncement(toast?.message ?? null);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(actions.hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, actions]);

  return (
    <ToastActionsContext value={actions}>
      <VisibleToastContext value={toast}>{children}</VisibleToastContext>
    </ToastActionsContext>
  );
}

export function useToast(): ToastActions {
  return useRequiredContext(ToastActionsContext, 'ToastProvider');
}

export function useVisibleToast(): Toast | null {
  return use(VisibleToastContext);
}
