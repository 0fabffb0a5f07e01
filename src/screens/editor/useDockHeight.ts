import { useEffect, useEffectEvent, useState } from 'react';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { TOOLBAR_HEIGHT } from './EditorToolbar';
import { PANEL_HEIGHT } from './panels/panelLayout';

/**
 * Returns the height of everything below the canvas. When the keyboard opens, it grows so that its
 * top `inputHeight` stays visible. Pass null while the keyboard would belong to another view.
 */
export function useDockHeight(inputHeight: number | null): number {
  const restingHeight = PANEL_HEIGHT + TOOLBAR_HEIGHT + useBottomPadding();
  const [raisedHeight, setRaisedHeight] = useState(0);
  const raiseDock = useEffectEvent((keyboardHeight: number) =>
    setRaisedHeight(inputHeight === null ? 0 : keyboardHeight + inputHeight),
  );
  useEffect(() => {
    const subscriptions = [
      KeyboardEvents.addListener('keyboardWillShow', event => raiseDock(event.height)),
      KeyboardEvents.addListener('keyboardWillHide', () => setRaisedHeight(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return Math.max(restingHeight, raisedHeight);
}
