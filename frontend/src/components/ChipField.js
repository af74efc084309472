import { Chip, ChipGroup } from './Chip';
import { FieldMessage } from './FieldMessage';

/** Picks one of a few short `options` (`{value, label}`). */
export function ChipField({ label, options, value, onChange, error, hint }) {
  return (
    <FieldMessage error={error} hint={hint}>
      <ChipGroup role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipGroup>
    </FieldMessage>
  );
}
