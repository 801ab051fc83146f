import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { CreateBusinessScreen } from '@/screens/signed-out/create-business-screen';
import { JoinScreen } from '@/screens/signed-out/join-screen';
import { RecoverScreen } from '@/screens/signed-out/recover-screen';
import { SignInScreen } from '@/screens/signed-out/sign-in-screen';
import { SignUpScreen } from '@/screens/signed-out/sign-up-screen';
import type { NoBusinessParams, SignedOutParams } from './types';

const Account = createNativeStackNavigator<SignedOutParams>();
const Business = createNativeStackNavigator<NoBusinessParams>();

export function SignedOut(): ReactElement {
  return (
    <Account.Navigator screenOptions={{ headerShown: false }}>
      <Account.Screen name="SignIn" component={SignInScreen} />
      <Account.Screen name="SignUp" component={SignUpScreen} />
      <Account.Screen name="Recover" component={RecoverScreen} />
    </Account.Navigator>
  );
}

export function NoBusiness(): ReactElement {
  return (
    <Business.Navigator screenOptions={{ headerShown: false }}>
      <Business.Screen name="CreateBusiness" component={CreateBusinessScreen} />
      <Business.Screen name="Join" component={JoinScreen} />
    </Business.Navigator>
  );
}
