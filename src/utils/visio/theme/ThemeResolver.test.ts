import {
  buildRow,
  buildSection,
  buildShape,
  buildStyleSheet,
  resolveShape,
  type CellValues,
} from '../../../../test/builders/shapeSheet';
import { parseXmlTree } from '../../xml/parseXmlTree';

const PLACEHOLDER_FILL = '<solidFill><schemeClr val="phClr"/></solidFill>';

function buildThemeXml(schemeIndex: number, accentColor: string) {
  const schemeId = `<schemeID schemeEnum="${schemeIndex}"/>`;
  return `<theme><themeElements>
    <clrScheme>
      <lt1><srgbClr val="FFFFFF"/></lt1><accent1><srgbClr val="${accentColor}"/></accent1>
      <extLst><ext>${schemeId}</ext><ext><variationClrSchemeLst>
        <variationClrScheme><varColor1><srgbClr val="000011"/></varColor1><varColor2><srgbClr val="000012"/></varColor2></variationClrScheme>
        <variationClrScheme monotone="1"><varColor1><srgbClr val="000021"/></varColor1><varColor2><srgbClr val="000022"/></varColor2></variationClrScheme>
      </variationClrSchemeLst></ext></extLst>
    </clrScheme>
    <fontScheme><minorFont><latin typeface="Segoe UI"/></minorFont></fontScheme>
    <fmtScheme>
      <fillStyleLst>
        <gradFill><gsLst>
          <gs pos="0"><schemeClr val="lt1"/></gs><gs pos="80000"><schemeClr val="phClr"/></gs>
        </gsLst><lin ang="5400000"/></gradFill>
        ${PLACEHOLDER_FILL}
      </fillStyleLst>
      <lnStyleLst><ln w="91440" cap="flat">${PLACEHOLDER_FILL}</ln></lnStyleLst>
      <effectStyleLst><effectStyle><effectLst>
        <outerShdw dist="91440" dir="5400000"><schemeClr val="phClr"><alpha val="25000"/></schemeClr></outerShdw>
      </effectLst></effectStyle></effectStyleLst>
    </fmtScheme>
    <extLst>
      <ext><fmtConnectorScheme><lnStyleLst><ln w="182880">${PLACEHOLDER_FILL}</ln></lnStyleLst></fmtConnectorScheme></ext>
      <ext><fontStylesGroup><fontStyles><fontProps style="1"><color><schemeClr val="lt1"/></color></fontProps></fontStyles></fontStylesGroup></ext>
      <ext><variationStyleSchemeLst><variationStyleScheme>
        <varStyle fillIdx="2" lineIdx="1" effectIdx="1" fontIdx="1"/>
      </variationStyleScheme></variationStyleSchemeLst></ext>
    </extLst>
  </themeElements></theme>`;
}

function buildThemedCells(...cellNames: string[]): CellValues {
  return Object.fromEntries(cellNames.map(cellName => [cellName, 'Themed']));
}

const STYLE_SHEETS = [
  buildStyleSheet({
    cells: { FillForegnd: '#ffffff' },
    sections: [buildSection('Character', [buildRow({ Font: 'Calibri' })])],
  }),
  buildStyleSheet({
    id: 6,
    cells: buildThemedCells('FillForegnd', 'LineWeight', 'LineCap', 'ShdwForegndTrans', 'ShapeShdwOffsetY'),
    sections: [
      buildSection('Character', [buildRow(buildThemedCells('Font', 'Color', 'Style'))]),
      buildSection('FillGradient', new Array(10).fill(buildRow(buildThemedCells('GradientStopColor')))),
    ],
  }),
];
const THEME_STYLE_IDS = { lineStyleId: 6, fillStyleId: 6, textStyleId: 6 };
const THEMED_PAGE_CELLS = {
  ColorSchemeIndex: 33,
  EffectSchemeIndex: 33,
  ConnectorSchemeIndex: 33,
  FontSchemeIndex: 33,
};

