/** Returns the updated user. */
export async function updateProfile(api, profile) {
	const response = await api.patch('/me', profile);
	return response.data.user;
}
