import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { FormLayout } from '../../components/FormLayout';
import { FormTextField } from '../../components/FormTextField';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SubmitError } from '../../components/SubmitError';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/types';
import { accountApi } from '../../services/api/accountApi';
import type { Media } from '../../services/api/generatedApi';
import { useAppSelector } from '../../store/hooks';
import { accountRules, countCharacters, MAX_BIO_LENGTH } from '../auth/accountRules';
import { AvatarField } from './AvatarField';

const schema = z.object({ displayName: accountRules.displayName, bio: accountRules.bio });

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const requireSignIn = useRequireSignIn();
  const {
    displayName = '',
    bio = '',
    avatarUrl = null,
  } = useAppSelector(state => state.session.account) ?? {};
  const [updateAccount, { isSuccess: isSaved }] = accountApi.endpoints.updateAccount.useMutation();
  // Undefined keeps the current avatar, and null removes it.
  const [newAvatar, setNewAvatar] = useState<Media | null>();
  const [isUploading, setIsUploading] = useState(false);
  const [pendingExit, setPendingExit] = useState<NavigationAction | null>(null);

  const form = useForm({ resolver: zodResolver(schema), defaultValues: { displayName, bio } });
  const bioLength = countCharacters(useWatch({ control: form.control, name: 'bio' }));
  const submission = useFormSubmit(form, values =>
    updateAccount({ accountUpdate: { ...values, avatarId: newAvatar && newAvatar.id } }).unwrap(),
  );

  const hasChanges = form.formState.isDirty || newAvatar !== undefined;
  usePreventRemove(useIsFocused() && hasChanges && !isSaved, ({ data }) =>
    setPendingExit(data.action),
  );
  useEffect(() => {
    if (isSaved) {
      showToast(t('settings.profile.saved'));
      navigation.goBack();
    }
  }, [isSaved, navigation, showToast, t]);

  const saveButton = (
    <Button
      label={t('settings.profile.save')}
      disabled={isUploading}
      loading={submission.isSubmitting}
      onPress={() => requireSignIn(submission.submitForm)}
    />
  );
  return (
    <Screen>
      <Header title={t('settings.profile.title')} />
      <FormLayout footer={saveButton}>
        <SubmitError submission={submission} />
        <AvatarField
          user={{
            displayName,
            avatarUrl: newAvatar === undefined ? avatarUrl : (newAvatar?.url ?? null),
          }}
          isUploading={isUploading}
          onUploadingChange={setIsUploading}
          onChange={setNewAvatar}
        />
        <FormTextField
          control={form.control}
          name="displayName"
          label={t('auth.field.displayName')}
          autoComplete="name"
          autoCapitalize="words"
        />
        <FormTextField
          control={form.control}
          name="bio"
          label={t('settings.profile.bio')}
          placeholder={t('settings.profile.bioPlaceholder')}
          hint={`${bioLength}/${MAX_BIO_LENGTH}`}
          multiline
        />
      </FormLayout>
      <ConfirmDialog
        visible={pendingExit !== null}
        destructive
        title={t('settings.profile.discardTitle')}
        message={t('settings.profile.discardMessage')}
        confirmLabel={t('settings.profile.discard')}
        cancelLabel={t('settings.profile.keepEditing')}
        onConfirm={() => pendingExit && navigation.dispatch(pendingExit)}
        onClose={() => setPendingExit(null)}
      />
    </Screen>
  );
}
