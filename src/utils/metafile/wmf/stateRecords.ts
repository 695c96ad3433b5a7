import type { ByteReader } from '../../binary/ByteReader';
import type { Point } from '../../graphics/geometry';
import { NO_CLIP, offsetClip } from '../clip';
import type { DeviceContext } from '../gdi/DeviceContext';
import type { RecordHandlers } from '../Playback';
import { readArray, readColorRef } from '../readValues';
import { readReversedCornerRect, readReversedPoint } from './readWmf';
import { WMF_RECORDS } from './wmfRecordTypes';

function readScale(reader: ByteReader): Point {
  const [yDenominator, yNumerator, xDenominator, xNumerator] = readArray(reader, 4, () => reader.readInt16());
  return { x: xNumerator / xDenominator, y: yNumerator / yDenominator };
}

function offsetOrigin(device: DeviceContext, originName: 'windowOrigin' | 'viewportOrigin', offset: Point): void {
  const { x, y } = device.state.mapping[originName];
  device.setMapping({ [originName]: { x: x + offset.x, y: y + offset.y } });
}

export const STATE_RECORD_HANDLERS: RecordHandlers<DeviceContext> = {
  [WMF_RECORDS.saveDc]: (_reader, device) => device.saveState(),
  [WMF_RECORDS.restoreDc]: (reader, device) => device.restoreState(reader.readInt16()),
  [WMF_RECORDS.setBkMode]: (reader, device) => device.setState('backgroundMode', reader.readUint16()),
  [WMF_RECORDS.setBkColor]: (reader, device) => device.setState('backgroundColor', readColorRef(reader)),
  [WMF_RECORDS.setTextColor]: (reader, device) => device.setState('textColor', readColorRef(reader)),
  [WMF_RECORDS.setTextAlign]: (reader, device) => device.setState('textAlignment', reader.readUint16()),
  [WMF_RECORDS.setPolyFillMode]: (reader, device) => device.setState('fillMode', reader.readUint16()),
  [WMF_RECORDS.setRop2]: (reader, device) => device.setState('penOperation', reader.readUint16()),

  [WMF_RECORDS.setWindowOrg]: (reader, device) => device.setMapping({ windowOrigin: readReversedPoint(reader) }),
  [WMF_RECORDS.setViewportOrg]: (reader, device) => device.setMapping({ viewportOrigin: readReversedPoint(reader) }),
  [WMF_RECORDS.offsetWindowOrg]: (reader, device) => offsetOrigin(device, 'windowOrigin', readReversedPoint(reader)),
  [WMF_RECORDS.offsetViewportOrg]: (reader, device) =>
    offsetOrigin(device, 'viewportOrigin', readReversedPoint(reader)),
  [WMF_RECORDS.setWindowExt]: (reader, device) => device.setExtent('windowExtent', readReversedPoint(reader)),
  [WMF_RECORDS.setViewportExt]: (reader, device) => device.setExtent('viewportExtent', readReversedPoint(reader)),
  [WMF_RECORDS.scaleWindowExt]: (reader, device) => device.scaleExtent('windowExtent', readScale(reader)),
  [WMF_RECORDS.scaleViewportExt]: (reader, device) => device.scaleExtent('viewportExtent', readScale(reader)),

  [WMF_RECORDS.intersectClipRect]: (reader, device) =>
    device.combineClip(device.createRectClip(readReversedCornerRect(reader)), 'intersect'),
  [WMF_RECORDS.excludeClipRect]: (reader, device) =>
    device.combineClip(device.createRectClip(readReversedCornerRect(reader)), 'exclude'),
  [WMF_RECORDS.offsetClipRgn]: (reader, { state }) => {
    state.clip = offsetClip(state.clip, readReversedPoint(reader), state.transform);
  },
  [WMF_RECORDS.selectClipRegion]: (reader, device) => {
    const object = device.objectsByIndex.get(reader.readUint16());
    if (object?.type === 'region') device.selectObject(object);
    else device.setState('clip', NO_CLIP);
  },
};
