import { useTranslation } from 'react-i18next';

import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';

/** A row for each key of `icons`, worded by `TEXT_KEY.KEY.title` and `.message` with `values`. */
export function FactRows({ textKey, icons, tone, values }) {
  const { t } = useTranslation();

  return (
    <RowGroup>
      {Object.entries(icons).map(([fact, icon]) => (
        <ListRow
          key={fact}
          icon={icon}
          tone={tone}
          title={t(`${textKey}.${fact}.title`, values)}
          subtitle={t(`${textKey}.${fact}.message`, values)}
        />
      ))}
    </RowGroup>
  );
}
