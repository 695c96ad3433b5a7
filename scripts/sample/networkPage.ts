import type { MasterSpec, PageSpec, ShapeSpec } from '../../test/builders/vsdx/diagramSpec';
import { pageCanvas, type Position } from './Canvas';
import { createCable, createPowerFeed } from './connectors';
import { describeEquipment, EQUIPMENT, getShapeId, type EquipmentName } from './equipment';
import { MASTERS } from './masters';
import { createPage, createPowerTag, createZone, PAGE_NAMES } from './pageFrame';
import { ON_NETWORK_LAYER, ZONES, type Zone } from './style';

interface Branch {
  zone: Zone;
  centerX: number;
  switchName: EquipmentName;
  devices: { name: EquipmentName; master: MasterSpec; offsetX: number }[];
}

const INTERNET_SHAPE_ID = 100;
const UPS_SHAPE_ID = 101;
const CENTER_X = 396;

const BRANCHES: Branch[] = [
  {
    zone: ZONES.office,
    centerX: 149,
    switchName: 'Switch 2A',
    devices: [
      { name: 'Printer', master: MASTERS.printer, offsetX: -54 },
      { name: 'Wi-Fi', master: MASTERS.accessPoint, offsetX: 54 },
    ],
  },
  {
    zone: ZONES.serverRoom,
    centerX: CENTER_X,
    switchName: 'Switch 2B',
    devices: [
      { name: 'APP-01', master: MASTERS.server, offsetX: -70 },
      { name: 'DB-01', master: MASTERS.database, offsetX: 0 },
      { name: 'Backup', master: MASTERS.storage, offsetX: 70 },
    ],
  },
  {
    zone: ZONES.plantFloor,
    centerX: 643,
    switchName: 'Switch 2C',
    devices: [
      { name: 'PLC-1', master: MASTERS.controller, offsetX: -54 },
      { name: 'PLC-2', master: MASTERS.controller, offsetX: 54 },
    ],
  },
];

export function createNetworkPage(): PageSpec {
  return createPage(PAGE_NAMES.network, 'Site A network, level 2', [
    ...BRANCHES.map(({ zone, centerX }) => createZone(zone, [centerX - 113, 312, 226, 246])),
    createCable([CENTER_X, 126, CENTER_X, 154], INTERNET_SHAPE_ID, getShapeId('Firewall')),
    createCable([CENTER_X, 192, CENTER_X, 220], getShapeId('Firewall'), getShapeId('Core switch')),
    ...BRANCHES.flatMap(createBranch),
    pageCanvas.createInstance(MASTERS.internet, [CENTER_X, 107], {
      ...ON_NETWORK_LAYER,
      id: INTERNET_SHAPE_ID,
      text: 'Internet',
      data: { Bandwidth: '1 Gbit/s', 'Public range': '203.0.113.0/28' },
      links: [{ address: 'https://www.rfc-editor.org/rfc/rfc5737', description: 'About these addresses' }],
    }),
    createEquipment('Firewall', MASTERS.firewall, [CENTER_X, 173]),
    createEquipment('Core switch', MASTERS.switch, [CENTER_X, 239]),
    createPowerFeed([580, 192, 580, 173, 462, 173], UPS_SHAPE_ID, getShapeId('Firewall')),
    createPowerFeed([580, 220, 580, 239, 462, 239], UPS_SHAPE_ID, getShapeId('Core switch')),
    createPowerTag([544, 192, 72, 28], {
      id: UPS_SHAPE_ID,
      text: 'UPS-1',
      data: { Rating: '6 kVA', Runtime: '25 min' },
    }),
  ]);
}

function createBranch({ zone, centerX, switchName, devices }: Branch): ShapeSpec[] {
  const switchId = getShapeId(switchName);
  return [
    createCable(routeDownward([CENTER_X, 258], 288, [centerX, 352]), getShapeId('Core switch'), switchId),
    ...devices.flatMap(({ name, master, offsetX }) => [
      createCable(routeDownward([centerX, 390], 428, [centerX + offsetX, 462]), switchId, getShapeId(name)),
      createEquipment(name, master, [centerX + offsetX, 484]),
    ]),
    createEquipment(switchName, MASTERS.switch, [centerX, 371], zone.color),
  ];
}

function routeDownward([startX, startY]: Position, turnY: number, [endX, endY]: Position): number[] {
  return startX === endX ? [startX, startY, endX, endY] : [startX, startY, startX, turnY, endX, turnY, endX, endY];
}

function createEquipment(name: EquipmentName, master: MasterSpec, center: Position, color?: string): ShapeSpec {
  const linkedPageName = 'slot' in EQUIPMENT[name] ? PAGE_NAMES.racks : PAGE_NAMES.floorPlan;
  const shape = { ...describeEquipment(name, linkedPageName), ...ON_NETWORK_LAYER, cells: { FillForegnd: color } };
  return pageCanvas.createInstance(master, center, shape);
}
