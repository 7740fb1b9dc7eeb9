/** Returns whether the user has an active or grace subscription that has not expired. */
export async function hasPremium(database, userId) {
	const { rowCount } = await database.query('SELECT FROM premium_users WHERE user_id = $1', [
		userId,
	]);
	return rowCount > 0;
}

/** Returns the subscription that gives the user Premium longest, or else the latest one, or null. */
export async function findSubscription(database, userId) {
	const { rows } = await database.query(
		`SELECT store, plan, CASE WHEN premium_until IS NULL THEN 'expired' ELSE status END AS status,
			expires_at AS "expiresAt", will_renew AS "willRenew", premium_until AS "premiumUntil"
		FROM subscriptions LEFT JOIN premium_users USING (user_id)
		WHERE user_id = $1
		ORDER BY subscriptions.status = 'expired', expires_at DESC, purchase_id
		LIMIT 1`,
		[userId],
	);
	return rows[0] ?? null;
}

/** Does nothing if the row has a later `checkedAt`, because a store's answers can overtake. */
export async function upsertSubscription(database, subscription) {
	const { store, purchaseId, userId, plan, status, expiresAt, willRenew, checkedAt } = subscription;
	await database.query(
		`INSERT INTO subscriptions
			(store, purchase_id, user_id, plan, status, expires_at, will_renew, checked_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
		ON CONFLICT (store, purchase_id) DO UPDATE
		SET user_id = $3, plan = $4, status = $5, expires_at = $6, will_renew = $7, checked_at = $8
		WHERE subscriptions.checked_at <= $8`,
		[store, purchaseId, userId, plan, status, expiresAt, willRenew, checkedAt],
	);
}
