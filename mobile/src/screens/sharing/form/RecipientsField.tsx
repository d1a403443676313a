import { parseRecipients } from '@glassine/core/sharing/recipients';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Field } from '../../../components/form/Field';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { makeStyles, radius, size, space, typography, useTheme, wash } from '../../../theme';
import type { LinkFormControl } from './useLinkForm';

/** More characters than this, arriving at once, were pasted. */
const LONGEST_KEYSTROKE = 5;

function Recipient({ address, onRemove }: { address: string; onRemove(): void }): ReactNode {
  const { t } = useTranslation('sharing');
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('recipients.remove', { address })}
      onPress={onRemove}
      style={styles.target}
    >
      <View style={styles.chip}>
        <Text variant="control" color="accent" style={styles.address}>
          {address}
        </Text>
        <Icon name="close" size={space.lg} color="accent" />
      </View>
    </Touchable>
  );
}

export function RecipientsField({
  control,
  hint,
}: {
  control: LinkFormControl;
  hint?: string;
}): ReactNode {
  const { t } = useTranslation('sharing', { keyPrefix: 'recipients' });
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const chips = useController({ control, name: 'recipients' });
  const typed = useController({ control, name: 'typed' });
  const recipients = chips.field.value;
  const error = (typed.fieldState.error ?? chips.fieldState.error)?.message;

  /** What is no address stays in the box, to be mended. */
  function takeAddresses(text: string): void {
    const { addresses, rejected } = parseRecipients(text);
    typed.field.onChange(addresses.length > 0 ? rejected.join(', ') : text);
    chips.field.onChange([...new Set([...recipients, ...addresses])]);
  }

  function type(text: string): void {
    const wasPasted = text.length - typed.field.value.length > LONGEST_KEYSTROKE;
    if (wasPasted || /[\s,;>]$/.test(text)) takeAddresses(text);
    else typed.field.onChange(text);
  }

  return (
    <Field
      label={t('label')}
      error={error}
      hint={hint ?? t(recipients.length > 0 || typed.field.value ? 'hint' : 'anyoneHint')}
    >
      <View style={[styles.box, focused && styles.focused, Boolean(error) && styles.invalid]}>
        {recipients.map((address) => (
          <Recipient
            key={address}
            address={address}
            onRemove={() => chips.field.onChange(recipients.filter((other) => other !== address))}
          />
        ))}
        <TextInput
          ref={typed.field.ref}
          aria-label={t('label')}
          aria-invalid={Boolean(error)}
          value={typed.field.value}
          placeholder={t(recipients.length > 0 ? 'add' : 'anyone')}
          placeholderTextColor={colors.faint}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          submitBehavior="submit"
          blurOnSubmit={false}
          onChangeText={type}
          onSubmitEditing={() => takeAddresses(typed.field.value)}
          onKeyPress={({ nativeEvent: { key } }) => {
            if (key === 'Backspace' && !typed.field.value)
              chips.field.onChange(recipients.slice(0, -1));
          }}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={styles.input}
        />
      </View>
    </Field>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent, boxShadow: `inset 0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `inset 0 0 0 1px ${colors.danger}` },
  target: {
    minHeight: size.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.md,
    paddingRight: space.sm,
    paddingVertical: space.xs + space.xxs,
    borderRadius: radius.round,
    backgroundColor: wash(colors.accent),
  },
  address: { flexShrink: 1 },
  input: {
    ...typography.body,
    flexGrow: 1,
    width: 3 * size.tile,
    minHeight: size.touch,
    paddingHorizontal: space.xs,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
