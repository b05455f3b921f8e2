import { t } from 'i18next';
import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { StartupFailure } from '@/hooks/startup';

import { ThemedRoot } from './ThemedRoot';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { MessageState } from '../ui/MessageState';

type Props = { failure: StartupFailure | 'crash'; onRetry: () => void };

/** Replaces the whole app, so it depends on neither the database nor the navigator. */
export function FailureScreen({ failure, onRetry }: Props): ReactNode {
  return (
    <ThemedRoot appearance="system">
      <SafeAreaView style={layout.fill}>
        <MessageState
          icon={failure === 'newerDatabase' ? 'arrow-up-circle-outline' : 'alert-circle-outline'}
          title={t(`errors.${failure}.title`)}
          message={t(`errors.${failure}.message`)}
        >
          <Button label={t('common.retry')} onPress={onRetry} />
        </MessageState>
      </SafeAreaView>
    </ThemedRoot>
  );
}
