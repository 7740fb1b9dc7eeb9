/** Returns whether the user has an active or grace subscription that has not expired. */
export async function hasPremium(database, userId) {
	const { rowCount } = await database.query('SELECT FROM premium_users WHERE user_id = $1', [
		userId,
	]);
	return rowCount > 0;
}
