import { router, type Href } from 'expo-router';
import { t } from 'i18next';

import { createBlankDesign, extractDesign } from '@/domain/designs';
import type { Platter } from '@/domain/platter';
import { useServices } from '@/services/ServicesContext';
import { EMPTY_CATALOG_FILTER } from '@/stores/catalogFilters';

import { useDraftActions, useRuntime } from './runtime';
import { useSettings } from './settings';

/** Closes any screens above the tabs, then shows a screen of a tab. */
export function navigateToTab(href: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(href, { withAnchor: true });
}

export function navigateHome(): void {
  navigateToTab('/');
}

export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function navigateToList(listId: string): void {
  navigateToTab({ pathname: '/shopping/[listId]', params: { listId } });
}

export function navigateToLists(): void {
  router.dismissTo('/shopping');
}

export function navigateToListPicker(platterIds: string[]): void {
  router.navigate({ pathname: '/add-to-list', params: { platterIds: platterIds.join(',') } });
}

export function navigateToPlatterChooser(listId: string): void {
  router.navigate({ pathname: '/choose-platters', params: { listId } });
}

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
