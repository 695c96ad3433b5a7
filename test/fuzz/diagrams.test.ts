import fc from 'fast-check';
import { buildVdxXml, encodeUtf8 } from '../builders/vdx/buildVdx';
import { buildVsd } from '../builders/vsd/buildVsd';
import { buildVsdx, buildVsdxParts } from '../builders/vsdx/buildVsdx';
import { fuzzEngine } from './fuzzEngine';
import { mutateBytes, mutateXml } from './mutations';
import { BINARY_SEED, XML_SEED } from './seedDiagrams';

describe('the engine gives a result or a typed error', () => {
  it('for a .vsdx with a mutated part', async () => {
    const mutatedParts = Object.entries(buildVsdxParts(XML_SEED)).map(([partName, xml]) => ({
      weight: xml.length,
      arbitrary: fc.record({ [partName]: mutateXml(xml) }),
    }));

    await fuzzEngine('vsdx', fc.noBias(fc.oneof(...mutatedParts)), parts => buildVsdx({ ...XML_SEED, parts }));
  });

  it('for a .vsdx with a mutated archive', async () => {
    await fuzzEngine('vsdx', mutateBytes(buildVsdx(XML_SEED)), bytes => bytes);
  });

  it('for a mutated .vdx', async () => {
    await fuzzEngine('vdx', mutateXml(buildVdxXml(XML_SEED)), encodeUtf8);
  });

  it.each([
    { fileVersion: 6, isCompressed: false },
    { fileVersion: 11, isCompressed: false },
    { fileVersion: 11, isCompressed: true },
  ])('for a mutated .vsd with %j', async options => {
    await fuzzEngine('vsd', mutateBytes(buildVsd({ ...BINARY_SEED, ...options })), bytes => bytes);
  });
});
