/** Returns the updated user. */
export async function updateProfile(api, profile) {
	const response = await api.patch('/me', profile);
	return response.data.user;
}

/** Deletes the signed-in user's account. `email` is its address, typed as a confirmation. */
export async function deleteUser(api, email) {
	await api.delete('/me', { data: { email } });
}
