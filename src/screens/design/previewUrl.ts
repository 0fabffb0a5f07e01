import type { SideName } from '../../artwork/types';
import type { DesignSummary } from '../../services/api/generatedApi';

export function getPreviewUrl(design: DesignSummary, sideName: SideName): string {
  return sideName === 'front' ? design.previewFrontUrl : design.previewBackUrl;
}
