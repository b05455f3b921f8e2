import { router, type Href } from 'expo-router';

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
