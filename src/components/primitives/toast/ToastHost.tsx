import { useEffect, useId, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { create } from 'zustand';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { hideToast, useToastStore, type ActiveToast } from '@/stores/toastStore';
import { DURATION_MS, SPACE } from '@/theme';
import { ToastCard } from './ToastCard';

/** Clears the tab bar's raised button and a screen's bottom toolbar. */
const BOTTOM_OFFSET = 92;

const TOAST_CONFIG: ToastConfig = {
  card: ({ props }: ToastConfigParams<{ toast?: ActiveToast }>) =>
    props.toast && <ToastCard toast={props.toast} />,
};

const useHostStore = create<{ hostIds: string[] }>(() => ({ hostIds: [] }));

interface ToastHostProps {
  position: 'top' | 'bottom';
}

function ToastPresenter({ toast, position }: ToastHostProps & { toast: ActiveToast }): ReactNode {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    Toast.show({ props: { toast } });
    const timeout = setTimeout(hideToast, toast.expiresAt - Date.now());
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <Toast
      config={TOAST_CONFIG}
      type="card"
      position={position}
      autoHide={false}
      topOffset={insets.top + SPACE.md}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
      animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : DURATION_MS.quick }}
      onHide={hideToast}
    />
  );
}

/**
 * A sheet covers the root host, so each sheet mounts its own. The newest host shows the toast, which moves between
 * hosts without restarting its countdown.
 */
export function ToastHost({ position }: ToastHostProps): ReactNode {
  const id = useId();
  const isNewestHost = useHostStore((state) => state.hostIds.at(-1) === id);
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    useHostStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, id] }));
    return () =>
      useHostStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((other) => other !== id) }));
  }, [id]);

  return isNewestHost && toast && <ToastPresenter toast={toast} position={position} />;
}
