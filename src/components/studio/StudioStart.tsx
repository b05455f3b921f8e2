import { t } from 'i18next';
import type { ReactNode } from 'react';

import { usePlatters } from '@/hooks/platters';
import { useOpenPlatter } from '@/hooks/studioNavigation';

import { PlatterRow } from '../platters/PlatterRow';
import { StartButtons } from '../platters/StartButtons';
import { UnfinishedRing } from '../ring/UnfinishedRing';
import { RowCard } from '../ui/Card';
import { MessageState } from '../ui/MessageState';
import { QueryBoundary } from '../ui/QueryBoundary';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Section } from '../ui/Section';

const RECENT_PLATTER_COUNT = 3;

/** The Studio with no platter open. */
export function StudioStart(): ReactNode {
  const plattersQuery = usePlatters();
  const openPlatter = useOpenPlatter();

  return (
    <Screen isInTabs>
      <ScreenHeader title={t('tabs.studio')} />
      <QueryBoundary query={plattersQuery}>
        {(platters) => (
          <MessageState
            illustration={<UnfinishedRing isSmall={platters.length > 0} />}
            title={t('studio.start.title')}
            message={t('studio.start.message')}
          >
            <StartButtons />
            {platters.length > 0 && (
              <Section title={t('studio.start.recent')}>
                <RowCard>
                  {platters.slice(0, RECENT_PLATTER_COUNT).map((platter) => (
                    <PlatterRow
                      key={platter.id}
                      platter={platter}
                      trailingIcon="chevron-forward"
                      onPress={() => openPlatter(platter)}
                    />
                  ))}
                </RowCard>
              </Section>
            )}
          </MessageState>
        )}
      </QueryBoundary>
    </Screen>
  );
}
