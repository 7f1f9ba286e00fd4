import { AcceptInvitePage } from '@/auth/pages/AcceptInvitePage';
import { CompanyPickerPage } from '@/auth/pages/CompanyPickerPage';
import { CreateCompanyPage } from '@/auth/pages/CreateCompanyPage';
import { ForgotPasswordPage } from '@/auth/pages/ForgotPasswordPage';
import { ResetPasswordPage } from '@/auth/pages/ResetPasswordPage';
import { SignInPage } from '@/auth/pages/SignInPage';
import { SignOutToResetPage } from '@/auth/pages/SignOutToResetPage';
import { SignUpPage } from '@/auth/pages/SignUpPage';

import type { Screens } from './Navigator';

export const SIGNED_OUT_SCREENS: Screens = {
  SignIn: SignInPage,
  SignUp: SignUpPage,
  AcceptInvite: AcceptInvitePage,
  ForgotPassword: ForgotPasswordPage,
  ResetPassword: ResetPasswordPage,
};

export const COMPANY_CHOICE_SCREENS: Screens = {
  CompanyPicker: CompanyPickerPage,
  CreateCompany: CreateCompanyPage,
  AcceptInvite: AcceptInvitePage,
  ResetPassword: SignOutToResetPage,
};
