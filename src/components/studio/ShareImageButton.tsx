import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { buildFileName } from '@/domain/names';
import { useDraft } from '@/hooks/runtime';
import { useServices } from '@/services/ServicesContext';

import { ShareCard } from './ShareCard';
import { CaptureButton } from '../ui/CaptureButton';

export function ShareImageButton(): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const draft = useDraft((state) => state.draft);
  if (!draft) return null;

  return (
    <CaptureButton
      icon="share-outline"
      label={t('studio.shareImage')}
      failureText={t('studio.shareFailed')}
      sendImage={(content) =>
        sharing.shareFile({ fileName: buildFileName(draft.name, 'png'), format: 'png', content, encoding: 'base64' })
      }
    >
      {(onLoad) => <ShareCard design={draft} onLoad={onLoad} />}
    </CaptureButton>
  );
}
