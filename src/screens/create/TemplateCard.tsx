import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ImageSkeleton } from '../../components/ImageSkeleton';
import { MockupTile } from '../../components/MockupTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import type { Template } from '../../services/api/generatedApi';
import { spacing } from '../../theme/tokens';

interface TemplateCardProps {
  template: Template;
  style: StyleProp<ViewStyle>;
}

export function TemplateCard({ template, style }: TemplateCardProps) {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const { startTemplate } = useOpenEditor();
  return (
    <Touchable
      aria-label={t('create.templates.open', { title: template.title })}
      testID="create-template-open"
      onPress={() => requireSignIn(() => startTemplate(template))}
      style={[styles.card, style]}
    >
      <MockupTile url={template.thumbUrl}>
        <ImageSkeleton url={template.thumbUrl} />
      </MockupTile>
      <Text variant="small" weight="medium" numberOfLines={2}>
        {template.title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm - 2 },
});
