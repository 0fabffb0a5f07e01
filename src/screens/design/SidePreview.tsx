import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { MOCKUP_HEIGHT, MOCKUP_WIDTH, type SideName } from '../../artwork/types';
import { RemoteImage } from '../../components/RemoteImage';
import { useCachedImage } from '../../hooks/useCachedImage';
import type { DesignSummary } from '../../services/api/generatedApi';
import { colors } from '../../theme/tokens';
import { getPreviewUrl } from './previewUrl';

interface SidePreviewProps {
  design: DesignSummary;
  sideName: SideName;
  width: number;
}

/** A full-size preview. The cover side fades in over its thumbnail, which a list has cached. */
export function SidePreview({ design, sideName, width }: SidePreviewProps) {
  const url = getPreviewUrl(design, sideName);
  const { uri, hasFailed } = useCachedImage(url);
  const hasThumbnail = sideName === design.coverSide;
  return (
    <View style={{ width, height: (width * MOCKUP_HEIGHT) / MOCKUP_WIDTH }}>
      {!uri && !hasFailed && (
        <ActivityIndicator aria-hidden color={colors.hint} style={StyleSheet.absoluteFill} />
      )}
      {hasThumbnail && <RemoteImage url={design.thumbUrl} style={StyleSheet.absoluteFill} />}
      {!(hasThumbnail && hasFailed) && <RemoteImage url={url} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
