import { testTimeSlicer } from '../../../../test/builders/vsdx/testTimeSlicer';
import { extractShapeLists } from './extractShapeLists';

/** Splits `xml` at every position at which `decodeXmlChunks` can. */
async function extractFromChunks(xml: string) {
  const { outlineXml, shapeLists } = await extractShapeLists(xml.split(/(?=<)/), testTimeSlicer);
  return [outlineXml, ...shapeLists.map(chunks => chunks.join(''))];
}

it('extracts a nested list that spans chunks', async () => {
  const listXml = '<Shapes><Shape><Shapes><Shape/></Shapes></Shape></Shapes>';

  expect(await extractFromChunks(`<Page>${listXml}</Page>`)).toEqual(['<Page><Shapes ListIndex="0"/></Page>', listXml]);
});

it('drops a comment that spans chunks', async () => {
  expect(await extractFromChunks('<Page><!-- <a> <Shapes> --></Page>')).toEqual(['<Page></Page>']);
});

it('escapes a CDATA section that spans chunks', async () => {
  expect(await extractFromChunks('<Page><![CDATA[<a><Shapes>]]></Page>')).toEqual(['<Page>&lt;a>&lt;Shapes></Page>']);
});
