import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { PrintFinding } from '../../artwork/printCheck';
import { SIDE_NAMES } from '../../artwork/types';
import { Notice } from '../../components/Notice';
import { useCatalogue } from '../../hooks/useCatalogue';
import { selectDocument, setSelectedLayer, showSide } from '../../store/editorSlice';
import { fixPrintFinding } from '../../store/editorThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme/tokens';
import { getLayerName } from './layerName';
import { usePrintFindings } from './usePrintFindings';

const MAX_NAME_LENGTH = 30;

function shortenName(name: string): string {
  const graphemes = [...splitGraphemes(name)];
  return graphemes.length > MAX_NAME_LENGTH
    ? `${graphemes.slice(0, MAX_NAME_LENGTH).join('')}…`
    : name;
}

interface PrintCheckListProps {
  /** Called after a finding without an automatic fix has selected its layer in the editor. */
  onNavigate?: () => void;
}

/** The findings of the open document with their fixes, or "Ready to print". */
export function PrintCheckList({ onNavigate }: PrintCheckListProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const catalogue = useCatalogue();
  const document = useAppSelector(selectDocument);
  const findings = usePrintFindings();

  function getAction(finding: PrintFinding) {
    if (finding.fix) {
      const label = t(`editor.printCheck.${finding.kind}.fix`);
      return { label, onPress: () => void dispatch(fixPrintFinding(finding)) };
    }
    const showLayer = () => {
      dispatch(showSide(finding.sideName));
      dispatch(setSelectedLayer(finding.layer.id));
      onNavigate?.();
    };
    return { label: t('editor.printCheck.show'), onPress: showLayer };
  }

  if (findings.length === 0) {
    const hasPhoto = SIDE_NAMES.some(sideName =>
      document?.[sideName].layers.some(layer => layer.type === 'image'),
    );
    return (
      <Notice
        tone="success"
        title={t('editor.printCheck.ready')}
        message={t(`editor.printCheck.${hasPhoto ? 'readyWithPhotos' : 'readyWithText'}`)}
      />
    );
  }
  return (
    <View style={styles.list}>
      {findings.map(finding => (
        <Notice
          key={`${finding.layer.id}:${finding.kind}`}
          tone="warning"
          title={t(`editor.printCheck.${finding.kind}.message`, {
            characters: finding.characters?.join(' '),
          })}
          message={t('editor.printCheck.layer', {
            name: shortenName(getLayerName(finding.layer, catalogue)),
            side: t(`common.side.${finding.sideName}`),
          })}
          action={getAction(finding)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
