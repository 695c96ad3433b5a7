import { buildCompoundFile, buildVsd } from '../../../../test/builders/vsd/buildVsd';
import { VisioFormatError } from '../errors';
import { readVsdEdition } from './readVsdEdition';

it('tells Visio 2013 from other editions by the application version', () => {
  expect(readVsdEdition(buildVsd({ applicationVersion: 15 }))).toEqual({
    type: 'drawing',
    fileVersion: 11,
    visioVersion: '15.0.0',
  });
});

it('reports the file version of a drawing that has no application version', () => {
  expect(readVsdEdition(buildVsd({ fileVersion: 5 }))).toEqual({ type: 'drawing', fileVersion: 5, visioVersion: null });
});

it('ignores damaged document properties', () => {
  const bytes = buildCompoundFile({
    VisioDocument: Buffer.alloc(64, 11),
    '\x05DocumentSummaryInformation': Buffer.alloc(64, 0xff),
  });

  expect(readVsdEdition(bytes)).toEqual({ type: 'drawing', fileVersion: 11, visioVersion: null });
});

it('does not take a document with an embedded drawing for a drawing', () => {
  const bytes = buildCompoundFile({
    WordDocument: Buffer.alloc(64),
    'ObjectPool/_1/VisioDocument': Buffer.alloc(64, 11),
  });

  expect(readVsdEdition(bytes)).toEqual({ type: 'notVisio' });
});

it('recognizes a rights-protected file', () => {
  const bytes = buildCompoundFile({ '\x06DataSpaces/Version': Buffer.alloc(8), EncryptedPackage: Buffer.alloc(64) });

  expect(readVsdEdition(bytes)).toEqual({ type: 'rightsProtected' });
});

it('rejects a compound file that ends in its header', () => {
  expect(() => readVsdEdition(buildVsd().subarray(0, 100))).toThrow(VisioFormatError);
});
