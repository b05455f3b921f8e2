import { t } from 'i18next';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { dismissActionFailure } from '@/stores/snackbar';
import { createThemedStyles } from '@/theme/theme';
import { MOTION_DURATION_MS, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay } from './Overlay';

type Props = {
  title: string;
  message: string;
  /** Emphasized text under the message. */
  note?: string | null;
  /** The dialog's buttons. */
  children: ReactNode;
  /** Absent while the dialog cannot be dismissed. */
  onDismiss?: () => void;
};

/** Open while it is mounted. */
export function Dialog({ title, message, note, children, onDismiss }: Props): ReactNode {
  const styles = useStyles();
  // A Retry must not outlive the confirmation that it needs.
  useEffect(() => dismissActionFailure, []);

  return (
    <Overlay title={title} onDismiss={onDismiss}>
      <Animated.View
        role="alertdialog"
        aria-label={title}
        entering={FadeIn.duration(MOTION_DURATION_MS)}
        style={styles.dialog}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <View style={styles.message}>
            <AppText color="textSecondary">{message}</AppText>
            {note && (
              <AppText variant="smallStrong" color="warning">
                {note}
              </AppText>
            )}
          </View>
          {children}
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}

type ConfirmProps = Pick<Props, 'title' | 'message'> & {
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
};

export function ConfirmDeletionDialog({ title, message, confirmLabel, onConfirm, onCancel }: ConfirmProps): ReactNode {
  return (
    <Dialog title={title} message={message} onDismiss={onCancel}>
      <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </Dialog>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 380,
    maxHeight: '90%',
    marginVertical: 'auto',
    borderRadius: 28,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  content: { gap: SPACING.sm, padding: 20 },
  message: { gap: SPACING.sm, marginBottom: SPACING.sm },
}));
