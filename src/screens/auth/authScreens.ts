import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { CommunityRulesScreen } from './CommunityRulesScreen';
import { SignInScreen } from './SignInScreen';
import { VerifyCodeScreen } from './VerifyCodeScreen';

export const authScreens: ScreenDefinitions = {
  SignIn: { component: SignInScreen },
  VerifyCode: { component: VerifyCodeScreen },
  CommunityRules: { component: CommunityRulesScreen },
};
