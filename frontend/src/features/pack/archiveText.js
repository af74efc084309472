import { getDeviceLocalDate } from '@/domain/time';
import { formatDate } from '@/locales/format';

const SIZE_UNITS = [
  { key: 'gigabytes', byteCount: 1024 ** 3 },
  { key: 'megabytes', byteCount: 1024 ** 2 },
];

/** "3.2 MB" */
export function formatSize(t, sizeBytes) {
  const unit = SIZE_UNITS.find(({ byteCount }) => sizeBytes >= byteCount);
  if (!unit) return t('export.size.kilobytes', { size: Math.ceil(sizeBytes / 1024) });
  return t(`export.size.${unit.key}`, { size: (sizeBytes / unit.byteCount).toFixed(1) });
}

/** "18 Jan 2027", in the device's time zone. */
export function formatDeviceDate(instant) {
  return formatDate(getDeviceLocalDate(Date.parse(instant)));
}
