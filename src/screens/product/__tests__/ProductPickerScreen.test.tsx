import { useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { createDocument } from '../../../artwork/layerFactory';
import { Button } from '../../../components/Button';
import { setCatalogue } from '../../../store/catalogueSlice';
import { openDocument, selectCanUndo, selectDocument, undo } from '../../../store/editorSlice';
import { createStore } from '../../../store/store';
import { createCatalogue } from '../../../testing/catalogueFixtures';
import { createFakeServices } from '../../../testing/fakeServices';
import { renderScreen } from '../../../testing/renderScreen';
import { createTextLayer } from '../../../testing/textLayers';
import { ProductPickerScreen } from '../ProductPickerScreen';

const Stack = createNativeStackNavigator();
const HEXES = { White: '#FFFFFF', Ivory: '#F7F1E3', Black: '#17171A', Red: '#C8202F' };
const STYLES = [
  { id: 'Tee', brandId: 'Mill', gender: 'men', size: 400, colorNames: ['White', 'Black', 'Red'] },
  { id: 'Scoop', brandId: 'Mill', gender: 'women', size: 360, colorNames: ['White'] },
  { id: 'Hoodie', brandId: 'Fell', gender: 'men', size: 200, colorNames: ['Black', 'Ivory'] },
  { id: 'Toddler', brandId: 'Pip', gender: 'kids', size: 200, colorNames: ['White'] },
];

function createPickerCatalogue(inactiveStyleId) {
  return createCatalogue({
    brands: ['Mill', 'Fell', 'Pip'].map(id => ({ id, name: id, description: '', active: true })),
    styles: STYLES.map(({ size, ...style }) => ({
      ...style,
      name: style.id,
      sizes: ['S', 'M'],
      basePrice: 2400,
      currency: 'USD',
      pixelsPerCm: 10,
      printArea: { front: { x: 0, y: 0, w: size, h: size }, back: { x: 0, y: 0, w: 300, h: 350 } },
      active: style.id !== inactiveStyleId,
    })),
    styleColors: STYLES.flatMap(({ id: styleId, colorNames }) =>
      colorNames.map(name => ({
        id: `${styleId}-${name}`,
        styleId,
        name,
        hex: HEXES[name],
        frontThumbUrl: '/catalogue/front.webp',
        active: styleId !== inactiveStyleId,
      })),
    ),
  });
}

function EditorStub() {
  const navigation = useNavigation();
  return <Button label="Shirt" onPress={() => navigation.navigate('ProductPicker')} />;
}

function pressControl(label) {
  const control = screen.getByLabelText(label);
  return act(async () => fireEvent.press(control));
}

function listStyleNames() {
  const cards = within(screen.getByLabelText('Style')).getAllByRole('radio');
  return cards.map(card => card.props.accessibilityLabel.split(',')[0]);
}

async function openPicker({ styleId = 'Tee', colorName = 'White', inactiveStyleId = null } = {}) {
  const text = { text: 'Hello', fontId: 'anton', fontSize: 60 };
  const document = createDocument(styleId, `${styleId}-${colorName}`);
  document.front.layers = [await createTextLayer(text, { w: 400, h: 400 })];
  const services = createFakeServices();
  const store = createStore(services);
  store.dispatch(setCatalogue({ content: createPickerCatalogue(inactiveStyleId), etag: '1' }));
  store.dispatch(openDocument({ draftId: 'draft', document }));
  renderScreen(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Editor" component={EditorStub} />
      <Stack.Screen name="ProductPicker" component={ProductPickerScreen} />
    </Stack.Navigator>,
    { services, store },
  );
  await pressControl('Shirt');
  return { store, document };
}

test("lists the styles of the current shirt's gender, starting with that shirt", async () => {
  await openPicker({ styleId: 'Hoodie', colorName: 'Ivory' });

  expect(listStyleNames()).toEqual(['Hoodie', 'Tee']);
});

test('filters styles by gender', async () => {
  await openPicker();

  await pressControl('Women');

  expect(listStyleNames()).toEqual(['Scoop']);
});

test('filters styles by brand', async () => {
  await openPicker();

  await pressControl('Fell');

  expect(listStyleNames()).toEqual(['Hoodie']);
});

test('a brand without the selected gender switches to a gender that it has', async () => {
  await openPicker();

  await pressControl('Pip');

  expect(screen.getByRole('radio', { name: 'Kids' })).toBeChecked();
});

test('a gender that the brand lacks offers the other brands', async () => {
  await openPicker();
  await pressControl('Pip');
  await pressControl('Women');

  await pressControl('Show all brands');

  expect(listStyleNames()).toEqual(['Scoop']);
});

test('another style starts in its closest colour', async () => {
  await openPicker();

  await pressControl(/^Hoodie/);

  expect(screen.getByRole('radio', { name: 'Ivory' })).toBeChecked();
});

test('the chosen colour returns after a style that lacks it', async () => {
  await openPicker();
  await pressControl('Red');
  await pressControl(/^Hoodie/);

  await pressControl(/^Tee/);

  expect(screen.getByRole('radio', { name: 'Red' })).toBeChecked();
});

test('warns when the text has too little contrast with the colour', async () => {
  await openPicker();

  await pressControl('Black');

  expect(screen.getByText('Some text will be hard to read on this colour.')).toBeOnTheScreen();
});

test('details give the print area in centimetres', async () => {
  await openPicker();

  await pressControl('About this shirt');

  expect(screen.getByText('30 × 35 cm')).toBeOnTheScreen();
});

test('applying a style scales the design into its print area', async () => {
  const { store } = await openPicker();
  await pressControl(/^Hoodie/);

  await pressControl('Use this shirt');

  expect(selectDocument(store.getState())).toMatchObject({
    styleId: 'Hoodie',
    colorId: 'Hoodie-Ivory',
    front: { layers: [{ x: 100, fontSize: 30 }] },
  });
});

test('one undo restores the style, the colour and the layers', async () => {
  const { store, document } = await openPicker();
  await pressControl(/^Hoodie/);
  await pressControl('Black');
  await pressControl('Use this shirt');

  store.dispatch(undo());

  expect(selectDocument(store.getState())).toEqual(document);
});

test('applying the current shirt adds no undo step', async () => {
  const { store } = await openPicker();

  await pressControl('Use this shirt');

  expect(selectCanUndo(store.getState())).toBe(false);
});

test('closing discards the selection', async () => {
  const { store, document } = await openPicker();
  await pressControl(/^Hoodie/);

  await pressControl('Close');

  expect(selectDocument(store.getState())).toEqual(document);
});

test('a deactivated style is not listed', async () => {
  await openPicker({ inactiveStyleId: 'Hoodie' });

  expect(listStyleNames()).toEqual(['Tee']);
});

test('a design on a deactivated style is asked for another shirt', async () => {
  await openPicker({ inactiveStyleId: 'Tee' });

  expect(screen.getByText('We no longer sell the Tee')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Use this shirt' })).toBeNull();
});
