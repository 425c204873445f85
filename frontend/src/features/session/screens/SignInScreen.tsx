import { loginInput } from '@graat/domain';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { Image, KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import mark from '../../../../assets/mark.png';
import {
  Button,
  Card,
  FailureNotice,
  FormText,
  LinkButton,
  Notice,
  Page,
  Text,
} from '../../../components/index.ts';
import { useSchemaForm } from '../../../hooks/useSchemaForm.ts';
import { useWords } from '../../../i18n/useWords.ts';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { useSession } from '../hooks/useSession.ts';

export function SignInScreen({ navigation: { navigate } }: ScreenProps<'SignIn'>): ReactElement {
  const { t, language } = useWords();
  const { top, bottom } = useSafeAreaInsets();
  const { signIn, expiredEmail, setLanguage } = useSession();
  const form = useSchemaForm({
    schema: loginInput,
    defaults: { email: expiredEmail ?? '', password: '' },
    guarded: false,
    save: signIn,
  });
  const { email } = form.values;
  const otherLanguage = language === 'nl' ? 'en' : 'nl';
  return (
    <View className="flex-1 bg-primary" style={{ paddingTop: top, paddingBottom: bottom }}>
      <KeyboardAvoidingView behavior="padding" className="w-full max-w-md flex-1 self-center">
        <Page>
          <View className="grow items-center justify-center">
            <Image aria-hidden alt="" source={mark} style={{ width: 128, height: 64 }} />
            <Text role="heading" variant="display" tone="card">
              Graat
            </Text>
            <Text variant="label" tone="tint" className="text-center">
              {t('session.tagline')}
            </Text>
          </View>
          <Card>
            {!!expiredEmail && (
              <Notice tone="info" title={t('session.expired')} detail={t('session.expiredDetail')} />
            )}
            <FormProvider {...form.methods}>
              <FormText
                name="email"
                kind="email"
                label={t('common.email')}
                enterKeyHint="next"
                onSubmitEditing={() => form.methods.setFocus('password')}
              />
              <FormText
                name="password"
                kind="password"
                label={t('session.password')}
                enterKeyHint="go"
                onSubmitEditing={form.submit}
              />
            </FormProvider>
            <FailureNotice failure={form.action.failure} />
            <View className="-mb-2 gap-1">
              <Button label={t('session.signIn')} busy={!!form.action.running} onPress={form.submit} />
              <LinkButton
                label={t('session.forgot')}
                onPress={() => navigate('RequestCode', { purpose: 'reset', email })}
              />
            </View>
          </Card>
          <View>
            <LinkButton
              tone="card"
              icon="mail-open-outline"
              label={t('session.invited')}
              onPress={() => navigate('RedeemCode', { purpose: 'invitation', email })}
            />
            <LinkButton
              tone="card"
              icon="business-outline"
              label={t('session.newCompany')}
              onPress={() => navigate('RequestCode', { purpose: 'signUp', email })}
            />
            <LinkButton
              tone="card"
              icon="globe-outline"
              label={t(`common.languages.${otherLanguage}`)}
              onPress={() => setLanguage(otherLanguage)}
            />
          </View>
        </Page>
      </KeyboardAvoidingView>
    </View>
  );
}
