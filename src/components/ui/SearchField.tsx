import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { IconButton } from './IconButton';
import { layout } from './layout';
import { TextField } from './TextField';

type Props = { label: string; query: string; onChange: (query: string) => void };

export function SearchField({ label, query, onChange }: Props): ReactNode {
  return (
    <View style={[layout.screenGutter, styles.container]}>
      <TextField
        role="searchbox"
        icon="search"
        label={label}
        placeholder={label}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        trailing={
          query !== '' && (
            <IconButton
              variant="plain"
              icon="close-circle"
              label={t('common.clearSearch')}
              onPress={() => onChange('')}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: SPACING.sm },
});
