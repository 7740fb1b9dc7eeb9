import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useServices } from '@/hooks/useServices';

/**
 * A react-hook-form form validated by a zod `schema`. `submit` calls `onSubmit` with the parsed
 * values, or focuses the first invalid field. When `onSubmit` rejects, the values stay in the form.
 */
export function useSchemaForm({ schema, defaultValues, onSubmit }) {
	const { haptics } = useServices();
	const form = useForm({ resolver: zodResolver(schema), defaultValues });
	const notifyError = () => haptics.notifyError();
	const submission = useAsyncAction(() => form.handleSubmit(onSubmit, notifyError)(), {
		onError: notifyError,
	});

	return {
		form,
		control: form.control,
		isDirty: form.formState.isDirty,
		submit: submission.run,
		isSubmitting: submission.isRunning,
		submitError: submission.error,
	};
}
