import { formatHexColor } from '../../graphics/color';
import { parseXmlTree } from '../../xml/parseXmlTree';
import { readThemeColor } from './themeColor';

it.each([
  ['<schemeClr val="phClr"/>', '#1ba1e2'],
  ['<schemeClr val="phClr"><shade val="88000"/></schemeClr>', '#1998d6'],
  ['<srgbClr val="000000"><tint val="50000"/></srgbClr>', '#bcbcbc'],
  ['<srgbClr val="5B9BD5"><lumMod val="75000"/></srgbClr>', '#2e75b6'],
  ['<srgbClr val="5B9BD5"><lumMod val="40000"/><lumOff val="60000"/></srgbClr>', '#bdd7ee'],
  ['<srgbClr val="CC6666"><satMod val="0"/></srgbClr>', '#999999'],
  ['<srgbClr val="FF0000"><hueOff val="7200000"/></srgbClr>', '#00ff00'],
  ['<scrgbClr r="100000" g="0" b="50000"/>', '#ff00bc'],
  ['<sysClr val="window" lastClr="FEFEFE"/>', '#fefefe'],
])('evaluates %s', async (colorXml, expectedColor) => {
  const fill = await parseXmlTree(`<solidFill>${colorXml}</solidFill>`);

  const { color } = readThemeColor(fill, { placeholderColor: 0x1ba1e2 });

  expect(formatHexColor(color)).toBe(expectedColor);
});
