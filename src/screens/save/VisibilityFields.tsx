import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../components/Divider';
import { RadioRow, SwitchRow } from '../../components/OptionRows';
import type { DesignDetails } from '../../store/draftsSlice';
import { spacing } from '../../theme/tokens';

interface VisibilityFieldsProps {
  control: Control<DesignDetails>;
  hasOwnImages: boolean;
  disabled: boolean;
}

export function VisibilityFields({ control, hasOwnImages, disabled }: VisibilityFieldsProps) {
  const { t } = useTranslation();
  const { field: visibility } = useController({ control, name: 'visibility' });
  const { field: allowRemix } = useController({ control, name: 'allowRemix' });
  return (
    <View style={styles.fields}>
      <View role="radiogroup" aria-label={t('save.visibility')}>
        <RadioRow
          icon={Lock}
          label={t('save.private')}
          description={t('save.privateHint')}
          checked={visibility.value === 'private'}
          disabled={disabled}
          testID="save-radio-private"
          onPress={() => visibility.onChange('private')}
        />
        <Divider />
        <RadioRow
          icon={Globe}
          label={t('save.public')}
          description={t('save.publicHint')}
          checked={visibility.value === 'public'}
          disabled={disabled}
          testID="save-radio-public"
          onPress={() => visibility.onChange('public')}
        />
      </View>
      {visibility.value === 'public' && (
        <>
          <Divider />
          <SwitchRow
            icon={Repeat2}
            label={t('save.allowRemix')}
            description={t(hasOwnImages ? 'save.allowRemixPhotosHint' : 'save.allowRemixHint')}
            checked={allowRemix.value}
            disabled={disabled}
            testID="save-switch-remix"
            onPress={() => allowRemix.onChange(!allowRemix.value)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The rows have their own padding, which would add to the dialog's gap.
  fields: { marginTop: -spacing.sm, marginBottom: -spacing.xs },
});
