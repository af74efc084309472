import { Column } from './Stack';
import { Text } from './Text';

/** A read-only value below its label. Screen readers announce the two together. */
export function LabelledValue({ label, value, variant }) {
  return (
    <Column accessible>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <Text variant={variant} selectable>
        {value}
      </Text>
    </Column>
  );
}
