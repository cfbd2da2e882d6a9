import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale, useTranslator } from '@/services/i18n/hooks';
import { controlMessages } from '@/services/i18n/messages/controls';
import type { Bilingual, Language } from '@/utils/bilingual';

import { space } from '../theme';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { TextField, type TextFieldProps } from './TextField';

interface BilingualFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  value: Bilingual;
  onChange: (text: Bilingual) => void;
}

function LanguageTag({ language }: { language: Language }): ReactElement {
  return (
    <View style={styles.tag} aria-hidden>
      <Badge label={language.toUpperCase()} />
    </View>
  );
}

/**
 * Text in the current language, with the other one on request. A translation that exists is always
 * shown, so that it does not go stale unseen.
 */
export function BilingualField({ value, onChange, ...field }: BilingualFieldProps): ReactElement {
  const t = useTranslator(controlMessages);
  const { language } = useLocale();
  const other = language === 'en' ? 'es' : 'en';
  const [requested, setRequested] = useState(false);
  const showsBoth = requested || value[other] !== '';

  return (
    <TextField
      {...field}
      value={value[language]}
      onChange={(text) => onChange({ ...value, [language]: text })}
      trailing={
        showsBoth ? (
          <LanguageTag language={language} />
        ) : (
          <Button
            variant="quiet"
            label={`+ ${other.toUpperCase()}`}
            accessibilityLabel={t(`addLanguage.${other}`)}
            disabled={field.disabled}
            onPress={() => setRequested(true)}
            style={styles.tag}
          />
        )
      }
      footer={
        showsBoth && (
          <TextField
            label={t(`inLanguage.${other}`, { label: field.label })}
            variant={field.variant === 'cell' ? 'cell' : 'inline'}
            placeholder={t('optional')}
            multiline={field.multiline}
            disabled={field.disabled}
            autoCapitalize={field.autoCapitalize}
            autoCorrect={field.autoCorrect}
            autoFocus={requested}
            value={value[other]}
            onFocus={() => setRequested(true)}
            onChange={(text) => onChange({ ...value, [other]: text })}
            trailing={<LanguageTag language={other} />}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: space.sm },
});
