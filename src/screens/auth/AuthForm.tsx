import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { FormLayout } from '../../components/FormLayout';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SubmitError } from '../../components/SubmitError';
import { Text } from '../../components/Text';
import type { FormSubmission } from '../../hooks/useFormSubmit';
import { colors, spacing } from '../../theme/tokens';

interface AuthFormProps {
  title: string;
  message: string;
  submitLabel: string;
  submission: FormSubmission;
  children: ReactNode;
}

export function AuthForm({ title, message, submitLabel, submission, children }: AuthFormProps) {
  const submitButton = (
    <Button
      label={submitLabel}
      loading={submission.isSubmitting}
      testID="auth-button-submit"
      onPress={submission.submitForm}
    />
  );
  return (
    <Screen>
      <Header />
      <FormLayout footer={submitButton} paddingHorizontal={spacing.xl}>
        <View style={styles.introduction}>
          <Text role="heading" variant="display">
            {title}
          </Text>
          <Text color={colors.hint}>{message}</Text>
        </View>
        <SubmitError submission={submission} />
        {children}
      </FormLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, marginBottom: spacing.sm },
});
