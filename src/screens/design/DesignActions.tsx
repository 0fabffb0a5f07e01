import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SideName } from '../../artwork/types';
import { Button } from '../../components/Button';
import { useIsOwnAccount } from '../../hooks/useIsOwnAccount';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import type { DesignSummary } from '../../services/api/generatedApi';
import { spacing } from '../../theme/tokens';
import { LikeButton } from '../feed/LikeButton';
import type { DesignEditor } from './useDesignEditor';

interface DesignActionsProps {
  design: DesignSummary;
  sideName: SideName;
  editor: DesignEditor;
}

export function DesignActions({ design, sideName, editor }: DesignActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const isOwner = useIsOwnAccount(design.ownerId);
  const buttonProps = { size: 'small', variant: 'tonal', style: styles.action } as const;
  return (
    <View style={styles.row}>
      {design.visibility === 'public' && (
        <LikeButton design={design} variant="tonal" style={styles.action} />
      )}
      {isOwner && (
        <Button
          {...buttonProps}
          icon={Pencil}
          label={t('design.edit')}
          loading={editor.isOpening}
          testID="design-button-edit"
          onPress={editor.openOriginal}
        />
      )}
      {!isOwner && design.allowRemix && (
        <Button
          {...buttonProps}
          icon={Repeat2}
          label={t('design.remix.action')}
          loading={editor.isOpening}
          testID="design-button-remix"
          onPress={editor.openRemix}
        />
      )}
      <Button
        {...buttonProps}
        icon={Share}
        label={t('design.share.title')}
        testID="design-button-share"
        onPress={() =>
          requireSignIn(() => navigation.navigate('Share', { designId: design.id, sideName }))
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '30%', paddingHorizontal: spacing.md },
});
