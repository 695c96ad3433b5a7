import type { Point, Rect } from '../../graphics/geometry';
import { POINTS_PER_MILLIMETER } from '../../graphics/units';
import { ImageFormatError } from '../../images/ImageFormatError';
import { mapRect } from '../coordinates';
import { DeviceContext } from '../gdi/DeviceContext';
import { MAP_MODES } from '../gdi/Mapping';
import {
  containDamage,
  createRecordReader,
  playRecords,
  type MetafileRecord,
  type Playback,
  type RecordHandlers,
} from '../Playback';
import { BITMAP_RECORD_HANDLERS } from './bitmapRecords';
import { DRAWING_RECORD_HANDLERS } from './drawingRecords';
import { OBJECT_RECORD_HANDLERS } from './objectRecords';
import { readReversedPoint, RECORD_HEADER_BYTES, type WmfFile } from './readWmf';
import { STATE_RECORD_HANDLERS } from './stateRecords';
import { WMF_RECORDS } from './wmfRecordTypes';

const RECORD_HANDLERS: Partial<RecordHandlers<DeviceContext>> = {
  ...STATE_RECORD_HANDLERS,
  ...OBJECT_RECORD_HANDLERS,
  ...DRAWING_RECORD_HANDLERS,
  ...BITMAP_RECORD_HANDLERS,
};
for (const name of ['floodFill', 'extFloodFill', 'frameRegion', 'invertRegion'] as const) {
  RECORD_HANDLERS[WMF_RECORDS[name]] = (_reader, device) => device.warnOfOmission(`WMF record ${name}`);
}

function findPoint(records: MetafileRecord[], type: number): Point | undefined {
  const record = records.find(candidate => candidate.type === type);
  return record && readReversedPoint(createRecordReader(record, RECORD_HEADER_BYTES));
}

/** Returns the viewport that the file sets before it saves a state or draws. Most files leave it to the player. */
function getViewport(records: MetafileRecord[], windowExtent: Point): Rect {
  const setupEndIndex = records.findIndex(({ type }) => type === WMF_RECORDS.saveDc || type in DRAWING_RECORD_HANDLERS);
  const setupRecords = records.slice(0, setupEndIndex);
  const { x, y } = findPoint(setupRecords, WMF_RECORDS.setViewportOrg) ?? { x: 0, y: 0 };
  const extent = findPoint(setupRecords, WMF_RECORDS.setViewportExt);
  return { x, y, width: extent?.x || Math.abs(windowExtent.x), height: extent?.y || Math.abs(windowExtent.y) };
}

/** A WMF file has no size of its own: the window that it sets is stretched over the output. */
export async function playWmf({ bounds, records, isTruncated }: WmfFile, playback: Playback): Promise<void> {
  const windowExtent =
    findPoint(records, WMF_RECORDS.setWindowExt) ?? (bounds && { x: bounds.width, y: bounds.height });
  if (!windowExtent) throw new ImageFormatError('WMF has neither a placeable header nor a window extent');
  const viewport = getViewport(records, windowExtent);
  const deviceToOutput = mapRect(viewport, { x: 0, y: 0, ...playback.outputSize });
  const pixelsPerMillimeter = {
    x: POINTS_PER_MILLIMETER / deviceToOutput.a,
    y: POINTS_PER_MILLIMETER / deviceToOutput.d,
  };
  const device = new DeviceContext(playback, deviceToOutput, pixelsPerMillimeter);
  device.setMapping({
    mapMode: MAP_MODES.anisotropic,
    windowOrigin: bounds ?? { x: 0, y: 0 },
    windowExtent,
    viewportExtent: { x: viewport.width, y: viewport.height },
  });

  let index = 0;
  await playRecords(
    playback,
    () => records[index++],
    record => RECORD_HANDLERS[record.type]?.(createRecordReader(record, RECORD_HEADER_BYTES), device),
  );
  if (isTruncated) containDamage(playback, new ImageFormatError(`record ${records.length} exceeds the file`));
}
