import { t } from 'i18next';
import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { renderKitchenSheet } from '@/documents/kitchenSheet';
import { buildPrepContent, type PrepNote, type PrepSection } from '@/documents/prepContent';
import type { PlatterDesign } from '@/domain/platter';
import { buildPrepPlan } from '@/domain/prepPlan';
import { useDocumentContext } from '@/hooks/fruits';
import { navigateBack } from '@/hooks/navigation';
import { useLayoutClass } from '@/hooks/useLayoutClass';
import { describeEvent, joinDetails } from '@/i18n/phrases';
import { useServices } from '@/services/ServicesContext';
import { SPACING } from '@/theme/tokens';

import { FruitTile } from '../fruits/FruitImage';
import { PlatterRing } from '../ring/PlatterRing';
import { AppText } from '../ui/AppText';
import { CaptureButton } from '../ui/CaptureButton';
import { RowCard } from '../ui/Card';
import { HeroCard } from '../ui/HeroCard';
import type { IconName } from '../ui/Icon';
import { layout } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { Screen, ScreenScrollView } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Section } from '../ui/Section';

const PRINTED_RING_SIZE_PX = 800;

const NOTE_ICONS: Record<PrepNote['kind'], IconName> = {
  browning: 'water-outline',
  safety: 'time-outline',
  caution: 'warning-outline',
};

function StepSection({ title, amountLabel, rows }: PrepSection): ReactNode {
  const { isSingleColumn } = useLayoutClass();
  return (
    <Section title={title} note={amountLabel}>
      <RowCard>
        {rows.map(({ fruitId, name, instruction, amount, amountPerTray }) => (
          <ListRow
            key={fruitId}
            leading={<FruitTile fruitId={fruitId} size={44} />}
            title={name}
            details={instruction}
            trailing={
              <View style={!isSingleColumn && layout.alignEnd}>
                <AppText variant="smallStrong">{amount}</AppText>
                {amountPerTray && (
                  <AppText variant="caption" color="textSecondary">
                    {amountPerTray}
                  </AppText>
                )}
              </View>
            }
          />
        ))}
      </RowCard>
    </Section>
  );
}

export function PrepPlanView({ design }: { design: PlatterDesign }): ReactNode {
  const { catalog, printHtml } = useServices();
  const context = useDocumentContext();
  const content = buildPrepContent(
    buildPrepPlan(design, context.fruitsById, catalog.prepByFruitId),
    design.units,
    context,
  );

  return (
    <Screen>
      <ScreenHeader title={t('prep.title')} onBack={navigateBack}>
        <CaptureButton
          icon="print-outline"
          label={t('print.action')}
          failureText={t('print.failed')}
          sendImage={(ringBase64Png) => printHtml(renderKitchenSheet({ design, content, ringBase64Png }, context))}
        >
          {(onLoad) => (
            <PlatterRing
              zones={design.zones}
              size={PRINTED_RING_SIZE_PX / PixelRatio.get()}
              detail="full"
              onLoad={onLoad}
            />
          )}
        </CaptureButton>
      </ScreenHeader>
      <ScreenScrollView>
        <HeroCard style={[layout.row, styles.hero]}>
          <PlatterRing zones={design.zones} size={84} />
          <View style={layout.fill}>
            <AppText variant="figure" color="onHero">
              {content.traysTitle}
            </AppText>
            <AppText variant="small" color="onHero">
              {content.traysDetails}
            </AppText>
            <AppText variant="caption" color="onHeroSecondary" numberOfLines={2}>
              {joinDetails(describeEvent(design), design.name)}
            </AppText>
          </View>
        </HeroCard>
        {content.sections.map((section) => (
          <StepSection key={section.title} {...section} />
        ))}
        <Section title={t('prep.notes')}>
          <RowCard>
            {content.notes.map(({ kind, title, text }) => (
              <ListRow key={title} icon={NOTE_ICONS[kind]} title={title} details={text} />
            ))}
          </RowCard>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { padding: SPACING.md },
});
