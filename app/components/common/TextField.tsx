import {type ReactNode, type Ref, useState} from 'react';
import {StyleSheet, TextInput, type TextInputProps, View} from 'react-native';
import type {TextDirection} from '../../../contract/languages';
import {useInterfaceLanguage} from '../../context/LanguageContext';
import {useTheme} from '../../context/ThemeContext';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {RADII} from '../../theme/metrics';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

/** Unlike Text, TextInput does not mirror its alignment with the layout direction. */
const TEXT_ALIGNMENTS = {ltr: 'left', rtl: 'right'} as const;

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Leaves `label` to the screen reader, for a field that its placeholder explains. */
  isLabelHidden?: boolean;
  /** The direction of the typed text, when it is not that of the interface language. */
  textDirection?: TextDirection;
  icon?: IconName;
  errorMessage?: string;
  /** A control at the end of the field. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  textDirection,
  icon,
  errorMessage,
  accessory,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const theme = useTheme();
  const interfaceLanguage = useInterfaceLanguage();
  const direction = textDirection ?? interfaceLanguage.direction;
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(errorMessage);

  const idleBorderColor = isFocused ? theme.tones.staff.accent : theme.border;
  const borderColor = errorMessage
    ? theme.tones.danger.accent
    : idleBorderColor;
  return (
    <View style={styles.field}>
      {!isLabelHidden && <AppText variant="captionMedium">{label}</AppText>}
      <View style={[styles.box, {backgroundColor: theme.card, borderColor}]}>
        {icon && <Icon name={icon} color="textMuted" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={theme.textMuted}
          keyboardAppearance={theme.isDark ? 'dark' : 'light'}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            {
              textAlign: TEXT_ALIGNMENTS[direction],
              writingDirection: direction,
              color: theme.text,
            },
            style,
          ]}
        />
        {accessory}
      </View>
      {errorMessage ? (
        <AppText role="alert" variant="captionMedium" color="danger">
          {errorMessage}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    borderWidth: 1,
    borderRadius: RADII.input,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 0,
    paddingVertical: 8,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
