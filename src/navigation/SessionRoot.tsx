import type { ReactElement } from 'react';

import { useSession } from '@/auth/hooks/useSession';

import { COMPANY_CHOICE_SCREENS, SIGNED_OUT_SCREENS } from './entryScreens';
import { Navigator } from './Navigator';
import { WorkspaceRoot } from './WorkspaceRoot';

/** Chooses the screens that fit the session: signed out, without a company, or at work. */
export function SessionRoot(): ReactElement {
  const { account, companyId } = useSession();
  if (account === null) {
    return <Navigator key="signedOut" screens={SIGNED_OUT_SCREENS} initialRouteName="SignIn" />;
  }
  const company = account.companies.find(({ id }) => id === companyId);
  if (company === undefined) {
    return (
      <Navigator
        key="companyChoice"
        screens={COMPANY_CHOICE_SCREENS}
        initialRouteName="CompanyPicker"
      />
    );
  }
  return (
    <WorkspaceRoot key={`${account.user.id}:${company.id}`} account={account} company={company} />
  );
}
