import Accessibility from 'lucide-react-native/icons/accessibility';
import HouseHeart from 'lucide-react-native/icons/house-heart';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from './ChoiceField';

import { SECTORS } from '@/domain/fundingTypes';

const SECTOR_ICONS = { aged_care: HouseHeart, ndis: Accessibility };

export function SectorField(fieldProps) {
  const { t } = useTranslation();
  const options = SECTORS.map((sector) => ({
    value: sector,
    label: t(`common.sector.${sector}`),
    description: t(`common.sectorDescription.${sector}`),
    icon: SECTOR_ICONS[sector],
  }));

  return <ChoiceField {...fieldProps} options={options} />;
}
