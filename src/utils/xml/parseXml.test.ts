import { AbortError } from '../tasks/abort';
import { TimeSlicer } from '../tasks/TimeSlicer';
import { createListReader } from './ElementReader';
import { parseXml } from './parseXml';
import { parseXmlTree } from './parseXmlTree';
import { XmlSyntaxError } from './XmlSyntaxError';

it('reports elements and attributes by local name', async () => {
  const root = await parseXmlTree('<a:theme xmlns:a="urn:a"><a:blip r:embed="rId1"/></a:theme>');

  expect(root).toMatchObject({ name: 'theme', children: [{ name: 'blip', attributes: { embed: 'rId1' } }] });
});

it.each(['Größe', 'Данные'])('reads the element name %s', async name => {
  expect((await parseXmlTree(`<${name}></${name}>`)).name).toBe(name);
});

it('decodes references in text and attributes, also above U+FFFF', async () => {
  const root = await parseXmlTree('<a b="&lt;&#65;&quot;">&amp;lt; &#x1F600;</a>');

  expect(root).toMatchObject({ attributes: { b: '<A"' }, text: '&lt; 😀' });
});

it('keeps a reference beyond Unicode as text', async () => {
  expect((await parseXmlTree('<a>&#x110000;</a>')).text).toBe('&#x110000;');
});

it('never expands an entity that the document declares', async () => {
  const root = await parseXmlTree('<!DOCTYPE a [<!ENTITY x "expanded"><!ENTITY y "&x;&x;">]><a b="&x;">&y;</a>');

  expect(root).toMatchObject({ attributes: { b: '&x;' }, text: '&y;' });
});

it('reads CDATA as literal text', async () => {
  expect((await parseXmlTree('<a><![CDATA[<b>&amp;]]></a>')).text).toBe('<b>&amp;');
});

it('reads CRLF and CR as LF', async () => {
  expect((await parseXmlTree('<a>1\r\n2\r3</a>')).text).toBe('1\n2\n3');
});

it('accepts white space around the equals sign, without changing values or text', async () => {
  const root = await parseXmlTree(`<a b = 'x = "1"' c\n=\t"2">y = "3"</a>`);

  expect(root).toMatchObject({ attributes: { b: 'x = "1"', c: '2' }, text: 'y = "3"' });
});

it('reads attribute values with > throughout a document of many chunks', async () => {
  const root = await parseXmlTree(`<a>${'<b c=">>>>>>>>>>>>>>>>>>>>"/>'.repeat(5000)}</a>`);

  expect(root.children.map(child => child.attributes.c)).toEqual(Array(5000).fill('>'.repeat(20)));
});

it('reads a CDATA section that spans many chunks', async () => {
  const text = '<b>'.repeat(50_000);

  expect((await parseXmlTree(`<a><![CDATA[${text}]]></a>`)).text).toBe(text);
});

it('decodes the references of a repeated tag once', async () => {
  const root = await parseXmlTree('<a><b c="&amp;lt;"/><b c="&amp;lt;"/></a>');

  expect(root.children.map(child => child.attributes.c)).toEqual(['&lt;', '&lt;']);
});

it('skips everything inside an element that has no reader', async () => {
  const ids = [];
  const rootReader = createListReader('item', attributes => void ids.push(attributes.id));

  await parseXml('<a><other><item id="1"/></other><item id="2"/></a>', { readChild: () => rootReader });

  expect(ids).toEqual(['2']);
});

it.each(['', 'plain text', '<?xml version="1.0"?>', '<a><b></a>', '<a><b c="1', '<a><b/>'])('rejects %j', async xml => {
  await expect(parseXml(xml, {})).rejects.toThrow(XmlSyntaxError);
});

it.each([
  ['a closing quote', '<b c="1/><b c="2" d="3"/>'],
  ['both quotes', "<b c=1/><b c='2'/>"],
  ['its end', '<b c="1" <b c="2"/>'],
  ['an equals sign', '<b c"1" d="2"/>'],
])('rejects a start tag that lacks %s', async (_, content) => {
  await expect(parseXmlTree(`<a>${content}</a>`)).rejects.toThrow(XmlSyntaxError);
});

it('reads a long comment in a number of chunks that grows with the logarithm of its length', async () => {
  const timeSlicer = new TimeSlicer(async () => {});
  const chunkEndSpy = jest.spyOn(timeSlicer, 'isSliceExpired');

  await parseXml(`<a><!--${'<b/>'.repeat(1_000_000)}--></a>`, {}, timeSlicer);

  expect(chunkEndSpy.mock.calls.length).toBeLessThan(10);
});

it('stops when the signal is aborted', async () => {
  const timeSlicer = new TimeSlicer(async () => {}, AbortSignal.abort());

  await expect(parseXml('<a/>', {}, timeSlicer)).rejects.toThrow(AbortError);
});
