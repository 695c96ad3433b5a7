import { BLUE } from '../../../../test/builders/pictures/bitmaps';
import { buildEmf, emf } from '../../../../test/builders/pictures/emf';
import { drawMetafile } from '../../../../test/builders/pictures/rasterize';

const DASH_PEN_STYLE = 1;

it('leaves gaps between the dashes of a geometric pen with round caps', async () => {
  const { leafItems } = await drawMetafile(
    buildEmf(emf.selectGeometricPen(BLUE, 4, DASH_PEN_STYLE), emf.lineTo(90, 90)),
  );

  expect(leafItems[0].stroke).toMatchObject({ cap: 'round', dashLengths: [8, 8] });
});
