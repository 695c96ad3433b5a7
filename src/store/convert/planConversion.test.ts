import { buildDiagramPages } from '../../../test/builders/diagramPage';
import { DEFAULT_CONVERT_SETTINGS } from '../../utils/pdf/convertSettings';
import { listOmittedLayerNames, planConversion } from './planConversion';

describe('planConversion', () => {
  const pages = buildDiagramPages({ name: 'Plan' }, { name: 'Tag', widthIn: 3, heightIn: 2 });

  it('plans only the current page for the range "current"', () => {
    const plan = planConversion(pages, { ...DEFAULT_CONVERT_SETTINGS, pageRange: 'current' }, 1);

    expect(plan).toMatchObject({ status: 'ready', outputPages: [{ page: { name: 'Tag' } }] });
  });

  it('gives the reason for an invalid range', () => {
    const plan = planConversion(pages, { ...DEFAULT_CONVERT_SETTINGS, pageRange: '3' }, 0);

    expect(plan).toEqual({ status: 'invalidRange', reason: 'outOfRange' });
  });

  it('names the page on which the margins leave no printable area', () => {
    const plan = planConversion(pages, { ...DEFAULT_CONVERT_SETTINGS, marginMm: 30 }, 0);

    expect(plan).toMatchObject({ status: 'marginTooLarge', page: { name: 'Tag' } });
  });

  it('ignores the margins of pages outside the range', () => {
    const plan = planConversion(pages, { ...DEFAULT_CONVERT_SETTINGS, pageRange: '1', marginMm: 30 }, 0);

    expect(plan.status).toBe('ready');
  });
});

describe('listOmittedLayerNames', () => {
  const layer = { id: 0, name: 'Power', isVisible: true, isPrintable: true };

  it('lists a layer that is hidden on several pages once', () => {
    const layers = [{ ...layer, isVisible: false }];

    expect(listOmittedLayerNames(buildDiagramPages({ layers }, { layers }), new Map())).toEqual(['Power']);
  });

  it('lists a visible layer that does not print', () => {
    const pages = buildDiagramPages({ layers: [{ ...layer, isPrintable: false }] });

    expect(listOmittedLayerNames(pages, new Map())).toEqual(['Power']);
  });

  it('does not list a hidden layer that the user has switched on', () => {
    const pages = buildDiagramPages({ layers: [{ ...layer, isVisible: false }] });

    expect(listOmittedLayerNames(pages, new Map([[0, [layer.id]]]))).toEqual([]);
  });
});
