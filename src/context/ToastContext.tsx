import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';

import { Toast, type ToastContent } from '../components/common/Toast';

const TOAST_DURATION_MS = 4000;

interface ToastControls {
  /** Replaces the visible toast, if any. */
  showToast: (toast: ToastContent) => void;
}

const ToastContext = createContext<ToastControls | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const controls = useMemo(() => ({ showToast: setToast }), []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={controls}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}

export function useToast(): ToastControls {
  const controls = useContext(ToastContext);
  if (!controls) throw new Error('useToast requires a ToastProvider ancestor');
  return controls;
}
