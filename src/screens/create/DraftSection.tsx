import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import { deleteDraft, selectHasWriteFailed, type Draft } from '../../store/draftsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme/tokens';
import { DraftCard } from './DraftCard';
import { getDraftTitle } from './draftSummary';
import { useFocusedDrafts } from './useFocusedDrafts';

const CARD_GAP = spacing.sm;

export function DraftSection({ onLatestDraftChange }: { onLatestDraftChange: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const frameWidth = useSafeAreaFrame().width;
  const { continueDraft } = useOpenEditor();
  const { drafts, currentTime } = useFocusedDrafts();
  const hasWriteFailed = useAppSelector(selectHasWriteFailed);
  // The draft outlives `visible`, so that the dialog keeps its text while it closes.
  const [confirmation, setConfirmation] = useState<{ draft: Draft; visible: boolean }>();

  const latestEditTime = drafts[0]?.updatedAt;
  useEffect(() => {
    onLatestDraftChange();
  }, [latestEditTime, onLatestDraftChange]);

  // With several drafts, the edge of the next card shows that the row scrolls.
  const cardWidth = frameWidth - 2 * spacing.lg - (drafts.length > 1 ? spacing.lg : 0);
  const getTitle = (draft: Draft) => getDraftTitle(draft) || t('create.drafts.untitled');

  return (
    <View style={drafts.length > 0 && styles.section}>
      {hasWriteFailed && (
        <Notice tone="error" title={t('create.drafts.writeFailed')} style={styles.notice} />
      )}
      <FlatList
        // Scrolls back to the start when another draft becomes the most recent.
        key={drafts[0]?.id}
        horizontal
        data={drafts}
        renderItem={({ item: draft }) => (
          <DraftCard
            draft={draft}
            title={getTitle(draft)}
            currentTime={currentTime}
            width={cardWidth}
            onContinue={() => continueDraft(draft)}
            onDiscard={() => setConfirmation({ draft, visible: true })}
          />
        )}
        initialNumToRender={2}
        windowSize={5}
        snapToInterval={cardWidth + CARD_GAP}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      />
      {confirmation && (
        <ConfirmDialog
          destructive
          visible={confirmation.visible}
          title={t('create.drafts.discardTitle')}
          message={t(
            confirmation.draft.designId
              ? 'create.drafts.discardEditsMessage'
              : 'create.drafts.discardMessage',
            { title: getTitle(confirmation.draft) },
          )}
          confirmLabel={t('create.drafts.discard')}
          cancelLabel={t('create.drafts.keep')}
          onConfirm={() => {
            dispatch(deleteDraft(confirmation.draft.id));
            setConfirmation({ ...confirmation, visible: false });
          }}
          onClose={() => setConfirmation({ ...confirmation, visible: false })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginBottom: spacing.sm },
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  row: { gap: CARD_GAP, paddingHorizontal: spacing.lg },
});
