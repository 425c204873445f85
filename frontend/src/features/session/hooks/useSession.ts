import { unlessRefusedAs, type CompanyInput, type Identity, type Language, type Member } from '@graat/domain';
import { createContext, useContext } from 'react';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime.ts';
import { remember } from '../store/remember.ts';
import { sessionChanged } from '../store/session-slice.ts';

export const MeContext = createContext<Member | null>(null);

export function useMe(): Member {
  const me = useContext(MeContext);
  if (!me) throw new Error('No member is signed in.');
  return me;
}

export function useIdentity(): Identity | null {
  return useAppSelector(({ session }) => session.identity);
}

interface Credentials {
  email: string;
  password: string;
}

interface SessionControls {
  expiredEmail: string | null;
  signIn(body: Credentials): Promise<void>;
  /** With a name it signs up; without, it resets the password. */
  requestCode(body: { email: string; name?: string }): Promise<void>;
  redeem(body: Credentials & { code: string }): Promise<void>;
  createCompany(body: CompanyInput): Promise<void>;
  setLanguage(language: Language): void;
}

export function useSession(): SessionControls {
  const runtime = useRuntime();
  const { session, store } = runtime;
  return {
    expiredEmail: useAppSelector((state) => state.session.expiredEmail),
    signIn: (body) => session.api().login({ body }).then(session.begin),
    requestCode: ({ email, name }) =>
      name
        ? session.api().register({ body: { email, name } })
        : session.api().resetPassword({ body: { email } }),
    redeem: (body) => session.api().confirmCode({ body }).then(session.begin),
    async createCompany(body) {
      // The company is there already when the reply to an earlier try was lost.
      await session.api().createCompany({ body }).catch(unlessRefusedAs('has_company'));
      store.dispatch(sessionChanged({ founded: true }));
      await session.reidentify();
    },
    setLanguage: (language) => remember(runtime, 'language', language),
  };
}
