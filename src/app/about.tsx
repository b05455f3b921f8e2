import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PlatterRing } from '@/components/ring/PlatterRing';
import { AppText, MAX_TITLE_SCALE } from '@/components/ui/AppText';
import { Card, RowCard } from '@/components/ui/Card';
import { HeroCard } from '@/components/ui/HeroCard';
import { layout } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { navigateBack } from '@/hooks/navigation';
import { useServices } from '@/services/ServicesContext';

import appConfig from '../../app.json';

const CREDIT_IDS = ['yields', 'weights', 'seasons', 'estimates'] as const;

export default function AboutScreen(): ReactNode {
  const { catalog } = useServices();

  return (
    <Screen>
      <ScreenHeader title={t('about.title')} onBack={navigateBack} />
      <ScreenScrollView>
        <HeroCard style={layout.row}>
          <PlatterRing zones={catalog.templates[0].zones} size={84} />
          <View style={layout.fill}>
            <AppText variant="display" color="onHero" maxFontSizeMultiplier={MAX_TITLE_SCALE}>
              {t('common.appName')}
            </AppText>
            <AppText variant="small" color="onHeroSecondary">
              {t('about.version', { version: appConfig.expo.version })}
            </AppText>
          </View>
        </HeroCard>
        <Section title={t('about.privacyTitle')}>
          <Card>
            <AppText variant="small">{t('about.privacy')}</AppText>
          </Card>
        </Section>
        <Section title={t('about.creditsTitle')}>
          <RowCard>
            {CREDIT_IDS.map((creditId) => (
              <ListRow
                key={creditId}
                title={t(`about.credits.${creditId}.title`)}
                details={t(`about.credits.${creditId}.text`)}
              />
            ))}
          </RowCard>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}
