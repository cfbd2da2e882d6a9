import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '@/services/i18n/hooks';
import { controlMessages } from '@/services/i18n/messages/controls';

import { colors, space } from '../theme';
import { IconButton } from '../ui/IconButton';
import { TextField, type TextFieldProps } from './TextField';

type SearchFieldProps = Pick<TextFieldProps, 'label' | 'value' | 'onChange' | 'style' | 'testID'>;

export function SearchField(props: SearchFieldProps): ReactElement {
  const t = useTranslator(controlMessages);
  const { label, value, onChange } = props;
  return (
    <TextField
      {...props}
      variant="inline"
      role="searchbox"
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={
        <View style={styles.icon}>
          <Search size={18} color={colors.quietInk} />
        </View>
      }
      trailing={
        value !== '' && (
          <IconButton icon={X} label={t('clearSearch')} onPress={() => onChange('')} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  icon: { paddingLeft: space.md },
});
