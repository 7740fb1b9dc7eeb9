import { Avatar } from '@/components/ui/Avatar';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { useBackButton } from '@/hooks/ui/useBackButton';

/** A step without a question: the welcome, the thank-you, or why there is nothing to answer. */
export function CheckInMessage({ icon, tone, title, message, children }) {
	useBackButton();
	return (
		<ScrollBody className="w-full max-w-lg items-center justify-center gap-3 self-center px-5">
			<Avatar icon={icon} tone={tone} size="huge" />
			<Text variant="title" role="heading" className="mt-2 text-center">
				{title}
			</Text>
			<Text className="text-center text-xl text-muted-foreground">{message}</Text>
			{children}
		</ScrollBody>
	);
}
