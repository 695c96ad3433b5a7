// What Visio uses where a sheet has a color scheme but no effect or connector scheme, or the reverse.
import type { XmlElement } from '../../xml/XmlElement';
import type { FormatScheme } from './FormatScheme';

const ACCENT_COLORS = ['C05046', '9DBB61', 'AB9AC0', '4BACC6', 'F59D56', 'FFC000'];
const EMUS_PER_POINT = 12_700;

export function createDefaultColorScheme(): XmlElement {
  const createEntry = (name: string, val: string): XmlElement =>
    createElement(name, {}, createElement('srgbClr', { val }));
  const accents = ACCENT_COLORS.map((color, index) => createEntry(`accent${index + 1}`, color));
  return createElement('clrScheme', {}, createEntry('dk1', '000000'), createEntry('lt1', 'FFFFFF'), ...accents);
}

export function createDefaultFormatScheme(isConnector: boolean): FormatScheme {
  const light = createElement('schemeClr', { val: 'lt1' });
  const lineColor = createTone('shade', 66);
  const textColor = createTone('shade', 38);
  if (isConnector) {
    const lines = [createLine(lineColor, 1), createLine(createTone('shade', 90), 1), createLine(lineColor, 1.5)];
    return createFormatScheme([light, light, light], lines, [textColor, textColor, textColor]);
  }
  const fillColors = [light, ...[16, 82, 89, 100].map(percent => createTone('tint', percent)), createTone('shade', 83)];
  const textColors = [textColor, textColor, createTone('shade', 30), light, light, light];
  return createFormatScheme(
    fillColors,
    fillColors.map(() => createLine(lineColor, 1.25)),
    textColors,
  );
}

function createFormatScheme(
  fillColors: XmlElement[],
  lineStyles: XmlElement[],
  textColors: XmlElement[],
): FormatScheme {
  return {
    fillStyles: fillColors.map(color => createElement('solidFill', {}, color)),
    fillStyleExtensions: [],
    lineStyles,
    lineStyleExtensions: [],
    effectStyles: [],
    fontStyles: textColors.map(color => createElement('fontProps', {}, createElement('color', {}, color))),
  };
}

function createLine(color: XmlElement, widthPt: number): XmlElement {
  return createElement('ln', { w: String(widthPt * EMUS_PER_POINT) }, createElement('solidFill', {}, color));
}

function createTone(transformName: 'tint' | 'shade', percent: number): XmlElement {
  return createElement('schemeClr', { val: 'phClr' }, createElement(transformName, { val: String(percent * 1000) }));
}

function createElement(name: string, attributes: XmlElement['attributes'], ...children: XmlElement[]): XmlElement {
  return { name, attributes, children, text: '' };
}
