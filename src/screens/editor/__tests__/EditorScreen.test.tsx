import { act, fireEvent, screen } from '@testing-library/react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { createEditorStore } from '../../../testing/editorStore';
import { createPhoto, createText } from '../../../testing/layers';
import { renderScreen } from '../../../testing/renderScreen';
import { EditorScreen } from '../EditorScreen';
import { PrintCheckList } from '../PrintCheckList';
import { TEXT_ENTRY_HEIGHT } from '../TextEntryField';

const sendEvent = (...parameters) => act(async () => fireEvent(...parameters));
const pressButton = name => sendEvent(screen.getByRole('button', { name }), 'press');
const typeText = text => sendEvent(screen.getByLabelText('Your text'), 'changeText', text);
const performAction = (label, actionName) =>
  sendEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });

async function renderEditor(layers, params) {
  const editor = createEditorStore(layers);
  renderScreen(<EditorScreen navigation={{}} route={{ params }} />, editor);
  const layout = { width: 366, height: 460 };
  await sendEvent(screen.getByTestId('editor-canvas'), 'layout', { nativeEvent: { layout } });
  return editor;
}

async function renderSelectedText(style) {
  const editor = await renderEditor([await createText('Hello', style)]);
  await performAction('Hello', 'activate');
  return editor;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('with a screen reader', () => {
  test('activating a layer selects it', async () => {
    await renderSelectedText();

    expect(screen.getByLabelText('Hello')).toBeSelected();
  });

  test.each([
    ['moveLeft', { x: 180 }],
    ['moveDown', { y: 220 }],
    ['enlarge', { fontSize: 44 }],
    ['rotateLeft', { rotation: -15 }],
  ])('%s changes the layer to %j', async (actionName, expected) => {
    const { getLayers } = await renderEditor([await createText('Hello', { fontSize: 40 })]);

    await performAction('Hello', actionName);

    expect(getLayers()).toMatchObject([expected]);
  });

  test('a slider is adjustable', async () => {
    const { getLayers } = await renderSelectedText();
    await pressButton('Style');

    await performAction('Curve', 'increment');

    expect(getLayers()[0].curve).toBe(10);
  });
});

describe('text entry', () => {
  test('a run of typing is one undo step', async () => {
    const { getLayers } = await renderEditor([], { startWithText: true });
    await typeText('H');
    await typeText('Hi');
    await pressButton('Done');

    await pressButton('Undo');

    expect(getLayers()).toEqual([]);
  });

  test('Cancel restores the previous text', async () => {
    const { getLayers } = await renderSelectedText();
    await pressButton('Edit text');
    await typeText('Goodbye');

    await pressButton('Cancel');

    expect(getLayers()).toMatchObject([{ text: 'Hello' }]);
  });

  test('clearing and retyping keeps the layer behind the others', async () => {
    const { getLayers } = await renderEditor([await createText('Hello'), await createText('Top')]);
    await performAction('Hello', 'activate');
    await pressButton('Edit text');

    await typeText('');
    await typeText('Hi');

    expect(getLayers().map(layer => layer.text)).toEqual(['Hi', 'Top']);
  });

  test('text that shrank grows back when it is shortened', async () => {
    const { getLayers } = await renderEditor([], { startWithText: true });

    await typeText('W'.repeat(20));
    await typeText('W');

    expect(getLayers()[0].fontSize).toBe(64);
  });

  test('the field rises above the keyboard', async () => {
    await renderEditor([], { startWithText: true });
    const { calls } = KeyboardEvents.addListener.mock;
    const [, showKeyboard] = calls.findLast(([name]) => name === 'keyboardWillShow');

    await act(async () => showKeyboard({ height: 336 }));

    expect(screen.getByTestId('editor-dock')).toHaveStyle({ height: 336 + TEXT_ENTRY_HEIGHT });
  });

  test('Android back ends typing and keeps the text', async () => {
    const { services } = await renderEditor([], { startWithText: true });
    await typeText('Hi');

    await act(async () => services.interceptBackButton.mock.lastCall[0]());

    expect(screen.getByRole('button', { name: 'Hi' })).toBeSelected();
  });

  test('Done is disabled while the text is too long', async () => {
    await renderEditor([], { startWithText: true });

    await typeText('a'.repeat(201));

    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  test('Save stays disabled after only spaces', async () => {
    await renderEditor([], { startWithText: true });

    await typeText('   ');
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('text style', () => {
  test('a hex code is accepted in lower case without its #', async () => {
    const { getLayers } = await renderSelectedText();
    await pressButton('Style');
    await pressButton('More colours');

    await sendEvent(screen.getByLabelText('Hex code'), 'changeText', 'e9b03c ');

    expect(getLayers()[0].colorHex).toBe('#E9B03C');
  });

  test('text that shrank for a wide font regains its size in a narrow one', async () => {
    const { getLayers } = await renderSelectedText({ fontSize: 190 });

    await sendEvent(screen.getByRole('radio', { name: 'Archivo Black' }), 'press');
    expect(getLayers()[0].fontSize).toBeLessThan(190);
    await sendEvent(screen.getByRole('radio', { name: 'Anton' }), 'press');

    expect(getLayers()[0].fontSize).toBe(190);
  });
});

describe('PrintCheckList', () => {
  async function renderList(layers) {
    renderScreen(<PrintCheckList />, createEditorStore(layers));
    await act(async () => {});
  }

  test('a character that no font has is named', async () => {
    await renderList([await createText('Hi 𓀀')]);

    expect(screen.getByText("We can't print 𓀀.")).toBeOnTheScreen();
  });

  test('a photo under 1000 px has the print-quality warning', async () => {
    await renderList([createPhoto({ imageWidth: 640, imageHeight: 480 })]);

    expect(screen.getByText('This photo is small and may print blurry.')).toBeOnTheScreen();
  });

  test('applying the only fix shows Ready to print', async () => {
    await renderList([await createText('Hello', { colorHex: '#FFFFFF' })]);

    await pressButton('Fix colour');

    expect(screen.getByText('Ready to print')).toBeOnTheScreen();
  });
});
