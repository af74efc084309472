import FileArchive from 'lucide-react-native/icons/file-archive';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/ChoiceField';

export const FORMAT_ICONS = { pdf: FileText, archive: FileArchive };

export function FormatField(fieldProps) {
  const { t } = useTranslation();
  const options = Object.entries(FORMAT_ICONS).map(([format, icon]) => ({
    value: format,
    label: t(`export.formats.${format}.label`),
    description: t(`export.formats.${format}.description`),
    icon,
  }));

  return <ChoiceField {...fieldProps} label={t('export.formats.title')} options={options} />;
}
