import { QuestionStep } from '@/components/checkIn/QuestionStep';
import { WelcomeStep } from '@/components/checkIn/WelcomeStep';
import { useCheckInForm } from '@/hooks/checkIn/useCheckInForm';

export function Questionnaire({ target, patient }) {
	const form = useCheckInForm(target, patient);
	if (!form.item) return <WelcomeStep patient={patient} form={form} />;
	return <QuestionStep template={target.template} form={form} />;
}
