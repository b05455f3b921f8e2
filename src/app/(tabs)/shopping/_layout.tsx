export { ThemedStack as default } from '@/components/shell/ThemedStack';

export const unstable_settings = { anchor: 'index' };
