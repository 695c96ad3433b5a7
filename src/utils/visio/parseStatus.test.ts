import { getParseStatus, type PageResult } from './parseStatus';

const CLEAN_PAGE: PageResult = { renderStatus: 'ok', warnings: [] };
const FAILED_PAGE: PageResult = { renderStatus: 'failed', warnings: [] };

it('is ok when every page is drawn without warnings', () => {
  expect(getParseStatus([CLEAN_PAGE, CLEAN_PAGE])).toBe('ok');
});

it('is partial when a page has a warning', () => {
  expect(getParseStatus([{ renderStatus: 'ok', warnings: [{ type: 'unknownFont', detail: 'Rare' }] }])).toBe('partial');
});

it('is partial when only some pages fail', () => {
  expect(getParseStatus([FAILED_PAGE, CLEAN_PAGE])).toBe('partial');
});

it('is failed when every page fails', () => {
  expect(getParseStatus([FAILED_PAGE, FAILED_PAGE])).toBe('failed');
});