async function resolveThemedShape(cells: CellValues = {}, pageCells: CellValues = THEMED_PAGE_CELLS) {
  const themes = await Promise.all([buildThemeXml(33, '0000A1'), buildThemeXml(34, '0000B1')].map(parseXmlTree));
  const shape = buildShape({ ...THEME_STYLE_IDS, cells, children: [buildShape(THEME_STYLE_IDS)] });
  return resolveShape(shape, { themes, styleSheets: STYLE_SHEETS, pageCells });
}

it.each([
  ['the first variant color by default', {}, '#000011'],
  ['another variant color', { QuickStyleFillColor: 101 }, '#000012'],
  ['an accent color', { QuickStyleFillColor: 2 }, '#0000a1'],
  ['the shape’s own color scheme', { QuickStyleFillColor: 2, ColorSchemeIndex: 34 }, '#0000b1'],
  ['the page’s color scheme for index 65534', { QuickStyleFillColor: 2, ColorSchemeIndex: 65534 }, '#0000a1'],
  ['the first color of a monotone variant', { VariationColorIndex: 1, QuickStyleFillColor: 101 }, '#000021'],
  [
    'a color that the user picked from a monotone variant',
    { VariationColorIndex: 1, QuickStyleFillColor: 201 },
    '#000022',
  ],
  ['the root style for matrix value 0', { QuickStyleFillMatrix: 0 }, '#ffffff'],
  ['the default accent without a color scheme', { ColorSchemeIndex: 0 }, '#c05046'],
  ['a default style without an effect scheme', { EffectSchemeIndex: 0, QuickStyleFillMatrix: 5 }, '#000011'],
])('fills with %s', async (_title, cells, expectedColor) => {
  const shape = await resolveThemedShape(cells);

  expect(shape.getString('FillForegnd')).toBe(expectedColor);
});

it('gives a subshape the variant of its group', async () => {
  const group = await resolveThemedShape({ VariationColorIndex: 1 });

  expect(group.children[0].getString('FillForegnd')).toBe('#000021');
});

it('takes the root style’s values on a page without a theme', async () => {
  const shape = await resolveThemedShape({}, {});

  expect(shape.getString('FillForegnd')).toBe('#ffffff');
});

it('takes the root style’s values in a file without a theme part', async () => {
  const shape = await resolveShape(buildShape(THEME_STYLE_IDS), {
    styleSheets: STYLE_SHEETS,
    pageCells: THEMED_PAGE_CELLS,
  });

  expect(shape.getTextRow('Character', 0).getString('Font')).toBe('Calibri');
});

it.each([
  ['the effect scheme for a 2-D shape', {}, 0.1],
  ['the connector scheme for a 1-D shape', { BeginX: 0 }, 0.2],
  ['the scheme that QuickStyleType names', { BeginX: 0, QuickStyleType: 2 }, 0.1],
])('takes the line from %s', async (_title, cells, expectedWeight) => {
  const shape = await resolveThemedShape(cells);

  expect(shape.getNumber('LineWeight', 0)).toBe(expectedWeight);
});

it('converts the theme’s shadow to cells', async () => {
  const shape = await resolveThemedShape();

  expect([shape.getNumber('ShapeShdwOffsetY', 0), shape.getNumber('ShdwForegndTrans', 0)]).toEqual([-0.1, 0.75]);
});

it('gives values to as many gradient rows as the theme has stops', async () => {
  const shape = await resolveThemedShape({ QuickStyleFillMatrix: 1 });

  expect(shape.getRows('FillGradient').flatMap(row => row.getString('GradientStopColor') ?? [])).toEqual([
    '#ffffff',
    '#000011',
  ]);
});

it('formats text with the theme’s font, color and style', async () => {
  const row = (await resolveThemedShape()).getTextRow('Character', 0);

  expect(['Font', 'Color', 'Style'].map(cellName => row.getString(cellName))).toEqual(['Segoe UI', '#ffffff', '1']);
});

it('replaces white text with the shape’s color where QuickStyleVariation asks for contrast', async () => {
  const shape = await resolveThemedShape({ QuickStyleVariation: 2 });

  expect(shape.getTextRow('Character', 0).getString('Color')).toBe('#000011');
});
