import { Text } from './Text';
import { useIsNarrowWindow } from './useIsNarrowWindow';

const MAX_TITLE_LENGTH = 24;

/** A person's name as a page's heading. It is set smaller where it would take several lines. */
export function NameHeading({ name }) {
  const isCompact = useIsNarrowWindow() || name.length > MAX_TITLE_LENGTH;

  return (
    <Text variant={isCompact ? 'heading' : 'title'} role="heading" maxFontSizeMultiplier={1.5}>
      {name}
    </Text>
  );
}
