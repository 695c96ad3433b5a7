import type { PageSpec, ShapeSpec } from '../../test/builders/vsdx/diagramSpec';
import { pageCanvas } from './Canvas';
import { describeEquipment, EQUIPMENT } from './equipment';
import { MASTERS, RACK_FRAME_THICKNESS, RACK_UNIT_COUNT, RACK_UNIT_HEIGHT, RACK_WIDTH } from './masters';
import { createPage, createZone, PAGE_NAMES } from './pageFrame';
import { COLORS, ON_NETWORK_LAYER, ON_POWER_LAYER, ZONES, type Zone } from './style';

interface Panel {
  rackNumber: number;
  /** The highest rack unit that the panel occupies. */
  unit: number;
  unitCount: keyof typeof PANEL_MASTERS_BY_UNIT_COUNT;
  color: string;
}

const BAY_TOP = 114 + RACK_FRAME_THICKNESS;
const PANEL_MASTERS_BY_UNIT_COUNT = { 1: MASTERS.portPanel, 2: MASTERS.serverPanel, 4: MASTERS.chassisPanel };

const MOUNTED_EQUIPMENT = [
  { name: 'Switch 2A', unitCount: 1, color: ZONES.office.color },
  { name: 'Switch 2B', unitCount: 1, color: ZONES.serverRoom.color },
  { name: 'Switch 2C', unitCount: 1, color: ZONES.plantFloor.color },
  { name: 'Firewall', unitCount: 2, color: COLORS.red },
  { name: 'Core switch', unitCount: 4, color: COLORS.navy },
  { name: 'APP-01', unitCount: 2, color: COLORS.slate },
  { name: 'DB-01', unitCount: 2, color: COLORS.slate },
  { name: 'Backup', unitCount: 4, color: COLORS.slate },
] as const;

const OTHER_PANELS: (Panel & { text: string })[] = [
  { text: 'Phone system', rackNumber: 1, unit: 26, unitCount: 2, color: COLORS.slate },
  { text: 'Door access', rackNumber: 1, unit: 23, unitCount: 2, color: COLORS.slate },
  { text: 'Cameras', rackNumber: 1, unit: 18, unitCount: 4, color: COLORS.slate },
  { text: 'Console', rackNumber: 2, unit: 22, unitCount: 1, color: COLORS.muted },
  { text: 'Disk shelf', rackNumber: 2, unit: 19, unitCount: 4, color: COLORS.slate },
  { text: 'Tape library', rackNumber: 2, unit: 14, unitCount: 4, color: COLORS.slate },
  { text: 'Historian', rackNumber: 3, unit: 34, unitCount: 2, color: COLORS.slate },
  { text: 'Line control', rackNumber: 3, unit: 31, unitCount: 4, color: COLORS.slate },
  { text: 'Gateway', rackNumber: 3, unit: 26, unitCount: 2, color: COLORS.slate },
];

export function createRacksPage(): PageSpec {
  return createPage(PAGE_NAMES.racks, 'Rack elevations', [
    ...Object.values(ZONES).flatMap((zone, index) => createRack(zone, index + 1)),
    ...MOUNTED_EQUIPMENT.map(({ name, ...panel }) =>
      createPanel({ ...EQUIPMENT[name].slot, ...panel }, describeEquipment(name, PAGE_NAMES.network)),
    ),
    ...OTHER_PANELS.map(({ text, ...panel }) => createPanel(panel, { text })),
  ]);
}

function getRackCenterX(rackNumber: number): number {
  return 149 + (rackNumber - 1) * 247;
}

function createRack(zone: Zone, rackNumber: number): ShapeSpec[] {
  const centerX = getRackCenterX(rackNumber);
  const zoneWidth = RACK_WIDTH + 30;
  return [
    createZone({ ...zone, name: `R${rackNumber}: ${zone.name}` }, [centerX - zoneWidth / 2, 82, zoneWidth, 482]),
    pageCanvas.createInstance(MASTERS.rack, [centerX, BAY_TOP + (RACK_UNIT_COUNT * RACK_UNIT_HEIGHT) / 2]),
    createPanel({ rackNumber, unit: 41, unitCount: 1, color: COLORS.muted }, { text: `Patch panel ${rackNumber}A` }),
    createPanel({ rackNumber, unit: 40, unitCount: 1, color: COLORS.muted }, { text: `Patch panel ${rackNumber}B` }),
    createPanel(
      { rackNumber, unit: 5, unitCount: 4, color: COLORS.power },
      { ...ON_POWER_LAYER, text: `UPS-${rackNumber}`, data: { Rating: '6 kVA' } },
    ),
  ];
}

function createPanel({ rackNumber, unit, unitCount, color }: Panel, shape: ShapeSpec): ShapeSpec {
  const centerY = BAY_TOP + (RACK_UNIT_COUNT - unit + unitCount / 2) * RACK_UNIT_HEIGHT;
  return pageCanvas.createInstance(PANEL_MASTERS_BY_UNIT_COUNT[unitCount], [getRackCenterX(rackNumber), centerY], {
    ...ON_NETWORK_LAYER,
    ...shape,
    cells: { FillForegnd: color },
  });
}
