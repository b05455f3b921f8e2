import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { QueryResult } from '@/hooks/queryResults';
import { createThemedStyles } from '@/theme/theme';
import { RADIUS } from '@/theme/tokens';

import { Button } from './Button';
import { Card } from './Card';
import { layout } from './layout';
import { MessageState } from './MessageState';
import { useScreenContentStyle } from './screenContent';

const SKELETON_OPACITIES = [1, 0.65, 0.3];

function LoadingState(): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={useScreenContentStyle()}>
      {SKELETON_OPACITIES.map((opacity) => (
        <Card key={opacity} style={[layout.stack, { opacity }]}>
          <View style={[styles.line, styles.longLine]} />
          <View style={[styles.line, styles.shortLine]} />
        </Card>
      ))}
    </View>
  );
}

type Props<Data> = { query: QueryResult<Data>; children: (data: Data) => ReactNode };

/** Shows the loading or the failed state of a query, and otherwise its data. */
export function QueryBoundary<Data>({ query, children }: Props<Data>): ReactNode {
  if (query.isError) {
    return (
      <MessageState
        icon="alert-circle-outline"
        title={t('errors.loadFailed.title')}
        message={t('errors.loadFailed.message')}
      >
        <Button label={t('common.retry')} onPress={query.refetch} />
      </MessageState>
    );
  }
  return query.data === undefined ? <LoadingState /> : children(query.data);
}

const useStyles = createThemedStyles((colors) => ({
  line: { height: 20, borderRadius: RADIUS.pill, backgroundColor: colors.tagFill },
  longLine: { width: '70%' },
  shortLine: { width: '40%' },
}));
