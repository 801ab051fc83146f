import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { CreateBusinessScreen } from '@/screens/signed-out/create-business-screen';
import { DeactivatedScreen } from '@/screens/signed-out/deactivated-screen';
import { JoinScreen } from '@/screens/signed-out/join-screen';
import { RecoverScreen } from '@/screens/signed-out/recover-screen';
import { SignInScreen } from '@/screens/signed-out/sign-in-screen';
import { SignUpScreen } from '@/screens/signed-out/sign-up-screen';
import { useSession } from '@/stores/session';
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
  const isDeactivated = useSession(({ phase }) => phase === 'deactivated');
  return (
    <Business.Navigator screenOptions={{ headerShown: false }}>
      {isDeactivated && <Business.Screen name="Deactivated" component={DeactivatedScreen} />}
      <Business.Screen name="CreateBusiness" component={CreateBusinessScreen} />
      <Business.Screen name="Join" component={JoinScreen} />
    </Business.Navigator>
  );
}
