import { Children } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { NotesEditor } from './NotesEditor';
import { NotesProblem } from './NotesProblem';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { useIsKeyboardOpen } from '@/components/useIsKeyboardOpen';

/**
 * A Screen with a NotesEditor among its direct children. While the user types, only the editor
 * remains, so that it fits above the keyboard, and Done replaces the irreversible `footer` action.
 */
export function NotesScreen({ notes, title, hero, footer, children }) {
  const { t } = useTranslation();
  const isTyping = useIsKeyboardOpen() && notes.isFocused;
  const doneButton = (
    <Button label={t('common.done')} variant="secondary" onPress={Keyboard.dismiss} />
  );

  return (
    <Screen
      title={title}
      hero={!isTyping && hero}
      footer={
        <>
          <NotesProblem notes={notes} />
          {isTyping ? doneButton : footer}
        </>
      }
    >
      {Children.toArray(children).filter((child) => !isTyping || child.type === NotesEditor)}
    </Screen>
  );
}
