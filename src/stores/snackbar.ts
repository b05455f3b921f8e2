import { t } from 'i18next';
import { create } from 'zustand';

type SnackbarMessage = {
  text: string;
  isError?: boolean;
  /** Identifies the action that failed. */
  sourceId?: string;
  action?: { label: string; onPress: () => void };
};

export const useSnackbarStore = create<{ message: SnackbarMessage | null }>(() => ({ message: null }));

export function showSnackbar(message: SnackbarMessage): void {
  useSnackbarStore.setState({ message });
}

export function dismissSnackbar(): void {
  useSnackbarStore.setState({ message: null });
}

export function showFailure(failure: Pick<SnackbarMessage, 'text' | 'sourceId'>, retry: () => void): void {
  showSnackbar({ ...failure, isError: true, action: { label: t('common.retry'), onPress: retry } });
}

export function dismissFailure(sourceId: string): void {
  if (useSnackbarStore.getState().message?.sourceId === sourceId) dismissSnackbar();
}

/** Leaves an error on screen. */
export function dismissConfirmation(): void {
  const { message } = useSnackbarStore.getState();
  if (message && !message.isError) dismissSnackbar();
}

/** Dismisses the failure of any action. */
export function dismissActionFailure(): void {
  if (useSnackbarStore.getState().message?.sourceId) dismissSnackbar();
}
