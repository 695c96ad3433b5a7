import type { DeviceInfo } from '../../api/device/systemServices';
import { createLocaleFormatter, type LocaleFormatter } from '../locales/LocaleFormatter';
import { useServices } from './useServices';

// Constructing an Intl formatter calls into the platform on Hermes, so all rows of a list share one.
const formattersByDevice = new WeakMap<DeviceInfo, LocaleFormatter>();

export function useLocaleFormatter(): LocaleFormatter {
  const { deviceInfo } = useServices();
  const formatter = formattersByDevice.get(deviceInfo) ?? createLocaleFormatter(deviceInfo);
  formattersByDevice.set(deviceInfo, formatter);
  return formatter;
}
