import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DialogPanel } from '../../components/Dialog';
import { selectOpenDraft } from '../../store/draftsSlice';
import { useAppSelector } from '../../store/hooks';
import { SaveForm } from './SaveForm';
import { useSaveDraft } from './useSaveDraft';

/** Saves the draft that is open in the editor. */
export function SaveDialog({ visible, onClose }: { visible: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const { progress, error, startSave, cancelSave } = useSaveDraft();
  const openDraft = useAppSelector(state => (visible ? selectOpenDraft(state) : undefined));
  // Saving deletes the draft, and the dialog still shows it while it fades out.
  const [draft, setDraft] = useState(openDraft);
  if (openDraft && openDraft !== draft) {
    setDraft(openDraft);
  }

  // A design that has been sent cannot be recalled, so the dialog waits for the answer.
  const isCancellable = progress?.phase !== 'submitting';

  function closeDialog(): void {
    if (isCancellable) {
      cancelSave();
      onClose();
    }
  }

  return (
    <DialogPanel visible={!!openDraft} label={t('save.heading')} onClose={closeDialog}>
      {draft && (
        <SaveForm
          draft={draft}
          progress={progress}
          error={error}
          isCancellable={isCancellable}
          onSubmit={startSave}
          onDismissError={cancelSave}
          onClose={closeDialog}
        />
      )}
    </DialogPanel>
  );
}
