import Locate from 'lucide-react-native/icons/locate';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';

import { HeaderPill } from '@/components/GradientHeader';
import { Row } from '@/components/Stack';
import { formatCount } from '@/locales/format';

const PILLS = {
  locating: { icon: Locate, key: 'locating' },
  accurate: { icon: MapPin, key: 'recorded' },
  inaccurate: { icon: MapPin, key: 'recorded' },
  approximate: { icon: MapPin, key: 'approximate' },
  unknown_accuracy: { icon: MapPin, key: 'recordedWithoutAccuracy' },
};
const MISSING_PILL = { icon: MapPinOff, key: 'missing' };

/** `location` is a result of `useLocationCapture`. */
export function LocationPill({ location: { status, accuracyM } }) {
  const { t } = useTranslation();
  const { icon, key } = PILLS[status] ?? MISSING_PILL;

  return (
    <Row aria-live="polite">
      <HeaderPill
        icon={icon}
        label={t(`sessions.location.pill.${key}`, { metres: formatCount(accuracyM ?? 0) })}
      />
    </Row>
  );
}
