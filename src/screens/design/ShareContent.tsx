import Share from 'lucide-react-native/icons/share';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type View } from 'react-native';
import type { SideName } from '../../artwork/types';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { Notice } from '../../components/Notice';
import { SideToggle } from '../../components/SideToggle';
import { useCachedImage } from '../../hooks/useCachedImage';
import { useToast } from '../../hooks/useToast';
import type { DesignDetail } from '../../services/api/generatedApi';
import { useDeviceServices } from '../../services/device/deviceServices';
import { spacing } from '../../theme/tokens';
import { getPreviewUrl } from './previewUrl';
import { SHARE_IMAGE_SIZE, ShareCard } from './ShareCard';
import { ShareLink } from './ShareLink';

interface ShareContentProps {
  design: DesignDetail;
  initialSideName: SideName;
}

export function ShareContent({ design, initialSideName }: ShareContentProps) {
  const { t } = useTranslation();
  const services = useDeviceServices();
  const { showToast } = useToast();
  const cardRef = useRef<View>(null);
  const [sideName, setSideName] = useState(initialSideName);
  const [loadedUri, setLoadedUri] = useState<string>();
  const [isCapturing, setIsCapturing] = useState(false);
  const preview = useCachedImage(getPreviewUrl(design, sideName));
  const canShare = loadedUri === preview.uri && !isCapturing;
  const { title, shareUrl } = design;
  const linkMessage = shareUrl
    ? t('design.share.message', { title, name: design.owner.displayName, url: shareUrl })
    : undefined;

  function changeSide(name: SideName): void {
    if (name !== sideName) {
      setLoadedUri(undefined);
      setSideName(name);
    }
  }

  async function shareCard(message?: string): Promise<void> {
    setIsCapturing(true);
    try {
      const imageUri = await services.sharing
        .captureView(cardRef, SHARE_IMAGE_SIZE)
        .finally(() => setIsCapturing(false));
      await services.sharing.shareImage(imageUri, message);
    } catch (error) {
      services.recordError(error as Error);
      showToast(t('design.share.failed'), 'error');
    }
  }

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <ShareCard ref={cardRef} design={design} preview={preview} onPreviewLoad={setLoadedUri} />
        <SideToggle value={sideName} onChange={changeSide} style={styles.toggle} />
        {shareUrl ? (
          <ShareLink url={shareUrl} allowRemix={design.allowRemix} />
        ) : (
          <Notice
            tone="neutral"
            title={t('design.share.privateTitle')}
            message={t('design.share.privateMessage')}
          />
        )}
      </ScrollView>
      <Footer style={styles.footer}>
        <Button
          icon={Share}
          label={t(shareUrl ? 'design.share.imageAndLink' : 'design.share.image')}
          disabled={!canShare}
          loading={!canShare && !preview.hasFailed}
          testID="share-button-send"
          onPress={() => shareCard(linkMessage)}
        />
        {shareUrl ? (
          <Button
            size="small"
            variant="text"
            label={t('design.share.imageOnly')}
            disabled={!canShare}
            testID="share-button-image"
            onPress={() => shareCard()}
          />
        ) : null}
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  toggle: { width: 160, alignSelf: 'center' },
  footer: { gap: 0, paddingTop: spacing.sm },
});
