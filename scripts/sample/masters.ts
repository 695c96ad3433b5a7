import { createConnector, type MasterSpec, type ShapeSpec } from '../../test/builders/vsdx/diagramSpec';
import { Canvas, repeat } from './Canvas';
import { COLORS, createStyleCells, createTextSections, toInches, type ShapeStyle } from './style';

export const RACK_UNIT_COUNT = 42;
export const RACK_UNIT_HEIGHT = 10;
export const RACK_WIDTH = 196;
export const RACK_FRAME_THICKNESS = 8;
const RACK_EQUIPMENT_WIDTH = 164;

export const ALL_MASTERS: MasterSpec[] = [];

const BODY = { fill: COLORS.slate, radius: 2.5 };
const INDICATOR = { fill: COLORS.indicator };
const DETAIL_LINE = { line: COLORS.steel, lineWidth: 1.4 };
const ICON_LINE = { line: COLORS.white, lineWidth: 1.2 };

function addMaster(name: string, canvas: Canvas, shape: ShapeSpec): MasterSpec {
  const children = shape.children?.map((child, index) => ({ ...child, id: index + 2 }));
  const size = { widthIn: toInches(canvas.width), heightIn: toInches(canvas.height) };
  const master = { id: ALL_MASTERS.length + 1, name, ...size, shapes: [{ ...shape, id: 1, children }] };
  ALL_MASTERS.push(master);
  return master;
}

function addBoxMaster(name: string, canvas: Canvas, style: ShapeStyle, shape: ShapeSpec): MasterSpec {
  return addMaster(name, canvas, canvas.createRectangle([0, 0, canvas.width, canvas.height], style, shape));
}

/** A colored box with a symbol on the left of its text. */
function addNodeMaster(name: string, fill: string, drawSymbol: (canvas: Canvas) => ShapeSpec[]): MasterSpec {
  const canvas = new Canvas(132, 38);
  const shape = {
    // DisplayMode 1 draws the group's own box behind its members.
    cells: { DisplayMode: 1, ...canvas.createTextBlockCells([34, 0, 92, 38]) },
    sections: createTextSections({ size: 14, color: COLORS.white, isBold: true }),
    children: drawSymbol(canvas),
  };
  return addBoxMaster(name, canvas, { fill, radius: 7 }, shape);
}

/** A picture with its text below. */
function addDeviceMaster(name: string, drawPicture: (canvas: Canvas) => ShapeSpec[]): MasterSpec {
  const canvas = new Canvas(44, 44);
  const shape = {
    cells: canvas.createTextBlockCells([-12, 48, 68, 16]),
    sections: createTextSections({ size: 12, color: COLORS.text }),
    children: drawPicture(canvas),
  };
  return addBoxMaster(name, canvas, {}, shape);
}

/** A front panel with its text on the left, and a grid of ports or bays on the right. */
function addPanelMaster(name: string, unitCount: number, columnCount: number, rowCount: number): MasterSpec {
  const canvas = new Canvas(RACK_EQUIPMENT_WIDTH, unitCount * RACK_UNIT_HEIGHT - 1);
  const [columnWidth, rowHeight] = [84 / columnCount, (canvas.height - 3) / rowCount];
  const slots = repeat(columnCount * rowCount, index => {
    const [x, y] = [68 + (index % columnCount) * columnWidth, 2.2 + Math.floor(index / columnCount) * rowHeight];
    const style = { fill: COLORS.white, radius: 0.6 };
    return canvas.createRectangle([x, y, columnWidth - 1.4, rowHeight - 1.4], style, {
      cells: { FillForegndTrans: 0.6 },
    });
  });
  const shape = {
    cells: { DisplayMode: 1, ...canvas.createTextBlockCells([5, 0, 62, canvas.height]) },
    sections: createTextSections({
      size: unitCount > 1 ? 9 : 7.5,
      color: COLORS.white,
      isBold: true,
      alignment: 'left',
    }),
    children: [...slots, canvas.createEllipse([156, canvas.height / 2 - 1.5, 3, 3], INDICATOR)],
  };
  return addBoxMaster(name, canvas, { fill: COLORS.slate, radius: 1.5 }, shape);
}

function addConnectorMaster(name: string, style: ShapeStyle): MasterSpec {
  const points = [
    { x: 0, y: 1 },
    { x: 1, y: 0 },
  ];
  return addMaster(
    name,
    new Canvas(72, 72),
    createConnector({ points, cells: { ...createStyleCells(style), ObjType: 2 } }),
  );
}

function addRackMaster(): MasterSpec {
  const bayHeight = RACK_UNIT_COUNT * RACK_UNIT_HEIGHT;
  const canvas = new Canvas(RACK_WIDTH, bayHeight + 2 * RACK_FRAME_THICKNESS);
  const bayLeft = (RACK_WIDTH - RACK_EQUIPMENT_WIDTH) / 2 - 1;
  const bay = canvas.createRectangle([bayLeft, RACK_FRAME_THICKNESS, RACK_EQUIPMENT_WIDTH + 2, bayHeight], {
    fill: COLORS.white,
  });
  const unitMarks = repeat(RACK_UNIT_COUNT / 2, index => {
    const top = RACK_FRAME_THICKNESS + 2 * index * RACK_UNIT_HEIGHT;
    const unitNumber = String(RACK_UNIT_COUNT - 2 * index);
    return [
      canvas.createPolyline([bayLeft, top, RACK_WIDTH - bayLeft, top], { line: COLORS.lightGray, lineWidth: 0.5 }),
      canvas.createLabel([1, top, bayLeft - 1, RACK_UNIT_HEIGHT], unitNumber, { size: 6.5, color: COLORS.muted }),
    ];
  });
  const style = { fill: COLORS.lightGray, line: COLORS.slate, lineWidth: 1.5, radius: 5 };
  return addBoxMaster('Rack', canvas, style, { cells: { DisplayMode: 1 }, children: [bay, ...unitMarks.flat()] });
}

