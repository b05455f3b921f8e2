import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { layout } from './layout';

type Props = { title: string; note?: string };

export function SectionHeading({ title, note }: Props): ReactNode {
  return (
    <View style={[layout.spreadRow, styles.heading]}>
      <AppText role="heading" variant="heading" style={layout.shrink}>
        {title}
      </AppText>
      {note && (
        <AppText variant="caption" color="textSecondary" style={layout.shrink}>
          {note}
        </AppText>
      )}
    </View>
  );
}

export function Section({ children, ...headingProps }: Props & { children: ReactNode }): ReactNode {
  return (
    <View>
      <SectionHeading {...headingProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
