import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIDE_NAMES } from '../../artwork/types';
import { useBackButton } from '../../hooks/useBackButton';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { useSceneAssets } from '../../hooks/useSceneAssets';
import { checkLayerCapacity } from '../../store/editorLayerThunks';
import type { OpenDesign } from '../../store/editorSelectors';
import { selectSelectedLayer } from '../../store/editorSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { AddPhotoSheet } from '../create/AddPhotoSheet';
import { SaveDialog } from '../save/SaveDialog';
import { EditorCanvas } from './canvas/EditorCanvas';
import { EditorHeader, TextEntryHeader } from './EditorHeader';
import { EditorToolbar } from './EditorToolbar';
import { PANEL_HEIGHT } from './panels/panelLayout';
import { ToolPanel } from './panels/ToolPanel';
import { TEXT_ENTRY_HEIGHT, TextEntryField } from './TextEntryField';
import type { Tool } from './tools';
import { useActiveTool } from './useActiveTool';
import { useDockHeight } from './useDockHeight';
import { usePrintFindings } from './usePrintFindings';
import { useTextEntry } from './useTextEntry';

interface EditorWorkspaceProps {
  design: OpenDesign;
  startWithText: boolean;
}

export function EditorWorkspace({ design, startWithText }: EditorWorkspaceProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const requireSignIn = useRequireSignIn();
  const scene = useSceneAssets(design.side);
  const selectedLayer = useAppSelector(selectSelectedLayer);
  const findings = usePrintFindings();
  const selectedFinding = findings.find(finding => finding.layer === selectedLayer);
  const tools = useActiveTool(selectedLayer, selectedFinding !== undefined);
  const typing = useTextEntry(design, startWithText);
  const [overlay, setOverlay] = useState<'addPhoto' | 'save' | null>(null);

  const isOnTop = useIsFocused() && !overlay;
  const inputHeight = typing.entry ? TEXT_ENTRY_HEIGHT : PANEL_HEIGHT;
  const dockHeight = useDockHeight(isOnTop ? inputHeight : null);
  const hasBackAction = isOnTop && !!(typing.entry ?? selectedLayer);
  useBackButton(hasBackAction, typing.entry ? typing.finishEntry : () => tools.openLayer(null));

  function pressTool(tool: Tool): void {
    switch (tool) {
      case 'addText':
        return typing.addText();
      case 'addPhoto':
        return setOverlay(dispatch(checkLayerCapacity()) ? 'addPhoto' : null);
      case 'shirt':
        return navigation.navigate('ProductPicker');
      case 'editText':
        return selectedLayer?.type === 'text' ? typing.editText(selectedLayer) : undefined;
      case 'done':
        return tools.openLayer(null);
      default:
        return tools.showPanel(tool);
    }
  }

  return (
    <>
      {typing.entry ? (
        <TextEntryHeader
          isNewText={typing.entry.source.text === ''}
          canFinish={typing.canFinish}
          onCancel={typing.cancelEntry}
          onFinish={typing.finishEntry}
        />
      ) : (
        <EditorHeader
          canSave={SIDE_NAMES.some(sideName => design.document[sideName].layers.length > 0)}
          onSave={() => requireSignIn(() => setOverlay('save'))}
        />
      )}
      <EditorCanvas
        design={design}
        scene={scene}
        selectedLayer={selectedLayer}
        finding={selectedFinding}
        tool={typing.entry ? 'editText' : tools.tool}
        onSelectLayer={typing.entry ? typing.finishEntry : tools.openLayer}
        onPressTool={pressTool}
      />
      <View testID="editor-dock" style={{ height: dockHeight }}>
        {typing.entry ? (
          <TextEntryField entry={typing.entry} onChangeText={typing.changeText} />
        ) : (
          <>
            <View style={styles.panel}>
              <ToolPanel
                tool={tools.tool}
                design={design}
                assets={scene.assets}
                selectedLayer={selectedLayer}
                findings={findings}
                onHighlightLayer={tools.highlightLayer}
                onOpenLayer={tools.openLayer}
              />
            </View>
            <EditorToolbar mode={tools.mode} activeTool={tools.tool} onPress={pressTool} />
          </>
        )}
      </View>
      <AddPhotoSheet visible={overlay === 'addPhoto'} onClose={() => setOverlay(null)} />
      <SaveDialog visible={overlay === 'save'} onClose={() => setOverlay(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  panel: { height: PANEL_HEIGHT },
});
