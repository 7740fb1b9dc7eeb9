import { emailSchema } from '@curvalis/domain/schemas/user';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { SignInCodeScreen } from '@/components/auth/SignInCodeScreen';

export default function SignInCodeRoute() {
	const { data: email } = emailSchema.safeParse(useLocalSearchParams().email);
	return email ? <SignInCodeScreen email={email} /> : <Redirect href="/sign-in" />;
}
