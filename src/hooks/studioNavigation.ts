import { router } from 'expo-router';
import { t } from 'i18next';

import { createBlankDesign, extractDesign } from '@/domain/designs';
import type { Platter } from '@/domain/platter';
import { useServices } from '@/services/ServicesContext';
import { EMPTY_CATALOG_FILTER } from '@/stores/catalogFilters';

import { navigateToTab } from './navigation';
import { useDraftActions, useRuntime } from './runtime';
import { useSettings } from './settings';

/** Opens a stored platter in the Studio, after asking about unsaved changes to another one. */
export function useOpenPlatter(): (platter: Platter) => void {
  const { draftStore } = useRuntime();

  return (platter) => {
    const { draft, actions } = draftStore.getState();
    if (draft?.id === platter.id) return navigateToTab('/studio');

    actions.requestLeave(() => {
      actions.openDraft(extractDesign(platter), { isStored: true });
      navigateToTab('/studio');
    });
  };
}

/** Opens a new, unsaved platter whose only zone holds `fruitId` or is empty. */
export function useStartPlatter(): (fruitId: string | null) => void {
  const { generateId } = useServices();
  const { requestLeave, openDraft } = useDraftActions();
  const settings = useSettings();

  return (fruitId) =>
    requestLeave(() => {
      const design = createBlankDesign({ name: t('platters.defaultName'), fruitId }, settings, generateId);
      openDraft(design, { isStored: false });
      navigateToTab('/studio');
    });
}

export function useOpenFruitPicker(): (zoneId: string) => void {
  const { catalogFiltersStore } = useRuntime();

  return (zoneId) => {
    catalogFiltersStore.setState({ picking: EMPTY_CATALOG_FILTER });
    router.navigate({ pathname: '/pick-fruit', params: { zoneId } });
  };
}
