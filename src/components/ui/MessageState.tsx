import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { useScreenContentStyle } from './screenContent';

type Props = {
  icon?: IconName;
  illustration?: ReactNode;
  title: string;
  message: string;
  /** Action buttons. */
  children?: ReactNode;
};

/** Fills a screen that is empty, has no match or has failed. */
export function MessageState({ icon, illustration, title, message, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[useScreenContentStyle(), styles.content]}>
      <View style={styles.explanation}>
        {illustration}
        {icon && (
          <View style={[layout.centered, styles.iconCircle]}>
            <Icon name={icon} size={40} color="brand" />
          </View>
        )}
        <AppText role="heading" variant="title" isCentered style={styles.title}>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered style={styles.message}>
          {message}
        </AppText>
      </View>
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { justifyContent: 'center' },
  explanation: { alignItems: 'center', gap: 6, marginBottom: SPACING.sm },
  iconCircle: { width: 96, height: 96, borderRadius: RADIUS.pill, backgroundColor: colors.tagFill },
  title: { marginTop: SPACING.md },
  message: { maxWidth: 310 },
}));
