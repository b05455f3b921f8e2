import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export type SnackbarMessage = {
  text: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
};

export const useSnackbarStore = create<{ message: SnackbarMessage | null }>(() => ({ message: null }));

export function showSnackbar(message: SnackbarMessage): void {
  useSnackbarStore.setState({ message });
  AccessibilityInfo.announceForAccessibility(message.text);
}

export function dismissSnackbar(): void {
  useSnackbarStore.setState({ message: null });
}
