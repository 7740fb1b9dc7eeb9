import { MIN_DRUG_SEARCH_LENGTH } from '@curvalis/domain/schemas/treatment';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AllergyCheck } from '@/components/treatments/AllergyCheck';
import { DrugSuggestions } from '@/components/treatments/DrugSuggestions';
import { TextField } from '@/components/ui/TextField';
import { useDrugSuggestions } from '@/hooks/treatments/useDrugSuggestions';
import { useIsConnected } from '@/hooks/useIsConnected';
import { getValidationMessage } from '@/lib/errorMessages';

/** The drug's name, with its suggestions and its allergy check, which gets the other props. */
export function DrugFields({ form, autoFocus, ...checkProps }) {
	const { t } = useTranslation();
	const isConnected = useIsConnected();
	const [isSearching, setIsSearching] = useState(false);
	const {
		field: { ref, value, onChange },
		fieldState: { error },
	} = useController({ control: form.control, name: 'drugName' });
	const lookup = useDrugSuggestions(isSearching && isConnected ? value : '');
	const isNameIncomplete =
		isSearching &&
		(value.length < MIN_DRUG_SEARCH_LENGTH || lookup.isLoading || lookup.suggestions.length > 0);

	/** Typed text has no `rxcui`, so that an edited name never keeps another drug's identity. */
	function setDrug({ name, rxcui }) {
		form.setValue('rxcui', rxcui, { shouldDirty: true });
		form.setValue('ingredients', []);
		onChange(name);
		setIsSearching(rxcui === null);
	}

	function finishName() {
		setIsSearching(false);
		form.setFocus('dose');
	}

	function selectSuggestion(suggestion) {
		setDrug(suggestion);
		if (suggestion.rxcui) finishName();
	}

	function getHint() {
		if (!isConnected) return t('treatments.lookup.offline');
		return lookup.isLoading && lookup.suggestions.length === 0
			? t('treatments.lookup.loading')
			: undefined;
	}

	return (
		<>
			<TextField
				ref={ref}
				label={t('fields.labels.drugName')}
				placeholder={t('treatments.form.drugPlaceholder')}
				hint={getHint()}
				error={error && getValidationMessage(error.message)}
				value={value}
				onChange={(name) => setDrug({ name, rxcui: null })}
				autoFocus={autoFocus}
				// Autocorrect would turn one drug into another.
				autoCorrect={false}
				autoComplete="off"
				returnKeyType="next"
				submitBehavior="submit"
				onSubmitEditing={finishName}
			/>
			<DrugSuggestions lookup={lookup} onSelect={selectSuggestion} onDismiss={finishName} />
			<AllergyCheck isNameIncomplete={isNameIncomplete} {...checkProps} />
		</>
	);
}
