import { useTranslation } from 'react-i18next';

import { DateTimeRow } from '@/components/DateTimeRow';

/** The date and time fields of `toTimeValues` for `edge`, validated on each change. */
export function TimeFields({ form, edge }) {
  const { t } = useTranslation();

  return (
    <DateTimeRow
      control={form.control}
      fields={[
        { name: `${edge}Date`, mode: 'date', label: t(`amendments.form.${edge}Date`) },
        { name: `${edge}Time`, mode: 'time', label: t(`amendments.form.${edge}Time`) },
      ]}
      onChanged={() => form.trigger(['startTime', 'endTime'])}
    />
  );
}
