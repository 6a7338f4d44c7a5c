import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/spacing';
import { useFormatter } from '../hooks/useFormatter';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  query: string;
  onChangeQuery: (query: string) => void;
  placeholder: string;
  autoFocus?: boolean;
}

export function SearchField({
  query,
  onChangeQuery,
  placeholder,
  autoFocus,
}: SearchFieldProps): ReactElement {
  const { t } = useFormatter();
  return (
    <View style={styles.container}>
      <TextField
        label={t('explore.search')}
        isLabelHidden
        placeholder={placeholder}
        value={query}
        onChangeText={onChangeQuery}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        prefix={<Icon name="search-outline" size={18} color="textMuted" />}
        suffix={
          query !== '' && (
            <View style={styles.clearButton}>
              <IconButton
                icon="close-circle"
                variant="plain"
                label={t('explore.clearSearch')}
                onPress={() => onChangeQuery('')}
              />
            </View>
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  clearButton: { marginRight: -12 },
});
