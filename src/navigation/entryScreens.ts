import { CompanyPickerPage } from '@/auth/pages/CompanyPickerPage';
import { CreateCompanyPage } from '@/auth/pages/CreateCompanyPage';
import { SignInPage } from '@/auth/pages/SignInPage';
import { SignUpPage } from '@/auth/pages/SignUpPage';

import type { Screens } from './Navigator';

export const SIGNED_OUT_SCREENS: Screens = {
  SignIn: SignInPage,
  SignUp: SignUpPage,
};

export const COMPANY_CHOICE_SCREENS: Screens = {
  CompanyPicker: CompanyPickerPage,
  CreateCompany: CreateCompanyPage,
};
