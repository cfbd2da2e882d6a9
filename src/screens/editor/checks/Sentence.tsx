import { Fragment, type ReactElement, type ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import type { MessageKey } from '@/services/i18n/catalogue';
import { useLocale } from '@/services/i18n/hooks';
import { editorCheckMessages } from '@/services/i18n/messages/editorChecks';

interface SentenceProps {
  message: Extract<MessageKey<typeof editorCheckMessages>, `sentence.${string}`>;
  pickers?: Record<string, ReactNode>;
}

/** Words and pickers, in the order of each language's own sentence. It goes inside a `Row`. */
export function Sentence({ message, pickers = {} }: SentenceProps): ReactElement[] {
  const { language } = useLocale();
  // Splitting on a group leaves the placeholders' names at the odd places.
  const pieces = editorCheckMessages[language][message].split(/\s*%\{(\w+)\}\s*/);
  return pieces.map((piece, index) =>
    index % 2 === 1 ? (
      <Fragment key={piece}>{pickers[piece]}</Fragment>
    ) : (
      <Fragment key={index}>{piece !== '' && <Text>{piece}</Text>}</Fragment>
    ),
  );
}