export const MASTERS = {
  cable: addConnectorMaster('Cable', { line: COLORS.slate, lineWidth: 1.4, radius: 6 }),
  powerFeed: addConnectorMaster('Power feed', { line: COLORS.power, lineWidth: 1.4, radius: 6, isDashed: true }),
  zone: addBoxMaster(
    'Zone',
    new Canvas(144, 144),
    { fill: COLORS.lightGray, line: COLORS.muted, isDashed: true, radius: 9 },
    { cells: { VerticalAlign: 0, LeftMargin: toInches(12), TopMargin: toInches(9) } },
  ),
  tag: addBoxMaster(
    'Tag',
    new Canvas(72, 24),
    { fill: COLORS.slate, radius: 4 },
    { sections: createTextSections({ size: 10, color: COLORS.white, isBold: true }) },
  ),
  internet: addNodeMaster('Uplink', COLORS.muted, canvas => [
    canvas.createEllipse([13, 9, 20, 20], ICON_LINE),
    canvas.createEllipse([18.5, 9, 9, 20], ICON_LINE),
    canvas.createPolyline([13, 19, 33, 19], ICON_LINE),
  ]),
  firewall: addNodeMaster('Firewall', COLORS.red, canvas => [
    canvas.createRectangle([13, 10, 20, 18], { ...ICON_LINE, radius: 1.5 }),
    canvas.createRectangle([13, 16, 20, 6], ICON_LINE),
    canvas.createRectangle([19, 10, 8, 6], ICON_LINE),
    canvas.createRectangle([19, 22, 8, 6], ICON_LINE),
    canvas.createPolyline([23, 16, 23, 22], ICON_LINE),
  ]),
  switch: addNodeMaster('Switch', COLORS.navy, canvas => [
    canvas.createPolyline([14, 14.5, 32, 14.5], ICON_LINE),
    canvas.createPolyline([28, 10.5, 32, 14.5, 28, 18.5], ICON_LINE),
    canvas.createPolyline([14, 23.5, 32, 23.5], ICON_LINE),
    canvas.createPolyline([18, 19.5, 14, 23.5, 18, 27.5], ICON_LINE),
  ]),
  server: addDeviceMaster('Server', canvas =>
    [0, 15.5, 31].flatMap(top => [
      canvas.createRectangle([0, top, 44, 13], BODY),
      canvas.createEllipse([6, top + 4.5, 4, 4], INDICATOR),
      canvas.createPolyline([21, top + 6.5, 38, top + 6.5], DETAIL_LINE),
    ]),
  ),
  database: addDeviceMaster('Database', canvas => [
    canvas.createEllipse([3, 31, 38, 13], { fill: COLORS.slate }),
    canvas.createRectangle([3, 6.5, 38, 31], { fill: COLORS.slate }),
    canvas.createEllipse([3, 0, 38, 13], { fill: COLORS.steel }),
    ...[18.5, 29].map(y => canvas.createArc([3.7, y], [40.3, y], 4.6, DETAIL_LINE)),
  ]),
  storage: addDeviceMaster('Storage', canvas => [
    canvas.createRectangle([1, 0, 42, 44], BODY),
    ...[6, 17.5, 29].flatMap(left => [
      canvas.createRectangle([left, 5, 9, 26], { fill: COLORS.steel, radius: 1.5 }),
      canvas.createEllipse([left + 2.5, 35, 4, 4], INDICATOR),
    ]),
  ]),
  printer: addDeviceMaster('Printer', canvas => [
    canvas.createRectangle([9, 0, 26, 16], { fill: COLORS.steel, radius: 2 }),
    canvas.createRectangle([0, 12, 44, 23], BODY),
    canvas.createRectangle([9, 26, 26, 17.5], { fill: COLORS.white, line: COLORS.slate, lineWidth: 1.4, radius: 2 }),
    ...[32, 37.5].map(y => canvas.createPolyline([15, y, 29, y], DETAIL_LINE)),
    canvas.createEllipse([35, 17, 4, 4], INDICATOR),
  ]),
  accessPoint: addDeviceMaster('Access point', canvas => [
    canvas.createEllipse([0, 0, 44, 44], { fill: COLORS.slate }),
    canvas.createArc([34, 18], [10, 18], 5, { ...ICON_LINE, lineWidth: 2.2 }),
    canvas.createArc([29, 24], [15, 24], 3, { ...ICON_LINE, lineWidth: 2.2 }),
    canvas.createEllipse([19.5, 27.5, 5, 5], INDICATOR),
  ]),
  controller: addDeviceMaster('Controller', canvas => [
    canvas.createRectangle([0, 0, 44, 44], BODY),
    canvas.createRectangle([6, 14, 22, 16], { fill: COLORS.lightBlue, radius: 1.5 }),
    ...[15.5, 24.5].map(top => canvas.createEllipse([33.5, top, 4, 4], INDICATOR)),
    ...[4.5, 35.5].flatMap(top =>
      repeat(5, index => canvas.createRectangle([6 + 7 * index, top, 4, 4], { fill: COLORS.steel })),
    ),
  ]),
  rack: addRackMaster(),
  portPanel: addPanelMaster('1U equipment', 1, 12, 1),
  serverPanel: addPanelMaster('2U equipment', 2, 4, 2),
  chassisPanel: addPanelMaster('4U equipment', 4, 6, 3),
};
