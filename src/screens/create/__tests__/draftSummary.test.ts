import { getDraftTitle } from '../draftSummary';

function createDraft({ title = '', front = [], back = [] }) {
  const createSide = layers => ({
    layers: layers.map(layer => ({ type: 'text', fontSize: 60, y: 0, ...layer })),
  });
  return { details: { title }, document: { front: createSide(front), back: createSide(back) } };
}

test.each([
  ['prefers the typed title', { title: ' Camp 2027 ', front: [{ text: 'Hello' }] }, 'Camp 2027'],
  ['reads layers from the top', { front: [{ text: 'Club', y: 9 }, { text: 'Swim' }] }, 'Swim Club'],
  ['omits small print', { front: [{ text: 'Swim' }, { text: 'est. 1974', fontSize: 12 }] }, 'Swim'],
  ['omits a repeated layer', { front: [{ text: 'Swim' }, { text: 'Swim', y: 2 }] }, 'Swim'],
  ['joins lines with one space', { front: [{ text: 'Salt \n Water' }] }, 'Salt Water'],
  ['reads the back if the front has no text', { back: [{ text: 'Crew' }] }, 'Crew'],
  ['is empty for a design without text', { front: [{ type: 'image' }] }, ''],
  [
    'does not split an emoji at the limit',
    { front: [{ text: `${'a'.repeat(58)}👧🏽` }] },
    'a'.repeat(58),
  ],
])('getDraftTitle %s', (_name, fields, expected) => {
  expect(getDraftTitle(createDraft(fields))).toBe(expected);
});
