import { zodResolver } from '@hookform/resolvers/zod';
import i18next from 'i18next';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { DialogActions } from '../../components/ConfirmDialog';
import { DialogBody } from '../../components/Dialog';
import { FormTextField } from '../../components/FormTextField';
import { Text } from '../../components/Text';
import { listOwnImages } from '../../services/layerImages';
import { updateDraft, type DesignDetails, type Draft } from '../../store/draftsSlice';
import { useAppDispatch } from '../../store/hooks';
import { colors } from '../../theme/tokens';
import { getDraftTitle, MAX_TITLE_LENGTH } from '../create/draftSummary';
import { PrintCheckList } from '../editor/PrintCheckList';
import { SaveHeader } from './SaveHeader';
import { SaveError, SaveProgressBar } from './SaveStatus';
import type { SaveState } from './useSaveDraft';
import { VisibilityFields } from './VisibilityFields';

const detailsSchema = z.object({
  title: z
    .string()
    .trim()
    .min(1, { error: () => i18next.t('save.titleRequired') }),
  visibility: z.enum(['private', 'public']),
  allowRemix: z.boolean(),
});

interface SaveFormProps extends SaveState {
  draft: Draft;
  isCancellable: boolean;
  onSubmit: (details: DesignDetails) => void;
  onDismissError: () => void;
  onClose: () => void;
}

export function SaveForm({
  draft,
  progress,
  error,
  isCancellable,
  onSubmit,
  onDismissError,
  onClose,
}: SaveFormProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { control, handleSubmit, subscribe } = useForm<DesignDetails>({
    resolver: zodResolver(detailsSchema),
    defaultValues: { ...draft.details, title: getDraftTitle(draft) },
  });
  const title = useWatch({ control, name: 'title' });
  const isSaving = progress !== null;

  // The draft keeps the fields through a closed dialog, a sign-in and a restart.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ type, values }) {
          if (type === 'change') {
            dispatch(updateDraft(draft.id, { details: { ...values } }));
          }
        },
      }),
    [dispatch, draft.id, subscribe],
  );

  const submitForm = handleSubmit(details => {
    Keyboard.dismiss();
    onSubmit(details);
  });

  const footer = (
    <>
      {progress && <SaveProgressBar progress={progress} />}
      {error && <SaveError error={error} />}
      <DialogActions
        confirmLabel={t(error ? 'common.tryAgain' : 'save.save')}
        loading={isSaving}
        cancelDisabled={!isCancellable}
        onConfirm={() => void submitForm()}
        onClose={onClose}
      />
    </>
  );

  return (
    <DialogBody footer={footer}>
      <SaveHeader document={draft.document} />
      <FormTextField
        control={control}
        name="title"
        label={t('save.title')}
        placeholder={t('save.titlePlaceholder')}
        maxLength={MAX_TITLE_LENGTH}
        enterKeyHint="done"
        readOnly={isSaving}
        // With the keyboard open there is no room for both the field and the error.
        onFocus={error ? onDismissError : undefined}
        testID="save-input-title"
        trailing={
          <Text aria-hidden variant="caption" color={colors.hint}>
            {title.length}/{MAX_TITLE_LENGTH}
          </Text>
        }
      />
      <VisibilityFields
        control={control}
        hasOwnImages={listOwnImages(draft.document).length > 0}
        disabled={isSaving}
      />
      {!progress && !error && <PrintCheckList onNavigate={onClose} />}
    </DialogBody>
  );
}
