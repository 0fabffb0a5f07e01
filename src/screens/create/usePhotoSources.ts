import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import LibraryBig from 'lucide-react-native/icons/library-big';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../hooks/useCatalogue';
import type { ImageTarget } from '../../hooks/useOpenEditor';
import type { SourceCardProps } from './SourceCard';
import { usePhotoImport } from './usePhotoImport';

/** `onChosen` is called when the camera or the library opens, or an album photo has been added. */
export function usePhotoSources(
  target: ImageTarget,
  onChosen?: () => void,
): Record<'camera' | 'album' | 'library', SourceCardProps> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { stockPhotos } = useCatalogue();
  const { isImporting, importAlbumPhoto } = usePhotoImport(target);

  function openScreen(name: 'Camera' | 'Library'): void {
    onChosen?.();
    navigation.navigate(name, { target });
  }

  async function openAlbum(): Promise<void> {
    if (await importAlbumPhoto()) {
      onChosen?.();
    }
  }

  return {
    camera: {
      icon: Camera,
      label: t('create.sources.camera'),
      description: t('create.sources.cameraHint'),
      testID: 'create-source-camera',
      onPress: () => openScreen('Camera'),
    },
    album: {
      icon: Images,
      label: t('create.sources.album'),
      description: t(isImporting ? 'create.sources.albumBusy' : 'create.sources.albumHint'),
      loading: isImporting,
      testID: 'create-source-album',
      onPress: () => void openAlbum(),
    },
    library: {
      icon: LibraryBig,
      label: t('create.sources.library'),
      description: t('create.sources.libraryHint', { count: stockPhotos.length }),
      testID: 'create-source-library',
      onPress: () => openScreen('Library'),
    },
  };
}
