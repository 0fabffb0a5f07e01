import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormTextField, type FormTextFieldProps } from '../../components/FormTextField';
import { IconButton } from '../../components/IconButton';
import { spacing } from '../../theme/tokens';

export function EmailField<Values extends FieldValues>(
  props: Omit<FormTextFieldProps<Values, Values>, 'label'>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.field.email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      testID="auth-input-email"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(
  props: FormTextFieldProps<Values, Values>,
) {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  const visibilityButton = (
    <IconButton
      icon={isShown ? EyeOff : Eye}
      variant="plain"
      label={t(isShown ? 'auth.field.hidePassword' : 'auth.field.showPassword')}
      onPress={() => setIsShown(!isShown)}
      style={styles.visibilityButton}
    />
  );
  return (
    <FormTextField
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      hint={props.autoComplete === 'new-password' ? t('auth.field.passwordHint') : undefined}
      trailing={visibilityButton}
      testID="auth-input-password"
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  visibilityButton: { marginRight: -spacing.md },
});
