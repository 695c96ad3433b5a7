import type { ShapeSpec } from '../../test/builders/vsdx/diagramSpec';

interface Equipment {
  model: string;
  /** From the range that RFC 5737 reserves for documentation. */
  ipAddress: string;
  installedOn: string;
  /** `unit` is the highest rack unit that the equipment occupies. */
  slot?: { rackNumber: number; unit: number };
}

export const EQUIPMENT = {
  Firewall: { model: 'FW-400', ipAddress: '192.0.2.1', installedOn: '2024-02-20', slot: { rackNumber: 1, unit: 34 } },
  'Core switch': {
    model: 'C9404R',
    ipAddress: '192.0.2.2',
    installedOn: '2024-02-20',
    slot: { rackNumber: 1, unit: 31 },
  },
  'Switch 2A': {
    model: 'C9300-48P',
    ipAddress: '192.0.2.11',
    installedOn: '2024-03-11',
    slot: { rackNumber: 1, unit: 38 },
  },
  'Switch 2B': {
    model: 'C9300-48P',
    ipAddress: '192.0.2.12',
    installedOn: '2024-03-12',
    slot: { rackNumber: 2, unit: 38 },
  },
  'Switch 2C': {
    model: 'C9300-24T',
    ipAddress: '192.0.2.13',
    installedOn: '2024-03-14',
    slot: { rackNumber: 3, unit: 38 },
  },
  'APP-01': {
    model: '2U, 32 cores',
    ipAddress: '192.0.2.31',
    installedOn: '2024-04-02',
    slot: { rackNumber: 2, unit: 34 },
  },
  'DB-01': {
    model: '2U, 48 cores',
    ipAddress: '192.0.2.32',
    installedOn: '2024-04-02',
    slot: { rackNumber: 2, unit: 31 },
  },
  Backup: { model: '4U, 96 TB', ipAddress: '192.0.2.33', installedOn: '2024-04-09', slot: { rackNumber: 2, unit: 28 } },
  Printer: { model: 'A3 color laser', ipAddress: '192.0.2.21', installedOn: '2023-11-06' },
  'Wi-Fi': { model: 'Wi-Fi 6E, ceiling', ipAddress: '192.0.2.22', installedOn: '2024-03-18' },
  'PLC-1': { model: '32 I/O', ipAddress: '192.0.2.41', installedOn: '2024-05-07' },
  'PLC-2': { model: '64 I/O', ipAddress: '192.0.2.42', installedOn: '2024-05-07' },
} satisfies Record<string, Equipment>;

export type EquipmentName = keyof typeof EQUIPMENT;

const DATE_DATA_TYPE = 5;

/** A piece of equipment has the same shape id on every page. */
export function getShapeId(name: EquipmentName): number {
  return Object.keys(EQUIPMENT).indexOf(name) + 1;
}

/** Returns the id, text, shape data and page link of a shape that shows the equipment. */
export function describeEquipment(name: EquipmentName, linkedPageName: string): ShapeSpec {
  const { model, ipAddress, installedOn, slot }: Equipment = EQUIPMENT[name];
  return {
    id: getShapeId(name),
    text: name,
    data: {
      Model: model,
      'IP address': ipAddress,
      ...(slot && { Rack: `R${slot.rackNumber}, unit ${slot.unit}` }),
      Installed: {
        Value: { value: `${installedOn}T00:00:00`, unit: 'DATE' },
        Type: DATE_DATA_TYPE,
        Format: 'MMM d, yyyy',
      },
    },
    links: [{ pageName: linkedPageName }],
  };
}
