import { createNativeStackNavigator } from "@react-navigation/native-stack";
import ResetPasswordScreen from "../screens/signIn/ResetPasswordScreen";
import SignInScreen from "../screens/signIn/SignInScreen";
import SignUpScreen from "../screens/signIn/SignUpScreen";

const Stack = createNativeStackNavigator();

export default function SignedOutNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </Stack.Navigator>
  );
}
