import Shirt from 'lucide-react-native/icons/shirt';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/types';
import { selectOpenDesign } from '../../store/editorSelectors';
import { useAppSelector } from '../../store/hooks';
import { EditorWorkspace } from './EditorWorkspace';

export function EditorScreen({ navigation, route }: ScreenProps<'Editor'>) {
  const { t } = useTranslation();
  const openDesign = useAppSelector(selectOpenDesign);
  // Saving closes the document while this screen is still in its exit transition.
  const [design, setDesign] = useState(openDesign);
  if (openDesign && openDesign !== design) {
    setDesign(openDesign);
  }

  return (
    <Screen>
      {design ? (
        <EditorWorkspace design={design} startWithText={route.params?.startWithText ?? false} />
      ) : (
        <EmptyState
          icon={Shirt}
          title={t('editor.unavailable.title')}
          message={t('editor.unavailable.message')}
          action={{ label: t('editor.unavailable.action'), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
