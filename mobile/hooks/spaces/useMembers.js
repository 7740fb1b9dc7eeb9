import { fetchMembers } from '@/api/membersApi';
import { useSharingQuery } from '@/hooks/spaces/useSharingQuery';

/** Queries the members with their addresses and permissions, which only the owner may read. */
export function useMembers(spaceId) {
	const { data: members, error, refetch } = useSharingQuery('members', fetchMembers, { spaceId });
	return { members, error, refetch };
}
