import { createTestStore } from '../../../test/support/createTestStore';
import { ANNOTATION_COLORS } from '../../utils/annotations/annotationColors';
import { ANNOTATION_COLOR_PREFERENCE } from '../settings/annotationDefaults';
import { getToolStyle, resolveToolStyle, updateToolStyle } from './toolStyles';

const { red, green, blue } = ANNOTATION_COLORS;

it('leaves the other tools as they are when one is restyled', async () => {
  const { preferences } = await createTestStore();

  await updateToolStyle(preferences, 'ink', { color: green }, 1);

  expect(getToolStyle(preferences, 'arrow').color).toBe(red);
});

it('draws with exactly the chosen width at the zoom at which it was chosen', async () => {
  const { preferences } = await createTestStore();

  await updateToolStyle(preferences, 'ink', { strokeWidth: 1.5 }, 0.1);

  expect(resolveToolStyle(getToolStyle(preferences, 'ink'), 0.1).strokeWidth).toBe(1.5);
});

it.each([
  ['ink', blue],
  ['note', blue],
  ['highlight', green],
] as const)('gives the green %s tool the color %s when the default color becomes blue', async (type, expectedColor) => {
  const { preferences } = await createTestStore();
  await updateToolStyle(preferences, type, { color: green, opacity: 0.5 }, 1);

  await preferences.setValue(ANNOTATION_COLOR_PREFERENCE, blue);

  expect(getToolStyle(preferences, type)).toMatchObject({ color: expectedColor, opacity: 0.5 });
});
