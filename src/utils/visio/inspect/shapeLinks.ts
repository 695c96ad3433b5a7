import { isAllowedUrl } from '../../isAllowedUrl';
import type { ResolvedRow, ResolvedSheet } from '../inheritance/ResolvedShape';
import type { Page } from '../model/VisioDocument';
import type { ShapeLink } from './PageIndex';
import { getListedRows } from './shapeData';

/** Returns the shape's links to one of `foregroundPages`, or to a web, mail or phone address. Others are dropped. */
export function readShapeLinks(shape: ResolvedSheet, foregroundPages: readonly Page[]): ShapeLink[] {
  const links: ShapeLink[] = [];
  for (const row of getListedRows(shape, 'Hyperlink')) {
    const address = row.getString('Address')?.trim();
    const link = address ? readUrlLink(address, row) : readPageLink(row, foregroundPages);
    if (!link) continue;
    link.label = row.getString('Description')?.trim() || link.label;
    // A click in Visio follows the default link.
    if (row.getBoolean('Default')) links.unshift(link);
    else links.push(link);
  }
  return links;
}

function readUrlLink(address: string, row: ResolvedRow): ShapeLink | undefined {
  const query = row.getString('ExtraInfo');
  const fragment = row.getString('SubAddress');
  const url = address.replace(/^www\./i, 'https://$&') + (query ? `?${query}` : '') + (fragment ? `#${fragment}` : '');
  return isAllowedUrl(url) ? { label: url, target: { type: 'url', url } } : undefined;
}

/** `SubAddress` is a page name, optionally followed by a slash and a shape name. */
function readPageLink(row: ResolvedRow, pages: readonly Page[]): ShapeLink | undefined {
  const subAddress = row.getString('SubAddress') ?? '';
  const page = findPage(pages, subAddress) ?? findPage(pages, subAddress.replace(/\/[^/]*$/, ''));
  return page && { label: page.name, target: { type: 'page', pageIndex: pages.indexOf(page) } };
}

function findPage(pages: readonly Page[], pageName: string): Page | undefined {
  const lowerCaseName = pageName.toLowerCase();
  return (
    pages.find(page => page.name.toLowerCase() === lowerCaseName) ??
    pages.find(page => page.universalName?.toLowerCase() === lowerCaseName)
  );
}
