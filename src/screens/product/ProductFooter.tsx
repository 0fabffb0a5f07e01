import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { Text } from '../../components/Text';
import { useToast } from '../../hooks/useToast';
import type { Style, StyleColor } from '../../services/api/generatedApi';
import { selectDocument } from '../../store/editorSlice';
import { changeProduct } from '../../store/editorThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { colors, COMPACT_FONT_SCALE } from '../../theme/tokens';
import { formatPrice } from '../../translations/format';

export function ProductFooter({ shirt, color }: { shirt: Style; color: StyleColor }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const isChanged = useAppSelector(selectDocument)?.colorId !== color.id;
  const [isApplying, setIsApplying] = useState(false);

  async function applyProduct() {
    setIsApplying(true);
    try {
      if (isChanged) {
        await dispatch(changeProduct({ styleId: shirt.id, colorId: color.id }));
      }
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    } catch (error) {
      showError(error);
      setIsApplying(false);
    }
  }

  return (
    <Footer style={styles.footer}>
      <View accessible style={styles.summary}>
        <Text variant="heading" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {formatPrice(shirt.basePrice, shirt.currency)}
        </Text>
        <Text
          variant="caption"
          color={colors.hint}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {t('product.summary', { style: shirt.name, color: color.name })}
        </Text>
      </View>
      <Button
        label={t('product.apply')}
        testID="product-button-apply"
        loading={isApplying}
        onPress={() => void applyProduct()}
        style={styles.button}
      />
    </Footer>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
  button: { width: '54%' },
});
