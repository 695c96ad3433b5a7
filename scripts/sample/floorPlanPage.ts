import type { PageSpec, ShapeSpec } from '../../test/builders/vsdx/diagramSpec';
import { pageCanvas, repeat, type Box, type Position } from './Canvas';
import { createCable, createPowerFeed } from './connectors';
import { describeEquipment, getShapeId, type EquipmentName } from './equipment';
import { createPage, createPowerTag, createTag, createZone, PAGE_NAMES } from './pageFrame';
import { COLORS, ON_NETWORK_LAYER, ZONES, type Zone } from './style';

const RACK_SHAPE_IDS = [101, 102, 103];
const DISTRIBUTION_BOARD_SHAPE_ID = 110;
const DOOR_WIDTH = 34;
const INNER_WALL = { line: COLORS.navy, lineWidth: 2.5 };
const DOOR_LINE = { line: COLORS.muted, lineWidth: 0.75 };
const TABLE = { fill: COLORS.wood, radius: 2 };
const CHAIR = { fill: COLORS.steel, radius: 4 };

export function createFloorPlanPage(): PageSpec {
  return createPage(PAGE_NAMES.floorPlan, 'Level 2 floor plan', [
    ...createRooms(),
    ...createFurniture(),
    ...createWalls(),
    ...createNetwork(),
    ...createPowerSupply(),
  ]);
}

function createRooms(): ShapeSpec[] {
  const commonArea = { color: COLORS.muted, tint: '#f5f7f9' };
  return [
    createRoom(ZONES.office, [40, 90, 400, 210]),
    createRoom({ ...commonArea, name: 'Stairs' }, [440, 90, 100, 210]),
    createRoom(ZONES.serverRoom, [540, 90, 212, 210]),
    createRoom({ ...commonArea, name: 'Meeting room' }, [40, 356, 230, 200]),
    createRoom(ZONES.plantFloor, [270, 356, 482, 200]),
  ];
}

function createRoom(zone: Zone, box: Box): ShapeSpec {
  return createZone(zone, box, { LinePattern: 0, Rounding: 0 });
}

function createWalls(): ShapeSpec[] {
  const innerWalls = [
    [40, 300, 380, 300],
    [414, 300, 473, 300],
    [507, 300, 556, 300],
    [590, 300, 752, 300],
    [440, 90, 440, 300],
    [540, 90, 540, 300],
    [40, 356, 216, 356],
    [250, 356, 380, 356],
    [414, 356, 752, 356],
    [270, 356, 270, 556],
  ];
  return [
    ...[380, 473, 556].flatMap(x => createDoor([x, 300], -1)),
    ...[216, 380].flatMap(x => createDoor([x, 356], 1)),
    ...innerWalls.map(coordinates => pageCanvas.createPolyline(coordinates, INNER_WALL)),
    pageCanvas.createRectangle([40, 90, 712, 466], { ...INNER_WALL, lineWidth: 5 }),
  ];
}

/** `swingDirection` is 1 for a door that opens down the page, and -1 for one that opens up. */
function createDoor([hingeX, hingeY]: Position, swingDirection: 1 | -1): ShapeSpec[] {
  const leafEnd: Position = [hingeX, hingeY + swingDirection * DOOR_WIDTH];
  const bow = swingDirection * DOOR_WIDTH * (1 - Math.SQRT1_2);
  return [
    pageCanvas.createPolyline([hingeX, hingeY, ...leafEnd], { ...DOOR_LINE, lineWidth: 1.5 }),
    pageCanvas.createArc(leafEnd, [hingeX + DOOR_WIDTH, hingeY], bow, DOOR_LINE),
  ];
}

function createFurniture(): ShapeSpec[] {
  const desks = [66, 114, 190, 238].flatMap(x => [
    pageCanvas.createRectangle([x, 164, 46, 26], TABLE),
    pageCanvas.createRectangle([x, 192, 46, 26], TABLE),
    ...[144, 222].map(y => pageCanvas.createRectangle([x + 14, y, 18, 16], CHAIR)),
  ]);
  const meetingChairs = [98, 130, 162, 194].flatMap(x =>
    [416, 500].map(y => pageCanvas.createRectangle([x, y, 18, 16], CHAIR)),
  );
  const stairs = [452, 492].flatMap(x =>
    repeat(10, index =>
      pageCanvas.createRectangle([x, 126 + 12 * index, 36, 12], { ...DOOR_LINE, fill: COLORS.white }),
    ),
  );
  return [
    ...desks,
    ...meetingChairs,
    pageCanvas.createRectangle([80, 436, 150, 60], { ...TABLE, radius: 24 }),
    ...stairs,
    ...createProductionLine('Filling line', 416),
    ...createProductionLine('Packing line', 488),
  ];
}

function createProductionLine(name: string, top: number): ShapeSpec[] {
  const machineStyle = { ...DOOR_LINE, fill: COLORS.white, radius: 3 };
  return [
    pageCanvas.createRectangle([296, top + 10, 220, 24], machineStyle),
    ...repeat(17, index => {
      const x = 308 + 12 * index;
      return pageCanvas.createPolyline([x, top + 14, x, top + 30], { line: COLORS.steel, lineWidth: 2 });
    }),
    pageCanvas.createRectangle([512, top, 88, 44], { ...machineStyle, fill: COLORS.lightGray }),
    pageCanvas.createLabel([512, top, 88, 44], name, { size: 11, color: COLORS.text }),
  ];
}

function createNetwork(): ShapeSpec[] {
  const [officeRackId, , plantRackId] = RACK_SHAPE_IDS;
  const racks = Object.values(ZONES).map((zone, index) =>
    createTag([592 + 40 * index, 150, 36, 56], zone.color, {
      ...ON_NETWORK_LAYER,
      id: RACK_SHAPE_IDS[index],
      text: `R${index + 1}`,
      data: { Serves: zone.name, Height: '42 units' },
      links: [{ pageName: PAGE_NAMES.racks }],
    }),
  );
  return [
    createCable([604, 206, 604, 320, 350, 320, 350, 146], officeRackId, getShapeId('Printer')),
    createCable([616, 206, 616, 334, 176, 334, 176, 282], officeRackId, getShapeId('Wi-Fi')),
    createCable([684, 206, 684, 438, 660, 438], plantRackId, getShapeId('PLC-1')),
    createCable([696, 206, 696, 510, 660, 510], plantRackId, getShapeId('PLC-2')),
    ...racks,
    createDevice('Printer', [322, 122, 56, 24], ZONES.office),
    createDevice('Wi-Fi', [148, 258, 56, 24], ZONES.office),
    createDevice('PLC-1', [604, 426, 56, 24], ZONES.plantFloor),
    createDevice('PLC-2', [604, 498, 56, 24], ZONES.plantFloor),
  ];
}

function createDevice(name: EquipmentName, box: Box, zone: Zone): ShapeSpec {
  return createTag(box, zone.color, { ...describeEquipment(name, PAGE_NAMES.network), ...ON_NETWORK_LAYER });
}

function createPowerSupply(): ShapeSpec[] {
  return [
    ...RACK_SHAPE_IDS.map((rackShapeId, index) => {
      const rackX = 610 + 40 * index;
      return createPowerFeed([714, 122, 714, 134, rackX, 134, rackX, 150], DISTRIBUTION_BOARD_SHAPE_ID, rackShapeId);
    }),
    createPowerTag([686, 100, 56, 22], { id: DISTRIBUTION_BOARD_SHAPE_ID, text: 'Board 2', data: { Supply: '63 A' } }),
  ];
}
