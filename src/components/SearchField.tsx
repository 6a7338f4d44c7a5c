import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/spacing';
import { useFormatter } from '../hooks/useFormatter';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  query: string;
  onChangeQuery: (query: string) => void;
  placeholder: string;
  /** Makes the field the screen's header: it takes the focus, after a button that calls this. */
  onClose?: () => void;
}

export function SearchField({
  query,
  onChangeQuery,
  placeholder,
  onClose,
}: SearchFieldProps): ReactElement {
  const { t } = useFormatter();
  return (
    <Row style={[styles.container, onClose && styles.header]}>
      {onClose && (
        <IconButton icon="chevron-back" label={t('explore.closeSearch')} onPress={onClose} />
      )}
      <Column fill>
        <TextField
          label={t('explore.search')}
          isLabelHidden
          placeholder={placeholder}
          value={query}
          onChangeText={onChangeQuery}
          maxLength={MAX_QUERY_LENGTH}
          autoFocus={onClose !== undefined}
          maxFontSizeMultiplier={1.2}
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
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  header: { paddingTop: spacing.sm },
  clearButton: { marginRight: -12 },
});
