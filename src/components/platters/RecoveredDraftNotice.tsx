import { useIsFocused } from 'expo-router';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { navigateToTab } from '@/hooks/navigation';
import { useDraft } from '@/hooks/runtime';
import { hasUnsavedChanges } from '@/stores/draft';
import { SPACING } from '@/theme/tokens';

import { Notice } from '../ui/Notice';

/** Outside the Studio a draft has unsaved changes only when it was recovered after the app was closed. */
export function RecoveredDraftNotice(): ReactNode {
  const isFocused = useIsFocused();
  const name = useDraft((state) => isFocused && hasUnsavedChanges(state) && state.draft?.name);
  if (!name) return null;

  return (
    <View style={styles.container}>
      <Notice
        icon="create-outline"
        text={t('platters.recoveredDraft', { name })}
        numberOfLines={2}
        action={{ label: t('platters.continueDraft'), onPress: () => navigateToTab('/studio') }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
