import {useRef, useState} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {StyleSheet, type TextInput, View} from 'react-native';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {useAppDispatch} from '../../redux/hooks';
import {signIn} from '../../redux/thunks/accountThunks';
import {isEmail, normalizeEmail} from '../../utils/email';
import {Button} from '../common/Button';
import {IconButton} from '../common/IconButton';
import {TextField} from '../common/TextField';
import {AccountProblemBanner} from './AccountProblemBanner';

export function SignInForm() {
  const t = useAppTranslation('account');
  const dispatch = useAppDispatch();
  const passwordInput = useRef<TextInput>(null);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const {control, handleSubmit, formState} = useForm({
    defaultValues: {email: '', password: ''},
  });

  const submitForm = handleSubmit(({email, password}) =>
    dispatch(signIn(normalizeEmail(email), password)),
  );

  return (
    <View style={styles.form}>
      <Controller
        control={control}
        name="email"
        rules={{
          required: t('signIn.emailRequired'),
          validate: email =>
            isEmail(normalizeEmail(email)) || t('signIn.emailInvalid'),
        }}
        render={({field, fieldState}) => (
          <TextField
            label={t('signIn.email')}
            icon="mail-outline"
            value={field.value}
            errorMessage={fieldState.error?.message}
            inputMode="email"
            autoComplete="username"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            onChangeText={field.onChange}
            onSubmitEditing={() => passwordInput.current?.focus()}
          />
        )}
      />
      <Controller
        control={control}
        name="password"
        rules={{required: t('signIn.passwordRequired')}}
        render={({field, fieldState}) => (
          <TextField
            ref={passwordInput}
            label={t('signIn.password')}
            icon="lock-closed-outline"
            value={field.value}
            errorMessage={fieldState.error?.message}
            secureTextEntry={!isPasswordVisible}
            autoComplete="current-password"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="go"
            onChangeText={field.onChange}
            onSubmitEditing={() => !formState.isSubmitting && submitForm()}
            accessory={
              <IconButton
                variant="plain"
                tone="neutral"
                icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
                label={t(
                  isPasswordVisible
                    ? 'signIn.hidePassword'
                    : 'signIn.showPassword',
                )}
                onPress={() => setIsPasswordVisible(!isPasswordVisible)}
                style={styles.visibilityButton}
              />
            }
          />
        )}
      />
      <AccountProblemBanner />
      <Button
        label={t('signIn.submit')}
        isLoading={formState.isSubmitting}
        onPress={() => submitForm()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: {gap: 14},
  visibilityButton: {marginEnd: -12},
});
