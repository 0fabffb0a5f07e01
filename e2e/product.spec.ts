import { createUser, getCatalogue } from './support/api';
import { openApp, pressButton } from './support/app';
import { chooseOption, openTemplate, pressTool, saveDesign } from './support/editor';
import { expect, test } from './support/fixtures';

test('a design moved to the smallest shirt saves with all its layers', async ({ page }) => {
  const [template] = (await getCatalogue()).templates;
  await openApp(page, await createUser());
  await openTemplate(page, template?.title);
  await pressTool(page, 'Shirt');
  await chooseOption(page, 'Pip & Pebble');
  await page.getByRole('radio', { name: /^Toddler tee/ }).tap();
  await chooseOption(page, 'Mint');
  await pressButton(page, 'Use this shirt');

  const design = await saveDesign(page, 'Paddling club');

  expect(design).toMatchObject({
    colorId: 'pip-and-pebble-toddler-tee-mint',
    front: { layers: template?.front.layers.map(({ type }) => ({ type })) },
  });
});
