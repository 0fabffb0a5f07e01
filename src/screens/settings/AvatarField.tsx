import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { useAlbumPicker } from '../../hooks/useAlbumPicker';
import { useToast } from '../../hooks/useToast';
import type { Media, UserSummary } from '../../services/api/generatedApi';
import { useDeviceServices } from '../../services/device/deviceServices';
import { useAppDispatch } from '../../store/hooks';
import { uploadImage } from '../../store/imageThunks';
import { spacing } from '../../theme/tokens';

interface AvatarFieldProps {
  user: Pick<UserSummary, 'displayName' | 'avatarUrl'>;
  isUploading: boolean;
  onUploadingChange: (isUploading: boolean) => void;
  onChange: (avatar: Media | null) => void;
}

export function AvatarField({ user, isUploading, onUploadingChange, onChange }: AvatarFieldProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { files } = useDeviceServices();
  const { showError } = useToast();
  const pickImage = useAlbumPicker();

  async function replaceAvatar(): Promise<void> {
    const image = await pickImage();
    if (!image) {
      return;
    }
    onUploadingChange(true);
    await dispatch(uploadImage(image.uri)).then(onChange, showError);
    onUploadingChange(false);
    await files.deleteTemporaryFile(image.uri);
  }

  return (
    <View style={styles.field}>
      <Avatar user={user} size={104} />
      <View style={styles.actions}>
        <Button
          variant="tonal"
          size="small"
          label={t(user.avatarUrl ? 'settings.profile.changePhoto' : 'settings.profile.addPhoto')}
          loading={isUploading}
          onPress={() => void replaceAvatar()}
        />
        {user.avatarUrl ? (
          <Button
            variant="text"
            size="small"
            label={t('settings.profile.removePhoto')}
            disabled={isUploading}
            onPress={() => onChange(null)}
          />
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', gap: spacing.md, marginBottom: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
