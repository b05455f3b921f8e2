import { t } from 'i18next';
import { useState, type ReactNode } from 'react';

import { useDraft, useDraftActions, useOpenDraft } from '@/hooks/runtime';

import { ShareImageButton } from './ShareImageButton';
import { AppText, MAX_TITLE_SCALE } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { NameSheet } from '../ui/NameSheet';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Touchable } from '../ui/Touchable';

export function StudioHeader(): ReactNode {
  const name = useOpenDraft((draft) => draft.name);
  const { editDraft, undoEdit } = useDraftActions();
  const canUndo = useDraft((state) => state.undoStack.length > 0);
  const [isRenaming, setIsRenaming] = useState(false);

  function renamePlatter(newName: string): void {
    editDraft(() => ({ name: newName }));
    setIsRenaming(false);
  }

  return (
    <ScreenHeader>
      <Touchable
        aria-label={t('studio.renameLabel', { name })}
        onPress={() => setIsRenaming(true)}
        style={[layout.fill, layout.tightRow]}
      >
        <AppText variant="title" numberOfLines={1} maxFontSizeMultiplier={MAX_TITLE_SCALE} style={layout.shrink}>
          {name}
        </AppText>
        <Icon name="pencil" size={16} color="textSecondary" />
      </Touchable>
      <IconButton icon="arrow-undo-outline" label={t('studio.undo')} disabled={!canUndo} onPress={undoEdit} />
      <ShareImageButton />
      {isRenaming && (
        <NameSheet
          title={t('studio.renameTitle')}
          initialName={name}
          onSubmit={renamePlatter}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </ScreenHeader>
  );
}
