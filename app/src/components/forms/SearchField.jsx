import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { LIMITS } from '#core/limits.js';
import { colors } from '../../theme';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import boxStyles from './boxStyles';

const SearchField = ({ value, onChange, label, ...props }) => {
  const { t } = useTranslation();
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={[boxStyles.box, styles.search, isFocused && boxStyles.active]}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.placeholder}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        maxLength={LIMITS.search.max}
        maxFontSizeMultiplier={1.3}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[boxStyles.input, styles.input]}
        {...props}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          color="muted"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  search: { minHeight: 48, paddingRight: 2, borderColor: colors.border },
  input: { fontSize: 15 },
});

export default SearchField;
