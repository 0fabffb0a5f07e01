import { useNavigation } from '@react-navigation/native';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { useToast } from '../../hooks/useToast';
import { createOfflineError } from '../../services/api/apiError';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/networkSlice';
import { colors } from '../../theme/tokens';
import type { Product } from './useProduct';

export function OrderBar({ designId, product }: { designId: string; product: Product | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const isOnline = useAppSelector(selectIsOnline);
  const { showError } = useToast();

  function startOrder(): void {
    if (isOnline) {
      requireSignIn(() => navigation.navigate('Checkout', { designId }));
    } else {
      showError(createOfflineError());
    }
  }

  if (product?.isDiscontinued) {
    return (
      <Footer>
        <Notice
          tone="warning"
          title={t('design.discontinued.title')}
          message={t('design.discontinued.message')}
        />
      </Footer>
    );
  }
  return (
    <Footer style={styles.bar}>
      {product && (
        <View accessible style={styles.price}>
          <Text variant="heading">{product.price}</Text>
          <Text variant="caption" color={colors.hint}>
            {t('design.plusShipping')}
          </Text>
        </View>
      )}
      <Button
        icon={ShoppingBag}
        label={t('design.order')}
        testID="design-button-order"
        onPress={startOrder}
        style={styles.button}
      />
    </Footer>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  price: { minWidth: '38%' },
  button: { flexGrow: 1 },
});
