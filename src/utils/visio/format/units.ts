import { MILLIMETERS_PER_INCH, POINTS_PER_INCH, RADIANS_PER_DEGREE } from '../../graphics/units';

/** A unit in which a value is displayed. */
export interface DisplayUnit {
  /** The size of the unit in Visio's internal units: inches, radians or days. */
  size: number;
  abbreviation: string;
  name: string;
  universalName: string;
  /** The smaller part of a compound unit, such as the inches of feet and inches. */
  subunit?: DisplayUnit;
}

function createUnit(size: number, abbreviation: string, name: string): DisplayUnit {
  return { size, abbreviation, name, universalName: abbreviation.replace('.', '') };
}

const INCHES = createUnit(1, 'in.', 'inches');
const FEET = createUnit(12, 'ft.', 'feet');
const MILES = createUnit(63_360, 'mi.', 'miles');
const POINTS = createUnit(1 / POINTS_PER_INCH, 'pt.', 'points');
const PICAS = createUnit(12 / POINTS_PER_INCH, 'p', 'picas');
const DIDOTS = createUnit(0.375 / MILLIMETERS_PER_INCH, 'd', 'didots');
const CICEROS = createUnit(12 * DIDOTS.size, 'c', 'ciceros');
const DEGREES = createUnit(RADIANS_PER_DEGREE, 'deg.', 'degrees');
const DAYS = createUnit(1, 'ed.', 'elapsed days');
const FEET_AND_INCHES = { ...FEET, subunit: INCHES };

/** By the `U` attribute of a cell, or the unit's name in a format picture. */
const UNITS_BY_CODE = new Map<string, DisplayUnit>(
  Object.entries({
    IN: INCHES,
    IN_F: INCHES,
    FT: FEET,
    F_I: FEET_AND_INCHES,
    'FEET/INCH': FEET_AND_INCHES,
    YD: createUnit(36, 'yd.', 'yards'),
    MI: MILES,
    MI_F: MILES,
    NM: createUnit(1_852_000 / MILLIMETERS_PER_INCH, 'nm.', 'nautical miles'),
    MM: createUnit(1 / MILLIMETERS_PER_INCH, 'mm.', 'millimeters'),
    CM: createUnit(10 / MILLIMETERS_PER_INCH, 'cm.', 'centimeters'),
    M: createUnit(1000 / MILLIMETERS_PER_INCH, 'm.', 'meters'),
    KM: createUnit(1_000_000 / MILLIMETERS_PER_INCH, 'km.', 'kilometers'),
    PT: POINTS,
    DT: POINTS,
    P: PICAS,
    P_PT: { ...PICAS, subunit: POINTS },
    D: DIDOTS,
    C: CICEROS,
    C_D: { ...CICEROS, subunit: DIDOTS },
    AC: createUnit(43_560 * FEET.size ** 2, 'acres', 'acres'),
    HA: createUnit((100_000 / MILLIMETERS_PER_INCH) ** 2, 'ha.', 'hectares'),
    DEG: DEGREES,
    DA: DEGREES,
    AD: DEGREES,
    AM: createUnit(DEGREES.size / 60, "'", 'minutes'),
    AS: createUnit(DEGREES.size / 3600, '"', 'seconds'),
    RAD: createUnit(1, 'rad.', 'radians'),
    EW: createUnit(7, 'ew.', 'elapsed weeks'),
    ED: DAYS,
    DE: DAYS,
    EH: createUnit(1 / 24, 'eh.', 'elapsed hours'),
    EM: createUnit(1 / 1440, 'em.', 'elapsed minutes'),
    ES: createUnit(1 / 86_400, 'es.', 'elapsed seconds'),
    PER: createUnit(0.01, '%', 'percent'),
    '%': createUnit(0.01, '%', 'percent'),
  }),
);

/** `DL` and `DP` stand for the page's own unit, which is `drawingUnit`. An area or a volume has a power: `FT^2`. */
export function findDisplayUnit(code: string = '', drawingUnit: string = 'IN'): DisplayUnit | undefined {
  const [baseCode, power] = code.toUpperCase().replace('.', '').split('^');
  const unit = UNITS_BY_CODE.get(baseCode === 'DL' || baseCode === 'DP' ? drawingUnit : baseCode);
  if (!unit || power === undefined) return unit;
  return createUnit(unit.size ** Number(power), `${unit.abbreviation}^${power}`, `${unit.name}^${power}`);
}
