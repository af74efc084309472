import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';

import { FieldMessage } from './FieldMessage';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';

import { useTheme } from '@/theme';

/** A card of radio rows. Each of `options` is `{value, label, description?, icon?, leading?}`. */
export function ChoiceField({ label, options, value, onChange, error, hint }) {
  const { colors } = useTheme();

  return (
    <FieldMessage error={error} hint={hint}>
      <View role="radiogroup" aria-label={label}>
        <RowGroup>
          {options.map((option) => (
            <ListRow
              key={option.value}
              role="radio"
              aria-checked={option.value === value}
              icon={option.icon}
              leading={option.leading}
              title={option.label}
              subtitle={option.description}
              trailing={
                option.value === value ? (
                  <CircleCheck size={24} color={colors.primary} />
                ) : (
                  <Circle size={24} color={colors.controlBorder} />
                )
              }
              onPress={() => onChange(option.value)}
            />
          ))}
        </RowGroup>
      </View>
    </FieldMessage>
  );
}
