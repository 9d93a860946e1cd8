// The fields that Register, Login and Profile share. Each finds its form through react-hook-form's context.
import type { RegisterInput } from '@faodoi/core/contract/accountInputs';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { useState, type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useWords } from '../../state/hooks';
import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from '../TextField';

type TextName = Exclude<keyof RegisterInput, 'locationConsent'>;

interface FieldProps extends Omit<TextFieldProps, 'label'> {
  name: TextName;
  /** Where the keyboard's Enter key leads: to another field, or to an action. */
  next?: TextName | (() => void);
}

function Field({ name, next, ...input }: FieldProps): ReactNode {
  const { t } = useWords();
  const { setFocus } = useFormContext<RegisterInput>();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<RegisterInput, TextName>({ name });
  const movesOn = typeof next === 'string';
  return (
    <TextField
      ref={ref}
      label={t(`account.${name}`)}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      autoCorrect={false}
      enterKeyHint={movesOn ? 'next' : 'done'}
      submitBehavior={movesOn ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={() => (movesOn ? setFocus(next) : next?.())}
      {...input}
    />
  );
}

export function DetailFields({ next, readOnly }: Pick<FieldProps, 'next' | 'readOnly'>): ReactNode {
  return (
    <>
      <Field name="fullName" next="unit" autoComplete="name" autoCapitalize="words" readOnly={readOnly} />
      <Field name="unit" next="phone" textContentType="organizationName" readOnly={readOnly} />
      <Field name="phone" next={next} autoComplete="tel" inputMode="tel" readOnly={readOnly} />
    </>
  );
}

interface CredentialFieldsProps extends Pick<FieldProps, 'next'> {
  /** Shows the rules, and lets a password manager offer a new password. */
  choosing?: boolean;
}

export function CredentialFields({ choosing, next }: CredentialFieldsProps): ReactNode {
  const { t } = useWords();
  const [shown, setShown] = useState(false);
  return (
    <>
      <Field
        name="username"
        next="password"
        autoComplete="username"
        autoCapitalize="none"
        hint={choosing ? t('account.usernameHint') : undefined}
      />
      <Field
        name="password"
        next={next}
        autoComplete={choosing ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        secureTextEntry={!shown}
        hint={choosing ? t('account.passwordHint') : undefined}
        trailing={
          <IconButton
            glyph={shown ? EyeSlashIcon : EyeIcon}
            label={t(shown ? 'account.hidePassword' : 'account.showPassword')}
            onPress={() => setShown(!shown)}
          />
        }
      />
    </>
  );
}
