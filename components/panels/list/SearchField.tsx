import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useRef } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { listStrings } from '../../../constants/strings';
import {
  colors,
  fontFamilies,
  MAX_FONT_SCALE,
  MIN_TARGET_SIZE,
  palettes,
  radii,
  textSizes,
} from '../../../constants/theme';
import { Icon } from '../../ui/Icon';
import { PressableSurface } from '../../ui/PressableSurface';

/** In UTF-16 code units. A pasted list with a word for each of the 191 kanji fits. */
const MAX_QUERY_LENGTH = 2000;

interface SearchFieldProps {
  /** Must be the unmodified text of `onChangeQuery`: any other value ends IME composition. */
  query: string;
  /** Whether the field has focus. A field that mounts with `true` takes it. */
  isEditing: boolean;
  onChangeQuery: (query: string) => void;
  onChangeEditing: (isEditing: boolean) => void;
}

export function SearchField({
  query,
  isEditing,
  onChangeQuery,
  onChangeEditing,
}: SearchFieldProps): ReactElement {
  const inputRef = useRef<TextInput>(null);

  // List stays mounted behind other screens, where its keyboard would stay open.
  useFocusEffect(useCallback(() => () => inputRef.current?.blur(), []));

  function closeSearch(): void {
    inputRef.current?.blur();
    onChangeQuery('');
    onChangeEditing(false);
  }

  return (
    <View style={styles.field}>
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={listStrings.search}
        placeholder={listStrings.searchPlaceholder}
        placeholderTextColor={colors.textMuted}
        value={query}
        onChangeText={onChangeQuery}
        onFocus={() => onChangeEditing(true)}
        onBlur={() => onChangeEditing(false)}
        autoFocus={isEditing}
        autoCapitalize="none"
        autoComplete="off"
        // On Android, `false` also asks the keyboard to hide its conversion candidates.
        autoCorrect={Platform.select({ ios: false })}
        enterKeyHint="search"
        disableFullscreenUI
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, isEditing && styles.focusedInput]}
      />
      <View style={[styles.accessory, styles.searchIcon]}>
        <Icon name="search" size={20} color={colors.textMuted} />
      </View>
      {(isEditing || query !== '') && (
        <PressableSurface
          accessibilityLabel={listStrings.closeSearch}
          onPress={closeSearch}
          style={[styles.accessory, styles.closeButton]}
        >
          <Icon name="close-circle" size={20} color={colors.textMuted} />
        </PressableSurface>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  input: {
    height: MIN_TARGET_SIZE,
    paddingVertical: 0,
    paddingHorizontal: MIN_TARGET_SIZE,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fontFamilies.medium,
    fontSize: textSizes.label.fontSize,
  },
  focusedInput: {
    borderColor: palettes.brand.accent,
    outlineColor: palettes.brand.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  accessory: {
    position: 'absolute',
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  searchIcon: { left: 2, pointerEvents: 'none' },
  closeButton: { right: 0 },
});
