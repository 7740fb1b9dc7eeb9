import { router } from 'expo-router';

export function openHistory(entity, record) {
	router.navigate({ pathname: '/history', params: { [`${entity}Id`]: record.id } });
}
