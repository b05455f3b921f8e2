import { t } from 'i18next';
import type { ReactNode } from 'react';

import { buildFileName } from '@/domain/names';
import { useOpenDraft } from '@/hooks/runtime';
import { useServices } from '@/services/ServicesContext';

import { ShareCard } from './ShareCard';
import { CaptureButton } from '../ui/CaptureButton';

export function ShareImageButton(): ReactNode {
  const { sharing } = useServices();
  const name = useOpenDraft((draft) => draft.name);

  return (
    <CaptureButton
      icon="share-outline"
      label={t('studio.shareImage')}
      failureText={t('studio.shareFailed')}
      sendImage={(content) =>
        sharing.shareFile({ fileName: buildFileName(name, 'png'), format: 'png', content, encoding: 'base64' })
      }
    >
      {(onLoad) => <ShareCard onLoad={onLoad} />}
    </CaptureButton>
  );
}
