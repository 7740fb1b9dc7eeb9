import { hasSummedPoints } from '@curvalis/domain/evaluations/hasSummedPoints';
import { createRef, useImperativeHandle, useMemo } from 'react';
import { ItemField } from '@/components/answers/ItemField';
import { Text } from '@/components/ui/Text';

const TYPED_ITEM_TYPES = ['number', 'text'];

/**
 * The instructions and items of `template`, inside a ScrollBody. `answerState` is the result of
 * `useAnswers`, `notes` maps an item key to `{ text, tone }`, and `ref` has `scrollToItem(itemKey)`.
 */
export function ItemList({ ref, template, answerState, notes = {} }) {
	const { instructions, items } = template;
	const fieldRefs = useMemo(() => items.map(() => createRef()), [items]);

	useImperativeHandle(ref, () => ({
		scrollToItem(itemKey) {
			fieldRefs[items.findIndex(({ key }) => key === itemKey)].current.scrollIntoView();
		},
	}));

	return (
		<>
			{instructions ? <Text className="text-muted-foreground">{instructions}</Text> : null}
			{items.map((item, index) => (
				<ItemField
					key={item.key}
					ref={fieldRefs[index]}
					nextFieldRef={
						TYPED_ITEM_TYPES.includes(items[index + 1]?.type) ? fieldRefs[index + 1] : undefined
					}
					item={item}
					position={items.length > 1 ? index + 1 : undefined}
					input={answerState.inputs[item.key]}
					errorCode={answerState.getErrorCode(item.key)}
					showsPoints={hasSummedPoints(template, item)}
					note={notes[item.key]?.text}
					noteTone={notes[item.key]?.tone}
					onChange={answerState.setInput}
				/>
			))}
		</>
	);
}
