import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useIsOwnAccount } from '../../hooks/useIsOwnAccount';
import type { DesignSummary } from '../../services/api/generatedApi';
import { colors, spacing } from '../../theme/tokens';
import { StaleBanner } from '../feed/StaleBanner';
import { SafetyMenu } from '../moderation/SafetyMenu';
import { AuthorRow } from './AuthorRow';
import { DesignActions } from './DesignActions';
import { DetailHeader } from './DetailHeader';
import { OrderBar } from './OrderBar';
import { OwnerMenu, type OwnerOverlay } from './OwnerMenu';
import { PhotoCredits } from './PhotoCredits';
import { RemixList } from './RemixList';
import { RemixSourceRow } from './RemixSourceRow';
import { SidePager } from './SidePager';
import type { DesignResult } from './useDesign';
import { useDesignEditor } from './useDesignEditor';
import { useProduct } from './useProduct';

const HEADER_BAR_SCROLL_OFFSET = 24;

interface DesignDetailContentProps {
  design: DesignSummary;
  query: DesignResult['query'];
}

export function DesignDetailContent({ design, query }: DesignDetailContentProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useIsOwnAccount(design.ownerId);
  const product = useProduct(design);
  const editor = useDesignEditor(design.id);
  const [sideName, setSideName] = useState(design.coverSide);
  const [overlay, setOverlay] = useState<OwnerOverlay>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const detail = query.currentData;
  const openZoom = () => navigation.navigate('DesignZoom', { designId: design.id, sideName });

  return (
    <>
      <StaleBanner message={t('design.stale')} query={query} />
      <View style={styles.body}>
        <DetailHeader
          title={design.title}
          isScrolled={isScrolled}
          onMenuPress={() => setOverlay('menu')}
        />
        <ScrollView
          scrollEventThrottle={32}
          onScroll={event =>
            setIsScrolled(event.nativeEvent.contentOffset.y > HEADER_BAR_SCROLL_OFFSET)
          }
          contentContainerStyle={styles.content}
        >
          <SidePager
            design={design}
            sideName={sideName}
            onSideChange={setSideName}
            onZoom={openZoom}
          />
          <View>
            <Text role="heading" variant="title">
              {design.title}
            </Text>
            {product && (
              <Text variant="small" color={colors.hint}>
                {product.name}
              </Text>
            )}
          </View>
          <AuthorRow design={design} onVisibilityPress={() => setOverlay('visibility')} />
          <DesignActions design={design} sideName={sideName} editor={editor} />
          {detail?.remixOfId ? <RemixSourceRow source={detail.remixSource} /> : null}
          <RemixList designId={design.id} />
          {detail && <PhotoCredits credits={detail.photoCredits} />}
        </ScrollView>
      </View>
      <OrderBar designId={design.id} product={product} />
      {isOwner ? (
        <OwnerMenu
          design={design}
          overlay={overlay}
          onOverlayChange={setOverlay}
          onEdit={editor.openOriginal}
        />
      ) : (
        <SafetyMenu
          visible={overlay === 'menu'}
          user={design.owner}
          design={design}
          onClose={() => setOverlay(null)}
          onBlocked={() => navigation.goBack()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
